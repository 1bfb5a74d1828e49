import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { parseEnv } from 'node:util';

import { derivePublicKey } from '../../src/domain/purchase/receipt';

import { registerCleanup } from './support/cleanup';
import { createTestDatabase } from './support/testDatabase';
import { SIGNING_KEY } from './support/testServer';

const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+/;

function spawnScript(scriptPath, env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], { cwd: path.dirname(__dirname), env });
  registerCleanup(() => child.kill('SIGKILL'));
  return child;
}

async function createEnvironment() {
  const database = await createTestDatabase();
  registerCleanup(database.dropDatabase);
  return {
    DATABASE_URL: database.url,
    RECEIPT_SIGNING_KEY: SIGNING_KEY,
    STRIPE_SECRET_KEY: 'sk_test_stub',
    PUBLIC_URL: 'https://server.invalid',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** No test here sends a checkout, so the production entry never calls Stripe. */
async function spawnServer(scriptPath, overrides = {}) {
  return spawnScript(scriptPath, { ...process.env, ...(await createEnvironment()), ...overrides });
}

async function waitForServerUrl(child) {
  const [firstLogLine] = await once(child.stdout, 'data');
  return LOOPBACK_URL.exec(firstLogLine)[0];
}

test.each(['src/main.ts', 'dev/main.ts'])('%s starts a healthy server on an empty database', async (scriptPath) => {
  const serverUrl = await waitForServerUrl(await spawnServer(scriptPath));

  const response = await fetch(`${serverUrl}/health`);

  expect(await response.json()).toEqual({ kind: 'healthy' });
});

test('SIGTERM ends the server with exit code 0', async () => {
  const child = await spawnServer('src/main.ts');
  await waitForServerUrl(child);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('a missing setting ends the server with exit code 1', async () => {
  const child = await spawnServer('src/main.ts', { STRIPE_SECRET_KEY: '' });

  expect(await once(child, 'exit')).toEqual([1, null]);
});

test('a missing setting is named on stderr', async () => {
  const child = await spawnServer('src/main.ts', { STRIPE_SECRET_KEY: '' });

  expect(await text(child.stderr)).toContain('Cannot start the checkout server: STRIPE_SECRET_KEY is not set');
});

test('an unavailable database is named on stderr', async () => {
  const database = await createTestDatabase();
  await database.dropDatabase();

  const child = await spawnServer('src/main.ts', { DATABASE_URL: database.url });

  expect(await text(child.stderr)).toContain('cannot connect to or migrate the PostgreSQL database at DATABASE_URL');
});

test('the key generator prints a matching pair', async () => {
  const keys = parseEnv(await text(spawnScript('src/generateKeys.ts').stdout));

  expect(derivePublicKey(keys.RECEIPT_SIGNING_KEY)).toBe(keys.EXPO_PUBLIC_RECEIPT_PUBLIC_KEY);
});
