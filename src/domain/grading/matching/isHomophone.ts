import { UNIT_SYMBOL_PATTERN } from '../languages/sharedRules';
import { getPronunciationsByEnglishWord } from '../lexicon/generatedTables';
import type { Lexicon } from '../lexicon/getLexicon';
import { isNumberToken } from '../quantities/readTokens';
import { applyRules } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';
import { createKey } from '../text/splitWords';

import { createPinyinKey } from './createPinyinKey';
import { hasSameReading } from './hasSameReading';
import { hasReplacement } from './listDifferences';

const CONSONANTS_ONLY_PATTERN = /^[bcdfghjklmnpqrstvwxz]+$/;
const SMALL_INTEGER_PATTERN = /^(?:\d\d?|100)\.?$/;

/** Spells out the small numbers, because a recognizer writes "8" for "ate" and "20" for "vin". */
function listSpokenWords({ writtenWords }: NormalizedText, { quantityTerms }: Lexicon): string[] {
  return writtenWords.map((word) => {
    if (!SMALL_INTEGER_PATTERN.test(word)) return word;
    return quantityTerms.cardinalsByValue.get(Number(word)) ?? word;
  });
}

function isEnglishHomophone(expectedWords: string[], responseWords: string[]): boolean {
  if (expectedWords.length !== responseWords.length) return false;
  const pronunciationsByWord = getPronunciationsByEnglishWord();
  return expectedWords.every((expectedWord, index) => {
    const responseWord = responseWords[index] ?? '';
    const responsePronunciations = pronunciationsByWord.get(responseWord) ?? [];
    return (
      expectedWord === responseWord ||
      responsePronunciations.some((pronunciation) => pronunciationsByWord.get(expectedWord)?.includes(pronunciation))
    );
  });
}

/** An abbreviation is not pronounced as it is spelled: the French rules would make "cm" a homophone of "km". */
function isAbbreviation(word: string): boolean {
  return UNIT_SYMBOL_PATTERN.test(word) || CONSONANTS_ONLY_PATTERN.test(word);
}

function createPronunciationKey(words: string[], { languageCode, rules }: Lexicon): string {
  if (languageCode === 'zh') return createPinyinKey(words);
  return createKey(words.map((word) => (isAbbreviation(word) ? word : applyRules(word, rules.pronunciationRules))));
}

function listNumbers({ tokens }: NormalizedText): string[] {
  return tokens.filter(isNumberToken).map((token) => token.value);
}

/** Two different numbers never count as homophones, whatever reading the tables allow. */
function hasOtherNumbers(expected: NormalizedText, response: NormalizedText): boolean {
  return hasReplacement(listNumbers(expected), listNumbers(response));
}

/** Returns true if the texts sound the same, so that no recognizer could tell them apart. */
export function isHomophone(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  if (expected.writtenWords.length === 0 || hasOtherNumbers(expected, response)) return false;
  if (lexicon.languageCode === 'ja') return hasSameReading(expected.writtenKey, response.writtenKey);

  const expectedWords = listSpokenWords(expected, lexicon);
  const responseWords = listSpokenWords(response, lexicon);
  if (lexicon.languageCode === 'en') return isEnglishHomophone(expectedWords, responseWords);
  const expectedKey = createPronunciationKey(expectedWords, lexicon);
  return expectedKey !== '' && expectedKey === createPronunciationKey(responseWords, lexicon);
}
