import { startLockedSession } from '../../support/lockedSession';
import { MINUTE_MS } from '../../support/sessionFixture';

const UNLOCK_REQUEST = 'The microphone couldn’t start. Unlock your phone to continue.';

describe.each(['ios', 'android'])('on a locked %s phone', (operatingSystem) => {
  describe.each([
    ['the prompt', (session) => session.waitForPhase('speaking'), [], 'Hund'],
    ['listening', (session) => session.waitForPhase('listening'), [], 'Hund'],
    ['the last second of listening', (session) => session.timer.advanceTime(7000), [], 'Hund'],
    ['the feedback', (session) => session.speakResponse('dog'), ['CORRECT'], 'Katze'],
  ])('a call during %s', (_description, reachPhase, expectedResults, expectedPrompt) => {
    async function receiveCall() {
      const session = await startLockedSession(operatingSystem);
      await reachPhase(session);
      session.beginCall();
      await session.timer.advanceTime(MINUTE_MS);
      return session;
    }

    test('stores the state PAUSED', async () => {
      const session = await receiveCall();

      expect(await session.selectSessionStates()).toEqual(['PAUSED']);
    });

    test('adds no attempt', async () => {
      const session = await receiveCall();

      expect(await session.selectResults()).toEqual(expectedResults);
    });

    test('is not spoken over', async () => {
      const session = await receiveCall();

      expect(session.getSpokenTexts()).toEqual(['Hund']);
    });

    test(`is followed by the prompt "${expectedPrompt}"`, async () => {
      const session = await receiveCall();

      session.endCall();
      await session.timer.advanceTime(3000);

      expect(session.getSpokenTexts()).toEqual(['Hund', 'Resuming.', expectedPrompt]);
    });
  });

  test('a call that fails the retried recognition is not spoken over', async () => {
    const session = await startLockedSession(operatingSystem);
    session.recognitionModule.behavior.startError = 'audio-capture';
    await session.advanceUntil(() => session.recognitionModule.requests.length === 2);

    session.beginCall();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSpokenTexts()).toEqual(['Hund']);
  });

  test('Resume during a call leaves the session paused', async () => {
    const session = await startLockedSession(operatingSystem);
    session.beginCall();
    await session.waitForState('PAUSED');

    session.engine.resume();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'interruption' });
  });

  test('a call during the summary releases every resource before the summary would end', async () => {
    const session = await startLockedSession(operatingSystem, { pairCount: 1 });
    await session.waitForState('DONE');

    session.beginCall();
    await session.timer.advanceTime(500);

    expect(session.listHeldResources()).toEqual([]);
  });

  test('Pause on the headset closes the recognizer', async () => {
    const session = await startLockedSession(operatingSystem);
    await session.waitForPhase('listening');
    await session.timer.advanceTime(2000);

    session.audioModule.pressPause();
    await session.timer.advanceTime(100);

    expect(session.recognitionModule.isCapturing()).toBe(false);
  });

  test('Play on the headset resumes a session that was paused by voice', async () => {
    const session = await startLockedSession(operatingSystem);
    await session.speakResponse('pause');
    await session.timer.advanceTime(MINUTE_MS);

    session.audioModule.pressPlay();
    await session.waitForState('RUNNING');
    await session.speakResponse('dog');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });

  describe('Play on the headset after the microphone was released', () => {
    async function resumeAfterLongPause(mode = 'ACTIVE') {
      const session = await startLockedSession(operatingSystem, { mode });
      session.audioModule.pressPause();
      await session.timer.advanceTime(11 * MINUTE_MS);
      session.audioModule.pressPlay();
      await session.timer.advanceTime(MINUTE_MS);
      return session;
    }

    test('asks aloud for an unlock', async () => {
      const session = await resumeAfterLongPause();

      expect(session.getSpokenTexts()).toEqual(['Hund', UNLOCK_REQUEST]);
    });

    test('lets the session resume once the phone is unlocked', async () => {
      const session = await resumeAfterLongPause();

      session.unlockPhone();
      session.engine.resume();
      await session.speakResponse('dog');

      expect(await session.selectResults()).toEqual(['CORRECT']);
    });

    test('resumes Ambient, which needs no microphone', async () => {
      const session = await resumeAfterLongPause('AMBIENT');

      expect(session.getSnapshot().state).toBe('DONE');
    });
  });
});

test('a locked iPhone asks aloud for an unlock if a call has stopped its microphone', async () => {
  const session = await startLockedSession('ios');
  session.beginCall();
  session.audioModule.stallStream();
  await session.timer.advanceTime(MINUTE_MS);

  session.endCall();
  await session.timer.advanceTime(MINUTE_MS);

  expect(session.getSpokenTexts()).toEqual(['Hund', UNLOCK_REQUEST]);
});
