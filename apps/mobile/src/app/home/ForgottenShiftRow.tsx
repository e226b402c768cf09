import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ForgottenCheckOutPrompt } from '../../features/attendance/ForgottenCheckOutPrompt';
import { useCurrentShifts, type WorkStatus } from '../../features/attendance/work-status';
import { Column } from '../../ui/layout/Box';
import { FLOATING_SHADOW, SPACING } from '../../ui/theme/metrics';

interface ForgottenShiftRowProps {
  workStatus: WorkStatus;
  /** Adds a shadow, and the margin of the panel below it. */
  isDocked?: boolean;
}

const DOCKED_STYLE = { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm, boxShadow: FLOATING_SHADOW };

export function ForgottenShiftRow({ workStatus, isDocked = false }: ForgottenShiftRowProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { forgottenShift } = useCurrentShifts(workStatus.openShifts);
  if (!forgottenShift) return null;

  return (
    <Column radius="button" style={isDocked && DOCKED_STYLE}>
      <ForgottenCheckOutPrompt shift={forgottenShift} isInitiallyOpen={isFocused} />
    </Column>
  );
}
