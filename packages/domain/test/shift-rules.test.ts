import { expect, test } from 'vitest';
import {
  calculateOvertimeStart,
  createClosedShift,
  createOpenShift,
  DEFAULT_WORK_RULES,
  findOtherSite,
  findReviewLabel,
  formatShiftTimes,
  formatTime,
  getNextInstantAtLocalTime,
  listShiftLabels,
  type LocationFix,
  recalculateShifts,
} from '../src';
import { createFix, PROJECT } from './test-project';

const ORIGIN = { uid: 'member-1', project: PROJECT, rules: DEFAULT_WORK_RULES };

function getInstant(time: string): string {
  return new Date(`2027-01-08T${time}+01:00`).toISOString();
}

function createShift(inTime: string, fix: LocationFix | null = createFix(50), enteredBy?: string) {
  return createOpenShift(
    { projectId: PROJECT.id, id: inTime, inAt: getInstant(inTime), fix },
    { ...ORIGIN, enteredBy },
  );
}

test('overtime of a single shift starts after the standard day and its break', () => {
  expect(formatTime(calculateOvertimeStart(createShift('07:00'), []))).toBe('15:30');
});

test.for([
  { name: 'a direct change of site', outTime: '12:00', inTime: '12:00', expected: '15:30' },
  { name: 'a change of site after the break was deducted', outTime: '14:00', inTime: '14:00', expected: '15:30' },
  { name: 'a gap that replaces the break', outTime: '12:00', inTime: '13:00', expected: '16:00' },
  { name: 'a full day', outTime: '16:00', inTime: '18:00', expected: '18:00' },
])('overtime starts at $expected after $name', ({ outTime, inTime, expected }) => {
  const outAt = getInstant(outTime);
  const morningShifts = recalculateShifts(
    [],
    createClosedShift(createShift('07:00'), { outAt, fix: null }, { recordedAt: outAt }),
  );

  expect(formatTime(calculateOvertimeStart(createShift(inTime), morningShifts))).toBe(expected);
});

test.for([
  { name: 'on site', shift: createShift('07:00'), expected: ['on_site'] },
  { name: 'off site', shift: createShift('07:00', createFix(2000)), expected: ['in_off_site'] },
  { name: 'without a fix', shift: createShift('07:00', null), expected: ['unverified'] },
  { name: 'by a manager', shift: createShift('07:00', null, 'manager-1'), expected: ['in_entered'] },
  {
    name: 'with a mocked fix',
    shift: createShift('07:00', { ...createFix(0), isMocked: true }),
    expected: ['mocked_location'],
  },
  { name: 'over 16 h ago', shift: createShift('06:59'), expected: ['too_long', 'on_site'] },
])('labels a check-in $name', ({ shift, expected }) => {
  expect(listShiftLabels(shift, getInstant('23:00'))).toEqual(expected);
});

test.for([
  { name: 'before the check-out', confirmationTime: '08:00', expected: 'mocked_location' },
  { name: 'after the check-out', confirmationTime: '16:00', expected: undefined },
])(
  'the review label of a mocked check-out is $expected after a confirmation $name',
  ({ confirmationTime, expected }) => {
    const outAt = getInstant('15:00');
    const fix = { ...createFix(0), isMocked: true };
    const shift = createClosedShift(createShift('07:00'), { outAt, fix }, { recordedAt: outAt });
    const confirmation = {
      kind: 'confirmed',
      byUid: 'manager-1',
      at: getInstant(confirmationTime),
      reason: null,
      times: null,
    } as const;

    expect(findReviewLabel({ ...shift, corrections: [confirmation] })).toBe(expected);
  },
);

test('labels a check-out after more than 16 h as unconfirmed', () => {
  const outAt = getInstant('23:30');
  const shift = createClosedShift(createShift('07:00'), { outAt, fix: null }, { recordedAt: outAt });

  expect(listShiftLabels(shift, outAt)).toEqual(['unconfirmed', 'on_site']);
});

const OTHER_SITE = { ...createFix(300), radiusM: 200 };

test.for([
  { name: 'nothing for a fix inside both sites', distanceM: 190, expected: undefined },
  { name: 'the other site for a fix inside only that one', distanceM: 300, expected: OTHER_SITE },
  { name: 'nothing for a fix outside every site', distanceM: 2000, expected: undefined },
])('findOtherSite returns $name', ({ distanceM, expected }) => {
  expect(findOtherSite(PROJECT, [OTHER_SITE], createFix(distanceM))).toBe(expected);
});

test('a stated time before the check-in lies on the next day', () => {
  const inAt = getInstant('22:00');

  expect(formatShiftTimes({ inAt, outAt: getNextInstantAtLocalTime(inAt, 6 * 60) }, 'sk')).toMatch(
    /^22:00\s–\s6:00\s\+1$/,
  );
});

test.for([
  { language: 'sk', expected: '6:54\u00a0–\u00a0bez odchodu' },
  { language: 'en', expected: '6:54\u00a0–\u00a0no check-out' },
] as const)('words a missing check-out in $language', ({ language, expected }) => {
  expect(formatShiftTimes({ inAt: '2027-01-08T05:54:00.000Z', outAt: null }, language)).toBe(expected);
});
