import { findListSummary } from '../../database/lists';
import { getListPairs } from '../../database/pairQueries';
import type { Database } from '../../database/schema';
import { getAccess } from '../../database/sessions';
import { getSettings } from '../../database/settings';
import type { ListSummary } from '../../domain/lists/listSummary';
import type { Access } from '../../domain/purchase/freeTier';
import { isTapAvailable } from '../../domain/session/planSession';
import { createSideContexts } from '../../domain/session/sessionItem';
import type { Settings } from '../../domain/settings/settings';

export interface ModePickerData {
  list: ListSummary;
  settings: Settings;
  access: Access;
  canUseTap: boolean;
}

export async function findModePickerData(
  database: Database,
  listId: string,
  deviceLocale: string,
  now: Date,
): Promise<ModePickerData | null> {
  const list = await findListSummary(database, listId, now);
  if (!list) return null;
  const deck = { pairs: await getListPairs(database, listId), contextBySide: createSideContexts(list, deviceLocale) };
  return {
    list,
    settings: await getSettings(database),
    access: await getAccess(database, now),
    canUseTap: isTapAvailable(deck, list),
  };
}
