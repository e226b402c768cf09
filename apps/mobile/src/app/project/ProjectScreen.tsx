import { formatDay, formatSiteAddress, type Project } from '@logbook/domain';
import { createMaterialTopTabNavigator, type MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { LogTab } from '../../features/log/LogTab';
import { useHasRole } from '../../features/members/current-member';
import { ProjectGate } from '../../features/projects/ProjectGate';
import { useLanguage } from '../../i18n/use-language';
import type { ProjectTabParams, ScreenProps } from '../../navigation/routes';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { TopTabBar } from '../../ui/layout/TopTabBar';
import { ProjectMenu } from './ProjectMenu';

const Tab = createMaterialTopTabNavigator<ProjectTabParams>();

function renderTabBar(props: MaterialTopTabBarProps): ReactElement {
  return (
    <>
      <TopTabBar {...props} />
      <SyncBanner />
    </>
  );
}

function ProjectTabs({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} backBehavior="none" screenOptions={{ lazy: true }}>
      <Tab.Screen name="Log" options={{ title: t('log.title') }}>
        {(props) => <LogTab {...props} project={project} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

function ProjectFacts({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ScrollContent>
      <ListGroup>
        <ListRow title={t('projects.address')} value={formatSiteAddress(project)} isValueEmphasized />
        <ListRow
          title={t('projects.startDate')}
          value={formatDay(project.startDate, 'numeric', language)}
          isValueEmphasized
        />
      </ListGroup>
    </ScrollContent>
  );
}

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactElement {
  const isManager = useHasRole('manager');
  return (
    <ProjectGate key={route.params.projectId} projectId={route.params.projectId}>
      {(project) => (
        <>
          <NavigationBar title={project.name} trailing={isManager && <ProjectMenu project={project} />} />
          {isManager ? <ProjectTabs project={project} /> : <ProjectFacts project={project} />}
        </>
      )}
    </ProjectGate>
  );
}
