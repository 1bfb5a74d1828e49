import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressButton, renderApp, simulateEvent } from '../../test/support/renderApp';
import { insertAnimalList } from '../../test/support/sampleData';
import { createTestDevice } from '../../test/support/testDevice';

let backListeners;

/** Android calls the newest listener first and stops at one that returns true. */
const pressBack = () => simulateEvent(() => [...backListeners].reverse().some((listener) => listener()));

beforeEach(async () => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const device = await createTestDevice();
  await renderApp(device, `/lists/${await insertAnimalList(device.database)}`);
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Search pairs');
});

afterEach(() => jest.restoreAllMocks());

test("Android's back button returns from the search to its list", async () => {
  await pressBack();

  expect(screen.getByRole('heading', { name: 'Animals' })).toBeOnTheScreen();
});

test("Android's back button returns from a result to the search", async () => {
  await pressButton('Hund dog');

  await pressBack();

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
