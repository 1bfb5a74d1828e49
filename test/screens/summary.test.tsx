import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { insertAnimalList, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { pressAndroidBack } from './support/systemEvents';
import { missFirstItem, startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('after one of two answers was correct', () => {
  beforeEach(async () => {
    await startSession(device, /^Active/, { pairCount: 2 });
    device.services.speechRecognizer.simulateSpeech('dog');
    await advanceTime(device, 30_000);
  });

  test('the summary counts the practised items', () => {
    expect(screen.getByLabelText('2 practised')).toBeOnTheScreen();
  });

  test('only the missed pair is listed', () => {
    expect(getButton(/^Listen to/)).toHaveAccessibleName('Listen to Katze');
  });

  test('the next review is named', () => {
    expect(screen.getByText('Next review: 2 pairs tomorrow')).toBeOnTheScreen();
  });

  test('"I was right" counts the missed pair as correct', async () => {
    await pressButton('I was right: Katze');

    expect(getHeading('All correct')).toBeOnTheScreen();
  });

  test('Practise missed again asks only the missed pair', async () => {
    await pressButton('Practise missed again');

    expect(screen.getByRole('progressbar', { name: 'Pair 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByText('Katze')).toBeOnTheScreen();
  });

  test('Practise missed again respects the daily limit', async () => {
    await device.database.updateTable('dailyUsage').set({ sessionsStarted: 3 }).execute();

    await pressButton('Practise missed again');

    expect(screen.getByText('You’ve used today’s free sessions')).toBeOnTheScreen();
  });

  test('Done leads to List detail with the new progress', async () => {
    await pressButton('Done');

    expect(screen.getByText('2 learning')).toBeOnTheScreen();
  });

  test('Android back leads to List detail', async () => {
    await pressAndroidBack();

    expect(getButton('Start practice')).toBeOnTheScreen();
  });
});

test('a stopped session keeps its missed pair', async () => {
  await startSession(device, /^Active/);
  await missFirstItem(device);

  await pressButton('Stop');

  expect(getButton('I was right: Hund')).toBeOnTheScreen();
});

test('a session that is stopped on a full disk is summarized as stopped', async () => {
  await startSession(device, /^Active/);
  device.conditions.storage = 'full';

  await pressButton('Stop');

  expect(getHeading('Stopped early')).toBeOnTheScreen();
});

test('Ambient is summarized as pairs heard', async () => {
  await storeProReceipt(device.database);
  await startSession(device, /^Ambient/, { pairCount: 2 });

  await advanceTime(device, 30_000);

  expect(screen.getByText('pairs heard')).toBeOnTheScreen();
});

test('Done after Practise now leads to List detail', async () => {
  await insertAnimalList(device.database);
  await renderApp(device);
  await pressButton('Practise now');
  await pressButton('Stop');

  await pressButton('Done');

  expect(getButton('Start practice')).toBeOnTheScreen();
});
