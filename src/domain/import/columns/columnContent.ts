import { calculateFraction } from '../statistics';

import type { ColumnRole } from './columnVocabulary';

const MIN_MATCHING_FRACTION = 0.8;
const MIN_CATEGORY_VALUE_COUNT = 8;
const MAX_CATEGORY_DISTINCT_FRACTION = 0.25;
const MAX_HEADWORD_WORD_COUNT = 4;
/** Short enough to match most inflected forms of a headword. */
const STEM_LENGTH = 4;

const LONG_ID_PATTERN = /^(?:\d{10,}|(?=.*\d)[\da-f-]{16,})$/i;
/** "12", "12.", "Q12" or "card-012". */
const COUNTER_PATTERN = /^(?:[a-z#]{0,2}|[\w-]{1,20}[_-])(\d+)\.?$/i;
const LINK_OR_MEDIA_PATTERN = /^https?:\/\/\S+$|\.(?:mp3|ogg|wav|m4a|mp4|jpe?g|png|gif|svg|webp)$/i;
const TAG_LIST_PATTERN = /^\S+(?:::|_)[^\s_]/;
const HAN_PATTERN = /\p{Script=Han}/u;
const JAPANESE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const PINYIN_TONE_PATTERN = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]|[aeiouüvngr][1-5]/i;
const PHONETIC_TRANSCRIPTION_PATTERN = /^\/.+\/$|^\[.+\]$|[ˈˌː]/;
const WORD_PATTERN = /\p{L}+/gu;

function matchesMostValues(values: string[], pattern: RegExp): boolean {
  return calculateFraction(values.filter(Boolean), (value) => pattern.test(value)) >= MIN_MATCHING_FRACTION;
}

/** Row numbers mostly rise by 1. Years and quantities, which can be a side, do not. */
function isCounter(values: string[]): boolean {
  if (!matchesMostValues(values, COUNTER_PATTERN)) return false;
  const numbers = values.map((value) => Number(COUNTER_PATTERN.exec(value)?.[1]));
  return calculateFraction(numbers.slice(1), (number, index) => number - 1 === numbers[index]) >= 0.5;
}

/** A few values that repeat: a lesson, a part of speech or a tag. */
function isCategory(values: string[]): boolean {
  return (
    values.length >= MIN_CATEGORY_VALUE_COUNT && new Set(values).size <= values.length * MAX_CATEGORY_DISTINCT_FRACTION
  );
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

function isReading(values: string[], headwords: string[]): boolean {
  return (
    matchesMostValues(values, PHONETIC_TRANSCRIPTION_PATTERN) ||
    (matchesMostValues(headwords, HAN_PATTERN) && matchesMostValues(values, PINYIN_TONE_PATTERN)) ||
    (matchesMostValues(headwords, JAPANESE_PATTERN) && matchesMostValues(values, KANA_PATTERN))
  );
}

function isExampleSentence(value: string, headword: string): boolean {
  const words: string[] = headword.toLowerCase().match(WORD_PATTERN) ?? [];
  const [longestWord] = words.sort((left, right) => right.length - left.length);
  if (!longestWord || words.length > MAX_HEADWORD_WORD_COUNT || value.length <= headword.length + STEM_LENGTH)
    return false;
  return value.toLowerCase().includes(longestWord.slice(0, STEM_LENGTH));
}

/**
 * Returns the role that a column's `values` show, or null for ordinary text. `headwords` are the values of the first
 * text column in the same rows, or empty if no text column precedes this one.
 */
export function inferColumnRole(values: string[], headwords: string[]): ColumnRole | null {
  if (isMetadata(values)) return 'metadata';
  if (headwords.length === 0) return null;
  if (isReading(values, headwords)) return 'reading';
  const exampleFraction = calculateFraction(values, (value, index) => isExampleSentence(value, headwords[index] ?? ''));
  return exampleFraction > 0.6 ? 'detail' : null;
}
