import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useToast } from '../../../ui/feedback/toast-store';
import { ShareIcon } from '../../../ui/platform-icons';
import { MessageSheet } from '../../../ui/sheets/MessageSheet';
import { useDeletionStatus } from './deletion-queries';
import { closeProject, deleteProject } from './lifecycle-actions';

/** Explains a refusal, or offers the export and then asks for confirmation, all in one sheet. */
export function DeleteProjectSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { data: status, isPending } = useDeletionStatus(project.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const submitClosing = useAction(() => closeProject(runtime, project.id));
  const confirmDeletion = useAction(async () => {
    onClose();
    await deleteProject(runtime, project.id);
    navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
    showToast({ tone: 'success', text: t('projects.deleted') });
  });

  function openExport(): void {
    onClose();
    navigation.navigate('Export', { projectId: project.id, range: status?.logRange });
  }

  if (isPending) return null;
  if (status?.errorCode) {
    const closeButton = { label: t('projects.close'), isBusy: submitClosing.isPending, onPress: submitClosing.mutate };
    const dismissButton = { label: t('common.understood'), variant: 'neutral', onPress: onClose } as const;
    return (
      <MessageSheet
        icon={Lock}
        tone="warning"
        title={t('projects.cannotDelete')}
        text={t(`errors.${status.errorCode}`)}
        buttons={status.errorCode === 'project_not_closed' ? [closeButton, dismissButton] : [dismissButton]}
        onClose={onClose}
      />
    );
  }
  if (!isConfirming) {
    return (
      <MessageSheet
        icon={ShareIcon}
        tone="warning"
        title={t('projects.exportFirstTitle')}
        text={t('projects.exportFirstText')}
        buttons={[
          { label: t('projects.exportLog'), icon: ShareIcon, onPress: openExport },
          { label: t('projects.keep'), variant: 'neutral', onPress: onClose },
          // Last, where the confirmation has "Keep project", so that a double tap deletes nothing.
          { label: t('projects.continueDeleting'), variant: 'danger', onPress: () => setIsConfirming(true) },
        ]}
        onClose={onClose}
      />
    );
  }
  return (
    <MessageSheet
      icon={Trash}
      tone="danger"
      title={t('projects.deleteTitle', { name: project.name })}
      text={t('projects.deleteText')}
      buttons={[
        { label: t('projects.delete'), variant: 'danger', onPress: confirmDeletion.mutate },
        { label: t('projects.keep'), variant: 'solid', onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
