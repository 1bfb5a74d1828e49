import type { LanguageCode } from '../../languages/languages';
import { calculateMatchFraction } from '../statistics';

import type { ColumnProfile } from './profileColumns';
import { HAN_OR_KANA_PATTERN, KANA_PATTERN } from './scriptPatterns';

const MIN_SCRIPT_FRACTION = 0.6;
const MIN_MARKER_FRACTION = 0.1;

const PERSIAN_OR_URDU_LETTER_PATTERN = /[پچژگکیے]/;

/** Scripts that one supported language uses. A single Greek letter is a symbol. */
const LANGUAGE_BY_SCRIPT_PATTERN: [RegExp, LanguageCode][] = [
  [/\p{Script=Arabic}/u, 'ar'],
  [/\p{Script=Devanagari}/u, 'hi'],
  [/\p{Script=Greek}{2}/u, 'el'],
  [/\p{Script=Hangul}/u, 'ko'],
  [/\p{Script=Hebrew}/u, 'he'],
  [/\p{Script=Malayalam}/u, 'ml'],
  [/\p{Script=Thai}/u, 'th'],
];

/** Letters and leading words, in lower case, that distinguish a language from the others of its script. */
const LANGUAGE_BY_MARKER_PATTERN: [RegExp, LanguageCode][] = [
  [/[řěů]/, 'cs'],
  [/ß|^(?:der|die|das|sich) /, 'de'],
  [/^(?:to|the|what|which) /, 'en'],
  [/[ñ¿¡]|^(?:los|las) /, 'es'],
  [/œ|^une /, 'fr'],
  [/[őű]/, 'hu'],
  [/[łżśąę]/, 'pl'],
  [/ão|ões/, 'pt'],
  [/[șțţ]/, 'ro'],
  [/[ыэё]|[аеия]ть$/, 'ru'],
  [/[ђћ]/, 'sr'],
  [/[ğı]/, 'tr'],
  [/[іїєґ]/, 'uk'],
  [/[ơưạảấầậếềệốồộ]/, 'vi'],
];

function findLanguageByScript(values: string[], columns: ColumnProfile[]): LanguageCode | undefined {
  const usesScript = (pattern: RegExp) => calculateMatchFraction(values, pattern) >= MIN_SCRIPT_FRACTION;
  if (usesScript(HAN_OR_KANA_PATTERN)) {
    // A list of kanji has kana only in its readings.
    const readings = columns.filter((column) => column.role === 'reading').flatMap((column) => column.values);
    const hasKanjiColumn = columns.some((column) => column.name?.toLowerCase().includes('kanji'));
    return hasKanjiColumn || KANA_PATTERN.test([...values, ...readings].join('')) ? 'ja' : 'zh';
  }
  if (calculateMatchFraction(values, PERSIAN_OR_URDU_LETTER_PATTERN) >= MIN_MARKER_FRACTION) return undefined;
  return LANGUAGE_BY_SCRIPT_PATTERN.find(([pattern]) => usesScript(pattern))?.[1];
}

function findLanguageByMarkers(values: string[]): LanguageCode | undefined {
  const lowerCaseValues = values.map((value) => value.toLowerCase());
  const matches = LANGUAGE_BY_MARKER_PATTERN.filter(
    ([pattern]) => calculateMatchFraction(lowerCaseValues, pattern) >= MIN_MARKER_FRACTION,
  );
  return matches.length === 1 ? matches[0]?.[1] : undefined;
}

/** Returns the language in the column's name, or else the one that its values show, or null if they show none or several. */
export function suggestLanguage(columns: ColumnProfile[], columnIndex: number): LanguageCode | null {
  const column = columns[columnIndex];
  if (!column) return null;
  return (
    column.language ?? findLanguageByScript(column.values, columns) ?? findLanguageByMarkers(column.values) ?? null
  );
}
