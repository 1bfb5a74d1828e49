import { fastify, type FastifyInstance } from 'fastify';

import { openDatabase } from './database';
import { disableKeepAliveOnClose } from './lifecycle';
import { createLoggerOptions, type LogStream } from './logging';
import type { PaymentGateway } from './paymentGateway';
import { registerRateLimit } from './rateLimit';
import { handleError } from './refusals';
import { registerRoutes } from './routes';

const MAX_BODY_BYTES = 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 15_000;

export interface ServerOptions {
  databaseUrl: string;
  receiptSigningKey: string;
  paymentGateway: PaymentGateway;
  rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. None by default. */
  trustedProxies?: string;
  logStream: LogStream;
}

/** Returns a server with a migrated database that is not listening yet. Closing it closes the database. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, receiptSigningKey, paymentGateway, rateLimitPerMinute, trustedProxies, logStream } = options;
  const server = fastify({
    logger: createLoggerOptions(logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
  });
  server.setErrorHandler(handleError);
  disableKeepAliveOnClose(server);
  await registerRateLimit(server, rateLimitPerMinute);

  const database = await openDatabase(databaseUrl, (error) => {
    server.log.error({ err: error }, 'database connection lost');
  });
  server.addHook('onClose', () => database.destroy());

  registerRoutes(server, { database, paymentGateway, receiptSigningKey });
  return server;
}
