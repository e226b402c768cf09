import type { Project, Task } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../database/record-queries';
import { type QueryState, QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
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
  const navigation = useNavigation();
  return (
    <>
      <NavigationBar title={t('tasks.task')} />
      <StateView
        illustration="empty"
        title={t('tasks.missingTitle')}
        hint={t('tasks.missingHint')}
        action={{ label: t('common.understood'), onPress: () => navigation.goBack() }}
      />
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
