import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateMessage } from '../../ui/feedback/StateView';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';

/** Adds a skeleton below `children` while the first sync runs, and an error above them after it was interrupted. */
export function FirstDownloadState({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isDownloading = useSyncState((state) => state.status === 'connecting' || state.status === 'online');
  const retrySync = useAction(useRuntime().sync.requestSync);

  return (
    <>
      {!hasSynced && !isDownloading && (
        <Column justify="center" style={styles.error}>
          <StateMessage illustration="error" isCompact title={t('common.loadFailed')} hint={t('sync.firstSyncHint')} />
          <Button
            label={t('common.retry')}
            variant="neutral"
            size="small"
            isBusy={retrySync.isPending}
            onPress={retrySync.mutate}
          />
        </Column>
      )}
      {children}
      {!hasSynced && isDownloading && (
        <Column radius="button" style={styles.skeleton}>
          <ListSkeleton />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { overflow: 'hidden', marginTop: SPACING.sm },
  error: { flexGrow: 1 },
});
