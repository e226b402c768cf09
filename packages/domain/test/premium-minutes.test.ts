import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  addMinutes,
  calculatePremiumMinutes,
  calculateShiftHours,
  DEFAULT_WORK_RULES,
  getLocalDay,
  getLocalMinuteOfDay,
  getWeekday,
  isHoliday,
  listAbsenceDays,
  listDays,
  ZERO_PREMIUM_MINUTES,
} from '../src';
import { PROPERTY_OPTIONS } from './property-options';

describe.for(['UTC', 'America/Los_Angeles'])('with the process in %s', (timeZone) => {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  test.for([
    {
      name: 'a weekday',
      inAt: '2027-01-08T07:00+01:00',
      outAt: '2027-01-08T16:30+01:00',
      expected: { workedMin: 540 },
    },
    {
      name: 'a Friday night',
      inAt: '2027-03-05T20:00+01:00',
      outAt: '2027-03-06T04:30+01:00',
      expected: { workedMin: 480, nightMin: 360, saturdayMin: 240 },
    },
    {
      name: 'the spring clock change',
      inAt: '2027-03-27T22:00+01:00',
      outAt: '2027-03-28T06:00+02:00',
      expected: { workedMin: 390, nightMin: 390, saturdayMin: 120, sundayMin: 270 },
    },
    {
      name: 'the autumn clock change',
      inAt: '2027-10-30T22:00+02:00',
      outAt: '2027-10-31T06:00+01:00',
      expected: { workedMin: 510, nightMin: 510, saturdayMin: 120, sundayMin: 390 },
    },
    {
      name: 'a holiday on a Saturday',
      inAt: '2027-05-01T07:00+02:00',
      outAt: '2027-05-01T12:00+02:00',
      expected: { workedMin: 300, saturdayMin: 300, holidayMin: 300 },
    },
    {
      name: 'a break whose start rounds down to 21:45',
      inAt: '2027-01-07T18:00:50+01:00',
      outAt: '2027-01-08T02:01:10+01:00',
      expected: { workedMin: 451, nightMin: 226 },
    },
    {
      name: 'a check-out before the check-in',
      inAt: '2027-01-09T05:00+01:00',
      outAt: '2027-01-09T04:00+01:00',
      expected: { workedMin: 0 },
    },
  ])('calculates the minutes of $name', ({ inAt, outAt, expected }) => {
    const { breakMin, workedMin } = calculateShiftHours({ inAt, outAt }, DEFAULT_WORK_RULES);

    const premiums = calculatePremiumMinutes({ inAt, outAt, breakMin });

    expect({ ...premiums, workedMin }).toEqual({ ...ZERO_PREMIUM_MINUTES, ...expected });
  });
});

test('agrees with classifying each worked minute', () => {
  const startArbitrary = fc.nat(365 * 24 * 60).map((offsetMin) => addMinutes('2027-01-01T00:00:00.000Z', offsetMin));

  fc.assert(
    fc.property(startArbitrary, fc.nat(900), fc.nat(60), (inAt, workedMin, breakMin) => {
      const minutes = Array.from({ length: workedMin }, (_, index) =>
        addMinutes(inAt, index < Math.floor(workedMin / 2) ? index : index + breakMin),
      );
      const days = minutes.map(getLocalDay);

      expect(calculatePremiumMinutes({ inAt, outAt: addMinutes(inAt, workedMin + breakMin), breakMin })).toEqual({
        nightMin: minutes.map(getLocalMinuteOfDay).filter((minute) => minute < 360 || minute >= 1320).length,
        saturdayMin: days.filter((day) => getWeekday(day) === 6).length,
        sundayMin: days.filter((day) => getWeekday(day) === 7).length,
        holidayMin: days.filter(isHoliday).length,
      });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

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

test.for([
  { name: 'leave skips the holiday and the weekend', kind: 'leave', from: '2027-01-04', to: '2027-01-10', expected: 4 },
  { name: 'sickness counts calendar days', kind: 'sickness', from: '2027-01-04', to: '2027-01-10', expected: 7 },
  { name: 'a Saturday alone counts', kind: 'bad_weather', from: '2027-01-09', to: '2027-01-09', expected: 1 },
  { name: 'days outside the range do not count', kind: 'leave', from: '2026-12-28', to: '2027-01-03', expected: 0 },
] as const)('absence days in January: $name', ({ expected, ...absence }) => {
  expect(listAbsenceDays(absence, { from: '2027-01-01', to: '2027-01-31' })).toHaveLength(expected);
});
