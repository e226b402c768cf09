import { formatTime, getLocalDay, type Instant } from '@logbook/domain';
import { useRelativeDayFormat } from './use-relative-day-format';

/** Returns a function that formats an instant as its relative day and its time, such as `včera 16:05`. */
export function useInstantFormat(): (instant: Instant) => string {
  const formatRelativeDay = useRelativeDayFormat();
  return (instant) => `${formatRelativeDay(getLocalDay(instant))}\u00a0${formatTime(instant)}`;
}
