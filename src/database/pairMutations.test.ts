import { insertAnimalList, selectPair, selectRows } from '../../test/support/sampleData';
import {
  createNumberedPairs,
  createTestDatabase,
  dumpDatabase,
  insertPractisedList,
} from '../../test/support/testDatabase';

import { findList } from './lists';
import { addPairs, deletePair, restorePair, updatePair } from './pairMutations';
import { findPair, getListPairs, getPairPage } from './pairQueries';

const NOW = new Date('2027-03-10T12:00:00Z');
const DOG = { a: 'Hund', b: 'dog', note: null };
const BEAR = { a: 'Bär', b: 'bear', note: null };

let database;
let listId;
let dogId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ listId } = await insertPractisedList(database));
  dogId = (await selectPair(database, 'Hund')).id;
});

describe('addPairs', () => {
  test('appends to the end of the list', async () => {
    await addPairs(database, listId, [BEAR], NOW);

    expect((await getListPairs(database, listId)).at(-1)).toMatchObject({ a: 'Bär', box: 0 });
  });

  test.each([
    ['an existing pair', [DOG], 0],
    ['an existing pair with another note', [{ ...DOG, note: 'der Hund' }], 0],
    ['an existing side A with another side B', [{ ...DOG, b: 'hound' }], 1],
    ['a new pair that is given twice', [BEAR, BEAR], 1],
    ['a new pair in two Unicode normal forms', [BEAR, { ...BEAR, a: 'Ba\u0308r' }], 1],
  ])('counts the additions for %s', async (_description, pairs, addedCount) => {
    expect(await addPairs(database, listId, pairs, NOW)).toEqual({ kind: 'added', addedCount });
  });

  test("keeps a duplicate's progress", async () => {
    await addPairs(database, listId, [DOG], NOW);

    expect((await findPair(database, dogId)).box).toBe(1);
  });

  test('adds a pair that only another list has', async () => {
    const emptyListId = await insertAnimalList(database, { pairCount: 0 });

    expect(await addPairs(database, emptyListId, [DOG], NOW)).toEqual({ kind: 'added', addedCount: 1 });
  });

  test.each([
    [4995, { kind: 'added', addedCount: 4995 }],
    [4996, { kind: 'list-full' }],
  ])('answers %i pairs for a list of 5 with %j', async (pairCount, expectedResult) => {
    expect(await addPairs(database, listId, createNumberedPairs(pairCount), NOW)).toEqual(expectedResult);
  });

  test('adds none of the pairs if one does not fit', async () => {
    await addPairs(database, listId, createNumberedPairs(4996), NOW);

    expect(await getListPairs(database, listId)).toHaveLength(5);
  });

  test('adds a pair once when it is called twice at the same time', async () => {
    await Promise.all([addPairs(database, listId, [BEAR], NOW), addPairs(database, listId, [BEAR], NOW)]);

    expect(await getListPairs(database, listId)).toHaveLength(6);
  });
});

describe('updatePair', () => {
  test('keeps the box', async () => {
    await updatePair(database, dogId, BEAR, NOW);

    expect(await findPair(database, dogId)).toMatchObject({ a: 'Bär', box: 1 });
  });

  test('makes the new text searchable', async () => {
    await updatePair(database, dogId, BEAR, NOW);

    expect(await getPairPage(database, { listId, searchQuery: 'bear', pageIndex: 0 })).toMatchObject([{ id: dogId }]);
  });

  test('does not take a pair for its own duplicate', async () => {
    expect(await updatePair(database, dogId, { ...DOG, note: 'der Hund' }, NOW)).toBe('saved');
  });

  test("refuses another pair's sides", async () => {
    expect(await updatePair(database, dogId, { a: 'Katze', b: 'cat', note: null }, NOW)).toBe('duplicate');
  });

  test('writes nothing for a duplicate', async () => {
    await updatePair(database, dogId, { a: 'Katze', b: 'cat', note: null }, NOW);

    expect(await findPair(database, dogId)).toMatchObject(DOG);
  });
});

describe('deletePair', () => {
  test("deletes only that pair's attempts", async () => {
    await deletePair(database, dogId, NOW);

    expect(await selectRows(database, 'attempt')).toMatchObject([{ result: 'WRONG' }]);
  });

  test('keeps the counters of past sessions', async () => {
    await deletePair(database, dogId, NOW);

    expect(await selectRows(database, 'session')).toMatchObject([{ itemCount: 2, correctCount: 1 }]);
  });

  test('returns null the second time', async () => {
    await deletePair(database, dogId, NOW);

    expect(await deletePair(database, dogId, NOW)).toBeNull();
  });
});

describe('restorePair', () => {
  test.each(['pair', 'attempt'])('returns the table %s to its state before the deletion', async (table) => {
    const initialDump = await dumpDatabase(database);

    await restorePair(database, await deletePair(database, dogId, NOW));

    expect((await dumpDatabase(database))[table]).toEqual(initialDump[table]);
  });

  test('creates no duplicate of a pair that was added again', async () => {
    const deletedPair = await deletePair(database, dogId, NOW);
    await addPairs(database, listId, [DOG], NOW);

    await restorePair(database, deletedPair);

    expect(await getListPairs(database, listId)).toHaveLength(5);
  });

  test('refuses a list that has become full', async () => {
    const deletedPair = await deletePair(database, dogId, NOW);
    await addPairs(database, listId, createNumberedPairs(4996), NOW);

    await expect(restorePair(database, deletedPair)).rejects.toThrow('at most 5000 pairs, got 5001');
  });
});

test.each([
  ['addPairs', () => addPairs(database, listId, [BEAR], NOW)],
  ['updatePair', () => updatePair(database, dogId, BEAR, NOW)],
  ['deletePair', () => deletePair(database, dogId, NOW)],
])("%s sets the list's updatedAt", async (_name, mutatePair) => {
  await mutatePair();

  expect((await findList(database, listId)).updatedAt).toBe('2027-03-10T12:00:00.000Z');
});
