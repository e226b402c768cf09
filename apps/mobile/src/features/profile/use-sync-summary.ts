import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { useUnsentItems } from '../../data/use-unsent-items';
import type { Status } from '../../ui/feedback/StatusBadge';

export function useSyncSummary(): Status & { unsentCount: number } {
  const { t } = useTranslation();
  const { data: items = [] } = useUnsentItems();
  const isStorageFull = useSyncState((state) => state.status === 'storageFull');
  const unsentCount = items.length;
  const failedCount = items.filter((item) => item.hasFailed).length;

  if (isStorageFull) return { unsentCount, tone: 'danger', icon: CircleAlert, text: t('sync.storageFull') };
  if (failedCount > 0)
    return { unsentCount, tone: 'danger', icon: CircleAlert, text: t('sync.failedCount', { count: failedCount }) };
  if (unsentCount > 0)
    return { unsentCount, tone: 'info', icon: CloudUpload, text: t('sync.pendingCount', { count: unsentCount }) };
  return { unsentCount, tone: 'success', icon: CloudCheck, text: t('sync.allSent') };
}
