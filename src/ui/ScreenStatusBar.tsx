import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use } from 'react';

import { useColors } from './theme';

/** False for a screen that is shown before the router mounts, where `useIsFocused` throws. */
export const IsInsideRouterContext = createContext(false);

export function ScreenStatusBar() {
  return use(IsInsideRouterContext) ? <RouteStatusBar /> : <StatusBar style="auto" />;
}

/** The most recently mounted StatusBar applies, and a covered screen can mount after the one above it. */
function RouteStatusBar() {
  const { isDark } = useColors();
  const isFocused = useIsFocused();
  return isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />;
}
