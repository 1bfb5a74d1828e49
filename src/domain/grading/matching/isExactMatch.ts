import type { Lexicon } from '../lexicon/getLexicon';
import { isNumberToken } from '../quantities/readTokens';
import { removeMarks } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';

import { hasOtherSpokenForm } from './hasOtherSpokenForm';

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
    !hasOtherSpokenForm(expected, response, lexicon) &&
    !hasOtherSymbolName(expected, response)
  );
}
