import type { LanguageRules, ReplacementRules } from '../languages/languageRules';

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f\ufeff]/g;
const APOSTROPHE_PATTERN = /[‘’ʼ`´]/g;
const NATIVE_DIGIT_PATTERN = /[٠-٩۰-۹०-९൦-൯๐-๙]/g;
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९൦൧൨൩൪൫൬൭൮൯๐๑๒๓๔๕๖๗๘๙';

const COMBINING_MARK_PATTERN = /\p{M}/gu;
/** Letters whose mark or size Unicode does not decompose. */
const MARKED_LETTER_PATTERN = /[łøđıゃゅょ]/g;
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ゃ: 'や', ゅ: 'ゆ', ょ: 'よ' };
const KANA_LENGTH_MARK_PATTERN = /[ーっ]|(?<=[ぁ-ゖ])[あいうえお]/g;

export function applyRules(text: string, rules: ReplacementRules = {}): string {
  // Babel compiles array destructuring to an iterator loop, which takes longer than the replacement.
  return Object.values(rules).reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

/** Removes the differences that writing alone makes: Unicode form, letter case, script and optional marks. */
export function foldText(text: string, rules: LanguageRules): string {
  const visibleText = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(NATIVE_DIGIT_PATTERN, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .normalize('NFKC');
  const lowercaseText = applyRules(visibleText, rules.lowercaseRules).toLowerCase();
  return applyRules(rules.convertScript?.(lowercaseText) ?? lowercaseText, rules.spellingRules);
}

/** Removes accents, tone marks, vowel signs and length marks, including those that distinguish words. */
export function removeMarks(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(MARKED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KANA_LENGTH_MARK_PATTERN, '');
}
