import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { redactError } from '../errors/redact-error';

export interface LogStream {
  write(line: string): void;
}

/** Logs the route pattern instead of the URL, whose query can hold coordinates or searched text. */
export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    // @fastify/websocket logs the URL of a refused upgrade as `path`.
    redact: { paths: ['path'], remove: true },
    hooks: {
      // Without a message, pino would log the unredacted message of the error.
      logMethod(logArguments, method) {
        const [subject, message] = logArguments;
        method.apply(this, typeof subject === 'object' ? [subject, message ?? 'operation failed'] : logArguments);
      },
    },
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err(error: unknown) {
        const { name, message, stack } = redactError(error);
        return { type: name, message, stack };
      },
    },
  };
}
