import { FILE_EXTENSION_PATTERN } from '../files/fileService';
import type { LanguageCode } from '../languages/languages';
import { MAX_LIST_NAME_LENGTH, MAX_LIST_PAIR_COUNT } from '../lists/list';

import { extractCellText } from './cellText';
import { profileColumns, type ColumnProfile } from './columns/profileColumns';
import { suggestLanguage } from './columns/suggestLanguage';
import { suggestMapping } from './columns/suggestMapping';
import { findAmbiguity, type Ambiguity } from './findAmbiguity';
import { createTooManyRowsError, type TooManyRowsError } from './importError';
import type { ImportSource } from './importSource';
import type { CellFormat, ColumnMapping, ImportTable, TableRow } from './importTable';
import { mapRows, type MappedRows } from './mapRows';
import { readTextTable } from './text/readTextTable';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** The user's choices. Apart from `noteColumn`, null marks an option that the format does not have. */
export interface ImportOptions extends ColumnMapping {
  delimiter: string | null;
  rowDelimiter: string | null;
  /** Whether the first row below any title is a header. */
  hasHeader: boolean | null;
  /** Whether HTML is converted to text. */
  isHtml: boolean | null;
}

export interface ImportColumn {
  index: number;
  name: string | null;
  /** The first value, or "" for an empty column. */
  sample: string;
}

export interface ImportPreview extends MappedRows {
  /** Set if nothing can be imported with these options. `pairs` is then empty, and the options can still be changed. */
  error: TooManyRowsError | { kind: 'no-pairs' } | null;
  /** Data rows, before skipping and merging. */
  rowCount: number;
  options: ImportOptions;
  ambiguity: Ambiguity | null;
  columns: ImportColumn[];
  suggestedName: string | null;
  suggestedLangA: LanguageCode | null;
  suggestedLangB: LanguageCode | null;
}

function resolveTable(
  { table, text }: ImportSource,
  { delimiter, rowDelimiter }: Partial<ImportOptions>,
): ImportTable | TooManyRowsError {
  const isDelimiterChanged = delimiter && delimiter !== table.delimiters?.delimiter;
  const isRowDelimiterChanged = rowDelimiter && rowDelimiter !== table.delimiters?.rowDelimiter;
  if (text === null || !(isDelimiterChanged || isRowDelimiterChanged)) return table;
  return readTextTable(text, { delimiter: delimiter ?? undefined, rowDelimiter: rowDelimiter ?? undefined });
}

function resolveCellFormat(table: ImportTable, { isHtml }: Partial<ImportOptions>): CellFormat {
  if (!table.delimiters) return table.cellFormat;
  return (isHtml ?? table.cellFormat === 'html') ? 'html' : 'plain';
}

/** Choosing one side's suggested column for the other side swaps them, and a side is never also the suggested note. */
function resolveMapping(suggested: ColumnMapping, overrides: Partial<ImportOptions>): ColumnMapping {
  const columnA =
    overrides.columnA ?? (overrides.columnB === suggested.columnA ? suggested.columnB : suggested.columnA);
  const columnB = overrides.columnB ?? (columnA === suggested.columnB ? suggested.columnA : suggested.columnB);
  if (overrides.noteColumn !== undefined) return { columnA, columnB, noteColumn: overrides.noteColumn };
  const isNoteColumnTaken = suggested.noteColumn === columnA || suggested.noteColumn === columnB;
  return { columnA, columnB, noteColumn: isNoteColumnTaken ? null : suggested.noteColumn };
}

function describeColumn(
  { index, name, values }: ColumnProfile,
  dataRows: TableRow[],
  cellFormat: CellFormat,
): ImportColumn {
  // The sampled rows can miss every value of a sparse column.
  const sample = values[0] ?? extractCellText(dataRows.find((row) => row.cells[index])?.cells[index], cellFormat);
  return { index, name, sample };
}

function suggestName(listName: string | undefined, fileName: string | null): string | null {
  const name = listName?.trim() || fileName?.replace(FILE_EXTENSION_PATTERN, '').replaceAll('_', ' ').trim();
  if (!name) return null;
  if (name.length <= MAX_LIST_NAME_LENGTH) return name;
  return name.slice(0, MAX_LIST_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trim();
}

function findPreviewError(rowCount: number, pairCount: number): ImportPreview['error'] {
  if (rowCount > MAX_LIST_PAIR_COUNT) return createTooManyRowsError(rowCount);
  // A cloze row gives one pair per deletion number, so `pairCount` can exceed `rowCount`.
  if (pairCount > MAX_LIST_PAIR_COUNT) return createTooManyRowsError(pairCount);
  return pairCount === 0 ? { kind: 'no-pairs' } : null;
}

/** Returns what importing `source` would give. Each option that `overrides` omits is suggested. */
export function buildImportPreview(source: ImportSource, overrides: Partial<ImportOptions> = {}): ImportPreview {
  const tableResult = resolveTable(source, overrides);
  const table = tableResult.kind === 'table' ? tableResult : source.table;
  const hasHeader = table.delimiters ? (overrides.hasHeader ?? table.hasHeader) : null;
  const dataRows = hasHeader ? table.rows.slice(1) : table.rows;
  const columnNames = (hasHeader ? table.rows[0]?.cells : table.columnNames) ?? [];
  const cellFormat = resolveCellFormat(table, overrides);
  const columns = profileColumns(dataRows, columnNames, cellFormat);
  const mapping = resolveMapping(table.mapping ?? suggestMapping(columns), overrides);

  const rowCount = tableResult.kind === 'table' ? dataRows.length : tableResult.rowCount;
  const mappedRows = mapRows(rowCount > MAX_LIST_PAIR_COUNT ? [] : dataRows, mapping, cellFormat);
  const error = findPreviewError(rowCount, mappedRows.pairs.length);
  const getLanguage = (column: number) =>
    table.columnLanguages ? (table.columnLanguages[column] ?? null) : suggestLanguage(columns, column);

  return {
    ...mappedRows,
    pairs: error ? [] : mappedRows.pairs,
    error,
    rowCount,
    options: {
      ...mapping,
      delimiter: table.delimiters?.delimiter ?? null,
      rowDelimiter: table.delimiters?.rowDelimiter ?? null,
      hasHeader,
      isHtml: table.delimiters ? cellFormat === 'html' : null,
    },
    ambiguity: overrides.columnB === undefined ? findAmbiguity(table, columns, mapping) : null,
    columns: columns.map((column) => describeColumn(column, dataRows, cellFormat)),
    suggestedName: suggestName(table.listName, source.fileName),
    suggestedLangA: getLanguage(mapping.columnA),
    suggestedLangB: getLanguage(mapping.columnB),
  };
}
