import { type DayRange, sumBy } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayEntryCounts } from '../log/log-queries';
import { EmptyReportNotice, ReportPreview } from './ReportPreview';

export function LogReportPreview({ projectId, range }: { projectId: string; range: DayRange }): ReactElement | null {
  const { t } = useTranslation();
  const { data: days } = useDayEntryCounts(projectId, range);
  if (!days) return null;
  if (days.length === 0) return <EmptyReportNotice />;

  const entryCount = sumBy(days, (day) => day.entryCount);
  const summary = `${t('reports.dayCount', { count: days.length })} · ${t('log.entryCount', { count: entryCount })}`;
  return <ReportPreview type="log" range={range} summary={summary} />;
}
