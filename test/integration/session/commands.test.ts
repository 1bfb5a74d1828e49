import { MINUTE_MS, startSession } from '../../support/sessionFixture';

test.each([
  ['skip', 'SKIPPED'],
  ["I don't know", 'WRONG'],
])('"%s" records the item as %s before the 6 s are over', async (transcript, expectedResult) => {
  const session = await startSession();
  await session.waitForPhase('listening');

  session.emitTranscripts(transcript);
  await session.timer.advanceTime(1200);

  expect(await session.selectResults()).toEqual([expectedResult]);
});

describe.each([
  ['ACTIVE', 'Hund'],
  ['FOLLOW', 'dog'],
])('in %s', (mode, firstText) => {
  test('"repeat" speaks the item again', async () => {
    const session = await startSession({ mode });

    await session.speakResponse('repeat');

    expect(session.getOutputTexts('speech')).toEqual([firstText, firstText]);
  });

  test.each([
    ['pause', 'PAUSED'],
    ['stop', 'ABORTED'],
  ])('"%s" stores the state %s', async (transcript, expectedState) => {
    const session = await startSession({ mode });

    await session.speakResponse(transcript);

    expect(await session.selectSessionStates()).toEqual([expectedState]);
  });

  test.each(['repeat', 'pause', 'stop', 'I was right'])('"%s" records no attempt', async (transcript) => {
    const session = await startSession({ mode });

    await session.speakResponse(transcript);

    expect(await session.selectResults()).toEqual([]);
  });
});

test.each(['überspringen', 'skip'])('"%s" skips an item with a German answer', async (transcript) => {
  const session = await startSession({ list: { direction: 'BA' } });

  await session.speakResponse(transcript);

  expect(await session.selectResults()).toEqual(['SKIPPED']);
});

test('an exact answer takes precedence over a command', async () => {
  const session = await startSession({ pairs: [{ a: 'anhalten', b: 'to stop' }] });

  await session.speakResponse('stop');

  expect(await session.selectResults()).toEqual(['CORRECT']);
});

test('a command word inside a longer utterance is graded as an answer', async () => {
  const session = await startSession();

  await session.speakResponse('bus stop');

  expect(await session.selectResults()).toEqual(['WRONG']);
});

describe('"I was right"', () => {
  test('promotes the previous pair from the box that it had before', async () => {
    const session = await startSession({ pairCount: 2 });
    await session.speakResponse('mouse');

    await session.speakResponse('I was right');

    expect(await session.selectBoxes()).toEqual([4, 3]);
  });

  test('is confirmed before the current item is asked again', async () => {
    const session = await startSession();
    await session.speakResponse('mouse');

    await session.speakResponse('I was right');
    await session.waitForPhase('listening');

    expect(session.getOutputTexts('speech')).toEqual(['Hund', 'dog', 'Katze', 'Correct', 'dog', 'Katze']);
  });

  test('shows the regraded item during its confirmation', async () => {
    const session = await startSession();
    await session.speakResponse('mouse');

    await session.speakResponse('I was right');

    expect(session.getSnapshot()).toMatchObject({ itemIndex: 0, phase: { response: { result: 'CORRECT' } } });
  });

  test('does not regrade a skipped item', async () => {
    const session = await startSession();
    await session.speakResponse('skip');

    await session.speakResponse('I was right');

    expect(await session.selectResults()).toEqual(['SKIPPED']);
  });

  test('said twice regrades only the previous item', async () => {
    const session = await startSession();
    await session.speakResponse('mouse');
    await session.speakResponse('mouse');

    await session.speakResponse('I was right');
    await session.speakResponse('I was right');

    expect(await session.selectResults()).toEqual(['WRONG', 'CORRECT']);
  });
});

describe('after a wrong answer to the last item', () => {
  async function missLastItem() {
    const session = await startSession({ pairCount: 1 });
    await session.speakResponse('mouse');
    return session;
  }

  test('"I was right" counts in the spoken summary', async () => {
    const session = await missLastItem();

    session.emitTranscripts('I was right');
    await session.waitForState('DONE');

    expect(session.getOutputTexts('speech').at(-1)).toBe('Session complete. 1 of 1 correct.');
  });

  test('repeating the answer does not regrade it', async () => {
    const session = await missLastItem();

    session.emitTranscripts('dog');
    await session.waitForState('DONE');

    expect(await session.selectResults()).toEqual(['WRONG']);
  });

  test('the answer stays on the screen while the session listens', async () => {
    const session = await missLastItem();

    await session.advanceUntil(session.services.speechRecognizer.isListening);

    expect(session.getSnapshot().phase.kind).toBe('feedback');
  });

  test('3 s of silence complete the session', async () => {
    const session = await missLastItem();
    await session.advanceUntil(session.services.speechRecognizer.isListening);

    await session.timer.advanceTime(3000);

    expect(session.getSnapshot().state).toBe('DONE');
  });

  test('a recognizer failure completes the session', async () => {
    const session = await missLastItem();

    session.conditions.recognitionFailure = 'transient';
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot().state).toBe('DONE');
  });
});

test('the session does not listen again after a right answer to the last item', async () => {
  const session = await startSession({ pairCount: 1 });

  await session.speakResponse('dog');
  await session.waitForState('DONE');

  expect(session.getOutputTexts('tone')).toEqual(['listening', 'correct']);
});
