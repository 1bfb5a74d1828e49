import path from 'node:path';

import { createPackListDraft, findPack, listPacks, loadPackPairs } from './packs';

const PACKS_DIRECTORY = path.resolve(__dirname, '../../../assets/packs');

function listGroups(packs) {
  return [...new Set(packs.map((pack) => pack.group))];
}

function listLoadedContentFiles() {
  const filePaths = Object.keys(require.cache).filter((filePath) => filePath.startsWith(PACKS_DIRECTORY));
  return filePaths.map((filePath) => path.basename(filePath));
}

beforeEach(() => {
  // Empties require.cache, which listLoadedContentFiles reads.
  jest.resetModules();
});

describe('listPacks', () => {
  test.each([
    ['de', 'en', ['nursing', 'everyday', 'advanced', 'subjects']],
    ['de', 'ro', ['nursing', 'everyday', 'subjects']],
    ['fr', 'de', ['everyday', 'advanced', 'subjects']],
    ['de', 'ja', ['everyday', 'subjects']],
    ['th', 'fi', ['everyday', 'subjects']],
  ])('learning %s from %s offers the groups %j', (learningLanguage, spokenLanguage, expectedGroups) => {
    expect(listGroups(listPacks(learningLanguage, spokenLanguage))).toEqual(expectedGroups);
  });

  test('equal languages offer no translation pack', () => {
    expect(listGroups(listPacks('de', 'de'))).toEqual(['subjects']);
  });

  test('a translation pack has the language being learned on side A', () => {
    const [firstPack] = listPacks('de', 'ro');

    expect(firstPack).toMatchObject({ langA: 'de', langB: 'ro' });
  });

  test.each([
    ['de', 'en', ['capitals-de-de', 'capitals-en-en']],
    ['de', 'ro', ['capitals-de-de']],
    ['fr', 'de', ['capitals-de-de']],
    ['de', 'de', ['capitals-de-de']],
    ['fr', 'ro', ['capitals-en-en']],
  ])('learning %s from %s offers a subject as %j', (learningLanguage, spokenLanguage, expectedIds) => {
    const packs = listPacks(learningLanguage, spokenLanguage).filter((pack) => pack.topicId === 'capitals');

    expect(packs.map((pack) => pack.id)).toEqual(expectedIds);
  });

  test('loads no content file', () => {
    listPacks('de', 'en');

    expect(listLoadedContentFiles()).toEqual([]);
  });
});

describe('findPack', () => {
  test('finds a translation pack by its stored id', () => {
    expect(findPack('vitalSigns-de-fil')).toEqual({
      id: 'vitalSigns-de-fil',
      topicId: 'vitalSigns',
      group: 'nursing',
      level: 'A2',
      pairCount: 30,
      langA: 'de',
      langB: 'fil',
    });
  });

  test('finds a subject pack by its stored id', () => {
    expect(findPack('anatomy-de-de')).toMatchObject({ topicId: 'anatomy', level: null, langA: 'de', langB: 'de' });
  });

  test.each([
    ['an empty id', ''],
    ['an unknown topic', 'astrology-de-en'],
    ['an unknown language', 'food-de-xx'],
    ['an extra segment', 'food-de-en-fr'],
    ['a translation topic with equal languages', 'food-de-de'],
    ['a topic that one language lacks', 'vitalSigns-de-ja'],
    ['a subject with different languages', 'capitals-de-en'],
    ['a subject in a language without questions', 'capitals-fr-fr'],
  ])('returns null for %s', (_description, packId) => {
    expect(findPack(packId)).toBeNull();
  });
});

describe('loadPackPairs', () => {
  test('a translation pack pairs the two terms of a concept', () => {
    const pairs = loadPackPairs(findPack('mobilityAndAids-de-en'));

    expect(pairs).toContainEqual({ a: 'das Hörgerät', b: 'hearing aid', note: null });
  });

  test('a subject pack has the question on side A', () => {
    const pairs = loadPackPairs(findPack('capitals-de-de'));

    expect(pairs).toContainEqual({ a: 'Wie heißt die Hauptstadt von Polen?', b: 'Warschau', note: null });
  });

  test('a translation pack loads only the files of its two languages', () => {
    loadPackPairs(findPack('food-de-en'));

    expect(listLoadedContentFiles()).toEqual(['de.json', 'en.json']);
  });

  test('throws for a topic that a term file lacks', () => {
    const pack = { ...findPack('vitalSigns-de-en'), langB: 'ja' };

    expect(() => loadPackPairs(pack)).toThrow('term file "ja" has no topic "vitalSigns"');
  });
});

describe('createPackListDraft', () => {
  test('a translation pack starts as B to A', () => {
    const draft = createPackListDraft(findPack('food-de-ro'), 'Food');

    expect(draft).toEqual({ name: 'Food', langA: 'de', langB: 'ro', direction: 'BA' });
  });

  test('a subject pack starts as A to B', () => {
    const draft = createPackListDraft(findPack('capitals-en-en'), 'Capitals');

    expect(draft).toEqual({ name: 'Capitals', langA: 'en', langB: 'en', direction: 'AB' });
  });
});
