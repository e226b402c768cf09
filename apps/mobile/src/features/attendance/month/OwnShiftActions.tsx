import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { Notice } from '../../../ui/feedback/Notice';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { CrossFade } from '../../../ui/motion/CrossFade';
import { CheckInButton } from '../CheckInButton';
import { CheckOutActions } from '../CheckOutActions';
import { ForgottenCheckOutPrompt } from '../ForgottenCheckOutPrompt';
import { useCheckIn } from '../use-check-in';
import { useCurrentShifts, useWorkStatus } from '../work-status';

/** The signed-in member's check-in or check-out, below their month. */
export function OwnShiftActions(): ReactElement | null {
  const { t } = useTranslation();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const { data: workStatus } = useWorkStatus();
  const { openShifts = [], activeProjects = [], currentProject } = workStatus ?? {};
  const checkInFlow = useCheckIn(activeProjects);
  const { runningShift, forgottenShift } = useCurrentShifts(openShifts);
  if (!currentProject && openShifts.length === 0) {
    if (!workStatus || !hasSynced) return null;
    return (
      <ActionBar isUnderLongContent>
        <Notice icon={Lock} text={t('attendance.noActiveProject')} />
      </ActionBar>
    );
  }

  return (
    <>
      <ActionBar isUnderLongContent>
        {forgottenShift && <ForgottenCheckOutPrompt shift={forgottenShift} />}
        <CrossFade contentKey={runningShift ? 'running' : 'idle'} isDoubleTapIgnored>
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
        </CrossFade>
      </ActionBar>
      {checkInFlow.checkInSheets}
    </>
  );
}
