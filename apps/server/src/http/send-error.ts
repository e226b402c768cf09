import type { ErrorBody } from '@logbook/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorReporter } from '../adapters/error-reporter';
import { convertToApiError } from '../errors/convert-to-api-error';

export function sendError(reply: FastifyReply, error: unknown): void {
  const { status, code, message } = convertToApiError(error);
  // A failed download has already set the headers of its file.
  reply.removeHeader('content-disposition').header('cache-control', 'no-store').type('application/json');
  reply.status(status).send({ code, message } satisfies ErrorBody);
}

/** Reports `error` unless it is a client error. */
export function reportServerError(errorReporter: ErrorReporter, request: FastifyRequest, error: unknown): void {
  const { status, cause } = convertToApiError(error);
  // A 5xx `ApiError` without a `cause` describes no new fault, such as a position that has no weather data.
  if (status < 500 || cause === undefined) return;

  errorReporter.reportError(cause, {
    operation: `${request.method} ${request.routeOptions.url}`,
    uid: request.session?.caller?.uid,
    requestId: request.id,
  });
}
