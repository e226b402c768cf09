import { addDays, type Day, formatDay, isSameYear } from '@logbook/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/use-language';
import { useToday } from './use-now';

/** Returns a function that formats a day as `dnes`, `včera`, `zajtra` or `8. januára`. */
export function useRelativeDayFormat(): (day: Day) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  return (day) => {
    if (day === today) return t('common.relativeDays.today');
    if (day === addDays(today, -1)) return t('common.relativeDays.yesterday');
    if (day === addDays(today, 1)) return t('common.relativeDays.tomorrow');
    return formatDay(day, isSameYear(day, today) ? 'dayMonth' : 'dayMonthYear', language);
  };
}
