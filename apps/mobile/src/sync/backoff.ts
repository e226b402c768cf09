const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles the delay with each failure, and adds up to 25 % so that phones do not retry together. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1)) * (1 + Math.random() / 4);
}
