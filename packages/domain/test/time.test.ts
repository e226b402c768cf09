import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  getInstantAtLocalTime,
  getLocalDay,
  getLocalMinuteOfDay,
  getMonthRange,
  getWeekRange,
  isValidDay,
  listDays,
} from '../src';
import { PROPERTY_OPTIONS } from './property-options';

const instantArbitrary = fc
  .integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) })
  .map((timestampMs) => new Date(timestampMs).toISOString());

describe.for(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('in a process with the time zone %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.for([
    { instant: '2027-06-30T22:30:00Z', day: '2027-07-01' },
    { instant: '2027-06-30T21:59:59Z', day: '2027-06-30' },
    { instant: '2027-01-31T22:59:59Z', day: '2027-01-31' },
    { instant: '2026-12-31T23:00:00Z', day: '2027-01-01' },
  ])('$instant belongs to $day', ({ instant, day }) => {
    expect(getLocalDay(instant)).toBe(day);
  });

  test.for([
    { name: 'winter', day: '2027-01-08', minuteOfDay: 420, expected: '2027-01-08T06:00:00.000Z' },
    {
      name: 'the hour before the spring change',
      day: '2027-03-28',
      minuteOfDay: 90,
      expected: '2027-03-28T00:30:00.000Z',
    },
    {
      name: 'the hour after the spring change',
      day: '2027-03-28',
      minuteOfDay: 180,
      expected: '2027-03-28T01:00:00.000Z',
    },
    { name: 'the repeated autumn hour', day: '2027-10-31', minuteOfDay: 150, expected: '2027-10-31T01:30:00.000Z' },
  ])('resolves a wall-clock time in $name', ({ day, minuteOfDay, expected }) => {
    expect(getInstantAtLocalTime(day, minuteOfDay)).toBe(expected);
  });

  test('the local day and minute agree with Intl', () => {
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        const [day, hours, minutes] = new Date(instant)
          .toLocaleString('sv', { timeZone: 'Europe/Bratislava' })
          .split(/[ :]/);

        expect([getLocalDay(instant), getLocalMinuteOfDay(instant)]).toEqual([
          day,
          Number(hours) * 60 + Number(minutes),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.for(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s runs from Monday to Sunday', (day) => {
    expect(getWeekRange(day)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  });

  test.for([
    { day: '2028-01-31', monthOffset: 1, from: '2028-02-01', to: '2028-02-29' },
    { day: '2027-01-01', monthOffset: -1, from: '2026-12-01', to: '2026-12-31' },
  ])('the month at offset $monthOffset from $day ends on $to', ({ day, monthOffset, from, to }) => {
    expect(getMonthRange(day, monthOffset)).toEqual({ from, to });
  });

  test('lists each day once across a clock change', () => {
    expect(listDays({ from: '2027-03-27', to: '2027-03-29' })).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });
});

test('a leap day is a valid day', () => {
  expect(isValidDay('2028-02-29')).toBe(true);
});

test.for(['2027-02-29', '2027-13-01', '2027-1-8', '0001-01-01', '2027-01-08T00:00', ''])(
  '"%s" is not a valid day',
  (text) => {
    expect(isValidDay(text)).toBe(false);
  },
);
