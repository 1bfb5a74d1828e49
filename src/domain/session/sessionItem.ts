import { findLanguageCode } from '../languages/languageTags';
import { isTranslationList, type Direction, type List } from '../lists/list';
import type { Pair } from '../lists/pair';

export type SideKey = 'a' | 'b';

export type ListLanguages = Pick<List, 'langA' | 'langB'>;

export type SessionPair = Pick<Pair, 'id' | 'a' | 'b' | 'note' | 'box' | 'dueAt'>;

/** What the parser, the grader and the synthesizer need to know about a side of a list. */
export interface SideContext {
  /** A BCP-47 tag. */
  language: string;
  isTranslation: boolean;
}

export interface CardSide extends SideContext {
  text: string;
}

/** A pair with the direction in which it is asked. */
export interface SessionItem {
  pair: SessionPair;
  answerSide: SideKey;
}

/** All pairs of the session's list. */
export interface Deck {
  pairs: SessionPair[];
  contextBySide: Record<SideKey, SideContext>;
}

export const ANSWER_SIDES_BY_DIRECTION: Record<Direction, SideKey[]> = { AB: ['b'], BA: ['a'], MIXED: ['a', 'b'] };

export function getOppositeSide(side: SideKey): SideKey {
  return side === 'a' ? 'b' : 'a';
}

/** A side with "Other/none" uses `deviceLocale`. */
export function createSideContexts(list: ListLanguages, deviceLocale: string): Deck['contextBySide'] {
  const deviceLanguage = findLanguageCode(deviceLocale);
  const isTranslation = isTranslationList({ langA: list.langA ?? deviceLanguage, langB: list.langB ?? deviceLanguage });
  return {
    a: { language: list.langA ?? deviceLocale, isTranslation },
    b: { language: list.langB ?? deviceLocale, isTranslation },
  };
}

export function selectAnswerSide(direction: Direction, random: () => number): SideKey {
  if (direction === 'MIXED') return random() < 0.5 ? 'a' : 'b';
  return direction === 'AB' ? 'b' : 'a';
}

export function getAnswer(deck: Deck, { pair, answerSide }: SessionItem): CardSide {
  return { text: pair[answerSide], ...deck.contextBySide[answerSide] };
}

export function getPrompt(deck: Deck, { pair, answerSide }: SessionItem): CardSide {
  return getAnswer(deck, { pair, answerSide: getOppositeSide(answerSide) });
}

/** Splits the deck's answers into those of the pairs with the prompt of `item`, all of which are right, and the rest. */
export function partitionAnswers(deck: Deck, { pair, answerSide }: SessionItem) {
  const promptSide = getOppositeSide(answerSide);
  const prompt = pair[promptSide].toLowerCase();
  const expectedAnswers: string[] = [];
  const otherAnswers: string[] = [];
  for (const deckPair of deck.pairs) {
    const answers = deckPair[promptSide].toLowerCase() === prompt ? expectedAnswers : otherAnswers;
    answers.push(deckPair[answerSide]);
  }
  return { expectedAnswers, otherAnswers };
}
