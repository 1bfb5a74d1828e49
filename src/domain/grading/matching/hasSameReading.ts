import { getReadingsByKanji } from '../lexicon/generatedTables';
import { AFFIX_MARKER, STEM_MARKER } from '../text/kana';

const LEADING_KANJI_PATTERN = /^[々一-鿿]/;
const COMPOUND_PATTERN = /.[々一-鿿]/;
const LEADING_KANA_PATTERN = /^[ぁ-ゖ]/;
const SHORT_INTEGER_PATTERN = /(?<![\d.])(?:0|[1-9]\d{0,4})(?![\d.])/g;
const MAX_HEADWORD_LENGTH = 8;
/** Bounds the search for long text whose kanji all have many readings. */
const MAX_STATE_COUNT = 4000;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_SCALES = ['', '十', '百', '千', '万'];
const SILENT_ONE_PATTERN = /一(?=[十百千])/g;

function convertToKanjiNumeral(digits: string): string {
  if (digits === '0') return '零';
  return [...digits]
    .map((digit, index) =>
      digit === '0' ? '' : KANJI_DIGITS.charAt(Number(digit)) + KANJI_SCALES[digits.length - 1 - index],
    )
    .join('')
    .replace(SILENT_ONE_PATTERN, '');
}

/** Returns the kana of `reading`, or null if its marker rules it out before `rest`. */
function resolveReading(reading: string, rest: string, hasCompound: boolean): string | null {
  if (reading.endsWith(STEM_MARKER)) return LEADING_KANA_PATTERN.test(rest) ? reading.slice(0, -1) : null;
  if (reading.endsWith(AFFIX_MARKER)) return hasCompound ? reading.slice(0, -1) : null;
  return reading;
}

/** Lists `suffix`, the unread end of `wholeText`, with each reading of each dictionary word that it begins with. */
function expandLeadingKanji(suffix: string, wholeText: string): string[] {
  const hasCompound = COMPOUND_PATTERN.test(wholeText);
  const expansions = [];
  for (let length = Math.min(suffix.length, MAX_HEADWORD_LENGTH); length > 0; length -= 1) {
    const rest = suffix.slice(length);
    for (const reading of getReadingsByKanji().get(suffix.slice(0, length)) ?? []) {
      const kana = resolveReading(reading, rest, hasCompound);
      if (kana !== null) expansions.push(kana + rest);
    }
  }
  return expansions;
}

/** Returns true if two folded Japanese texts without spaces can be read as the same kana. */
export function hasSameReading(expectedKey: string, responseKey: string): boolean {
  const expectedText = expectedKey.replace(SHORT_INTEGER_PATTERN, convertToKanjiNumeral);
  const responseText = responseKey.replace(SHORT_INTEGER_PATTERN, convertToKanjiNumeral);
  const visitedStates = new Set<string>();

  function matchSuffixes(expected: string, response: string): boolean {
    if (expected === response) return true;
    const state = `${expected} ${response}`;
    if (expected === '' || response === '' || visitedStates.has(state)) return false;
    if (visitedStates.size >= MAX_STATE_COUNT) return false;
    visitedStates.add(state);
    if (expected[0] === response[0] && matchSuffixes(expected.slice(1), response.slice(1))) return true;
    if (LEADING_KANJI_PATTERN.test(expected)) {
      return expandLeadingKanji(expected, expectedText).some((expansion) => matchSuffixes(expansion, response));
    }
    return (
      LEADING_KANJI_PATTERN.test(response) &&
      expandLeadingKanji(response, responseText).some((expansion) => matchSuffixes(expected, expansion))
    );
  }

  return matchSuffixes(expectedText, responseText);
}
