import { expect, test } from 'vitest';
import {
  formatDay,
  formatDayRange,
  formatDistance,
  formatDuration,
  formatInviteCode,
  formatTemperature,
  formatTime,
} from '../src';

test.for([
  { instant: '2027-01-08T06:00:50Z', expected: '7:00' },
  { instant: '2027-01-08T12:01:10Z', expected: '13:01' },
  { instant: '2027-07-08T22:05:00Z', expected: '0:05' },
])('formats $instant as $expected', ({ instant, expected }) => {
  expect(formatTime(instant)).toBe(expected);
});

test.for([
  { style: 'full', language: 'sk', expected: 'piatok 8.\u00a0januára 2027' },
  { style: 'numeric', language: 'sk', expected: '8. 1. 2027' },
  { style: 'monthYear', language: 'sk', expected: 'január 2027' },
  { style: 'dayMonth', language: 'en', expected: '8\u00a0January' },
] as const)('formats a day as $expected', ({ style, language, expected }) => {
  expect(formatDay('2027-01-08', style, language)).toBe(expected);
});

test.for([
  { durationMin: 0, expected: '0\u00a0min' },
  { durationMin: 510, expected: '8\u00a0h 30\u00a0min' },
  { durationMin: 2700, expected: '45\u00a0h' },
])('formats $durationMin minutes as $expected', ({ durationMin, expected }) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.for([
  { distanceM: 349.6, expected: '350\u00a0m' },
  { distanceM: 2140, expected: '2,1\u00a0km' },
])('formats $distanceM m as $expected', ({ distanceM, expected }) => {
  expect(formatDistance(distanceM, 'sk')).toBe(expected);
});

test.for([
  { tempC: -2.2, expected: '−2\u00a0°C' },
  { tempC: -0.4, expected: '0\u00a0°C' },
])('formats $tempC °C as $expected', ({ tempC, expected }) => {
  expect(formatTemperature(tempC, 'sk')).toBe(expected);
});

test('formats an invite code in two groups', () => {
  expect(formatInviteCode('K7MP4XR9')).toBe('K7MP\u00a04XR9');
});

test.for([
  { from: '2027-02-08', expected: '8.\u00a0februára 2027' },
  { from: '2027-02-04', expected: '4. – 8.\u00a0februára 2027' },
  { from: '2027-01-30', expected: '30.\u00a0januára – 8.\u00a0februára 2027' },
  { from: '2026-02-01', expected: '1.\u00a0februára 2026 – 8.\u00a0februára 2027' },
])('formats the period $expected', ({ from, expected }) => {
  expect(formatDayRange({ from, to: '2027-02-08' }, 'sk')).toBe(expected);
});
