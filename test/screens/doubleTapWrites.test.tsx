import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { FAKE_PAID_REFERENCE } from '../../dev/fakes/fakePurchaseService';
import { Button } from '../../src/ui/Button';
import { doublePressButton, enterText, pressButton, renderApp } from '../support/renderApp';
import { insertAnimalList, selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { COLOURS_CSV, createBackupText } from './support/generatedData';
import { enterSides, missFirstItem, openAnimalList, openModePicker, pickFile, startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

test('doublePressButton presses twice', async () => {
  const onPress = jest.fn();
  await renderRouter({ index: () => <Button label="Press" onPress={onPress} /> });

  await doublePressButton('Press');

  expect(onPress).toHaveBeenCalledTimes(2);
});

describe('a double tap on', () => {
  test('Create list creates one list', async () => {
    await renderApp(device, '/lists/new');
    await enterText('Name', 'Ward words');

    await doublePressButton('Create list');

    expect(await selectRows(device.database, 'list')).toHaveLength(1);
  });

  test('Add to my lists creates one list', async () => {
    await renderApp(device, '/library/vitalSigns-de-en');

    await doublePressButton('Add to my lists');

    expect(await selectRows(device.database, 'list')).toHaveLength(1);
  });

  test('the confirmation of an import creates one list', async () => {
    await renderApp(device, '/import');
    await pickFile(device, 'Colours.csv', COLOURS_CSV);

    await doublePressButton('Create list with 3 pairs');

    expect(await selectRows(device.database, 'list')).toHaveLength(1);
  });

  test('Add pairs reports one addition', async () => {
    await renderApp(device, `/import?listId=${await insertAnimalList(device.database)}`);
    await pickFile(device, 'Colours.csv', COLOURS_CSV);

    await doublePressButton('Add 3 pairs');

    expect(screen.getByText('3 pairs added.')).toBeOnTheScreen();
  });

  test('Choose file opens one picker', async () => {
    const openPicker = jest.spyOn(device.services.fileService, 'pickFile');
    await renderApp(device, '/import');

    await doublePressButton('Choose file');

    expect(openPicker).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Save', 'German → English · 6 pairs'],
    ['Save & next', 'Saved: Maus – mouse'],
  ])('%s stores one pair', async (buttonName, expectedText) => {
    await openAnimalList(device);
    await pressButton('Add pair');
    await enterSides('Maus', 'mouse');

    await doublePressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('This pair is already in the list.')).toBeNull();
  });

  test('Delete pair closes only the editor', async () => {
    await openAnimalList(device);
    await pressButton(/^Hund/);

    await doublePressButton('Delete pair');

    expect(screen.getByText('German → English · 4 pairs')).toBeOnTheScreen();
  });

  test('Undo restores one pair', async () => {
    await openAnimalList(device);
    await pressButton(/^Hund/);
    await pressButton('Delete pair');

    await doublePressButton('Undo');

    expect(screen.getByText('German → English · 5 pairs')).toBeOnTheScreen();
  });

  test('Delete for good ends on Home', async () => {
    await openAnimalList(device);
    await pressButton('More actions');
    await pressButton('Delete list');

    await doublePressButton('Delete for good');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });

  test('Start starts one session', async () => {
    await openModePicker(device);

    await doublePressButton('Start');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ state: 'RUNNING' }]);
  });

  test('Practise now starts one session', async () => {
    await insertAnimalList(device.database);
    await renderApp(device);

    await doublePressButton('Practise now');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ state: 'RUNNING' }]);
  });

  test.each([
    ['Skip', /^Active/],
    ['dog', /^Tap/],
  ])('"%s" in a session records one attempt', async (buttonName, modeName) => {
    await startSession(device, modeName);

    await doublePressButton(buttonName);

    expect(await selectRows(device.database, 'attempt')).toHaveLength(1);
  });

  test('"I was right" in a session regrades once', async () => {
    await startSession(device, /^Active/);
    await missFirstItem(device);

    await doublePressButton('I was right');

    expect(await selectRows(device.database, 'session')).toMatchObject([{ itemCount: 1, correctCount: 1 }]);
  });

  test.each([
    ['I was right: Hund', [{ itemCount: 1, correctCount: 1 }]],
    ['Practise missed again', [{ state: 'ABORTED' }, { state: 'RUNNING' }]],
  ])('"%s" in the summary writes once', async (buttonName, expectedSessions) => {
    await startSession(device, /^Active/);
    await missFirstItem(device);
    await pressButton('Stop');

    await doublePressButton(buttonName);

    expect(await selectRows(device.database, 'session')).toMatchObject(expectedSessions);
  });

  test('Share file shares one file', async () => {
    await renderApp(device, `/lists/${await insertAnimalList(device.database)}/share`);

    await doublePressButton('Share file');

    expect(device.sharedFiles).toHaveLength(1);
  });

  test('Export all shares one file', async () => {
    await renderApp(device, '/settings');

    await doublePressButton(/^Export all/);

    expect(device.sharedFiles).toHaveLength(1);
  });

  test('Restore backup ends on Home with one copy of the list', async () => {
    await insertAnimalList(device.database);
    await renderApp(device, '/import');
    await pickFile(device, 'backup.json', await createBackupText(device.database));

    await doublePressButton('Restore backup');

    expect(getButton(/^Animals,.* 5 pairs/)).toBeOnTheScreen();
  });

  test('Delete everything runs once', async () => {
    await renderApp(device, '/settings');
    await pressButton('Delete all');

    await doublePressButton('Delete everything');

    expect(device.getOutputTexts('reminder')).toEqual(['cancelled']);
  });

  test('Buy Pro starts one checkout', async () => {
    const buyPro = jest.spyOn(device.services.purchaseService, 'buyPro');
    await renderApp(device, '/upgrade');

    await doublePressButton(/^Buy Pro/);

    expect(buyPro).toHaveBeenCalledTimes(1);
  });

  test('Restore Pro sends one request', async () => {
    const restorePro = jest.spyOn(device.services.purchaseService, 'restorePro');
    await renderApp(device, '/restore-purchase');
    await enterText('Purchase reference', FAKE_PAID_REFERENCE);

    await doublePressButton('Restore Pro');

    expect(restorePro).toHaveBeenCalledTimes(1);
  });
});
