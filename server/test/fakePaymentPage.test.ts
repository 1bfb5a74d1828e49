import { registerFakePaymentPage } from '../dev/fakePaymentPage';

import { createTestServer, postCheckout, postRestore } from './support/testServer';

async function createPaymentPage() {
  const { server, gateway } = await createTestServer();
  registerFakePaymentPage(server, gateway);
  const checkoutResponse = await postCheckout(server);
  return { server, pagePath: new URL(checkoutResponse.json().paymentUrl).pathname };
}

test('the page shows the price', async () => {
  const { server, pagePath } = await createPaymentPage();

  const response = await server.inject(pagePath);

  expect(response.body).toContain('Pay €14.99');
});

test.each([
  ['pay', { kind: 'paid' }],
  ['decline', { kind: 'open', declineReason: 'Your card has insufficient funds.' }],
])('the %s button sets the status of the payment', async (action, expectedStatus) => {
  const { server, pagePath } = await createPaymentPage();

  await server.inject({ method: 'POST', url: pagePath, query: { action } });

  expect((await postRestore(server)).json()).toMatchObject(expectedStatus);
});
