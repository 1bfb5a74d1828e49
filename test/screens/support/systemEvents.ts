// Installs the mock of expo-linking, so it must come first.
import 'expo-router/testing-library';

import { AppState, BackHandler, Linking } from 'react-native';

import { renderApp, simulateEvent } from '../../support/renderApp';

/** Replaces `eventSource.addEventListener`, and returns a function that emits `eventName` to the app. */
function createEmitter(eventSource, eventName) {
  const listeners = new Set();
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // As in BackHandler, the newest listener is called first and consumes the event by returning true.
  return (event) => simulateEvent(() => [...listeners].findLast((listener) => listener(event) === true));
}

const expoLinking = jest.requireMock('expo-linking');
const getLinkingUrl = jest.spyOn(expoLinking, 'getLinkingURL');
const emitAppState = createEmitter(AppState, 'change');
const emitUrl = createEmitter(expoLinking, 'url');

export const pressAndroidBack = createEmitter(BackHandler, 'hardwareBackPress');

export const returnToForeground = () => emitAppState('active');

/** Opens `url` in the running app, as another app would. */
export const openUrl = (url) => emitUrl({ url });

/** Launches the app with `url`. The router asks expo-linking for it on iOS, and React Native on Android. */
export function launchWithUrl(device, url) {
  getLinkingUrl.mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp(device, null);
}

export function openFile(device, fileName, content) {
  device.provideFile(fileName, content);
  return openUrl(`file:///inbox/${fileName}`);
}
