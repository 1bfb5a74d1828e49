const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_CODE_OFFSET = 0x60;

/** In the table of readings, ends a reading that applies only before an inflectional ending. */
export const STEM_MARKER = '-';

/** In the table of readings, ends a reading that applies only in a compound. */
export const AFFIX_MARKER = '+';

export function convertToHiragana(text: string): string {
  return text.replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_CODE_OFFSET));
}
