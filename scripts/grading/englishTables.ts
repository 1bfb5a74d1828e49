import britishByAmericanSpelling from 'american-british-english-translator/data/american_spellings.json';
import { dictionary } from 'cmu-pronouncing-dictionary';

import { formatRows } from './tableRows';

const VARIANT_NUMBER_PATTERN = /\(\d\)$/;
const PLAIN_WORD_PATTERN = /^[a-z]+(?:'[a-z]+)?$/;
const NON_PRIMARY_STRESS_PATTERN = /[02]/g;
const PRIMARY_STRESS = '1';

/** Returns one row per pronunciation that several words share: an identifier, then the words. */
export function createHomophoneRows(): string[] {
  const wordsByPronunciation = new Map<string, Set<string>>();
  for (const [headword, phonemes] of Object.entries(dictionary)) {
    const word = headword.replace(VARIANT_NUMBER_PATTERN, '');
    // Unstressed variants would make "for" a homophone of "fur".
    if (!PLAIN_WORD_PATTERN.test(word) || !phonemes.includes(PRIMARY_STRESS)) continue;
    const pronunciation = phonemes.replace(NON_PRIMARY_STRESS_PATTERN, '');
    wordsByPronunciation.set(pronunciation, (wordsByPronunciation.get(pronunciation) ?? new Set<string>()).add(word));
  }
  return [...wordsByPronunciation.values()]
    .filter((words) => words.size > 1)
    .map((words, index) => [index.toString(36), ...words].join(' '));
}

export function createAmericanSpellingRows(): string[] {
  const entries = Object.entries(britishByAmericanSpelling);
  return formatRows(entries.filter((spellings) => spellings.every((word) => PLAIN_WORD_PATTERN.test(word))));
}
