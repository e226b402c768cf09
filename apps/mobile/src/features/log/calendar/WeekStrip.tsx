import { type Day, getWeekRange } from '@logbook/domain';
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

/** The week of `selectedDay`, with the state of each day. */
export function WeekStrip({ projectId, selectedDay, onSelect }: DaySelectorProps): ReactElement {
  const today = useToday();
  const activities = useDayActivities(projectId, getWeekRange(selectedDay));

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
