import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSyncFailed } from '../sync/sync-engine';
import { QueryView } from '../ui/feedback/QueryView';
import { SlowLoadContext } from '../ui/feedback/Skeleton';
import { useRuntime, useSyncState } from './runtime-context';

interface InitialSyncGateProps {
  /** What the error title names. */
  subject: 'attendance' | 'chat' | 'log' | 'materials' | 'photos' | 'projects' | 'tasks' | 'tools';
  skeleton?: ReactElement;
  isErrorCompact?: boolean;
  children: ReactNode;
}

/** Wraps an empty state: until the first sync completes, an empty list means "loading" or "failed", not "empty". */
export function InitialSyncGate({ subject, skeleton, isErrorCompact, children }: InitialSyncGateProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isError = useSyncState(hasSyncFailed);

  return (
    <SlowLoadContext value>
      <QueryView
        query={{ data: hasSynced || undefined, isError, refetch: sync.requestSync }}
        skeleton={skeleton}
        errorTitle={t(`sync.loadFailures.${subject}`)}
        isErrorCompact={isErrorCompact}
      >
        {() => children}
      </QueryView>
    </SlowLoadContext>
  );
}
