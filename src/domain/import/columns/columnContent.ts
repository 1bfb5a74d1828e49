import { calculateFraction, calculateMatchFraction, findMostFrequent, isMostlyConsecutive } from '../statistics';

import type { ColumnRole } from './columnVocabulary';
import { HAN_OR_KANA_PATTERN, HAN_PATTERN, KANA_PATTERN } from './scriptPatterns';

const MIN_MATCHING_FRACTION = 0.8;
const MAX_CATEGORY_DISTINCT_FRACTION = 0.25;
const MIN_REPEATED_INITIAL_COUNT = 4;
const MIN_EXAMPLE_FRACTION = 0.6;
const MAX_HEADWORD_WORD_COUNT = 4;
/** Short enough to match most inflected forms of a headword. */
const STEM_LENGTH = 4;

const LONG_ID_PATTERN = /^(?:\d{10,}|(?=.*\d)[\da-f-]{16,})$/i;
/** "12", "12.", "Q12" or "card-012". */
const COUNTER_PATTERN = /^(?:[a-z#]{0,2}|[\w-]{1,20}[_-])(\d+)\.?$/i;
const LINK_OR_MEDIA_PATTERN = /^https?:\/\/\S+$|\.(?:mp3|ogg|wav|m4a|mp4|jpe?g|png|gif|svg|webp)$/i;
const TAG_LIST_PATTERN = /^\S+(?:::|_)[^\s_]/;
const PART_OF_SPEECH_PATTERN =
  /^\(?(?:noun|verb|adjective|adverb|pronoun|preposition|conjunction|phrase|nomen|substantiv|adjektiv|adj|adv|prep|conj|pron|[nvmf])\.?\)?$/i;
const NON_LATIN_WORD_PATTERN = /^(?!\p{Script=Latin})\p{L}\S*$/u;
const LATIN_INITIAL_PATTERN = /^\p{Script=Latin}/u;
const PINYIN_TONE_PATTERN = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]|[aeiouüvngr][1-5]/i;
const PHONETIC_TRANSCRIPTION_PATTERN = /^\/.+\/$|^\[.+\]$|[ˈˌː]/;
const WORD_PATTERN = /\p{L}+/gu;

function matchesMostValues(values: string[], pattern: RegExp): boolean {
  return calculateMatchFraction(values.filter(Boolean), pattern) >= MIN_MATCHING_FRACTION;
}

/** Row numbers mostly rise by 1. Years and quantities, which can be a side, do not. */
function isCounter(values: string[]): boolean {
  if (!matchesMostValues(values, COUNTER_PATTERN)) return false;
  return isMostlyConsecutive(values.map((value) => Number(COUNTER_PATTERN.exec(value)?.[1])));
}

/** A few values that repeat: a lesson, a part of speech or a tag. */
function isCategory(values: string[]): boolean {
  return values.length > 0 && new Set(values).size <= values.length * MAX_CATEGORY_DISTINCT_FRACTION;
}

/** In a list of grammar terms, the headwords are parts of speech too. */
function isPartOfSpeech(values: string[], headwords: string[]): boolean {
  return matchesMostValues(values, PART_OF_SPEECH_PATTERN) && !matchesMostValues(headwords, PART_OF_SPEECH_PATTERN);
}

function isMetadata(values: string[]): boolean {
  const filledValues = values.filter(Boolean);
  const patterns = [LONG_ID_PATTERN, LINK_OR_MEDIA_PATTERN, TAG_LIST_PATTERN];
  return (
    isCategory(filledValues) ||
    isCounter(filledValues) ||
    patterns.some((pattern) => matchesMostValues(values, pattern))
  );
}

/** Latin text beside single words of another script is either their translation or their romanization. */
export function canBeRomanization(values: string[], headwords: string[]): boolean {
  return matchesMostValues(headwords, NON_LATIN_WORD_PATTERN) && matchesMostValues(values, LATIN_INITIAL_PATTERN);
}

/** Headwords that start with the same letter have romanizations that do too. Their translations do not. */
function isRomanization(values: string[], headwords: string[]): boolean {
  if (!canBeRomanization(values, headwords)) return false;
  const initials = values.map((value) => value.charAt(0).toLowerCase());
  const commonInitial = findMostFrequent(initials);
  // Translations such as "to eat" and "to see" all share their initial.
  if (calculateFraction(initials, (initial) => initial === commonInitial) > 0.5) return false;

  const headwordInitials = headwords.map((headword) => headword.charAt(0).toLowerCase());
  const initialMatches = headwordInitials.flatMap((headwordInitial, rowIndex) => {
    const firstRowIndex = headwordInitials.indexOf(headwordInitial);
    return firstRowIndex === rowIndex ? [] : [initials[rowIndex] === initials[firstRowIndex]];
  });
  return (
    initialMatches.length >= MIN_REPEATED_INITIAL_COUNT &&
    calculateFraction(initialMatches, Boolean) >= MIN_MATCHING_FRACTION
  );
}

function isReading(values: string[], headwords: string[]): boolean {
  return (
    matchesMostValues(values, PHONETIC_TRANSCRIPTION_PATTERN) ||
    (matchesMostValues(headwords, HAN_PATTERN) && matchesMostValues(values, PINYIN_TONE_PATTERN)) ||
    (matchesMostValues(headwords, HAN_OR_KANA_PATTERN) && matchesMostValues(values, KANA_PATTERN)) ||
    isRomanization(values, headwords)
  );
}

function isExampleSentence(value: string, headword: string): boolean {
  const words: string[] = headword.toLowerCase().match(WORD_PATTERN) ?? [];
  const [longestWord] = words.sort((left, right) => right.length - left.length);
  if (!longestWord || words.length > MAX_HEADWORD_WORD_COUNT) return false;
  // "Hydrogen" contains "H", but it is no sentence. Chinese and Japanese sentences have no spaces.
  const isSingleWord = !value.includes(' ') && !HAN_OR_KANA_PATTERN.test(value);
  if (isSingleWord || value.length <= headword.length + STEM_LENGTH) return false;
  return value.toLowerCase().includes(longestWord.slice(0, STEM_LENGTH));
}

/**
 * Returns the role that a column's `values` show, or null for ordinary text. `headwords` are the values of the first
 * text column in the same rows, or empty if no text column precedes this one.
 */
export function inferColumnRole(values: string[], headwords: string[]): ColumnRole | null {
  if (isMetadata(values)) return 'metadata';
  if (headwords.length === 0) return null;
  if (isPartOfSpeech(values, headwords)) return 'metadata';
  if (isReading(values, headwords)) return 'reading';
  const exampleFraction = calculateFraction(values, (value, index) => isExampleSentence(value, headwords[index] ?? ''));
  return exampleFraction > MIN_EXAMPLE_FRACTION ? 'detail' : null;
}
