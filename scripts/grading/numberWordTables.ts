import { LANGUAGE_CODES, type LanguageCode } from '../../src/domain/languages/languages';

import { readRuleSets, spellNumber } from './spellNumber';
import { formatRows } from './tableRows';

type Entry = readonly [value: number, word: string];
type Speller = (value: number) => string[];

const SERBO_CROATIAN_LOCALES = ['bs', 'hr', 'sr-Latn'];
/** Lists the languages whose CLDR locale is not their code. CLDR has no rules for Malayalam. */
const LOCALES_BY_LANGUAGE: Partial<Record<LanguageCode, string[]>> = {
  bs: SERBO_CROATIAN_LOCALES,
  fr: ['fr', 'fr-CH'],
  hr: SERBO_CROATIAN_LOCALES,
  ml: [],
  nb: ['no'],
  pt: ['pt', 'pt-PT'],
  sr: SERBO_CROATIAN_LOCALES,
};

const DEFAULT_SCALES = [100, 1e3, 1e6, 1e9];
const EAST_ASIAN_SCALES = [100, 1e3, 1e4, 1e8];
const SCALES_BY_LANGUAGE: Partial<Record<LanguageCode, number[]>> = {
  hi: [100, 1e3, 1e5, 1e7],
  ja: EAST_ASIAN_SCALES,
  ko: EAST_ASIAN_SCALES,
  th: [100, 1e3, 1e4, 1e5, 1e6],
  zh: EAST_ASIAN_SCALES,
};

/** These languages form an ordinal from a cardinal and a separate word, also when they write it with digits. */
const LANGUAGES_WITHOUT_ORDINAL_WORDS: LanguageCode[] = ['fil', 'ja', 'ko', 'th', 'vi', 'zh'];

const CARDINAL_RULE_SET_PATTERN = /^%spellout-(?:numbering$|cardinal)/;
const ORDINAL_RULE_SET_PATTERN = /^%spellout-ordinal/;
const RARE_RULE_SET_PATTERN = /financial|verbose|essive|lative|(?:cardinal|ordinal)(?:-genitive|-partitive)?-plural$/;
const SEPARATOR_PATTERN = /[\s\p{Cf}-]/gu;
const DIGIT_PATTERN = /\d/;
const VALUES_BELOW_100 = Array.from({ length: 100 }, (_, value) => value);
const MULTIPLIERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const LAST_DAY_OF_MONTH = 31;

/** Returns a function that lists each gender and case form of a value, without spaces. */
function createSpeller(language: LanguageCode, ruleSetPattern: RegExp): Speller {
  const sources = (LOCALES_BY_LANGUAGE[language] ?? [language]).flatMap((locale) => {
    const ruleSets = readRuleSets(locale);
    return Object.keys(ruleSets)
      .filter((name) => ruleSetPattern.test(name) && !RARE_RULE_SET_PATTERN.test(name))
      .map((name) => ({ name, ruleSets, locale }));
  });
  return (value) =>
    sources
      .map(({ name, ruleSets, locale }) => spellNumber(value, name, ruleSets, locale).replace(SEPARATOR_PATTERN, ''))
      .filter((word) => word !== '' && !DIGIT_PATTERN.test(word));
}

/** Omits the words that are a word for the tens followed by a word for the ones, because the grader adds those up. */
function listIrregularEntries(value: number, spell: Speller, spellTens: Speller): Entry[] {
  const ones = value % 10;
  const tensWords = value > 20 && ones > 0 ? spellTens(value - ones) : [];
  const regularWords = new Set(tensWords.flatMap((tensWord) => spell(ones).map((onesWord) => tensWord + onesWord)));
  return spell(value)
    .filter((word) => !regularWords.has(word))
    .map((word) => [value, word]);
}

/** Reduces "twohundred" to "hundred" with the value 100. An irregular word such as "quinientos" stays whole. */
function listScaleEntries(scale: number, spell: Speller): Entry[] {
  const multiples = MULTIPLIERS.flatMap((multiplier) => {
    const multiplierWords = spell(multiplier).sort((first, second) => second.length - first.length);
    return spell(multiplier * scale).map((word) => {
      // Several can match: "четыремиллиона" begins with both "четырем" and "четыре".
      const prefixes = multiplierWords.filter((multiplierWord) => word.startsWith(multiplierWord));
      return { multiplier, word, suffixes: prefixes.map((prefix) => word.slice(prefix.length)) };
    });
  });
  return multiples.map(({ multiplier, word, suffixes }) => {
    const otherSuffixes = multiples
      .filter((other) => other.multiplier !== multiplier)
      .flatMap((other) => other.suffixes);
    const scaleWord = suffixes.find((suffix) => multiplier === 1 || otherSuffixes.includes(suffix));
    return scaleWord ? [scale, scaleWord] : [multiplier * scale, word];
  });
}

function createCardinalRows(language: LanguageCode): string[] {
  const spell = createSpeller(language, CARDINAL_RULE_SET_PATTERN);
  const scales = SCALES_BY_LANGUAGE[language] ?? DEFAULT_SCALES;
  return formatRows([
    ...VALUES_BELOW_100.flatMap((value) => listIrregularEntries(value, spell, spell)),
    ...scales.flatMap((scale) => listScaleEntries(scale, spell)),
  ]);
}

function createOrdinalRows(language: LanguageCode): string[] {
  if (LANGUAGES_WITHOUT_ORDINAL_WORDS.includes(language)) return [];
  const spellCardinal = createSpeller(language, CARDINAL_RULE_SET_PATTERN);
  const spell = createSpeller(language, ORDINAL_RULE_SET_PATTERN);
  const spellTens = (value: number) => [...spellCardinal(value), ...spell(value)];
  return formatRows(
    [...VALUES_BELOW_100.slice(1), 100].flatMap((value) =>
      // Dates stay whole, or "twenty-second" would be read as a duration.
      value <= LAST_DAY_OF_MONTH
        ? spell(value).map((word): Entry => [value, word])
        : listIrregularEntries(value, spell, spellTens),
    ),
  );
}

export function createNumberWordTables(): Record<string, { cardinals: string[]; ordinals: string[] }> {
  return Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, { cardinals: createCardinalRows(code), ordinals: createOrdinalRows(code) }]),
  );
}
