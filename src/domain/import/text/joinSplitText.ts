import type { TableRow } from '../importTable';
import { calculateFraction, calculateMatchFraction, findMostFrequent } from '../statistics';

const MIN_MATCHING_FRACTION = 0.8;
const PAIR_CELL_COUNT = 2;

const LEADING_SPACE_PATTERN = /^ \S/;
const LEADING_DIGIT_PATTERN = /^\d/;
const TRAILING_DIGIT_PATTERN = /\d$/;

/**
 * Quizlet does not quote line breaks. If blank lines separate the records, appends each line without a delimiter to
 * the row above it. Otherwise such a line is ambiguous, and it stays a row, which the preview reports as skipped.
 */
export function joinContinuationLines(rows: TableRow[]): TableRow[] {
  if (rows.every((row) => row.cells.length > 1)) return rows;
  const startsBlock = (row: TableRow, rowIndex: number) => rows[rowIndex - 1]?.rowNumber !== row.rowNumber - 1;
  const recordCount = rows.filter((row) => row.cells.length > 1).length;
  const separatedRecordCount = rows.filter(
    (row, rowIndex) => row.cells.length > 1 && startsBlock(row, rowIndex),
  ).length;
  if (separatedRecordCount < Math.max(2, recordCount * MIN_MATCHING_FRACTION)) return rows;

  const joinedRows: TableRow[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const previousCells = joinedRows.at(-1)?.cells ?? [];
    if (row.cells.length === 1 && previousCells.length > 1 && !startsBlock(row, rowIndex)) {
      previousCells.push(`${previousCells.pop()}\n${row.cells[0]}`);
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}

/** Tests for rows such as "Hund,dog, hound", in which every delimiter after the first is punctuation. */
function isTwoColumnProse(rows: TableRow[]): boolean {
  const thirdCells = rows.map((row) => row.cells[PAIR_CELL_COUNT] ?? '').filter(Boolean);
  if (calculateMatchFraction(thirdCells, LEADING_SPACE_PATTERN) < MIN_MATCHING_FRACTION) return false;
  const hasSpacedDelimiters = calculateFraction(rows, (row) => LEADING_SPACE_PATTERN.test(row.cells[1] ?? '')) > 0.5;
  return !hasSpacedDelimiters;
}

/** Whether `cell` continues a sentence ("dog, hound") or a number ("1,5 mg") that `previousCell` began. */
function continuesCell(cell: string, previousCell: string, delimiter: string): boolean {
  if (LEADING_SPACE_PATTERN.test(cell)) return true;
  return delimiter === ',' && TRAILING_DIGIT_PATTERN.test(previousCell) && LEADING_DIGIT_PATTERN.test(cell);
}

function joinPunctuatedCells(cells: string[], columnCount: number, delimiter: string): string[] {
  let endIndex = columnCount;
  while (continuesCell(cells[endIndex] ?? '', cells[endIndex - 1] ?? '', delimiter)) endIndex += 1;
  return joinCells(cells, columnCount - 1, endIndex, delimiter);
}

function joinCells(cells: string[], startIndex: number, endIndex: number, delimiter: string): string[] {
  return [...cells.slice(0, startIndex), cells.slice(startIndex, endIndex).join(delimiter), ...cells.slice(endIndex)];
}

function countColumns(rows: TableRow[], hasHeader: boolean, isCsv: boolean): number {
  const cellCounts = rows.map((row) => row.cells.length).filter((cellCount) => cellCount >= PAIR_CELL_COUNT);
  if (hasHeader) return cellCounts[0] ?? PAIR_CELL_COUNT;
  if (isCsv && isTwoColumnProse(rows)) return PAIR_CELL_COUNT;
  const pairFraction = calculateFraction(cellCounts, (cellCount) => cellCount === PAIR_CELL_COUNT);
  return pairFraction > 1 - MIN_MATCHING_FRACTION ? PAIR_CELL_COUNT : (findMostFrequent(cellCounts) ?? PAIR_CELL_COUNT);
}

/** Restores the last column of each row in which an unquoted `delimiter` was part of the text. */
export function joinOverflowCells(rows: TableRow[], delimiter: string, hasHeader: boolean): TableRow[] {
  if (delimiter === '\t' || delimiter === '|') return rows;
  const isCsv = delimiter === ',' || delimiter === ';';
  const columnCount = countColumns(rows, hasHeader, isCsv);
  return rows.map((row) => {
    if (row.cells.length <= columnCount) return row;
    const cells = isCsv
      ? joinPunctuatedCells(row.cells, columnCount, delimiter)
      : joinCells(row.cells, columnCount - 1, row.cells.length, delimiter);
    return { ...row, cells };
  });
}
