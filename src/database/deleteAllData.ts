import { sql } from 'kysely';

import { formatLocalDate } from '../domain/time/localDate';

import type { Database } from './schema';

/** SQLite leaves deleted rows in free pages and in the write-ahead log, where they stay readable and take space. */
async function eraseDeletedRows(database: Database): Promise<void> {
  try {
    await sql`VACUUM`.execute(database);
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
  } catch {
    // VACUUM needs free disk space. The deletion is committed, so its caller must not see a failure.
  }
}

/** Keeps the entitlement and today's usage count. */
export async function deleteAllData(database: Database, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const table of ['attempt', 'session', 'pair', 'list', 'setting'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    await transaction.deleteFrom('dailyUsage').where('date', '<', formatLocalDate(now)).execute();
  });
  await eraseDeletedRows(database);
}
