import { formatTime, type Task } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../database/record-queries';
import { Icon } from '../../ui/Icon';
import { Chevron } from '../../ui/layout/Chevron';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useTodayTasks } from './task-queries';
import { TASK_MARK_SIZE } from './TaskCheckbox';
import { TaskRow } from './TaskRow';
import { useDoneLastOrder } from './use-done-last-order';

const COLLAPSED_TASK_COUNT = 5;

function TodayTaskRow({ task }: { task: Local<Task> }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isStarted = task.status === 'in_progress';

  function formatSubtitle(): string | null {
    if (task.doneAt !== null) return t('tasks.doneAt', { time: formatTime(task.doneAt) });
    if (isStarted) return t('tasks.statuses.in_progress');
    return isLargeText ? null : task.description;
  }

  return (
    <TaskRow
      task={task}
      subtitle={formatSubtitle()}
      isSubtitlePreview={task.status === 'open'}
      subtitleColor={isStarted ? 'info' : undefined}
      isStruckThrough={task.status === 'done'}
      trailing={!isLargeText && <Chevron />}
    />
  );
}

/** The member's own tasks for today, from all their projects. */
export function TodayTasksSection(): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useDoneLastOrder(useTodayTasks().data ?? []);
  const [isExpanded, setIsExpanded] = useState(false);
  if (tasks.length === 0) return null;

  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  const total = tasks.length;

  return (
    <>
      <SectionHeader
        title={t('tasks.today')}
        detail={doneCount > 0 ? t('tasks.doneCount', { count: doneCount, total }) : t('tasks.count', { count: total })}
      />
      <ListGroup leadingWidth={TASK_MARK_SIZE}>
        {visibleTasks.map((task) => (
          <TodayTaskRow key={task.id} task={task} />
        ))}
        {visibleTasks.length < total && (
          <ListRow
            title={t('tasks.showAll', { total })}
            leading={<Icon icon={ChevronDown} size={TASK_MARK_SIZE} color="textSecondary" />}
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
