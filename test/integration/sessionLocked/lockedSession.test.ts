import { startLockedSession } from '../../support/lockedSession';
import { MINUTE_MS } from '../../support/sessionFixture';

describe.each(['ios', 'android'])('on a locked %s phone', (operatingSystem) => {
  async function completeSession(mode, recognizerBehavior = {}) {
    const session = await startLockedSession(operatingSystem, { mode, pairCount: 3 });
    Object.assign(session.recognitionModule.behavior, recognizerBehavior);
    await session.speakResponse('dog');
    await session.speakResponse('mouse');
    await session.timer.advanceTime(MINUTE_MS);
    return session;
  }

  test.each([
    ['ACTIVE', ['Hund', 'Correct', 'dog', 'Katze', 'cat', 'Pferd', 'horse', 'Session complete. 1 of 3 correct.']],
    ['FOLLOW', ['dog', 'cat', 'horse', 'Session complete. You heard 3 pairs.']],
  ])('%s speaks through to the summary', async (mode, expectedTexts) => {
    const session = await completeSession(mode);

    expect(session.getSpokenTexts()).toEqual(expectedTexts);
  });

  test.each(['ACTIVE', 'FOLLOW'])('a completed %s session holds no resource', async (mode) => {
    const session = await completeSession(mode);

    expect(session.listHeldResources()).toEqual([]);
  });

  test.each([
    ['stop', 'speaking'],
    ['stop', 'listening'],
    ['stop', 'feedback'],
    ['dispose', 'speaking'],
    ['dispose', 'listening'],
  ])('%s in the phase %s releases every resource', async (control, phase) => {
    const session = await startLockedSession(operatingSystem);
    await session.waitForPhase(phase);

    session.engine[control]();
    await session.timer.advanceTime(3000);

    expect(session.listHeldResources()).toEqual([]);
  });

  test('the tone starts within 500 ms of an exact transcript', async () => {
    const session = await startLockedSession(operatingSystem);
    await session.waitForPhase('listening');

    session.emitTranscripts('dog');
    await session.timer.advanceTime(500);

    expect(session.audioModule.state.playedTones).toEqual(['listening', 'correct']);
  });

  test.each([
    { endEventCount: 0 },
    { endEventCount: 2 },
    { stopError: 'client' },
    { finalTranscripts: [''] },
    { startDelayMs: 2500 },
  ])('a recognizer with the behavior %j changes no grade', async (recognizerBehavior) => {
    const session = await completeSession('ACTIVE', recognizerBehavior);

    expect(await session.selectAttempts()).toEqual([
      { a: 'Hund', result: 'CORRECT', heard: 'dog' },
      { a: 'Katze', result: 'WRONG', heard: 'mouse' },
      { a: 'Pferd', result: 'WRONG', heard: null },
    ]);
  });

  test('an answer at 5 s is graded although the recognizer ended at 2 s', async () => {
    const session = await startLockedSession(operatingSystem);
    await session.waitForPhase('listening');
    await session.timer.advanceTime(2000);

    session.recognitionModule.failRequest('no-speech');
    await session.timer.advanceTime(3000);
    await session.speakResponse('dog');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });

  describe.each([
    [{ startError: 'audio-capture' }, 'microphone-unavailable'],
    [{ startError: 'busy' }, 'recognition-failed'],
    [{ startDelayMs: Infinity }, 'recognition-failed'],
  ])('a recognizer with the behavior %j', (recognizerBehavior, expectedReason) => {
    async function runIntoFault() {
      const session = await startLockedSession(operatingSystem);
      Object.assign(session.recognitionModule.behavior, recognizerBehavior);
      await session.waitForState('PAUSED');
      return session;
    }

    test(`pauses the session with the reason ${expectedReason}`, async () => {
      const session = await runIntoFault();

      expect(session.getSnapshot().pauseReason).toBe(expectedReason);
    });

    test('grades nothing', async () => {
      const session = await runIntoFault();

      expect(await session.selectResults()).toEqual([]);
    });
  });

  test('a synthesizer that calls no callback pauses the session', async () => {
    const session = await startLockedSession(operatingSystem, { mode: 'AMBIENT' });

    jest.spyOn(session.speechModule, 'speak').mockImplementation(() => {});
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'speech-failed' });
  });

  test('a summary that calls no callback does not prevent the release', async () => {
    const session = await startLockedSession(operatingSystem);
    jest.spyOn(session.speechModule, 'speak').mockImplementation(() => {});

    session.engine.stop();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.listHeldResources()).toEqual([]);
  });
});
