import type { PairDraft } from '../domain/lists/pair';

// With the `u` flag, Babel would rewrite this to a pattern that also consumes the preceding character.
const NUL_OR_LONE_SURROGATE_PATTERN = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Replaces the characters that do not survive a round trip through SQLite: a NUL cuts the text off, and a lone
 * surrogate returns as three characters. Either could make a backup fail the length limits of its own restore.
 */
export function createStorableText(text: string): string {
  return text.replace(NUL_OR_LONE_SURROGATE_PATTERN, REPLACEMENT_CHARACTER);
}

export function createStorablePair({ a, b, note }: PairDraft): PairDraft {
  return { a: createStorableText(a), b: createStorableText(b), note: note && createStorableText(note) };
}
