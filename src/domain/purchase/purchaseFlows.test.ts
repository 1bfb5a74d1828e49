import { DEV_RECEIPT_PUBLIC_KEY } from '../../../dev/fakes/devReceiptKeys';
import { createFakePurchaseService } from '../../../dev/fakes/fakePurchaseService';
import { createDeferred } from '../../../test/support/deferred';
import { createManualTimer } from '../../../test/support/manualTimer';
import { createTestPurchaseStore } from '../../../test/support/testPurchaseStore';

import { createPurchaseFlows } from './purchaseFlows';

const FIRST_REFERENCE = '11111111111111111111';
const SECOND_REFERENCE = '22222222222222222222';

async function createTestFlows(outcome) {
  const timer = createManualTimer();
  const getOutcome = jest.fn(() => outcome);
  const service = createFakePurchaseService(getOutcome, timer);
  jest.spyOn(service, 'createReference').mockReturnValueOnce(FIRST_REFERENCE).mockReturnValueOnce(SECOND_REFERENCE);
  const store = await createTestPurchaseStore();
  const flows = createPurchaseFlows({
    purchaseService: service,
    purchaseStore: store,
    receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY,
    clock: timer,
  });
  return { flows, service, store, timer, getOutcome };
}

/** Attempts a purchase that ends in `firstOutcome`, then switches the service to `nextOutcome`. */
async function attemptPurchase(firstOutcome, nextOutcome) {
  const context = await createTestFlows(firstOutcome);
  await context.flows.buyPro();
  context.getOutcome.mockReturnValue(nextOutcome);
  return context;
}

describe('buyPro', () => {
  test.each([
    ['paid', { kind: 'purchased', reference: FIRST_REFERENCE }],
    ['declined', { kind: 'declined', reason: 'Your card has insufficient funds.' }],
    ['failed', { kind: 'declined', reason: 'Your card has insufficient funds.' }],
    ['cancelled', { kind: 'cancelled' }],
    ['expired', { kind: 'cancelled' }],
    ['processing', { kind: 'processing', reference: FIRST_REFERENCE }],
    ['refunded', { kind: 'refunded' }],
    ['replyLost', { kind: 'unreachable' }],
    ['unreachable', { kind: 'unreachable' }],
    ['refused', { kind: 'refused', reason: 'Too many attempts. Try again in a minute.' }],
    ['invalidReceipt', { kind: 'invalidReceipt', reference: FIRST_REFERENCE }],
    ['notConfigured', { kind: 'notConfigured' }],
    ['browserUnavailable', { kind: 'browserUnavailable' }],
  ])('the outcome %s gives %j', async (outcome, expectedResult) => {
    const { flows } = await createTestFlows(outcome);

    expect(await flows.buyPro()).toEqual(expectedResult);
  });

  test.each(['declined', 'cancelled', 'processing', 'replyLost', 'unreachable', 'invalidReceipt'])(
    'the outcome %s leaves the purchase pending',
    async (outcome) => {
      const { flows, store } = await createTestFlows(outcome);

      await flows.buyPro();

      expect(await store.getEntitlement()).toMatchObject({ pro: false, pendingReference: FIRST_REFERENCE });
    },
  );

  test('no payment starts if the pending reference cannot be stored', async () => {
    const { flows, service, store } = await createTestFlows('paid');
    jest.spyOn(store, 'updateEntitlement').mockRejectedValue(new Error('database or disk is full'));
    const buyPro = jest.spyOn(service, 'buyPro');

    await Promise.allSettled([flows.buyPro()]);

    expect(buyPro).not.toHaveBeenCalled();
  });

  test('a retry succeeds after a storage error', async () => {
    const { flows, store } = await createTestFlows('paid');
    jest.spyOn(store, 'updateEntitlement').mockRejectedValueOnce(new Error('database or disk is full'));
    await Promise.allSettled([flows.buyPro()]);

    expect(await flows.buyPro()).toMatchObject({ kind: 'purchased' });
  });

  test.each(['declined', 'cancelled', 'processing', 'replyLost', 'unreachable', 'invalidReceipt'])(
    'a retry after the outcome %s reuses the reference',
    async (outcome) => {
      const { flows } = await attemptPurchase(outcome, 'paid');

      expect(await flows.buyPro()).toEqual({ kind: 'purchased', reference: FIRST_REFERENCE });
    },
  );

  test.each(['expired', 'failed', 'refunded'])('a retry after the outcome %s has a new reference', async (outcome) => {
    const { flows } = await attemptPurchase(outcome, 'paid');

    expect(await flows.buyPro()).toEqual({ kind: 'purchased', reference: SECOND_REFERENCE });
  });

  test('a double tap starts one payment', async () => {
    const { flows, service } = await createTestFlows('paid');
    const buyPro = jest.spyOn(service, 'buyPro');

    await Promise.all([flows.buyPro(), flows.buyPro()]);

    expect(buyPro).toHaveBeenCalledTimes(1);
  });

  test('a Pro user gets the existing purchase without the server', async () => {
    const { flows } = await attemptPurchase('paid', 'unreachable');

    expect(await flows.buyPro()).toEqual({ kind: 'purchased', reference: FIRST_REFERENCE });
  });

  test('a purchase in progress ends with the outcome that follows', async () => {
    const { flows, timer, getOutcome } = await createTestFlows('inProgress');
    const purchase = flows.buyPro();
    await timer.advanceTime(20_000);

    getOutcome.mockReturnValue('paid');
    await timer.advanceTime(1000);

    expect(await purchase).toMatchObject({ kind: 'purchased' });
  });
});

