import type { Member } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { Avatar } from '../../ui/feedback/Avatar';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Column, Row } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { getFirstName } from '../members/first-name';
import { useIsSoleTrader, useMembers } from '../members/member-queries';
import { useProjects } from '../projects/project-queries';
import { useRunningShifts } from './shift-queries';

function AvatarGrid({ crew }: { crew: Member[] }): ReactElement {
  const { t } = useTranslation();
  const { uid } = useRuntime();

  return (
    <Row paddingX="sm" isWrapping style={{ marginTop: -SPACING.sm, paddingBottom: SPACING.md, rowGap: SPACING.sm }}>
      {crew.map((member) => (
        <Column key={member.uid} align="center" gap="xs" style={{ width: '16.6%' }}>
          <Avatar member={member} size={42} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {member.uid === uid ? t('members.you') : getFirstName(member)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Who is checked in now, by project, with avatars for the largest crew. A sole trader sees nothing. */
export function OnSiteSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const shifts = useRunningShifts();
  const { data: members = [] } = useMembers();
  const { data: projects = [] } = useProjects();
  const hasWork = shifts.length > 0 || projects.some((project) => project.status === 'active');
  if (useIsSoleTrader() || !hasSynced || !hasWork) return null;

  const projectIdByUid = new Map(shifts.map((shift) => [shift.uid, shift.projectId]));
  const sites = projects
    .map((project) => ({ project, crew: members.filter((member) => projectIdByUid.get(member.uid) === project.id) }))
    .filter(({ crew }) => crew.length > 0)
    .sort((left, right) => right.crew.length - left.crew.length);
  const headcount = sites.reduce((sum, { crew }) => sum + crew.length, 0);
  const avatarSiteIndex = isLargeText ? undefined : 0;

  return (
    <>
      <SectionHeader
        title={t('attendance.whoIsAtWork')}
        detail={headcount > 0 ? t('members.count', { count: headcount }) : undefined}
      />
      <ListGroup>
        {sites.length === 0 && (
          <ListRow title={t('attendance.nobodyOnSite')} subtitle={t('attendance.nobodyOnSiteHint')} />
        )}
        {sites.map(({ project, crew }, index) => (
          <Column key={project.id}>
            <ListRow
              title={project.name}
              subtitle={index === avatarSiteIndex ? undefined : crew.map(getFirstName).join(', ')}
              trailing={
                !isLargeText && <StatusLabel icon={UsersRound} text={t('members.count', { count: crew.length })} />
              }
              value={isLargeText ? t('members.count', { count: crew.length }) : undefined}
              hasChevron={false}
              onPress={() => navigation.navigate('Project', { projectId: project.id })}
            />
            {index === avatarSiteIndex && <AvatarGrid crew={crew} />}
          </Column>
        ))}
      </ListGroup>
    </>
  );
}
