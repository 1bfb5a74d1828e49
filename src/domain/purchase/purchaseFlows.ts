import { redeemReceipt, type EntitlementDependencies } from './entitlement';
import type { BuyResult, LookupResult, RecheckResult, RestoreResult } from './purchaseResults';
import type { BuyResponse, PurchaseService, RestoreResponse } from './purchaseService';
import { parseReference } from './reference';

interface PurchaseDependencies extends EntitlementDependencies {
  purchaseService: PurchaseService;
}

export interface PurchaseFlows {
  /** A call made while another is running shares its result. */
  buyPro(): Promise<BuyResult>;
  restorePro(typedReference: string): Promise<RestoreResult>;
  /** Completes a purchase whose result never arrived. Runs at launch and on each return to the foreground. */
  recheckPendingPurchase(): Promise<RecheckResult>;
}

/** True if the purchase can never yield a receipt, so that discarding its reference loses no payment. */
function isClosed({ kind }: BuyResponse): boolean {
  return kind === 'expired' || kind === 'failed' || kind === 'refunded';
}

/** Create one instance per app: it keeps concurrent flows from overwriting each other's pending reference. */
export function createPurchaseFlows(dependencies: PurchaseDependencies): PurchaseFlows {
  const { purchaseService, purchaseStore } = dependencies;
  let runningPurchase: Promise<BuyResult> | null = null;
  let startedPurchaseCount = 0;

  async function applyBuyResponse(reference: string, response: BuyResponse): Promise<BuyResult> {
    switch (response.kind) {
      case 'paid':
        return redeemReceipt(dependencies, response.receipt);
      case 'open':
        if (response.declineReason === null) return { kind: 'cancelled' };
        return { kind: 'declined', reason: response.declineReason };
      case 'failed':
        return { kind: 'declined', reason: response.reason };
      case 'expired':
      case 'unknownReference':
        return { kind: 'cancelled' };
      case 'processing':
        return { kind: 'processing', reference };
      default:
        return response;
    }
  }

  async function applyRestoreResponse(reference: string, response: RestoreResponse): Promise<LookupResult> {
    switch (response.kind) {
      case 'paid':
        return redeemReceipt(dependencies, response.receipt);
      case 'open':
      case 'expired':
        return { kind: 'unpaid' };
      case 'failed':
        return { kind: 'declined', reason: response.reason };
      case 'processing':
        return { kind: 'processing', reference };
      default:
        return response;
    }
  }

  async function runCheckout(reference: string): Promise<BuyResult> {
    // Stored before the request, so that a payment is found again if the app is killed or the response is lost.
    await purchaseStore.updateEntitlement({ pendingReference: reference });
    const response = await purchaseService.buyPro(reference);
    if (isClosed(response)) await purchaseStore.updateEntitlement({ pendingReference: null });
    return applyBuyResponse(reference, response);
  }

  async function runPurchase(): Promise<BuyResult> {
    startedPurchaseCount += 1;
    const { pro, receiptId, pendingReference } = await purchaseStore.getEntitlement();
    if (pro && receiptId !== null) return { kind: 'purchased', reference: receiptId };
    if (pendingReference === null) return runCheckout(purchaseService.createReference());

    const response = await purchaseService.restorePro(pendingReference);
    if (isClosed(response)) return runCheckout(purchaseService.createReference());
    if (response.kind === 'open' || response.kind === 'unknownReference') return runCheckout(pendingReference);
    return applyBuyResponse(pendingReference, response);
  }

  return {
    buyPro() {
      runningPurchase ??= runPurchase().finally(() => {
        runningPurchase = null;
      });
      return runningPurchase;
    },

    async restorePro(typedReference) {
      const reference = parseReference(typedReference);
      if (reference === null) return { kind: 'malformedReference' };
      return applyRestoreResponse(reference, await purchaseService.restorePro(reference));
    },

    async recheckPendingPurchase() {
      if (runningPurchase !== null) return { kind: 'skipped' };
      const initialPurchaseCount = startedPurchaseCount;
      const { pendingReference } = await purchaseStore.getEntitlement();
      if (pendingReference === null) return { kind: 'skipped' };

      const response = await purchaseService.restorePro(pendingReference);
      const isAbandoned = isClosed(response) || response.kind === 'unknownReference';
      // A purchase that started during the request now owns the pending reference.
      const isStale = startedPurchaseCount !== initialPurchaseCount;
      if (isAbandoned && !isStale) await purchaseStore.updateEntitlement({ pendingReference: null });
      return applyRestoreResponse(pendingReference, response);
    },
  };
}
