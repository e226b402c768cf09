import { expect, test } from 'vitest';
import { isHoliday, listDays } from '../src';

test('lists the premium holidays of 2027', () => {
  const holidays = listDays({ from: '2027-01-01', to: '2027-12-31' }).filter(isHoliday);

  expect(holidays.map((day) => day.slice(5)).join(' ')).toBe(
    '01-01 01-06 03-26 03-29 05-01 05-08 07-05 08-29 09-15 11-01 12-24 12-25 12-26',
  );
});

test.for(['2025-04-21', '2026-04-06', '2028-04-17', '2038-04-26', '2049-04-19'])(
  'Easter Monday %s is a holiday',
  (day) => {
    expect(isHoliday(day)).toBe(true);
  },
);
