import type { RequestFailure } from './purchaseService';

export type ReceiptResult =
  | { kind: 'purchased'; reference: string }
  // The signature does not verify with this build's public key, so Pro was not set.
  | { kind: 'invalidReceipt'; reference: string };

type PaymentResult =
  | ReceiptResult
  | RequestFailure
  | { kind: 'declined'; reason: string }
  // A delayed payment method has not settled yet.
  | { kind: 'processing'; reference: string }
  | { kind: 'refunded' };

export type BuyResult = PaymentResult | { kind: 'cancelled' } | { kind: 'browserUnavailable' };

/** 'unpaid' is a checkout that was started but not paid; 'unknownReference' is one that the server never saw. */
export type LookupResult = PaymentResult | { kind: 'unpaid' } | { kind: 'unknownReference' };

export type RestoreResult = LookupResult | { kind: 'malformedReference' };

/** 'skipped' means that no request was sent: nothing is pending, or `buyPro` is running. */
export type RecheckResult = LookupResult | { kind: 'skipped' };
