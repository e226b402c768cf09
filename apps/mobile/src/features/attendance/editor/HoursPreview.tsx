import { formatOptionalDuration, type ShiftHours } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../../../ui/layout/StatRow';
import { getOvertimeColor } from '../overtime-color';

export function HoursPreview({ hours, fill }: { hours: ShiftHours; fill?: 'surface' }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatRow
      isInset
      fill={fill}
      stats={[
        { label: t('attendance.break'), value: formatOptionalDuration(hours.breakMin) },
        { label: t('attendance.worked'), value: formatOptionalDuration(hours.workedMin) },
        {
          label: t('attendance.ofWhichOvertime'),
          value: formatOptionalDuration(hours.overtimeMin),
          color: getOvertimeColor(hours.overtimeMin),
        },
      ]}
    />
  );
}
