import { createDeferred } from '../../test/support/deferred';

import { createTestClient, startClientAndServer } from './support/testClient';
import { setLatestPaymentStatus, suspendNextPaymentCreation } from './support/testServer';

async function fetchWithLostResponse(url, init) {
  await fetch(url, init);
  throw new TypeError('Network request failed');
}

describe('a slow server', () => {
  async function buyUntilTimeout() {
    const context = await startClientAndServer();
    const { waitForCall, resumeCall } = suspendNextPaymentCreation(context.gateway);
    const purchase = context.flows.buyPro();
    await waitForCall();
    await context.timer.advanceTime(15_000);
    return { ...context, resumeCall, result: await purchase };
  }

  test('is unreachable after 15 s', async () => {
    const { result } = await buyUntilTimeout();

    expect(result).toEqual({ kind: 'unreachable' });
  });

  test('records one purchase when the retry overlaps the slow request', async () => {
    const { flows, database, resumeCall } = await buyUntilTimeout();

    resumeCall();
    await flows.buyPro();

    expect(await database.listPurchases()).toMatchObject([{ status: 'paid' }]);
  });
});

test('a stopped server is unreachable', async () => {
  const { flows, server } = await startClientAndServer();
  await server.close();

  expect(await flows.buyPro()).toEqual({ kind: 'unreachable' });
});

test('a retry after a lost checkout response records one purchase', async () => {
  const { flows, database, fetchSpy } = await startClientAndServer();
  fetchSpy.mockImplementationOnce(fetchWithLostResponse);
  await flows.buyPro();

  await flows.buyPro();

  expect(await database.listPurchases()).toMatchObject([{ status: 'paid' }]);
});

describe('after a payment whose confirmation is lost', () => {
  async function buyWithLostConfirmation() {
    const context = await startClientAndServer();
    context.fetchSpy.mockImplementationOnce(fetch).mockImplementationOnce(fetchWithLostResponse);
    await context.flows.buyPro();
    return context;
  }

  test('the free tier stays', async () => {
    const { purchaseStore } = await buyWithLostConfirmation();

    expect(await purchaseStore.getEntitlement()).toMatchObject({ pro: false });
  });

  test('the next launch sets Pro', async () => {
    const { serverUrl, purchaseStore } = await buyWithLostConfirmation();

    const relaunchedClient = await createTestClient({ serverUrl, purchaseStore });
    await relaunchedClient.flows.recheckPendingPurchase();

    expect(await purchaseStore.getEntitlement()).toMatchObject({ pro: true });
  });

  test('a retry opens no second payment page', async () => {
    const { flows, openBrowser } = await buyWithLostConfirmation();

    await flows.buyPro();

    expect(openBrowser).toHaveBeenCalledTimes(1);
  });
});

test('an app killed on the payment page has Pro after the next launch', async () => {
  const { flows, gateway, serverUrl, purchaseStore, openBrowser } = await startClientAndServer();
  const pageOpening = createDeferred();
  const pageClosing = createDeferred();
  openBrowser.mockImplementation(() => {
    pageOpening.resolve();
    return pageClosing.promise;
  });
  void flows.buyPro();
  await pageOpening.promise;
  setLatestPaymentStatus(gateway, { kind: 'paid' });

  const relaunchedClient = await createTestClient({ serverUrl, purchaseStore });
  await relaunchedClient.flows.recheckPendingPurchase();

  expect(await purchaseStore.getEntitlement()).toMatchObject({ pro: true });
});

test('a purchase completes across a server restart', async () => {
  const { flows, gateway, openBrowser, restartServer } = await startClientAndServer();
  openBrowser.mockImplementation(async () => {
    await restartServer();
    setLatestPaymentStatus(gateway, { kind: 'paid' });
  });

  expect(await flows.buyPro()).toMatchObject({ kind: 'purchased' });
});

describe('a database outage', () => {
  test('makes the server unreachable', async () => {
    const { flows, database } = await startClientAndServer();
    await database.startOutage();

    expect(await flows.buyPro()).toEqual({ kind: 'unreachable' });
  });

  test('prevents a payment from starting', async () => {
    const { flows, database, gateway } = await startClientAndServer();
    await database.startOutage();

    await flows.buyPro();

    expect(gateway.listPaymentIds()).toEqual([]);
  });

  test('during the payment only delays Pro', async () => {
    const { flows, database, gateway, openBrowser } = await startClientAndServer();
    openBrowser.mockImplementation(async () => {
      await database.startOutage();
      setLatestPaymentStatus(gateway, { kind: 'paid' });
    });
    await flows.buyPro();
    await database.endOutage();

    expect(await flows.recheckPendingPurchase()).toMatchObject({ kind: 'purchased' });
  });
});
