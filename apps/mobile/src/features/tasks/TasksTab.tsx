import { TASK_STATUSES, type TaskStatus } from '@logbook/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import { useSyncState } from '../../data/runtime-context';
import type { ProjectTabProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { StateView } from '../../ui/feedback/StateView';
import { Button } from '../../ui/input/Button';
import { SegmentedControl } from '../../ui/input/SegmentedControl';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { useFirstPermissionRequest } from '../alerts/use-first-permission-request';
import { useHasRole } from '../members/current-member';
import { TaskList } from './list/TaskList';
import { useTaskListing } from './task-queries';
import { TASK_MARK_SIZE } from './TaskCheckbox';

const PAGE_SIZE = 100;

const SKELETON = (
  <Column paddingY="sm">
    <ListSkeleton leadingSize={TASK_MARK_SIZE} isLeadingRequired />
  </Column>
);

export function TasksTab({ project, navigation }: ProjectTabProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const isProjectActive = project.status === 'active';
  const canCreate = useHasRole('manager') && isProjectActive;
  const [filter, setFilter] = useState<{ status: TaskStatus; limit: number }>({ status: 'open', limit: PAGE_SIZE });
  const listingQuery = useTaskListing(project.id, filter.status, filter.limit);
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const counts = listingQuery.data?.counts;
  useFirstPermissionRequest();

  function formatFilterLabel(status: TaskStatus): string {
    const name = t(`tasks.filters.${status}`);
    return hasSynced && counts && status !== 'done' ? `${name} · ${counts[status]}` : name;
  }

  function loadNextPage(): void {
    if (counts && filter.limit < counts[filter.status]) setFilter({ ...filter, limit: filter.limit + PAGE_SIZE });
  }

  function selectStatus(status: TaskStatus): void {
    setFilter({ status, limit: PAGE_SIZE });
  }

  function openEditor(): void {
    // A new task is open, so only this filter shows it after saving.
    selectStatus('open');
    navigation.navigate('NewTask', { projectId: project.id });
  }

  const emptyState = (
    <InitialSyncGate subject="tasks" skeleton={SKELETON} isErrorCompact>
      <StateView
        illustration="empty"
        isCompact
        title={t(`tasks.empty.${filter.status}.title`)}
        hint={canCreate && filter.status === 'open' ? t('tasks.createHint') : t(`tasks.empty.${filter.status}.hint`)}
      />
    </InitialSyncGate>
  );

  return (
    <>
      <Column paddingX="gutter" style={{ paddingTop: SPACING.md, paddingBottom: SPACING.sm }}>
        <SegmentedControl
          options={TASK_STATUSES.map((status) => ({ value: status, label: formatFilterLabel(status) }))}
          value={filter.status}
          onChange={selectStatus}
        />
      </Column>
      <Column isFlexible>
        <QueryView query={listingQuery} skeleton={SKELETON} isErrorCompact>
          {({ tasks }) =>
            tasks[0] ? (
              <TaskList
                key={tasks[0].status}
                tasks={tasks}
                isProjectActive={isProjectActive}
                onEndReached={loadNextPage}
              />
            ) : (
              !listingQuery.isPlaceholderData && emptyState
            )
          }
        </QueryView>
      </Column>
      {canCreate && (
        <ActionBar isUnderLongContent>
          <Button label={t('tasks.new')} icon={Plus} onPress={openEditor} />
        </ActionBar>
      )}
    </>
  );
}
