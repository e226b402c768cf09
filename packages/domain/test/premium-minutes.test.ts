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
