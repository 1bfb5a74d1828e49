import type { Lexicon } from '../lexicon/getLexicon';
import { convertClockTimes } from '../quantities/clockTimes';
import { formatQuantities, joinDigitSequences } from '../quantities/formatQuantities';
import { joinTokenValues, readTokens, type Token } from '../quantities/readTokens';

import { applyRules, foldText } from './foldText';
import { convertRomanNumerals, markNotation } from './notation';
import { createKey, splitWords } from './splitWords';

export interface NormalizedText {
  text: string;
  /** The folded words as written: "it's", "two", "grams". */
  writtenWords: string[];
  /** The words with contractions and variants expanded: "it", "is", "two", "grams". */
  words: string[];
  tokens: Token[];
  /** The words with numbers, units and signs as symbols: "it", "is", "2", "g". */
  values: string[];
  /** Equal for texts that differ only in case, punctuation, spacing or optional marks. Empty only for blank text. */
  writtenKey: string;
  /** The keys of `values`, as they are, read as a time of day, and read as a sequence of digits. */
  valueKeys: string[];
}

const DIGIT_PATTERN = /\d/;
const SILENT_SLASH_PATTERN = /(?<=[^\d\s]{2} ?)\/(?= ?[^\d\s]{2})/g;

function expandWords(text: string, { rules, findStandardWord }: Lexicon): string[] {
  const expandedText = applyRules(foldText(convertRomanNumerals(text), rules), rules.expansionRules);
  return splitWords(expandedText, rules.hasDecimalPoint).map(
    (word) => findStandardWord(word) ?? word.replaceAll("'", ''),
  );
}

export function normalizeText(text: string, lexicon: Lexicon): NormalizedText {
  const { rules } = lexicon;
  const markedText = markNotation(text);
  const foldedText = foldText(markedText, rules);
  const writtenWords = splitWords(foldedText.replace(SILENT_SLASH_PATTERN, ' '), rules.hasDecimalPoint);
  const words = expandWords(markedText, lexicon);
  const tokens = readTokens(words, lexicon.quantityTerms);
  const tokenText = joinTokenValues(tokens);
  const values = formatQuantities(tokenText);
  const otherReadings = [
    convertClockTimes(tokenText, lexicon.clockTimeRules),
    DIGIT_PATTERN.test(foldedText) ? tokenText : joinDigitSequences(tokenText),
  ].filter((reading) => reading !== tokenText);
  return {
    text,
    writtenWords,
    words,
    tokens,
    values,
    // Text without a word, such as "?" or an emoji, is its own key.
    writtenKey: createKey(writtenWords) || foldedText.trim() || text.trim(),
    valueKeys: [values, ...otherReadings.map(formatQuantities)].map(createKey).filter((key) => key !== ''),
  };
}
