import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui/feedback/QueryView';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateView } from '../../ui/feedback/StateView';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { useHasRole } from '../members/current-member';
import { useProject } from './project-queries';

const SKELETON = (
  <>
    <NavigationBar />
    <ListSkeleton />
  </>
);

function NoAccessView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const openProjects = (): void => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });

  return (
    <>
      <NavigationBar title={t('projects.project')} />
      <StateView
        illustration="noAccess"
        title={t('common.noAccess')}
        hint={t(isManager ? 'projects.missingHint' : 'projects.noAccessHint')}
        action={{ label: t('projects.backToList'), onPress: openProjects }}
      />
    </>
  );
}

/** The root of a screen that belongs to one project. It shows "no access" as soon as the project leaves the phone. */
export function ProjectGate({
  projectId,
  children,
}: {
  projectId: string;
  children: (project: Project) => ReactNode;
}): ReactElement {
  const projectQuery = useProject(projectId);
  return (
    <Screen>
      <QueryView query={projectQuery} skeleton={SKELETON}>
        {(project) => (project ? children(project) : <NoAccessView />)}
      </QueryView>
    </Screen>
  );
}
