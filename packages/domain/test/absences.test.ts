import { expect, test } from 'vitest';
import { listAbsenceDays } from '../src';

test.for([
  { name: 'leave skips the holiday and the weekend', kind: 'leave', from: '2027-01-04', to: '2027-01-10', expected: 4 },
  { name: 'sickness counts calendar days', kind: 'sickness', from: '2027-01-04', to: '2027-01-10', expected: 7 },
  { name: 'a Saturday alone counts', kind: 'bad_weather', from: '2027-01-09', to: '2027-01-09', expected: 1 },
  { name: 'days outside the range do not count', kind: 'leave', from: '2026-12-28', to: '2027-01-03', expected: 0 },
] as const)('absence days in January: $name', ({ expected, ...absence }) => {
  expect(listAbsenceDays(absence, { from: '2027-01-01', to: '2027-01-31' })).toHaveLength(expected);
});
