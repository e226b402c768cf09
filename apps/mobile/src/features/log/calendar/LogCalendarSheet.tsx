import { capitalizeText, type Day, formatDay, getDayStatus, getMonthRange } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/input/Button';
import { Column, Row } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { MonthGrid } from '../../../ui/layout/MonthGrid';
import { PeriodPager } from '../../../ui/layout/PeriodPager';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useDayActivities } from './day-activity-queries';
import { DayCell, formatDayActivity } from './DayCell';
import { DayMark } from './DayMark';
import type { DaySelectorProps } from './WeekStrip';

const COLOR_BY_STATUS = {
  signed: 'success',
  unsigned: 'textSecondary',
  missing: 'warning',
  empty: 'textSecondary',
} as const;

const MARKED_STATUSES = ['signed', 'unsigned', 'missing'] as const;

function MarkLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden justify="center" paddingY="xs" isWrapping style={{ columnGap: SPACING.md }}>
      {MARKED_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <DayMark status={status} />
          <Text variant="caption" color="textSecondary">
            {t(`log.dayStatuses.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A month with the state of each day. At a large font size it is a list, newest first. */
export function LogCalendarSheet({
  projectId,
  selectedDay,
  onSelect,
  onClose,
}: DaySelectorProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [month, setMonth] = useState(getMonthRange(selectedDay));
  const activities = useDayActivities(projectId, month);
  const startedDays = activities.filter(({ day }) => day <= today).reverse();

  function selectDay(day: Day): void {
    onClose();
    onSelect(day);
  }

  return (
    <BottomSheet
      title={t('log.chooseDay')}
      actions={<Button label={t('common.today')} variant="neutral" size="small" onPress={() => selectDay(today)} />}
      onClose={onClose}
    >
      <PeriodPager unit="month" onStep={(offset) => setMonth(getMonthRange(month.from, offset))}>
        <Text variant="headline" align="center">
          {formatDay(month.from, 'monthYear', language)}
        </Text>
      </PeriodPager>
      {isLargeText ? (
        <Column style={{ marginHorizontal: -SPACING.gutter }}>
          <ListGroup>
            {startedDays.map((activity) => (
              <ListRow
                key={activity.day}
                title={capitalizeText(formatDay(activity.day, 'weekdayDayMonth', language))}
                subtitle={formatDayActivity(activity, today, t)}
                subtitleColor={COLOR_BY_STATUS[getDayStatus(activity, today)]}
                selection={{ role: 'radio', isSelected: activity.day === selectedDay }}
                onPress={() => selectDay(activity.day)}
              />
            ))}
          </ListGroup>
        </Column>
      ) : (
        <>
          <MonthGrid
            items={activities}
            renderCell={(activity) => (
              <DayCell
                activity={activity}
                today={today}
                variant="month"
                isSelected={activity.day === selectedDay}
                onSelect={selectDay}
              />
            )}
          />
          <MarkLegend />
        </>
      )}
    </BottomSheet>
  );
}
