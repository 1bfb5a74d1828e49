import type { LanguageRules, TermList } from '../languages/languageRules';
import { foldText } from '../text/foldText';
import { splitTerms } from '../text/termLists';

export interface TermMatch<Value> {
  value: Value;
  /** The index of the first word after the term. */
  endIndex: number;
}

/** Syllables count as words, and マイクログラム has seven. */
const MAX_TERM_WORD_COUNT = 8;
const TERM_SEPARATOR_PATTERN = /[ '-]/g;

/** Folds all `terms` in one call, which is several times faster than one call for each. */
export function foldTerms(terms: string[], rules: LanguageRules): string[] {
  return terms.length === 0 ? [] : foldText(terms.join('\n'), rules).split('\n');
}

export function foldTermLists(termLists: (TermList | undefined)[], rules: LanguageRules): string[] {
  return foldTerms(termLists.flatMap(splitTerms), rules);
}

/** Returns each of `terms` folded and without spaces. */
export function createTermKeys(terms: string[], rules: LanguageRules): string[] {
  return foldTerms(terms, rules).map((term) => term.replace(TERM_SEPARATOR_PATTERN, ''));
}

/** Indexes `entries` by the key of their term. A later entry replaces an earlier one. */
export function indexTerms<Value>(entries: [term: string, value: Value][], rules: LanguageRules): Map<string, Value> {
  const terms = entries.map((entry) => entry[0]);
  const keys = createTermKeys(terms, rules);
  return new Map(entries.map((entry, index) => [keys[index] ?? '', entry[1]]));
}

/** Finds the longest term that the words from `startIndex` spell, however they are spaced. */
export function matchTerm<Value>(
  words: string[],
  startIndex: number,
  valuesByTerm: Map<string, Value>,
): TermMatch<Value> | null {
  const maxEndIndex = Math.min(words.length, startIndex + MAX_TERM_WORD_COUNT);
  let longestMatch = null;
  let term = '';
  for (let index = startIndex; index < maxEndIndex; index += 1) {
    term += words[index];
    const value = valuesByTerm.get(term);
    if (value !== undefined) longestMatch = { value, endIndex: index + 1 };
  }
  return longestMatch;
}
