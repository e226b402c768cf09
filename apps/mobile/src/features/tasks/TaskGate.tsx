import type { Project, Task } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../database/record-queries';
import { MissingItemView } from '../../ui/feedback/MissingItemView';
import { type QueryState, QueryView } from '../../ui/feedback/QueryView';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ProjectGate } from '../projects/ProjectGate';

interface TaskGateProps {
  projectId: string;
  /** The data is `null` for a deleted task. */
  taskQuery: QueryState<Local<Task> | null>;
  children: (task: Local<Task>, project: Project) => ReactNode;
}

function DeletedTaskView(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <NavigationBar title={t('tasks.task')} />
      <MissingItemView title={t('tasks.missingTitle')} hint={t('tasks.missingHint')} />
    </>
  );
}

/** The root of a screen that belongs to one task. */
export function TaskGate({ projectId, taskQuery, children }: TaskGateProps): ReactElement {
  return (
    <ProjectGate projectId={projectId}>
      {(project) => (
        <QueryView query={taskQuery}>{(task) => (task ? children(task, project) : <DeletedTaskView />)}</QueryView>
      )}
    </ProjectGate>
  );
}
