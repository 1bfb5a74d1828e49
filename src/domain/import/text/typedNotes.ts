import type { TableRow } from '../importTable';
import { calculateMatchFraction, isMostlyConsecutive } from '../statistics';

const SAMPLE_LINE_COUNT = 200;
/** Leaves room for headings between the pairs. */
const MIN_MARKED_FRACTION = 0.6;
const MIN_DISTINCT_FRACTION = 0.8;

const BULLET_PATTERN = /^ {0,8}(?:[-*] |[•◦▪][ \t])/gm;
const LEADING_BOLD_TEXT_PATTERN = /^(?:\d+[.)] |\| ?)?\*\*[^*\n]+\*\*/;
const BOLD_TEXT_PATTERN = /\*\*([^*\n]+)\*\*/g;
const LABELLED_LINE_PATTERN = /^(?:Q|Question|Front|F|Frage|A|Answer|Back|Antwort) ?\d*: /;
const LABELLED_PAIR_PATTERN = /^(?:Q|Question|Front|F|Frage) ?\d*: (.*)(\n{1,2})(?:A|Answer|Back|Antwort) ?\d*: (.*)/gm;
/** A word processor puts a tab between an item's number and its text. */
const TAB_NUMBERED_PAIR_PATTERN = /^(\d+[.)])\t(?=[^\t\n]*$)(?=.* [-–—=] )/gm;
const ITEM_NUMBER_PATTERN = /^ {0,8}\d+[.)] +(?=\S)/;

function matchesMostLines(text: string, linePattern: RegExp): boolean {
  const lines = text.split('\n', SAMPLE_LINE_COUNT).filter((line) => line.trim() !== '');
  return calculateMatchFraction(lines, linePattern) >= MIN_MARKED_FRACTION;
}

/** Removes the bullets, bold marks and "Q:" and "A:" labels of a list from a notes app or a chat. Keeps line numbers. */
export function removeListFormatting(text: string): string {
  // Web pages often have non-breaking spaces around a dash.
  let result = text.replaceAll('\u00a0', ' ');
  if (matchesMostLines(result, TAB_NUMBERED_PAIR_PATTERN)) result = result.replace(TAB_NUMBERED_PAIR_PATTERN, '$1 ');
  if (matchesMostLines(result, BULLET_PATTERN)) result = result.replace(BULLET_PATTERN, '');
  if (matchesMostLines(result, LEADING_BOLD_TEXT_PATTERN)) result = result.replace(BOLD_TEXT_PATTERN, '$1');
  if (matchesMostLines(result, LABELLED_LINE_PATTERN)) result = result.replace(LABELLED_PAIR_PATTERN, '$1\t$3$2');
  return result;
}

/** Removes the numbers of a numbered list, unless they tell its items apart, as in "1. Fall" and "2. Fall". */
export function removeItemNumbers(rows: TableRow[]): TableRow[] {
  const numberedCells = rows.map((row) => row.cells[0] ?? '').filter((cell) => ITEM_NUMBER_PATTERN.test(cell));
  if (numberedCells.length < Math.max(2, rows.length * MIN_MARKED_FRACTION)) return rows;
  const distinctItems = new Set(numberedCells.map((cell) => cell.replace(ITEM_NUMBER_PATTERN, '')));
  const areItemsDistinct = distinctItems.size > numberedCells.length * MIN_DISTINCT_FRACTION;
  if (!areItemsDistinct || !isMostlyConsecutive(numberedCells.map((cell) => parseInt(cell, 10)))) return rows;
  return rows.map(({ rowNumber, cells: [firstCell = '', ...otherCells] }) => ({
    rowNumber,
    cells: [firstCell.replace(ITEM_NUMBER_PATTERN, ''), ...otherCells],
  }));
}
