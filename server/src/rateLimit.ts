import { createHmac, randomBytes } from 'node:crypto';

import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { RateLimitError } from './refusals';

const WINDOW_MS = 60_000;
const HMAC_KEY_BYTE_COUNT = 32;

/** Limits each IPv4 address or IPv6 /64 network. Counters are keyed by an HMAC whose key never leaves the process. */
export async function registerRateLimit(server: FastifyInstance, rateLimitPerMinute: number): Promise<void> {
  const hmacKey = randomBytes(HMAC_KEY_BYTE_COUNT);
  await server.register(fastifyRateLimit, {
    max: rateLimitPerMinute,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => createHmac('sha256', hmacKey).update(normalizeIP(request.ip)).digest('base64'),
    errorResponseBuilder: () => new RateLimitError(),
  });
}
