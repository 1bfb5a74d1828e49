import { closest } from 'fastest-levenshtein';

import type { Lexicon } from '../lexicon/getLexicon';
import type { NormalizedText } from '../text/normalizeText';

import { isSameSequence, listDifferences } from './listDifferences';

/** "ein" and "un" can be written "1", so `hasOtherQuantity` compares the articles that are also numbers. */
function listArticleWords({ tokens }: NormalizedText, { articles }: Lexicon): string[] {
  return tokens
    .filter((token) => token.kind !== 'cardinal')
    .map((token) => token.spelling ?? token.value)
    .filter((word) => articles.has(word));
}

function hasOtherArticleWord(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const expectedArticles = listArticleWords(expected, lexicon);
  const responseArticles = listArticleWords(response, lexicon);
  if (expectedArticles.length === responseArticles.length) return !isSameSequence(expectedArticles, responseArticles);
  const { missing, added } = listDifferences(expectedArticles, responseArticles);
  return missing.length > 0 && (added.length > 0 || lexicon.rules.hasGenderedArticles === true);
}

/** Compares each word that `response` lacks with the most similar word that it has instead. */
function hasOtherAttachedArticle(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const findArticle = (word: string) => lexicon.attachedArticlePattern.exec(word)?.[0];
  const { missing, added } = listDifferences(expected.words, response.words);
  return added.length > 0 && missing.some((word) => findArticle(word) !== findArticle(closest(word, added)));
}

export function hasOtherArticle(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  return hasOtherArticleWord(expected, response, lexicon) || hasOtherAttachedArticle(expected, response, lexicon);
}
