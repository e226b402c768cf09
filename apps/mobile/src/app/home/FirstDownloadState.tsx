import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { Notice } from '../../ui/feedback/Notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Button } from '../../ui/input/Button';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { HomeSkeleton } from './HomeSkeleton';

/** Adds a skeleton below `children` while the first sync runs, and an error above them after it was interrupted. */
export function FirstDownloadState({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isDownloading = useSyncState((state) => state.status === 'connecting' || state.status === 'online');
  const retrySync = useAction(useRuntime().sync.requestSync);
  const title = t('sync.incompleteTitle');
  const isInterrupted = !hasSynced && !isDownloading;
  useAnnouncement(isInterrupted ? title : undefined);
  // At a large font size, the hint would push the button out of view.
  const texts = useIsLargeText() ? { text: title } : { title, text: t('sync.incompleteHint') };

  return (
    <>
      {isInterrupted && (
        <Notice tone="info" icon={CloudAlert} {...texts}>
          <Button
            label={t('common.retry')}
            icon={RefreshCw}
            variant="onNotice"
            size="small"
            isBusy={retrySync.isPending}
            onPress={retrySync.mutate}
          />
        </Notice>
      )}
      {children}
      {!hasSynced && isDownloading && <HomeSkeleton />}
    </>
  );
}
