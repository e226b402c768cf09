import type { Project, Task } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordView } from '../../data/MissingRecordView';
import type { Local } from '../../database/record-queries';
import { type QueryState, QueryView } from '../../ui/feedback/QueryView';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ProjectGate } from '../projects/ProjectGate';

interface TaskGateProps {
  projectId: string;
  taskId: string;
  /** The data is `null` for a task that was deleted, or whose creation was rejected. */
  taskQuery: QueryState<Local<Task> | null>;
  children: (task: Local<Task>, project: Project) => ReactNode;
}

function MissingTaskView({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <NavigationBar title={t('tasks.task')} />
      <MissingRecordView
        feature="tasks"
        isCreation={({ name, input }) => name === 'createTask' && input.id === taskId}
      />
    </>
  );
}

/** The root of a screen that belongs to one task. */
export function TaskGate({ projectId, taskId, taskQuery, children }: TaskGateProps): ReactElement {
  return (
    <ProjectGate projectId={projectId}>
      {(project) => (
        <QueryView query={taskQuery}>
          {(task) => (task ? children(task, project) : <MissingTaskView taskId={taskId} />)}
        </QueryView>
      )}
    </ProjectGate>
  );
}
