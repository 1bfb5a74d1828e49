/** Without a user in the URL, pg uses PGUSER or else the operating system's user name. */
const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';

export function getLocalDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
