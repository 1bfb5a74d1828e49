import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp } from '../support/renderApp';
import { insertActiveSession, insertAnimalList, selectRows, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { pickFile } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a file from Export all', () => {
  let exportedFile;

  async function previewBackup(targetDevice) {
    await relaunchApp(targetDevice, '/settings');
    await pressButton('Restore a backup');
    await pickFile(targetDevice, exportedFile.fileName, exportedFile.text);
  }

  beforeEach(async () => {
    await insertAnimalList(device.database, { box: 4 });
    await storeProReceipt(device.database);
    await renderApp(device, '/settings');
    await pressButton(/^Export all/);
    [exportedFile] = device.sharedFiles;
  });

  test('is previewed before anything is written', async () => {
    const newDevice = await createTestDevice();

    await previewBackup(newDevice);

    expect(screen.getByLabelText('5 pairs')).toBeOnTheScreen();
    expect(await selectRows(newDevice.database, 'pair')).toEqual([]);
  });

  test('restores the progress on a new phone', async () => {
    await previewBackup(await createTestDevice());

    await pressButton('Restore backup');

    expect(getButton(/^Animals,.*100% mastered/)).toBeOnTheScreen();
  });

  test('restores Pro on a new phone', async () => {
    await previewBackup(await createTestDevice());

    await pressButton('Restore backup');

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('warns of a list that it would replace', async () => {
    await previewBackup(device);

    expect(screen.getByText(/^1 list on this phone goes back to how it was/)).toBeOnTheScreen();
  });

  test('is reported as not restored on a full disk', async () => {
    await previewBackup(device);
    device.conditions.storage = 'full';

    await pressButton('Restore backup');

    expect(screen.getByText(/^The backup couldn’t be restored/)).toBeOnTheScreen();
  });

  test('is refused if it is truncated', async () => {
    await pressButton('Restore a backup');

    await pickFile(device, exportedFile.fileName, exportedFile.text.slice(0, -100));

    expect(screen.getByText('The file is damaged')).toBeOnTheScreen();
  });
});

describe('Delete all', () => {
  async function openConfirmation() {
    await renderApp(device, '/settings');
    await pressButton('Delete all');
  }

  beforeEach(async () => insertActiveSession(device.database, await insertAnimalList(device.database)));

  test('keeps the lists after Cancel', async () => {
    await openConfirmation();

    await pressButton('Cancel');

    expect(await selectRows(device.database, 'list')).toHaveLength(1);
  });

  test('returns to the empty Home', async () => {
    await openConfirmation();

    await pressButton('Delete everything');

    expect(getHeading('No lists yet')).toBeOnTheScreen();
  });

  test('keeps today’s usage', async () => {
    await openConfirmation();

    await pressButton('Delete everything');

    expect(getButton('2 sessions left today')).toBeOnTheScreen();
  });

  test('keeps Pro', async () => {
    await storeProReceipt(device.database);
    await openConfirmation();

    await pressButton('Delete everything');

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('cancels the reminder', async () => {
    await openConfirmation();

    await pressButton('Delete everything');

    expect(device.getOutputTexts('reminder')).toEqual(['cancelled']);
  });
});
