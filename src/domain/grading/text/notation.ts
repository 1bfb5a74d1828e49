import type { ReplacementRules } from '../languages/languageRules';

import { applyRules } from './foldText';

const NOTATION_RULES: ReplacementRules = {
  dash: [/[‐-—－]/g, '-'],
  exponent: [/(?<=\d)[⁻⁰¹²³⁴-⁹]+/g, '^$&'],
  vulgarFraction: [/[¼-¾⅐-⅞]/g, ' $&'],
  degreeLookalike: [/[º˚](?= ?[CF]\b)/g, '°'],
  // "AB-" and "Cl-", but not the first hyphen of "T- and B-cells".
  trailingMinus: [/(?<=\b[A-Z0][A-Za-z]?)-(?=$|[\s.,;!?)])(?! \S+ \S+-\S)/g, '−'],
  // "a - b" and "2-(x)", but not "x-ray".
  subtraction: [/(?<=\d ?|\) ?|(?:^|[\d\s(=+])[A-Za-z] ?)-(?= ?(?:\(|[A-Za-z](?:$|[\s)=+])))/g, '−'],
  // Other letters after a hyphen are more likely an ending: "-e".
  negatedVariable: [/(?<=^|[=(] ?)-(?=[bxyz]\b)/g, '−'],
  // "-5" and "2-3", but not "COVID-19".
  minusOrRange: [/(?<![A-Za-zÀ-ת])-(?= ?[$€£.,]?\d)|(?<=\d ?)[~〜～](?= ?\d)/g, '−'],
  multiplication: [/(?<=\d ?)x(?= |\d|$)|(?<=[\d)] ?|\b[A-Za-z] ?)[*·](?= ?[\w(])| \* /g, '×'],
};

/** Matches I to LXXXIX. A single letter at the start, or a lowercase "vi", is more likely a word. */
const ROMAN_NUMERAL_PATTERN = /(?:(?<=^| )[IVXL]{2,}|(?<= )[IVX]|(?<= )x*v?iii?)(?=(?:e|er|ème)?(?:$|[ .,;:!?]))/g;
const ROMAN_ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const ROMAN_NUMERALS = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX'].flatMap((tens) =>
  ROMAN_ONES.map((ones) => tens + ones),
);

/** Protects what folding would lose: "10²" would become "102", and a minus sign would pass for a hyphen. */
export function markNotation(text: string): string {
  return applyRules(text, NOTATION_RULES);
}

/** Writes "Henry VIII" as "Henry 8.", where the period allows both a cardinal and an ordinal reading. */
export function convertRomanNumerals(text: string): string {
  return text.replace(ROMAN_NUMERAL_PATTERN, (numeral) => {
    const value = ROMAN_NUMERALS.indexOf(numeral.toUpperCase());
    return value > 0 ? `${value}.` : numeral;
  });
}
