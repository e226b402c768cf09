import { NetworkError, TimeoutError } from './network-error';

/** Runs `send` with a signal that aborts after `timeoutMs` or with `signal`. Every failure becomes a `NetworkError`. */
export async function sendWithTimeout<Response>(
  send: (signal: AbortSignal) => Promise<Response>,
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
): Promise<Response> {
  if (signal?.aborted) throw new NetworkError('signal was aborted before the request started');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await send(controller.signal);
  } catch (cause) {
    if (controller.signal.aborted && !signal?.aborted) throw new TimeoutError(`no response within ${timeoutMs} ms`);
    throw new NetworkError('request failed without a response', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
