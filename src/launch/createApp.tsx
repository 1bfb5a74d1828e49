import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '../services';

import { AppRoot } from './AppRoot';
import { removeLocaleExtensions } from './removeLocaleExtensions';

const routeContext = require.context('../app');

/** Returns the root component. `createServices` is called at each mount and at each retry of a failed launch. */
export function createApp(createServices: () => Promise<Services>) {
  void preventAutoHideAsync();

  return function App() {
    const deviceLocales = getLocales().map(({ languageTag }) => removeLocaleExtensions(languageTag));
    return (
      <AppRoot createServices={createServices} deviceLocales={deviceLocales}>
        <ExpoRoot context={routeContext} />
      </AppRoot>
    );
  };
}
