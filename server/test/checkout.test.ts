import { DEV_RECEIPT_PUBLIC_KEY } from '../../dev/fakes/devReceiptKeys';
import { verifyReceipt } from '../../src/domain/purchase/receipt';

import {
  createServerWithPurchase,
  createTestServer,
  postCheckout,
  postRestore,
  PUBLIC_KEY,
} from './support/testServer';

const UNPAID_STATUSES = [
  { kind: 'open', paymentUrl: 'https://payment.invalid/1', declineReason: null },
  { kind: 'processing' },
  { kind: 'failed', reason: 'The account is closed.' },
  { kind: 'expired' },
  { kind: 'refunded' },
];

describe('checkout', () => {
  test('a new reference gets a payment page instead of a receipt', async () => {
    const { server } = await createTestServer();

    const response = await postCheckout(server);

    expect(response.json()).toEqual({
      kind: 'open',
      paymentUrl: expect.stringContaining('https://payment.invalid/pay/'),
      declineReason: null,
    });
  });

  test('a repeated request gets the same payment page', async () => {
    const { server } = await createTestServer();
    const firstResponse = await postCheckout(server);

    const secondResponse = await postCheckout(server);

    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  test.each([...UNPAID_STATUSES, { kind: 'paid' }])('a reference that is $kind gets no new payment', async (status) => {
    const { server, gateway } = await createServerWithPurchase(status);
    const createPayment = jest.spyOn(gateway, 'createPayment');

    await postCheckout(server);

    expect(createPayment).not.toHaveBeenCalled();
  });

  test('a paid reference gets its receipt', async () => {
    const { server } = await createServerWithPurchase({ kind: 'paid' });

    const response = await postCheckout(server);

    expect(response.json()).toMatchObject({ kind: 'paid', receipt: { receiptId: '7K3MQ0ZD1XV8HW4TB9RC' } });
  });

  test('concurrent requests to two instances get one payment page even if the gateway creates several', async () => {
    const { server, gateway, createInstance } = await createTestServer();
    const instances = [server, await createInstance()];
    const { createPayment } = gateway;
    jest.spyOn(gateway, 'createPayment').mockImplementation(() => createPayment(crypto.randomUUID()));

    const responses = await Promise.all(Array.from({ length: 50 }, (_, index) => postCheckout(instances[index % 2])));

    const paymentUrls = new Set(responses.map((response) => response.json().paymentUrl));
    expect([...paymentUrls]).toEqual([expect.stringContaining('https://payment.invalid/pay/')]);
  });

  test('an app with another public key starts no payment', async () => {
    const { server, gateway } = await createTestServer();

    await postCheckout(server, { receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY });

    expect(gateway.listPaymentIds()).toEqual([]);
  });

  test('the public key matches in upper case', async () => {
    const { server } = await createTestServer();

    const response = await postCheckout(server, { receiptPublicKey: PUBLIC_KEY.toUpperCase() });

    expect(response.statusCode).toBe(200);
  });

  test('a retry succeeds after a gateway failure', async () => {
    const { server, gateway } = await createTestServer();
    jest.spyOn(gateway, 'createPayment').mockRejectedValueOnce(new Error('gateway timeout'));
    await postCheckout(server);

    const response = await postCheckout(server);

    expect(response.json().kind).toBe('open');
  });
});

describe('restore', () => {
  test('the receipt of a paid reference verifies with the public key', async () => {
    const { server } = await createServerWithPurchase({ kind: 'paid' });

    const response = await postRestore(server);

    expect(verifyReceipt(response.json().receipt, PUBLIC_KEY)).toBe(true);
  });

  test('a confirmed payment is recorded', async () => {
    const { server, database } = await createServerWithPurchase({ kind: 'paid' });

    await postRestore(server);

    expect(await database.listPurchases()).toMatchObject([{ status: 'paid' }]);
  });

  test.each(UNPAID_STATUSES)('a reference that is $kind gets no receipt', async (status) => {
    const { server } = await createServerWithPurchase(status);

    const response = await postRestore(server);

    expect(response.json()).toEqual(status);
  });

  test('a refund stops a receipt from being re-issued', async () => {
    const { server, gateway } = await createServerWithPurchase({ kind: 'paid' });
    await postRestore(server);
    gateway.setPaymentStatus(gateway.listPaymentIds()[0], { kind: 'refunded' });

    const response = await postRestore(server);

    expect(response.json()).toEqual({ kind: 'refunded' });
  });

  test('an unknown reference is reported', async () => {
    const { server } = await createTestServer();

    const response = await postRestore(server);

    expect(response.json()).toEqual({ kind: 'unknownReference' });
  });

  test('another instance on the same database issues the receipt', async () => {
    const { createInstance } = await createServerWithPurchase({ kind: 'paid' });

    const response = await postRestore(await createInstance());

    expect(response.json().kind).toBe('paid');
  });
});

describe('the return page', () => {
  test('redirects to the app', async () => {
    const { server } = await createTestServer();

    const response = await server.inject('/return');

    expect(response.headers.refresh).toBe('0; url=voiceflashcards://purchase-return');
  });

  test('links to the app', async () => {
    const { server } = await createTestServer();

    const response = await server.inject('/return');

    expect(response.body).toContain('href="voiceflashcards://purchase-return"');
  });

  test('confirms no payment', async () => {
    const { server } = await createTestServer();
    await postCheckout(server);
    await server.inject('/return?paid=true');

    const response = await postRestore(server);

    expect(response.json().kind).toBe('open');
  });
});
