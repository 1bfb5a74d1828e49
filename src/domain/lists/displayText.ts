const SEMICOLON_AFTER_SENTENCE_PATTERN = /(?<=[.!?。！？؟।]);\s*/g;
const KANJI_READING_PATTERN = /(?<=\p{Script=Han})(\[[\p{Script=Hiragana}\p{Script=Katakana}ー]+\])/u;

/** Puts each alternative sentence of a side on its own line. */
export function formatAlternatives(cardText: string): string {
  return cardText.replace(SEMICOLON_AFTER_SENTENCE_PATTERN, '\n');
}

export function splitAtReadings(cardText: string): { text: string; isReading: boolean }[] {
  // `split` puts each captured reading at an odd index.
  return cardText.split(KANJI_READING_PATTERN).map((text, index) => ({ text, isReading: index % 2 === 1 }));
}
