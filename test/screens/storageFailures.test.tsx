import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { COLOURS_CSV } from './support/generatedData';
import { returnToForeground } from './support/systemEvents';
import { enterSides, openAnimalList, openModePicker, pickFile } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function pressOnFullDisk(buttonName) {
  device.conditions.storage = 'full';
  await pressButton(buttonName);
  device.conditions.storage = 'working';
}

describe('a failed read', () => {
  beforeEach(async () => {
    await insertAnimalList(device.database);
    await renderApp(device);
  });

  test.each([
    ['Animals', 'button', /^Animals,/],
    ['Library', 'button', 'Library'],
    ['Settings', 'button', 'Settings'],
    ['Progress', 'link', 'Your progress'],
  ])('of the screen "%s" can be retried', async (expectedTitle, role, name) => {
    device.conditions.storage = 'unreadable';
    await pressControl(role, name);
    device.conditions.storage = 'working';

    await pressButton('Try again');

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('of search results can be retried', async () => {
    await pressButton(/^Animals,/);
    await pressButton('Search pairs');
    device.conditions.storage = 'unreadable';
    await enterText('Search pairs', 'cat');
    device.conditions.storage = 'working';

    await pressButton('Try again');

    expect(getButton('Listen to Katze')).toBeOnTheScreen();
  });

  test('during a refresh keeps unsaved text', async () => {
    await pressButton(/^Animals,/);
    await pressButton('Add pair');
    await enterSides('Maus', 'mouse');
    device.conditions.storage = 'unreadable';

    await returnToForeground();

    expect(screen.getByText('This screen couldn’t be refreshed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Side A · German')).toHaveDisplayValue('Maus');
  });
});

describe('a failed write of a new list', () => {
  beforeEach(async () => {
    await renderApp(device, '/lists/new');
    await enterText('Name', 'Ward');
    await pressOnFullDisk('Create list');
  });

  test('is reported over the filled form', () => {
    expect(screen.getByText('That wasn’t saved. Your phone may be out of storage.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ward');
  });

  test('is retried with the current input', async () => {
    await enterText('Name', 'Ward words');

    await pressButton('Try again');

    expect(getHeading('Ward words')).toBeOnTheScreen();
  });

  test('offers no retry after the form is discarded', async () => {
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('a failed write of a new pair', () => {
  beforeEach(async () => {
    await openAnimalList(device, { pairCount: 0 });
    await pressButton('Add pair');
    await enterSides('Maus', 'mous');
    await pressOnFullDisk('Save & next');
  });

  test('is retried with the current input', async () => {
    await enterSides('Maus', 'mouse');

    await pressButton('Try again');

    expect(await selectRows(device.database, 'pair')).toMatchObject([{ a: 'Maus', b: 'mouse' }]);
  });

  test('offers no retry after a later write has succeeded', async () => {
    await pressButton('Save & next');

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test('a failed import is retried with the current name', async () => {
  await renderApp(device, '/import');
  await pickFile(device, 'Colours.csv', COLOURS_CSV);
  await pressOnFullDisk('Create list with 3 pairs');
  await enterText('Name', 'Farben');

  await pressButton('Try again');

  expect(getHeading('Farben')).toBeOnTheScreen();
});

test('a failed session start can be retried', async () => {
  await openModePicker(device);
  await pressOnFullDisk('Start');

  await pressButton('Try again');

  expect(getButton('Pause')).toBeOnTheScreen();
});

test('a failed Undo can be retried after the editor has closed', async () => {
  await openAnimalList(device);
  await pressButton(/^Hund/);
  await pressButton('Delete pair');
  await pressOnFullDisk('Undo');

  await pressButton('Try again');

  expect(getButton('Listen to Hund')).toBeOnTheScreen();
});
