import type { ReactElement } from 'react';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import { OnSiteSection } from '../../features/attendance/OnSiteSection';
import { useWorkStatus } from '../../features/attendance/work-status';
import { NewMessagesSection } from '../../features/chat/NewMessagesSection';
import { useHasRole } from '../../features/members/current-member';
import { PhotoDraftBanner } from '../../features/photos/drafts/PhotoDraftBanner';
import { TodayTasksSection } from '../../features/tasks/TodayTasksSection';
import { QueryView } from '../../ui/feedback/QueryView';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { AttentionList } from './AttentionList';
import { FirstDownloadState } from './FirstDownloadState';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { HomePanel } from './HomePanel';
import { WorkerEmptyState } from './WorkerEmptyState';

export function HomeScreen(): ReactElement {
  const isManager = useHasRole('manager');
  const refresh = usePullToRefresh();
  const workStatusQuery = useWorkStatus();

  return (
    <Screen>
      <QueryView query={workStatusQuery}>
        {(workStatus) => (
          <>
            <HomeHeader hasProject={workStatus.currentProject !== undefined} />
            <SyncBanner />
            <PhotoDraftBanner />
            <ScrollContent refresh={refresh}>
              <FirstDownloadState>
                {isManager && <AttentionList />}
                <FirstSteps currentProjectId={workStatus.currentProject?.id} />
                {isManager && <OnSiteSection />}
                <TodayTasksSection />
                <NewMessagesSection />
                {!isManager && <WorkerEmptyState />}
              </FirstDownloadState>
            </ScrollContent>
            <HomePanel workStatus={workStatus} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
