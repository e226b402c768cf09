import { capitalizeText, countDays, formatDay, type Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { Notice } from '../../../ui/feedback/Notice';
import { useRentalLabel } from '../use-rental-label';

export function RentalNotice({ tool }: { tool: Tool }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const findRentalLabel = useRentalLabel();
  const label = findRentalLabel(tool);
  if (!label || !tool.rentalEnd) return null;

  const overdueDayCount = countDays({ from: tool.rentalEnd, to: today }) - 1;
  if (overdueDayCount > 0) return <Notice {...label} title={t('tools.overdue', { count: overdueDayCount })} />;
  return <Notice {...label} title={label.text} text={capitalizeText(formatDay(tool.rentalEnd, 'full', language))} />;
}
