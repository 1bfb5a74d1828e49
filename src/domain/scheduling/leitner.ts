import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

export const NEW_BOX = 0;
export const MIN_MASTERED_BOX = 4;
export const MAX_BOX = 5;

const INTERVAL_DAYS_BY_BOX = [0, 1, 2, 4, 8, 16];

export interface Review {
  /** The pair's box before the review. */
  box: number;
  result: 'CORRECT' | 'WRONG';
  reviewedAt: Date;
  /** True in "Practise missed again". */
  isRetry: boolean;
}

interface Schedule {
  box: number;
  dueAt: string;
}

export function scheduleReview({ box, result, reviewedAt, isRetry }: Review): Schedule {
  // A promotion in a retry would bring a missed pair back later than a new pair that was known at once.
  const nextBox = result === 'CORRECT' && !isRetry ? Math.min(box + 1, MAX_BOX) : 1;
  const intervalDays = INTERVAL_DAYS_BY_BOX[nextBox];
  if (intervalDays === undefined) throw new RangeError(`box must be an integer from 0 to ${MAX_BOX}, got ${box}`);
  return { box: nextBox, dueAt: addDays(reviewedAt, intervalDays).toISOString() };
}

/** Returns the latest `dueAt` that is due on the local date of `time`. */
export function calculateDueCutoff(time: Date): string {
  return endOfDay(time).toISOString();
}

export function calculateMasteryPercent(counts: { masteredCount: number; pairCount: number }): number {
  return counts.pairCount === 0 ? 0 : Math.round((100 * counts.masteredCount) / counts.pairCount);
}
