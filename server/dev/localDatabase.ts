/** pg takes the port, user and password from PGPORT, PGUSER and PGPASSWORD, or else 5432, USER and none. */
const DEFAULT_DATABASE_URL = 'postgres://localhost/postgres';

export function getLocalDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
