import { formatDay, formatShortSiteAddress, type Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import type { Local } from '../../database/record-queries';
import { useUnreadCount } from '../../features/chat/chat-queries';
import { useHasRole } from '../../features/members/current-member';
import { ProjectThumbnail } from '../../features/projects/ProjectThumbnail';
import { useUnfinishedTaskCount } from '../../features/tasks/task-queries';
import { applyDisplaySpacing } from '../../i18n/slovak-spacing';
import { useLanguage } from '../../i18n/use-language';
import { CountBadge } from '../../ui/feedback/CountBadge';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { UnsentLabel } from '../../ui/feedback/UnsentLabel';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Chevron } from '../../ui/layout/Chevron';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText, useIsNarrow } from '../../ui/theme/theme-context';

interface ProjectRowProps {
  project: Local<Project>;
  onSiteCount: number;
}

export const PROJECT_THUMBNAIL_SIZE = 76;

/** A worker's phone holds no colleague's shifts, so only managers see the headcount. */
function ProjectActivity({ project, onSiteCount }: ProjectRowProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const isManager = useHasRole('manager');

  if (project.isPending) return <UnsentLabel />;
  if (project.status === 'closed') return null;
  if (project.startDate > today)
    return (
      <StatusLabel
        color="info"
        icon={Calendar}
        text={t('projects.startsOn', { day: formatDay(project.startDate, 'dayMonth', language) })}
      />
    );
  if (!isManager) return null;
  if (onSiteCount === 0) return <StatusLabel icon={HardHat} text={t('projects.nobodyOnSite')} />;
  return <StatusLabel color="success" icon={HardHat} text={t('projects.onSiteCount', { headcount: onSiteCount })} />;
}

export function ProjectRow({ project, onSiteCount }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const taskCount = useUnfinishedTaskCount(project.id);
  const unreadCount = useUnreadCount(project.id);
  const isNarrow = useIsNarrow();
  const address = formatShortSiteAddress(project);
  const labelParts = [project.name, address, unreadCount > 0 && t('chat.unreadCount', { count: unreadCount })];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      fill="surface"
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <Row gap="md" paddingX="gutter" style={{ paddingVertical: 14 }}>
        {!isLargeText && <ProjectThumbnail projectId={project.id} size={PROJECT_THUMBNAIL_SIZE} />}
        <Column isFlexible style={{ gap: 2 }}>
          <Text variant="headline" numberOfLines={isLargeText ? 4 : 2}>
            {applyDisplaySpacing(project.name)}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {address}
          </Text>
          <Row isWrapping style={{ columnGap: SPACING.md }}>
            <ProjectActivity project={project} onSiteCount={onSiteCount} />
            {taskCount > 0 && <StatusLabel icon={ListChecks} text={t('tasks.count', { count: taskCount })} />}
          </Row>
        </Column>
        <CountBadge count={unreadCount} />
        {!isNarrow && <Chevron />}
      </Row>
    </Touchable>
  );
}
