import { describe, expect, test } from 'vitest';
import {
  companyDetailSchemas,
  formatHourlyRate,
  formatIco,
  isLastOwner,
  type Member,
  parseHourlyRate,
  parseInput,
} from '../src';

describe('IČO', () => {
  test.for([
    { text: '12345678', expected: '12345678' },
    { text: ' 12 345\u00a0678 ', expected: '12345678' },
    { text: 'IČO: 12 345 678', expected: '12345678' },
    { text: 'ico 12345678', expected: '12345678' },
    { text: '313 114', expected: '00313114' },
    { text: '  ', expected: null },
  ])('parses "$text" as $expected', ({ text, expected }) => {
    expect(parseInput(companyDetailSchemas.ico, text)).toBe(expected);
  });

  test.for(['1234567', '123456789', 'SK12345678', '1234567O'])('rejects "%s"', (text) => {
    expect(() => parseInput(companyDetailSchemas.ico, text)).toThrow('IČO');
  });

  test('is formatted in groups', () => {
    expect(formatIco('00313114')).toBe('00\u00a0313\u00a0114');
  });
});

describe('an hourly rate', () => {
  test.for([
    { text: '12,5', expected: 12.5 },
    { text: ' 12.50 ', expected: 12.5 },
    { text: '12,50 €/h', expected: 12.5 },
    { text: '9 EUR / hod.', expected: 9 },
    { text: '12,-', expected: 12 },
    { text: '0', expected: 0 },
  ])('parses "$text" as $expected', ({ text, expected }) => {
    expect(parseHourlyRate(text)).toBe(expected);
  });

  test.for(['', '€', '-5', '12 50', '12,505', '1e3', '10000'])('rejects "%s"', (text) => {
    expect(parseHourlyRate(text)).toBeUndefined();
  });

  test.for([
    { language: 'sk', expected: '12,50\u00a0€/h' },
    { language: 'en', expected: '€12.50/h' },
  ] as const)('is formatted as $expected', ({ language, expected }) => {
    expect(formatHourlyRate(12.5, language)).toBe(expected);
  });
});

describe('isLastOwner', () => {
  const owner: Member = {
    uid: 'first',
    companyId: 'company',
    displayName: 'Martin',
    role: 'owner',
    trade: null,
    active: true,
    hasAccount: true,
  };

  test.for<{ name: string; overrides: Partial<Member>; expected: boolean }>([
    { name: 'another owner', overrides: {}, expected: false },
    { name: 'a manager', overrides: { role: 'manager' }, expected: true },
    { name: 'a deactivated owner', overrides: { active: false }, expected: true },
    { name: 'an owner without an account', overrides: { hasAccount: false }, expected: true },
  ])('is $expected beside $name', ({ overrides, expected }) => {
    expect(isLastOwner([owner, { ...owner, uid: 'second', ...overrides }], 'first')).toBe(expected);
  });
});
