import type { Project } from '@logbook/domain';
import { createMaterialTopTabNavigator, type MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { useUnreadCount } from '../../features/chat/chat-queries';
import { ChatTab } from '../../features/chat/ChatTab';
import { LogTab } from '../../features/log/LogTab';
import { MaterialsTab } from '../../features/materials/MaterialsTab';
import { useHasRole } from '../../features/members/current-member';
import { PhotoDraftBanner } from '../../features/photos/drafts/PhotoDraftBanner';
import { PhotosTab } from '../../features/photos/PhotosTab';
import { ClosedProjectBanner } from '../../features/projects/lifecycle/ClosedProjectBanner';
import { ProjectGate } from '../../features/projects/ProjectGate';
import { TasksTab } from '../../features/tasks/TasksTab';
import type { ProjectTabParams, ScreenProps } from '../../navigation/routes';
import { CountBadge } from '../../ui/feedback/CountBadge';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { TopTabBar } from '../../ui/layout/TopTabBar';
import { ProjectMenu } from './ProjectMenu';

const Tab = createMaterialTopTabNavigator<ProjectTabParams>();

function renderTabBar(props: MaterialTopTabBarProps): ReactElement {
  return (
    <>
      <TopTabBar {...props} />
      <SyncBanner />
      <PhotoDraftBanner />
    </>
  );
}

function UnreadBadge({ projectId }: { projectId: string }): ReactElement {
  return <CountBadge count={useUnreadCount(projectId)} />;
}

function ProjectTabs({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  return (
    <Tab.Navigator tabBar={renderTabBar} backBehavior="none" screenOptions={{ lazy: true }}>
      {isManager && (
        <Tab.Screen name="Log" options={{ title: t('log.title') }}>
          {(props) => <LogTab {...props} project={project} />}
        </Tab.Screen>
      )}
      <Tab.Screen name="Tasks" options={{ title: t('tasks.title') }}>
        {(props) => <TasksTab {...props} project={project} />}
      </Tab.Screen>
      <Tab.Screen name="Photos" options={{ title: t('photos.title') }}>
        {(props) => <PhotosTab {...props} project={project} />}
      </Tab.Screen>
      {isManager && (
        <Tab.Screen name="Materials" options={{ title: t('materials.title') }}>
          {(props) => <MaterialsTab {...props} project={project} />}
        </Tab.Screen>
      )}
      <Tab.Screen
        name="Chat"
        options={{ title: t('chat.title'), tabBarBadge: () => <UnreadBadge projectId={project.id} /> }}
      >
        {(props) => <ChatTab {...props} project={project} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactElement {
  const isManager = useHasRole('manager');
  return (
    <ProjectGate key={route.params.projectId} projectId={route.params.projectId}>
      {(project) => (
        <>
          <NavigationBar title={project.name} trailing={isManager && <ProjectMenu project={project} />} />
          <ClosedProjectBanner project={project} />
          <ProjectTabs project={project} />
        </>
      )}
    </ProjectGate>
  );
}
