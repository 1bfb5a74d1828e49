import type * as SQLite from 'expo-sqlite';

import type { Services } from '../services';

import { createSqliteDeserializer } from './files/sqliteDeserializer';

const DATABASE_NAME = 'voice-flashcards.db';

export async function createSqliteServices(
  sqlite: typeof SQLite,
): Promise<Pick<Services, 'sqlConnection' | 'deserializeDatabase'>> {
  return {
    sqlConnection: await sqlite.openDatabaseAsync(DATABASE_NAME),
    deserializeDatabase: createSqliteDeserializer(sqlite),
  };
}
