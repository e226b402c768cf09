import { type Day, getLocalDay, type Instant, MINUTE_MS } from '@logbook/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../platform/platform-context';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** Re-renders only when the result of `select` changes. */
export function useClock<Value extends string | number>(select: (now: Instant) => Value): Value {
  const { clock } = usePlatform();
  const subscribeToClock = useCallback((listener: () => void) => {
    const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribeToClock, () => select(clock.getNow()));
}

/** Returns the current time, but re-renders only when the result of `getRenderKey` changes. */
export function useKeyedNow(getRenderKey: (now: Instant) => string): Instant {
  useClock(getRenderKey);
  return usePlatform().clock.getNow();
}

export function useCurrentMinute(): Instant {
  return useClock((now) => new Date(Math.floor(Date.parse(now) / MINUTE_MS) * MINUTE_MS).toISOString());
}

export function useToday(): Day {
  return useClock(getLocalDay);
}
