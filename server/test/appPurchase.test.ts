import { DEV_RECEIPT_PUBLIC_KEY, DEV_RECEIPT_SIGNING_KEY } from '../../dev/fakes/devReceiptKeys';
import { redeemReceipt, verifyStoredReceipt } from '../../src/domain/purchase/entitlement';
import { derivePublicKey } from '../../src/domain/purchase/receipt';
import { formatReference } from '../../src/domain/purchase/reference';

import { createTestClient, startClientAndServer } from './support/testClient';
import { REFERENCE, setLatestPaymentStatus } from './support/testServer';

describe('buying', () => {
  test('a payment sets Pro', async () => {
    const { flows, purchaseStore } = await startClientAndServer();

    const result = await flows.buyPro();

    expect(await purchaseStore.getEntitlement()).toMatchObject({ pro: true, receiptId: result.reference });
  });

  test("a declined card gives the server's reason", async () => {
    const { flows, gateway, openBrowser } = await startClientAndServer();
    openBrowser.mockImplementation((paymentUrl) =>
      setLatestPaymentStatus(gateway, { kind: 'open', paymentUrl, declineReason: 'Your card has expired.' }),
    );

    expect(await flows.buyPro()).toEqual({ kind: 'declined', reason: 'Your card has expired.' });
  });

  test.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'success', url: 'voiceflashcards://purchase-return' }])(
    'an unpaid page that closes with $type is a cancellation',
    async (browserResult) => {
      const { flows, openBrowser } = await startClientAndServer();
      openBrowser.mockResolvedValue(browserResult);

      expect(await flows.buyPro()).toEqual({ kind: 'cancelled' });
    },
  );

  test('a retry pays the abandoned checkout instead of a second one', async () => {
    const { flows, database, openBrowser } = await startClientAndServer();
    openBrowser.mockResolvedValueOnce({ type: 'cancel' });
    await flows.buyPro();

    await flows.buyPro();

    expect(await database.listPurchases()).toMatchObject([{ status: 'paid' }]);
  });

  test('a retry succeeds after the abandoned checkout expired', async () => {
    const { flows, gateway, openBrowser } = await startClientAndServer();
    openBrowser.mockResolvedValueOnce({ type: 'cancel' });
    await flows.buyPro();
    setLatestPaymentStatus(gateway, { kind: 'expired' });

    expect(await flows.buyPro()).toMatchObject({ kind: 'purchased' });
  });

  test('a payment in a tab that stayed open is found by the recheck', async () => {
    const { flows, gateway, openBrowser } = await startClientAndServer();
    openBrowser.mockResolvedValue({ type: 'dismiss' });
    await flows.buyPro();
    setLatestPaymentStatus(gateway, { kind: 'paid' });

    expect(await flows.recheckPendingPurchase()).toMatchObject({ kind: 'purchased' });
  });

  test('an expired checkout is rechecked only once', async () => {
    const { flows, gateway, openBrowser, fetchSpy } = await startClientAndServer();
    openBrowser.mockResolvedValue({ type: 'cancel' });
    await flows.buyPro();
    setLatestPaymentStatus(gateway, { kind: 'expired' });
    fetchSpy.mockClear();

    await flows.recheckPendingPurchase();
    await flows.recheckPendingPurchase();

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  test('50 concurrent retries give one purchase', async () => {
    const { dependencies, database } = await startClientAndServer();

    await Promise.all(Array.from({ length: 50 }, () => dependencies.purchaseService.buyPro(REFERENCE)));

    expect(await database.listPurchases()).toMatchObject([{ status: 'paid' }]);
  });

  test('50 concurrent retries all get the receipt', async () => {
    const { dependencies } = await startClientAndServer();

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => dependencies.purchaseService.buyPro(REFERENCE)),
    );

    expect(responses.map(({ kind }) => kind)).toEqual(Array(50).fill('paid'));
  });
});

