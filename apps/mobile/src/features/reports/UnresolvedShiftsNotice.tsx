import { isResolutionNeeded } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../data/use-now';
import { Banner } from '../../ui/feedback/Banner';
import { ShiftSheet } from '../attendance/editor/ShiftSheet';
import { useAttentionCandidates } from '../attendance/shift-queries';
import type { ReportRequest } from './share-report';

/** Warns of the shifts in `range` that the attendance report leaves out of its totals. It opens the first one. */
export function UnresolvedShiftsNotice({
  project,
  range,
}: Pick<ReportRequest, 'project' | 'range'>): ReactElement | null {
  const { t } = useTranslation();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const now = useCurrentMinute();
  const unresolvedShifts = useAttentionCandidates()
    .filter(({ day, projectId }) => day >= range.from && day <= range.to && (!project || projectId === project.id))
    .filter((shift) => isResolutionNeeded(shift, now));
  const selectedShift = unresolvedShifts.find(({ id }) => id === selectedShiftId);
  if (unresolvedShifts.length === 0) return null;

  return (
    <>
      <Banner
        isInset
        tone="danger"
        icon={ClockAlert}
        text={t('attendance.unresolvedCount', { count: unresolvedShifts.length })}
        onPress={() => setSelectedShiftId(unresolvedShifts[0]?.id)}
      />
      {selectedShift && <ShiftSheet shift={selectedShift} onClose={() => setSelectedShiftId(undefined)} />}
    </>
  );
}
