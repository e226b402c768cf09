import type { ReactElement } from 'react';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { useIsSoleTrader, useMembers } from '../members/member-queries';
import { ProjectGate } from '../projects/ProjectGate';
import { TaskForm } from './editor/TaskForm';
import { createTask } from './task-actions';

export function NewTaskScreen({ route }: ScreenProps<'NewTask'>): ReactElement {
  const runtime = useRuntime();
  const membersQuery = useMembers();
  const assigneeUid = useIsSoleTrader() ? runtime.uid : null;

  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => (
        <QueryView query={membersQuery}>
          {() => (
            <TaskForm
              project={project}
              initialFields={{ title: '', description: null, assigneeUid, dueDate: null, photoId: null }}
              saveTask={(fields) => createTask(runtime, project.id, fields)}
            />
          )}
        </QueryView>
      )}
    </ProjectGate>
  );
}
