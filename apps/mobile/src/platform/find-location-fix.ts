import type { LocationFix } from '@logbook/domain';
import type { DeviceServices } from './app-platform';

const DEFAULT_TIMEOUT_MS = 20_000;
const SUFFICIENT_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 10_000;

/**
 * Returns the first fresh fix that is accurate to 50 m. After `timeoutMs`, or when the app leaves the foreground
 * and would be suspended, it returns the best fix so far or `null`. It never shows a permission prompt.
 */
export async function findLocationFix(
  { location, lifecycle, permissions }: Pick<DeviceServices, 'location' | 'lifecycle' | 'permissions'>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<LocationFix | null> {
  if ((await permissions.checkPermission('location')) !== 'granted' || !(await location.isServiceEnabled()))
    return null;

  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;

    function finishSearch(): void {
      clearTimeout(timer);
      stopWatching();
      unsubscribeFromForeground();
      resolve(bestFix);
    }

    const timer = setTimeout(finishSearch, timeoutMs);
    const unsubscribeFromForeground = lifecycle.subscribeToForeground((isInForeground) => {
      if (!isInForeground) finishSearch();
    });
    const stopWatching = location.watchPosition(({ fix, ageMs }) => {
      if (ageMs > MAX_FIX_AGE_MS) return;
      if (!bestFix || fix.accuracyM < bestFix.accuracyM) bestFix = fix;
      if (fix.accuracyM <= SUFFICIENT_ACCURACY_M) finishSearch();
    });
  });
}
