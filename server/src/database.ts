import { Kysely, PostgresDialect, type Generated } from 'kysely';
import { Migrator } from 'kysely/migration';
import { Pool } from 'pg';

import { MIGRATIONS } from './migrations';
import type { PaymentStatus } from './paymentGateway';

/** Both are shorter than the app's request timeout. By default, pg waits indefinitely. */
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 10_000;

interface PurchaseTable {
  /** The SHA-256 hash of the reference, in hexadecimal. */
  id: string;
  payment_id: string;
  /** The status that the gateway last reported. It is a record only: no receipt is signed from it. */
  status: PaymentStatus['kind'];
  created_at: Generated<Date>;
  updated_at: Generated<Date>;
}

export type Database = Kysely<{ purchase: PurchaseTable }>;

/** Connects and migrates. The migrator holds an advisory lock, so several instances can start at once. */
export async function openDatabase(databaseUrl: string, onConnectionError: (error: Error) => void): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection emits 'error' on the pool if idle, or on the client if in use. Unhandled, it ends the process.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  const database: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('cannot connect to or migrate the PostgreSQL database at DATABASE_URL', { cause: error });
  }
  return database;
}
