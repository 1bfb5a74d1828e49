/** Schema 18 separates the levels of a deck name with U+001F, and every other format with "::". */
const DECK_LEVEL_SEPARATOR_PATTERN = /::|\u001f/;
const DEFAULT_DECK_NAME = 'Default';

/** Returns the name of the innermost deck that contains all of `deckNames`. */
export function findCommonDeckName(deckNames: string[]): string | undefined {
  const [firstPath = [], ...otherPaths] = [...new Set(deckNames)].map((name) =>
    name.split(DECK_LEVEL_SEPARATOR_PATTERN),
  );
  let commonName: string | undefined;
  for (const [level, name] of firstPath.entries()) {
    if (otherPaths.some((path) => path[level] !== name)) break;
    commonName = name;
  }
  return commonName === DEFAULT_DECK_NAME ? undefined : commonName;
}
