import { hash } from 'node:crypto';

import { sql } from 'kysely';

import type { PurchaseStatus } from '../../src/domain/purchase/checkoutProtocol';
import { signReceipt } from '../../src/domain/purchase/receipt';

import type { Database } from './database';
import type { PaymentGateway } from './paymentGateway';

export interface PurchaseContext {
  database: Database;
  paymentGateway: PaymentGateway;
  receiptSigningKey: string;
}

/** The reference is a bearer secret, so the database and the gateway see only its hash. */
export function derivePurchaseId(reference: string): string {
  return hash('sha256', reference);
}

/** Asks the gateway on every call, so that a receipt is signed only for a payment that is paid and not refunded. */
export async function getPurchaseStatus(context: PurchaseContext, reference: string): Promise<PurchaseStatus> {
  const { database, paymentGateway, receiptSigningKey } = context;
  const purchase = await database
    .selectFrom('purchase')
    .select(['id', 'payment_id', 'status'])
    .where('id', '=', derivePurchaseId(reference))
    .executeTakeFirst();
  if (!purchase) return { kind: 'unknownReference' };

  const paymentStatus = await paymentGateway.getPaymentStatus(purchase.payment_id);
  if (paymentStatus.kind !== purchase.status) {
    await database
      .updateTable('purchase')
      .set({ status: paymentStatus.kind, updated_at: sql`now()` })
      .where('id', '=', purchase.id)
      .execute();
  }
  if (paymentStatus.kind !== 'paid') return paymentStatus;
  return { kind: 'paid', receipt: signReceipt(reference, receiptSigningKey) };
}

/** Idempotent: a reference has at most one payment, whose URL is returned only after the purchase is stored. */
export async function startCheckout(context: PurchaseContext, reference: string): Promise<PurchaseStatus> {
  const status = await getPurchaseStatus(context, reference);
  if (status.kind !== 'unknownReference') return status;

  const purchaseId = derivePurchaseId(reference);
  const paymentId = await context.paymentGateway.createPayment(purchaseId);
  await context.database
    .insertInto('purchase')
    .values({ id: purchaseId, payment_id: paymentId, status: 'open' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getPurchaseStatus(context, reference);
}
