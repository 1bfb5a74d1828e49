import { createServerWithPurchase, createTestServer, postCheckout, postRestore, REFERENCE } from './support/testServer';

describe('the log', () => {
  test('names the route of a request', async () => {
    const { server, getLog } = await createTestServer();

    await postRestore(server);

    expect(getLog()).toContain('"req":{"method":"POST","route":"/v1/restore"}');
  });

  test('omits the address of a rate-limited client', async () => {
    const { server, getLog } = await createTestServer({ rateLimitPerMinute: 1 });

    await postRestore(server, { remoteAddress: '203.0.113.7' });
    await postRestore(server, { remoteAddress: '203.0.113.7' });

    expect(getLog()).not.toContain('203.0.113.7');
  });

  test.each([
    ['a valid body', {}],
    ['malformed JSON', { body: `{"reference":${REFERENCE}`, headers: { 'content-type': 'application/json' } }],
    ['the query', { url: `/v1/restore?reference=${REFERENCE}` }],
    ['an unknown path', { url: `/v1/restore/${REFERENCE}` }],
    ['a malformed path', { url: `/v1/%zz/${REFERENCE}` }],
  ])('omits a reference sent in %s', async (_description, request) => {
    const { server, getLog } = await createServerWithPurchase({ kind: 'paid' });

    await postRestore(server, request);

    expect(getLog()).not.toContain(REFERENCE);
  });

  test('has the message of a gateway error', async () => {
    const { server, gateway, getLog } = await createTestServer();
    jest.spyOn(gateway, 'createPayment').mockRejectedValue(new Error('gateway timeout'));

    await postCheckout(server);

    expect(getLog()).toContain('"message":"gateway timeout"');
  });

  test('omits the billing details attached to a gateway error', async () => {
    const { server, gateway, getLog } = await createTestServer();
    const paymentMethod = { billing_details: { email: 'buyer@example.org' } };
    jest.spyOn(gateway, 'createPayment').mockRejectedValue(Object.assign(new Error('failure'), { paymentMethod }));

    await postCheckout(server);

    expect(getLog()).not.toContain('buyer@example.org');
  });
});

test('a stored purchase identifies its buyer only by the hash of the reference', async () => {
  const { server, database } = await createTestServer();

  await postCheckout(server);

  expect(await database.listPurchases()).toEqual([
    {
      id: 'fb3d7bcdf22e5595a82432bd52430d4a1ebe1173d97f75a535ebd879f517e1ef',
      payment_id: 'fake_fb3d7bcdf22e5595a82432bd52430d4a1ebe1173d97f75a535ebd879f517e1ef',
      status: 'open',
      created_at: expect.any(Date),
      updated_at: expect.any(Date),
    },
  ]);
});

test('the gateway never receives the reference', async () => {
  const { server, gateway } = await createTestServer();
  const createPayment = jest.spyOn(gateway, 'createPayment');

  await postCheckout(server);

  expect(createPayment.mock.calls).toEqual([[expect.not.stringContaining(REFERENCE)]]);
});
