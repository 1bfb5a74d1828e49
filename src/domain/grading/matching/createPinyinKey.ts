import { getPinyinByCharacter } from '../lexicon/generatedTables';
import { createKey } from '../text/splitWords';

/** Returns the pinyin of `characters` with its tone marks. */
export function createPinyinKey(characters: string[]): string {
  const pinyinByCharacter = getPinyinByCharacter();
  return createKey(characters.map((character) => pinyinByCharacter.get(character)?.[0] ?? character));
}
