import { type Day, formatDay } from '@logbook/domain';
import { useLanguage } from '../i18n/use-language';
import { useIsLargeText } from '../ui/theme/theme-context';

/** Formats `day` for a header. At a large font size it is numeric, so that a project name fits beside it. */
export function useHeaderDayText(day: Day): string {
  return formatDay(day, useIsLargeText() ? 'numericDayMonth' : 'weekdayDayMonth', useLanguage());
}
