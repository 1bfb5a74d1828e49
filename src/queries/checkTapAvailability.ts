import { findList } from '../database/lists';
import { getListPairs } from '../database/pairQueries';
import type { Database } from '../database/schema';
import { isTapAvailable } from '../domain/session/planSession';
import { createSideContexts } from '../domain/session/sessionItem';

/** True if the list has enough different answers for Tap. */
export async function checkTapAvailability(database: Database, listId: string, deviceLocale: string): Promise<boolean> {
  const list = await findList(database, listId);
  if (!list) return false;
  const deck = { pairs: await getListPairs(database, listId), contextBySide: createSideContexts(list, deviceLocale) };
  return isTapAvailable(deck, list);
}
