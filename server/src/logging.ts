import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      // The default serializer logs the client's address and the raw URL.
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      // The default serializer logs every property, and those of a Stripe error can hold billing details.
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
