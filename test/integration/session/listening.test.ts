import { createLauncherFixture, startFixtureSession, startSession } from '../../support/sessionFixture';

const PAIRS = [{ a: 'der Blutdruck', b: 'blood pressure' }];

/** Emits each transcript at its time after the microphone is ready. Returns how long the microphone stays open. */
async function measureListeningMs(session, transcriptByTimeMs) {
  const { timer, services } = session;
  await session.advanceUntil(services.speechRecognizer.isListening);
  const readyTime = timer.getCurrentTime();
  for (const [timeMs, transcript] of Object.entries(transcriptByTimeMs)) {
    timer.scheduleCallback(() => session.emitTranscripts(transcript), Number(timeMs));
  }
  await session.advanceUntil(() => !services.speechRecognizer.isListening());
  return timer.getCurrentTime() - readyTime;
}

test.each([
  ['silence ends listening after 6 s', {}, 6000],
  ['an exact answer ends listening after 400 ms', { 1000: 'blood pressure' }, 1400],
  ['an unchanged transcript does not restart the 400 ms', { 1000: 'blood pressure', 1300: 'blood pressure' }, 1400],
  ['more speech cancels the 400 ms', { 1000: 'blood pressure', 1300: 'blood pressure monitor' }, 2500],
  ['other speech ends listening after 1.2 s', { 1000: 'pulse' }, 2200],
  ['a changed transcript restarts the 1.2 s', { 1000: 'pulse', 2000: 'pulse rate' }, 3200],
  ['a filler gets the rest of the 6 s', { 1000: 'um' }, 6000],
  ['the beginning of the answer gets the rest of the 6 s', { 1000: 'blood' }, 6000],
  ['an answer after a filler ends listening after 400 ms', { 1000: 'um', 4000: 'um blood pressure' }, 4400],
  ['speech in progress at 6 s may finish', { 5800: 'blood', 6800: 'blood pressure' }, 7200],
  ['an unfinished answer after 6 s ends listening after 1.2 s', { 5800: 'blood' }, 7000],
])('%s', async (_rule, transcriptByTimeMs, expectedMs) => {
  const session = await startSession({ pairs: PAIRS });

  expect(await measureListeningMs(session, transcriptByTimeMs)).toBe(expectedMs);
});

test('continuous speech ends listening after 20 s', async () => {
  const session = await startSession({ pairs: PAIRS });
  const entries = Array.from({ length: 30 }, (_, index) => [index * 1000, `radio news ${index}`]);

  expect(await measureListeningMs(session, Object.fromEntries(entries))).toBe(20_000);
});

test('the tone for an exact answer starts 400 ms after its transcript', async () => {
  const session = await startSession();
  await session.waitForPhase('listening');

  session.emitTranscripts('dog');
  await session.timer.advanceTime(400);

  expect(session.getOutputTexts('tone')).toEqual(['listening', 'correct']);
});

test('the snapshot shows the interim transcript', async () => {
  const session = await startSession({ pairs: PAIRS });
  await session.waitForPhase('listening');

  session.emitTranscripts('blood', 'flood');

  expect(session.getSnapshot().phase).toMatchObject({ kind: 'listening', transcript: 'blood' });
});

describe('with a recognizer that the test controls', () => {
  async function startRecognition(options) {
    const fixture = await createLauncherFixture(options);
    const recognition = { stop: jest.fn(async () => {}), abort: jest.fn() };
    const startSpy = jest.spyOn(fixture.services.speechRecognizer, 'startRecognition').mockReturnValue(recognition);
    const session = await startFixtureSession(fixture);
    await session.advanceUntil(() => startSpy.mock.lastCall);
    const [request, listener] = startSpy.mock.lastCall;
    return { session, recognition, request, listener };
  }

  test.each([
    [5999, []],
    [6000, ['WRONG']],
  ])('%i ms after a slow microphone is ready, the results are %j', async (elapsedMs, expectedResults) => {
    const { session, listener } = await startRecognition();
    await session.timer.advanceTime(2500);

    listener.onReady();
    await session.timer.advanceTime(elapsedMs);

    expect(await session.selectResults()).toEqual(expectedResults);
  });

  test('the final transcript replaces the interim one', async () => {
    const { session, recognition, listener } = await startRecognition();
    recognition.stop.mockImplementation(async () => listener.onTranscripts(['dog']));

    listener.onReady();
    listener.onTranscripts(['dark']);
    await session.waitForPhase('feedback');

    expect(await session.selectAttempts()).toEqual([{ a: 'Hund', result: 'CORRECT', heard: 'dog' }]);
  });

  test('a failure while the final transcript is pending is not graded', async () => {
    const { session, recognition, listener } = await startRecognition();
    recognition.stop.mockImplementation(async () => listener.onFailure('transient'));

    listener.onReady();
    await session.timer.advanceTime(10_000);

    expect(await session.selectResults()).toEqual([]);
  });

  test('Active does not bias the recognizer toward the answer', async () => {
    const { request } = await startRecognition({ mode: 'ACTIVE' });

    expect(request.contextualPhrases).toEqual([]);
  });

  test('Follow biases the recognizer toward the spoken answer', async () => {
    const { request } = await startRecognition({ mode: 'FOLLOW' });

    expect(request.contextualPhrases).toEqual(['dog']);
  });
});
