import { ApiError } from '@logbook/domain';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';

function isPrimaryKeyViolation(error: unknown): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === `${error.table}_pkey`
  );
}

/** Fastify sets a 4xx `statusCode` on the errors of malformed requests. */
function isMalformedRequestError(error: unknown): error is Error & { statusCode: number } {
  return (
    error instanceof Error && 'statusCode' in error && typeof error.statusCode === 'number' && error.statusCode < 500
  );
}

/** Returns the error to send to the client. An unexpected `error` becomes the `cause` of an `internal_error`. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Clients choose all ids, so a duplicate primary key is a client error.
  if (isPrimaryKeyViolation(error)) return new ApiError('id_conflict', `the id is already used in ${error.table}`);
  if (isMalformedRequestError(error)) {
    return new ApiError(error.statusCode === 413 ? 'payload_too_large' : 'invalid_input', error.message);
  }
  return new ApiError('internal_error', 'unexpected server error', { cause: error });
}
