import type { List } from './list';

export interface ListSummary extends List {
  pairCount: number;
  masteredCount: number;
  newCount: number;
  /** The number of due pairs in boxes 1 to 5. */
  dueReviewCount: number;
  /** The earliest `dueAt` after today. */
  nextDueAt: string | null;
}

/** New pairs count as due. */
export function countDuePairs({ dueReviewCount, newCount }: ListSummary): number {
  return dueReviewCount + newCount;
}

/** Returns the list with the most due reviews; new pairs only break ties. Returns null if nothing is due. */
export function selectMostDueList(lists: ListSummary[]): ListSummary | null {
  const dueLists = lists
    .filter((list) => countDuePairs(list) > 0)
    .sort((left, right) => right.dueReviewCount - left.dueReviewCount || right.newCount - left.newCount);
  return dueLists[0] ?? null;
}

export function findNextDueAt(lists: ListSummary[]): string | null {
  return lists.flatMap(({ nextDueAt }) => nextDueAt ?? []).sort()[0] ?? null;
}
