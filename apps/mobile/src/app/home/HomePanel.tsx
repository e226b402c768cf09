import type { ReactElement } from 'react';
import { CheckInButton } from '../../features/attendance/CheckInButton';
import { CurrentProjectRow } from '../../features/attendance/CurrentProjectRow';
import { OpenShiftPanel } from '../../features/attendance/OpenShiftPanel';
import { type CheckInFlow, useCheckIn } from '../../features/attendance/use-check-in';
import type { WorkStatus } from '../../features/attendance/work-status';
import { useHasRole } from '../../features/members/current-member';
import { Panel } from '../../ui/layout/Panel';
import { ManagerPanel } from './ManagerPanel';
import { NoProjectPanel } from './NoProjectPanel';

function ShiftPanel({ workStatus, checkInFlow }: { workStatus: WorkStatus; checkInFlow: CheckInFlow }): ReactElement {
  const isManager = useHasRole('manager');
  const { openShift, currentProject: project, activeProjects } = workStatus;

  if (isManager && project)
    return (
      <ManagerPanel project={project} activeProjects={activeProjects} openShift={openShift} checkInFlow={checkInFlow} />
    );
  if (openShift) return <OpenShiftPanel shift={openShift} />;
  if (!project) return <NoProjectPanel />;

  return (
    <Panel>
      <CurrentProjectRow project={project} activeProjects={activeProjects} />
      <CheckInButton project={project} checkInFlow={checkInFlow} size="huge" />
    </Panel>
  );
}

/** The main action of Home, docked in the thumb zone. */
export function HomePanel({ workStatus }: { workStatus: WorkStatus }): ReactElement {
  const checkInFlow = useCheckIn();
  return (
    <>
      <ShiftPanel workStatus={workStatus} checkInFlow={checkInFlow} />
      {checkInFlow.checkInSheets}
    </>
  );
}
