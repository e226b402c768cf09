import {
  type Day,
  formatDay,
  formatOptionalDuration,
  getMonthRange,
  type Instant,
  isResolutionNeeded,
} from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../../data/InitialSyncGate';
import { useCurrentMinute, useToday } from '../../../data/use-now';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { useLanguage } from '../../../i18n/use-language';
import { QueryView } from '../../../ui/feedback/QueryView';
import { StateMessage } from '../../../ui/feedback/StateView';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column } from '../../../ui/layout/Box';
import { PeriodPager } from '../../../ui/layout/PeriodPager';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { StatRow, useValuesLength } from '../../../ui/layout/StatRow';
import { Text } from '../../../ui/Text';
import { useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { getOvertimeColor } from '../overtime-color';
import { createDayListItems } from './day-list-items';
import { DayCard } from './DayCard';
import { type CalendarDay, type MemberMonth, useMemberMonth } from './member-month';
import { MonthCalendar } from './MonthCalendar';

/** The number of characters of three totals that fit side by side on a narrow display. */
const MAX_TOTALS_LENGTH = 32;

function MonthTotals({ month, now }: { month: MemberMonth; now: Instant }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const unresolvedCount = month.shifts.filter((shift) => isResolutionNeeded(shift, now)).length;
  const stats = [
    { label: t('attendance.worked'), value: formatOptionalDuration(month.workedMin) },
    {
      label: t('attendance.ofWhichOvertime'),
      value: formatOptionalDuration(month.overtimeMin),
      color: getOvertimeColor(month.overtimeMin),
    },
    { label: t('attendance.breaks'), value: formatOptionalDuration(month.breakMin) },
  ];
  const totalsLength = useValuesLength(stats);
  if ((isLargeText || isNarrow) && month.shifts.length === 0) return null;

  return (
    <Column gap="sm" paddingY="xs">
      <StatRow stats={stats} hasLongValues={isLargeText || (isNarrow && totalsLength > MAX_TOTALS_LENGTH)} />
      {unresolvedCount > 0 && (
        <StatusLabel
          color="danger"
          icon={ClockAlert}
          text={t('attendance.unresolvedCount', { count: unresolvedCount })}
        />
      )}
    </Column>
  );
}

function DayList({ days, now }: { days: CalendarDay[]; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const items = createDayListItems(days);
  if (items.length > 0) return items.map((item) => <DayCard key={item.lastDay} {...item} now={now} />);
  return (
    <InitialSyncGate subject="attendance" isErrorCompact>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <StateMessage
          isInsideGutters
          illustration="empty"
          isCompact
          title={t('attendance.emptyMonth')}
          hint={t('attendance.emptyMonthHint')}
        />
      </Column>
    </InitialSyncGate>
  );
}

/** The month of the member `uid`, as a calendar with one selected day, or as a list where a calendar does not fit. */
export function MonthView({
  uid,
  initialDay,
  footer,
}: {
  uid: string;
  initialDay?: Day;
  footer?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentMinute();
  const today = useToday();
  const refresh = usePullToRefresh();
  const isLargeText = useIsLargeText();
  // On a narrow display the calendar's cells are too small for a gloved finger.
  const hasCalendar = !useIsNarrow() && !isLargeText;
  const [selectedDay = today, setSelectedDay] = useState(initialDay);
  const monthQuery = useMemberMonth(uid, selectedDay);

  function stepMonth(offset: number): void {
    const { from } = getMonthRange(selectedDay, offset);
    setSelectedDay(from === getMonthRange(today).from ? undefined : from);
  }

  function renderCalendar(days: CalendarDay[]): ReactElement {
    const selectedCalendarDay = days.find(({ day }) => day === selectedDay);
    return (
      <>
        <MonthCalendar days={days} now={now} selectedDay={selectedDay} onSelect={setSelectedDay} />
        {selectedCalendarDay && <DayCard calendarDay={selectedCalendarDay} now={now} />}
      </>
    );
  }

  return (
    <QueryView query={monthQuery}>
      {(month) => (
        <ScrollContent refresh={refresh}>
          <PeriodPager unit="month" onStep={stepMonth}>
            <Text variant="headline" align="center">
              {formatDay(selectedDay, 'monthYear', language)}
            </Text>
            <Text variant="detail" color="textSecondary" align="center">
              {t('attendance.workedDayCount', { count: month.workedDayCount })}
            </Text>
          </PeriodPager>
          <MonthTotals month={month} now={now} />
          {hasCalendar ? renderCalendar(month.days) : <DayList days={month.days} now={now} />}
          {footer}
        </ScrollContent>
      )}
    </QueryView>
  );
}
