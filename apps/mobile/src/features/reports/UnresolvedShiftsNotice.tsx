import { isResolutionNeeded, type Shift } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../data/use-now';
import { Banner } from '../../ui/feedback/Banner';
import { useAttentionCandidates } from '../attendance/shift-queries';
import type { ReportRequest } from './share-report';

interface UnresolvedShiftsNoticeProps extends Pick<ReportRequest, 'project' | 'range'> {
  onOpenShift: (shift: Shift) => void;
}

/** Warns of the shifts in `range` that the attendance report leaves out of its totals. It opens the first one. */
export function UnresolvedShiftsNotice({
  project,
  range,
  onOpenShift,
}: UnresolvedShiftsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const unresolvedShifts = useAttentionCandidates()
    .filter(({ day, projectId }) => day >= range.from && day <= range.to && (!project || projectId === project.id))
    .filter((shift) => isResolutionNeeded(shift, now));
  const [firstShift] = unresolvedShifts;
  if (!firstShift) return null;

  return (
    <Banner
      isInset
      tone="danger"
      icon={ClockAlert}
      text={t('attendance.unresolvedCount', { count: unresolvedShifts.length })}
      onPress={() => onOpenShift(firstShift)}
    />
  );
}
