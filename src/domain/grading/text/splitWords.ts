/** Matches a Chinese character, a kana, a Hangul syllable, or a Thai consonant with its vowels and marks. */
const SYLLABLE_PATTERN = /[々ぁ-ゖァ-ヺー㐀-鿿가-힣]|[เ-ไ]?[ก-ฮ][ะ-ฺ็-๎]*/g;
const SYLLABLE_SPACE_PATTERN = /(?<=[々-鿿가-힣ก-๎]) | (?=[々-鿿가-힣ก-๎])/g;
const SPACED_THOUSANDS_PATTERN = /(?<![\d.,:/])[1-9]\d{0,2}(?:[ ']\d{3})+(?!\d)/g;
const NON_DIGIT_PATTERN = /\D/g;
const BARE_DECIMAL_PATTERN = /(?<=^|[\s−])[.,]\d/g;
const DIVISION_PATTERN = /[⁄∕÷]/g;
/** Matches a number, a word with its inner apostrophes, a symbol, or the colon of a time or ratio. */
const TOKEN_PATTERN =
  /\d+(?:[.,]\d+)*[º.]?|[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*|[+−±×/=≠≈<>≤≥^√∞%‰°$€£¥₹₩₽₺₪₴₱¢&#♯♭]|(?<=\d):(?=\d)/gu;

const SEPARATED_DIGITS_PATTERN = /^(\d+[.,][\d.,]*\d)[º.]?$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/;
const PERIOD_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
const DIGIT_SEPARATOR_PATTERN = /[.,]/;

const KEY_SEPARATOR_PATTERN = /(?<!\d) | (?!\d)|'/g;
const NUMBER_PERIOD_PATTERN = /(?<=\d)\.(?= |$)/g;

/** Returns "1500.5" for both "1,500.5" and "1.500,5", and the separate numbers of a date or an enumeration. */
function normalizeDigits(word: string, hasDecimalPoint: boolean): string[] {
  const digits = SEPARATED_DIGITS_PATTERN.exec(word)?.[1];
  if (!digits) return [word];
  const groups = digits.split(DIGIT_SEPARATOR_PATTERN);
  if (groups.length === 2 && digits.includes(hasDecimalPoint ? '.' : ',')) return [groups.join('.')];
  if (COMMA_GROUPED_PATTERN.test(digits)) return [digits.replaceAll(',', '')];
  if (PERIOD_GROUPED_PATTERN.test(digits)) return [digits.replaceAll('.', '').replace(',', '.')];
  return groups.length === 2 ? [groups.join('.')] : groups;
}

/**
 * Splits folded text into words, numbers and symbols, and drops the punctuation. Where spaces are absent or
 * unreliable, each syllable counts as a word.
 */
export function splitWords(foldedText: string, hasDecimalPoint = false): string[] {
  const words = foldedText
    .replace(SPACED_THOUSANDS_PATTERN, (digits) => digits.replace(NON_DIGIT_PATTERN, ''))
    .replace(BARE_DECIMAL_PATTERN, '0$&')
    .replace(DIVISION_PATTERN, '/')
    .replace(SYLLABLE_PATTERN, ' $& ')
    .match(TOKEN_PATTERN);
  return (words ?? []).flatMap((word) => normalizeDigits(word, hasDecimalPoint));
}

/** Joins `words` with single spaces, except between the syllables that `splitWords` separated. */
export function joinWords(words: string[]): string {
  return words.join(' ').replace(NUMBER_PERIOD_PATTERN, '').replace(SYLLABLE_SPACE_PATTERN, '');
}

/** Joins `words` so that spacing makes no difference, except between two numbers: "1 5" is not "15". */
export function createKey(words: string[]): string {
  return words.join(' ').replace(NUMBER_PERIOD_PATTERN, '').replace(KEY_SEPARATOR_PATTERN, '');
}
