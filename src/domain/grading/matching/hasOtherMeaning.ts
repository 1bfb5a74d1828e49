import type { Lexicon } from '../lexicon/getLexicon';
import { removeMarks } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';
import { joinWords } from '../text/splitWords';

import { createPinyinKey } from './createPinyinKey';
import { hasOtherArticle } from './hasOtherArticle';
import { hasOtherQuantity } from './hasOtherQuantity';
import { hasReplacement, isSameSequence, listDifferences } from './listDifferences';

function hasOtherNegation(expectedText: string, responseText: string, { negationPattern }: Lexicon): boolean {
  return !isSameSequence(expectedText.match(negationPattern) ?? [], responseText.match(negationPattern) ?? []);
}

/** Returns true if the same words have their negation at another position: "can eat but cannot drink". */
function hasMovedNegation(expectedText: string, responseText: string, { negationPattern }: Lexicon): boolean {
  const splitAtNegations = (text: string) => text.split(negationPattern).map((part) => part.replaceAll(' ', ''));
  const expectedParts = splitAtNegations(expectedText);
  const responseParts = splitAtNegations(responseText);
  return expectedParts.join('') === responseParts.join('') && !isSameSequence(expectedParts, responseParts);
}

function hasOpposite(expectedText: string, responseText: string, { oppositePatterns }: Lexicon): boolean {
  return oppositePatterns.some((pattern) =>
    hasReplacement(expectedText.match(pattern) ?? [], responseText.match(pattern) ?? []),
  );
}

/** A recognizer writes only real words, so a word with another accent, tone or length is another word. */
function hasOtherMark(expected: NormalizedText, response: NormalizedText, { languageCode }: Lexicon): boolean {
  if (languageCode === 'zh') {
    return removeMarks(createPinyinKey(expected.writtenWords)) === removeMarks(createPinyinKey(response.writtenWords));
  }
  const { missing, added } = listDifferences(expected.words, response.words);
  const unmarkedWords = added.map(removeMarks);
  return (
    missing.some((word) => unmarkedWords.includes(removeMarks(word))) ||
    removeMarks(expected.writtenKey) === removeMarks(response.writtenKey)
  );
}

/** Returns true if two similar texts differ in a way that changes the meaning. */
export function hasOtherMeaning(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const expectedText = joinWords(expected.words);
  const responseText = joinWords(response.words);
  return (
    hasOtherQuantity(expected, response, lexicon) ||
    hasOtherNegation(expectedText, responseText, lexicon) ||
    hasMovedNegation(expectedText, responseText, lexicon) ||
    hasOtherArticle(expected, response, lexicon) ||
    hasOpposite(expectedText, responseText, lexicon) ||
    hasOtherMark(expected, response, lexicon)
  );
}
