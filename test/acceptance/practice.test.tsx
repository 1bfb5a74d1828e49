import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createLockedDevice } from '../support/lockedDevice';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertAnimalList, selectPair, selectRows, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

const DAY_MS = 86_400_000;

async function startActiveSession(box) {
  const device = await createTestDevice();
  const listId = await insertAnimalList(device.database, { pairCount: 1, box });
  await renderApp(device, `/lists/${listId}/practice`);
  await pressButton('Start');
  return device;
}

describe('3. saying "dog" for "Hund" in Active', () => {
  let device;

  beforeEach(async () => {
    device = await startActiveSession(0);
    device.services.speechRecognizer.simulateSpeech('dog');
    await advanceTime(device, 3000);
  });

  test('is answered aloud with "Correct"', () => {
    expect(device.getOutputTexts('speech')).toEqual(['Hund', 'Correct', 'dog']);
  });

  test('moves the pair from box 0 to box 1', async () => {
    expect((await selectPair(device.database, 'Hund')).box).toBe(1);
  });

  test('makes the pair due one day later', async () => {
    const [attempt] = await selectRows(device.database, 'attempt');
    const pair = await selectPair(device.database, 'Hund');

    expect(Date.parse(pair.dueAt) - Date.parse(attempt.at)).toBe(DAY_MS);
  });
});

describe('4. six seconds of silence for a pair in box 3', () => {
  let device;

  beforeEach(async () => {
    device = await startActiveSession(3);
    await advanceTime(device, 7500);
  });

  test('is followed by the spoken answer', () => {
    expect(device.getOutputTexts('speech')).toEqual(['Hund', 'dog']);
  });

  test('resets the pair to box 1', async () => {
    expect((await selectPair(device.database, 'Hund')).box).toBe(1);
  });
});

test('8. a denied microphone leads to a message that offers the other modes', async () => {
  const device = await createTestDevice({ microphone: 'denied' });
  await renderApp(device, `/lists/${await insertAnimalList(device.database)}/practice`);

  await pressButton('Start');

  expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Use Ambient/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use Tap' })).toBeOnTheScreen();
});

test('12. an Ambient session speaks through to the summary on a locked phone that is offline', async () => {
  const device = await createLockedDevice(Platform.OS);
  await storeProReceipt(device.database);
  await renderApp(device, `/lists/${await insertAnimalList(device.database, { pairCount: 2 })}/practice`);
  await pressControl('radio', /^Ambient/);
  await pressButton('Start');
  await advanceTime(device, 500);

  // Jest's fake `setTimeout` never fires here, because only the device's own timer advances.
  await act(async () => {
    device.appState.currentState = 'background';
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await device.timer.advanceTime(30_000);
  });

  expect(device.speechModule.utterances.map(({ text }) => text)).toEqual([
    'Hund',
    'dog',
    'Katze',
    'cat',
    'Session complete. You heard 2 pairs.',
  ]);
});
