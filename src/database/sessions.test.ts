import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, insertAnimalList, selectRows, storeProReceipt } from '../../test/support/sampleData';
import { createTestDatabase, dumpDatabase, recordResult } from '../../test/support/testDatabase';

import { abortUnfinishedSessions, getAccess, insertSession, saveSessionState } from './sessions';
import { getSettings } from './settings';

const LATER_TIME = new Date('2027-03-10T07:05:00Z');

let database;
let listId;

beforeEach(async () => {
  database = await createTestDatabase();
  listId = await insertAnimalList(database);
});

function startSession(mode = 'ACTIVE', now = START_TIME) {
  return insertSession(database, { listId, mode, isRetry: false }, now);
}

function startConcurrentSessions(sessionCount) {
  return Promise.all(Array.from({ length: sessionCount }, () => startSession()));
}

describe('for a free user', () => {
  test('the fourth session of a day is refused', async () => {
    await startConcurrentSessions(3);

    expect(await startSession()).toEqual({ kind: 'upgrade-required', reason: 'daily-limit' });
  });

  test('ten concurrent starts store three sessions', async () => {
    await startConcurrentSessions(10);

    expect(await selectRows(database, 'session')).toHaveLength(3);
  });

  test.each([
    ['2027-03-10T23:59:59.999+01:00', 'upgrade-required'],
    ['2027-03-11T00:00:00.000+01:00', 'started'],
  ])('after three sessions on 10 March, a start at %s is %s', async (time, expectedKind) => {
    await startConcurrentSessions(3);

    expect((await startSession('ACTIVE', new Date(time))).kind).toBe(expectedKind);
  });

  test.each(['AMBIENT', 'FOLLOW'])('%s is refused', async (mode) => {
    expect(await startSession(mode)).toEqual({ kind: 'upgrade-required', reason: 'locked-mode' });
  });

  test('a refused start writes nothing', async () => {
    const initialDump = await dumpDatabase(database);

    await startSession('AMBIENT');

    expect(await dumpDatabase(database)).toEqual(initialDump);
  });

  test('a start on a deleted list uses no free session', async () => {
    await Promise.allSettled([insertActiveSession(database, 'deleted')]);

    expect(await getAccess(database, START_TIME)).toEqual({ isPro: false, sessionsStartedToday: 0 });
  });
});

test('a Pro user has no daily limit', async () => {
  await storeProReceipt(database);

  await startConcurrentSessions(10);

  expect(await getAccess(database, START_TIME)).toEqual({ isPro: true, sessionsStartedToday: 10 });
});

test('a start stores its mode as the last mode', async () => {
  await startSession('TAP');

  expect((await getSettings(database)).lastMode).toBe('TAP');
});

describe('saveSessionState', () => {
  test.each([
    ['PAUSED', null],
    ['DONE', '2027-03-10T07:05:00.000Z'],
    ['ABORTED', '2027-03-10T07:05:00.000Z'],
  ])('with %s sets endedAt to %p', async (state, endedAt) => {
    const sessionId = await insertActiveSession(database, listId);

    expect(await saveSessionState(database, sessionId, state, LATER_TIME)).toMatchObject({ state, endedAt });
  });

  test('returns null for a deleted session', async () => {
    expect(await saveSessionState(database, 'deleted', 'RUNNING', LATER_TIME)).toBeNull();
  });
});

describe('abortUnfinishedSessions', () => {
  test.each([
    ['RUNNING', 'ABORTED'],
    ['PAUSED', 'ABORTED'],
    ['DONE', 'DONE'],
  ])('leaves a %s session as %s', async (state, expectedState) => {
    await saveSessionState(database, await insertActiveSession(database, listId), state, LATER_TIME);

    await abortUnfinishedSessions(database);

    expect(await selectRows(database, 'session')).toMatchObject([{ state: expectedState }]);
  });

  test('ends a session at its last attempt', async () => {
    const sessionId = await insertActiveSession(database, listId);
    await recordResult(database, sessionId, 'Hund', 'WRONG');
    await recordResult(database, sessionId, 'Katze', 'CORRECT', LATER_TIME);

    await abortUnfinishedSessions(database);

    expect(await selectRows(database, 'session')).toMatchObject([{ endedAt: '2027-03-10T07:05:00.000Z' }]);
  });

  test('ends a session without attempts at its start', async () => {
    await startSession();

    await abortUnfinishedSessions(database);

    expect(await selectRows(database, 'session')).toMatchObject([{ endedAt: '2027-03-10T07:00:00.000Z' }]);
  });
});
