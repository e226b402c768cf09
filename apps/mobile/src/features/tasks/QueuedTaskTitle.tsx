import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { useTask } from './task-queries';

/** Names the task of a `changeTaskStatus` command on the Sync screen. The command itself holds no title. */
export function QueuedTaskTitle({ taskId }: { taskId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: task } = useTask(taskId);

  return task ? <Text>{t('common.quotation', { text: task.title })}</Text> : null;
}
