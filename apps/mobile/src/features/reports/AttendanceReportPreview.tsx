import { formatDuration, isResolutionNeeded } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../data/use-now';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { useAttentionCandidates } from '../attendance/shift-queries';
import { useAttendanceSummary } from './attendance-summary';
import { EmptyReportNotice, ReportPreview } from './ReportPreview';
import type { ReportRequest } from './share-report';

export function AttendanceReportPreview({
  project,
  range,
}: Pick<ReportRequest, 'project' | 'range'>): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const unresolvedCount = useAttentionCandidates()
    .filter(({ day, projectId }) => day >= range.from && day <= range.to && (!project || projectId === project.id))
    .filter((shift) => isResolutionNeeded(shift, now)).length;
  const { data: summary } = useAttendanceSummary({ project, range });
  if (!summary) return null;
  if (summary.memberCount === 0) return <EmptyReportNotice />;

  return (
    <ReportPreview
      type="attendance"
      range={range}
      summary={`${t('members.count', { count: summary.memberCount })} · ${formatDuration(summary.workedMin)}`}
    >
      {unresolvedCount > 0 && (
        <StatusLabel
          color="danger"
          icon={ClockAlert}
          text={t('attendance.unresolvedCount', { count: unresolvedCount })}
        />
      )}
    </ReportPreview>
  );
}
