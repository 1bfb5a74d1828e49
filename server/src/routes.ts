import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';

import {
  CHECKOUT_PATH,
  checkoutRequestSchema,
  PURCHASE_RETURN_URL,
  RESTORE_PATH,
  restoreRequestSchema,
} from '../../src/domain/purchase/checkoutProtocol';
import { derivePublicKey } from '../../src/domain/purchase/receipt';

import { sendHtmlPage } from './htmlPage';
import { getPurchaseStatus, startCheckout, type PurchaseContext } from './purchases';
import { INVALID_REQUEST, KEY_MISMATCH } from './refusals';

export const RETURN_PATH = '/return';

// Chrome can block a redirect to an app that no tap caused, so the page also has a link.
const RETURN_PAGE_HTML = `
  <p>If you paid, Pro unlocks there. You can close this page.</p>
  <a class="button primary" href="${PURCHASE_RETURN_URL}">Back to the app</a>`;

export function registerRoutes(server: FastifyInstance, context: PurchaseContext): void {
  const publicKey = derivePublicKey(context.receiptSigningKey);

  server.post(CHECKOUT_PATH, async (request, reply) => {
    const body = v.safeParse(checkoutRequestSchema, request.body);
    if (!body.success) return reply.code(400).send(INVALID_REQUEST);
    // An app with another public key would reject the receipt after the user had paid.
    if (body.output.receiptPublicKey.toLowerCase() !== publicKey) return reply.code(409).send(KEY_MISMATCH);
    return startCheckout(context, body.output.reference);
  });

  server.post(RESTORE_PATH, async (request, reply) => {
    const body = v.safeParse(restoreRequestSchema, request.body);
    if (!body.success) return reply.code(400).send(INVALID_REQUEST);
    return getPurchaseStatus(context, body.output.reference);
  });

  server.get(RETURN_PATH, { config: { rateLimit: false } }, async (_request, reply) => {
    reply.header('Refresh', `0; url=${PURCHASE_RETURN_URL}`);
    return sendHtmlPage(reply, 'Continue in the app', RETURN_PAGE_HTML);
  });

  server.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async () => {
    await sql`SELECT 1`.execute(context.database);
    return { kind: 'healthy' };
  });

  // The default handler logs the URL.
  server.setNotFoundHandler(async (_request, reply) => reply.code(404).send(INVALID_REQUEST));
}
