import { LANGUAGE_CODES, type LanguageCode } from '../../languages/languages';

import { COLUMN_NAMES_BY_ROLE, UNAMBIGUOUS_BACK_NAMES, type ColumnRole } from './columnVocabulary';
import { LANGUAGE_NAMES, OTHER_LANGUAGE_CODES } from './languageNames';

const MAX_NAME_LENGTH = 40;
/** Decides the role of a name of several words: "Word audio" is metadata. */
const ROLES_BY_PRECEDENCE: ColumnRole[] = ['metadata', 'reading', 'detail', 'note', 'back', 'language', 'front'];
/** Words that qualify a column name without changing its role. */
const NEUTRAL_WORDS = new Set(['card', 'correct', 'field', 'more', 'name', 'side', 'text']);

const CAMEL_CASE_BOUNDARY_PATTERN = /([a-z])([A-Z\d])/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** In lower case, these words can be the first entry of a word list. */
const CAPITALIZED_SIDE_NAME_PATTERN = /^\s*(?:Question|Answer|Term|Word|QUESTION|ANSWER|TERM|WORD)/;
const ROW_NUMBER_NAME_PATTERN = /^(?:id|nr\.?|no\.)$/i;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

interface ColumnName {
  role: ColumnRole | null;
  language: LanguageCode | null;
  /** Whether every word is known: true for "German word", false for "German shepherd". */
  isFullyKnown: boolean;
}

function normalizeName(name: string): string {
  const foldedName = name.replace(CAMEL_CASE_BOUNDARY_PATTERN, '$1 $2').toLowerCase().normalize('NFD');
  return foldedName.replace(ACCENT_PATTERN, '').match(WORD_PATTERN)?.join(' ') ?? '';
}

const LANGUAGE_BY_NAME = new Map(LANGUAGE_NAMES.map(([name, code]) => [normalizeName(name), code]));
const LANGUAGE_BY_CODE = new Map([
  // "id" is an identifier far more often than Indonesian.
  ...LANGUAGE_CODES.filter((code) => code !== 'id').map((code): [string, LanguageCode] => [code, code]),
  ...OTHER_LANGUAGE_CODES,
]);
const ROLE_BY_NAME = new Map(
  COLUMN_NAMES_BY_ROLE.flatMap(([role, names]) => names.split(',').map((name) => [normalizeName(name), role] as const)),
);
const UNAMBIGUOUS_NAMES = new Set([
  ...UNAMBIGUOUS_BACK_NAMES.split(',').map(normalizeName),
  ...LANGUAGE_BY_NAME.keys(),
]);

function findLanguage(term: string): LanguageCode | undefined {
  return LANGUAGE_BY_NAME.get(term) ?? LANGUAGE_BY_CODE.get(term);
}

function findRole(term: string): ColumnRole | undefined {
  if (findLanguage(term)) return 'language';
  const singularTerm = term.length > 2 && term.endsWith('s') ? term.slice(0, -1) : term;
  return ROLE_BY_NAME.get(term) ?? ROLE_BY_NAME.get(singularTerm);
}

/** Returns the whole name if it is known, and otherwise its words. A single letter is a name only on its own. */
function splitIntoTerms(name: string): string[] {
  if (name.length > MAX_NAME_LENGTH) return [];
  const normalizedName = normalizeName(name);
  return findRole(normalizedName) ? [normalizedName] : normalizedName.split(' ').filter((word) => word.length > 1);
}

export function parseColumnName(name: string): ColumnName {
  const terms = splitIntoTerms(name);
  const roles = terms.map(findRole);
  const role = ROLES_BY_PRECEDENCE.find((candidate) => roles.includes(candidate)) ?? null;
  const isFullyKnown = role !== null && terms.every((term) => findRole(term) ?? NEUTRAL_WORDS.has(term));
  if (isFullyKnown) return { role, language: terms.map(findLanguage).findLast(Boolean) ?? null, isFullyKnown };
  // Among unknown words, "de" or "en" is a preposition rather than a language code.
  const language = terms.map((term) => LANGUAGE_BY_NAME.get(term)).findLast(Boolean) ?? null;
  return { role: role === 'language' && !language ? null : role, language, isFullyKnown };
}

/** Returns the language if `text` is exactly the name of one, with or without a variety in parentheses. */
export function findLanguageByName(text: string): LanguageCode | null {
  const [name = ''] = text.slice(0, MAX_NAME_LENGTH).split('(');
  return LANGUAGE_BY_NAME.get(normalizeName(name)) ?? null;
}

function isUnambiguousName(name: string): boolean {
  return CAPITALIZED_SIDE_NAME_PATTERN.test(name) || splitIntoTerms(name).some((term) => UNAMBIGUOUS_NAMES.has(term));
}

/**
 * A header names two different kinds of column, or has one name that is rarely vocabulary. "Frage, question" and
 * "Deutsch, German" name one kind twice, so they are pairs.
 */
export function looksLikeHeader(cells: string[], minKnownNameCount: number): boolean {
  const knownCells = cells.filter((cell) => parseColumnName(cell).isFullyKnown);
  if (knownCells.length < minKnownNameCount) return false;
  if (cells.length > 2 && ROW_NUMBER_NAME_PATTERN.test(cells[0] ?? '')) return true;
  const containsSentence = cells.some((cell) => cell.length > MAX_NAME_LENGTH || cell.includes('?'));
  if (knownCells.length === 1) return knownCells.some(isUnambiguousName) && !containsSentence;
  const knownNames = knownCells.map(parseColumnName);
  // "Chapter, Level, Drug, Indication" names the metadata beside two sides whose names are unknown.
  if (knownNames.every(({ role }) => role === 'metadata')) return cells.length >= knownNames.length + 2;
  return new Set(knownNames.map(({ role, language }) => `${role} ${language}`)).size > 1;
}
