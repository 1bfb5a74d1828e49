import { registerCleanup } from './support/cleanup';
import { startClientAndServer } from './support/testClient';
import { createTestDatabase } from './support/testDatabase';
import { createTestServer, postCheckout, suspendNextPaymentCreation } from './support/testServer';

test('the health endpoint succeeds while the database is up', async () => {
  const { server } = await createTestServer();

  const response = await server.inject('/health');

  expect(response.statusCode).toBe(200);
});

test('the health endpoint fails while the database is down', async () => {
  const { server, database } = await createTestServer();
  await database.startOutage();

  const response = await server.inject('/health');

  expect(response.statusCode).toBe(503);
});

test('a database error is not disclosed to the client', async () => {
  const { server, database } = await createTestServer();
  await database.startOutage();

  const response = await postCheckout(server);

  expect(response.json()).toEqual({ kind: 'unavailable' });
});

test('two instances can migrate an empty database at once', async () => {
  const { createInstance } = await createTestServer();
  const emptyDatabase = await createTestDatabase();
  registerCleanup(emptyDatabase.dropDatabase);
  const options = { databaseUrl: emptyDatabase.url };

  await Promise.all([createInstance(options), createInstance(options)]);

  expect(await emptyDatabase.listPurchases()).toEqual([]);
});

describe('a request in flight during a shutdown', () => {
  async function getResponseDuringShutdown() {
    const { server, gateway, flows, fetchSpy } = await startClientAndServer();
    const { waitForCall, resumeCall } = suspendNextPaymentCreation(gateway);
    const purchase = flows.buyPro();
    await waitForCall();
    const shutdown = server.close();
    resumeCall();
    await Promise.all([purchase, shutdown]);
    return fetchSpy.mock.results[0].value;
  }

  test('succeeds', async () => {
    const response = await getResponseDuringShutdown();

    expect(response.status).toBe(200);
  });

  test('does not keep its connection alive', async () => {
    const response = await getResponseDuringShutdown();

    expect(response.headers.get('connection')).toBe('close');
  });
});
