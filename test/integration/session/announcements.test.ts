import { MINUTE_MS, startSession } from '../../support/sessionFixture';

const RESUME_HINT = 'To continue, press play on your headset, on the lock screen or in the app.';

async function getLastSpeech(session) {
  await session.timer.advanceTime(MINUTE_MS);
  return session.getOutputTexts('speech').at(-1);
}

describe.each([
  ['ACTIVE', 'Hund'],
  ['AMBIENT', 'Hund'],
  ['FOLLOW', 'dog'],
])('in %s', (mode, firstText) => {
  test('a pause says how to resume', async () => {
    const session = await startSession({ mode });

    session.engine.pause('user');

    expect(await getLastSpeech(session)).toBe(`Paused. ${RESUME_HINT}`);
  });

  test('an interruption is not announced', async () => {
    const session = await startSession({ mode });

    session.services.audioSession.simulateInterruption();

    expect(await getLastSpeech(session)).toBe(firstText);
  });

  test('a resume is announced before the same item', async () => {
    const session = await startSession({ mode });
    session.services.audioSession.simulateInterruption();

    session.services.audioSession.simulateHeadsetPlay();
    await session.timer.advanceTime(1000);

    expect(session.getOutputTexts('speech')).toEqual([firstText, 'Resuming.', firstText]);
  });
});

test.each([
  [{}, `No answers came through, so the session is paused. ${RESUME_HINT}`],
  [{ recognitionFailure: 'transient' }, expect.stringContaining('Speech recognition stopped working.')],
  [{ recognitionFailure: 'microphone-unavailable' }, 'The microphone couldn’t start. Unlock your phone to continue.'],
])('an automatic pause under the conditions %j says its cause', async (conditions, expectedText) => {
  const session = await startSession({ conditions });

  expect(await getLastSpeech(session)).toEqual(expectedText);
});

test('Active is summarized by its score', async () => {
  const session = await startSession({ pairCount: 2 });

  await session.speakResponse('dog');

  expect(await getLastSpeech(session)).toBe('Session complete. 1 of 2 correct.');
});

test.each(['AMBIENT', 'FOLLOW'])('%s is summarized as pairs heard', async (mode) => {
  const session = await startSession({ mode, pairCount: 2 });

  expect(await getLastSpeech(session)).toBe('Session complete. You heard 2 pairs.');
});

test('a stopped session is summarized by the attempts that it kept', async () => {
  const session = await startSession();
  await session.speakResponse('dog');

  session.engine.stop();

  expect(await getLastSpeech(session)).toBe('Session stopped. 1 of 1 correct.');
});

test('a session that is stopped during a call speaks no summary', async () => {
  const session = await startSession();
  session.services.audioSession.simulateInterruption();

  session.engine.stop();

  expect(await getLastSpeech(session)).toBe('Hund');
});

test('a disposed session speaks no summary', async () => {
  const session = await startSession();

  await session.engine.dispose();

  expect(await getLastSpeech(session)).toBe('Hund');
});
