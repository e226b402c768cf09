import type { Day, Instant } from '@logbook/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column, Row } from '../../../ui/layout/Box';
import { MonthGrid } from '../../../ui/layout/MonthGrid';
import { Text } from '../../../ui/Text';
import { CalendarCell } from './CalendarCell';
import type { CalendarDay } from './member-month';

interface MonthCalendarProps {
  days: CalendarDay[];
  now: Instant;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

export function MonthCalendar({ days, now, selectedDay, onSelect }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <MonthGrid
        items={days}
        renderCell={(calendarDay) => (
          <CalendarCell
            calendarDay={calendarDay}
            now={now}
            isSelected={calendarDay.day === selectedDay}
            onPress={() => onSelect(calendarDay.day)}
          />
        )}
      />
      {days.some(({ workedMin }) => workedMin > 0) && (
        <Row justify="space-between" isWrapping>
          <Text variant="detail" color="textSecondary">
            {t('attendance.hoursWithoutBreaks')}
          </Text>
          <StatusLabel color="info" icon={CirclePlus} text={t('attendance.overtimeDay')} />
        </Row>
      )}
    </Column>
  );
}
