import type { PurchaseStatus, Refusal } from './checkoutProtocol';

/** A request that says nothing about the state of the purchase. */
export type RequestFailure =
  | Refusal
  // No connection, a timeout, a server error, or a response that is not the checkout server's.
  | { kind: 'unreachable' }
  // The build lacks the server URL or the receipt public key, so no request was sent.
  | { kind: 'notConfigured' };

export type RestoreResponse = PurchaseStatus | RequestFailure;
export type BuyResponse = RestoreResponse | { kind: 'browserUnavailable' };

/** The payment interface. It stores and verifies nothing; `createPurchaseFlows` does both. */
export interface PurchaseService {
  /** Returns a new canonical reference, without a request. */
  createReference(): string;
  /** Lets the user pay for `reference` if it is payable, then returns its status. A reference is paid at most once. */
  buyPro(reference: string): Promise<BuyResponse>;
  /** Returns the status of `reference`, with its receipt if it is paid. Never starts a payment. */
  restorePro(reference: string): Promise<RestoreResponse>;
}
