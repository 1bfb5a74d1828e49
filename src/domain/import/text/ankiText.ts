import { findCommonDeckName } from '../anki/deckName';
import { MAX_COLUMN_COUNT, type TableRow } from '../importTable';

import { getAnkiHeader, type Directives } from './directives';

const METADATA_COLUMN_NAMES = ['GUID', 'Notetype', 'Deck', 'Tags'];

function findMetadataColumn(directives: Directives, name: string): number | null {
  const columnNumber = Number(getAnkiHeader(directives, `${name.toLowerCase()} column`));
  return Number.isInteger(columnNumber) && columnNumber >= 1 && columnNumber <= MAX_COLUMN_COUNT
    ? columnNumber - 1
    : null;
}

/** Returns the names from "#columns:", with each declared metadata column named so that it is never suggested. */
export function getAnkiColumnNames(directives: Directives, delimiter: string): string[] {
  const columnNames = directives.ankiHeaders.get('columns')?.replaceAll('"', '').split(delimiter) ?? [];
  for (const name of METADATA_COLUMN_NAMES) {
    const column = findMetadataColumn(directives, name);
    if (column !== null) columnNames[column] = name;
  }
  return Array.from(columnNames, (name: string | undefined) => name ?? '');
}

export function findAnkiDeckName(directives: Directives, rows: TableRow[]): string | undefined {
  const deckColumn = findMetadataColumn(directives, 'Deck');
  if (deckColumn !== null) return findCommonDeckName(rows.map((row) => row.cells[deckColumn] ?? ''));
  const deckName = getAnkiHeader(directives, 'deck');
  return deckName ? findCommonDeckName([deckName]) : undefined;
}
