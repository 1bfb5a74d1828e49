import { START_TIME } from '../../test/support/manualTimer';
import { insertActiveSession, insertAnimalList } from '../../test/support/sampleData';
import { createTestDatabase, recordResult, setPairSchedule } from '../../test/support/testDatabase';

import { addPairs } from './pairMutations';
import { getProgress } from './progress';

let database;
let listId;
let sessionId;

beforeEach(async () => {
  database = await createTestDatabase();
  listId = await insertAnimalList(database);
  sessionId = await insertActiveSession(database, listId);
});

const getCurrentProgress = () => getProgress(database, START_TIME);

async function recordResults(result, sidesA) {
  for (const a of sidesA) await recordResult(database, sessionId, a, result);
}

test('the item count of a date is the sum of its sessions', async () => {
  const nextDaySessionId = await insertActiveSession(database, listId, new Date('2027-03-11T00:30:00+01:00'));
  await recordResults('CORRECT', ['Hund', 'Katze']);
  await recordResult(database, await insertActiveSession(database, listId), 'Hund', 'SKIPPED');
  await recordResult(database, nextDaySessionId, 'Hund', 'WRONG');

  expect((await getCurrentProgress()).itemCountByDate).toEqual({ '2027-03-10': 3, '2027-03-11': 1 });
});

test('a session without attempts makes no practice day', async () => {
  expect((await getCurrentProgress()).itemCountByDate).toEqual({});
});

test('accuracy ignores skipped attempts', async () => {
  await recordResults('CORRECT', ['Hund', 'Katze', 'Pferd']);
  await recordResults('WRONG', ['Vogel']);
  await recordResults('SKIPPED', ['Fisch']);

  expect((await getCurrentProgress()).accuracy).toBe(0.75);
});

test('accuracy is null before the first graded attempt', async () => {
  await recordResults('SKIPPED', ['Hund']);

  expect((await getCurrentProgress()).accuracy).toBeNull();
});

test('the mastered count starts at box 4', async () => {
  await setPairSchedule(database, 'Hund', { box: 3 });
  await setPairSchedule(database, 'Katze', { box: 4 });
  await setPairSchedule(database, 'Pferd', { box: 5 });

  expect((await getCurrentProgress()).masteredCount).toBe(2);
});

test.each([
  ['2027-01-01T12:00:00.000Z', [1, 0, 0, 0, 0, 0, 0]],
  ['2027-03-10T22:59:59.999Z', [1, 0, 0, 0, 0, 0, 0]],
  ['2027-03-10T23:00:00.000Z', [0, 1, 0, 0, 0, 0, 0]],
  ['2027-03-16T22:59:59.999Z', [0, 0, 0, 0, 0, 0, 1]],
  ['2027-03-16T23:00:00.000Z', [0, 0, 0, 0, 0, 0, 0]],
])('a review that is due at %s gives the forecast %j', async (dueAt, expectedCounts) => {
  await setPairSchedule(database, 'Hund', { box: 1, dueAt });

  const { forecast } = await getCurrentProgress();

  expect(forecast.map(({ reviewCount }) => reviewCount)).toEqual(expectedCounts);
});

test('the forecast adds up the reviews of all lists', async () => {
  await insertAnimalList(database, { pairCount: 2, box: 1 });
  await insertAnimalList(database, { pairCount: 1, box: 5 });

  expect((await getCurrentProgress()).forecast[0].reviewCount).toBe(3);
});

describe('the hardest pairs', () => {
  test('are ordered by their misses, then by position', async () => {
    await recordResults('WRONG', ['Vogel', 'Hund', 'Katze', 'Katze']);
    await recordResults('CORRECT', ['Hund', 'Pferd']);

    expect((await getCurrentProgress()).hardestPairs).toMatchObject([
      { a: 'Katze', missCount: 2 },
      { a: 'Hund', missCount: 1 },
      { a: 'Vogel', missCount: 1 },
    ]);
  });

  test('exclude a pair that has been mastered since', async () => {
    await recordResults('WRONG', ['Hund']);
    await setPairSchedule(database, 'Hund', { box: 4 });

    expect((await getCurrentProgress()).hardestPairs).toEqual([]);
  });

  test('are at most five', async () => {
    await addPairs(database, listId, [{ a: 'Bär', b: 'bear', note: null }], START_TIME);
    await recordResults('WRONG', ['Hund', 'Katze', 'Pferd', 'Vogel', 'Fisch', 'Bär']);

    expect((await getCurrentProgress()).hardestPairs).toHaveLength(5);
  });
});
