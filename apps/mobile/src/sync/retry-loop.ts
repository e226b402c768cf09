import { calculateBackoffMs } from './backoff';

interface RetryLoopOptions {
  /** `signal` aborts when the loop stops. */
  runPass: (signal: AbortSignal) => Promise<void>;
  onError: (error: unknown) => void;
  /** The delay between successful passes. Without it, only `requestPass` starts a pass. */
  pollIntervalMs?: number;
}

export interface RetryLoop {
  /** Resolves, and never rejects, once a pass that began after this call has ended. */
  requestPass: () => Promise<void>;
  /** Resolves once the current pass has ended. */
  stop: () => Promise<void>;
}

/** Runs passes one at a time, and retries a failed pass with backoff. */
export function createRetryLoop({ runPass, onError, pollIntervalMs }: RetryLoopOptions): RetryLoop {
  const controller = new AbortController();
  const isStopped = (): boolean => controller.signal.aborted;
  let latestPass = Promise.resolve();
  let isPassQueued = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runQueuedPass(): Promise<void> {
    isPassQueued = false;
    clearTimeout(timer);
    if (isStopped()) return;
    try {
      await runPass(controller.signal);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isStopped()) onError(error);
    }
    const delayMs = failureCount > 0 ? calculateBackoffMs(failureCount) : pollIntervalMs;
    if (delayMs !== undefined && !isStopped()) timer = setTimeout(() => void requestPass(), delayMs);
  }

  function requestPass(): Promise<void> {
    if (!isPassQueued) {
      isPassQueued = true;
      latestPass = latestPass.then(runQueuedPass);
    }
    return latestPass;
  }

  function stopLoop(): Promise<void> {
    controller.abort();
    clearTimeout(timer);
    return latestPass;
  }

  return { requestPass, stop: stopLoop };
}
