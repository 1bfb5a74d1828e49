import { containsCloze } from '../anki/cloze';
import type { Delimiters } from '../importTable';
import { calculateFraction, findMostFrequent } from '../statistics';

import { CSV_DELIMITERS, SPACED_DASHES, splitRecord } from './splitRecords';

const SAMPLE_LENGTH = 16_000;
const MAX_SAMPLE_LINE_COUNT = 200;
const MAX_CUSTOM_CANDIDATE_COUNT = 3;

const TYPED_DELIMITERS = ['=', '→', '：', '，', '；', ':', '\u3000', '  ', '–', '—', '-'];

/** A tab is almost never part of the text, and a typed delimiter often is. */
const TAB_WEIGHT = 1.6;
const TYPED_WEIGHT = 0.95;
/** For punctuation that is followed by a space, as in a sentence. */
const PROSE_WEIGHT = 0.9;
/** In "Tachykardie: schneller Puls, über 100", the colon outranks the comma. */
const PROSE_COLON_WEIGHT = 0.91;
/** Small, so that varying cell counts only separate candidates that split about as many lines. */
const MAX_INCONSISTENCY_PENALTY = 0.04;
/** Below this score, a candidate splits too few lines to be the delimiter. */
const MIN_SCORE = 0.3;
const RELIABLE_SCORE = 0.75;
const MIN_ALTERNATING_FRACTION = 0.7;

