import type { QuantityTerms } from '../lexicon/quantityTerms';

const MAX_STEM_LENGTH = 24;
/** A stem of two letters occurs inside many words by chance, so it counts only after at most one letter. */
const MAX_SHORT_STEM_OFFSET = 1;

function findLongestStem(word: string, offset: number, terms: QuantityTerms): string | undefined {
  const minLength = offset <= MAX_SHORT_STEM_OFFSET ? 2 : 3;
  for (let length = Math.min(word.length - offset, MAX_STEM_LENGTH); length >= minLength; length -= 1) {
    const stem = word.slice(offset, offset + length);
    if (terms.valuesByNumberStem.has(stem)) return stem;
  }
  return undefined;
}

/** Lists the values of the numbers inside `word`: in "Dreibettzimmer", or in an inflected form that no table has. */
export function listBoundNumbers(word: string, terms: QuantityTerms): string[] {
  const values = [];
  let offset = 0;
  while (offset < word.length) {
    const stem = findLongestStem(word, offset, terms);
    if (stem) values.push(String(terms.valuesByNumberStem.get(stem)));
    offset += stem?.length ?? 1;
  }
  return values;
}
