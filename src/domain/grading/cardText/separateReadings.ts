import { convertToHiragana } from '../text/kana';

/** Matches Japanese text and the kana in brackets after it. Anki puts a space before the text. */
const ANNOTATED_TEXT_PATTERN = /([\d０-９々〇ぁ-ー一-鿿]+) ?([[(（［【《])([ぁ-ー ]+)[\])）］】》]/g;
const KANJI_RUN_PATTERN = /[\d０-９々〇ゖ一-鿿]+/;
/** A single hiragana before a kanji is a particle, unless it is an honorific prefix. */
const WORD_START_PATTERN = /^(?:[\d０-９〇一-鿿ァ-ヶおご]|[ぁ-ん]{2})/;
const ROUND_BRACKET_PATTERN = /[(（]/;
const OPTIONAL_SUFFIX_PATTERN = /^(?:を?する|です|[なのにとをだ])$/;

/** Returns true if the kana of `word` occur in `reading` in the same order, with room for the kanji between them. */
function isPossibleReading(word: string, reading: string): boolean {
  const [leadingKana = '', ...kanaRuns] = convertToHiragana(word).split(KANJI_RUN_PATTERN);
  const kana = convertToHiragana(reading);
  if (kanaRuns.length === 0 || !kana.startsWith(leadingKana)) return false;
  let offset = leadingKana.length;
  for (const kanaRun of kanaRuns) {
    const index = kana.indexOf(kanaRun, offset + 1);
    if (index <= offset) return false;
    offset = index + kanaRun.length;
  }
  return true;
}

/** Returns the index in `text` of the word that `reading` belongs to, or -1: in 私は学生[がくせい] it is 2. */
function findWordStart(text: string, bracket: string, reading: string): number {
  if (ROUND_BRACKET_PATTERN.test(bracket) && OPTIONAL_SUFFIX_PATTERN.test(reading)) return -1;
  const suffixes = [...text].map((_, index) => text.slice(index));
  return suffixes.findIndex((suffix) => WORD_START_PATTERN.test(suffix) && isPossibleReading(suffix, reading));
}

/** Returns お元気ですか and おげんきですか for お元気[げんき]ですか. Without readings, both equal `cardText`. */
export function separateReadings(cardText: string): { writtenText: string; readingText: string } {
  return {
    writtenText: cardText.replace(ANNOTATED_TEXT_PATTERN, (match, text: string, bracket: string, reading: string) =>
      findWordStart(text, bracket, reading) === -1 ? match : text,
    ),
    readingText: cardText.replace(ANNOTATED_TEXT_PATTERN, (match, text: string, bracket: string, reading: string) => {
      const wordStart = findWordStart(text, bracket, reading);
      return wordStart === -1 ? match : text.slice(0, wordStart) + reading;
    }),
  };
}
