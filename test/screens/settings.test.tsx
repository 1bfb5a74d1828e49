import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getSettings } from '../../src/database/settings';
import { pressButton, relaunchApp, renderApp, setSwitch } from '../support/renderApp';
import { insertAnimalList } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { blockDatabase } from './support/blockCalls';
import { returnToForeground } from './support/systemEvents';
import { selectOption } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await insertAnimalList(device.database);
  await renderApp(device, '/settings');
});

const getSwitchValue = (label) => screen.getByLabelText(label).props[Platform.select({ ios: 'value', android: 'on' })];

describe('the speech rate', () => {
  test('applies to the voice test', async () => {
    const speakUtterance = jest.spyOn(device.services.speechSynthesizer, 'speakUtterance');
    await pressButton('Decrease: Speech rate');

    await pressButton('Test the German voice');

    expect(speakUtterance.mock.lastCall[0]).toMatchObject({ text: 'Hund', rate: 0.9 });
  });

  test('counts a tap that comes before the previous one is stored', async () => {
    const unblockDatabase = blockDatabase(device);

    await pressButton('Increase: Speech rate');
    await pressButton('Increase: Speech rate');
    await pressButton('Increase: Speech rate');
    await unblockDatabase();

    expect((await getSettings(device.database)).speechRate).toBe(1.3);
  });

  test('shows the stored value after a failed write', async () => {
    device.conditions.storage = 'full';

    await pressButton('Increase: Speech rate');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });
});

describe('a voice', () => {
  test('speaks the next session once it is chosen', async () => {
    await selectOption(/^German/, /^Compact/);
    await relaunchApp(device);
    const speakUtterance = jest.spyOn(device.services.speechSynthesizer, 'speakUtterance');

    await pressButton('Practise now');

    expect(speakUtterance.mock.lastCall[0].voice.identifier).toBe('de-Compact');
  });

  test('that is missing has this platform’s installation steps', async () => {
    const expectedSteps = Platform.select({ ios: /open Accessibility/, android: /search for “Text-to-speech”/ });
    device.conditions.missingVoice = 'de';
    await returnToForeground();

    await pressButton(/^German.*No voice installed/);

    expect(screen.getByText(expectedSteps)).toBeOnTheScreen();
  });
});

describe('online recognition', () => {
  test('is off by default', () => {
    expect(getSwitchValue('Online recognition')).toBe(false);
  });

  test('can be allowed', async () => {
    await setSwitch('Online recognition', true);

    expect((await getSettings(device.database)).isOnlineRecognitionAllowed).toBe(true);
  });

  test('can be revoked', async () => {
    await setSwitch('Online recognition', true);

    await setSwitch('Online recognition', false);

    expect((await getSettings(device.database)).isOnlineRecognitionAllowed).toBe(false);
  });

  test('stays off without the system’s permission', async () => {
    device.conditions.microphone = 'denied';

    await setSwitch('Online recognition', true);

    expect(getSwitchValue('Online recognition')).toBe(false);
  });
});

describe('the reminder', () => {
  test('is off by default', () => {
    expect(getSwitchValue('Daily reminder')).toBe(false);
  });

  test('is rescheduled for a chosen time', async () => {
    await setSwitch('Daily reminder', true);

    await selectOption(/^Time/, '19:30');

    expect(device.getOutputTexts('reminder')).toEqual(['daily at 8:00', 'daily at 19:30']);
  });

  test('is cancelled when it is turned off', async () => {
    await setSwitch('Daily reminder', true);

    await setSwitch('Daily reminder', false);

    expect(device.getOutputTexts('reminder')).toEqual(['daily at 8:00', 'cancelled']);
  });

  test('names a missing notification permission', async () => {
    device.conditions.notifications = 'denied';

    await setSwitch('Daily reminder', true);

    expect(screen.getByText('Allow notifications in your phone’s settings first.')).toBeOnTheScreen();
  });

  test('is not scheduled if its setting cannot be stored', async () => {
    device.conditions.storage = 'full';

    await setSwitch('Daily reminder', true);

    expect(device.getOutputTexts('reminder')).toEqual([]);
  });

  test('stays off if it cannot be scheduled', async () => {
    jest.spyOn(device.services.reminderScheduler, 'scheduleDailyReminder').mockRejectedValue(new Error('rejected'));

    await setSwitch('Daily reminder', true);

    expect(getSwitchValue('Daily reminder')).toBe(false);
  });
});

test('About says how the library was made', async () => {
  await pressButton('About and privacy');

  expect(screen.getByText(/^A language model wrote the packs/)).toBeOnTheScreen();
});
