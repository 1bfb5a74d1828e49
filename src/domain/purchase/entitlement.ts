import type { Clock } from '../time/clock';

import type { ReceiptResult } from './purchaseResults';
import type { Entitlement, PurchaseStore } from './purchaseStore';
import { verifyReceipt, type Receipt } from './receipt';
import { parseReference } from './reference';

export interface EntitlementDependencies {
  purchaseStore: PurchaseStore;
  /** Empty in an unconfigured build, where no receipt verifies. */
  receiptPublicKey: string;
  clock: Clock;
}

/**
 * A receipt that does not verify can still be paid, if the key was rotated. As the pending purchase it gets a new
 * receipt instead of a new charge. An earlier pending purchase is kept, because it may be paid too.
 */
function selectPendingReference({ pendingReference }: Entitlement, unverifiedReceiptId: string): string | null {
  return pendingReference ?? parseReference(unverifiedReceiptId);
}

/** Sets Pro if `receipt`, from the server or a backup, verifies. Works offline. */
export async function redeemReceipt(
  { purchaseStore, receiptPublicKey, clock }: EntitlementDependencies,
  receipt: Receipt,
): Promise<ReceiptResult> {
  const { receiptId, signature } = receipt;
  const entitlement = await purchaseStore.getEntitlement();
  if (!verifyReceipt(receipt, receiptPublicKey)) {
    if (!entitlement.pro) {
      await purchaseStore.updateEntitlement({ pendingReference: selectPendingReference(entitlement, receiptId) });
    }
    return { kind: 'invalidReceipt', reference: receiptId };
  }

  const isSamePurchase = entitlement.receiptId === receiptId;
  const purchasedAt = isSamePurchase ? entitlement.purchasedAt : clock.getCurrentTime().toISOString();
  await purchaseStore.updateEntitlement({ pro: true, receiptId, signature, purchasedAt, pendingReference: null });
  return { kind: 'purchased', reference: receiptId };
}

/** Sets `pro` to whether the stored receipt verifies. Runs at launch, offline. */
export async function verifyStoredReceipt({ purchaseStore, receiptPublicKey }: EntitlementDependencies): Promise<void> {
  const entitlement = await purchaseStore.getEntitlement();
  const { pro, receiptId, signature } = entitlement;
  const isValid = receiptId !== null && signature !== null && verifyReceipt({ receiptId, signature }, receiptPublicKey);

  if (isValid && !pro) await purchaseStore.updateEntitlement({ pro: true });
  if (!isValid && pro) {
    const pendingReference = selectPendingReference(entitlement, receiptId ?? '');
    await purchaseStore.updateEntitlement({ pro: false, pendingReference });
  }
}
