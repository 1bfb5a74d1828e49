import type { QuantityTerms } from '../lexicon/quantityTerms';
import { matchTerm, type TermMatch } from '../lexicon/termIndex';

import { readNumber } from './readNumber';
import { splitNumberCompound } from './splitNumberCompound';

export interface Token {
  /** A "number" is digits with a period, which marks either an ordinal or the end of a sentence. */
  kind: 'cardinal' | 'ordinal' | 'number' | 'symbol' | 'word';
  /** The digits of a number, the symbol of a unit or sign, or else the word. */
  value: string;
  /** The words that spell out a number or symbol, without spaces; null if it is not spelled out. */
  spelling: string | null;
}

const DIGITS_PATTERN = /^(\d+(?:\.\d+)?)([º.]?)$/;
const KIND_BY_DIGIT_SUFFIX: Record<string, Token['kind']> = { º: 'ordinal', '.': 'number' };

export function isNumberToken(token: Token | undefined): boolean {
  return token?.kind === 'cardinal' || token?.kind === 'ordinal' || token?.kind === 'number';
}

function createLiteralToken(word: string, terms: QuantityTerms): Token {
  const [, digits, suffix = ''] = DIGITS_PATTERN.exec(word) ?? [];
  if (digits) return { kind: KIND_BY_DIGIT_SUFFIX[suffix] ?? 'cardinal', value: digits, spelling: null };
  return { kind: 'word', value: terms.symbolsByAbbreviation.get(word) ?? word, spelling: null };
}

function readToken(words: string[], index: number, followsNumber: boolean, terms: QuantityTerms): TermMatch<Token> {
  const number = readNumber(words, index, terms);
  const symbol = matchTerm(words, index, terms.symbolsByName);
  const endIndex = Math.max(number?.endIndex ?? 0, symbol?.endIndex ?? 0, index + 1);
  const spelling = words.slice(index, endIndex).join('');

  // A word such as "second" is a unit after a number, and otherwise a number.
  if (symbol?.endIndex === endIndex && (followsNumber || number?.endIndex !== endIndex)) {
    return { value: { kind: 'symbol', value: symbol.value, spelling }, endIndex };
  }
  if (number) {
    const kind = number.isOrdinal ? 'ordinal' : 'cardinal';
    return { value: { kind, value: String(number.value), spelling }, endIndex };
  }
  return { value: createLiteralToken(spelling, terms), endIndex };
}

/** Recognizes the numbers, units and signs in `words`, whether they are spelled out or not. */
export function readTokens(words: string[], terms: QuantityTerms): Token[] {
  const wordParts = words.flatMap((word) => splitNumberCompound(word, terms) ?? word);
  const tokens: Token[] = [];
  let index = 0;
  while (index < wordParts.length) {
    const match = readToken(wordParts, index, isNumberToken(tokens.at(-1)), terms);
    tokens.push(match.value);
    index = match.endIndex;
  }
  return tokens;
}

/** Returns the token text: the values joined by spaces, with "º" after each ordinal. */
export function joinTokenValues(tokens: Token[]): string {
  return tokens.map(({ kind, value }) => (kind === 'ordinal' ? `${value}º` : value)).join(' ');
}
