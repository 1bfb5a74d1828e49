import type { LanguageRules } from '../languages/languageRules';
import type { QuantityTerms } from '../lexicon/quantityTerms';
import { foldText } from '../text/foldText';
import { splitWords } from '../text/splitWords';

import { joinTokenValues, readTokens } from './readTokens';

export interface ClockTimeRule {
  /** Token values and the keys of PATTERN_BY_PLACEHOLDER. */
  template: string[];
  offsetMinutes: number;
}

const PLACEHOLDER_PATTERN = /(\{-?\w+\}|:)/;
const MINUTE_PATTERN = /^[0-5]?\d$/;
const PATTERN_BY_PLACEHOLDER = new Map([
  ['{h}', /^(?:[01]?\d|2[0-4])º?$/],
  ['{m}', MINUTE_PATTERN],
  ['{m1}', /^\d$/],
  ['{m2}', /^[0-5]\d$/],
  ['{-m}', MINUTE_PATTERN],
]);
const DIGIT_PATTERN = /\d/;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_HALF_DAY = 720;

export function createClockTimeRules(rules: LanguageRules, terms: QuantityTerms): ClockTimeRule[] {
  function parseSegment(segment: string): string[] {
    if (PLACEHOLDER_PATTERN.test(segment)) return [segment];
    const words = splitWords(foldText(segment, rules).replaceAll("'", ''));
    return words.length === 0 ? [] : joinTokenValues(readTokens(words, terms)).split(' ');
  }

  return Object.entries({ '{h}:{m}': 0, ...rules.clockTimes })
    .map(([phrase, offsetMinutes]) => ({
      template: phrase.split(PLACEHOLDER_PATTERN).flatMap(parseSegment),
      offsetMinutes,
    }))
    .sort((first, second) => second.template.length - first.template.length);
}

function matchesTemplate(values: string[], startIndex: number, template: string[]): boolean {
  return template.every((element, offset) => {
    const value = values[startIndex + offset] ?? '';
    return PATTERN_BY_PLACEHOLDER.get(element)?.test(value) ?? element === value;
  });
}

function formatClockTime(values: string[], { template, offsetMinutes }: ClockTimeRule): string {
  const readPlaceholder = (placeholder: string) => parseInt(values[template.indexOf(placeholder)] ?? '0', 10);
  const hour = readPlaceholder('{h}');
  const minutesPastHour = readPlaceholder('{m}') + readPlaceholder('{m1}') + readPlaceholder('{m2}');
  let minutes = hour * MINUTES_PER_HOUR + minutesPastHour - readPlaceholder('{-m}') + offsetMinutes;
  // "A quarter to one" is 12:45.
  if (hour > 0 && minutes < MINUTES_PER_HOUR) minutes += MINUTES_PER_HALF_DAY;
  return `${Math.floor(minutes / MINUTES_PER_HOUR)} : ${minutes % MINUTES_PER_HOUR}`;
}

/** Writes each time of day in `tokenText` as "hour : minute". */
export function convertClockTimes(tokenText: string, rules: ClockTimeRule[]): string {
  if (!DIGIT_PATTERN.test(tokenText)) return tokenText;
  const values = tokenText.split(' ');
  for (let index = 0; index < values.length; index += 1) {
    const rule = rules.find(({ template }) => matchesTemplate(values, index, template));
    if (rule) values.splice(index, rule.template.length, formatClockTime(values.slice(index), rule));
  }
  return values.join(' ');
}
