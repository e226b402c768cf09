import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addMinutes,
  calculateDayHours,
  calculateMinutesBetween,
  calculateShiftHours,
  DEFAULT_WORK_RULES,
  type ShiftHours,
  type ShiftInterval,
} from '../src';
import { PROPERTY_OPTIONS } from './property-options';

const DAY_START = '2027-01-08T04:00:00.000Z';

function createInterval(inTime: string, outTime: string): ShiftInterval {
  return { inAt: `2027-01-08T${inTime}+01:00`, outAt: `2027-01-08T${outTime}+01:00` };
}

function sumHours(shares: ShiftHours[]): ShiftHours {
  const sumField = (field: keyof ShiftHours) => shares.reduce((sum, share) => sum + share[field], 0);
  return { breakMin: sumField('breakMin'), workedMin: sumField('workedMin'), overtimeMin: sumField('overtimeMin') };
}

function createConsecutiveIntervals(segments: { gapMin: number; grossMin: number }[]): ShiftInterval[] {
  const intervals: ShiftInterval[] = [];
  for (const { gapMin, grossMin } of segments) {
    const inAt = addMinutes(intervals.at(-1)?.outAt ?? DAY_START, gapMin);
    intervals.push({ inAt, outAt: addMinutes(inAt, grossMin) });
  }
  return intervals;
}

const segmentArbitrary = fc.record({ gapMin: fc.nat(60), grossMin: fc.nat(400) });
const dayArbitrary = fc.array(segmentArbitrary, { minLength: 1, maxLength: 4 }).map(createConsecutiveIntervals);
const rulesArbitrary = fc.record({
  standardDayMinutes: fc.integer({ min: 60, max: 720 }),
  breakAfterMinutes: fc.nat(480),
  breakMinutes: fc.nat(90),
});

describe('calculateShiftHours', () => {
  test.for([
    { name: 'a day with overtime', ...createInterval('07:00', '16:30'), expected: [30, 540, 60] },
    { name: 'a standard day', ...createInterval('07:00', '15:30'), expected: [30, 480, 0] },
    { name: 'exactly 6 h', ...createInterval('07:00', '13:00'), expected: [0, 360, 0] },
    { name: 'times with seconds', ...createInterval('07:00:50', '13:01:10'), expected: [30, 331, 0] },
    { name: 'a check-out before the check-in', ...createInterval('07:00', '06:00'), expected: [0, 0, 0] },
    {
      name: 'the spring clock change',
      inAt: '2027-03-27T22:00+01:00',
      outAt: '2027-03-28T06:00+02:00',
      expected: [30, 390, 0],
    },
    {
      name: 'the autumn clock change',
      inAt: '2027-10-30T22:00+02:00',
      outAt: '2027-10-31T06:00+01:00',
      expected: [30, 510, 30],
    },
    {
      name: 'the end of a month',
      inAt: '2027-01-31T22:00+01:00',
      outAt: '2027-02-01T06:30+01:00',
      expected: [30, 480, 0],
    },
  ])('gives break, worked and overtime minutes $expected for $name', ({ inAt, outAt, expected }) => {
    const { breakMin, workedMin, overtimeMin } = calculateShiftHours({ inAt, outAt }, DEFAULT_WORK_RULES);

    expect([breakMin, workedMin, overtimeMin]).toEqual(expected);
  });
});

describe('calculateDayHours', () => {
  test('deducts no break when the gap between two sites is a full break', () => {
    const shifts = [createInterval('07:00', '12:00'), createInterval('12:30', '17:30')];

    expect(calculateDayHours(shifts, DEFAULT_WORK_RULES)).toEqual([
      { breakMin: 0, workedMin: 300, overtimeMin: 0 },
      { breakMin: 0, workedMin: 300, overtimeMin: 120 },
    ]);
  });

  test('deducts one break from the longer of two adjacent shifts', () => {
    const shifts = [createInterval('07:00', '12:00'), createInterval('12:00', '16:30')];

    expect(calculateDayHours(shifts, DEFAULT_WORK_RULES)).toEqual([
      { breakMin: 30, workedMin: 270, overtimeMin: 0 },
      { breakMin: 0, workedMin: 270, overtimeMin: 60 },
    ]);
  });

  test('returns the same totals wherever a change of site splits the day', () => {
    fc.assert(
      fc.property(fc.nat(480), fc.nat(480), (firstMin, secondMin) => {
        const splitDay = createConsecutiveIntervals([firstMin, secondMin].map((grossMin) => ({ gapMin: 0, grossMin })));
        const wholeDay = { inAt: DAY_START, outAt: addMinutes(DAY_START, firstMin + secondMin) };

        const total = sumHours(calculateDayHours(splitDay, DEFAULT_WORK_RULES));

        expect(total).toEqual(calculateShiftHours(wholeDay, DEFAULT_WORK_RULES));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('counts every minute of a shift as either work or break', () => {
    fc.assert(
      fc.property(dayArbitrary, rulesArbitrary, (shifts, rules) => {
        const countedMinutes = calculateDayHours(shifts, rules).map((share) => share.workedMin + share.breakMin);

        expect(countedMinutes).toEqual(shifts.map((shift) => calculateMinutesBetween(shift.inAt, shift.outAt)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('counts the minutes beyond the standard day as overtime', () => {
    fc.assert(
      fc.property(dayArbitrary, rulesArbitrary, (shifts, rules) => {
        const { workedMin, overtimeMin } = sumHours(calculateDayHours(shifts, rules));

        expect(overtimeMin).toBe(Math.max(0, workedMin - rules.standardDayMinutes));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('does not depend on the order of the shifts', () => {
    fc.assert(
      fc.property(dayArbitrary, rulesArbitrary, (shifts, rules) => {
        expect(calculateDayHours(shifts.toReversed(), rules).toReversed()).toEqual(calculateDayHours(shifts, rules));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
