import type { ReactElement } from 'react';
import { useHaveQueriesLoaded } from '../../data/use-have-queries-loaded';
import { OnSiteSection } from '../../features/attendance/OnSiteSection';
import { NewMessagesSection } from '../../features/chat/NewMessagesSection';
import { useHasRole } from '../../features/members/current-member';
import { TodayTasksSection } from '../../features/tasks/TodayTasksSection';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { AttentionList } from './AttentionList';
import { FirstDownloadState } from './FirstDownloadState';
import { FirstSteps } from './FirstSteps';
import { HomeSkeleton } from './HomeSkeleton';
import { WorkerEmptyState } from './WorkerEmptyState';
import { WorkerNoProjectState } from './WorkerNoProjectState';

/** The sections load while hidden and appear together, so that a late one moves no row under a finger. */
export function HomeSections({ currentProjectId }: { currentProjectId: string | undefined }): ReactElement {
  const isManager = useHasRole('manager');
  const isLoading = !useHaveQueriesLoaded();

  return (
    <>
      {isLoading && <HomeSkeleton />}
      <Column gap="sm" style={{ flexGrow: 1, paddingBottom: SPACING.sm, display: isLoading ? 'none' : 'flex' }}>
        <FirstDownloadState>
          {isManager && <AttentionList />}
          <FirstSteps currentProjectId={currentProjectId} />
          {isManager && <OnSiteSection />}
          <TodayTasksSection />
          <NewMessagesSection />
          {!isManager && (currentProjectId === undefined ? <WorkerNoProjectState /> : <WorkerEmptyState />)}
        </FirstDownloadState>
      </Column>
    </>
  );
}
