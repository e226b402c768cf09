import type { ReactElement } from 'react';
import { SyncBanner } from '../../data/SyncBanner';
import { usePullToRefresh } from '../../data/use-pull-to-refresh';
import { useWorkStatus, type WorkStatus } from '../../features/attendance/work-status';
import { PhotoDraftBanner } from '../../features/photos/drafts/PhotoDraftBanner';
import { useProjects } from '../../features/projects/project-queries';
import { QueryView } from '../../ui/feedback/QueryView';
import { Column } from '../../ui/layout/Box';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { ForgottenShiftRow } from './ForgottenShiftRow';
import { HomeHeader } from './HomeHeader';
import { HomePanel } from './HomePanel';
import { HomeSections } from './HomeSections';
import { RunningShiftCard } from './RunningShiftCard';

function HomeContent({ workStatus }: { workStatus: WorkStatus }): ReactElement {
  const { data: projects = [] } = useProjects();
  const refresh = usePullToRefresh();
  const isLargeText = useIsLargeText();
  // A fixed header and the panel would leave no room for the lists.
  const isHeaderScrolling = useIsCompactHeight();
  const header = (
    <>
      <HomeHeader hasProject={workStatus.currentProject !== undefined || projects.length > 0} />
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
        {isLargeText && <ForgottenShiftRow workStatus={workStatus} />}
        {isLargeText && <RunningShiftCard workStatus={workStatus} />}
        <HomeSections currentProjectId={workStatus.currentProject?.id} />
      </ScrollContent>
      {/* The negative margin overlaps the scroll view with the panel's rounded corners. */}
      <Column style={{ marginTop: -SPACING.sm }}>
        {!isLargeText && <ForgottenShiftRow workStatus={workStatus} isDocked />}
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
