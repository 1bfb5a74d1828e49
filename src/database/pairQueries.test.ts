import { insertAnimalList, selectPair } from '../../test/support/sampleData';
import { createNumberedPairs, createTestDatabase, insertListWithPairs } from '../../test/support/testDatabase';

import { findPair, getListPairs, getPairPage, getSampleTexts } from './pairQueries';

const SEARCHED_PAIRS = [
  { a: 'die Übergabe', b: 'handover', note: 'im Dienstzimmer' },
  { a: 'NaCl 0,9 %', b: 'saline', note: null },
  { a: 'der ___ schlägt', b: 'Puls', note: null },
  { a: 'Врач', b: 'médecin', note: null },
  { a: '血圧', b: "l'hôpital \\ clinic", note: null },
];

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function getPageSides(listId, searchQuery, pageIndex = 0) {
  return (await getPairPage(database, { listId, searchQuery, pageIndex })).map(({ a }) => a);
}

describe('a search', () => {
  test.each([
    ['ubergabe', ['die Übergabe']],
    ['ÜBER', ['die Übergabe']],
    ['U\u0308ber', ['die Übergabe']],
    ['  handover ', ['die Übergabe']],
    ['dienstzimmer', ['die Übergabe']],
    ['medecin', ['Врач']],
    ['ВРАЧ', ['Врач']],
    ['圧', ['血圧']],
    ['%', ['NaCl 0,9 %']],
    ['_', ['der ___ schlägt']],
    ["'", ['血圧']],
    ['\\', ['血圧']],
    ['h_ndover', []],
    ['übergabe handover', []],
    ['null', []],
  ])('for %j finds %j', async (searchQuery, expectedSides) => {
    const listId = await insertListWithPairs(database, SEARCHED_PAIRS);

    expect(await getPageSides(listId, searchQuery)).toEqual(expectedSides);
  });

  test('ignores other lists', async () => {
    await insertAnimalList(database);
    const listId = await insertListWithPairs(database, SEARCHED_PAIRS);

    expect(await getPageSides(listId, 'Hund')).toEqual([]);
  });
});

describe('in a list of 202 pairs', () => {
  let listId;

  beforeEach(async () => {
    listId = await insertListWithPairs(database, createNumberedPairs(202));
  });

  test('the first page has 100 pairs', async () => {
    expect(await getPageSides(listId, '')).toHaveLength(100);
  });

  test('the third page has the last two pairs', async () => {
    expect(await getPageSides(listId, '', 2)).toEqual(['Wort 200', 'Wort 201']);
  });

  test('the fourth page is empty', async () => {
    expect(await getPageSides(listId, '', 3)).toEqual([]);
  });

  test('the second page of a search starts at its 101st match', async () => {
    expect((await getPageSides(listId, 'wort 1', 1))[0]).toBe('Wort 189');
  });
});

test('getListPairs orders by position, not by insertion', async () => {
  const listId = await insertAnimalList(database, { pairCount: 2 });
  await database.updateTable('pair').set({ position: 9 }).where('a', '=', 'Hund').execute();

  expect(await getListPairs(database, listId)).toMatchObject([{ a: 'Katze' }, { a: 'Hund' }]);
});

test('getListPairs returns no pairs for an empty list', async () => {
  expect(await getListPairs(database, await insertListWithPairs(database, []))).toEqual([]);
});

test('findPair returns the pair with the id', async () => {
  await insertAnimalList(database);
  const { id } = await selectPair(database, 'Katze');

  expect(await findPair(database, id)).toMatchObject({ a: 'Katze', b: 'cat' });
});

test('findPair returns null for an unknown id', async () => {
  expect(await findPair(database, 'missing')).toBeNull();
});

test.each([
  ['de', ['Hund', 'Katze', 'Pferd']],
  ['en', ['dog', 'cat', 'horse']],
  ['fr', []],
])('the sample texts for %s are %j', async (language, expectedTexts) => {
  await insertAnimalList(database);

  expect(await getSampleTexts(database, language)).toEqual(expectedTexts);
});
