import { findShiftError, recalculateShifts, type Shift, type ShiftHours, ZERO_HOURS } from '@logbook/domain';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../../data/use-now';
import { useRelatedShifts } from '../shift-queries';

/** Returns the hours that the unsaved `draft` would have within its member's day, or why it would be refused. */
export function useShiftPreview(draft: Shift): { hours: ShiftHours; errorText: string | undefined } {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { data: relatedShifts = [] } = useRelatedShifts(draft);
  const errorCode = findShiftError(draft, relatedShifts, now);
  if (errorCode) return { hours: ZERO_HOURS, errorText: t(`errors.${errorCode}`) };

  const recalculatedDraft = recalculateShifts(relatedShifts, draft).find((shift) => shift.id === draft.id);
  return { hours: recalculatedDraft ?? ZERO_HOURS, errorText: undefined };
}
