import type { DayRange, ReportFormat } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { useDetailJoin } from '../../ui/use-detail-join';
import { useLogSummary } from './log-summary';
import { EmptyReportNotice, ReportPreview } from './ReportPreview';

interface LogReportPreviewProps {
  projectId: string;
  range: DayRange;
  format: ReportFormat;
}

export function LogReportPreview({ projectId, range, format }: LogReportPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const { data: summary } = useLogSummary(projectId, range);
  if (!summary) return null;
  if (summary.dayCount === 0) return <EmptyReportNotice />;

  const counts = [
    t('reports.dayCount', { count: summary.dayCount }),
    t('log.entryCount', { count: summary.entryCount }),
    summary.photoCount > 0 && t('photos.count', { count: summary.photoCount }),
  ];
  return (
    <>
      <ReportPreview type="log" format={format} range={range} summary={joinDetails(counts)} />
      {format === 'pdf' && (
        <ListGroup>
          <ListRow
            title={t('projectDetails.titlePage')}
            subtitle={t(summary.hasTitlePage ? 'projectDetails.titlePageIncluded' : 'projectDetails.titlePageMissing')}
            leading={<IconTile icon={FileText} />}
            onPress={() => navigation.navigate('ProjectDetails', { projectId })}
          />
        </ListGroup>
      )}
    </>
  );
}
