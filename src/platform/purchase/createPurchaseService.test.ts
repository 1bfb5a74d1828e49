import { publicKey, receipt } from '../../../test/fixtures/receipt-v1.json';
import { createManualTimer } from '../../../test/support/manualTimer';
import { waitForDelay } from '../../domain/time/timer';

import { createPurchaseService } from './createPurchaseService';

const REFERENCE = '7K3MQ0ZD1XV8HW4TB9RC';
const OPEN_STATUS = { kind: 'open', paymentUrl: 'https://payment.invalid/1', declineReason: null };
const PAID_STATUS = { kind: 'paid', receipt };

function createResponse(body) {
  return { json: async () => body };
}

/** Creates a service whose checkout is open and whose next lookup is paid. */
function createTestService(overrides = {}) {
  const timer = createManualTimer();
  const fetch = jest.fn(async (url) => createResponse(url.endsWith('/checkout') ? OPEN_STATUS : PAID_STATUS));
  const openAuthSessionAsync = jest.fn(async () => ({ type: 'cancel' }));
  const service = createPurchaseService({
    serverUrl: 'https://server.invalid',
    receiptPublicKey: publicKey,
    fetch,
    timer,
    webBrowser: { openAuthSessionAsync },
    crypto: { getRandomValues: (bytes) => bytes.fill(0xff) },
    ...overrides,
  });
  return { service, fetch, timer, openAuthSessionAsync };
}

test("a reference comes from the device's secure random source", () => {
  const { service } = createTestService();

  expect(service.createReference()).toBe('ZZZZZZZZZZZZZZZZZZZZ');
});

test('a purchase sends no user data', async () => {
  const { service, fetch } = createTestService();

  await service.buyPro(REFERENCE);

  expect(fetch.mock.calls.map(([url, { body }]) => [url, JSON.parse(body)])).toEqual([
    ['https://server.invalid/v1/checkout', { reference: REFERENCE, receiptPublicKey: publicKey }],
    ['https://server.invalid/v1/restore', { reference: REFERENCE }],
  ]);
});

test('the server URL may end in a slash', async () => {
  const { service, fetch } = createTestService({ serverUrl: 'https://server.invalid/api/' });

  await service.restorePro(REFERENCE);

  expect(fetch.mock.calls[0][0]).toBe('https://server.invalid/api/v1/restore');
});

describe('the payment page', () => {
  test('opens in an ephemeral session that the return link closes', async () => {
    const { service, openAuthSessionAsync } = createTestService();

    await service.buyPro(REFERENCE);

    expect(openAuthSessionAsync.mock.calls).toEqual([
      ['https://payment.invalid/1', 'voiceflashcards://purchase-return', { preferEphemeralSession: true }],
    ]);
  });

  test.each(['success', 'cancel', 'dismiss'])('may close with %s after a payment', async (type) => {
    const { service, openAuthSessionAsync } = createTestService();
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await service.buyPro(REFERENCE)).toEqual(PAID_STATUS);
  });

  test('may stay open for an hour', async () => {
    const { service, timer, openAuthSessionAsync } = createTestService();
    openAuthSessionAsync.mockImplementation(() => waitForDelay(timer, 3_600_000));

    const purchase = service.buyPro(REFERENCE);
    await timer.advanceTime(3_600_000);

    expect(await purchase).toEqual(PAID_STATUS);
  });

  test('is reported as unavailable on a phone without a browser', async () => {
    const { service, openAuthSessionAsync } = createTestService();
    openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

    expect(await service.buyPro(REFERENCE)).toEqual({ kind: 'browserUnavailable' });
  });
});

describe('the request timeout', () => {
  test.each([
    [14_999, 'paid'],
    [15_001, 'unreachable'],
  ])('a response body that takes %i ms gives %s', async (delayMs, expectedKind) => {
    const { service, fetch, timer } = createTestService();
    fetch.mockResolvedValue({ json: () => waitForDelay(timer, delayMs).then(() => PAID_STATUS) });

    const response = service.restorePro(REFERENCE);
    await timer.advanceTime(delayMs);

    expect(await response).toMatchObject({ kind: expectedKind });
  });

  test('aborts the request', async () => {
    const { service, fetch, timer } = createTestService();
    fetch.mockReturnValue(new Promise(() => {}));

    void service.restorePro(REFERENCE);
    await timer.advanceTime(15_000);

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });
});

test.each([
  ["a captive portal's page", '<html>Sign in to continue</html>'],
  ["a proxy's error", '{"message":"Not Found"}'],
  ['a payment without a receipt', '{"kind":"paid"}'],
])('%s counts as an unreachable server', async (_description, bodyText) => {
  const { service, fetch } = createTestService();
  fetch.mockResolvedValue({ json: async () => JSON.parse(bodyText) });

  expect(await service.restorePro(REFERENCE)).toEqual({ kind: 'unreachable' });
});

describe.each([{ serverUrl: '' }, { receiptPublicKey: '' }, { receiptPublicKey: 'abc' }])('with %j', (settings) => {
  test.each(['buyPro', 'restorePro'])('%s reports an unconfigured build', async (methodName) => {
    const { service } = createTestService(settings);

    expect(await service[methodName](REFERENCE)).toEqual({ kind: 'notConfigured' });
  });

  test('no checkout is requested', async () => {
    const { service, fetch } = createTestService(settings);

    await service.buyPro(REFERENCE);

    expect(fetch).not.toHaveBeenCalled();
  });
});
