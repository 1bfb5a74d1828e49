import type { FastifyInstance } from 'fastify';

/** On SIGINT or SIGTERM, finishes the requests in flight and closes the database, which lets the process exit. */
export function closeOnSignal(server: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'shutting down');
      void server.close();
    });
  }
}

/** `close` ends only idle connections, so one with a request in flight would delay it by the keep-alive timeout. */
export function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}

/** Uses messages only, because other properties of an error can hold DATABASE_URL with its password. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

export function exitWithStartupError(error: unknown): never {
  console.error(`Cannot start the checkout server: ${describeError(error)}`);
  process.exit(1);
}