describe('restoring', () => {
  test('the displayed reference sets Pro on another device', async () => {
    const { flows, serverUrl } = await startClientAndServer();
    const { reference } = await flows.buyPro();
    const otherClient = await createTestClient({ serverUrl });

    await otherClient.flows.restorePro(formatReference(reference).toLowerCase());

    expect(await otherClient.purchaseStore.getEntitlement()).toMatchObject({ pro: true, receiptId: reference });
  });

  test('an unknown reference is reported', async () => {
    const { flows } = await startClientAndServer();

    expect(await flows.restorePro(REFERENCE)).toEqual({ kind: 'unknownReference' });
  });

  test('a refunded reference is reported', async () => {
    const { flows, gateway } = await startClientAndServer();
    const { reference } = await flows.buyPro();
    setLatestPaymentStatus(gateway, { kind: 'refunded' });

    expect(await flows.restorePro(reference)).toEqual({ kind: 'refunded' });
  });

  test("a rate-limited request gives the server's reason", async () => {
    const { flows } = await startClientAndServer({ rateLimitPerMinute: 1 });
    await flows.restorePro(REFERENCE);

    const result = await flows.restorePro(REFERENCE);

    expect(result).toEqual({ kind: 'refused', reason: 'Too many attempts. Try again in a minute.' });
  });
});

describe('signing keys', () => {
  test('a server with another key refuses the checkout', async () => {
    const { flows } = await startClientAndServer({ receiptSigningKey: DEV_RECEIPT_SIGNING_KEY });

    expect(await flows.buyPro()).toEqual({
      kind: 'refused',
      reason: "This version of the app can't unlock Pro. Update the app and try again.",
    });
  });

  test('a receipt signed with the dev key is refused', async () => {
    const { flows, serverUrl, openBrowser } = await startClientAndServer({
      receiptSigningKey: DEV_RECEIPT_SIGNING_KEY,
    });
    const devClient = await createTestClient({ serverUrl, openBrowser, receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY });
    const { reference } = await devClient.flows.buyPro();

    expect(await flows.restorePro(reference)).toEqual({ kind: 'invalidReceipt', reference });
  });

  test('a receipt forged in transit is refused', async () => {
    const { flows, fetchSpy } = await startClientAndServer();
    const receipt = { receiptId: REFERENCE, signature: '01'.repeat(64) };
    fetchSpy.mockResolvedValue(Response.json({ kind: 'paid', receipt }));

    expect(await flows.buyPro()).toMatchObject({ kind: 'invalidReceipt' });
  });
});

describe('after a key rotation', () => {
  const receiptSigningKey = '42'.repeat(32);
  const receiptPublicKey = derivePublicKey(receiptSigningKey);

  async function buyBeforeRotation() {
    const context = await startClientAndServer();
    await context.flows.buyPro();
    await context.restartServer({ receiptSigningKey });
    const { receiptId, signature } = await context.purchaseStore.getEntitlement();
    return { ...context, receipt: { receiptId, signature } };
  }

  test('an updated app regains Pro at launch', async () => {
    const { serverUrl, purchaseStore, receipt } = await buyBeforeRotation();
    const updatedClient = await createTestClient({ serverUrl, purchaseStore, receiptPublicKey });

    await verifyStoredReceipt(updatedClient.dependencies);
    const result = await updatedClient.flows.recheckPendingPurchase();

    expect(result).toEqual({ kind: 'purchased', reference: receipt.receiptId });
  });

  test("a backup's earlier receipt prevents a second charge on another device", async () => {
    const { serverUrl, openBrowser, gateway, receipt } = await buyBeforeRotation();
    const otherClient = await createTestClient({ serverUrl, openBrowser, receiptPublicKey });
    await redeemReceipt(otherClient.dependencies, receipt);

    await otherClient.flows.buyPro();

    expect(gateway.listPaymentIds()).toHaveLength(1);
  });
});
