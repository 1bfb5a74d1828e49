import { screen } from '@testing-library/react-native';

import { enterText, pressButton, relaunchApp, renderApp } from '../support/renderApp';
import { selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { selectOption } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function searchPacks(searchQuery) {
  await pressButton('Search topics and words');
  await enterText('Search topics and words', searchQuery);
}

test('a first session starts four taps after a fresh install', async () => {
  await renderApp(device);

  await pressButton('Library');
  await pressButton(/^Vital signs/);
  await pressButton('Add to my lists');
  await pressButton('Start');

  expect(screen.getByRole('progressbar', { name: 'Pair 1 of 10' })).toBeOnTheScreen();
});

test('a first session in another language starts after six taps', async () => {
  await renderApp(device);

  await pressButton('Library');
  await selectOption(/^I’m learning/, /^Spanish/);
  await pressButton(/^First phrases/);
  await pressButton('Add to my lists');
  await pressButton('Start');

  expect(screen.getByRole('progressbar', { name: 'Pair 1 of 10' })).toBeOnTheScreen();
});

test('"I speak" is preset from the phone’s language', async () => {
  await renderApp(device, '/library', ['ro-RO']);

  expect(getButton('I speak: Romanian')).toBeOnTheScreen();
});

describe('the Library', () => {
  beforeEach(() => renderApp(device, '/library'));

  test.each([
    [/^I’m learning/, 'I’m learning: Polish'],
    [/^I speak/, 'I speak: Polish'],
  ])('remembers %s after a relaunch', async (fieldName, expectedName) => {
    await selectOption(fieldName, /^Polish/);

    await relaunchApp(device, '/library');

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('asks for two different languages', async () => {
    await selectOption(/^I’m learning/, /^English/);

    expect(screen.getByText(/^Choose two different languages/)).toBeOnTheScreen();
  });

  test.each(['vital SIGNS', 'blutdruck'])('finds a pack by "%s"', async (searchQuery) => {
    await searchPacks(searchQuery);

    expect(getButton(/^Vital signs/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Shopping/ })).toBeNull();
  });

  test('says when no pack matches', async () => {
    await searchPacks('zzzz');

    expect(getHeading('No packs found')).toBeOnTheScreen();
  });

  test('copies nothing for a preview', async () => {
    await pressButton(/^Vital signs/);

    expect(await selectRows(device.database, 'list')).toEqual([]);
  });

  test('speaks a pair of a preview', async () => {
    await pressButton(/^Vital signs/);

    await pressButton('Listen to der Blutdruck');

    expect(device.outputs).toMatchObject([{ text: 'der Blutdruck', locale: 'de-DE' }]);
  });
});

describe('an added pack', () => {
  beforeEach(async () => {
    await renderApp(device, '/library/vitalSigns-de-en');
    await pressButton('Add to my lists');
    await pressButton('Close');
  });

  test('is a list that asks for the language being learned', () => {
    expect(screen.getByText('German ← English · 30 pairs')).toBeOnTheScreen();
  });

  test('is marked in the Library', async () => {
    await pressButton('Back');

    await pressButton('Library');

    expect(getButton(/Added$/)).toHaveAccessibleName(/^Vital signs/);
  });

  test('leads from its preview to the existing list', async () => {
    await relaunchApp(device, '/library/vitalSigns-de-en');

    await pressButton('Open my list');

    expect(getButton('Start practice')).toBeOnTheScreen();
  });
});
