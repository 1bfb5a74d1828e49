import { createTestDatabase } from './testDatabase';

const SETUP_INSTRUCTIONS = `Start PostgreSQL, and set DATABASE_URL to a role with CREATEDB. On Debian or Ubuntu:
  sudo -u postgres createuser --createdb --pwprompt flashcards
  sudo -u postgres createdb --owner flashcards flashcards
  export DATABASE_URL=postgres://flashcards:PASSWORD@localhost/flashcards`;

export default async function checkPostgresAccess() {
  try {
    const database = await createTestDatabase();
    await database.dropDatabase();
  } catch (error) {
    const location = process.env.DATABASE_URL ? 'DATABASE_URL' : 'localhost (DATABASE_URL is not set)';
    const reason = error.message || error.code;
    throw new Error(`Cannot create a PostgreSQL test database at ${location}: ${reason}\n${SETUP_INSTRUCTIONS}`);
  }
}
