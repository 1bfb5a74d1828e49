import { screen } from '@testing-library/react-native';

import { doublePressButton, pressButton } from '../support/renderApp';
import { selectRows } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { blockCalls } from './support/blockCalls';
import { getButton, getHeading } from './support/elements';
import { startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('with the microphone denied', () => {
  beforeEach(() => {
    device.conditions.microphone = 'denied';
  });

  test('the start costs no free session', async () => {
    await startSession(device, /^Active/);

    await pressButton('Dismiss');

    expect(screen.getByText('3 sessions left today')).toBeOnTheScreen();
  });

  test('Use Tap starts a Tap session', async () => {
    await startSession(device, /^Active/);

    await pressButton('Use Tap');

    expect(screen.getByText('Tap · 1 / 5')).toBeOnTheScreen();
  });

  test('Tap is not offered for a list that is too short for it', async () => {
    await startSession(device, /^Active/, { pairCount: 3 });

    expect(getHeading('The microphone is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use Tap' })).toBeNull();
  });

  test('Use Ambient leads a free user to the Upgrade screen', async () => {
    await startSession(device, /^Active/);

    await pressButton('Use Ambient · Pro');

    expect(screen.getByText('That mode is part of Pro')).toBeOnTheScreen();
  });

  test('the sheet opens the phone’s settings', async () => {
    const openSystemSettings = jest.spyOn(device.services, 'openSystemSettings');
    await startSession(device, /^Active/);

    await pressButton('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test('a start during a call succeeds with Try again after the call', async () => {
  device.conditions.audio = 'audio-unavailable';
  await startSession(device, /^Active/);
  device.conditions.audio = 'active';

  await pressButton('Try again');

  expect(getButton('Pause')).toBeOnTheScreen();
});

describe('with only online recognition', () => {
  beforeEach(async () => {
    device.conditions.recognitionSupport = 'online-only';
    await startSession(device, /^Active/);
  });

  test('consent starts the session', async () => {
    await pressButton('Allow online recognition');

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('Not now starts no session', async () => {
    await pressButton('Not now');

    expect(await selectRows(device.database, 'session')).toEqual([]);
  });
});

describe('with a downloadable recognition model', () => {
  beforeEach(async () => {
    device.conditions.recognitionSupport = 'downloadable';
    await startSession(device, /^Active/);
  });

  test('the download starts the session', async () => {
    await pressButton('Download');

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('a failed download is reported', async () => {
    jest.spyOn(device.services.speechRecognizer, 'downloadModel').mockResolvedValue('failed');

    await pressButton('Download');

    expect(screen.getByText(/^The download failed/)).toBeOnTheScreen();
  });

  test('a double tap downloads once', async () => {
    const downloadModel = jest.spyOn(device.services.speechRecognizer, 'downloadModel');

    await doublePressButton('Download');

    expect(downloadModel).toHaveBeenCalledTimes(1);
  });

  test('a download that outlasts its sheet starts no session', async () => {
    const finishDownload = blockCalls(device.services.speechRecognizer, 'downloadModel');
    await pressButton('Download');
    await pressButton('Not now');

    await finishDownload();

    expect(await selectRows(device.database, 'session')).toEqual([]);
  });
});

describe('closing the Mode picker during a slow start', () => {
  beforeEach(async () => {
    const finishActivation = blockCalls(device.services.audioSession, 'activate');
    await startSession(device, /^Active/);
    await pressButton('Close');
    await finishActivation();
  });

  test('stays on List detail', () => {
    expect(getButton('Start practice')).toBeOnTheScreen();
  });

  test('starts no session', async () => {
    expect(await selectRows(device.database, 'session')).toEqual([]);
  });

  test('releases the audio', () => {
    expect(device.services.audioSession.isActive()).toBe(false);
  });
});
