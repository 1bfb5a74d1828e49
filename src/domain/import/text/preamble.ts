import { findLanguageByName, looksLikeHeader } from '../columns/columnNames';
import { MAX_COLUMN_COUNT, type TableRow } from '../importTable';
import { calculateFraction } from '../statistics';

const MAX_PREAMBLE_ROW_COUNT = 10;
const COMPARED_ROW_COUNT = 30;
const MIN_RECURRING_FRACTION = 0.1;

const DIGITS_PATTERN = /\d+/g;

interface TableStart {
  /** From the header, or else from the first data row. */
  rows: TableRow[];
  hasHeader: boolean;
  title?: string;
}

function getFilledCells(row: TableRow): string[] {
  return row.cells.filter((cell) => cell.trim() !== '');
}

/** "# Chapter 4, nouns" is a comment. "#ff0000,red" and "#,German,English" are not. */
function isComment(row: TableRow): boolean {
  const [firstCell = '', secondCell = ''] = row.cells;
  if (!firstCell.startsWith('#')) return false;
  return getFilledCells(row).length === 1 || (firstCell.startsWith('# ') && secondCell.startsWith(' '));
}

function repeatsRow(row: TableRow, earlierRow: TableRow): boolean {
  return earlierRow.cells.every((cell, column) => cell === row.cells[column]);
}

function followsBlankRow(rows: TableRow[], rowIndex: number): boolean {
  const previousRow = rows[rowIndex - 1];
  const row = rows[rowIndex];
  return previousRow !== undefined && row !== undefined && row.rowNumber > previousRow.rowNumber + 1;
}

/** A blank row sets the rows above it apart, unless blank rows separate all records. */
function startsSection(rows: TableRow[], rowIndex: number): boolean {
  return followsBlankRow(rows, rowIndex) && !followsBlankRow(rows, rowIndex + 1);
}

/** "Question 1, Answer 1" above "Question 2, Answer 2" is data. */
function differsOnlyInNumbers(row: TableRow, nextRow: TableRow | undefined): boolean {
  const [cell = '', nextCell = ''] = [row.cells[0], nextRow?.cells[0]];
  return (
    cell !== '' && cell !== nextCell && cell.replace(DIGITS_PATTERN, '0') === nextCell.replace(DIGITS_PATTERN, '0')
  );
}

/** Returns the cells that could name their column. A value that recurs below, such as the tag "German", cannot. */
function getNameCandidates(row: TableRow, rowsBelow: TableRow[]): string[] {
  const dataRows = rowsBelow.filter((rowBelow) => !repeatsRow(rowBelow, row));
  return row.cells.slice(0, MAX_COLUMN_COUNT).filter((cell, column) => {
    const values = dataRows.map((dataRow) => dataRow.cells[column] ?? '');
    const isLanguageColumn =
      findLanguageByName(cell) !== null &&
      calculateFraction(values, (value) => findLanguageByName(value) !== null) >= 0.5;
    return !isLanguageColumn && calculateFraction(values, (value) => value === cell) < MIN_RECURRING_FRACTION;
  });
}

/** Returns the index of the header row, or -1. Only titles and a separate block of details can precede a header. */
function findHeaderIndex(rows: TableRow[]): number {
  return rows.slice(0, MAX_PREAMBLE_ROW_COUNT).findIndex((row, rowIndex) => {
    const rowsAbove = rows.slice(0, rowIndex);
    const hasOnlyTitlesAbove = rowsAbove.every((rowAbove) => getFilledCells(rowAbove).length === 1);
    const isWiderThanRowsAbove = rowsAbove.every(
      (rowAbove) => getFilledCells(rowAbove).length < getFilledCells(row).length,
    );
    const hasDetailsAbove = rowIndex < rows.length / 2 && (isWiderThanRowsAbove || startsSection(rows, rowIndex));
    if (getFilledCells(row).length < 2 || !(hasOnlyTitlesAbove || hasDetailsAbove)) return false;
    const names = getNameCandidates(row, rows.slice(rowIndex + 1, rowIndex + 1 + COMPARED_ROW_COUNT));
    // A row below other filled rows needs more evidence, because those rows are dropped.
    return looksLikeHeader(names, hasOnlyTitlesAbove ? 1 : 2) && !differsOnlyInNumbers(row, rows[rowIndex + 1]);
  });
}

/** Without a header, a title needs a blank row below it. Otherwise it may be a pair with an empty side. */
function countTitleRows(rows: TableRow[]): number {
  const firstPairIndex = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).findIndex((row) => getFilledCells(row).length > 1);
  return followsBlankRow(rows, firstPairIndex) ? firstPairIndex : 0;
}

/** Joined exports and printed pages repeat the header. */
function removeRepeatedHeaders([header, ...dataRows]: TableRow[]): TableRow[] {
  return header ? [header, ...dataRows.filter((row) => !repeatsRow(row, header))] : [];
}

/** Removes the comments and titles above the table, and detects its header. */
export function removePreamble(allRows: TableRow[]): TableStart {
  const firstRowIndex = allRows.findIndex((row) => !isComment(row));
  const rows = firstRowIndex === -1 ? [] : allRows.slice(firstRowIndex);
  const headerIndex = findHeaderIndex(rows);
  const hasHeader = headerIndex !== -1;
  const preamble = rows.splice(0, hasHeader ? headerIndex : countTitleRows(rows));
  const title = preamble.map(getFilledCells).find((cells) => cells.length === 1)?.[0];
  return { rows: hasHeader ? removeRepeatedHeaders(rows) : rows, hasHeader, title };
}
