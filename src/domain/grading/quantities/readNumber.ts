import type { NumberWord, QuantityTerms } from '../lexicon/quantityTerms';
import { matchTerm, type TermMatch } from '../lexicon/termIndex';

const SCALES = new Set([100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9]);
const PLAIN_DIGITS_PATTERN = /^\d{1,9}(?:\.\d+)?$/;
const MIN_VALUE_BEFORE_CONNECTOR = 20;
const MAX_NUMBER_WORD_LENGTH = 40;

/** Returns 100 for 300, because only a number below 100 can be added to it. */
function getAddendLimit(value: number): number {
  // Each language has its own words for 11 to 19, so "ten five" is two numbers.
  if (value <= 10) return 0;
  let limit = 1;
  while (value % (limit * 10) === 0) limit *= 10;
  return limit;
}

/** Returns the addends of the number after one more word, or null if that word begins another number. */
function appendValue(addends: number[], value: number, isScale: boolean): number[] | null {
  const remainingAddends = isScale ? addends.filter((addend) => addend >= value) : addends;
  const multiplier = sumValues(addends.slice(remainingAddends.length));
  const addend = remainingAddends.length < addends.length ? Math.round(multiplier * value) : value;
  const previousAddend = remainingAddends.at(-1);
  if (previousAddend === undefined) return [addend];
  return addend > 0 && addend < getAddendLimit(previousAddend) ? [...remainingAddends, addend] : null;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Reads the longest number that begins at `startIndex` and contains a number word: "two hundred and five",
 * "1.5 million" or "3万5000".
 */
export function readNumber(words: string[], startIndex: number, terms: QuantityTerms): TermMatch<NumberWord> | null {
  let longestMatch: TermMatch<NumberWord> | null = null;
  let addends: number[] = [];
  let allowsDigits = true;
  let index = startIndex;
  while (index < words.length) {
    const word = words[index] ?? '';
    const isDigits: boolean = allowsDigits && PLAIN_DIGITS_PATTERN.test(word);
    const part: TermMatch<NumberWord> | null = isDigits
      ? { value: { value: Number(word), isOrdinal: false }, endIndex: index + 1 }
      : matchTerm(words, index, terms.numberWords);
    if (!part || (longestMatch?.value.isOrdinal && !part.value.isOrdinal)) break;
    // "segundos" after "treinta" is the unit, not the ordinal.
    if (index > startIndex && part.value.isOrdinal && terms.symbolsByName.has(word)) break;

    const isScale: boolean = !isDigits && SCALES.has(part.value.value);
    const followsDigits = index > startIndex && longestMatch === null;
    const nextAddends = followsDigits && !isScale ? null : appendValue(addends, part.value.value, isScale);
    if (!nextAddends) break;

    addends = nextAddends;
    allowsDigits = isScale;
    const value = sumValues(addends);
    if (!isDigits || longestMatch) longestMatch = { ...part, value: { value, isOrdinal: part.value.isOrdinal } };
    const hasConnector = terms.numberConnectors.has(words[part.endIndex] ?? '');
    index = hasConnector && value >= MIN_VALUE_BEFORE_CONNECTOR ? part.endIndex + 1 : part.endIndex;
  }
  return longestMatch;
}

/** Lists the number words that `word` begins with, longest first. */
function listLeadingNumberWords(word: string, terms: QuantityTerms): string[] {
  const numberWords = [];
  for (let length = Math.min(word.length, MAX_NUMBER_WORD_LENGTH); length > 0; length -= 1) {
    const prefix = word.slice(0, length);
    if (terms.numberWords.has(prefix)) numberWords.push(prefix);
  }
  return numberWords;
}

/**
 * Splits a word that consists of number words, with connectors between them and perhaps a unit at the end:
 * "zweihundertundeins" or "dreimal". Returns null for any other word.
 */
export function splitNumberCompound(word: string, terms: QuantityTerms): string[] | null {
  const failedSuffixes = new Set<string>();

  function splitSuffix(suffix: string): string[] | null {
    if (terms.numberWords.has(suffix) || terms.symbolsByName.has(suffix)) return [suffix];
    if (failedSuffixes.has(suffix)) return null;
    const connectors = suffix === word ? [] : [...terms.numberConnectors].filter((term) => suffix.startsWith(term));
    for (const prefix of [...listLeadingNumberWords(suffix, terms), ...connectors]) {
      const rest = suffix.slice(prefix.length);
      const parts = rest.length > 1 ? splitSuffix(rest) : null;
      if (parts) return [prefix, ...parts];
    }
    failedSuffixes.add(suffix);
    return null;
  }

  return splitSuffix(word);
}
