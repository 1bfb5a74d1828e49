import type { LanguageCode } from '../../languages/languages';

/** Rows of the form "value key key ...". */
type TableRows = string[];
type TableIndex = Map<string, string[]>;
export type TableEntry = [key: string, value: string];

interface NumberWordTable {
  cardinals: TableRows;
  ordinals: TableRows;
}

function indexRows(rows: TableRows): TableIndex {
  const valuesByKey: TableIndex = new Map();
  for (const row of rows) {
    const keys = row.split(' ');
    // The keys of a row share one array, which keeps the index of a large table small.
    const values = keys.splice(0, 1);
    for (const key of keys) valuesByKey.set(key, valuesByKey.get(key)?.concat(values) ?? values);
  }
  return valuesByKey;
}

function createLazyIndex(loadRows: () => TableRows): () => TableIndex {
  let index: TableIndex | undefined;
  return () => (index ??= indexRows(loadRows()));
}

export const getPronunciationsByEnglishWord = createLazyIndex(() =>
  require('../../../../assets/grading/englishHomophones.json'),
);
export const getAmericanByBritishSpelling = createLazyIndex(() =>
  require('../../../../assets/grading/englishSpellings.json'),
);
export const getPinyinByCharacter = createLazyIndex(() => require('../../../../assets/grading/chinesePinyin.json'));
export const getSimplifiedByTraditionalCharacter = createLazyIndex(() =>
  require('../../../../assets/grading/chineseSimplified.json'),
);
export const getReadingsByKanji = createLazyIndex(() => require('../../../../assets/grading/japaneseReadings.json'));

function listRowEntries(rows: TableRows): TableEntry[] {
  return rows.flatMap((row) => {
    const [value = '', ...keys] = row.split(' ');
    return keys.map((key): TableEntry => [key, value]);
  });
}

export function loadNumberWords(languageCode: LanguageCode): { cardinals: TableEntry[]; ordinals: TableEntry[] } {
  const tables: Record<LanguageCode, NumberWordTable> = require('../../../../assets/grading/numberWords.json');
  const { cardinals, ordinals } = tables[languageCode];
  return { cardinals: listRowEntries(cardinals), ordinals: listRowEntries(ordinals) };
}

export function loadMonthNames(languageCode: LanguageCode): string[] {
  const namesByLanguage: Record<LanguageCode, string[]> = require('../../../../assets/grading/monthNames.json');
  return namesByLanguage[languageCode];
}
