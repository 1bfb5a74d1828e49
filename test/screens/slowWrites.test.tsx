import { enterText, pressButton, renderApp } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { blockDatabase } from './support/blockCalls';
import { getHeading } from './support/elements';
import { COLOURS_CSV, createBackupText } from './support/generatedData';
import { openAnimalList, pickFile } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

/** Presses `buttonNames` in order while the database is blocked, then opens the Library and lets the write finish. */
async function leaveDuringWrite(...buttonNames) {
  const unblockDatabase = blockDatabase(device);
  for (const buttonName of buttonNames) await pressButton(buttonName);
  await pressButton('Library');
  await unblockDatabase();
}

describe('no navigation follows once the user has left during', () => {
  test('the creation of a list', async () => {
    await renderApp(device, '/lists/new');
    await enterText('Name', 'Ward words');

    await leaveDuringWrite('Create list', 'Close', 'Discard');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('the addition of a pack', async () => {
    await renderApp(device, '/library/vitalSigns-de-en');

    await leaveDuringWrite('Add to my lists', 'Back');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('an import into a new list', async () => {
    await renderApp(device, '/import');
    await pickFile(device, 'Colours.csv', COLOURS_CSV);

    await leaveDuringWrite('Create list with 3 pairs', 'Close');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('an import into an existing list', async () => {
    await renderApp(device, `/import?listId=${await insertAnimalList(device.database)}`);
    await pickFile(device, 'Colours.csv', COLOURS_CSV);

    await leaveDuringWrite('Add 3 pairs', 'Close');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('the restoration of a backup', async () => {
    await insertAnimalList(device.database);
    await renderApp(device, '/import');
    await pickFile(device, 'backup.json', await createBackupText(device.database));

    await leaveDuringWrite('Restore backup', 'Close');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('the deletion of all data', async () => {
    await renderApp(device, '/settings');

    await leaveDuringWrite('Delete all', 'Delete everything', 'Back');

    expect(getHeading('Library')).toBeOnTheScreen();
  });

  test('the deletion of a list', async () => {
    await openAnimalList(device);

    await leaveDuringWrite('More actions', 'Delete list', 'Delete for good', 'Back');

    expect(getHeading('Library')).toBeOnTheScreen();
  });
});
