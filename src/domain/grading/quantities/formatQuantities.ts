import type { ReplacementRule } from '../languages/languageRules';
import { applyRules } from '../text/foldText';

/** A fraction that ends in 000 includes a scale word: "one point five million" is not 1.5000000. */
const SPOKEN_DECIMAL_PATTERN = /\d \.(?: \d+\b(?<!000)(?! \/))+/g;
const MIXED_HALF_PATTERN = /(?<![\d.])(\d+) (?:& (?:1 )?\/2|(?:& )?1 \/ ?2)\b/g;
const BARE_FRACTION_PATTERN = /(?<!\d )\/\d/g;
const RANGE_PATTERN = /(?<=\d )~(?= \d)/g;
const UNIT_BEFORE_NUMBER_PATTERN = /(?<!\d )([$€£¥₹₩%]) ([\d.]+)/g;
const MONEY_WITH_CENTS_PATTERN = /(?<![\d.])(\d+) ([$€£]) (?:& )?(\d\d?)(?: ¢|$)/g;
const LEADING_ZERO_PATTERN = /(?<![\d.])0(?=\d\b)/g;
const TRAILING_ZEROS_PATTERN = /(?<=\d)\.0+\b|(?<=\.\d*[1-9])0+\b/g;
const DIGIT_PATTERN = /\d/;

const PHRASE_RULES: ReplacementRule[] = [
  [MIXED_HALF_PATTERN, '$1.5'],
  [BARE_FRACTION_PATTERN, '1 $&'],
  [RANGE_PATTERN, '−'],
  [UNIT_BEFORE_NUMBER_PATTERN, '$2 $1'],
];

function formatMoney(_: string, wholeAmount: string, currency: string, cents: string): string {
  return `${wholeAmount}.${cents.padStart(2, '0')} ${currency}`;
}

/**
 * Gives each quantity of several tokens one form: "2 . 5", "2 & /2" and "2.50" all become "2.5".
 * `tokenText` holds token values joined by spaces.
 */
export function formatQuantities(tokenText: string): string[] {
  if (!DIGIT_PATTERN.test(tokenText)) return tokenText.split(' ');
  const decimalText = tokenText.replace(SPOKEN_DECIMAL_PATTERN, (decimal) => decimal.replaceAll(' ', ''));
  return applyRules(decimalText, PHRASE_RULES)
    .replace(MONEY_WITH_CENTS_PATTERN, formatMoney)
    .replace(LEADING_ZERO_PATTERN, '')
    .replace(TRAILING_ZEROS_PATTERN, '')
    .split(' ');
}
