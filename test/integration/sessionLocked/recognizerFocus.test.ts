import { startLockedSession } from '../../support/lockedSession';
import { MINUTE_MS } from '../../support/sessionFixture';

async function startWithFocusLoss(mode = 'ACTIVE') {
  const session = await startLockedSession('android', { mode, pairCount: 3 });
  session.recognitionModule.addListener('start', session.audioModule.loseFocus);
  return session;
}

describe("if Android's recognizer returns the audio focus that it took", () => {
  async function startWithFocusReturn(mode) {
    const session = await startWithFocusLoss(mode);
    session.recognitionModule.addListener('end', session.audioModule.regainFocus);
    return session;
  }

  test.each([
    ['ACTIVE', ['Hund', 'Correct', 'dog', 'Katze', 'cat', 'Pferd', 'horse', 'Session complete. 1 of 3 correct.']],
    ['FOLLOW', ['dog', 'cat', 'horse', 'Session complete. You heard 3 pairs.']],
  ])('%s reaches the summary without a pause', async (mode, expectedTexts) => {
    const session = await startWithFocusReturn(mode);

    await session.speakResponse('dog');
    await session.speakResponse('mouse');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSpokenTexts()).toEqual(expectedTexts);
  });

  test('the tone starts within 500 ms of an exact transcript', async () => {
    const session = await startWithFocusReturn('ACTIVE');
    await session.waitForPhase('listening');

    session.emitTranscripts('dog');
    await session.timer.advanceTime(500);

    expect(session.audioModule.state.playedTones).toEqual(['listening', 'correct']);
  });

  test('the returning focus does not resume a session that was paused during listening', async () => {
    const session = await startWithFocusReturn('ACTIVE');
    await session.waitForPhase('listening');
    await session.timer.advanceTime(2000);

    session.engine.pause('user');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'user' });
  });
});

describe("if the audio focus does not return after Android's recognizer", () => {
  test('the session pauses as interrupted', async () => {
    const session = await startWithFocusLoss();

    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: 'interruption' });
  });

  test.each([
    ['hello', []],
    ['dog', ['CORRECT']],
  ])('the transcript "%s" gives the results %j', async (transcript, expectedResults) => {
    const session = await startWithFocusLoss();

    await session.speakResponse(transcript);
    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectResults()).toEqual(expectedResults);
  });

  test.each([
    ['ACTIVE', ['Hund']],
    ['FOLLOW', ['dog']],
  ])('%s speaks nothing after an exact transcript', async (mode, expectedTexts) => {
    const session = await startWithFocusLoss(mode);

    await session.speakResponse('dog');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSpokenTexts()).toEqual(expectedTexts);
  });
});
