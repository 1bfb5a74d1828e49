import type { PurchaseStatus } from '../../src/domain/purchase/checkoutProtocol';
import type { PurchaseService, RequestFailure } from '../../src/domain/purchase/purchaseService';
import { signReceipt } from '../../src/domain/purchase/receipt';
import { generateReference } from '../../src/domain/purchase/reference';
import { waitForDelay, type Timer } from '../../src/domain/time/timer';

import { DEV_RECEIPT_SIGNING_KEY } from './devReceiptKeys';

export const FAKE_PURCHASE_OUTCOMES = [
  'paid',
  'declined',
  'cancelled',
  // A delayed payment. It settles once the outcome is switched to 'paid' or 'failed'.
  'processing',
  'failed',
  'expired',
  'refunded',
  // The payment succeeds, but `buyPro` reports 'unreachable'.
  'replyLost',
  // Calls stay pending until the outcome is switched.
  'inProgress',
  'invalidReceipt',
  'unreachable',
  'refused',
  'notConfigured',
  'browserUnavailable',
] as const;
export type FakePurchaseOutcome = (typeof FAKE_PURCHASE_OUTCOMES)[number];

/** A purchase that every instance of the fake knows as paid, for trying Restore. */
export const FAKE_PAID_REFERENCE = 'TEST2222333344445555';

const DECLINE_REASON = 'Your card has insufficient funds.';
const REFUSAL_REASON = 'Too many attempts. Try again in a minute.';
const PAYMENT_URL = 'https://payment.invalid/';
const UNTRUSTED_SIGNING_KEY = 'ba'.repeat(32);
const OUTCOME_POLL_INTERVAL_MS = 250;

function getRequestFailure(outcome: FakePurchaseOutcome): RequestFailure | null {
  if (outcome === 'unreachable' || outcome === 'notConfigured') return { kind: outcome };
  if (outcome === 'refused') return { kind: 'refused', reason: REFUSAL_REASON };
  return null;
}

function createStatus(reference: string, outcome: FakePurchaseOutcome): PurchaseStatus {
  switch (outcome) {
    case 'paid':
    case 'replyLost':
      return { kind: 'paid', receipt: signReceipt(reference, DEV_RECEIPT_SIGNING_KEY) };
    case 'invalidReceipt':
      return { kind: 'paid', receipt: signReceipt(reference, UNTRUSTED_SIGNING_KEY) };
    case 'processing':
    case 'expired':
    case 'refunded':
      return { kind: outcome };
    case 'failed':
      return { kind: 'failed', reason: DECLINE_REASON };
    case 'declined':
      return { kind: 'open', paymentUrl: PAYMENT_URL, declineReason: DECLINE_REASON };
    default:
      return { kind: 'open', paymentUrl: PAYMENT_URL, declineReason: null };
  }
}

/** True if a purchase in `status` can reach `outcome` without another visit to the payment page. */
function canTransition(status: PurchaseStatus, outcome: FakePurchaseOutcome): boolean {
  switch (status.kind) {
    case 'open':
      return outcome === 'expired';
    case 'processing':
      return outcome === 'paid' || outcome === 'failed';
    case 'paid':
      return outcome === 'paid' || outcome === 'invalidReceipt' || outcome === 'refunded';
    default:
      return false;
  }
}

/** A `PurchaseService` without a network. It remembers its purchases in memory and reads `getOutcome` on each call. */
export function createFakePurchaseService(getOutcome: () => FakePurchaseOutcome, timer: Timer): PurchaseService {
  const statusByReference = new Map([[FAKE_PAID_REFERENCE, createStatus(FAKE_PAID_REFERENCE, 'paid')]]);

  async function waitForOutcome(): Promise<FakePurchaseOutcome> {
    while (getOutcome() === 'inProgress') await waitForDelay(timer, OUTCOME_POLL_INTERVAL_MS);
    return getOutcome();
  }

  return {
    createReference: () => generateReference((length) => Uint8Array.from({ length }, () => Math.random() * 256)),

    async buyPro(reference) {
      const outcome = await waitForOutcome();
      const failure = getRequestFailure(outcome);
      if (failure) return failure;
      const previousStatus = statusByReference.get(reference);
      if (previousStatus && previousStatus.kind !== 'open') return previousStatus;

      const status = createStatus(reference, outcome);
      statusByReference.set(reference, status);
      if (outcome === 'browserUnavailable') return { kind: 'browserUnavailable' };
      if (outcome === 'replyLost') return { kind: 'unreachable' };
      return status;
    },

    async restorePro(reference) {
      const outcome = await waitForOutcome();
      const failure = getRequestFailure(outcome);
      if (failure) return failure;
      const previousStatus = statusByReference.get(reference);
      if (!previousStatus) return { kind: 'unknownReference' };

      const status = canTransition(previousStatus, outcome) ? createStatus(reference, outcome) : previousStatus;
      statusByReference.set(reference, status);
      return status;
    },
  };
}
