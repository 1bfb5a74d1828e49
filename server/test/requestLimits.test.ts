import { createTestServer, postCheckout, postRestore } from './support/testServer';

const JSON_HEADERS = { 'content-type': 'application/json' };

function createProxiedRequest(forwardedFor) {
  return { remoteAddress: '192.0.2.1', headers: { 'x-forwarded-for': forwardedFor } };
}

describe('request validation', () => {
  test.each([
    ['a short reference', { body: { reference: '7K3M' } }, 400],
    ['a non-canonical reference', { body: { reference: '7k3mq0zd1xv8hw4tb9rc' } }, 400],
    ['a numeric reference', { body: { reference: 7 } }, 400],
    ['no body', { body: undefined }, 400],
    ['malformed JSON', { body: '{"reference":', headers: JSON_HEADERS }, 400],
    ['a body over 1 KiB', { body: { reference: 'A'.repeat(1024) } }, 413],
    ['an XML body', { body: '<reference/>', headers: { 'content-type': 'application/xml' } }, 415],
  ])('a request with %s is refused', async (_description, request, expectedStatusCode) => {
    const { server } = await createTestServer();

    const response = await postRestore(server, request);

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  test.each([
    ['the schema', { body: { reference: '7K3M' } }],
    ['the JSON parser', { body: '{"reference":', headers: JSON_HEADERS }],
  ])('a request that %s rejects gets a reason for the user', async (_description, request) => {
    const { server } = await createTestServer();

    const response = await postRestore(server, request);

    expect(response.json()).toEqual({
      kind: 'refused',
      reason: 'The request was not understood. Update the app and try again.',
    });
  });

  test('a checkout without a public key is refused', async () => {
    const { server } = await createTestServer();

    const response = await postCheckout(server, { receiptPublicKey: undefined });

    expect(response.statusCode).toBe(400);
  });
});

describe('with a limit of one request a minute', () => {
  test.each([
    ['the same address', '203.0.113.7', '203.0.113.7', 429],
    ['another address', '203.0.113.7', '203.0.113.8', 200],
    ['the same IPv6 /64 network', '2001:db8::1', '2001:db8::2', 429],
  ])('a second request from %s (%s, %s) gets %i', async (_description, firstAddress, secondAddress, statusCode) => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1 });
    await postRestore(server, { remoteAddress: firstAddress });

    const response = await postRestore(server, { remoteAddress: secondAddress });

    expect(response.statusCode).toBe(statusCode);
  });

  test('checkout shares the limit of restore', async () => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1 });
    await postRestore(server);

    const response = await postCheckout(server);

    expect(response.statusCode).toBe(429);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1, trustedProxies: '192.0.2.0/24' });
    await postRestore(server, createProxiedRequest('203.0.113.7'));

    const response = await postRestore(server, createProxiedRequest('203.0.113.8'));

    expect(response.statusCode).toBe(200);
  });

  test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1, trustedProxies: '192.0.2.0/24' });
    await postRestore(server, createProxiedRequest('203.0.113.7'));

    const response = await postRestore(server, createProxiedRequest('198.51.100.1, 203.0.113.7'));

    expect(response.statusCode).toBe(429);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1 });
    await postRestore(server, createProxiedRequest('203.0.113.7'));

    const response = await postRestore(server, createProxiedRequest('203.0.113.8'));

    expect(response.statusCode).toBe(429);
  });

  test.each(['/health', '/return'])('%s is exempt', async (path) => {
    const { server } = await createTestServer({ rateLimitPerMinute: 1 });
    await postRestore(server);

    const response = await server.inject(path);

    expect(response.statusCode).toBe(200);
  });
});
