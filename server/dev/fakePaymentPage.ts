import type { FastifyInstance } from 'fastify';

import { formatProPrice } from '../../src/domain/purchase/price';
import { sendHtmlPage } from '../src/htmlPage';
import { RETURN_PATH } from '../src/routes';

import { PAYMENT_PAGE_PATH, type FakeGateway } from './fakeGateway';

const DECLINE_REASON = 'Your card has insufficient funds.';

// Fastify has no parser for URL-encoded forms, so the form posts an empty text body.
const PAYMENT_FORM_HTML = `
  <p>This page stands in for the payment processor. No money moves.</p>
  <form method="post" enctype="text/plain">
    <button class="button primary" formaction="?action=pay">Pay ${formatProPrice('en')}</button>
    <button class="button" formaction="?action=decline">Decline the card</button>
    <a class="button" href="${RETURN_PATH}">Cancel</a>
  </form>`;

interface PaymentPageRequest {
  Params: { paymentId: string };
  Querystring: { action?: string };
}

export function registerFakePaymentPage(server: FastifyInstance, gateway: FakeGateway): void {
  server.get<PaymentPageRequest>(`${PAYMENT_PAGE_PATH}/:paymentId`, async (request, reply) => {
    const status = await gateway.getPaymentStatus(request.params.paymentId);
    if (status.kind !== 'open') return reply.redirect(RETURN_PATH);
    return sendHtmlPage(reply, 'Test payment', PAYMENT_FORM_HTML);
  });

  server.post<PaymentPageRequest>(`${PAYMENT_PAGE_PATH}/:paymentId`, async (request, reply) => {
    const { paymentId } = request.params;
    const status = await gateway.getPaymentStatus(paymentId);
    if (status.kind === 'open') {
      const isPaid = request.query.action === 'pay';
      gateway.setPaymentStatus(paymentId, isPaid ? { kind: 'paid' } : { ...status, declineReason: DECLINE_REASON });
    }
    return reply.redirect(RETURN_PATH, 303);
  });
}
