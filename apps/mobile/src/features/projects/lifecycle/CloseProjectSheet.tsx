import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { MessageSheet } from '../../../ui/sheets/MessageSheet';
import { closeProject } from './lifecycle-actions';

export function CloseProjectSheet({ projectId, onClose }: { projectId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmClosing = useAction(() => closeProject(runtime, projectId).then(onClose));

  return (
    <MessageSheet
      icon={Lock}
      tone="info"
      title={t('projects.closeTitle')}
      text={t('projects.closeText')}
      buttons={[
        { label: t('projects.close'), isBusy: confirmClosing.isPending, onPress: confirmClosing.mutate },
        { label: t('common.notNow'), variant: 'neutral', onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