const QUOTED_FIELD_PATTERN = /(^|[\t;,|]) ?"[^"]*(?:""[^"]*)*" ?(?=[\t;,|]|$)/gm;
const MARKUP_PATTERN =
  /<\/\w+>|<\w+ [^<>\t\n]*>|<(?:[biup]|br\/?|div|li|span)>|&(?:nbsp|amp|lt|gt|quot|#\w+);|\{\{c\d+::[^\t\n}]*|\[sound:|:\/\//g;
const NON_DATA_LINE_PATTERN = /^(?:# |\/\/|[\s;,|:=-]*$)/;
/** "<sep>", a run of symbols such as "---" or "=>", or one symbol that sentences do not use. */
const CUSTOM_DELIMITER_PATTERN = /<[\w-]{1,12}>|[-=#@$%^&*~+|\\/<>:;§]{2,}|[#@$~^§]| \/ /g;
const PROSE_PUNCTUATION_PATTERN = /^[,;:]$/;
const LEADING_SPACE_OR_SUFFIX_PATTERN = /^(?:-\p{Ll}{0,3})? /u;
const LEADING_QUANTITY_PATTERN = /^\d+ [\p{L}%°]/u;
const TRAILING_DIGIT_PATTERN = /\d$/;
const SENTENCE_PUNCTUATION_PATTERN = /, |[-–—:=]/g;
const BLANK_LINES_PATTERN = /\n{2,}/;

/** Returns the start of `text` without quoted fields and markup, whose punctuation is not a delimiter. */
function createSample(text: string): string {
  const start = text.slice(0, SAMPLE_LENGTH);
  const sample = start.replace(QUOTED_FIELD_PATTERN, '$1field').replace(MARKUP_PATTERN, 'markup');
  // A cloze note is a sentence that needs no second column.
  return containsCloze(start) ? sample.replace(SENTENCE_PUNCTUATION_PATTERN, '') : sample;
}

/** Splits the sample into records, leaving out blank ones and one that the end of the sample may have cut. */
function splitSample(sample: string, rowDelimiter: string | RegExp, isTruncated: boolean): string[] {
  const records = sample.split(rowDelimiter);
  if (isTruncated && records.length > 1) records.pop();
  return records.filter((record) => !NON_DATA_LINE_PATTERN.test(record)).slice(0, MAX_SAMPLE_LINE_COUNT);
}

function findCustomCandidates(sample: string): string[] {
  const candidates: string[] = [];
  let tokens: string[] = sample.match(CUSTOM_DELIMITER_PATTERN) ?? [];
  while (candidates.length < MAX_CUSTOM_CANDIDATE_COUNT) {
    const candidate = findMostFrequent(tokens);
    if (candidate === undefined) break;
    candidates.push(candidate);
    tokens = tokens.filter((token) => token !== candidate);
  }
  return candidates;
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Whether each delimiter between `cells` stands inside a phrase: "dog, hound", "der Arm,-e" or "1,5 mg". */
function isOnePhrase([firstCell = '', ...otherCells]: string[]): boolean {
  const isDecimal = TRAILING_DIGIT_PATTERN.test(firstCell) && LEADING_QUANTITY_PATTERN.test(otherCells[0] ?? '');
  return isDecimal || otherCells.every((cell) => LEADING_SPACE_OR_SUFFIX_PATTERN.test(cell));
}

function isProsePunctuation(delimiter: string, rows: string[][]): boolean {
  return PROSE_PUNCTUATION_PATTERN.test(delimiter) && calculateFraction(rows, isOnePhrase) > 0.5;
}

function getDelimiterWeight(delimiter: string, rows: string[][]): number {
  if (isProsePunctuation(delimiter, rows)) return delimiter === ':' ? PROSE_COLON_WEIGHT : PROSE_WEIGHT;
  return CSV_DELIMITERS.includes(delimiter) ? 1 : TYPED_WEIGHT;
}

function findMostFrequentDash(lines: string[]): string {
  return findMostFrequent(lines.flatMap((line) => SPACED_DASHES.filter((dash) => line.includes(dash)))) ?? ' - ';
}

/** Scores by the fraction of lines that `delimiter` splits, and the fraction that it splits into the same cell count. */
function scoreDelimiter(lines: string[], delimiter: string): number {
  const rows = lines.map((line) => splitRecord(line, delimiter)).filter((cells) => cells.length > 1);
  const splitFraction = rows.length / lines.length;
  // A delimiter that only pads lines is the last resort: an export of cloze notes has one filled cell per row.
  if (!rows.some((cells) => countFilledCells(cells) > 1)) return splitFraction * MIN_SCORE;
  if (delimiter === '\t') return splitFraction * TAB_WEIGHT;

  const usualCellCount = findMostFrequent(rows.map((cells) => cells.length));
  const inconsistentFraction = calculateFraction(rows, (cells) => cells.length !== usualCellCount);
  const weight = getDelimiterWeight(delimiter, rows);
  return splitFraction * weight * (1 - MAX_INCONSISTENCY_PENALTY * inconsistentFraction);
}

/** Of `candidates` with equal scores, the first wins. */
function findBestDelimiter(lines: string[], candidates: string[]): { delimiter: string; score: number } {
  let best = { delimiter: '\t', score: 0 };
  for (const delimiter of candidates) {
    const score = scoreDelimiter(lines, delimiter);
    if (score >= MIN_SCORE && score > best.score) best = { delimiter, score };
  }
  return best;
}

/** In text of several lines, a symbol is part of a side unless the lines themselves cannot be the rows. */
function canReplaceLineBreak({ delimiter, rowDelimiter }: Delimiters, lines: string[]): boolean {
  const occurrenceCount = lines.join('\n').split(rowDelimiter).length - 1;
  if (occurrenceCount < 2) return false;
  const endsEachLine = lines.slice(0, -1).every((line) => line.endsWith(rowDelimiter));
  if (rowDelimiter.length === 1) return endsEachLine && delimiter !== '\t';
  const endsText = lines.at(-1)?.endsWith(rowDelimiter) ?? false;
  return endsEachLine || endsText || lines.some((line) => line.split(delimiter).length !== 2);
}

/** Tests for a Quizlet export with a custom row delimiter, in which the two delimiters alternate. */
function isAlternating(delimiters: Delimiters, records: string[], lines: string[]): boolean {
  const { delimiter, rowDelimiter } = delimiters;
  if (records.length < 2 || delimiter.includes(rowDelimiter)) return false;
  if (lines.length > 1 && !canReplaceLineBreak(delimiters, lines)) return false;
  const rows = records.map((record) => record.split(delimiter));
  if (rows[0]?.length === 1) return false;
  // One line with many records is not one row, even if some sides contain an unescaped delimiter.
  if (lines.length === 1 && records.length > 2) {
    return calculateFraction(rows, (cells) => cells.length > 1) >= MIN_ALTERNATING_FRACTION;
  }
  return !isProsePunctuation(delimiter, rows) && rows.every((cells) => cells.length === 2);
}

/** Returns the delimiters of `text`. Those in `known` are kept, and only the others are detected. */
export function detectDelimiters(text: string, known: Partial<Delimiters>): Delimiters {
  const sample = createSample(text);
  const isTruncated = text.length > SAMPLE_LENGTH;
  const customCandidates = findCustomCandidates(sample);
  const exportCandidates = known.delimiter ? [known.delimiter] : [...CSV_DELIMITERS, ...customCandidates];
  const lines = splitSample(sample, known.rowDelimiter || '\n', isTruncated);
  const best = findBestDelimiter(lines, [...exportCandidates, findMostFrequentDash(lines), ...TYPED_DELIMITERS]);
  const delimiter = known.delimiter || best.delimiter;
  if (known.rowDelimiter) return { delimiter, rowDelimiter: known.rowDelimiter };
  if (delimiter === '\n') return { delimiter, rowDelimiter: '\n\n' };

  const isDelimiterCertain = Boolean(known.delimiter) || (lines.length > 1 && best.score >= RELIABLE_SCORE);
  const candidates = isDelimiterCertain ? [delimiter] : [...exportCandidates, ' - ', '=', ':'];
  for (const rowDelimiter of [...customCandidates, ';', '|']) {
    const records = splitSample(sample, rowDelimiter, isTruncated);
    const match = candidates.find((candidate) => isAlternating({ delimiter: candidate, rowDelimiter }, records, lines));
    if (match) return { delimiter: match, rowDelimiter };
  }

  const blocks = splitSample(sample, BLANK_LINES_PATTERN, isTruncated);
  const hasOneSidePerLine = blocks.length > 1 && blocks.every((block) => block.trim().split('\n').length === 2);
  if (hasOneSidePerLine && !known.delimiter && best.score < RELIABLE_SCORE) {
    return { delimiter: '\n', rowDelimiter: '\n\n' };
  }
  return { delimiter, rowDelimiter: '\n' };
}
