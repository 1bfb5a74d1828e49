import { startStripeStub } from './support/stripeStub';
import { startClientAndServer } from './support/testClient';
import { createTestServer, postCheckout } from './support/testServer';

const GENERIC_REASON = 'The payment did not go through. Try another way to pay.';
const OPEN_STATUS = { kind: 'open', paymentUrl: 'https://checkout.invalid/cs_test_1', declineReason: null };

function createPaidSession(charge = { refunded: false, amount_refunded: 0 }) {
  const paymentIntent = { status: 'succeeded', latest_charge: charge };
  return { status: 'complete', payment_status: 'paid', url: null, payment_intent: paymentIntent };
}

function createDelayedSession(paymentIntentStatus) {
  return { status: 'complete', payment_status: 'unpaid', url: null, payment_intent: { status: paymentIntentStatus } };
}

function createDeclinedSession(type, message) {
  return { payment_intent: { status: 'requires_payment_method', last_payment_error: { type, message } } };
}

describe('createPayment', () => {
  test('requests one payment of 14.99 euros with no customer data', async () => {
    const { gateway, createRequests } = await startStripeStub();

    await gateway.createPayment('purchase-1');

    expect(createRequests[0].parameters).toEqual({
      mode: 'payment',
      'line_items[0][quantity]': '1',
      'line_items[0][price_data][currency]': 'eur',
      'line_items[0][price_data][unit_amount]': '1499',
      'line_items[0][price_data][product_data][name]': 'Voice Flashcards Pro',
      'line_items[0][price_data][product_data][description]': 'Unlimited sessions and every mode. Pay once.',
      'adaptive_pricing[enabled]': 'false',
      client_reference_id: 'purchase-1',
      origin_context: 'mobile_app',
      success_url: 'https://server.invalid/return',
      cancel_url: 'https://server.invalid/return',
    });
  });

  test.each([
    ['the same session for the same purchase', 'purchase-1', 'cs_test_1'],
    ['another session for another purchase', 'purchase-2', 'cs_test_2'],
  ])('returns %s', async (_description, purchaseId, expectedPaymentId) => {
    const { gateway } = await startStripeStub();
    await gateway.createPayment('purchase-1');

    expect(await gateway.createPayment(purchaseId)).toBe(expectedPaymentId);
  });

  test.each(['connectionReset', 'idempotencyConflict'])('retries after %s without a second session', async (fault) => {
    const { gateway, queuedFaults } = await startStripeStub();
    queuedFaults.push(fault);

    expect(await gateway.createPayment('purchase-1')).toBe('cs_test_1');
  });

  test('rejects during an outage', async () => {
    const { gateway, queuedFaults } = await startStripeStub();
    queuedFaults.push('serverError');

    await expect(gateway.createPayment('purchase-1')).rejects.toMatchObject({ type: 'StripeAPIError' });
  });
});

describe('getPaymentStatus', () => {
  test.each([
    ['a new session is open', {}, OPEN_STATUS],
    ['a session awaiting 3-D Secure is open', { payment_intent: { status: 'requires_action' } }, OPEN_STATUS],
    [
      "a declined card has Stripe's reason",
      createDeclinedSession('card_error', 'Your card has expired.'),
      { ...OPEN_STATUS, declineReason: 'Your card has expired.' },
    ],
    [
      'an error written for developers has a generic reason',
      createDeclinedSession('invalid_request_error', 'The PaymentMethod failed authentication.'),
      { ...OPEN_STATUS, declineReason: GENERIC_REASON },
    ],
    ['an expired session is expired', { status: 'expired', url: null }, { kind: 'expired' }],
    [
      'an expired session whose payment is in progress is processing',
      { status: 'expired', url: null, payment_intent: { status: 'processing' } },
      { kind: 'processing' },
    ],
    [
      'a succeeded payment is paid before its session is updated',
      { payment_intent: createPaidSession().payment_intent },
      { kind: 'paid' },
    ],
    ['a paid session is paid', createPaidSession(), { kind: 'paid' }],
    ['a partial refund stays paid', createPaidSession({ refunded: false, amount_refunded: 500 }), { kind: 'paid' }],
    ['a full refund is refunded', createPaidSession({ refunded: true, amount_refunded: 1499 }), { kind: 'refunded' }],
    ['an unsettled direct debit is processing', createDelayedSession('processing'), { kind: 'processing' }],
    ['an unpaid voucher is processing', createDelayedSession('requires_action'), { kind: 'processing' }],
    [
      'a rejected direct debit is failed',
      createDelayedSession('requires_payment_method'),
      { kind: 'failed', reason: GENERIC_REASON },
    ],
    [
      'a cancelled direct debit is failed',
      createDelayedSession('canceled'),
      { kind: 'failed', reason: GENERIC_REASON },
    ],
    ['an unknown session status is processing', { status: 'future_status', url: null }, { kind: 'processing' }],
  ])('%s', async (_description, sessionChanges, expectedStatus) => {
    const { gateway, updateLatestSession } = await startStripeStub();
    const paymentId = await gateway.createPayment('purchase-1');
    updateLatestSession(sessionChanges);

    expect(await gateway.getPaymentStatus(paymentId)).toEqual(expectedStatus);
  });

  test('rejects for a session of another account', async () => {
    const { gateway } = await startStripeStub();

    await expect(gateway.getPaymentStatus('cs_live_1')).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe('behind the server', () => {
  test('a paid session completes a purchase in the app', async () => {
    const stripe = await startStripeStub();
    const { flows, openBrowser } = await startClientAndServer({ paymentGateway: stripe.gateway });
    openBrowser.mockImplementation(() => stripe.updateLatestSession(createPaidSession()));

    expect(await flows.buyPro()).toMatchObject({ kind: 'purchased' });
  });

  test('50 concurrent checkouts create one session', async () => {
    const stripe = await startStripeStub();
    const { server } = await createTestServer({ paymentGateway: stripe.gateway });

    await Promise.all(Array.from({ length: 50 }, () => postCheckout(server)));

    expect(stripe.sessions).toHaveLength(1);
  });

  test('a retry reuses a session that was created but not stored', async () => {
    const stripe = await startStripeStub();
    const { server, database } = await createTestServer({ paymentGateway: stripe.gateway });
    const { createPayment } = stripe.gateway;
    jest.spyOn(stripe.gateway, 'createPayment').mockImplementationOnce(async (purchaseId) => {
      await database.startOutage();
      return createPayment(purchaseId);
    });
    await postCheckout(server);
    await database.endOutage();

    const response = await postCheckout(server);

    expect(response.json().paymentUrl).toBe('https://checkout.invalid/cs_test_1');
  });

  test('a revoked API key is a server error, not a refusal', async () => {
    const stripe = await startStripeStub('sk_test_revoked');
    const { server } = await createTestServer({ paymentGateway: stripe.gateway });

    const response = await postCheckout(server);

    expect(response.statusCode).toBe(503);
  });
});
