import { isResolutionNeeded } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../data/use-now';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { useAttentionCandidates } from '../attendance/shift-queries';
import type { ReportRequest } from './share-report';

/** Warns of the shifts in `range` that the attendance report leaves out of its totals. */
export function UnresolvedShiftsNotice({
  project,
  range,
}: Pick<ReportRequest, 'project' | 'range'>): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const unresolvedCount = useAttentionCandidates()
    .filter(({ day, projectId }) => day >= range.from && day <= range.to && (!project || projectId === project.id))
    .filter((shift) => isResolutionNeeded(shift, now)).length;
  if (unresolvedCount === 0) return null;

  return (
    <StatusLabel color="danger" icon={ClockAlert} text={t('attendance.unresolvedCount', { count: unresolvedCount })} />
  );
}
