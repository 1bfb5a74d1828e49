export interface Entitlement {
  pro: boolean;
  /** The canonical reference of the purchase. It is kept, with `signature`, even if it stops verifying. */
  receiptId: string | null;
  signature: string | null;
  /** When this device stored the receipt, as an ISO 8601 time. */
  purchasedAt: string | null;
  /** A purchase that was started and may have been paid, but has no verified receipt yet. */
  pendingReference: string | null;
}

/** Persists the single entitlement row. On a new installation `pro` is false and every other field is null. */
export interface PurchaseStore {
  getEntitlement(): Promise<Entitlement>;
  /** Writes all of `changes` atomically. Writes are applied in call order. */
  updateEntitlement(changes: Partial<Entitlement>): Promise<void>;
}
