import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/feedback/Notice';
import { useSyncState } from './runtime-context';

/** Says, while the phone is offline, that the action beside it needs a connection. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useSyncState((state) => state.status === 'offline');
  return isOffline ? <Notice tone="warning" icon={CloudOff} text={t('errors.network')} /> : null;
}
