import { addDays, capitalizeText, formatDay, type Task } from '@logbook/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import type { Local } from '../../../database/record-queries';
import { useLanguage } from '../../../i18n/use-language';
import { Column } from '../../../ui/layout/Box';
import { ScrollList } from '../../../ui/layout/ScrollList';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { Separator } from '../../../ui/layout/Separator';
import { useBottomPadding } from '../../../ui/layout/use-bottom-padding';
import { SPACING } from '../../../ui/theme/metrics';
import { TASK_MARK_SIZE } from '../TaskCheckbox';
import { ProjectTaskRow } from './ProjectTaskRow';
import { listTaskItems, type TaskListItem, type TaskSection } from './task-list-items';

interface TaskListProps {
  tasks: Local<Task>[];
  isProjectActive: boolean;
  onEndReached: () => void;
}

const TITLE_INSET = SPACING.gutter + TASK_MARK_SIZE + SPACING.md;

function TaskSectionHeader({ section }: { section: TaskSection }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const formatRelativeDay = useRelativeDayFormat();
  if ('range' in section) return <SectionHeader title={t(`tasks.ranges.${section.range}`)} />;

  const hasRelativeName = section.day >= addDays(today, -1);
  return (
    <SectionHeader
      title={capitalizeText(formatRelativeDay(section.day))}
      detail={formatDay(section.day, hasRelativeName ? 'weekdayDayMonth' : 'weekday', language)}
    />
  );
}

export function TaskList({ tasks, isProjectActive, onEndReached }: TaskListProps): ReactElement {
  const refresh = usePullToRefresh();
  const paddingBottom = useBottomPadding();
  const today = useToday();
  const items = useMemo(() => listTaskItems(tasks, today), [tasks, today]);

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <>
          <Column paddingX="gutter" paddingY="sm">
            <TaskSectionHeader section={item.section} />
          </Column>
          <Separator />
        </>
      );
    }
    return (
      <Column fill="surface">
        <ProjectTaskRow task={item.task} isProjectActive={isProjectActive} />
        <Separator inset={item.isLastOfSection ? 0 : TITLE_INSET} />
      </Column>
    );
  }

  return (
    <ScrollList
      {...refresh}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
