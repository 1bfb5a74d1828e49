import type { NumberWord, QuantityTerms } from '../lexicon/quantityTerms';
import { matchTerm } from '../lexicon/termIndex';

interface NumberMatch extends NumberWord {
  /** The index of the first word after the number. */
  endIndex: number;
}

interface NumberPart extends NumberMatch {
  /** A "scale" such as "hundred" multiplies the parts before it. */
  kind: 'digits' | 'scale' | 'word';
}

const SCALES = new Set([100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9, 1e12]);
const PLAIN_DIGITS_PATTERN = /^\d{1,9}(?:\.\d+)?$/;
const MIN_VALUE_BEFORE_CONNECTOR = 20;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 100 for 300, because only a number below 100 can be added to it. */
function getAddendLimit(value: number): number {
  // Each language has its own words for 11 to 19, so "ten five" is two numbers.
  if (value <= 10) return 0;
  let limit = 1;
  while (value % (limit * 10) === 0) limit *= 10;
  return limit;
}

/** Returns [2000, 300] for [2000, 3] and "hundred", or null if `part` begins another number. */
function appendPart(addends: number[], { kind, value }: NumberPart): number[] | null {
  const remainingAddends = kind === 'scale' ? addends.filter((addend) => addend >= value) : addends;
  const multipliers = addends.slice(remainingAddends.length);
  const addend = multipliers.length > 0 ? Math.round(sumValues(multipliers) * value) : value;
  const previousAddend = remainingAddends.at(-1);
  if (previousAddend === undefined) return [addend];
  return addend > 0 && addend < getAddendLimit(previousAddend) ? [...remainingAddends, addend] : null;
}

function readPart(words: string[], index: number, terms: QuantityTerms): NumberPart | null {
  const word = words[index] ?? '';
  if (PLAIN_DIGITS_PATTERN.test(word)) {
    return { kind: 'digits', value: Number(word), isOrdinal: false, endIndex: index + 1 };
  }
  const match = matchTerm(words, index, terms.numberWords);
  if (!match) return null;
  const { value, isOrdinal } = match.value;
  return { kind: SCALES.has(value) ? 'scale' : 'word', value, isOrdinal, endIndex: match.endIndex };
}

/** Reads the part that can continue a number of the value `total` after `previousPart`. */
function readNextPart(
  words: string[],
  previousPart: NumberPart,
  total: number,
  terms: QuantityTerms,
): NumberPart | null {
  const { endIndex } = previousPart;
  const hasConnector = total >= MIN_VALUE_BEFORE_CONNECTOR && terms.numberConnectors.has(words[endIndex] ?? '');
  const index = hasConnector ? endIndex + 1 : endIndex;
  const part = readPart(words, index, terms);
  if (!part || (previousPart.isOrdinal && !part.isOrdinal)) return null;
  // "segundos" after "treinta" is the unit, not the ordinal.
  if (part.isOrdinal && terms.symbolsByName.has(words[index] ?? '')) return null;
  // Digits combine only with a scale.
  const kinds = [previousPart.kind, part.kind];
  return kinds.includes('digits') && !kinds.includes('scale') ? null : part;
}

/**
 * Reads the longest number that begins at `startIndex` and contains a number word: "two hundred and five",
 * "1.5 million" or "3万5000".
 */
export function readNumber(words: string[], startIndex: number, terms: QuantityTerms): NumberMatch | null {
  let longestMatch: NumberMatch | null = null;
  let addends: number[] = [];
  let part = readPart(words, startIndex, terms);
  while (part) {
    const nextAddends = appendPart(addends, part);
    if (!nextAddends) break;
    addends = nextAddends;
    const total = sumValues(addends);
    if (longestMatch || part.kind !== 'digits') {
      longestMatch = { value: total, isOrdinal: part.isOrdinal, endIndex: part.endIndex };
    }
    part = readNextPart(words, part, total, terms);
  }
  return longestMatch;
}
