import type { ReactElement } from 'react';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import { OnSiteSection } from '../../features/attendance/OnSiteSection';
import { useWorkStatus, type WorkStatus } from '../../features/attendance/work-status';
import { NewMessagesSection } from '../../features/chat/NewMessagesSection';
import { useHasRole } from '../../features/members/current-member';
import { PhotoDraftBanner } from '../../features/photos/drafts/PhotoDraftBanner';
import { TodayTasksSection } from '../../features/tasks/TodayTasksSection';
import { QueryView } from '../../ui/feedback/QueryView';
import { Column } from '../../ui/layout/Box';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { AttentionList } from './AttentionList';
import { FirstDownloadState } from './FirstDownloadState';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { HomePanel } from './HomePanel';
import { RunningShiftCard } from './RunningShiftCard';
import { WorkerEmptyState } from './WorkerEmptyState';

function HomeContent({ workStatus }: { workStatus: WorkStatus }): ReactElement {
  const isManager = useHasRole('manager');
  const refresh = usePullToRefresh();
  const isLargeText = useIsLargeText();
  // A fixed header and the panel would leave no room for the lists.
  const isHeaderScrolling = useIsCompactHeight();
  const header = (
    <>
      <HomeHeader hasProject={workStatus.currentProject !== undefined} />
      <SyncBanner />
      <PhotoDraftBanner />
    </>
  );

  return (
    <>
      {!isHeaderScrolling && header}
      <ScrollContent refresh={refresh}>
        {isHeaderScrolling && (
          <Column style={{ marginHorizontal: -SPACING.gutter, marginTop: -SPACING.sm }}>{header}</Column>
        )}
        {isLargeText && <RunningShiftCard workStatus={workStatus} />}
        <FirstDownloadState>
          {isManager && <AttentionList />}
          <FirstSteps currentProjectId={workStatus.currentProject?.id} />
          {isManager && <OnSiteSection />}
          <TodayTasksSection />
          <NewMessagesSection />
          {!isManager && <WorkerEmptyState />}
        </FirstDownloadState>
      </ScrollContent>
      <Column style={isLargeText && { paddingTop: SPACING.sm }}>
        <HomePanel workStatus={workStatus} />
      </Column>
    </>
  );
}

export function HomeScreen(): ReactElement {
  const workStatusQuery = useWorkStatus();
  return (
    <Screen>
      <QueryView query={workStatusQuery}>{(workStatus) => <HomeContent workStatus={workStatus} />}</QueryView>
    </Screen>
  );
}
