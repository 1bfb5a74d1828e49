import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';

import { formatRows } from './tableRows';

const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fa5;

const CHARACTERS = Array.from({ length: LAST_CODE_POINT - FIRST_CODE_POINT + 1 }, (_, index) =>
  String.fromCodePoint(FIRST_CODE_POINT + index),
);

const convertToSimplified = Converter({ from: 'tw', to: 'cn' });

export function createSimplifiedCharacterRows(): string[] {
  const entries = CHARACTERS.map((character) => [convertToSimplified(character), character] as const);
  return formatRows(entries.filter(([simplified, traditional]) => simplified !== traditional));
}

/** Returns one row per syllable with its tone mark. A character is listed under its most common reading only. */
export function createPinyinRows(): string[] {
  const simplifiedCharacters = CHARACTERS.filter((character) => convertToSimplified(character) === character);
  const entries = simplifiedCharacters.map((character) => [pinyin(character), character] as const);
  return formatRows(entries.filter(([syllable, character]) => syllable !== character));
}
