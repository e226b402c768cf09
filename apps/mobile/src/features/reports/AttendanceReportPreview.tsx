import { formatDuration } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDetailJoin } from '../../ui/use-detail-join';
import { useAttendanceSummary } from './attendance-summary';
import { EmptyReportNotice, ReportPreview } from './ReportPreview';
import type { ReportRequest } from './share-report';

export function AttendanceReportPreview({
  project,
  range,
  format,
}: Pick<ReportRequest, 'project' | 'range' | 'format'>): ReactElement | null {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const { data: summary } = useAttendanceSummary({ project, range });
  if (!summary) return null;
  if (summary.memberCount === 0) return <EmptyReportNotice />;

  return (
    <ReportPreview
      type="attendance"
      format={format}
      range={range}
      summary={joinDetails([t('members.count', { count: summary.memberCount }), formatDuration(summary.workedMin)])}
    />
  );
}
