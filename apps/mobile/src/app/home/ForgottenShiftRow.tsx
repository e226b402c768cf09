import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ForgottenCheckOutPrompt } from '../../features/attendance/ForgottenCheckOutPrompt';
import { useCurrentShifts, type WorkStatus } from '../../features/attendance/work-status';
import { Column } from '../../ui/layout/Box';

interface ForgottenShiftRowProps {
  workStatus: WorkStatus;
  /** Adds the margin of the panel below it. */
  isDocked?: boolean;
}

export function ForgottenShiftRow({ workStatus, isDocked = false }: ForgottenShiftRowProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { forgottenShift } = useCurrentShifts(workStatus.openShifts);
  if (!forgottenShift) return null;

  return (
    <Column padding={isDocked ? 'sm' : undefined}>
      <ForgottenCheckOutPrompt shift={forgottenShift} isInitiallyOpen={isFocused} />
    </Column>
  );
}
