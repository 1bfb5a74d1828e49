import type { TermList } from '../languages/languageRules';

const SYNTAX_CHARACTER_PATTERN = /[$()*+./?[\\\]^{|}]/g;
const NEVER_MATCHING_SOURCE = '(?:(?!))';

export function splitTerms(termList: TermList | undefined): string[] {
  return termList ? termList.split(', ') : [];
}

function escapeRegExp(text: string): string {
  return text.replace(SYNTAX_CHARACTER_PATTERN, '\\$&');
}

/** Returns the source of a regular expression that matches the longest of `terms`. */
export function createAlternation(terms: string[]): string {
  if (terms.length === 0) return NEVER_MATCHING_SOURCE;
  const sortedTerms = [...terms].sort((first, second) => second.length - first.length);
  return `(?:${sortedTerms.map(escapeRegExp).join('|')})`;
}
