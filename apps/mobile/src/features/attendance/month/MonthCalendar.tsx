import { capitalizeText, type Day, formatDay, getWeekday, getWeekRange, type Instant, listDays } from '@logbook/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { CalendarCell } from './CalendarCell';
import type { CalendarDay } from './member-month';

interface MonthCalendarProps {
  days: CalendarDay[];
  now: Instant;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

/** Rounded down, so that seven cells never exceed a row. */
const CELL_WIDTH_PERCENT = 14.28;

export function MonthCalendar({ days, now, selectedDay, onSelect }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Column gap="xs">
      <Row aria-hidden>
        {listDays(getWeekRange(selectedDay)).map((day) => (
          <Text key={day} variant="caption" color="textSecondary" align="center" isFlexible>
            {capitalizeText(formatDay(day, 'shortWeekday', language))}
          </Text>
        ))}
      </Row>
      <Row role="radiogroup" isWrapping>
        {days.map((calendarDay, index) => (
          <Column
            key={calendarDay.day}
            style={[
              styles.cell,
              index === 0 && { marginLeft: `${(getWeekday(calendarDay.day) - 1) * CELL_WIDTH_PERCENT}%` },
            ]}
          >
            <CalendarCell
              calendarDay={calendarDay}
              now={now}
              isSelected={calendarDay.day === selectedDay}
              onPress={() => onSelect(calendarDay.day)}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between" isWrapping>
        <Text variant="detail" color="textSecondary">
          {t('attendance.hoursWithoutBreaks')}
        </Text>
        <StatusLabel color="info" icon={CirclePlus} text={t('attendance.overtimeDay')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { width: `${CELL_WIDTH_PERCENT}%`, padding: 1.5 } });
