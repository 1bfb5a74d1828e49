import { deleteList } from '../../../src/database/lists';
import { deletePair } from '../../../src/database/pairMutations';
import { START_TIME } from '../../support/manualTimer';
import { MINUTE_MS, startSession } from '../../support/sessionFixture';

afterEach(() => jest.restoreAllMocks());

describe.each([
  [{ recognitionFailure: 'transient' }, 'recognition-failed'],
  [{ recognitionFailure: 'interrupted' }, 'interruption'],
  [{ recognitionFailure: 'microphone-unavailable' }, 'microphone-unavailable'],
  [{ recognitionFailure: 'permission-denied' }, 'microphone-denied'],
  [{ recognitionFailure: 'service-unavailable' }, 'recognition-unavailable'],
  [{ synthesizer: 'failing' }, 'speech-failed'],
  [{ audio: 'audio-unavailable' }, 'interruption'],
  [{ audio: 'microphone-unavailable' }, 'microphone-unavailable'],
  [{ storage: 'full' }, 'storage-failed'],
  [{ storage: 'unreadable' }, 'unexpected-error'],
])('the fault %j', (fault, expectedReason) => {
  /** Resumes a session into `fault`, which ends a minute later. */
  async function runIntoFault() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const session = await startSession({ pairCount: 2 });
    const workingConditions = { ...session.conditions };
    session.engine.pause('user');
    Object.assign(session.conditions, fault);
    session.engine.resume();
    await session.timer.advanceTime(MINUTE_MS);
    Object.assign(session.conditions, workingConditions);
    return session;
  }

  test(`pauses the session with the reason ${expectedReason}`, async () => {
    const session = await runIntoFault();

    expect(session.getSnapshot()).toMatchObject({ state: 'PAUSED', pauseReason: expectedReason });
  });

  test('changes no box', async () => {
    const session = await runIntoFault();

    expect(await session.selectBoxes()).toEqual([3, 3]);
  });

  test('lets the session resume at the same item', async () => {
    const session = await runIntoFault();

    session.engine.resume();
    await session.speakResponse('dog');

    expect(await session.selectAttempts()).toEqual([{ a: 'Hund', result: 'CORRECT', heard: 'dog' }]);
  });
});

test.each([
  ['transient', 2],
  ['interrupted', 1],
])('the recognition failure %s leads to %i requests', async (recognitionFailure, expectedCount) => {
  const session = await startSession({ conditions: { recognitionFailure } });
  const startRecognition = jest.spyOn(session.services.speechRecognizer, 'startRecognition');

  await session.timer.advanceTime(MINUTE_MS);

  expect(startRecognition).toHaveBeenCalledTimes(expectedCount);
});

test('the answer after one recognition failure is graded', async () => {
  const session = await startSession({ conditions: { recognitionFailure: 'transient' } });
  await session.advanceUntil(() => session.getOutputTexts('tone').length === 2);
  session.conditions.recognitionFailure = 'none';

  await session.speakResponse('dog');

  expect(await session.selectResults()).toEqual(['CORRECT']);
});

test('an utterance that fails once is retried', async () => {
  const session = await startSession();
  jest.spyOn(session.services.speechSynthesizer, 'speakUtterance').mockResolvedValueOnce('failed');

  await session.speakResponse('mouse');

  expect(session.getOutputTexts('speech')).toEqual(['Hund', 'dog']);
});

test('a right answer is kept if its feedback cannot be spoken', async () => {
  const session = await startSession({ pairCount: 2 });
  session.conditions.synthesizer = 'failing';

  await session.speakResponse('dog');
  await session.waitForState('PAUSED');

  expect(await session.selectBoxes()).toEqual([4, 3]);
});

test('"I was right" can be repeated after it failed on a full disk', async () => {
  const session = await startSession();
  await session.speakResponse('mouse');
  session.conditions.storage = 'full';
  session.engine.regradeLastAttempt();
  await session.waitForState('PAUSED');
  session.conditions.storage = 'working';

  session.engine.resume();
  await session.speakResponse('I was right');

  expect(await session.selectResults()).toEqual(['CORRECT']);
});

describe('a paused session', () => {
  async function pauseSession(options = {}) {
    const session = await startSession(options);
    session.engine.pause('user');
    await session.waitForState('PAUSED');
    return session;
  }

  test.each(['ACTIVE', 'TAP'])('in %s ends at Resume if its list was deleted', async (mode) => {
    const session = await pauseSession({ mode });
    await deleteList(session.database, session.listId);

    session.engine.resume();
    await session.timer.advanceTime(0);

    expect(session.getSnapshot().state).toBe('ABORTED');
  });

  test('releases its audio at Resume if its list was deleted', async () => {
    const session = await pauseSession();
    await deleteList(session.database, session.listId);

    session.engine.resume();
    await session.timer.advanceTime(0);

    expect(session.services.audioSession.isActive()).toBe(false);
  });

  test('records only the remaining pair if the current one was deleted', async () => {
    const session = await pauseSession({ pairCount: 2 });
    await deletePair(session.database, session.plan.items[0].pair.id, START_TIME);

    session.engine.resume();
    await session.waitForState('DONE');

    expect(await session.selectAttempts()).toEqual([{ a: 'Katze', result: 'WRONG', heard: null }]);
  });
});
