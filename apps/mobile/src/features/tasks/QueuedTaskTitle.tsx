import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { useTask } from './task-queries';

/** Names the task of a `changeTaskStatus` command on the Sync screen. The command itself holds no title. */
export function QueuedTaskTitle({ taskId }: { taskId: string }): ReactElement | null {
  const { data: task } = useTask(taskId);

  return task ? <Text>{task.title}</Text> : null;
}
