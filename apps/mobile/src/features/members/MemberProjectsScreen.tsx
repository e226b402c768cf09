import { formatShortSiteAddress, type Project } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { SyncBanner } from '../../data/SyncBanner';
import { useAction } from '../../data/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Text } from '../../ui/Text';
import { toggleProjectMember } from '../projects/project-actions';
import { useProjects } from '../projects/project-queries';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';
import { useHasRole } from './current-member';
import { RoleRow } from './detail/RoleRow';
import { useMember } from './member-queries';

function ProjectChecklist({ uid, projects }: { uid: string; projects: Project[] }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const member = useMember(uid);
  const isOwner = useHasRole('owner');
  const toggleProject = useAction((project: Project) => toggleProjectMember(runtime, project, uid));
  if (projects.length === 0)
    return <StateView illustration="empty" title={t('projects.emptyTitle')} hint={t('members.projects.emptyHint')} />;

  return (
    <ScrollContent>
      <Text color="textSecondary">{t('members.projects.hint')}</Text>
      <ListGroup leadingWidth={44}>
        {projects.map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={formatShortSiteAddress(project)}
            isSubtitlePreview
            leading={<ProjectThumbnail projectId={project.id} size={44} />}
            selection={{ role: 'checkbox', isSelected: project.memberUids.includes(uid) }}
            onPress={() => toggleProject.mutate(project)}
          />
        ))}
      </ListGroup>
      {isOwner && member && (
        <>
          <ListGroup>
            <RoleRow member={member} />
          </ListGroup>
          <Text variant="detail" color="textSecondary">
            {t('members.projects.roleHint')}
          </Text>
        </>
      )}
    </ScrollContent>
  );
}

/** Chooses the active projects of a member. Each tap is saved at once. */
export function MemberProjectsScreen({ navigation, route }: ScreenProps<'MemberProjects'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = route.params;

  return (
    <Screen>
      <NavigationBar title={t('members.projects.title')} subtitle={useMember(uid)?.displayName} />
      <SyncBanner />
      <QueryView query={useProjects()}>
        {(projects) => <ProjectChecklist uid={uid} projects={projects.filter(({ status }) => status === 'active')} />}
      </QueryView>
      <ActionBar isUnderLongContent>
        <Button label={t('common.done')} icon={Check} onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}
