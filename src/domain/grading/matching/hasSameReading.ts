import { getReadingsByKanji } from '../lexicon/generatedTables';
import { STEM_MARKER } from '../text/kana';

const LEADING_KANJI_PATTERN = /^[々一-鿿]/;
const LEADING_KANA_PATTERN = /^[ぁ-ゖ]/;
const SHORT_INTEGER_PATTERN = /(?<![\d.])[1-9]\d{0,4}(?![\d.])/g;
const MAX_HEADWORD_LENGTH = 8;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_SCALES = ['', '十', '百', '千', '万'];
const SILENT_ONE_PATTERN = /一(?=[十百千])/g;

function convertToKanjiNumeral(digits: string): string {
  return [...digits]
    .map((digit, index) =>
      digit === '0' ? '' : KANJI_DIGITS.charAt(Number(digit)) + KANJI_SCALES[digits.length - 1 - index],
    )
    .join('')
    .replace(SILENT_ONE_PATTERN, '');
}

/** Lists `text` with each reading of each dictionary word that it begins with. */
function expandLeadingKanji(text: string): string[] {
  if (!LEADING_KANJI_PATTERN.test(text)) return [];
  const expansions = [];
  for (let length = Math.min(text.length, MAX_HEADWORD_LENGTH); length > 0; length -= 1) {
    const rest = text.slice(length);
    for (const reading of getReadingsByKanji().get(text.slice(0, length)) ?? []) {
      const isApplicable = !reading.endsWith(STEM_MARKER) || LEADING_KANA_PATTERN.test(rest);
      if (isApplicable) expansions.push(reading.replace(STEM_MARKER, '') + rest);
    }
  }
  return expansions;
}

/** Returns true if two folded Japanese texts without spaces can be read as the same kana. */
export function hasSameReading(expectedText: string, responseText: string): boolean {
  const visitedStates = new Set<string>();

  function matchSuffixes(first: string, second: string): boolean {
    if (first === second) return true;
    const state = `${first} ${second}`;
    if (first === '' || second === '' || visitedStates.has(state)) return false;
    visitedStates.add(state);
    if (first[0] === second[0] && matchSuffixes(first.slice(1), second.slice(1))) return true;
    return LEADING_KANJI_PATTERN.test(first)
      ? expandLeadingKanji(first).some((expansion) => matchSuffixes(expansion, second))
      : expandLeadingKanji(second).some((expansion) => matchSuffixes(first, expansion));
  }

  return matchSuffixes(
    expectedText.replace(SHORT_INTEGER_PATTERN, convertToKanjiNumeral),
    responseText.replace(SHORT_INTEGER_PATTERN, convertToKanjiNumeral),
  );
}
