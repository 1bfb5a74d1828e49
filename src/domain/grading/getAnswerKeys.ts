import { getLexicon } from './lexicon/getLexicon';
import { parseCardText, type CardTextOptions } from './parseCardText';
import { normalizeText } from './text/normalizeText';
import { createKey } from './text/splitWords';

/**
 * Returns at least one key. Two card texts share a key if they have an accepted form in common, apart from case,
 * punctuation, spacing, contractions and the way that a number is written. Homophones share no key.
 */
export function getAnswerKeys(text: string, options: CardTextOptions): string[] {
  const lexicon = getLexicon(options.language);
  const keys = parseCardText(text, options).acceptedForms.flatMap((form) => {
    const { writtenKey, words, tokens, valueKeys } = normalizeText(form, lexicon);
    // The value alone would make "un livre" equal to "une livre", and "tenth" equal to "ten".
    const isDefinedByValue =
      tokens.some((token) => token.kind === 'cardinal') &&
      !tokens.some((token) => token.kind === 'ordinal' || lexicon.articles.has(token.spelling ?? ''));
    return [writtenKey, createKey(words) || writtenKey, ...(isDefinedByValue ? valueKeys : [])];
  });
  return [...new Set(keys)];
}
