import { ApiError, isErrorCode } from '@logbook/domain';
import type { HttpResponse } from '../platform/network';
import { MalformedJsonError, NetworkError } from './network-error';

function parseJsonBody(response: HttpResponse): Record<string, unknown> | null {
  try {
    return JSON.parse(response.body) as Record<string, unknown> | null;
  } catch {
    if (response.body.startsWith('{')) {
      throw new MalformedJsonError(`response with status ${response.status} has a malformed JSON body`);
    }
    throw new NetworkError(`response with status ${response.status} has no JSON body`);
  }
}

/** Returns the JSON body of a 2xx `response`. Throws `ApiError` for one of our error codes, else `NetworkError`. */
export function parseResponse(response: HttpResponse): unknown {
  // A reverse proxy refuses a large body with its own page, which would otherwise count as a lost signal forever.
  if (response.status === 413 && !response.body.startsWith('{')) {
    throw new ApiError('payload_too_large', 'a proxy refused the request body with status 413');
  }

  const body = parseJsonBody(response);
  if (response.status >= 200 && response.status < 300) return body;
  if (isErrorCode(body?.code)) throw new ApiError(body.code, String(body.message));
  throw new NetworkError(`response with status ${response.status} has no known error code`);
}