describe('restorePro', () => {
  test.each([
    ['test-2222 3333-4444 5555', 'paid', { kind: 'purchased', reference: 'TEST2222333344445555' }],
    ['TEST2222333344445555', 'invalidReceipt', { kind: 'invalidReceipt', reference: 'TEST2222333344445555' }],
    ['TEST2222333344445555', 'refunded', { kind: 'refunded' }],
    ['TEST2222333344445555', 'unreachable', { kind: 'unreachable' }],
    ['ZZZZZZZZZZZZZZZZZZZZ', 'paid', { kind: 'unknownReference' }],
    ['TEST-2222', 'unreachable', { kind: 'malformedReference' }],
  ])('"%s" with the outcome %s gives %j', async (typedReference, outcome, expectedResult) => {
    const { flows } = await createTestFlows(outcome);

    expect(await flows.restorePro(typedReference)).toEqual(expectedResult);
  });

  test('an abandoned checkout is unpaid', async () => {
    const { flows } = await attemptPurchase('cancelled', 'paid');

    expect(await flows.restorePro(FIRST_REFERENCE)).toEqual({ kind: 'unpaid' });
  });

  test('a failed restore keeps the pending purchase', async () => {
    const { flows, store } = await attemptPurchase('replyLost', 'paid');

    await flows.restorePro(SECOND_REFERENCE);

    expect(await store.getEntitlement()).toMatchObject({ pendingReference: FIRST_REFERENCE });
  });
});

describe('recheckPendingPurchase', () => {
  test('is skipped without a pending purchase', async () => {
    const { flows } = await createTestFlows('unreachable');

    expect(await flows.recheckPendingPurchase()).toEqual({ kind: 'skipped' });
  });

  test('is skipped while a purchase is running', async () => {
    const { flows, timer } = await createTestFlows('inProgress');
    void flows.buyPro();
    await timer.advanceTime(1000);

    expect(await flows.recheckPendingPurchase()).toEqual({ kind: 'skipped' });
  });

  test.each(['replyLost', 'processing', 'invalidReceipt'])('sets Pro once %s has become paid', async (outcome) => {
    const { flows, store } = await attemptPurchase(outcome, 'paid');

    await flows.recheckPendingPurchase();

    expect(await store.getEntitlement()).toMatchObject({ pro: true, receiptId: FIRST_REFERENCE });
  });

  test.each([
    ['keeps an open checkout', 'cancelled', 'cancelled', FIRST_REFERENCE],
    ['keeps an unsettled payment', 'processing', 'processing', FIRST_REFERENCE],
    ['keeps the purchase while offline', 'replyLost', 'unreachable', FIRST_REFERENCE],
    ['keeps the purchase while rate-limited', 'replyLost', 'refused', FIRST_REFERENCE],
    ['keeps a payment whose receipt is invalid', 'replyLost', 'invalidReceipt', FIRST_REFERENCE],
    ['discards an expired checkout', 'cancelled', 'expired', null],
    ['discards a failed payment', 'processing', 'failed', null],
    ['discards a refunded payment', 'replyLost', 'refunded', null],
    ['discards a reference that never reached the server', 'unreachable', 'paid', null],
  ])('%s', async (_description, firstOutcome, nextOutcome, expectedReference) => {
    const { flows, store } = await attemptPurchase(firstOutcome, nextOutcome);

    await flows.recheckPendingPurchase();

    expect(await store.getEntitlement()).toMatchObject({ pendingReference: expectedReference });
  });

  test('a stale response does not discard a purchase that started during the request', async () => {
    const { flows, service, store } = await attemptPurchase('unreachable', 'replyLost');
    const staleResponse = createDeferred();
    jest.spyOn(service, 'restorePro').mockReturnValueOnce(staleResponse.promise);
    const recheck = flows.recheckPendingPurchase();
    await flows.buyPro();

    staleResponse.resolve({ kind: 'unknownReference' });
    await recheck;

    expect(await store.getEntitlement()).toMatchObject({ pendingReference: FIRST_REFERENCE });
  });
});
