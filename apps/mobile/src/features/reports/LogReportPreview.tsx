import { type DayRange, formatDayRange } from '@logbook/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Notice } from '../../ui/feedback/Notice';
import { useDayEntryCounts } from '../log/log-queries';
import { useCurrentMember } from '../members/current-member';
import { ReportPreview } from './ReportPreview';

export function LogReportPreview({ projectId, range }: { projectId: string; range: DayRange }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { company } = useCurrentMember();
  const { data: days } = useDayEntryCounts(projectId, range);
  if (!days) return null;
  if (days.length === 0)
    return <Notice tone="warning" icon={FileX} title={t('errors.nothing_to_export')} text={t('reports.emptyHint')} />;

  const entryCount = days.reduce((sum, day) => sum + day.entryCount, 0);
  return (
    <ReportPreview
      title={`${t('reports.logReport')}, ${formatDayRange(range, language)}`}
      lines={[
        `${t('reports.dayCount', { count: days.length })} · ${t('log.entryCount', { count: entryCount })}`,
        t(company.logoUrl === null ? 'reports.withoutLogo' : 'reports.withLogo'),
      ]}
    />
  );
}
