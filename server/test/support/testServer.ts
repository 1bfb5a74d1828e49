import { derivePublicKey } from '../../../src/domain/purchase/receipt';
import { createDeferred } from '../../../test/support/deferred';
import { createFakeGateway } from '../../dev/fakeGateway';
import { createServer, type ServerOptions } from '../../src/createServer';

import { registerCleanup } from './cleanup';
import { createTestDatabase } from './testDatabase';

export const SIGNING_KEY = '17'.repeat(32);
export const PUBLIC_KEY = derivePublicKey(SIGNING_KEY);
export const REFERENCE = '7K3MQ0ZD1XV8HW4TB9RC';

/** Creates the real server on its own database, with the fake gateway. */
export async function createTestServer(overrides: Partial<ServerOptions> = {}) {
  const database = await createTestDatabase();
  registerCleanup(database.dropDatabase);
  const gateway = createFakeGateway('https://payment.invalid');
  const logLines: string[] = [];

  /** Creates another instance on the same database and gateway. */
  async function createInstance(instanceOverrides: Partial<ServerOptions> = {}) {
    const instance = await createServer({
      databaseUrl: database.url,
      receiptSigningKey: SIGNING_KEY,
      paymentGateway: gateway,
      rateLimitPerMinute: 1000,
      logStream: { write: (line) => logLines.push(line) },
      ...overrides,
      ...instanceOverrides,
    });
    registerCleanup(() => instance.close());
    return instance;
  }

  return { server: await createInstance(), createInstance, database, gateway, getLog: () => logLines.join('') };
}

export function postCheckout(server, bodyOverrides = {}) {
  const body = { reference: REFERENCE, receiptPublicKey: PUBLIC_KEY, ...bodyOverrides };
  return server.inject({ method: 'POST', url: '/v1/checkout', body });
}

export function postRestore(server, requestOverrides = {}) {
  return server.inject({ method: 'POST', url: '/v1/restore', body: { reference: REFERENCE }, ...requestOverrides });
}

export function setLatestPaymentStatus(gateway, status) {
  gateway.setPaymentStatus(gateway.listPaymentIds().at(-1), status);
}

/** Creates a test server that has one purchase, of `REFERENCE`, whose payment has `status`. */
export async function createServerWithPurchase(status) {
  const testServer = await createTestServer();
  await postCheckout(testServer.server);
  setLatestPaymentStatus(testServer.gateway, status);
  return testServer;
}

/** Makes the gateway's next `createPayment` call wait until `resumeCall` is called or the test ends. */
export function suspendNextPaymentCreation(gateway) {
  const callStart = createDeferred();
  const resumption = createDeferred();
  const { createPayment } = gateway;
  jest.spyOn(gateway, 'createPayment').mockImplementationOnce(async (purchaseId) => {
    callStart.resolve();
    await resumption.promise;
    return createPayment(purchaseId);
  });
  registerCleanup(resumption.resolve);
  return { waitForCall: () => callStart.promise, resumeCall: resumption.resolve };
}
