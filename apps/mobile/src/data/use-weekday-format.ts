import { type Day, formatDay, isSameYear } from '@logbook/domain';
import { useLanguage } from '../i18n/use-language';
import { useToday } from './use-now';

/** Returns a function that formats a day with its weekday, and with its year unless that is the current one. */
export function useWeekdayFormat(): (day: Day) => string {
  const language = useLanguage();
  const today = useToday();
  return (day) => formatDay(day, isSameYear(day, today) ? 'weekdayDayMonth' : 'full', language);
}
