import type { QuantityTerms } from '../lexicon/quantityTerms';

const MAX_NUMBER_WORD_LENGTH = 40;

/** Lists the number words that `word` begins with, longest first. */
function listLeadingNumberWords(word: string, terms: QuantityTerms): string[] {
  const numberWords = [];
  for (let length = Math.min(word.length, MAX_NUMBER_WORD_LENGTH); length > 0; length -= 1) {
    const prefix = word.slice(0, length);
    if (terms.numberWords.has(prefix)) numberWords.push(prefix);
  }
  return numberWords;
}

/**
 * Splits a word that consists of number words, with connectors between them and perhaps a unit at the end:
 * "zweihundertundeins" or "dreimal". Returns null for any other word.
 */
export function splitNumberCompound(word: string, terms: QuantityTerms): string[] | null {
  const failedSuffixes = new Set<string>();

  function splitSuffix(suffix: string): string[] | null {
    if (terms.numberWords.has(suffix) || terms.symbolsByName.has(suffix)) return [suffix];
    if (failedSuffixes.has(suffix)) return null;
    const connectors = suffix === word ? [] : [...terms.numberConnectors].filter((term) => suffix.startsWith(term));
    for (const prefix of [...listLeadingNumberWords(suffix, terms), ...connectors]) {
      const rest = suffix.slice(prefix.length);
      const parts = rest.length > 1 ? splitSuffix(rest) : null;
      if (parts) return [prefix, ...parts];
    }
    failedSuffixes.add(suffix);
    return null;
  }

  return splitSuffix(word);
}
