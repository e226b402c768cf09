import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import { SyncBanner } from '../../data/SyncBanner';
import { useHasRole } from '../../features/members/current-member';
import { useProjects } from '../../features/projects/project-queries';
import { QueryView } from '../../ui/feedback/QueryView';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateView } from '../../ui/feedback/StateView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ProjectList } from './ProjectList';
import { PROJECT_THUMBNAIL_SIZE } from './ProjectRow';

const SKELETON = <ListSkeleton leadingSize={PROJECT_THUMBNAIL_SIZE} />;

function NoProjectsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const action = { label: t('projects.createFirst'), icon: Plus, onPress: () => navigation.navigate('NewProject') };

  return (
    <InitialSyncGate skeleton={SKELETON}>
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

  return (
    <Screen>
      <ScreenHeader title={t('projects.title')} />
      <SyncBanner />
      <QueryView query={projectsQuery} skeleton={SKELETON}>
        {(projects) => (projects.length > 0 ? <ProjectList projects={projects} /> : <NoProjectsState />)}
      </QueryView>
    </Screen>
  );
}
