import { describe, expect, test } from 'vitest';
import {
  createNullableTextSchema,
  createTextSchema,
  ENDPOINTS,
  findDayRangeError,
  formattedLogSchema,
  instantSchema,
  OPTIONS_BY_REPORT_TYPE,
  parseInput,
} from '../src';

describe('parseInput', () => {
  test('requires every key by default', () => {
    expect(() => parseInput(ENDPOINTS.findAddress.inputSchema, { lat: 48 })).toThrow('"lng" is required');
  });

  test('converts an instant to UTC with milliseconds', () => {
    expect(parseInput(instantSchema, '2027-01-08T07:00+01:00')).toBe('2027-01-08T06:00:00.000Z');
  });

  test.for(['2027-01-08', '2027-01-08T07:00', '2027-02-30T07:00Z', '2027-01-08T24:00Z'])(
    'refuses the instant %s',
    (text) => {
      expect(() => parseInput(instantSchema, text)).toThrow('must be an ISO 8601 instant');
    },
  );

  test('trims and composes text, and keeps emoji', () => {
    expect(parseInput(createTextSchema(20), ' Beto\u0301n 👷 ')).toBe('Betón 👷');
  });

  test.for([
    { name: 'NUL', text: 'a\0' },
    { name: 'an unpaired surrogate', text: 'a\ud83d' },
  ])('refuses text with $name', ({ text }) => {
    expect(() => parseInput(createTextSchema(20), text)).toThrow('must not contain NUL or an unpaired surrogate');
  });

  test('converts blank optional text to null', () => {
    expect(parseInput(createNullableTextSchema(20), '  ')).toBeNull();
  });

  test.for([
    { name: 'a quantity without a unit', qty: 3, unit: null, field: 'unit' },
    { name: 'a quantity that rounds to zero', qty: 0.0004, unit: 'kg', field: 'qty' },
  ])('refuses a material with $name', ({ qty, unit, field }) => {
    const log = { formalText: 'Text.', machines: [], materials: [{ name: 'Betón', qty, unit, direction: 'used' }] };

    expect(() => parseInput(formattedLogSchema, log)).toThrow(`"materials[0].${field}"`);
  });
});

test.for([
  { to: '2027-01-01', expected: undefined },
  { to: '2029-12-31', expected: undefined },
  { to: '2030-01-01', expected: 'tooLong' },
  { to: '2026-12-31', expected: 'reversed' },
])('the error of a report from 2027-01-01 to $to is $expected', ({ to, expected }) => {
  expect(findDayRangeError({ from: '2027-01-01', to }, OPTIONS_BY_REPORT_TYPE.log.maxDayCount)).toBe(expected);
});
