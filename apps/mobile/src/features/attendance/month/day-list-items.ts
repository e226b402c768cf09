import type { Day } from '@logbook/domain';
import type { CalendarDay } from './member-month';

interface DayListItem {
  calendarDay: CalendarDay;
  /** Later than `calendarDay.day` when the item covers several days of one absence. */
  lastDay: Day;
}

function hasOnlySameAbsence(left: CalendarDay, right: CalendarDay): boolean {
  return left.shifts.length === 0 && right.shifts.length === 0 && left.absence?.id === right.absence?.id;
}

/** Returns the days with entries, newest first. Consecutive days of one absence without a shift are one item. */
export function createDayListItems(days: CalendarDay[]): DayListItem[] {
  const items: DayListItem[] = [];
  for (const calendarDay of days.filter(({ shifts, absence }) => shifts.length > 0 || absence !== undefined)) {
    const previousItem = items.at(-1);
    if (previousItem && hasOnlySameAbsence(previousItem.calendarDay, calendarDay)) {
      previousItem.lastDay = calendarDay.day;
    } else {
      items.push({ calendarDay, lastDay: calendarDay.day });
    }
  }
  return items.reverse();
}
