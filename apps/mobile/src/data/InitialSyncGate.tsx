import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../ui/feedback/QueryView';
import { SlowLoadContext } from '../ui/feedback/Skeleton';
import { useRuntime, useSyncState } from './runtime-context';

/** Wraps an empty state: until the first sync completes, an empty list means "loading" or "failed", not "empty". */
export function InitialSyncGate({
  skeleton,
  isErrorCompact,
  children,
}: {
  skeleton?: ReactElement;
  isErrorCompact?: boolean;
  children: ReactNode;
}): ReactElement {
  const { sync } = useRuntime();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isError = useSyncState((state) => ['offline', 'error', 'storageFull'].includes(state.status));

  return (
    <SlowLoadContext value>
      <QueryView
        query={{ data: hasSynced || undefined, isError, refetch: sync.requestSync }}
        skeleton={skeleton}
        isErrorCompact={isErrorCompact}
      >
        {() => children}
      </QueryView>
    </SlowLoadContext>
  );
}
