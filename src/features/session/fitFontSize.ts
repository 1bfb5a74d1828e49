const FONT_SIZE_STEPS = [
  { maxLength: 24, fontSize: 44 },
  { maxLength: 48, fontSize: 34 },
  { maxLength: 90, fontSize: 27 },
  { maxLength: 140, fontSize: 22 },
];
const MIN_FONT_SIZE = 19;

/** The average width of a Literata letter, as a fraction of the font size. */
const LETTER_WIDTH_EM = 0.58;

/** The scripts that break lines only between words. */
const UNBREAKABLE_WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Malayalam}]+/gu;

/** Returns the largest font size at which `text` stays on a few lines and its longest word fits in `width`. */
export function fitFontSize(text: string, width: number): number {
  const lengthFontSize = FONT_SIZE_STEPS.find(({ maxLength }) => text.length <= maxLength)?.fontSize ?? MIN_FONT_SIZE;
  const longestWordLength = Math.max(1, ...(text.match(UNBREAKABLE_WORD_PATTERN) ?? []).map((word) => word.length));
  const wordFontSize = Math.floor(width / (longestWordLength * LETTER_WIDTH_EM));
  return Math.max(MIN_FONT_SIZE, Math.min(lengthFontSize, wordFontSize));
}
