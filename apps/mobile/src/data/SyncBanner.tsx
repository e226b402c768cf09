import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../sync/outbox';
import { Banner } from '../ui/feedback/Banner';
import { useIsLargeText } from '../ui/theme/theme-context';
import { useSyncState } from './runtime-context';
import { useUnsentItems } from './use-unsent-items';

interface SyncBannerProps {
  /** Excludes a failed `entry` that the screen explains itself. */
  isEntryExcluded?: (entry: OutboxEntry) => boolean;
  /** For a screen that has its own offline notice. */
  isOfflineHidden?: boolean;
}

/** Sits under a screen's header while the phone is offline or a write has failed, and opens the Sync screen. */
export function SyncBanner({ isEntryExcluded, isOfflineHidden = false }: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncState((state) => state.status);
  const isInitialDownload = useSyncState((state) => !state.hasCompletedInitialSync);
  const percent = useSyncState((state) => state.downloadPercent);
  const failedItems = useUnsentItems().data?.filter((item) => item.hasFailed) ?? [];
  const failedCount = failedItems.filter((item) => item.type === 'upload' || !isEntryExcluded?.(item.entry)).length;
  const offlineText = t(useIsLargeText() ? 'sync.shortOfflineBanner' : 'sync.offlineBanner');
  const openSync = (): void => navigation.navigate('Sync');

  if (status === 'storageFull')
    return <Banner tone="danger" icon={CircleAlert} text={t('sync.storageFullBanner')} onPress={openSync} />;
  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        text={t('sync.failedCount', { count: failedCount })}
        onPress={openSync}
      />
    );
  }
  if (status === 'offline' && isOfflineHidden) return null;
  if (status === 'offline') return <Banner tone="warning" icon={CloudOff} text={offlineText} onPress={openSync} />;
  if (status === 'error')
    return <Banner tone="warning" icon={CloudOff} text={t('sync.errorBanner')} onPress={openSync} />;
  if (isInitialDownload)
    return <Banner tone="info" icon={CloudDownload} text={t('sync.downloadBanner', { percent })} onPress={openSync} />;
  return null;
}
