import { addDays, type Day, type DayRange, getWeekRange } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useToday } from '../../../data/use-now';
import { Row } from '../../../ui/layout/Box';
import { useDayActivities } from './day-activity-queries';
import { DayCell } from './DayCell';

export interface DaySelectorProps {
  projectId: string;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

const MIN_PAST_DAY_COUNT = 4;

/** Returns the week of `selectedDay`. Early in the current week it starts sooner, so that Monday shows last Friday. */
function getVisibleDays(selectedDay: Day, today: Day): DayRange {
  const from = addDays(today, -MIN_PAST_DAY_COUNT);
  const isShifted = selectedDay >= from && from < getWeekRange(today).from;
  return isShifted ? { from, to: addDays(from, 6) } : getWeekRange(selectedDay);
}

/** Seven days around `selectedDay`, with the state of each. */
export function WeekStrip({ projectId, selectedDay, onSelect }: DaySelectorProps): ReactElement {
  const today = useToday();
  const activities = useDayActivities(projectId, getVisibleDays(selectedDay, today));

  return (
    <Row role="radiogroup" paddingX="md" paddingY="sm">
      {activities.map((activity) => (
        <DayCell
          key={activity.day}
          activity={activity}
          today={today}
          variant="week"
          isSelected={activity.day === selectedDay}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}
