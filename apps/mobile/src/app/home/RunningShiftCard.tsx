import type { ReactElement } from 'react';
import { OpenShiftSummary } from '../../features/attendance/OpenShiftSummary';
import { useCurrentShifts, type WorkStatus } from '../../features/attendance/work-status';
import { Column } from '../../ui/layout/Box';
import { EnterTransition } from '../../ui/motion/EnterTransition';

/** Scrolls with Home's lists at a large font size, where the docked panel keeps only its buttons. */
export function RunningShiftCard({ workStatus }: { workStatus: WorkStatus }): ReactElement | null {
  const { runningShift } = useCurrentShifts(workStatus.openShifts);
  if (!runningShift) return null;

  return (
    <EnterTransition kind="fade">
      <Column fill="panel" radius="panel" padding="xs">
        <OpenShiftSummary shift={runningShift} />
      </Column>
    </EnterTransition>
  );
}
