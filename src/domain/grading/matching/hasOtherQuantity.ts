import { UNIT_SYMBOL_PATTERN } from '../languages/sharedRules';
import type { Lexicon } from '../lexicon/getLexicon';
import { listBoundNumbers } from '../quantities/listBoundNumbers';
import type { NormalizedText } from '../text/normalizeText';

import { hasOtherSpokenForm } from './hasOtherSpokenForm';
import { hasReplacement, isSameSequence, listDifferences } from './listDifferences';
import { isSimilarText } from './similarity';

/** Excludes "&", "." and "~", which stand for the everyday words "and", "point" and "to". */
const DIGIT_OR_SIGN_PATTERN = /[^\p{L}\p{M}&.~:]/u;
const LEADING_DIGIT_PATTERN = /^\d/;
const CLOCK_TIME_PATTERN = /\d+:\d+/g;
const SINGLE_LETTER_PATTERN = /^[a-zα-ωа-я]$/;
const NUMBER_CONTEXT_OFFSETS = [-2, -1, 1, 2, 3];

function listQuantityValues({ values }: NormalizedText): string[] {
  return values.filter((value) => DIGIT_OR_SIGN_PATTERN.test(value) || UNIT_SYMBOL_PATTERN.test(value));
}

function listClockTimes({ valueKeys }: NormalizedText): string[] {
  return [...new Set(valueKeys.join(' ').match(CLOCK_TIME_PATTERN))];
}

function countOrdinals({ tokens }: NormalizedText): number {
  return tokens.filter((token) => token.kind === 'ordinal').length;
}

function hasOtherOrdinal(expected: NormalizedText, response: NormalizedText): boolean {
  const isAmbiguous = [...expected.tokens, ...response.tokens].some((token) => token.kind === 'number');
  return !isAmbiguous && countOrdinals(expected) !== countOrdinals(response);
}

/** Lists the values around each number, or none for a "1" that can be an article. */
function listNumberContexts({ tokens, values }: NormalizedText, { articles }: Lexicon): string[][] {
  const hasIndefiniteArticle = tokens.some((token) => token.kind === 'cardinal' && articles.has(token.spelling ?? ''));
  const numberIndexes = values.flatMap((value, index) => (LEADING_DIGIT_PATTERN.test(value) ? index : []));
  return numberIndexes.map((index) => {
    const isArticle = hasIndefiniteArticle && values[index] === '1';
    return isArticle ? [] : NUMBER_CONTEXT_OFFSETS.map((offset) => values[index + offset] ?? '');
  });
}

/** The words around a number state its unit or limit, also where no table has them: "at most 20 drops per dose". */
function hasOtherNumberContext(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const responseContexts = listNumberContexts(response, lexicon);
  return listNumberContexts(expected, lexicon).some((context, numberIndex) =>
    context.some((word, wordIndex) => {
      const responseWord = responseContexts[numberIndex]?.[wordIndex];
      return responseWord !== undefined && word !== responseWord && !isSimilarText(word, responseWord);
    }),
  );
}

function hasOtherBoundNumber(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const listPlainWords = ({ tokens }: NormalizedText) =>
    tokens.filter((token) => token.kind === 'word').map((token) => token.value);
  const listNumbers = (words: string[]) => words.flatMap((word) => listBoundNumbers(word, lexicon.quantityTerms));
  const listMultiples = (words: string[]) => words.join(' ').match(lexicon.multiplePattern) ?? [];
  const { missing, added } = listDifferences(listPlainWords(expected), listPlainWords(response));
  const missingNumbers = listNumbers(missing);
  const addedNumbers = listNumbers(added);
  return (
    (missingNumbers.length > 0 && addedNumbers.length > 0 && !isSameSequence(missingNumbers, addedNumbers)) ||
    !isSameSequence(listMultiples(missing), listMultiples(added))
  );
}

/** A single letter names a kind, as a number does: "hepatitis A" is neither "hepatitis C" nor "hepatitis". */
function hasOtherLetter(expected: NormalizedText, response: NormalizedText): boolean {
  const listLetters = (values: string[]) => values.filter((value) => SINGLE_LETTER_PATTERN.test(value));
  return (
    hasReplacement(listLetters(expected.values), listLetters(response.values)) ||
    !isSameSequence(listLetters(expected.values.slice(-1)), listLetters(response.values.slice(-1)))
  );
}

/** Returns true if two similar texts differ in a number, a sign or a unit. */
export function hasOtherQuantity(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  return (
    !isSameSequence(listQuantityValues(expected), listQuantityValues(response)) ||
    !isSameSequence(listClockTimes(expected), listClockTimes(response)) ||
    hasOtherSpokenForm(expected, response, lexicon) ||
    hasOtherOrdinal(expected, response) ||
    hasOtherNumberContext(expected, response, lexicon) ||
    hasOtherBoundNumber(expected, response, lexicon) ||
    hasOtherLetter(expected, response)
  );
}
