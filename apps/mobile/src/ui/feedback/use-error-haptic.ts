import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform-context';

/** Plays the error haptic for each new `error` that a form shows inline. */
export function useErrorHaptic(error: Error | null): void {
  const { haptics } = usePlatform();
  useEffect(() => {
    if (error) haptics.playFeedback('error');
  }, [haptics, error]);
}
