import { text } from 'node:stream/consumers';

import { subDays } from 'date-fns/subDays';

import { recordAttempt } from '../../src/database/attempts';
import { exportBackup } from '../../src/database/backup';
import { insertList } from '../../src/database/lists';
import { openDatabase } from '../../src/database/openDatabase';
import { getListPairs } from '../../src/database/pairQueries';
import { selectSessionPairs } from '../../src/domain/scheduling/selectSessionPairs';
import { insertActiveSession, storeProReceipt } from '../../test/support/sampleData';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';

const HISTORY_DAY_COUNT = 96;

/** Practises the due pairs on most days up to yesterday, and misses about a fifth of them. */
async function simulateHistory(database, listIds, now) {
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    if (daysAgo % 7 === 0 || daysAgo % 11 === 0 || daysAgo % 17 === 0) continue;
    const time = subDays(now, daysAgo);
    for (const listId of listIds) {
      const sessionId = await insertActiveSession(database, listId, time);
      const duePairs = selectSessionPairs(await getListPairs(database, listId), 'ALL', time).slice(0, 10);
      for (const [index, pair] of duePairs.entries()) {
        const result = (3 * index + daysAgo + pair.a.length) % 5 === 0 ? 'WRONG' : 'CORRECT';
        await recordAttempt(database, { sessionId, pairId: pair.id, answerSide: 'b', heard: null, result }, time);
      }
    }
  }
}

/** Returns the text of a backup whose lists appear on Home in the order of `lists`. */
export async function createSampleBackup(lists, { isPro = false, hasHistory = false } = {}) {
  const database = await openDatabase(await openSqlJsConnection());
  const now = new Date();
  const listIds = [];
  for (const [index, list] of lists.entries()) {
    listIds.push(await insertList(database, list, subDays(now, HISTORY_DAY_COUNT + index)));
  }
  if (isPro) await storeProReceipt(database);
  if (hasHistory) await simulateHistory(database, listIds, now);
  return text(exportBackup(database, now));
}
