import { selectPair } from '../../support/sampleData';
import { createLauncherFixture, startFixtureSession, startSession } from '../../support/sessionFixture';

const NUMBERED_PAIRS = Array.from({ length: 25 }, (_, index) => ({ a: `Wort ${index}`, b: `word ${index}` }));

describe('the direction', () => {
  test.each([
    ['AB', { text: 'Hund', locale: 'de-DE' }],
    ['BA', { text: 'dog', locale: 'en-US' }],
  ])('%s prompts with %j', async (direction, expectedPrompt) => {
    const session = await startSession({ list: { direction } });

    expect(session.outputs).toMatchObject([expectedPrompt]);
  });

  test.each([
    ['AB', 'en-US'],
    ['BA', 'de-DE'],
  ])('%s listens in %s', async (direction, expectedLocale) => {
    const session = await startSession({ list: { direction } });
    const startRecognition = jest.spyOn(session.services.speechRecognizer, 'startRecognition');

    await session.waitForPhase('listening');

    expect(startRecognition.mock.lastCall[0].locale).toBe(expectedLocale);
  });

  test('BA grades against side A', async () => {
    const session = await startSession({ list: { direction: 'BA' } });

    await session.speakResponse('Hund');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });

  test('MIXED is drawn for each item', async () => {
    const random = jest.fn().mockReturnValueOnce(0.1).mockReturnValueOnce(0.9).mockReturnValueOnce(0.4);

    const session = await startSession({ list: { direction: 'MIXED' }, pairCount: 3, random });

    expect(session.plan.items.map(({ answerSide }) => answerSide)).toEqual(['a', 'b', 'a']);
  });
});

test.each([
  [10, 10],
  [20, 20],
  ['ALL', 25],
])('the length %s selects %i of 25 due pairs', async (length, expectedCount) => {
  const session = await startSession({ pairs: NUMBERED_PAIRS, request: { selection: { kind: 'scheduled', length } } });

  expect(session.plan.items).toHaveLength(expectedCount);
});

test("a side without a language is spoken in the phone's language", async () => {
  const session = await startSession({ list: { langA: null } });

  expect(session.outputs).toMatchObject([{ text: 'Hund', locale: 'en-US' }]);
});

describe('"Practise missed again"', () => {
  async function startRetrySession() {
    const fixture = await createLauncherFixture({ box: 1, pairCount: 2 });
    const { id } = await selectPair(fixture.database, 'Katze');
    const selection = { kind: 'retry', missedItems: [{ pairId: id, answerSide: 'a' }] };
    return startFixtureSession({ ...fixture, requestSession: () => fixture.requestSession({ selection }) });
  }

  test('asks only the missed pair, in the direction in which it was missed', async () => {
    const session = await startRetrySession();

    expect(session.plan.items).toMatchObject([{ pair: { a: 'Katze' }, answerSide: 'a' }]);
  });

  test('leaves a pair in box 1 after a right answer', async () => {
    const session = await startRetrySession();

    await session.speakResponse('Katze');

    expect(await selectPair(session.database, 'Katze')).toMatchObject({ lastResult: 'CORRECT', box: 1 });
  });
});

test.each([
  ['an empty list', { pairCount: 0 }],
  ['Tap with three pairs', { mode: 'TAP', pairCount: 3 }],
  ['a missing voice that the user has not accepted', { conditions: { missingVoice: 'de' } }],
  ['Active without recognition of the answer side', { conditions: { unrecognizedLanguage: 'en' } }],
  ['Follow without recognition of the answer side', { mode: 'FOLLOW', conditions: { unrecognizedLanguage: 'en' } }],
])('no session starts for %s', async (_description, options) => {
  const fixture = await createLauncherFixture(options);

  expect(await fixture.requestSession()).toEqual({ kind: 'mode-unavailable' });
});

test.each([
  ['ACTIVE', 'recognition of the prompt side', { unrecognizedLanguage: 'de' }],
  ['FOLLOW', 'a voice for the prompt side', { missingVoice: 'de' }],
  ['AMBIENT', 'the microphone', { microphone: 'denied' }],
  ['AMBIENT', 'recognition', { recognitionSupport: 'unavailable' }],
  ['TAP', 'audio', { audio: 'audio-unavailable' }],
])('%s starts without %s', async (mode, _description, conditions) => {
  const fixture = await createLauncherFixture({ mode, conditions });

  expect(await fixture.requestSession()).toMatchObject({ kind: 'started' });
});
