import type { Lexicon } from '../lexicon/getLexicon';
import { removeMarks } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';
import { joinWords } from '../text/splitWords';
import { splitTerms } from '../text/termLists';

import { hasOtherQuantity } from './hasOtherQuantity';
import { createPinyinKey } from './isHomophone';
import { hasReplacement, isSameSequence, listDifferences } from './listDifferences';
import { isSimilarText } from './similarity';

function listMatches({ words }: NormalizedText, pattern: RegExp): string[] {
  return joinWords(words).match(pattern) ?? [];
}

function hasOtherNegation(expected: NormalizedText, response: NormalizedText, { negationPattern }: Lexicon): boolean {
  return !isSameSequence(listMatches(expected, negationPattern), listMatches(response, negationPattern));
}

function hasOpposite(expected: NormalizedText, response: NormalizedText, { oppositePatterns }: Lexicon): boolean {
  const expectedText = joinWords(expected.words);
  const responseText = joinWords(response.words);
  return oppositePatterns.some((pattern) =>
    hasReplacement(expectedText.match(pattern) ?? [], responseText.match(pattern) ?? []),
  );
}

/** "ein" and "un" can be written "1", so `hasOtherQuantity` compares the articles that are also numbers. */
function listArticles({ tokens }: NormalizedText, { articles }: Lexicon): string[] {
  return tokens
    .filter((token) => token.kind !== 'cardinal')
    .map((token) => token.spelling ?? token.value)
    .filter((word) => articles.has(word));
}

function hasOtherArticle(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const expectedArticles = listArticles(expected, lexicon);
  const responseArticles = listArticles(response, lexicon);
  if (expectedArticles.length === responseArticles.length) return !isSameSequence(expectedArticles, responseArticles);
  const { missing, added } = listDifferences(expectedArticles, responseArticles);
  return missing.length > 0 && (added.length > 0 || lexicon.rules.hasGenderedArticles === true);
}

function hasOtherArticleSuffix(expected: NormalizedText, response: NormalizedText, { rules }: Lexicon): boolean {
  const suffixes = splitTerms(rules.articleSuffixes);
  const listStems = (word: string) =>
    suffixes.filter((suffix) => word.endsWith(suffix)).map((suffix) => word.slice(0, -suffix.length));
  const { missing, added } = listDifferences(expected.words, response.words);
  const responseStems = [...added, ...added.flatMap(listStems)];
  return missing.flatMap(listStems).some((stem) => responseStems.includes(stem));
}

/** A recognizer writes only real words, so a word with another accent, tone or length is another word. */
function hasOtherMark(expected: NormalizedText, response: NormalizedText, { languageCode }: Lexicon): boolean {
  if (languageCode === 'zh') return removeMarks(createPinyinKey(expected)) === removeMarks(createPinyinKey(response));
  const { missing, added } = listDifferences(expected.words, response.words);
  const unmarkedWords = added.map(removeMarks);
  return (
    missing.some((word) => unmarkedWords.includes(removeMarks(word))) ||
    removeMarks(expected.writtenKey) === removeMarks(response.writtenKey)
  );
}

const MEANING_CHECKS = [
  hasOtherQuantity,
  hasOtherNegation,
  hasOtherArticle,
  hasOtherArticleSuffix,
  hasOpposite,
  hasOtherMark,
];

function hasOtherMeaning(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  return MEANING_CHECKS.some((hasDifference) => hasDifference(expected, response, lexicon));
}

function hasSimilarWords(expected: NormalizedText, response: NormalizedText): boolean {
  const listSpellings = ({ tokens }: NormalizedText) => tokens.flatMap((token) => token.spelling ?? []);
  if (isSimilarText(joinWords(expected.words), joinWords(response.words))) return true;
  // The edit distance between "twenty" and "20" is no mistake.
  return (
    !isSameSequence(listSpellings(expected), listSpellings(response)) &&
    isSimilarText(joinWords(expected.values), joinWords(response.values))
  );
}

function differsOnlyInArticle(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const removeArticles = ({ words }: NormalizedText) => words.filter((word) => !lexicon.articles.has(word));
  return (
    isSameSequence(removeArticles(expected), removeArticles(response)) && hasOtherMeaning(expected, response, lexicon)
  );
}

/** Returns true if `response` has a similarity of 0.8 or more to one of `forms`, and means nothing else. */
export function isSimilarMatch(forms: NormalizedText[], response: NormalizedText, lexicon: Lexicon): boolean {
  return (
    forms.some((form) => hasSimilarWords(form, response) && !hasOtherMeaning(form, response, lexicon)) &&
    // "die Patient" is similar to "die Patientin", but it is "der Patient" with the wrong article.
    !forms.some((form) => differsOnlyInArticle(form, response, lexicon))
  );
}
