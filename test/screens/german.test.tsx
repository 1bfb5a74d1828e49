import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { insertNumberedList } from './support/generatedData';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

test.each([
  [['de-AT'], 'Listen'],
  [['pl-PL', 'de-DE'], 'Listen'],
  [['pl-PL'], 'Lists'],
])('the phone languages %j give Home the title "%s"', async (deviceLocales, expectedTitle) => {
  await renderApp(device, '/', deviceLocales);

  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test.each([
  [1, 'Deutsch → Englisch · 1 Paar'],
  [2, 'Deutsch → Englisch · 2 Paare'],
  [1200, 'Deutsch → Englisch · 1.200 Paare'],
])('a pair count of %i is shown as "%s"', async (pairCount, expectedText) => {
  await renderApp(device, `/lists/${await insertNumberedList(device.database, pairCount)}`, ['de-DE']);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the price has the German format', async () => {
  await renderApp(device, '/upgrade', ['de-DE']);

  expect(getButton(/14,99\s€$/)).toBeOnTheScreen();
});
