import type * as SQLite from 'expo-sqlite';

import type { Services } from '../services';

import { createSqliteDeserializer } from './files/sqliteDeserializer';

const DATABASE_NAME = 'voice-flashcards.db';
/** How long a write waits for a transaction of another connection. */
const BUSY_TIMEOUT_MS = 10_000;

export async function createSqliteServices(
  sqlite: typeof SQLite,
  openOptions?: SQLite.SQLiteOpenOptions,
): Promise<Pick<Services, 'sqlConnection' | 'deserializeDatabase'>> {
  const sqlConnection = await sqlite.openDatabaseAsync(DATABASE_NAME, openOptions);
  await sqlConnection.getAllAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return { sqlConnection, deserializeDatabase: createSqliteDeserializer(sqlite) };
}
