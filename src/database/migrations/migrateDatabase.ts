import { sql } from 'kysely';

import type { Database } from '../schema';

import { INITIAL_SCHEMA } from './001-initialSchema';

/** The statements at index N upgrade schema version N to N + 1. A released migration is never edited. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schema version must be at most ${MIGRATIONS.length}, got ${schemaVersion}`);
  }
}

/** Runs each pending migration in one transaction with its version number. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const schemaVersion = rows[0]?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
