import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { getLocalDatabaseUrl } from '../../dev/localDatabase';

async function executeQuery(databaseUrl: string, statement: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

function executeAdminQuery(statement: string) {
  return executeQuery(getLocalDatabaseUrl(), statement);
}

/** Creates an empty database with a random name on the local PostgreSQL server. */
export async function createTestDatabase() {
  const name = `voice_flashcards_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(getLocalDatabaseUrl());
  url.pathname = name;
  await executeAdminQuery(`CREATE DATABASE ${name}`);

  return {
    url: url.href,
    listPurchases: () => executeQuery(url.href, 'SELECT * FROM purchase'),
    async startOutage() {
      await executeAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await executeAdminQuery(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    },
    endOutage: () => executeAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    dropDatabase: () => executeAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
