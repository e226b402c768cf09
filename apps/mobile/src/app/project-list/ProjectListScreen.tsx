import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import { SyncBanner } from '../../data/SyncBanner';
import type { Local } from '../../database/record-queries';
import { useHasRole } from '../../features/members/current-member';
import { useProjects } from '../../features/projects/project-queries';
import { QueryView } from '../../ui/feedback/QueryView';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateView } from '../../ui/feedback/StateView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import type { ProjectFilter } from './project-filter';
import { ProjectFilters } from './ProjectFilters';
import { ProjectList } from './ProjectList';
import { PROJECT_THUMBNAIL_SIZE } from './ProjectRow';

function NoProjectsState({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const action = { label: t('projects.createFirst'), icon: Plus, onPress: () => navigation.navigate('NewProject') };

  return (
    <InitialSyncGate subject="projects" skeleton={skeleton}>
      {isManager ? (
        <StateView
          illustration="empty"
          title={t('projects.emptyManagerTitle')}
          hint={t('projects.emptyManagerHint')}
          action={action}
        />
      ) : (
        <StateView illustration="empty" title={t('projects.emptyTitle')} hint={t('projects.emptyWorkerHint')} />
      )}
    </InitialSyncGate>
  );
}

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation();
  const projectsQuery = useProjects();
  const [filter, setFilter] = useState<ProjectFilter>({ query: '', status: 'active' });
  const skeleton = (
    <>
      <ProjectFilters filter={filter} onChange={setFilter} />
      <ListSkeleton leadingSize={PROJECT_THUMBNAIL_SIZE} hasStatusLine />
    </>
  );

  function renderProjects(projects: Local<Project>[]): ReactElement {
    if (projects.length === 0) return <NoProjectsState skeleton={skeleton} />;
    return <ProjectList projects={projects} filter={filter} onFilterChange={setFilter} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('projects.title')} />
      <SyncBanner />
      <QueryView query={projectsQuery} skeleton={skeleton}>
        {renderProjects}
      </QueryView>
    </Screen>
  );
}
