import { type ReactElement, useEffect, useState } from 'react';
import type { ImageProps } from '../platform/native-views';
import { usePlatform } from '../platform/platform-context';
import { subscribeToReconnection } from '../sync/subscribe-to-reconnection';
import { useRuntime } from './runtime-context';

/** An image that repeats a failed download when the server becomes reachable again. */
export function RetryingImage(props: Omit<ImageProps, 'onError'>): ReactElement {
  const { Image } = usePlatform().views;
  const { sync } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) return;
    return subscribeToReconnection(sync, () => {
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    });
  }, [hasFailed, sync]);

  return <Image key={retryCount} {...props} onError={() => setHasFailed(true)} />;
}
