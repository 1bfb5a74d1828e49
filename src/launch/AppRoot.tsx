import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createTranslator } from '../i18n/createTranslator';
import { createQueryClient } from '../queries/queryClient';
import { ServicesContext, type Services } from '../services';
import { IsInsideRouterContext } from '../ui/ScreenStatusBar';
import { FONT_SOURCES } from '../ui/typography';

import { launchApp } from './launchApp';
import { LaunchErrorScreen } from './LaunchErrorScreen';

interface AppRootProps {
  createServices: () => Promise<Services>;
  /** The user's preferred locales, most preferred first. */
  deviceLocales: string[];
  /** The router. */
  children: ReactNode;
}

/** Holds the splash screen until the app has launched, then provides its services to `children`. */
export function AppRoot({ createServices, deviceLocales, children }: AppRootProps) {
  const [translator] = useState(() => createTranslator(deviceLocales));
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const launch = useQuery(
    {
      queryKey: ['launch'],
      queryFn: async () => launchApp(await createServices(), translator, deviceLocales[0] ?? translator.language),
      // Invalidation skips a static query.
      staleTime: 'static',
    },
    queryClient,
  );
  const services = launch.data;
  const isReady = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // Android can destroy the activity, and with it the speech engine, while a session keeps the process alive.
  useEffect(() => () => void services?.sessionLauncher.dispose(), [services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={translator}>
          <QueryClientProvider client={queryClient}>
            {services && (
              <ServicesContext value={services}>
                <IsInsideRouterContext value>{children}</IsInsideRouterContext>
              </ServicesContext>
            )}
            {launch.error && <LaunchErrorScreen error={launch.error} onRetry={launch.refetch} />}
          </QueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
