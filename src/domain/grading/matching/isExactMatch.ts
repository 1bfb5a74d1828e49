import type { Lexicon } from '../lexicon/getLexicon';
import { isNumberToken, type Token } from '../quantities/readTokens';
import { removeMarks } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';

/** Up to this value, two spellings of a number differ in gender or case, as "un" and "une" do. */
const MAX_INFLECTED_NUMBER = 10;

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
export function hasOtherNumberForm(expected: NormalizedText, response: NormalizedText): boolean {
  const responseNumbers = response.tokens.filter(isNumberToken);
  return expected.tokens.filter(isNumberToken).some((token, index) => {
    const responseToken = responseNumbers[index];
    return responseToken?.value === token.value && isOtherNumberForm(token, responseToken, expected.tokens.length > 1);
  });
}

/** Without a number, two names of one symbol are different words: "minus" and "negative", or "hour" and "hours". */
function hasOtherSymbolName(expected: NormalizedText, response: NormalizedText): boolean {
  if (expected.tokens.some(isNumberToken)) return false;
  return expected.tokens.some(({ spelling }, index) => {
    const responseSpelling = response.tokens[index]?.spelling ?? null;
    return spelling !== null && responseSpelling !== null && spelling !== responseSpelling;
  });
}

function isEqualInCapitals(expected: NormalizedText, response: NormalizedText): boolean {
  const isInCapitals = [expected.text, response.text].some((text) => text === text.toUpperCase());
  return isInCapitals && removeMarks(expected.writtenKey) === removeMarks(response.writtenKey);
}

/** Returns true if both texts are the same words, however the numbers, units and contractions are written. */
export function isExactMatch(expected: NormalizedText, response: NormalizedText, lexicon: Lexicon): boolean {
  if (expected.writtenKey === response.writtenKey) return true;
  if (lexicon.rules.hasUnmarkedCapitals && isEqualInCapitals(expected, response)) return true;
  return (
    expected.valueKeys.some((key) => response.valueKeys.includes(key)) &&
    !hasOtherNumberForm(expected, response) &&
    !hasOtherSymbolName(expected, response)
  );
}
