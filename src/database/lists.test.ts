import { START_TIME } from '../../test/support/manualTimer';
import { ANIMAL_LIST, insertAnimalList, selectPair, selectRows } from '../../test/support/sampleData';
import {
  createNumberedPairs,
  createTestDatabase,
  insertListWithPairs,
  insertPractisedList,
  setPairSchedule,
} from '../../test/support/testDatabase';

import { deleteList, findList, findListSummary, getAllLists, getListSummaries, insertList, updateList } from './lists';
import { getAccess } from './sessions';

const LATER_TIME = new Date('2027-03-10T12:00:00Z');

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('insertList', () => {
  test('stores the draft with its source pack', async () => {
    const listId = await insertList(database, { draft: ANIMAL_LIST, sourcePackId: 'animals-de-en' }, START_TIME);

    expect(await findList(database, listId)).toEqual({
      id: listId,
      name: 'Animals',
      langA: 'de',
      langB: 'en',
      direction: 'AB',
      sourcePackId: 'animals-de-en',
      createdAt: '2027-03-10T07:00:00.000Z',
      updatedAt: '2027-03-10T07:00:00.000Z',
    });
  });

  test('stores each pair as new', async () => {
    await insertListWithPairs(database, createNumberedPairs(1));

    expect(await selectPair(database, 'Wort 0')).toMatchObject({ box: 0, lastResult: 'NONE' });
  });

  test('accepts 5,000 pairs', async () => {
    const listId = await insertListWithPairs(database, createNumberedPairs(5000));

    expect((await findListSummary(database, listId, START_TIME)).pairCount).toBe(5000);
  });

  test('refuses 5,001 pairs', async () => {
    const insertion = insertListWithPairs(database, createNumberedPairs(5001));

    await expect(insertion).rejects.toThrow('a list must have at most 5000 pairs, got 5001');
  });

  test.each([
    ['too many pairs', createNumberedPairs(5001)],
    ['an invalid pair', [{ a: 'Hund', b: '', note: null }]],
  ])('leaves no list behind after %s', async (_description, pairs) => {
    await Promise.allSettled([insertListWithPairs(database, pairs)]);

    expect(await getAllLists(database)).toEqual([]);
  });

  test.each(["'); DROP TABLE pair; --", '["a", 1]', '007', 'null', '"\\u0041"'])('stores %s as text', async (a) => {
    await insertListWithPairs(database, [{ a, b: 'b', note: null }]);

    expect(await selectRows(database, 'pair')).toMatchObject([{ a }]);
  });
});

test('updateList changes only the given fields', async () => {
  const listId = await insertAnimalList(database);

  await updateList(database, listId, { langB: null }, LATER_TIME);

  expect(await findList(database, listId)).toMatchObject({
    name: 'Animals',
    langA: 'de',
    langB: null,
    updatedAt: '2027-03-10T12:00:00.000Z',
  });
});

describe('deleteList', () => {
  test.each(['list', 'pair', 'session', 'attempt'])("deletes the list's rows of the table %s", async (table) => {
    const { listId } = await insertPractisedList(database);

    await deleteList(database, listId);

    expect(await selectRows(database, table)).toEqual([]);
  });

  test('keeps the pairs of another list', async () => {
    await insertListWithPairs(database, createNumberedPairs(1));

    await deleteList(database, await insertAnimalList(database));

    expect(await selectRows(database, 'pair')).toMatchObject([{ a: 'Wort 0' }]);
  });

  test('returns no free session', async () => {
    const { listId } = await insertPractisedList(database);

    await deleteList(database, listId);

    expect((await getAccess(database, START_TIME)).sessionsStartedToday).toBe(1);
  });
});

test.each([findList, findListSummary])('%p returns null for an unknown id', async (findRow) => {
  expect(await findRow(database, 'missing', START_TIME)).toBeNull();
});

test.each([getAllLists, getListSummaries])('%p returns the newest list first', async (getRows) => {
  await insertAnimalList(database, { name: 'Older' });
  await insertList(database, { draft: { ...ANIMAL_LIST, name: 'Newer' } }, LATER_TIME);

  expect(await getRows(database, LATER_TIME)).toMatchObject([{ name: 'Newer' }, { name: 'Older' }]);
});

describe('the summary', () => {
  test('of an empty list counts nothing', async () => {
    const listId = await insertAnimalList(database, { pairCount: 0 });

    expect(await findListSummary(database, listId, START_TIME)).toMatchObject({
      pairCount: 0,
      masteredCount: 0,
      newCount: 0,
      dueReviewCount: 0,
      nextDueAt: null,
    });
  });

  test.each([
    [{ box: 0 }, { newCount: 1, dueReviewCount: 0 }],
    [{ box: 3 }, { newCount: 0, masteredCount: 0 }],
    [{ box: 4 }, { masteredCount: 1 }],
    [
      { box: 1, dueAt: '2027-03-10T22:59:59.999Z' },
      { dueReviewCount: 1, nextDueAt: null },
    ],
    [
      { box: 1, dueAt: '2027-03-10T23:00:00.000Z' },
      { dueReviewCount: 0, nextDueAt: '2027-03-10T23:00:00.000Z' },
    ],
  ])('of a list with the pair %j has %j', async (schedule, expectedSummary) => {
    const listId = await insertAnimalList(database, { pairCount: 1 });
    await setPairSchedule(database, 'Hund', schedule);

    expect(await findListSummary(database, listId, START_TIME)).toMatchObject(expectedSummary);
  });
});
