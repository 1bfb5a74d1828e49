import type { ReplacementRules } from '../languages/languageRules';
import { applyRules } from '../text/foldText';

/** Matches the denominator that Russian adds to a decimal: "two whole five tenths". */
const DECIMAL_DENOMINATOR_PATTERN = /(?<= \. \d) 10º|(?<= \. \d\d) 100º/g;
/** Matches "one point five million", whose last two words were read as one number. */
const SCALED_DECIMAL_PATTERN = /(\d+) \. ([1-9])(0{3}|0{6}|0{9})\b/g;
/** Matches the separator of "point five". */
const BARE_DECIMAL_SEPARATOR_PATTERN = /(?<=^|\D )\.(?= \d)/g;
const SPOKEN_DECIMAL_PATTERN = /\d \.(?: \d+\b(?<!000)(?!º| \/))+/g;
const MONEY_WITH_CENTS_PATTERN = /(?<![\d.])(\d+) ([$€£]) (?:& )?(\d\d?)(?: ¢|$)/g;
const DIGIT_PATTERN = /\d/;
const DIGIT_SEQUENCE_OR_YEAR_PATTERN = /\b\d(?: \d\b){2,}|\b(?:1[3-9]|20) [1-9]\d\b/g;

const PHRASE_RULES: ReplacementRules = {
  ordinalDenominator: [/(?<=\d )([3-9]|\d\d+)º/g, '/$1'],
  mixedHalf: [/(?<![\d.])(\d+) (?:& (?:1 )?\/2|(?:& )?1 \/ ?2)\b/g, '$1.5'],
  bareFraction: [/(?<!\d )\/\d/g, '1 $&'],
  range: [/(?<=\d )~(?= \d)/g, '−'],
  pesoSign: [/₱/g, '$$'],
  unitBeforeNumber: [/(?<!\d )([$€£¥₹₩₺₪%]) ([\d.]+)/g, '$2 $1'],
};

const DIGIT_RULES: ReplacementRules = {
  fullHourInPhrase: [/(?<= \d+) : 00\b| : 00(?= )/g, ''],
  leadingZero: [/(?<![\d.])0(?=\d\b)/g, ''],
  trailingZeros: [/(?<=\d)\.0+\b|0(?<=\.\d*[1-9]0)0*\b/g, ''],
  ordinalMark: [/º/g, ''],
};

function formatScaledDecimal(_: string, wholePart: string, tenths: string, scaleZeros: string): string {
  return String(Number(`${wholePart}.${tenths}e${scaleZeros.length}`));
}

function formatMoney(_: string, wholeAmount: string, currency: string, cents: string): string {
  return `${wholeAmount}.${cents.padStart(2, '0')} ${currency}`;
}

/** Gives each quantity in `tokenText` one form: "2 . 5", "2 & /2" and "2.50" all become "2.5". */
export function formatQuantities(tokenText: string): string[] {
  if (!DIGIT_PATTERN.test(tokenText)) return tokenText.split(' ');
  const decimalText = tokenText
    .replace(BARE_DECIMAL_SEPARATOR_PATTERN, '0 .')
    .replace(DECIMAL_DENOMINATOR_PATTERN, '')
    .replace(SCALED_DECIMAL_PATTERN, formatScaledDecimal)
    .replace(SPOKEN_DECIMAL_PATTERN, (decimal) => decimal.replaceAll(' ', ''));
  const phraseText = applyRules(decimalText, PHRASE_RULES).replace(MONEY_WITH_CENTS_PATTERN, formatMoney);
  return applyRules(phraseText, DIGIT_RULES).split(' ');
}

/** Reads "one one two" in `tokenText` as 112, and "nineteen eighty-four" as 1984. */
export function joinDigitSequences(tokenText: string): string {
  return tokenText.replace(DIGIT_SEQUENCE_OR_YEAR_PATTERN, (digits) => digits.replaceAll(' ', ''));
}
