import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp, simulateEvent } from '../support/renderApp';
import { selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { COLOURS_CSV, createBackupText } from './support/generatedData';
import { launchWithUrl, openFile } from './support/systemEvents';
import { deleteOpenList, missFirstItem, openModePicker, selectOption } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('on a cold start', () => {
  beforeEach(() => device.provideFile('Colours.csv', COLOURS_CSV));

  test.each(['file:///inbox/My%20100%25.csv', 'content://downloads/document/msf%3A42'])(
    '%s is read once, unaltered',
    async (url) => {
      const openIncomingUrl = jest.spyOn(device.services.fileService, 'openIncomingUrl');

      await launchWithUrl(device, url);

      expect(openIncomingUrl.mock.calls).toEqual([[url]]);
    },
  );

  test('the imported list has Home below it', async () => {
    await launchWithUrl(device, 'file:///inbox/Colours.csv');
    await pressButton('Create list with 3 pairs');

    await pressButton('Back');

    expect(getButton(/^Colours,/)).toBeOnTheScreen();
  });
});

describe('on a warm start', () => {
  test('a file is previewed', async () => {
    await renderApp(device);

    await openFile(device, 'Colours.csv', COLOURS_CSV);

    expect(getButton('Create list with 3 pairs')).toBeOnTheScreen();
  });

  test('a second file replaces the preview of the first', async () => {
    await renderApp(device);
    await openFile(device, 'Colours.csv', COLOURS_CSV);

    await openFile(device, 'Numbers.csv', 'eins,one\nzwei,two');

    expect(getButton('Create list with 2 pairs')).toBeOnTheScreen();
  });

  test('unsaved text survives below the preview', async () => {
    await renderApp(device, '/lists/new');
    await enterText('Name', 'Ward words');
    await openFile(device, 'Colours.csv', COLOURS_CSV);

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ward words');
  });

  test('a restored backup asks before it closes a form with unsaved text', async () => {
    await renderApp(device, '/lists/new');
    await enterText('Name', 'Ward words');
    await openFile(device, 'backup.json', await createBackupText(device.database));

    await pressButton('Restore backup');
    await pressButton('Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('during a session', () => {
  let backupText;

  beforeEach(async () => {
    await openModePicker(device);
    backupText = await createBackupText(device.database);
    await pressButton('Start');
    await missFirstItem(device);
    await openFile(device, 'Colours.csv', COLOURS_CSV);
  });

  test('a file pauses the session', async () => {
    expect(await selectRows(device.database, 'session')).toMatchObject([{ state: 'PAUSED' }]);
  });

  test('the headset cannot resume the covered session', async () => {
    await simulateEvent(device.services.audioSession.simulateHeadsetPlay);

    expect(await selectRows(device.database, 'session')).toMatchObject([{ state: 'PAUSED' }]);
  });

  test('the session resumes with its next item after the import', async () => {
    await pressButton('Create list with 3 pairs');
    await pressButton('Back');

    await pressButton('Resume');

    expect(screen.getByRole('progressbar', { name: 'Pair 2 of 5' })).toBeOnTheScreen();
  });

  test('a session of the imported list ends the covered one', async () => {
    await pressButton('Create list with 3 pairs');
    await pressButton('Start practice');

    await pressButton('Start');

    expect(await selectRows(device.database, 'session')).toMatchObject([
      { state: 'ABORTED', itemCount: 1 },
      { state: 'RUNNING' },
    ]);
  });

  describe('deleting the session’s list', () => {
    beforeEach(async () => {
      await selectOption(/^Save to/, 'Animals');
      await pressButton('Add 3 pairs');
      await deleteOpenList();
    });

    test('returns to Home', () => {
      expect(getHeading('No lists yet')).toBeOnTheScreen();
    });

    test('releases the audio', () => {
      expect(device.services.audioSession.isActive()).toBe(false);
    });
  });

  describe('restoring a backup of the session’s list', () => {
    beforeEach(async () => {
      await openFile(device, 'backup.json', backupText);
      await pressButton('Restore backup');
    });

    test('returns to Home with the progress of the backup', () => {
      expect(getButton(/^Animals,.*5 due$/)).toBeOnTheScreen();
    });

    test('releases the audio', () => {
      expect(device.services.audioSession.isActive()).toBe(false);
    });
  });
});
