import { expect, test } from 'vitest';
import { createClosedShift, createOpenShift, DEFAULT_WORK_RULES, isShiftUnresolved } from '../src';
import { createFix, PROJECT } from './test-project';

const CHECK_IN = { projectId: PROJECT.id, id: 'shift-1', inAt: '2027-01-31T21:00:00.000Z', fix: null };
const CONTEXT = { uid: 'member-1', project: PROJECT, rules: DEFAULT_WORK_RULES };

test('a night shift belongs to the day on which it starts', () => {
  expect(createOpenShift(CHECK_IN, CONTEXT).day).toBe('2027-01-31');
});

test.for([
  { name: 'on site', fix: createFix(50), expected: { inOnSite: true, inDistanceM: 50, flags: [] } },
  { name: 'off site', fix: createFix(2000), expected: { inOnSite: false, inDistanceM: 2000 } },
  { name: 'without a fix', fix: null, expected: { inOnSite: false, inDistanceM: null, inLat: null } },
  { name: 'with a mocked fix', fix: { ...createFix(0), isMocked: true }, expected: { flags: ['mocked_location'] } },
])('describes a check-in $name', ({ fix, expected }) => {
  expect(createOpenShift({ ...CHECK_IN, fix }, CONTEXT)).toMatchObject(expected);
});

test('a shift copies only the work rules from a company', () => {
  const company = { ...DEFAULT_WORK_RULES, inviteCode: 'K7MP4XR9' };

  expect(createOpenShift(CHECK_IN, { ...CONTEXT, rules: company }).rules).toEqual(DEFAULT_WORK_RULES);
});

test('a check-out keeps the distance but not the coordinates', () => {
  const outAt = '2027-02-01T05:30:00.000Z';
  const openShift = createOpenShift(CHECK_IN, CONTEXT);

  const shift = createClosedShift(openShift, { outAt, fix: createFix(2000) }, { site: PROJECT, recordedAt: outAt });

  expect(shift).toEqual({ ...openShift, status: 'closed', outAt, outDistanceM: 2000, outOnSite: false });
});

test.for([
  { flag: 'overlap', expected: true },
  { flag: 'too_long', expected: true },
  { flag: 'out_before_in', expected: true },
  { flag: 'mocked_location', expected: false },
  { flag: 'clock_skew', expected: false },
] as const)('isShiftUnresolved is $expected for the flag $flag', ({ flag, expected }) => {
  expect(isShiftUnresolved({ flags: [flag] })).toBe(expected);
});
