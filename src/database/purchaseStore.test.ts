import { createTestDatabase } from '../../test/support/testDatabase';

import { createPurchaseStore } from './purchaseStore';

const PRO_ENTITLEMENT = { pro: true, receiptId: 'receipt', signature: 'signature' };

let store;

beforeEach(async () => {
  store = createPurchaseStore(await createTestDatabase());
});

test('a new database has no purchase', async () => {
  expect(await store.getEntitlement()).toEqual({
    pro: false,
    receiptId: null,
    signature: null,
    purchasedAt: null,
    pendingReference: null,
  });
});

test('an update without `pro` keeps Pro', async () => {
  await store.updateEntitlement(PRO_ENTITLEMENT);

  await store.updateEntitlement({ pendingReference: 'reference' });

  expect(await store.getEntitlement()).toMatchObject({ pro: true, pendingReference: 'reference' });
});

test('an update of only `pro` keeps the receipt', async () => {
  await store.updateEntitlement(PRO_ENTITLEMENT);

  await store.updateEntitlement({ pro: false });

  expect(await store.getEntitlement()).toMatchObject({ pro: false, receiptId: 'receipt' });
});

test('concurrent updates apply in call order', async () => {
  await Promise.all([
    store.updateEntitlement({ pendingReference: 'first' }),
    store.updateEntitlement({ pendingReference: 'second' }),
  ]);

  expect((await store.getEntitlement()).pendingReference).toBe('second');
});
