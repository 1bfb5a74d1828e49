import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that closes the calling screen. A second call never closes the screen below it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => {
    if (!navigation.isFocused()) return;
    // Navigation is queued, so both taps of a double tap can get here. With `target`, only this screen is removed.
    if (navigation.canGoBack()) navigation.dispatch({ type: 'GO_BACK', target: navigation.getState()?.key });
    else router.replace('/');
  };
}
