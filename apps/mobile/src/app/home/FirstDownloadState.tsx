import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateMessage } from '../../ui/feedback/StateView';
import { Button } from '../../ui/input/Button';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';

/** Fills Home while the first sync runs, or after it was interrupted. The shift panel stays usable under it. */
export function FirstDownloadState(): ReactElement | null {
  const { t } = useTranslation();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isDownloading = useSyncState((state) => state.status === 'connecting' || state.status === 'online');
  const retrySync = useAction(useRuntime().sync.requestSync);

  if (hasSynced) return null;
  if (isDownloading) {
    return (
      <Column radius="button" style={styles.skeleton}>
        <ListSkeleton />
      </Column>
    );
  }
  return (
    <Column justify="center" style={styles.error}>
      <StateMessage illustration="error" isCompact title={t('common.loadFailed')} hint={t('sync.firstSyncHint')} />
      <Button label={t('common.retry')} variant="neutral" isBusy={retrySync.isPending} onPress={retrySync.mutate} />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { overflow: 'hidden', marginTop: SPACING.sm },
  error: { flexGrow: 1 },
});
