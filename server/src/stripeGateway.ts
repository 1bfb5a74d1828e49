import Stripe from 'stripe';

import { PRO_PRICE } from '../../src/domain/purchase/price';

import type { PaymentGateway, PaymentStatus } from './paymentGateway';

/** Leaves time for a retry within the app's request timeout of 15 s. The SDK's default is 80 s. */
const STRIPE_TIMEOUT_MS = 6_000;

const PRODUCT = { name: 'Voice Flashcards Pro', description: 'Unlimited sessions and every mode. Pay once.' };
const GENERIC_DECLINE_REASON = 'The payment did not go through. Try another way to pay.';

interface StripeGatewayOptions {
  secretKey: string;
  /** Where Stripe sends the browser, both after a payment and on cancellation. */
  returnUrl: string;
  /** Defaults to Stripe's API. */
  apiAddress?: { protocol: 'http' | 'https'; host: string; port: number };
}

function requireExpanded<Resource>(field: string | Resource | null, fieldName: string): Resource | null {
  if (typeof field === 'string') throw new TypeError(`${fieldName} must be an expanded object, got an ID`);
  return field;
}

function getDeclineReason(paymentIntent: Stripe.PaymentIntent | null): string | null {
  const paymentError = paymentIntent?.last_payment_error;
  if (!paymentError) return null;
  // Stripe writes only the messages of card errors for customers.
  return paymentError.type === 'card_error' && paymentError.message ? paymentError.message : GENERIC_DECLINE_REASON;
}

function getSessionStatus(session: Stripe.Checkout.Session): PaymentStatus {
  const paymentIntent = requireExpanded(session.payment_intent, 'payment_intent');

  // The PaymentIntent takes precedence over the session: the app discards the reference of an expired payment.
  if (paymentIntent?.status === 'succeeded') {
    const charge = requireExpanded(paymentIntent.latest_charge, 'payment_intent.latest_charge');
    return { kind: charge?.refunded ? 'refunded' : 'paid' };
  }
  if (paymentIntent?.status === 'processing') return { kind: 'processing' };
  if (session.status === 'expired') return { kind: 'expired' };
  if (session.status === 'open' && session.url !== null) {
    return { kind: 'open', paymentUrl: session.url, declineReason: getDeclineReason(paymentIntent) };
  }

  // A delayed payment method completes the session before the money moves. A complete session cannot be paid again.
  const hasFailed = paymentIntent?.status === 'requires_payment_method' || paymentIntent?.status === 'canceled';
  if (session.status === 'complete' && hasFailed) {
    return { kind: 'failed', reason: getDeclineReason(paymentIntent) ?? GENERIC_DECLINE_REASON };
  }
  return { kind: 'processing' };
}

/** A payment is a Stripe Checkout Session, which expires 24 hours after its creation. */
export function createStripeGateway({ secretKey, returnUrl, apiAddress }: StripeGatewayOptions): PaymentGateway {
  const stripe = new Stripe(secretKey, { ...apiAddress, timeout: STRIPE_TIMEOUT_MS, telemetry: false });
  const priceData = {
    currency: PRO_PRICE.currency.toLowerCase(),
    unit_amount: PRO_PRICE.amountCents,
    product_data: PRODUCT,
  };

  return {
    async createPayment(purchaseId) {
      // Stripe keeps an idempotency key for at least 24 hours, which covers the session's lifetime. It rejects a
      // repeated key with other parameters, so none of them may depend on the time.
      const session = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          line_items: [{ price_data: priceData, quantity: 1 }],
          // The page must charge the price that the app displayed, not a converted one.
          adaptive_pricing: { enabled: false },
          client_reference_id: purchaseId,
          origin_context: 'mobile_app',
          success_url: returnUrl,
          cancel_url: returnUrl,
        },
        { idempotencyKey: purchaseId },
      );
      return session.id;
    },

    async getPaymentStatus(paymentId) {
      const session = await stripe.checkout.sessions.retrieve(paymentId, { expand: ['payment_intent.latest_charge'] });
      return getSessionStatus(session);
    },
  };
}
