import type { Task } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { MenuButton } from '../../../ui/sheets/MenuButton';
import { deleteTask } from '../task-actions';

export function TaskMenu({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const openEditor = (): void => navigation.navigate('EditTask', { projectId: task.projectId, taskId: task.id });
  const confirmDeletion = useAction(async () => {
    await deleteTask(runtime, task);
    navigation.goBack();
  });

  return (
    <>
      <MenuButton
        title={task.title}
        items={[
          { icon: Pencil, label: t('tasks.edit'), onPress: openEditor },
          { icon: Trash, label: t('tasks.delete'), color: 'danger', onPress: () => setIsConfirmOpen(true) },
        ]}
      />
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('tasks.deleteTitle')}
          text={t('tasks.deleteText', { title: task.title })}
          confirmLabel={t('tasks.delete')}
          onConfirm={confirmDeletion.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
