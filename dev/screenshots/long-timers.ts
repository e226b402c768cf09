import type { Phone } from '../browser/open-phone';
import type { Demo } from '../browser/start-demo';

declare global {
  interface Window {
    /** The callbacks of the long timers that became due during a pause, by timer id. It is set only during one. */
    pausedTimers?: Map<unknown, () => void>;
  }
}

/** The duration of a toast. */
const MIN_LONG_DELAY_MS = 5000;

/** Runs in the page. */
function wrapTimerFunctions(minLongDelayMs: number): void {
  const setNativeTimeout = window.setTimeout.bind(window);
  const clearNativeTimeout = window.clearTimeout.bind(window);

  Object.assign(window, {
    setTimeout(callback: (...parameters: unknown[]) => void, delayMs = 0, ...parameters: unknown[]): number {
      if (delayMs < minLongDelayMs) return setNativeTimeout(callback, delayMs, ...parameters);
      const boundCallback = callback.bind(undefined, ...parameters);
      const timerId: number = setNativeTimeout(() => {
        if (window.pausedTimers) window.pausedTimers.set(timerId, boundCallback);
        else boundCallback();
      }, delayMs);
      return timerId;
    },
    clearTimeout(timerId?: number): void {
      window.pausedTimers?.delete(timerId);
      clearNativeTimeout(timerId);
    },
  });
}

/** Returns `demo` with phones that support `runWithLongTimersPaused`. */
export function addTimerControl(demo: Demo): Demo {
  return {
    ...demo,
    async openPhone(role, options) {
      const phone = await demo.openPhone(role, options);
      await phone.evaluate(wrapTimerFunctions, MIN_LONG_DELAY_MS);
      await phone.addInitScript(wrapTimerFunctions, MIN_LONG_DELAY_MS);
      return phone;
    },
  };
}

/** Keeps toasts, retries and timeouts from changing the screen until `action` ends. */
export async function runWithLongTimersPaused<Result>(phone: Phone, action: () => Promise<Result>): Promise<Result> {
  await phone.evaluate(() => {
    window.pausedTimers = new Map();
  });
  const result = await action();
  await phone.evaluate(() => {
    const { pausedTimers } = window;
    window.pausedTimers = undefined;
    pausedTimers?.forEach((callback) => callback());
  });
  return result;
}
