import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../ui/feedback/StatusLabel';
import { useSyncState } from './runtime-context';

/** Marks an unsent change. While the phone is online it would only flash, so it is hidden then. */
export function PendingLabel(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.status === 'online');
  return isOnline ? null : <StatusLabel color="info" icon={Clock} text={t('sync.pending')} />;
}
