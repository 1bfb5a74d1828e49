import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/database/settings';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { blockDatabase } from './support/blockCalls';
import { getButton, getRadio } from './support/elements';
import { insertNumberedList } from './support/generatedData';
import { returnToForeground } from './support/systemEvents';
import { openModePicker } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('session length', () => {
  test.each([
    ['10', 'Pair 1 of 10'],
    ['20', 'Pair 1 of 20'],
    ['All due · 25', 'Pair 1 of 25'],
  ])('"%s" starts at "%s"', async (lengthName, expectedLabel) => {
    await renderApp(device, `/lists/${await insertNumberedList(device.database, 25)}/practice`);
    await pressControl('radio', lengthName);

    await pressButton('Start');

    expect(screen.getByRole('progressbar', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('applies to a start that comes before the choice is stored', async () => {
    await renderApp(device, `/lists/${await insertNumberedList(device.database, 25)}/practice`);
    const unblockDatabase = blockDatabase(device);

    await pressControl('radio', '20');
    await pressButton('Start');
    await unblockDatabase();

    expect(screen.getByRole('progressbar', { name: 'Pair 1 of 20' })).toBeOnTheScreen();
  });

  test('falls back from All due to 10 when nothing is due', async () => {
    const listId = await insertAnimalList(device.database, { box: 2 });
    await device.database.updateTable('pair').set({ dueAt: '2027-03-12T12:00:00.000Z' }).execute();
    await updateSettings(device.database, { sessionLength: 'ALL' });

    await renderApp(device, `/lists/${listId}/practice`);

    expect(getRadio('All due · 0')).toBeDisabled();
    expect(getRadio('10')).toBeChecked();
  });
});

describe('the recall pause of Ambient', () => {
  beforeEach(async () => {
    await storeProReceipt(device.database);
    await openModePicker(device);
    await pressControl('radio', /^Ambient/);
  });

  test('stops at 2 seconds', async () => {
    await pressButton('Decrease: Recall pause');
    await pressButton('Decrease: Recall pause');

    expect(getButton('Decrease: Recall pause')).toBeDisabled();
  });

  test('counts a tap that comes before the previous one is stored', async () => {
    const unblockDatabase = blockDatabase(device);

    await pressButton('Increase: Recall pause');
    await pressButton('Increase: Recall pause');
    await unblockDatabase();

    expect(screen.getByText('6 seconds')).toBeOnTheScreen();
  });
});

describe('with a missing voice', () => {
  beforeEach(async () => {
    device.conditions.missingVoice = 'de';
    await openModePicker(device);
  });

  test('the warning offers Tap', async () => {
    await pressButton('Use Tap');

    expect(getRadio(/^Tap/)).toBeChecked();
  });

  test('the warning disappears once the voice is installed', async () => {
    device.conditions.missingVoice = 'none';

    await returnToForeground();

    expect(screen.queryByText('No voice installed for German')).toBeNull();
  });
});

describe('without recognition of the answer language', () => {
  beforeEach(async () => {
    device.conditions.unrecognizedLanguage = 'en';
    await openModePicker(device);
  });

  test.each([/^Active.*can’t recognise spoken English/, /^Follow.*can’t recognise spoken English/])(
    'the mode %s is disabled',
    (name) => {
      expect(getRadio(name)).toBeDisabled();
    },
  );

  test('the offered opposite direction enables Active', async () => {
    await pressButton('Answer in German');

    expect(getRadio(/^Active/)).toBeChecked();
  });
});

test('a side without a language is said to use the phone’s', async () => {
  await openModePicker(device, { langA: null });

  expect(screen.getByText('A side set to “Other/none” uses your phone’s language, English.')).toBeOnTheScreen();
});

test('Tap is disabled with fewer than four different answers', async () => {
  const listId = await insertAnimalList(device.database, { pairCount: 4 });
  await device.database.updateTable('pair').set({ b: 'Dog' }).where('a', '=', 'Katze').execute();

  await renderApp(device, `/lists/${listId}/practice`);

  expect(getRadio(/^Tap.*Needs at least 4 different answers/)).toBeDisabled();
});

test('a locked mode stays unselected after the Upgrade screen is closed', async () => {
  await openModePicker(device);
  await pressControl('radio', /^Follow/);

  await pressButton('Close');

  expect(getRadio(/^Active/)).toBeChecked();
});
