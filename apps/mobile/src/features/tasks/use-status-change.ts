import type { Task, TaskStatus } from '@logbook/domain';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { usePlatform } from '../../platform/platform-context';
import { useToast } from '../../ui/feedback/toast-store';
import { changeTaskStatus, restoreTaskStatus } from './task-actions';

/** Returns a function that changes the status of `task` and offers an undo. */
export function useStatusChange(task: Task): (status: TaskStatus) => void {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const runtime = useRuntime();
  const showToast = useToast();
  const undoChange = useAction((previousTask: Task) => restoreTaskStatus(runtime, previousTask));

  // The task is an input, because a recycled row shows another task by the time of the undo.
  const applyChange = useAction(async ({ previousTask, status }: { previousTask: Task; status: TaskStatus }) => {
    await changeTaskStatus(runtime, previousTask, status);
    if (status === 'done') haptics.playFeedback('success');
    showToast({
      tone: 'success',
      text: t(`tasks.statusChanged.${status}`),
      action: { label: t('tasks.undo'), onPress: () => undoChange.mutate(previousTask) },
    });
  });

  return (status) => {
    if (!applyChange.isPending) applyChange.mutate({ previousTask: task, status });
  };
}
