/** File systems allow 255 bytes per name, and a code point takes up to 4. */
const MAX_BASE_NAME_CODE_POINTS = 60;
const DEFAULT_BASE_NAME = 'flashcards';

const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}()_-]+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a name that is valid on any recipient's system and needs no escaping in a path. */
export function createShareFileName(listName: string): string {
  const safeName = listName.replace(UNSAFE_CHARACTERS_PATTERN, ' ').trim();
  const baseName = [...safeName].slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim() || DEFAULT_BASE_NAME;
  return WINDOWS_DEVICE_NAME_PATTERN.test(baseName) ? `${baseName}_.json` : `${baseName}.json`;
}
