import { getListSummaries } from '../../database/lists';
import { getItemCountByDate } from '../../database/progress';
import type { Database } from '../../database/schema';
import { getAccess } from '../../database/sessions';
import { getSettings } from '../../database/settings';
import type { ListSummary } from '../../domain/lists/listSummary';
import { calculateStreak } from '../../domain/progress/practiceDays';
import type { Access } from '../../domain/purchase/freeTier';
import type { Settings } from '../../domain/settings/settings';

export interface HomeData {
  lists: ListSummary[];
  access: Access;
  settings: Settings;
  streakDayCount: number;
  now: Date;
}

export async function getHomeData(database: Database, now: Date): Promise<HomeData> {
  return {
    lists: await getListSummaries(database, now),
    access: await getAccess(database, now),
    settings: await getSettings(database),
    streakDayCount: calculateStreak(await getItemCountByDate(database), now),
    now,
  };
}
