import {
  addDays,
  capitalizeText,
  type Day,
  type DayRange,
  formatDay,
  getMonthRange,
  getWeekRange,
} from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import { useLanguage } from '../../i18n/use-language';
import { ChoiceChip } from '../../ui/input/ChoiceChip';
import { DayField } from '../../ui/input/DayField';
import { FieldError } from '../../ui/input/FieldFrame';
import { Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';

/** Returns this week up to `today`, or the previous week on a Monday, when the new one has nothing to report yet. */
export function getReportWeek(today: Day): DayRange {
  const monday = getWeekRange(today).from;
  return today === monday ? getWeekRange(addDays(today, -1)) : { from: monday, to: today };
}

export function PeriodFields({
  range,
  error,
  onChange,
}: {
  range: DayRange;
  error: string | undefined;
  onChange: (range: DayRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const week = getReportWeek(today);
  const months = [{ from: getMonthRange(today).from, to: today }, getMonthRange(today, -1)];
  const presets = [
    { label: t(week.to === today ? 'reports.thisWeek' : 'reports.previousWeek'), ...week },
    ...months.map((month) => ({ label: capitalizeText(formatDay(month.from, 'month', language)), ...month })),
  ];
  // In a month that starts on Monday, the first week and the month are the same range.
  const selectedLabel = presets.find(({ from, to }) => from === range.from && to === range.to)?.label;

  return (
    <>
      <SectionHeader title={t('reports.period')} />
      <Row role="radiogroup" gap="sm" isWrapping>
        {presets.map(({ label, from, to }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => onChange({ from, to })}
          />
        ))}
      </Row>
      <ControlRow>
        <DayField
          label={t('reports.from')}
          value={range.from}
          maximum={today}
          onChange={(from) => onChange({ ...range, from })}
        />
        <DayField
          label={t('reports.to')}
          value={range.to}
          maximum={today}
          onChange={(to) => onChange({ ...range, to })}
        />
      </ControlRow>
      <FieldError text={error} />
    </>
  );
}
