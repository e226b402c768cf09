/** Stands for a request that gets no response: like `fetch`, it rejects when `signal` aborts. */
export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('request was aborted'))));
}
