import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, insertAnimalList, selectPair, selectRows } from '../../test/support/sampleData';
import { createTestDatabase, dumpDatabase, recordResult } from '../../test/support/testDatabase';

import { discardAttempts, recordAttempt, regradeAttempt } from './attempts';
import { insertSession } from './sessions';

let database;
let listId;
let sessionId;

beforeEach(async () => {
  database = await createTestDatabase();
  listId = await insertAnimalList(database, { box: 3 });
  sessionId = await insertActiveSession(database, listId);
});

describe('recordAttempt', () => {
  test.each([
    ['CORRECT', { box: 4, dueAt: '2027-03-18T07:00:00.000Z', lastResult: 'CORRECT' }],
    ['WRONG', { box: 1, dueAt: '2027-03-11T07:00:00.000Z', lastResult: 'WRONG' }],
    ['SKIPPED', { box: 3, dueAt: '2027-03-10T07:00:00.000Z', lastResult: 'NONE' }],
  ])('with %s gives a pair of box 3 the schedule %j', async (result, expectedSchedule) => {
    await recordResult(database, sessionId, 'Hund', result);

    expect(await selectPair(database, 'Hund')).toMatchObject(expectedSchedule);
  });

  test.each([
    ['CORRECT', { itemCount: 1, correctCount: 1, wrongCount: 0 }],
    ['WRONG', { itemCount: 1, correctCount: 0, wrongCount: 1 }],
    ['SKIPPED', { itemCount: 1, correctCount: 0, wrongCount: 0 }],
  ])('with %s gives the session the counters %j', async (result, expectedCounters) => {
    await recordResult(database, sessionId, 'Hund', result);

    expect(await selectRows(database, 'session')).toMatchObject([expectedCounters]);
  });

  test('leaves other pairs unchanged', async () => {
    await recordResult(database, sessionId, 'Hund', 'WRONG');

    expect((await selectPair(database, 'Katze')).box).toBe(3);
  });

  test('leaves a pair in box 1 after a right answer in a retry', async () => {
    await recordResult(database, sessionId, 'Hund', 'WRONG');
    const retry = await insertSession(database, { listId, mode: 'ACTIVE', isRetry: true }, START_TIME);

    await recordResult(database, retry.sessionId, 'Hund', 'CORRECT');

    expect((await selectPair(database, 'Hund')).box).toBe(1);
  });

  test('returns null for a deleted pair', async () => {
    const attempt = { sessionId, pairId: 'deleted', answerSide: 'b', heard: null, result: 'WRONG' };

    expect(await recordAttempt(database, attempt, START_TIME)).toBeNull();
  });

  test('returns null for a deleted session', async () => {
    expect(await recordResult(database, 'deleted', 'Hund', 'WRONG')).toBeNull();
  });
});

describe('regradeAttempt', () => {
  let attemptId;

  beforeEach(async () => {
    attemptId = await recordResult(database, sessionId, 'Hund', 'WRONG');
    await regradeAttempt(database, attemptId);
  });

  test('schedules the pair from its previous box', async () => {
    expect(await selectPair(database, 'Hund')).toMatchObject({ box: 4, dueAt: '2027-03-18T07:00:00.000Z' });
  });

  test('marks the attempt as correct', async () => {
    expect(await selectRows(database, 'attempt')).toMatchObject([{ result: 'CORRECT' }]);
  });

  test('moves the attempt from the wrong counter to the correct one', async () => {
    expect(await selectRows(database, 'session')).toMatchObject([{ itemCount: 1, correctCount: 1, wrongCount: 0 }]);
  });

  test('changes nothing the second time', async () => {
    const regradedDump = await dumpDatabase(database);

    await regradeAttempt(database, attemptId);

    expect(await dumpDatabase(database)).toEqual(regradedDump);
  });

  test('ignores a skipped attempt', async () => {
    await regradeAttempt(database, await recordResult(database, sessionId, 'Katze', 'SKIPPED'));

    expect((await selectPair(database, 'Katze')).box).toBe(3);
  });
});

describe('discardAttempts', () => {
  test('returns the database to its state before the attempts', async () => {
    await recordResult(database, sessionId, 'Hund', 'CORRECT');
    const initialDump = await dumpDatabase(database);
    const attemptIds = [
      await recordResult(database, sessionId, 'Katze', 'WRONG'),
      await recordResult(database, sessionId, 'Pferd', 'WRONG'),
    ];

    await discardAttempts(database, attemptIds);

    expect(await dumpDatabase(database)).toEqual(initialDump);
  });

  test('subtracts an attempt from the counters only once', async () => {
    const attemptIds = [await recordResult(database, sessionId, 'Hund', 'WRONG')];
    await discardAttempts(database, attemptIds);

    await discardAttempts(database, attemptIds);

    expect(await selectRows(database, 'session')).toMatchObject([{ itemCount: 0, wrongCount: 0 }]);
  });
});
