/** The states of `PurchaseStatus` that a payment processor reports. Reasons are shown to the user. */
export type PaymentStatus =
  | { kind: 'open'; paymentUrl: string; declineReason: string | null }
  | { kind: 'processing' }
  | { kind: 'paid' }
  | { kind: 'failed'; reason: string }
  | { kind: 'expired' }
  | { kind: 'refunded' };

/** A payment processor with a hosted payment page. Both methods reject if the processor is unavailable. */
export interface PaymentGateway {
  /** Creates a payment of `PRO_PRICE` and returns its ID. Calls with the same `purchaseId` return the same payment. */
  createPayment(purchaseId: string): Promise<string>;
  getPaymentStatus(paymentId: string): Promise<PaymentStatus>;
}
