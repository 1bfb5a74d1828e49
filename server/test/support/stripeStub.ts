import { fastify } from 'fastify';
import type Stripe from 'stripe';

import { createStripeGateway } from '../../src/stripeGateway';

import { registerCleanup } from './cleanup';

const SECRET_KEY = 'sk_test_stub';

interface StubPaymentIntent extends Pick<Stripe.PaymentIntent, 'status'> {
  last_payment_error?: Stripe.PaymentIntent.LastPaymentError;
  latest_charge?: Pick<Stripe.Charge, 'refunded' | 'amount_refunded'>;
}

interface StubSession extends Pick<Stripe.Checkout.Session, 'id' | 'object' | 'status' | 'payment_status' | 'url'> {
  payment_intent: StubPaymentIntent | null;
}

/** Like Stripe, replaces each nested resource by its ID unless the request expands it. */
function serializeSession(session: StubSession, expandedPaths: string[]) {
  if (session.payment_intent === null || expandedPaths.includes('payment_intent.latest_charge')) return session;
  if (!expandedPaths.includes('payment_intent')) return { ...session, payment_intent: 'pi_stub' };
  return { ...session, payment_intent: { ...session.payment_intent, latest_charge: 'ch_stub' } };
}

function createErrorBody(type: 'api_error' | 'idempotency_error' | 'invalid_request_error', message: string) {
  return { error: { type, message } };
}

/** Starts a loopback stub of the two Checkout Session endpoints, and returns it with a real gateway that calls it. */
export async function startStripeStub(gatewaySecretKey = SECRET_KEY) {
  const sessions: StubSession[] = [];
  const createRequests: { idempotencyKey: string; parameters: Record<string, string>; session: StubSession }[] = [];
  const queuedFaults: ('connectionReset' | 'idempotencyConflict' | 'serverError')[] = [];
  const stub = fastify({ forceCloseConnections: true });

  stub.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );

  stub.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization === `Bearer ${SECRET_KEY}`) return;
    return reply.code(401).send(createErrorBody('invalid_request_error', 'Invalid API key.'));
  });

  function recordCreateRequest(idempotencyKey, parameters) {
    const id = `cs_test_${sessions.length + 1}`;
    const session: StubSession = {
      id,
      object: 'checkout.session',
      status: 'open',
      payment_status: 'unpaid',
      url: `https://checkout.invalid/${id}`,
      payment_intent: null,
    };
    sessions.push(session);
    createRequests.push({ idempotencyKey, parameters, session: { ...session } });
    return session;
  }

  stub.post('/v1/checkout/sessions', async (request, reply) => {
    const fault = queuedFaults.shift();
    if (fault === 'idempotencyConflict') {
      return reply.code(409).send(createErrorBody('idempotency_error', 'The key is in use by another request.'));
    }
    if (fault === 'serverError') {
      return reply.code(500).header('Stripe-Should-Retry', 'false').send(createErrorBody('api_error', 'Outage.'));
    }

    const idempotencyKey = request.headers['idempotency-key'];
    const previousRequest = createRequests.find((candidate) => candidate.idempotencyKey === idempotencyKey);
    if (previousRequest && JSON.stringify(previousRequest.parameters) !== JSON.stringify(request.body)) {
      return reply.code(400).send(createErrorBody('idempotency_error', 'The key was used with other parameters.'));
    }
    const session = previousRequest?.session ?? recordCreateRequest(idempotencyKey, request.body);
    if (fault === 'connectionReset') request.socket.destroy();
    return session;
  });

  stub.get('/v1/checkout/sessions/:id', async (request, reply) => {
    const session = sessions.find(({ id }) => id === request.params.id);
    if (!session) return reply.code(404).send(createErrorBody('invalid_request_error', 'No such checkout.session.'));
    return serializeSession(session, Object.values(request.query));
  });

  await stub.listen({ host: '127.0.0.1', port: 0 });
  registerCleanup(() => stub.close());
  const gateway = createStripeGateway({
    secretKey: gatewaySecretKey,
    returnUrl: 'https://server.invalid/return',
    apiAddress: { protocol: 'http', host: '127.0.0.1', port: stub.addresses()[0].port },
  });

  function updateLatestSession(changes: Partial<StubSession>) {
    Object.assign(sessions.at(-1), changes);
  }

  return { gateway, sessions, createRequests, queuedFaults, updateLatestSession };
}
