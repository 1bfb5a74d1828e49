import { publicKey, receipt } from '../../../test/fixtures/receipt-v1.json';
import { createManualTimer } from '../../../test/support/manualTimer';
import { createTestPurchaseStore } from '../../../test/support/testPurchaseStore';

import { redeemReceipt, verifyStoredReceipt } from './entitlement';

const PRO_ENTITLEMENT = { pro: true, ...receipt, purchasedAt: '2027-01-02T10:00:00.000Z', pendingReference: null };
const FORGED_RECEIPT = { receiptId: 'ZZZZZZZZZZZZZZZZZZZZ', signature: receipt.signature };

async function createDependencies(entitlement = {}, receiptPublicKey = publicKey) {
  return { purchaseStore: await createTestPurchaseStore(entitlement), receiptPublicKey, clock: createManualTimer() };
}

describe('redeemReceipt', () => {
  test('a valid receipt replaces the pending purchase with Pro', async () => {
    const dependencies = await createDependencies({ pendingReference: receipt.receiptId });

    await redeemReceipt(dependencies, receipt);

    expect(await dependencies.purchaseStore.getEntitlement()).toEqual({
      pro: true,
      ...receipt,
      purchasedAt: '2027-03-10T07:00:00.000Z',
      pendingReference: null,
    });
  });

  test.each([
    ['the stored receipt', receipt],
    ['a forged receipt', FORGED_RECEIPT],
  ])('%s leaves a Pro entitlement unchanged', async (_description, redeemedReceipt) => {
    const dependencies = await createDependencies(PRO_ENTITLEMENT);

    await redeemReceipt(dependencies, redeemedReceipt);

    expect(await dependencies.purchaseStore.getEntitlement()).toEqual(PRO_ENTITLEMENT);
  });

  test('a forged receipt does not set Pro', async () => {
    const dependencies = await createDependencies();

    await redeemReceipt(dependencies, FORGED_RECEIPT);

    expect(await dependencies.purchaseStore.getEntitlement()).toMatchObject({ pro: false });
  });

  test.each([
    ['becomes the pending purchase', null, 'ZZZZZZZZZZZZZZZZZZZZ'],
    ['does not replace a pending purchase', '11111111111111111111', '11111111111111111111'],
  ])('a receipt that does not verify %s', async (_description, pendingReference, expectedReference) => {
    const dependencies = await createDependencies({ pendingReference });

    await redeemReceipt(dependencies, FORGED_RECEIPT);

    expect(await dependencies.purchaseStore.getEntitlement()).toMatchObject({ pendingReference: expectedReference });
  });
});

describe('verifyStoredReceipt', () => {
  test.each([
    ['a new installation stays free', {}, false],
    ['a valid receipt keeps Pro', PRO_ENTITLEMENT, true],
    ['a valid receipt regains Pro', { ...PRO_ENTITLEMENT, pro: false }, true],
    ['a forged receipt loses Pro', { ...PRO_ENTITLEMENT, ...FORGED_RECEIPT }, false],
  ])('%s', async (_description, entitlement, expectedPro) => {
    const dependencies = await createDependencies(entitlement);

    await verifyStoredReceipt(dependencies);

    expect(await dependencies.purchaseStore.getEntitlement()).toMatchObject({ pro: expectedPro });
  });

  test('a build without a public key suspends Pro without deleting the receipt', async () => {
    const dependencies = await createDependencies(PRO_ENTITLEMENT, '');

    await verifyStoredReceipt(dependencies);

    expect(await dependencies.purchaseStore.getEntitlement()).toMatchObject({ pro: false, ...receipt });
  });

  test.each([
    ['a receipt that stops verifying becomes pending', FORGED_RECEIPT, 'ZZZZZZZZZZZZZZZZZZZZ'],
    ['a receipt rejected at an earlier launch does not become pending', { ...FORGED_RECEIPT, pro: false }, null],
    ['a malformed receipt ID does not become pending', { receiptId: 'not a reference' }, null],
  ])('%s', async (_description, changes, expectedReference) => {
    const dependencies = await createDependencies({ ...PRO_ENTITLEMENT, ...changes });

    await verifyStoredReceipt(dependencies);

    expect(await dependencies.purchaseStore.getEntitlement()).toMatchObject({ pendingReference: expectedReference });
  });
});
