import { router } from 'expo-router';
import { StatusBar } from 'react-native';

import { renderApp, simulateEvent } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

/** Returns a function that gives the style of the most recently mounted StatusBar, which is the one that applies. */
function observeBarStyle() {
  const entries = [];
  jest.spyOn(StatusBar, 'pushStackEntry').mockImplementation(({ barStyle }) => {
    entries.push({ barStyle });
    return entries.at(-1);
  });
  jest
    .spyOn(StatusBar, 'replaceStackEntry')
    .mockImplementation((entry, { barStyle }) => Object.assign(entry, { barStyle }));
  jest.spyOn(StatusBar, 'popStackEntry').mockImplementation((entry) => entries.splice(entries.indexOf(entry), 1));
  return () => entries.at(-1).barStyle;
}

afterEach(() => jest.restoreAllMocks());

test('a dark screen that a link opens above Home has a light status bar', async () => {
  const getBarStyle = observeBarStyle();

  await renderApp(await createTestDevice(), '/upgrade');

  expect(getBarStyle()).toBe('light-content');
});

test('going back to Home restores its dark status bar', async () => {
  const getBarStyle = observeBarStyle();
  await renderApp(await createTestDevice(), '/upgrade');

  await simulateEvent(() => router.back());

  expect(getBarStyle()).toBe('dark-content');
});

test('a failed launch has the status bar of the colour scheme', async () => {
  const getBarStyle = observeBarStyle();

  await renderApp(await createTestDevice({ storage: 'unreadable' }));

  expect(getBarStyle()).toBe('dark-content');
});
