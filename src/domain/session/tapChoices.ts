import { getAnswerKeys } from '../grading/getAnswerKeys';

import {
  getOppositeSide,
  partitionAnswers,
  type Deck,
  type SessionItem,
  type SideContext,
  type SideKey,
} from './sessionItem';

export const CHOICE_COUNT = 4;

function shuffleValues(values: string[], random: () => number): string[] {
  const shuffledValues: string[] = [];
  // The inside-out Fisher-Yates shuffle.
  values.forEach((value, index) => {
    const swapIndex = Math.floor(random() * (index + 1));
    shuffledValues.push(shuffledValues[swapIndex] ?? value);
    shuffledValues[swapIndex] = value;
  });
  return shuffledValues;
}

/** Returns the first `count` of `candidates` that share no accepted form with each other or with `excludedAnswers`. */
function selectDistinctAnswers(candidates: string[], excludedAnswers: string[], count: number, context: SideContext) {
  const usedKeys = new Set(excludedAnswers.flatMap((answer) => getAnswerKeys(answer, context)));
  const distinctAnswers: string[] = [];
  for (const candidate of new Set(candidates)) {
    const keys = getAnswerKeys(candidate, context);
    if (keys.some((key) => usedKeys.has(key))) continue;
    keys.forEach((key) => usedKeys.add(key));
    distinctAnswers.push(candidate);
    if (distinctAnswers.length === count) break;
  }
  return distinctAnswers;
}

/** Returns the answer of `item` among three wrong answers from `deck`, in random order. */
export function createChoices(deck: Deck, item: SessionItem, random: () => number): string[] {
  const { expectedAnswers, otherAnswers } = partitionAnswers(deck, item);
  const context = deck.contextBySide[item.answerSide];
  const distractors = selectDistinctAnswers(
    shuffleValues(otherAnswers, random),
    expectedAnswers,
    CHOICE_COUNT - 1,
    context,
  );
  return shuffleValues([item.pair[item.answerSide], ...distractors], random);
}

export function hasEnoughChoices(deck: Deck, answerSide: SideKey): boolean {
  const promptSide = getOppositeSide(answerSide);
  // The answers of one prompt are all right, so they count once.
  const answerByPrompt = new Map(deck.pairs.map((pair) => [pair[promptSide].toLowerCase(), pair[answerSide]]));
  const answers = [...answerByPrompt.values()];
  return selectDistinctAnswers(answers, [], CHOICE_COUNT, deck.contextBySide[answerSide]).length === CHOICE_COUNT;
}
