import { MINUTE_MS, startSession } from '../../support/sessionFixture';

async function pauseAfterResponse(transcript, options = {}) {
  const session = await startSession(options);
  await session.speakResponse(transcript);
  session.engine.pause('interruption');
  await session.timer.advanceTime(MINUTE_MS);
  return session;
}

test('a paused session does not listen', async () => {
  const session = await startSession();
  await session.waitForPhase('listening');

  session.engine.pause('user');

  expect(session.services.speechRecognizer.isListening()).toBe(false);
});

test('Resume stores the state RUNNING', async () => {
  const session = await pauseAfterResponse('dog');

  session.engine.resume();
  await session.timer.advanceTime(0);

  expect(await session.selectSessionStates()).toEqual(['RUNNING']);
});

test.each([
  ['the next item', 2, 1],
  ['the last item if no other follows', 1, 0],
])('a resume after feedback shows %s during "Resuming"', async (_description, pairCount, expectedIndex) => {
  const session = await pauseAfterResponse('dog', { pairCount });

  session.engine.resume();
  await session.timer.advanceTime(0);

  expect(session.getSnapshot().itemIndex).toBe(expectedIndex);
});

test('Skip during the feedback records nothing', async () => {
  const session = await startSession();
  await session.speakResponse('dog');

  session.engine.skipItem();
  await session.waitForPhase('listening');

  expect(await session.selectResults()).toEqual(['CORRECT']);
});

describe.each(['skipItem', 'regradeLastAttempt'])('%s', (control) => {
  test('does nothing in a paused session', async () => {
    const session = await pauseAfterResponse('mouse');
    const snapshot = session.getSnapshot();

    session.engine[control]();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toBe(snapshot);
  });

  test('during a pending resume still resumes the audio', async () => {
    const session = await pauseAfterResponse('mouse');
    const resumeAudio = jest.spyOn(session.services.audioSession, 'resume');

    session.engine.resume();
    session.engine[control]();
    await session.waitForPhase('listening');

    expect(resumeAudio).toHaveBeenCalledTimes(1);
  });

  test('during a pending resume pauses if the microphone cannot restart', async () => {
    const session = await pauseAfterResponse('mouse');
    session.conditions.audio = 'microphone-unavailable';

    session.engine.resume();
    session.engine[control]();
    await session.timer.advanceTime(0);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'microphone-unavailable' });
  });
});

describe('a double call', () => {
  test.each([
    ['pause', [expect.stringContaining('Paused.')]],
    ['stop', [expect.stringContaining('Session stopped.')]],
    ['dispose', []],
  ])('of %s announces no more than a single call', async (control, expectedTexts) => {
    const session = await startSession();

    session.engine[control]('user');
    session.engine[control]('user');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getOutputTexts('speech')).toEqual(['Hund', ...expectedTexts]);
  });

  test('of resume asks the item once', async () => {
    const session = await pauseAfterResponse('mouse');

    session.engine.resume();
    await session.timer.advanceTime(100);
    session.engine.resume();
    await session.waitForPhase('listening');

    expect(session.getOutputTexts('speech')).toEqual(['Hund', 'dog', 'Resuming.', 'Katze']);
  });

  test.each([0, 100])('of skipItem, %i ms apart, skips one item', async (intervalMs) => {
    const session = await startSession();

    session.engine.skipItem();
    await session.timer.advanceTime(intervalMs);
    session.engine.skipItem();
    await session.waitForPhase('listening');

    expect(await session.selectResults()).toEqual(['SKIPPED']);
  });

  test('of regradeLastAttempt promotes the pair by one box', async () => {
    const session = await startSession({ pairCount: 2 });
    await session.speakResponse('mouse');

    session.engine.regradeLastAttempt();
    session.engine.regradeLastAttempt();
    await session.waitForPhase('listening');

    expect(await session.selectBoxes()).toEqual([4, 3]);
  });

  test('of selectChoice records the first choice', async () => {
    const session = await startSession({ mode: 'TAP', pairCount: 4 });
    const { selectChoice } = session.getSnapshot().phase;

    selectChoice('cat');
    selectChoice('dog');
    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectAttempts()).toEqual([{ a: 'Hund', result: 'WRONG', heard: 'cat' }]);
  });

  test('of continueSession advances one item', async () => {
    const session = await startSession({ mode: 'TAP', pairCount: 4 });
    await session.tapChoice('cat');
    const { continueSession } = session.getSnapshot().phase;

    continueSession();
    continueSession();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot().itemIndex).toBe(1);
  });
});

test.each(['pause', 'resume', 'skipItem', 'regradeLastAttempt', 'stop', 'dispose'])(
  '%s does nothing in a completed session',
  async (control) => {
    const session = await startSession({ pairCount: 1 });
    await session.waitForState('DONE');
    const snapshot = session.getSnapshot();

    session.engine[control]();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toBe(snapshot);
  },
);

describe.each(['ACTIVE', 'AMBIENT', 'FOLLOW'])('%s releases its audio', (mode) => {
  test('after the last item', async () => {
    const session = await startSession({ mode, pairCount: 1 });

    await session.timer.advanceTime(MINUTE_MS);

    expect(session.services.audioSession.isActive()).toBe(false);
  });

  test('no earlier than the end of the spoken summary', async () => {
    const session = await startSession({ mode });

    session.engine.stop();
    await session.timer.advanceTime(999);

    expect(session.services.audioSession.isActive()).toBe(true);
  });

  test.each([
    ['stop', {}],
    ['stop', { storage: 'full' }],
    ['stop', { synthesizer: 'failing' }],
    ['dispose', {}],
    ['dispose', { storage: 'unreadable' }],
  ])('at %s under the conditions %j', async (control, conditions) => {
    const session = await startSession({ mode });
    Object.assign(session.conditions, conditions);

    session.engine[control]();
    await session.timer.advanceTime(1000);

    expect(session.services.audioSession.isActive()).toBe(false);
  });
});
