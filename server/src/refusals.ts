import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Refusal } from '../../src/domain/purchase/checkoutProtocol';

export const INVALID_REQUEST: Refusal = {
  kind: 'refused',
  reason: 'The request was not understood. Update the app and try again.',
};

export const KEY_MISMATCH: Refusal = {
  kind: 'refused',
  reason: "This version of the app can't unlock Pro. Update the app and try again.",
};

const RATE_LIMITED: Refusal = { kind: 'refused', reason: 'Too many attempts. Try again in a minute.' };

export class RateLimitError extends Error {}

/** Never echoes or logs a client error's message, which can quote the request. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof RateLimitError) return reply.code(429).send(RATE_LIMITED);

  // A gateway error can have a 4xx `statusCode` too, but it describes the server's own request.
  const { name, statusCode = 500 } = error;
  if (name === 'FastifyError' && statusCode < 500) return reply.code(statusCode).send(INVALID_REQUEST);

  request.log.error({ err: error }, 'request failed');
  return reply.code(503).send({ kind: 'unavailable' });
}
