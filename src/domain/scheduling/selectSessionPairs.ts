import type { Pair } from '../lists/pair';

import { calculateDueCutoff, NEW_BOX } from './leitner';

export const SESSION_LENGTHS = [10, 20, 'ALL'] as const;
export type SessionLength = (typeof SESSION_LENGTHS)[number];

type ScheduledPair = Pick<Pair, 'box' | 'dueAt'>;

function compareDueAt(left: ScheduledPair, right: ScheduledPair): number {
  if (left.dueAt === right.dueAt) return 0;
  return left.dueAt < right.dueAt ? -1 : 1;
}

/** Selects due reviews (oldest first), then new pairs (in the order of `pairs`), then the rest (lowest box first). */
export function selectSessionPairs<Item extends ScheduledPair>(
  pairs: Item[],
  length: SessionLength,
  now: Date,
): Item[] {
  const dueCutoff = calculateDueCutoff(now);
  const dueReviews = pairs.filter(({ box, dueAt }) => box !== NEW_BOX && dueAt <= dueCutoff).sort(compareDueAt);
  const newPairs = pairs.filter(({ box }) => box === NEW_BOX);
  if (length === 'ALL') return [...dueReviews, ...newPairs];

  const futureReviews = pairs
    .filter(({ box, dueAt }) => box !== NEW_BOX && dueAt > dueCutoff)
    .sort((left, right) => left.box - right.box || compareDueAt(left, right));
  return [...dueReviews, ...newPairs, ...futureReviews].slice(0, length);
}
