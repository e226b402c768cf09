import { type Day, getLocalDay, type Tool, type ToolMove } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { Avatar } from '../../../ui/feedback/Avatar';
import { IconTile } from '../../../ui/feedback/IconTile';
import { Column, Row } from '../../../ui/layout/Box';
import { NameWithDetail } from '../../../ui/layout/NameWithDetail';
import { Text } from '../../../ui/Text';
import { ROW_PADDING_Y } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useMember } from '../../members/member-queries';
import { useProjects } from '../../projects/project-queries';
import { getDisplayStatus, STATUS_STYLES } from '../tool-status';

export const CARD_LEADING_SIZE = 48;

export function HolderCard({ tool, latestMove }: { tool: Tool; latestMove: ToolMove | undefined }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const holder = useMember(tool.holderUid);
  const project = useProjects().data?.find(({ id }) => id === tool.projectId);
  const status = getDisplayStatus(tool);

  function formatMoveDay(day: Day): string {
    if (status === 'lost') return formatRelativeDay(day);
    return day === today ? t('tools.sinceToday') : t('tools.since', { day: formatRelativeDay(day) });
  }

  const caption = t(holder ? 'tools.holder' : 'tools.status');
  const title = holder?.displayName ?? t(`tools.statuses.${status}`);
  const moveDay = latestMove && getLocalDay(latestMove.at);
  const moveText = moveDay && formatMoveDay(moveDay);
  const picture = holder ? (
    <Avatar member={holder} size={CARD_LEADING_SIZE} />
  ) : (
    <IconTile {...STATUS_STYLES[status]} size={CARD_LEADING_SIZE} />
  );

  return (
    <Row fill="surface" radius="button" gap="md" paddingX="gutter" style={{ paddingVertical: ROW_PADDING_Y }}>
      {!isLargeText && picture}
      <Column isFlexible>
        <Column accessible aria-label={`${caption}: ${title}`}>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Text variant="headline" color={isLargeText ? STATUS_STYLES[status].tone : undefined} numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {isLargeText && project && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {project.name}
          </Text>
        )}
        <NameWithDetail variant="detail" name={isLargeText ? undefined : project?.name} detail={moveText} />
      </Column>
    </Row>
  );
}
