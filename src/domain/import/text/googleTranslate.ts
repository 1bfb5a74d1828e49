import type { LanguageCode } from '../../languages/languages';
import { findLanguageByName, parseColumnName } from '../columns/columnNames';
import type { ImportTable, TableRow } from '../importTable';
import { calculateFraction, findMostFrequent } from '../statistics';

const COLUMN_COUNT = 4;
const SAMPLE_ROW_COUNT = 20;
const MIN_MATCHING_FRACTION = 0.8;

/** Source language, target language, text, translation. One of the languages may be unsupported. */
function isSavedPhrase({ cells }: TableRow): boolean {
  const namesLanguage = cells.slice(0, 2).some((cell) => findLanguageByName(cell) !== null);
  return cells.length === COLUMN_COUNT && namesLanguage && !cells.every((cell) => parseColumnName(cell).isFullyKnown);
}

export function isGoogleTranslateExport(rows: TableRow[]): boolean {
  return calculateFraction(rows.slice(0, SAMPLE_ROW_COUNT), isSavedPhrase) >= MIN_MATCHING_FRACTION;
}

/** Saved phrases can mix languages and directions, in which case a side has no language. */
function findDominantLanguage(rows: TableRow[], column: number): LanguageCode | null {
  const names = rows.map((row) => row.cells[column] ?? '');
  const dominantName = findMostFrequent(names) ?? '';
  const isDominant = calculateFraction(names, (name) => name === dominantName) >= MIN_MATCHING_FRACTION;
  return isDominant ? findLanguageByName(dominantName) : null;
}

export function createGoogleTranslateTable(rows: TableRow[]): ImportTable {
  return {
    kind: 'table',
    rows,
    cellFormat: 'plain',
    hasHeader: false,
    mapping: { columnA: 2, columnB: 3, noteColumn: null },
    columnLanguages: [null, null, findDominantLanguage(rows, 0), findDominantLanguage(rows, 1)],
  };
}
