import './views.css';
import { type Day, formatDay, getInstantAtLocalTime, getUtcDay, getWallClockDate, type Instant } from '@logbook/domain';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/platform/native-views';
import { PickerWheel } from './PickerWheel';

type DateFields = Record<'year' | 'month' | 'day' | 'hour' | 'minute', number>;

function getDateFields(instant: Instant): DateFields {
  const date = getWallClockDate(instant);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

function countMonthDays({ year, month }: DateFields): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Limits `fields.day` to the length of the month. */
function getDay(fields: DateFields): Day {
  return getUtcDay(Date.UTC(fields.year, fields.month - 1, Math.min(fields.day, countMonthDays(fields))));
}

export function FakeDateTimePicker({
  mode,
  value,
  maximum,
  language,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  const fields = getDateFields(value);

  function handleChange(changedFields: DateFields): void {
    const instant = getInstantAtLocalTime(getDay(changedFields), changedFields.hour * 60 + changedFields.minute);
    onChange(maximum !== undefined && instant > maximum ? maximum : instant);
  }

  function renderWheel(
    name: keyof DateFields,
    [first, last]: [number, number],
    formatLabel: (value: number) => string,
  ): ReactElement {
    return (
      <PickerWheel
        name={name}
        minimum={first}
        maximum={last}
        value={fields[name]}
        formatLabel={formatLabel}
        onChange={(fieldValue) => handleChange({ ...fields, [name]: fieldValue })}
      />
    );
  }

  return (
    <div className="date-time-picker" data-color-scheme={colorScheme}>
      {mode === 'date' && (
        <>
          {renderWheel('day', [1, countMonthDays(fields)], (day) => `${day}.`)}
          {renderWheel('month', [1, 12], (month) => formatDay(getDay({ ...fields, month }), 'month', language))}
          {renderWheel('year', [2000, 2099], String)}
        </>
      )}
      {mode === 'time' && (
        <>
          {renderWheel('hour', [0, 23], String)}
          {renderWheel('minute', [0, 59], (minute) => String(minute).padStart(2, '0'))}
        </>
      )}
    </div>
  );
}
