import { MINUTE_MS, startSession } from '../../support/sessionFixture';

const listOutputs = ({ outputs }) => outputs.map(({ kind, text }) => `${kind}: ${text}`);

describe('Active', () => {
  test.each([
    ['a right answer', 'dog', ['tone: correct', 'speech: Correct', 'speech: dog']],
    ['a wrong answer', 'mouse', ['tone: wrong', 'speech: dog']],
    ['"skip"', 'skip', ['speech: dog']],
  ])('plays the feedback for %s before the next prompt', async (_description, transcript, expectedFeedback) => {
    const session = await startSession();

    await session.speakResponse(transcript);
    await session.waitForPhase('speaking');

    expect(listOutputs(session)).toEqual(['speech: Hund', 'tone: listening', ...expectedFeedback, 'speech: Katze']);
  });

  test('says "Correct" in the language of the answer', async () => {
    const session = await startSession({ list: { direction: 'BA' } });

    await session.speakResponse('Hund');

    expect(session.outputs.at(-1)).toMatchObject({ text: 'Richtig', locale: 'de-DE' });
  });

  test.each([
    ['dog', 4],
    ['mouse', 1],
    ['skip', 3],
  ])('the response "%s" leaves a pair from box 3 in box %i', async (transcript, expectedBox) => {
    const session = await startSession({ pairCount: 1 });

    await session.speakResponse(transcript);

    expect(await session.selectBoxes()).toEqual([expectedBox]);
  });

  test('accepts the third alternative', async () => {
    const session = await startSession();

    await session.speakResponse('dock', 'dark', 'dog');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });

  test('accepts the answer of another pair with the same prompt', async () => {
    const pairs = [
      { a: 'Schloss', b: 'castle' },
      { a: 'schloss', b: 'lock' },
    ];
    const session = await startSession({ pairs });

    await session.speakResponse('lock');

    expect(await session.selectAttempts()).toEqual([{ a: 'Schloss', result: 'CORRECT', heard: 'lock' }]);
  });

  test('does not speak a plural suffix', async () => {
    const session = await startSession({ pairs: [{ a: 'der Hund, -e', b: 'dog' }] });

    expect(session.getOutputTexts('speech')).toEqual(['der Hund']);
  });

  test('does not speak a side without a voice in another language', async () => {
    const session = await startSession({ conditions: { missingVoice: 'de' }, request: { allowsMissingVoice: true } });

    await session.waitForPhase('listening');

    expect(session.getOutputTexts('speech')).toEqual([]);
  });

  test.each([
    ['rate', { speechRate: 0.7 }, { rate: 0.7 }],
    ['voice', { voiceByLang: { en: 'en-Compact' } }, { voice: { identifier: 'en-Compact' } }],
  ])('speaks with the chosen %s', async (_description, settings, expectedUtterance) => {
    const session = await startSession({ settings });
    const speakUtterance = jest.spyOn(session.services.speechSynthesizer, 'speakUtterance');

    await session.speakResponse('mouse');

    expect(speakUtterance.mock.lastCall[0]).toMatchObject(expectedUtterance);
  });
});

describe('Ambient', () => {
  test('speaks each prompt before its answer, without tones', async () => {
    const session = await startSession({ mode: 'AMBIENT', pairCount: 2 });

    await session.waitForState('DONE');

    expect(listOutputs(session).slice(0, -1)).toEqual(['speech: Hund', 'speech: dog', 'speech: Katze', 'speech: cat']);
  });

  test.each([
    [6999, ['Hund']],
    [7000, ['Hund', 'dog']],
  ])('%i ms into a recall pause of 7 s has spoken %j', async (elapsedMs, expectedTexts) => {
    const session = await startSession({ mode: 'AMBIENT', settings: { ambientPause: 7 } });
    await session.waitForPhase('recalling');

    await session.timer.advanceTime(elapsedMs);

    expect(session.getOutputTexts('speech')).toEqual(expectedTexts);
  });

  test('repeats an item whose answer a call cut off', async () => {
    const session = await startSession({ mode: 'AMBIENT' });
    await session.waitForPhase('feedback');

    session.engine.pause('interruption');
    session.engine.resume();
    await session.waitForPhase('recalling');

    expect(session.getOutputTexts('speech')).toEqual(['Hund', 'dog', 'Resuming.', 'Hund']);
  });
});

describe('Follow', () => {
  test('listens after it speaks each answer', async () => {
    const session = await startSession({ mode: 'FOLLOW' });

    await session.speakResponse('dog');

    expect(listOutputs(session)).toEqual(['speech: dog', 'tone: listening', 'speech: cat']);
  });

  test.each(['dog', 'mouse'])('does not grade the response "%s"', async (transcript) => {
    const session = await startSession({ mode: 'FOLLOW' });

    await session.speakResponse(transcript);

    expect(await session.selectResults()).toEqual(['SKIPPED']);
  });
});

describe.each(['AMBIENT', 'FOLLOW'])('%s with a silent learner', (mode) => {
  test('records every item as SKIPPED without pausing', async () => {
    const session = await startSession({ mode, pairCount: 4 });

    await session.timer.advanceTime(MINUTE_MS);

    expect(await session.selectResults()).toEqual(['SKIPPED', 'SKIPPED', 'SKIPPED', 'SKIPPED']);
  });

  test('changes no box', async () => {
    const session = await startSession({ mode, pairCount: 2 });

    await session.waitForState('DONE');

    expect(await session.selectBoxes()).toEqual([3, 3]);
  });
});

describe('Tap', () => {
  test.each([
    ['dog', [4, 3, 3, 3]],
    ['cat', [1, 3, 3, 3]],
  ])('the choice "%s" for "Hund" gives the boxes %j', async (choice, expectedBoxes) => {
    const session = await startSession({ mode: 'TAP', pairCount: 4 });

    await session.tapChoice(choice);

    expect(await session.selectBoxes()).toEqual(expectedBoxes);
  });

  test('advances by itself after a right choice', async () => {
    const session = await startSession({ mode: 'TAP' });

    await session.tapChoice('dog');
    await session.timer.advanceTime(900);

    expect(session.getSnapshot()).toMatchObject({ itemIndex: 1, phase: { kind: 'choosing' } });
  });

  test('keeps showing the feedback for a wrong choice', async () => {
    const session = await startSession({ mode: 'TAP', pairCount: 4 });

    await session.tapChoice('cat');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ itemIndex: 0, phase: { kind: 'choice-feedback' } });
  });

  test('advances one item if Continue precedes the automatic advance', async () => {
    const session = await startSession({ mode: 'TAP' });
    await session.tapChoice('dog');

    session.getSnapshot().phase.continueSession();
    await session.tapChoice('dog');
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.getSnapshot()).toMatchObject({ itemIndex: 1, phase: { kind: 'choice-feedback' } });
  });

  test('shows the same choices after a pause', async () => {
    const random = jest.fn(() => 0);
    const session = await startSession({ mode: 'TAP', random });
    const { choices } = session.getSnapshot().phase;
    random.mockReturnValue(0.9);

    session.engine.pause('user');
    session.engine.resume();
    await session.waitForPhase('choosing');

    expect(session.getSnapshot().phase.choices).toEqual(choices);
  });

  test('makes no sound from Start to the summary', async () => {
    const session = await startSession({ mode: 'TAP' });

    await session.tapChoice('dog');
    session.engine.pause('user');
    await session.timer.advanceTime(MINUTE_MS);
    session.engine.stop();
    await session.timer.advanceTime(MINUTE_MS);

    expect(session.outputs).toEqual([]);
  });
});
