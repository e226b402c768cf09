import type { Shift } from '@logbook/domain';
import type { ReactElement } from 'react';
import type { Local } from '../../database/record-queries';
import { CheckInButton } from '../../features/attendance/CheckInButton';
import { CheckOutActions } from '../../features/attendance/CheckOutActions';
import { CurrentProjectRow } from '../../features/attendance/CurrentProjectRow';
import { FinishedDayLabel } from '../../features/attendance/FinishedDayLabel';
import { OpenShiftSummary } from '../../features/attendance/OpenShiftSummary';
import { type CheckInFlow, useCheckIn } from '../../features/attendance/use-check-in';
import { useFinishedDay } from '../../features/attendance/use-finished-day';
import { useCurrentShifts, type WorkStatus } from '../../features/attendance/work-status';
import { useHasRole } from '../../features/members/current-member';
import { Panel } from '../../ui/layout/Panel';
import { CrossFade } from '../../ui/motion/CrossFade';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { ManagerPanel } from './ManagerPanel';
import { NoProjectPanel } from './NoProjectPanel';

interface ShiftPanelProps {
  workStatus: WorkStatus;
  runningShift: Local<Shift> | undefined;
  checkInFlow: CheckInFlow;
}

function ShiftPanel({ workStatus, runningShift, checkInFlow }: ShiftPanelProps): ReactElement | null {
  const isManager = useHasRole('manager');
  const isLargeText = useIsLargeText();
  const finishedDay = useFinishedDay();
  const { currentProject, activeProjects } = workStatus;
  const project = activeProjects.find(({ id }) => id === runningShift?.projectId) ?? currentProject;

  if (isManager && project) {
    return (
      <ManagerPanel
        project={project}
        activeProjects={activeProjects}
        openShift={runningShift}
        checkInFlow={checkInFlow}
      />
    );
  }
  if (runningShift) {
    return (
      <Panel>
        <CrossFade contentKey="running" isDoubleTapIgnored>
          {!isLargeText && <OpenShiftSummary shift={runningShift} />}
          <CheckOutActions
            shift={runningShift}
            activeProjects={activeProjects}
            checkInFlow={checkInFlow}
            placement="panel"
          />
        </CrossFade>
      </Panel>
    );
  }
  if (!project) return isManager ? <NoProjectPanel /> : null;

  return (
    <Panel>
      <CrossFade contentKey="idle" isDoubleTapIgnored>
        <CurrentProjectRow project={project} activeProjects={activeProjects} />
        <FinishedDayLabel />
        <CheckInButton project={project} checkInFlow={checkInFlow} size={finishedDay ? 'regular' : 'huge'} />
      </CrossFade>
    </Panel>
  );
}

/** The main action of Home, docked in the thumb zone. */
export function HomePanel({ workStatus }: { workStatus: WorkStatus }): ReactElement {
  const checkInFlow = useCheckIn(workStatus.activeProjects);
  const { runningShift } = useCurrentShifts(workStatus.openShifts);

  return (
    <>
      <ShiftPanel workStatus={workStatus} runningShift={runningShift} checkInFlow={checkInFlow} />
      {checkInFlow.checkInSheets}
    </>
  );
}
