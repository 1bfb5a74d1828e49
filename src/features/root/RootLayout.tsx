import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/Toast';

import { useAutomaticRefresh } from './useAutomaticRefresh';

const MODAL_ROUTES = [
  'import',
  'scan',
  'upgrade',
  'lists/new',
  'lists/[listId]/settings',
  'lists/[listId]/practice',
  'lists/[listId]/share',
  'lists/[listId]/pairs/new',
  'lists/[listId]/pairs/[pairId]',
];

export function RootLayout() {
  const colors = useColors();
  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
  useAutomaticRefresh();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Screen name="sessions/[sessionId]" options={{ animation: 'fade', gestureEnabled: false }} />
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ animation: 'slide_from_bottom', animationDuration: 250 }} />
          ))}
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
