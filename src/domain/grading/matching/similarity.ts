import { distance } from 'fastest-levenshtein';

const MIN_SIMILARITY_PERCENT = 80;

/** Returns true if 1 − edit distance ÷ longer length is at least 0.8. Integers keep the boundary exact. */
export function isSimilarText(first: string, second: string): boolean {
  const maxLength = Math.max(first.length, second.length);
  return maxLength > 0 && 100 * (maxLength - distance(first, second)) >= MIN_SIMILARITY_PERCENT * maxLength;
}
