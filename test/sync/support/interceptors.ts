import { ERROR_STATUSES, type ErrorCode } from '@logbook/domain';
import { rejectOnAbort } from '../../../apps/mobile/test/support/reject-on-abort';
import type { Interceptor } from './fake-proxy';

/** The server commits the request, and the connection breaks before its response arrives. */
export const dropResponse: Interceptor = async (forwardRequest) => {
  await (await forwardRequest()).arrayBuffer();
  throw new TypeError('response was dropped');
};

export const withholdResponse: Interceptor = (_, signal) => rejectOnAbort(signal);

/** Drops the first response, and from then on one of every `interval` responses. */
export function dropResponsesPeriodically(interval: number): Interceptor {
  let requestCount = 0;
  return (forwardRequest, signal) => {
    requestCount += 1;
    return requestCount % interval === 1 ? dropResponse(forwardRequest, signal) : forwardRequest();
  };
}

/** Answers without reaching the server. */
export function respondWithBody(body: string, init?: ResponseInit): Interceptor {
  return () => Promise.resolve(new Response(body, init));
}

export function respondWithError(code: ErrorCode): Interceptor {
  return respondWithBody(JSON.stringify({ code, message: 'injected error' }), { status: ERROR_STATUSES[code] });
}

export const respondAsCaptivePortal = respondWithBody('<html><body>Wi-Fi sign-in</body></html>', {
  headers: { 'content-type': 'text/html' },
});
