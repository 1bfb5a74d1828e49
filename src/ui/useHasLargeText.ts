import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True if the system's text size is so large that a long word needs most of a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
