import { countDuePairs, selectMostDueList, type ListSummary } from '../../domain/lists/listSummary';
import { isModeLocked } from '../../domain/purchase/freeTier';
import type { SessionRequest } from '../../domain/session/planSession';

import type { HomeData } from './homeData';

const ESTIMATED_ITEMS_PER_MINUTE = 9;

interface QuickStart {
  list: ListSummary;
  request: SessionRequest;
  estimatedMinutes: number;
}

/** Describes the session of "Practise now", which asks only due pairs. Returns null if nothing is due. */
export function planQuickStart({ lists, access, settings }: HomeData): QuickStart | null {
  const list = selectMostDueList(lists);
  if (!list) return null;

  const { lastMode, sessionLength } = settings;
  const dueCount = countDuePairs(list);
  const length = sessionLength !== 'ALL' && sessionLength < dueCount ? sessionLength : 'ALL';
  const mode = isModeLocked(access, lastMode) ? 'ACTIVE' : lastMode;
  return {
    list,
    request: { listId: list.id, mode, selection: { kind: 'scheduled', length }, allowsMissingVoice: false },
    estimatedMinutes: Math.ceil((length === 'ALL' ? dueCount : length) / ESTIMATED_ITEMS_PER_MINUTE),
  };
}
