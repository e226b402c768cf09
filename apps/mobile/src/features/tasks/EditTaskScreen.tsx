import type { ReactElement } from 'react';
import { useRuntime } from '../../data/runtime-context';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import { findRecord } from '../../database/record-queries';
import type { ScreenProps } from '../../navigation/routes';
import { TaskForm } from './editor/TaskForm';
import { updateTask } from './task-actions';
import { TaskGate } from './TaskGate';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>): ReactElement {
  const { projectId, taskId } = route.params;
  const runtime = useRuntime();
  // Comparing with a version synced during editing would send a colleague's change back as this user's revert.
  const taskQuery = useLocalSnapshot(async (database) => (await findRecord(database, 'task', taskId)) ?? null);

  return (
    <TaskGate projectId={projectId} taskId={taskId} taskQuery={taskQuery}>
      {(task, project) => (
        <TaskForm
          project={project}
          taskId={taskId}
          initialFields={task}
          saveTask={(fields) => updateTask(runtime, task, fields)}
        />
      )}
    </TaskGate>
  );
}
