import { MINUTE_MS, startSession } from '../../support/sessionFixture';

async function pauseBySilence(options = {}) {
  const session = await startSession(options);
  await session.timer.advanceTime(MINUTE_MS);
  return session;
}

test('three silent items pause the session', async () => {
  const session = await pauseBySilence();

  expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'silence', itemIndex: 2 });
});

test('a response between silent items restarts the count', async () => {
  const session = await startSession();
  await session.advanceUntil(() => session.getSnapshot().itemIndex === 2);

  await session.speakResponse("I don't know");
  await session.timer.advanceTime(MINUTE_MS);

  expect(session.getSnapshot().state).toBe('DONE');
});

test('three silent items at the end can be discarded before the summary', async () => {
  const session = await pauseBySilence({ pairCount: 3 });

  expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', silentAttempts: { length: 3 } });
});

describe('a plain resume after three silent items', () => {
  test('keeps them as wrong', async () => {
    const session = await pauseBySilence();

    session.engine.resume();
    await session.waitForPhase('listening');

    expect(await session.selectBoxes()).toEqual([1, 1, 1, 3, 3]);
  });

  test('restarts the count', async () => {
    const session = await pauseBySilence();

    session.engine.resume();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot().state).toBe('DONE');
  });

  test('keeps the offer to discard them if the microphone cannot restart', async () => {
    const session = await pauseBySilence();
    session.conditions.audio = 'microphone-unavailable';

    session.services.audioSession.simulateHeadsetPlay();
    await session.waitForState('PAUSED');

    expect(session.getSnapshot().silentAttempts).toHaveLength(3);
  });
});

describe('discarding three silent items', () => {
  async function discardSilences(conditions = {}) {
    const session = await pauseBySilence();
    Object.assign(session.conditions, conditions);
    session.engine.resume({ shouldDiscardSilences: true });
    await session.timer.advanceTime(0);
    return session;
  }

  test('restores their boxes', async () => {
    const session = await discardSilences();

    expect(await session.selectBoxes()).toEqual([3, 3, 3, 3, 3]);
  });

  test('shows the first of them during "Resuming"', async () => {
    const session = await discardSilences();

    expect(session.getSnapshot().itemIndex).toBe(0);
  });

  test('asks the first of them again', async () => {
    const session = await discardSilences();

    await session.speakResponse('dog');

    expect(await session.selectAttempts()).toEqual([{ a: 'Hund', result: 'CORRECT', heard: 'dog' }]);
  });

  test('keeps an earlier answer', async () => {
    const session = await startSession();
    await session.speakResponse('dog');
    await session.waitForState('PAUSED');

    session.engine.resume({ shouldDiscardSilences: true });
    await session.waitForPhase('listening');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });

  test('keeps the offer on a full disk', async () => {
    const session = await discardSilences({ storage: 'full' });

    expect(session.getSnapshot()).toMatchObject({ pauseReason: 'storage-failed', silentAttempts: { length: 3 } });
  });

  test('succeeds once a full disk has space again', async () => {
    const session = await discardSilences({ storage: 'full' });
    session.conditions.storage = 'working';

    session.engine.resume({ shouldDiscardSilences: true });
    await session.waitForPhase('listening');

    expect(await session.selectResults()).toEqual([]);
  });
});

describe('silence after a resume', () => {
  async function interruptSession() {
    const session = await startSession({ pairCount: 2 });
    session.services.audioSession.simulateInterruption();
    await session.waitForState('PAUSED');
    return session;
  }

  test('from the headset pauses the session at the same item', async () => {
    const session = await interruptSession();

    session.services.audioSession.simulateHeadsetPlay();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'silence', itemIndex: 0 });
  });

  test('from the headset is not graded', async () => {
    const session = await interruptSession();

    session.services.audioSession.simulateHeadsetPlay();
    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectResults()).toEqual([]);
  });

  test('from the headset is graded once the learner has spoken', async () => {
    const session = await interruptSession();

    session.services.audioSession.simulateHeadsetPlay();
    await session.speakResponse('dog');
    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectResults()).toEqual(['CORRECT', 'WRONG']);
  });

  test('from the app is graded', async () => {
    const session = await interruptSession();

    session.engine.resume();
    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectResults()).toEqual(['WRONG', 'WRONG']);
  });
});
