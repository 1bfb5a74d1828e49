import { useWindowDimensions } from 'react-native';

const SMALL_SCREEN_HEIGHT = 700;

/** True on small phones, where decoration gives way to content. */
export function useIsSmallScreen(): boolean {
  return useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
}
