import Papa from 'papaparse';

import type { Delimiters } from '../importTable';

export const CSV_DELIMITERS = ['\t', ';', ',', '|'];
export const SPACED_DASHES = [' - ', ' – ', ' — '];

/** Bounds the backtracking stack of the regular expression engine. */
const MAX_ESCAPED_QUOTE_COUNT = 5000;

const TRAILING_ENTITY_PATTERN = /&(?:nbsp|amp|lt|gt|quot|apos|#\d+|#x[\da-f]+)$/;

/** Quizlet, the source of other delimiters, neither quotes nor escapes. */
export function isCsvDialect({ delimiter, rowDelimiter }: Delimiters): boolean {
  return rowDelimiter === '\n' && CSV_DELIMITERS.includes(delimiter);
}

/** Autocorrection lengthens only some dashes of a typed list, so a record without `delimiter` is split at its own dash. */
export function splitRecord(record: string, delimiter: string): string[] {
  if (!SPACED_DASHES.includes(delimiter) || record.includes(delimiter)) return record.split(delimiter);
  return record.split(SPACED_DASHES.find((dash) => record.includes(dash)) ?? delimiter);
}

/** Splits text in which a double quote is an ordinary character. */
export function splitUnquotedRecords(text: string, { delimiter, rowDelimiter }: Delimiters): string[][] {
  // With one side per line, a further blank line between records must not become an empty side.
  return text.split(rowDelimiter).map((record) => splitRecord(delimiter === '\n' ? record.trim() : record, delimiter));
}

/** Removes the spaces around each quoted field, and quotes each field that merely starts with a quote. */
function repairQuotes(text: string, delimiter: string): string {
  const quotedField = `"[^"]*(?:""[^"]*){0,${MAX_ESCAPED_QUOTE_COUNT}}"(?= *(?:[${delimiter}]|$))`;
  const unquotedField = `"[^${delimiter}\\n]*`;
  const fieldStartingWithQuotePattern = new RegExp(
    `(^|[${delimiter}]) {0,8}(?:(${quotedField}) *|(${unquotedField}))`,
    'gm',
  );
  return text.replace(
    fieldStartingWithQuotePattern,
    (_, prefix: string, quoted: string | undefined, unquoted: string) =>
      prefix + (quoted ?? `"${unquoted.replaceAll('"', '""')}"`),
  );
}

/** Restores each HTML entity that was split at its semicolon. */
function joinSplitEntities(cells: string[]): string[] {
  const joinedCells: string[] = [];
  for (const [column, cell] of cells.entries()) {
    const followsEntity = TRAILING_ENTITY_PATTERN.test(cells[column - 1] ?? '');
    joinedCells.push(followsEntity ? `${joinedCells.pop()};${cell}` : cell);
  }
  return joinedCells;
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa's own line ending detection takes seconds on Hermes.
  const result = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return delimiter === ';' && text.includes('&') ? { ...result, data: result.data.map(joinSplitEntities) } : result;
}

/** Splits text with CSV quoting at a one-character `delimiter`. A stray quote never consumes the following rows. */
export function splitQuotedRecords(text: string, delimiter: string): string[][] {
  const { data, errors } = parseCsv(text, delimiter);
  if (!CSV_DELIMITERS.includes(delimiter)) return data;
  const hasSpaceBeforeQuote = delimiter !== '\t' && text.includes(`${delimiter} "`);
  if (errors.length === 0 && !hasSpaceBeforeQuote) return data;
  // Tab-separated text with a stray quote and no escaped one comes from an exporter that never quotes.
  if (delimiter === '\t' && !text.includes('""')) return splitUnquotedRecords(text, { delimiter, rowDelimiter: '\n' });
  return parseCsv(repairQuotes(text, delimiter), delimiter).data;
}
