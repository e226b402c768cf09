import { capitalizeText, formatTime, getLocalDay, type Instant, isTaskOverdue, type Task } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { useWeekdayFormat } from '../../../data/use-weekday-format';
import { Avatar } from '../../../ui/feedback/Avatar';
import { ICON_TILE_SIZE, IconTile } from '../../../ui/feedback/IconTile';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { useMember } from '../../members/member-queries';
import { AssigneeAvatar } from '../AssigneeAvatar';

export function TaskFacts({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const formatWithWeekday = useWeekdayFormat();
  const today = useToday();
  const formatRelativeDay = useRelativeDayFormat();
  const assignee = useMember(task.assigneeUid);
  const creator = useMember(task.createdBy);
  const completingMember = useMember(task.doneBy);
  const isDoneByAssignee = completingMember !== undefined && task.doneBy === task.assigneeUid;

  function formatInstantParts(instant: Instant): { day: string; time: string } {
    return { day: formatRelativeDay(getLocalDay(instant)), time: formatTime(instant) };
  }

  return (
    <ListGroup leadingWidth={ICON_TILE_SIZE}>
      {completingMember && task.doneAt !== null && (
        <ListRow
          title={completingMember.displayName}
          subtitle={t('tasks.finishedOn', formatInstantParts(task.doneAt))}
          leading={<IconTile icon={Check} tone="success" />}
        />
      )}
      {!isDoneByAssignee && (
        <ListRow
          title={assignee?.displayName ?? t('tasks.unassigned')}
          subtitle={t(task.status === 'done' ? 'tasks.doneAssignee' : 'tasks.assignee')}
          leading={<AssigneeAvatar assignee={assignee} size={ICON_TILE_SIZE} />}
        />
      )}
      <ListRow
        title={task.dueDate === null ? t('tasks.ranges.undated') : capitalizeText(formatWithWeekday(task.dueDate))}
        subtitle={t('tasks.dueDate')}
        leading={<IconTile icon={Calendar} tone={isTaskOverdue(task, today) ? 'danger' : undefined} />}
      />
      {creator && (
        <ListRow
          title={creator.displayName}
          subtitle={t('tasks.createdOn', formatInstantParts(task.createdAt))}
          leading={<Avatar member={creator} size={ICON_TILE_SIZE} />}
        />
      )}
    </ListGroup>
  );
}
