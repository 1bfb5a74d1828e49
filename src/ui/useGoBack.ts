import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that closes the calling screen. A second call never closes the screen below it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
