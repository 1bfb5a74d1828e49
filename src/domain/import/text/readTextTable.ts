import { containsHtml } from '../anki/html';
import { createTooManyRowsError, type TooManyRowsError } from '../importError';
import type { Delimiters, ImportTable, TableRow } from '../importTable';

import { findAnkiDeckName, getAnkiColumnNames } from './ankiText';
import { detectDelimiters, findAlternativeDelimiter } from './detectDelimiters';
import { extractDirectives, getAnkiHeader, type Directives } from './directives';
import { createGoogleTranslateTable, isGoogleTranslateExport } from './googleTranslate';
import { joinContinuationLines, joinOverflowCells } from './joinSplitText';
import { isPlecoExport, removePlecoMarkup } from './pleco';
import { removePreamble } from './preamble';
import { isCsvDialect, splitQuotedRecords, splitUnquotedRecords } from './splitRecords';
import { removeItemNumbers, removeListFormatting } from './typedNotes';

/** 40 lines for each permitted row. Longer text is refused by its line count, without being parsed. */
const MAX_LINE_COUNT = 200_000;
const EMPTY_ROW_CHARACTERS = '\n\t ,;';

/** An empty cell, or a horizontal rule as in a Markdown table. */
const BLANK_CELL_PATTERN = /^\s*(?::?[-=]{3,}:?\s*)?$/;

/** A spreadsheet can append a million rows of bare delimiters. */
function removeTrailingEmptyRows(text: string): string {
  let contentLength = text.length;
  while (contentLength > 0 && EMPTY_ROW_CHARACTERS.includes(text.charAt(contentLength - 1))) contentLength -= 1;
  const lineEndIndex = text.indexOf('\n', contentLength);
  return lineEndIndex === -1 ? text : text.slice(0, lineEndIndex);
}

function countLines(text: string, rowDelimiter: string): number {
  let lineCount = 1;
  let index = text.indexOf(rowDelimiter);
  while (index !== -1) {
    lineCount += 1;
    index = text.indexOf(rowDelimiter, index + rowDelimiter.length);
  }
  return lineCount;
}

function createRows(records: string[][]): TableRow[] {
  return records
    .map((cells, recordIndex) => ({ rowNumber: recordIndex + 1, cells }))
    .filter((row) => !row.cells.every((cell) => BLANK_CELL_PATTERN.test(cell)));
}

function isHtml(directives: Directives): boolean {
  const declaredValue = getAnkiHeader(directives, 'html')?.toLowerCase();
  return declaredValue === undefined ? containsHtml(directives.body) : declaredValue === 'true';
}

/** Reads any delimited `text` with LF line ends. A delimiter that `overrides` omits or leaves empty is detected. */
export function readTextTable(text: string, overrides: Partial<Delimiters>): ImportTable | TooManyRowsError {
  const directives = extractDirectives(removeListFormatting(removeTrailingEmptyRows(text)));
  const isAnki = directives.ankiHeaders.size > 0;
  const isPleco = !isAnki && isPlecoExport(directives.body);
  const { body, listName } = isPleco ? removePlecoMarkup(directives.body) : directives;

  const knownDelimiter = overrides.delimiter || directives.delimiter;
  const delimiters = detectDelimiters(body, {
    delimiter: knownDelimiter,
    rowDelimiter: overrides.rowDelimiter || (isAnki || isPleco ? '\n' : undefined),
  });
  const { delimiter, rowDelimiter } = delimiters;
  const lineCount = countLines(body, rowDelimiter);
  if (lineCount > MAX_LINE_COUNT) return createTooManyRowsError(lineCount);

  const isDeclaredDialect = delimiter === directives.delimiter && rowDelimiter === '\n';
  const isQuoted = !isPleco && (isDeclaredDialect || isCsvDialect(delimiters));
  const allRows = isQuoted
    ? createRows(splitQuotedRecords(body, delimiter))
    : removeItemNumbers(createRows(splitUnquotedRecords(body, delimiters)));
  if (!isAnki && isGoogleTranslateExport(allRows)) return { ...createGoogleTranslateTable(allRows), delimiters };

  const { rows, hasHeader, title } = removePreamble(allRows);
  return {
    kind: 'table',
    rows: isAnki ? rows : joinOverflowCells(joinContinuationLines(rows), delimiter, hasHeader),
    cellFormat: isHtml(directives) ? 'html' : 'plain',
    hasHeader,
    delimiters,
    alternativeDelimiter: knownDelimiter || hasHeader ? undefined : findAlternativeDelimiter(body, delimiters),
    listName: listName ?? findAnkiDeckName(directives, rows) ?? title,
    columnNames: getAnkiColumnNames(directives, delimiter),
  };
}
