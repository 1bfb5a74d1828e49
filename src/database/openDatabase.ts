import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import { migrateDatabase } from './migrations/migrateDatabase';
import type { Database, Schema } from './schema';

/** With the default of 2,000, deleting a long history writes the same index pages many times. */
const PAGE_CACHE_KIBIBYTES = 32_000;

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app calls. */
export interface SqlConnection {
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({
      rows: await sqlConnection.getAllAsync(query.sql, query.parameters as SqlValue[]),
    }),
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };
  const executeStatement = async (source: string) => void (await sqlConnection.getAllAsync(source, []));

  return {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => executeStatement('COMMIT'),
    // On a full disk SQLite can roll back by itself. ROLLBACK then fails, and its error would hide the cause.
    rollbackTransaction: () => executeStatement('ROLLBACK').catch(() => {}),
  };
}

/** Kysely serializes all use of the one connection, so inside a transaction only its own handle may be used. */
export async function openDatabase(sqlConnection: SqlConnection): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlConnection),
      createIntrospector: (instance) => new SqliteIntrospector(instance),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  // The migrations come first: the journal mode must not be written to a newer version's file, and with foreign keys
  // on, a migration that rebuilds a table would delete the rows that refer to it.
  await migrateDatabase(database);
  await sql`PRAGMA journal_mode = WAL`.execute(database);
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  // A negative size is in kibibytes instead of pages.
  await sql`PRAGMA cache_size = ${sql.lit(-PAGE_CACHE_KIBIBYTES)}`.execute(database);
  return database;
}
