import type { Lexicon } from '../lexicon/getLexicon';
import { isNumberToken, type Token } from '../quantities/readTokens';
import type { NormalizedText } from '../text/normalizeText';

import { hasReplacement } from './listDifferences';

/** Up to this value, two spellings of a number differ in gender or case, as "un" and "une" do. */
const MAX_INFLECTED_NUMBER = 10;

/** Symbols that `formatQuantities` writes alike: a range and a subtraction, the peso and the dollar. */
const HOMOGRAPH_SYMBOL_GROUPS = [
  ['~', '−'],
  ['₱', '$'],
];

function isOtherNumberForm(expected: Token, response: Token, isInPhrase: boolean): boolean {
  if (expected.spelling !== null && response.spelling !== null) {
    const isInflected = expected.kind === 'ordinal' || Number(expected.value) <= MAX_INFLECTED_NUMBER;
    return expected.kind !== response.kind || (isInflected && expected.spelling !== response.spelling);
  }
  if (expected.kind === response.kind || expected.kind === 'number' || response.kind === 'number') return false;
  // In a phrase, plain digits can be read as an ordinal: "July 4".
  const cardinal = expected.kind === 'cardinal' ? expected : response;
  return !isInPhrase || cardinal.spelling !== null;
}

/** Returns true if a number of the same value has another form: "un" and "une", or "ten" and "tenth". */
function hasOtherNumberForm(expected: NormalizedText, response: NormalizedText): boolean {
  const responseNumbers = response.tokens.filter(isNumberToken);
  return expected.tokens.filter(isNumberToken).some((token, index) => {
    const responseToken = responseNumbers[index];
    return responseToken?.value === token.value && isOtherNumberForm(token, responseToken, expected.tokens.length > 1);
  });
}

function listSpelledSymbols({ tokens }: NormalizedText, symbols: string[]): string[] {
  return tokens.filter(({ kind, value }) => kind === 'symbol' && symbols.includes(value)).map(({ value }) => value);
}

/** Both "five to three" and "five minus three" equal "5-3", but not each other. */
function hasOtherHomographSymbol(expected: NormalizedText, response: NormalizedText): boolean {
  return HOMOGRAPH_SYMBOL_GROUPS.some((symbols) =>
    hasReplacement(listSpelledSymbols(expected, symbols), listSpelledSymbols(response, symbols)),
  );
}

/** "eine Million" and "ein Million" have the same value, but not the same article. */
function hasOtherArticleInNumber(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  const isNumberArticle = (word: string) => lexicon.articles.has(word) && lexicon.quantityTerms.numberWords.has(word);
  return hasReplacement(expected.words.filter(isNumberArticle), response.words.filter(isNumberArticle));
}

/** Returns true if two texts spell out the same values with words that differ in meaning. */
export function hasOtherSpokenForm(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  return (
    hasOtherNumberForm(expected, response) ||
    hasOtherArticleInNumber(expected, response, lexicon) ||
    hasOtherHomographSymbol(expected, response)
  );
}
