import { createPurchaseFlows } from '../../../src/domain/purchase/purchaseFlows';
import { createPurchaseService } from '../../../src/platform/purchase/createPurchaseService';
import { createManualTimer } from '../../../test/support/manualTimer';
import { createTestPurchaseStore } from '../../../test/support/testPurchaseStore';

import { createTestServer, PUBLIC_KEY, setLatestPaymentStatus } from './testServer';

/** Creates the app's real flows on its real `PurchaseService`. `openBrowser` acts as the user on the payment page. */
export async function createTestClient({
  serverUrl,
  openBrowser = jest.fn(),
  receiptPublicKey = PUBLIC_KEY,
  purchaseStore: existingStore = null,
}) {
  const purchaseStore = existingStore ?? (await createTestPurchaseStore());
  const timer = createManualTimer();
  const fetchSpy = jest.fn(fetch);
  const purchaseService = createPurchaseService({
    serverUrl,
    receiptPublicKey,
    fetch: fetchSpy,
    timer,
    webBrowser: { openAuthSessionAsync: openBrowser },
    crypto,
  });
  const dependencies = { purchaseService, purchaseStore, receiptPublicKey, clock: timer };
  return { flows: createPurchaseFlows(dependencies), dependencies, purchaseStore, timer, fetchSpy, openBrowser };
}

/** Starts the server on a loopback port, with a client whose user pays unless `openBrowser` is overridden. */
export async function startClientAndServer(serverOverrides = {}) {
  const testServer = await createTestServer(serverOverrides);
  const serverUrl = await testServer.server.listen({ host: '127.0.0.1', port: 0 });
  const openBrowser = jest.fn(async () => setLatestPaymentStatus(testServer.gateway, { kind: 'paid' }));

  async function restartServer(instanceOverrides = {}) {
    await testServer.server.close();
    const instance = await testServer.createInstance(instanceOverrides);
    await instance.listen({ host: '127.0.0.1', port: Number(new URL(serverUrl).port) });
  }

  const client = await createTestClient({ serverUrl, openBrowser });
  return { ...testServer, ...client, serverUrl, restartServer };
}
