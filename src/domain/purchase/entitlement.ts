import type { Clock } from '../time/clock';

import type { ReceiptResult } from './purchaseResults';
import type { PurchaseStore } from './purchaseStore';
import { verifyReceipt, type Receipt } from './receipt';
import { parseReference } from './reference';

export interface EntitlementDependencies {
  purchaseStore: PurchaseStore;
  /** Empty in an unconfigured build, where no receipt verifies. */
  receiptPublicKey: string;
  clock: Clock;
}

/** Sets Pro if `receipt`, from the server or a backup, verifies. Otherwise changes nothing. Works offline. */
export async function redeemReceipt(
  { purchaseStore, receiptPublicKey, clock }: EntitlementDependencies,
  receipt: Receipt,
): Promise<ReceiptResult> {
  const { receiptId, signature } = receipt;
  if (!verifyReceipt(receipt, receiptPublicKey)) return { kind: 'invalidReceipt', reference: receiptId };

  const entitlement = await purchaseStore.getEntitlement();
  const isSamePurchase = entitlement.receiptId === receiptId;
  const purchasedAt = isSamePurchase ? entitlement.purchasedAt : clock.getCurrentTime().toISOString();
  await purchaseStore.updateEntitlement({ pro: true, receiptId, signature, purchasedAt, pendingReference: null });
  return { kind: 'purchased', reference: receiptId };
}

/** Sets `pro` to whether the stored receipt verifies, and returns it. Runs at launch, offline. */
export async function verifyStoredReceipt({
  purchaseStore,
  receiptPublicKey,
}: EntitlementDependencies): Promise<boolean> {
  const { pro, receiptId, signature, pendingReference } = await purchaseStore.getEntitlement();
  const isValid = receiptId !== null && signature !== null && verifyReceipt({ receiptId, signature }, receiptPublicKey);

  if (isValid && !pro) await purchaseStore.updateEntitlement({ pro: true });
  if (!isValid && pro) {
    // After a key rotation the purchase is still paid. As a pending purchase it gets a new receipt, not a new charge.
    await purchaseStore.updateEntitlement({
      pro: false,
      pendingReference: pendingReference ?? parseReference(receiptId ?? ''),
    });
  }
  return isValid;
}
