import type { Lexicon } from '../lexicon/getLexicon';
import type { NormalizedText } from '../text/normalizeText';
import { joinWords } from '../text/splitWords';

import { hasOtherMeaning } from './hasOtherMeaning';
import { isSameSequence } from './listDifferences';
import { isSimilarText } from './similarity';

function listSpellings({ tokens }: NormalizedText): string[] {
  return tokens.flatMap((token) => token.spelling ?? []);
}

function hasSimilarWords(expected: NormalizedText, response: NormalizedText): boolean {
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
