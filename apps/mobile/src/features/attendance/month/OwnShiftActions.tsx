import type { ReactElement } from 'react';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { CheckInButton } from '../CheckInButton';
import { CheckOutActions } from '../CheckOutActions';
import { ForgottenCheckOutPrompt } from '../ForgottenCheckOutPrompt';
import { useCheckIn } from '../use-check-in';
import { useCurrentShifts, useWorkStatus } from '../work-status';

/** The signed-in member's check-in or check-out, below their month. */
export function OwnShiftActions(): ReactElement | null {
  const { openShifts = [], activeProjects = [], currentProject } = useWorkStatus().data ?? {};
  const checkInFlow = useCheckIn(activeProjects);
  const { runningShift, forgottenShift } = useCurrentShifts(openShifts);
  if (!currentProject && openShifts.length === 0) return null;

  return (
    <>
      <ActionBar>
        {forgottenShift && <ForgottenCheckOutPrompt shift={forgottenShift} />}
        {runningShift ? (
          <CheckOutActions
            shift={runningShift}
            activeProjects={activeProjects}
            checkInFlow={checkInFlow}
            placement="actionBar"
          />
        ) : (
          currentProject && <CheckInButton project={currentProject} checkInFlow={checkInFlow} />
        )}
      </ActionBar>
      {checkInFlow.checkInSheets}
    </>
  );
}
