import * as v from 'valibot';

import { receiptKeySchema, receiptSchema } from './receipt';
import { referenceSchema } from './reference';

export const CHECKOUT_PATH = '/v1/checkout';
export const RESTORE_PATH = '/v1/restore';

/** The link that closes the in-app browser. It carries no data, because a redirect proves no payment. */
export const PURCHASE_RETURN_URL = 'voiceflashcards://purchase-return';

export const checkoutRequestSchema = v.object({ reference: referenceSchema, receiptPublicKey: receiptKeySchema });
export type CheckoutRequest = v.InferOutput<typeof checkoutRequestSchema>;

export const restoreRequestSchema = v.object({ reference: referenceSchema });
export type RestoreRequest = v.InferOutput<typeof restoreRequestSchema>;

/** The body of a 200 response of either endpoint. */
export const purchaseStatusSchema = v.variant('kind', [
  // Payable at `paymentUrl`. `declineReason` is set if the latest attempt on that page was declined.
  v.object({ kind: v.literal('open'), paymentUrl: v.string(), declineReason: v.nullable(v.string()) }),
  // Submitted with a delayed payment method, such as a direct debit. Becomes 'paid' or 'failed'.
  v.object({ kind: v.literal('processing') }),
  v.object({ kind: v.literal('paid'), receipt: receiptSchema }),
  v.object({ kind: v.literal('failed'), reason: v.string() }),
  v.object({ kind: v.literal('expired') }),
  v.object({ kind: v.literal('refunded') }),
  v.object({ kind: v.literal('unknownReference') }),
]);
export type PurchaseStatus = v.InferOutput<typeof purchaseStatusSchema>;

/** The body of a 4xx response. `reason` is written for the user. */
export const refusalSchema = v.object({ kind: v.literal('refused'), reason: v.string() });
export type Refusal = v.InferOutput<typeof refusalSchema>;
