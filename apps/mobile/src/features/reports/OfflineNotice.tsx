import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { IconButton } from '../../ui/input/IconButton';
import { Row } from '../../ui/layout/Box';

/** Explains the disabled export. Its button tries the connection without waiting for the sync's backoff. */
export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  const retrySync = useAction(useRuntime().sync.requestSync);

  return (
    <Row gap="sm" justify="space-between">
      <StatusLabel color="warning" icon={CloudOff} text={t('reports.needsConnection')} />
      <IconButton
        icon={RefreshCw}
        fill="surfaceMuted"
        label={t('common.retry')}
        isDisabled={retrySync.isPending}
        onPress={retrySync.mutate}
      />
    </Row>
  );
}
