import type { Lexicon } from '../lexicon/getLexicon';
import { listBoundNumbers } from '../quantities/listBoundNumbers';
import { isNumberToken } from '../quantities/readTokens';
import type { NormalizedText } from '../text/normalizeText';

import { hasOtherNumberForm } from './isExactMatch';
import { hasReplacement, isSameSequence, listDifferences } from './listDifferences';
import { isSimilarText } from './similarity';

const NUMBER_SIGN_OR_UNIT_PATTERN = /[\d+−±×/=≠≈<>≤≥^√%‰°$€£¥₹₩₽₺₪₴¢#♯♭]|^(?:[kdcmμ][glm]|h|min)$/;
const CLOCK_TIME_PATTERN = /\d+:\d+/g;
const SINGLE_LETTER_PATTERN = /^[a-zα-ωа-я]$/;

function listQuantityValues({ values }: NormalizedText): string[] {
  return values.filter((value) => NUMBER_SIGN_OR_UNIT_PATTERN.test(value));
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

/**
 * Lists the word after each number, or null if the number is an article. This covers the units that no table has:
 * days, drops, megabytes.
 */
function listCountedWords({ tokens }: NormalizedText, { articles }: Lexicon): (string | null)[] {
  return tokens.flatMap((token, index) => {
    if (!isNumberToken(token)) return [];
    return articles.has(token.spelling ?? '') ? null : (tokens[index + 1]?.value ?? '');
  });
}

function hasOtherCountedWord(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const responseWords = listCountedWords(response, lexicon);
  return listCountedWords(expected, lexicon).some((word, index) => {
    const responseWord = responseWords[index] ?? null;
    return word !== null && responseWord !== null && word !== responseWord && !isSimilarText(word, responseWord);
  });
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
    hasOtherNumberForm(expected, response) ||
    hasOtherOrdinal(expected, response) ||
    hasOtherCountedWord(expected, response, lexicon) ||
    hasOtherBoundNumber(expected, response, lexicon) ||
    hasOtherLetter(expected, response)
  );
}
