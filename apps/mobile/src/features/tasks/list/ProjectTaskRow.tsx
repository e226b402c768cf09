import { addDays, canChangeTaskStatus, formatTime, type Task } from '@logbook/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryingImage } from '../../../data/RetryingImage';
import { useToday } from '../../../data/use-now';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import type { Local } from '../../../database/record-queries';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { Square } from '../../../ui/layout/Box';
import { shortenName } from '../../../ui/shorten-name';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { useCurrentMember } from '../../members/current-member';
import { useMember } from '../../members/member-queries';
import { usePhotosByIds } from '../../photos/photo-queries';
import { useThumbnailSource } from '../../photos/use-thumbnail-source';
import { AssigneeAvatar } from '../AssigneeAvatar';
import { TaskRow } from '../TaskRow';
import { useStatusChange } from '../use-status-change';

const DECORATION_SIZE = 36;

function TaskThumbnail({ photoId }: { photoId: string }): ReactElement | undefined {
  const photo = usePhotosByIds([photoId]).data?.[0];
  const source = useThumbnailSource(photoId, photo?.thumbnailUrl ?? null);

  return (
    photo && (
      <Square size={DECORATION_SIZE} fill="surfaceMuted" radius="badge" style={{ overflow: 'hidden' }}>
        <Icon icon={ImageIcon} size={20} color="textSecondary" />
        {source && <RetryingImage source={source} contentFit="cover" />}
      </Square>
    )
  );
}

function StartButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useStatusChange(task);
  return <Button label={t('tasks.start')} variant="neutral" size="small" onPress={() => changeStatus('in_progress')} />;
}

export function ProjectTaskRow({
  task,
  isProjectActive,
}: {
  task: Local<Task>;
  isProjectActive: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const today = useToday();
  const joinDetails = useDetailJoin();
  const formatRelativeDay = useRelativeDayFormat();
  const isLargeText = useIsLargeText();
  const shownMember = useMember(task.doneBy ?? task.assigneeUid);
  const hasStartButton = isProjectActive && task.status === 'open' && task.assigneeUid === member.uid;

  function formatSubtitle(): string {
    const name = shownMember ? shortenName(shownMember.displayName) : t('tasks.unassigned');
    if (task.doneAt !== null) return joinDetails([name, t('tasks.doneAtDetail', { time: formatTime(task.doneAt) })]);
    // The section header names the earlier days.
    if (task.dueDate === null || task.dueDate <= addDays(today, 1)) return name;
    return joinDetails([name, t('tasks.dueBy', { day: formatRelativeDay(task.dueDate) })]);
  }

  const decoration = (
    <>
      {task.photoId !== null && <TaskThumbnail photoId={task.photoId} />}
      {!hasStartButton && <AssigneeAvatar assignee={shownMember} size={DECORATION_SIZE} />}
    </>
  );

  return (
    <TaskRow
      task={task}
      subtitle={formatSubtitle()}
      isSubtitleKept={isLargeText}
      isReadOnly={!isProjectActive || !canChangeTaskStatus(member, task)}
      trailing={!isLargeText && decoration}
      action={hasStartButton && <StartButton task={task} />}
    />
  );
}
