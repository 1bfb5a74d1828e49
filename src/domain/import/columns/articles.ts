import type { LanguageCode } from '../../languages/languages';
import { calculateFraction } from '../statistics';

const MIN_ARTICLE_FRACTION = 0.8;

const PLACEHOLDER_PATTERN = /^[-–—]*$/;

/** The articles with which word lists show the gender of a noun. */
const ARTICLES_BY_LANGUAGE: [LanguageCode, string[]][] = [
  ['de', ['der', 'die', 'das', 'der/die', 'der/das']],
  ['es', ['el', 'la', 'los', 'las', 'el/la']],
  ['fr', ['le', 'la', 'les', "l'", 'l’', 'un', 'une']],
  ['it', ['il', 'lo', 'la', "l'", 'l’', 'i', 'gli', 'le']],
  ['nl', ['de', 'het']],
  ['pt', ['o', 'a', 'os', 'as']],
  ['sv', ['en', 'ett']],
];

function isArticle(word: string, language: LanguageCode): boolean {
  return ARTICLES_BY_LANGUAGE.some(([code, articles]) => code === language && articles.includes(word.toLowerCase()));
}

/** Returns the language whose articles fill a column, or null if `values` are other text. */
export function findArticleLanguage(values: string[]): LanguageCode | null {
  const words = values.filter((value) => !PLACEHOLDER_PATTERN.test(value));
  // A constant "de" or "en" is a language code.
  if (new Set(words).size < 2) return null;
  for (const [language] of ARTICLES_BY_LANGUAGE) {
    if (calculateFraction(words, (word) => isArticle(word, language)) >= MIN_ARTICLE_FRACTION) return language;
  }
  return null;
}
