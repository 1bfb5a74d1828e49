import type { Delimiters } from '../importTable';
import { calculateFraction, findMostFrequent } from '../statistics';

import { findBestDelimiter, isEquallyPlausible, isProsePunctuation } from './scoreDelimiter';
import { CSV_DELIMITERS, SPACED_DASHES } from './splitRecords';
import { createSample, hasOnlyTwoLineBlocks, splitSample, type TextSample } from './textSample';

const MAX_CUSTOM_CANDIDATE_COUNT = 3;

const TYPED_DELIMITERS = ['=', '→', '：', '，', '；', ':', '\u3000', '  ', '–', '—', '-'];

const RELIABLE_SCORE = 0.75;
const MIN_ALTERNATING_FRACTION = 0.7;

/** "<sep>", a run of symbols such as "---" or "=>", or one symbol that sentences do not use. */
const CUSTOM_DELIMITER_PATTERN = /<[\w-]{1,12}>|[-=#@$%^&*~+|\\/<>:;§]{2,}|[#@$~^§]| \/ /g;

function findCustomCandidates(sample: TextSample): string[] {
  const candidates: string[] = [];
  let tokens: string[] = sample.text.match(CUSTOM_DELIMITER_PATTERN) ?? [];
  while (candidates.length < MAX_CUSTOM_CANDIDATE_COUNT) {
    const candidate = findMostFrequent(tokens);
    if (candidate === undefined) break;
    candidates.push(candidate);
    tokens = tokens.filter((token) => token !== candidate);
  }
  return candidates;
}

function listTypedCandidates(lines: string[]): string[] {
  const spacedDashes = lines.flatMap((line) => SPACED_DASHES.filter((dash) => line.includes(dash)));
  return [findMostFrequent(spacedDashes) ?? ' - ', ...TYPED_DELIMITERS];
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
  const customCandidates = findCustomCandidates(sample);
  const exportCandidates = known.delimiter ? [known.delimiter] : [...CSV_DELIMITERS, ...customCandidates];
  const lines = splitSample(sample, known.rowDelimiter || '\n');
  const best = findBestDelimiter(lines, [...exportCandidates, ...listTypedCandidates(lines)]);
  const delimiter = known.delimiter || best.delimiter;
  if (known.rowDelimiter) return { delimiter, rowDelimiter: known.rowDelimiter };
  if (delimiter === '\n') return { delimiter, rowDelimiter: '\n\n' };

  const isDelimiterCertain = Boolean(known.delimiter) || (lines.length > 1 && best.score >= RELIABLE_SCORE);
  const candidates = isDelimiterCertain ? [delimiter] : [...exportCandidates, ' - ', '=', ':'];
  for (const rowDelimiter of [...customCandidates, ';', '|']) {
    const records = splitSample(sample, rowDelimiter);
    const match = candidates.find((candidate) => isAlternating({ delimiter: candidate, rowDelimiter }, records, lines));
    if (match) return { delimiter: match, rowDelimiter };
  }

  if (hasOnlyTwoLineBlocks(sample) && !known.delimiter && best.score < RELIABLE_SCORE) {
    return { delimiter: '\n', rowDelimiter: '\n\n' };
  }
  return { delimiter, rowDelimiter: '\n' };
}

/** Returns another delimiter that fits `text` as well as the detected one does, if there is one. */
export function findAlternativeDelimiter(text: string, { delimiter, rowDelimiter }: Delimiters): string | undefined {
  if (delimiter === '\t' || rowDelimiter !== '\n') return undefined;
  const sample = createSample(text);
  if (hasOnlyTwoLineBlocks(sample)) return '\n';
  const lines = splitSample(sample, rowDelimiter);
  const candidates = [...CSV_DELIMITERS, ...findCustomCandidates(sample), ...listTypedCandidates(lines)];
  return candidates.find((candidate) => isEquallyPlausible(lines, candidate, delimiter));
}
