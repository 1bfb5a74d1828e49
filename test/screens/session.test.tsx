import { screen } from '@testing-library/react-native';

import { insertList } from '../../src/database/lists';
import { START_TIME } from '../support/manualTimer';
import { advanceTime, pressButton, renderApp, simulateEvent } from '../support/renderApp';
import { ANIMAL_LIST, selectPair, selectRows, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getHeading } from './support/elements';
import { pressAndroidBack } from './support/systemEvents';
import { startSession } from './support/userFlows';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function sayAnswer(transcript) {
  device.services.speechRecognizer.simulateSpeech(transcript);
  await advanceTime(device, 2500);
}

describe('Active', () => {
  beforeEach(() => startSession(device, /^Active/, { box: 3 }));

  test.each([
    ['dog', 'Correct'],
    ['mouse', 'Heard “mouse”'],
  ])('the answer "%s" shows "%s"', async (transcript, expectedLabel) => {
    await sayAnswer(transcript);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('Skip reveals the answer', async () => {
    await pressButton('Skip');

    expect(screen.getByText('dog')).toBeOnTheScreen();
  });

  test('"I was right" regrades from the previous box', async () => {
    await sayAnswer('mouse');

    await pressButton('I was right');

    expect((await selectPair(device.database, 'Hund')).box).toBe(4);
  });

  test('Pause stops listening', async () => {
    await advanceTime(device, 2000);

    await pressButton('Pause');

    expect(device.services.speechRecognizer.isListening()).toBe(false);
  });

  test('Resume continues with the same item', async () => {
    await pressButton('Pause');
    await advanceTime(device, 60_000);

    await pressButton('Resume');

    expect(screen.getByRole('progressbar', { name: 'Pair 1 of 5' })).toBeOnTheScreen();
  });

  test('a call is named as the cause of the pause', async () => {
    await simulateEvent(device.services.audioSession.simulateInterruption);

    expect(screen.getByText(/^A call, another app or your headphones paused/)).toBeOnTheScreen();
  });

  test('Android back pauses a running session', async () => {
    await pressAndroidBack();

    expect(getHeading('Paused')).toBeOnTheScreen();
  });

  test('Android back stops a paused session', async () => {
    await pressButton('Pause');

    await pressAndroidBack();

    expect(getHeading('Stopped early')).toBeOnTheScreen();
  });

  test('three silent items can be left uncounted', async () => {
    await advanceTime(device, 40_000);

    await pressButton('Don’t count those three');

    expect(await selectRows(device.database, 'attempt')).toEqual([]);
  });

  test('a full disk pauses with the reason', async () => {
    device.conditions.storage = 'full';

    await sayAnswer('dog');

    expect(getHeading('Couldn’t save')).toBeOnTheScreen();
  });

  test('consent to online recognition resumes after on-device recognition is lost', async () => {
    device.conditions.recognitionSupport = 'online-only';
    await advanceTime(device, 10_000);

    await pressButton('Allow online recognition');
    await advanceTime(device, 3000);

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

test('part of an answer is wrong if side A has no language while side B has the phone’s', async () => {
  const draft = { ...ANIMAL_LIST, langA: null };
  const pairs = [{ a: 'ADT', b: 'admission, discharge, transfer', note: null }];
  await renderApp(device, `/lists/${await insertList(device.database, { draft, pairs }, START_TIME)}/practice`);
  await pressButton('Start');

  await sayAnswer('transfer');

  expect(await selectRows(device.database, 'attempt')).toMatchObject([{ result: 'WRONG' }]);
});

describe('Tap', () => {
  beforeEach(() => startSession(device, /^Tap/, { pairCount: 4 }));

  test('a correct choice advances by itself', async () => {
    await pressButton('dog');

    await advanceTime(device, 1000);

    expect(screen.getByText('Tap · 2 / 4')).toBeOnTheScreen();
  });

  test('a wrong choice waits for Continue', async () => {
    await pressButton('cat');

    await advanceTime(device, 60_000);

    expect(screen.getByText('Tap · 1 / 4')).toBeOnTheScreen();
  });

  test('an answer makes no sound', async () => {
    await pressButton('dog');

    expect(device.outputs).toEqual([]);
  });

  test('Pause hides the choices', async () => {
    await pressButton('Pause');

    expect(screen.queryByRole('button', { name: 'dog' })).toBeNull();
  });
});

describe('with Pro', () => {
  beforeEach(() => storeProReceipt(device.database));

  test('Ambient hides the answer during the recall pause', async () => {
    await startSession(device, /^Ambient/);

    await advanceTime(device, 2000);

    expect(screen.getByText('Think of the answer')).toBeOnTheScreen();
    expect(screen.queryByText('dog')).toBeNull();
  });

  test('Follow shows the answer to repeat', async () => {
    await startSession(device, /^Follow/);

    await advanceTime(device, 3000);

    expect(screen.getByText('Say it back')).toBeOnTheScreen();
    expect(screen.getByText('dog')).toBeOnTheScreen();
  });
});
