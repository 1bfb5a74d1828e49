import { hasOtherNumberForm } from './isExactMatch';
import { hasReplacement, isSameSequence } from './listDifferences';
import { isSimilarText } from './similarity';
import type { Lexicon } from '../lexicon/getLexicon';
import { listLeadingNumberWords } from '../quantities/readNumber';
import { isNumberToken } from '../quantities/readTokens';
import type { NormalizedText } from '../text/normalizeText';

const NUMBER_SIGN_OR_UNIT_PATTERN = /[\d+−±×/=≠≈<>≤≥^√%‰°$€£¥₹₩¢#♯♭]|^(?:[kdcmμ][glm]|h|min)$/;
const SINGLE_LETTER_PATTERN = /^[a-zα-ωа-я]$/;

function listQuantityValues({ values }: NormalizedText): string[] {
  return values.filter((value) => NUMBER_SIGN_OR_UNIT_PATTERN.test(value));
}

function countOrdinals({ tokens }: NormalizedText): number {
  return tokens.filter((token) => token.kind === 'ordinal').length;
}

function hasOtherOrdinal(expected: NormalizedText, response: NormalizedText): boolean {
  const isAmbiguous = [...expected.tokens, ...response.tokens].some((token) => token.kind === 'number');
  return !isAmbiguous && countOrdinals(expected) !== countOrdinals(response);
}

/** Lists what each number counts. This covers the units that no table has: days, drops, millimoles. */
function listCountedWords({ tokens }: NormalizedText, { articles }: Lexicon): string[] {
  return tokens.flatMap((token, index) =>
    isNumberToken(token) && !articles.has(token.spelling ?? '') ? (tokens[index + 1]?.value ?? '') : [],
  );
}

function hasOtherCountedWord(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const expectedWords = listCountedWords(expected, lexicon);
  const responseWords = listCountedWords(response, lexicon);
  const hasNoCounterpart = (word: string, { tokens }: NormalizedText) =>
    word !== '' && !tokens.some((token) => isSimilarText(word, token.value));
  if (expectedWords.length !== responseWords.length) {
    return (
      expectedWords.some((word) => hasNoCounterpart(word, response)) ||
      responseWords.some((word) => hasNoCounterpart(word, expected))
    );
  }
  return expectedWords.some(
    (word, index) => word !== responseWords[index] && !isSimilarText(word, responseWords[index] ?? ''),
  );
}

/** Lists the numbers that begin a longer word, as in "Dreibettzimmer" or an inflected form that no table has. */
function listBoundNumbers({ tokens }: NormalizedText, { quantityTerms }: Lexicon): string[] {
  return tokens
    .filter((token) => token.kind === 'word')
    .flatMap((token) => listLeadingNumberWords(token.value, quantityTerms).slice(0, 1));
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
    hasOtherNumberForm(expected, response) ||
    hasOtherOrdinal(expected, response) ||
    hasOtherCountedWord(expected, response, lexicon) ||
    hasReplacement(listBoundNumbers(expected, lexicon), listBoundNumbers(response, lexicon)) ||
    hasOtherLetter(expected, response)
  );
}
