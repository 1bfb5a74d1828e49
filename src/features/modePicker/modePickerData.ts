import { findListSummary } from '../../database/lists';
import type { Database } from '../../database/schema';
import { getAccess } from '../../database/sessions';
import { getSettings } from '../../database/settings';
import type { ListSummary } from '../../domain/lists/listSummary';
import type { Access } from '../../domain/purchase/freeTier';
import type { Settings } from '../../domain/settings/settings';
import { checkTapAvailability } from '../../queries/checkTapAvailability';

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
  return {
    list,
    settings: await getSettings(database),
    access: await getAccess(database, now),
    canUseTap: await checkTapAvailability(database, listId, deviceLocale),
  };
}
