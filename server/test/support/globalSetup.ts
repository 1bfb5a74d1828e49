import { executeAdminQuery } from './testDatabase';

export default async function checkPostgresConnection() {
  try {
    await executeAdminQuery('SELECT 1');
  } catch (error) {
    throw new Error(
      `The server tests need PostgreSQL, but the connection failed (${error.message || error.code}). ` +
        'Start PostgreSQL on localhost:5432, or set DATABASE_URL to a role that may create databases.',
    );
  }
}
