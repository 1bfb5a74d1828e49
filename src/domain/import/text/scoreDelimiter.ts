import { calculateFraction, findMostFrequent } from '../statistics';

import { CSV_DELIMITERS, splitRecord } from './splitRecords';

/** A tab is almost never part of the text, and a typed delimiter often is. */
const TAB_WEIGHT = 1.6;
const CSV_WEIGHT = 1;
const TYPED_WEIGHT = 0.95;
/** For punctuation that is followed by a space, as in a sentence. */
const PROSE_WEIGHT = 0.9;
/** In "Tachykardie: schneller Puls, über 100", the colon outranks the comma. */
const PROSE_COLON_WEIGHT = 0.91;
/** For a range, a subtraction or a time of day: "1914 - 1918", "9 - 4", "8:30". */
const NUMERIC_WEIGHT = 0.85;
/** Small, so that varying cell counts only separate candidates that split about as many lines. */
const MAX_INCONSISTENCY_PENALTY = 0.04;
/** Below this score, a candidate splits too few lines to be the delimiter. */
const MIN_SCORE = 0.3;

const PROSE_PUNCTUATION_PATTERN = /^[,;:]$/;
const LEADING_SPACE_OR_SUFFIX_PATTERN = /^(?:-\p{Ll}{0,3})? /u;
const LEADING_QUANTITY_PATTERN = /^\d+ [\p{L}%°]/u;
const TRAILING_DIGIT_PATTERN = /\d$/;
const LEADING_DIGIT_PATTERN = /^\d/;
const DASH_OR_COLON_PATTERN = /^(?: ?[-–—] ?|:)$/;

function hasTwoFilledCells(cells: string[]): boolean {
  return cells.filter((cell) => cell.trim() !== '').length >= 2;
}

/** Whether each delimiter between `cells` stands inside a phrase: "dog, hound", "der Arm,-e" or "1,5 mg". */
function isOnePhrase([firstCell = '', ...otherCells]: string[]): boolean {
  const isDecimal = TRAILING_DIGIT_PATTERN.test(firstCell) && LEADING_QUANTITY_PATTERN.test(otherCells[0] ?? '');
  return isDecimal || otherCells.every((cell) => LEADING_SPACE_OR_SUFFIX_PATTERN.test(cell));
}

export function isProsePunctuation(delimiter: string, rows: string[][]): boolean {
  return PROSE_PUNCTUATION_PATTERN.test(delimiter) && calculateFraction(rows, isOnePhrase) > 0.5;
}

function isSplitBetweenDigits([firstCell = '', secondCell = '']: string[]): boolean {
  return TRAILING_DIGIT_PATTERN.test(firstCell.trim()) && LEADING_DIGIT_PATTERN.test(secondCell.trim());
}

function getDelimiterWeight(delimiter: string, rows: string[][]): number {
  if (DASH_OR_COLON_PATTERN.test(delimiter) && calculateFraction(rows, isSplitBetweenDigits) > 0.5) {
    return NUMERIC_WEIGHT;
  }
  if (isProsePunctuation(delimiter, rows)) return delimiter === ':' ? PROSE_COLON_WEIGHT : PROSE_WEIGHT;
  return CSV_DELIMITERS.includes(delimiter) ? CSV_WEIGHT : TYPED_WEIGHT;
}

/** Returns the cells of each line that contains `delimiter`. */
function splitLines(lines: string[], delimiter: string): string[][] {
  return lines.map((line) => splitRecord(line, delimiter)).filter((cells) => cells.length > 1);
}

/** Scores by the fraction of lines that `delimiter` splits, and the fraction that it splits into the same cell count. */
function scoreDelimiter(lines: string[], delimiter: string): number {
  const rows = splitLines(lines, delimiter);
  const splitFraction = rows.length / lines.length;
  // A delimiter that only pads lines is the last resort: an export of cloze notes has one filled cell per row.
  if (!rows.some(hasTwoFilledCells)) return splitFraction * MIN_SCORE;
  if (delimiter === '\t') return splitFraction * TAB_WEIGHT;

  const usualCellCount = findMostFrequent(rows.map((cells) => cells.length));
  const inconsistentFraction = calculateFraction(rows, (cells) => cells.length !== usualCellCount);
  const weight = getDelimiterWeight(delimiter, rows);
  return splitFraction * weight * (1 - MAX_INCONSISTENCY_PENALTY * inconsistentFraction);
}

/** Of `candidates` with equal scores, the first wins. */
export function findBestDelimiter(lines: string[], candidates: string[]): { delimiter: string; score: number } {
  let best = { delimiter: '\t', score: 0 };
  for (const delimiter of candidates) {
    const score = scoreDelimiter(lines, delimiter);
    if (score >= MIN_SCORE && score > best.score) best = { delimiter, score };
  }
  return best;
}

/** Whether `candidate` splits as many of `lines` into pairs as the best `delimiter`, and is of the same kind. */
export function isEquallyPlausible(lines: string[], candidate: string, delimiter: string): boolean {
  if (candidate.includes(delimiter) || delimiter.includes(candidate)) return false;
  const rows = splitLines(lines, delimiter);
  const candidateRows = splitLines(lines, candidate).filter(hasTwoFilledCells);
  const candidateWeight = getDelimiterWeight(candidate, candidateRows);
  if (candidateRows.length < rows.length || candidateWeight === PROSE_WEIGHT) return false;
  return candidateWeight === CSV_WEIGHT || getDelimiterWeight(delimiter, rows) < CSV_WEIGHT;
}
