import type { DayRange } from '@logbook/domain';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { useLogSummary } from './log-summary';

export function UnsignedDaysNotice({ projectId, range }: { projectId: string; range: DayRange }): ReactElement | null {
  const { t } = useTranslation();
  const count = useLogSummary(projectId, range).data?.unsignedDayCount ?? 0;
  if (count === 0) return null;

  return <StatusLabel color="warning" icon={LockOpen} text={t('reports.unsignedDays', { count })} />;
}
