import { DEV_RECEIPT_SIGNING_KEY } from '../../dev/fakes/devReceiptKeys';
import { readSettings } from '../src/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/checkout',
  RECEIPT_SIGNING_KEY: '17'.repeat(32),
  STRIPE_SECRET_KEY: 'sk_test_stub',
  PUBLIC_URL: 'https://server.invalid',
};

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(new Error(`${name} is not set`));
});

test('a blank variable counts as missing', () => {
  expect(() => readSettings({ ...ENVIRONMENT, DATABASE_URL: ' ' })).toThrow('DATABASE_URL is not set');
});

test('all missing variables are named at once', () => {
  expect(() => readSettings({})).toThrow(
    'DATABASE_URL is not set; RECEIPT_SIGNING_KEY is not set; STRIPE_SECRET_KEY is not set; PUBLIC_URL is not set',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@database.invalid', 'DATABASE_URL must be a postgres:// URL'],
  ['RECEIPT_SIGNING_KEY', 'secret', 'RECEIPT_SIGNING_KEY must be 64 hexadecimal digits'],
  ['STRIPE_SECRET_KEY', 'pk_test_stub', 'STRIPE_SECRET_KEY must be an sk_ or rk_ key'],
  ['PUBLIC_URL', 'server.invalid', 'PUBLIC_URL must be an http(s):// URL without a query'],
  ['PORT', 'http', 'PORT must be a non-negative integer'],
  ['PORT', '65536', 'PORT must be at most 65535'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'RATE_LIMIT_PER_MINUTE must be at least 1'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses or CIDR ranges'],
])('%s=%s is refused without quoting the value', (name, value, expectedMessage) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(new Error(expectedMessage));
});

test.each([DEV_RECEIPT_SIGNING_KEY, DEV_RECEIPT_SIGNING_KEY.toUpperCase()])('the dev key %s is refused', (key) => {
  expect(() => readSettings({ ...ENVIRONMENT, RECEIPT_SIGNING_KEY: key })).toThrow(
    'RECEIPT_SIGNING_KEY must not be the development key',
  );
});

test('optional variables have defaults', () => {
  expect(readSettings(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    rateLimitPerMinute: 60,
    trustedProxies: undefined,
  });
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  const settings = readSettings({ ...ENVIRONMENT, PUBLIC_URL: 'https://server.invalid/checkout/' });

  expect(settings.publicUrl).toBe('https://server.invalid/checkout');
});

test('a trailing newline is removed from a secret', () => {
  const settings = readSettings({ ...ENVIRONMENT, STRIPE_SECRET_KEY: 'sk_test_stub\n' });

  expect(settings.stripeSecretKey).toBe('sk_test_stub');
});

test('TRUSTED_PROXIES may mix addresses with ranges', () => {
  const settings = readSettings({ ...ENVIRONMENT, TRUSTED_PROXIES: '192.0.2.1, 2001:db8::/32' });

  expect(settings.trustedProxies).toBe('192.0.2.1, 2001:db8::/32');
});
