import type { LanguageCode } from '../languages/languages';

/** Further columns are neither analysed nor offered. */
export const MAX_COLUMN_COUNT = 100;

export interface TableRow {
  /** From 1, as a spreadsheet numbers the rows of the file, blank rows included. */
  rowNumber: number;
  cells: string[];
}

/** Column indexes, from 0. */
export interface ColumnMapping {
  columnA: number;
  columnB: number;
  noteColumn: number | null;
}

export interface Delimiters {
  delimiter: string;
  rowDelimiter: string;
}

/**
 * - `verbatim`: cells are final text.
 * - `plain`: sound tags and extra whitespace are removed, and cloze deletions are expanded.
 * - `html`: as `plain`, after converting HTML to text.
 */
export type CellFormat = 'verbatim' | 'plain' | 'html';

/** What every reader produces. An optional field holds what the file itself declares. */
export interface ImportTable {
  kind: 'table';
  /** Without blank rows, comments and titles. A header row is included, since the user can declare it data. */
  rows: TableRow[];
  cellFormat: CellFormat;
  /** Whether `rows[0]` looks like a header. */
  hasHeader: boolean;
  delimiters?: Delimiters;
  /** Fits the text as well as the detected delimiter does. */
  alternativeDelimiter?: string;
  listName?: string;
  columnNames?: string[];
  columnLanguages?: (LanguageCode | null)[];
  mapping?: ColumnMapping;
}
