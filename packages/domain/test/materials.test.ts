import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateStock, formatNumber, formatUnit, parseQuantity, type StockMove } from '../src';
import { PROPERTY_OPTIONS } from './property-options';

const thousandthsArbitrary = fc.integer({ min: 1, max: 2_000_000_000 });

function createMove(overrides: Partial<StockMove>): StockMove {
  return { name: 'Betón', unit: 'm³', qty: 10, direction: 'in', ...overrides };
}

describe('parseQuantity', () => {
  test.for([
    { text: '2,5', qty: 2.5 },
    { text: ' 2.5 ', qty: 2.5 },
    { text: ',5', qty: 0.5 },
    { text: '0.250', qty: 0.25 },
    { text: '1 250,5', qty: 1250.5 },
    { text: '1.250,5', qty: 1250.5 },
    { text: '1,250.5', qty: 1250.5 },
    { text: '1,23456', qty: 1.235 },
  ])('reads $text as $qty', ({ text, qty }) => {
    expect(parseQuantity(text)).toBe(qty);
  });

  test.for(['', ',', '0', '0,0004', '-1', '1e3', '2,5,1', '12 34', '3 m', '1.250', '1000000000'])(
    'refuses "%s"',
    (text) => {
      expect(parseQuantity(text)).toBeNull();
    },
  );

  test('reads back any quantity formatted in Slovak', () => {
    fc.assert(
      fc.property(thousandthsArbitrary, (thousandths) => {
        expect(parseQuantity(formatNumber(thousandths / 1000, 'sk'))).toBe(thousandths / 1000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateStock', () => {
  test('groups names that differ in case, diacritics and spaces', () => {
    const stock = calculateStock([createMove({}), createMove({ name: ' BETON ', qty: 2.5, direction: 'used' })]);

    expect(stock).toMatchObject([{ name: 'Betón', inQty: 10, usedQty: 2.5, remainingQty: 7.5 }]);
  });

  test('converts tonnes when they are mixed with kilograms', () => {
    const stock = calculateStock([
      createMove({ qty: 1.2, unit: 't' }),
      createMove({ qty: 0.5, unit: 'kg', direction: 'used' }),
    ]);

    expect(stock).toMatchObject([{ unit: 'kg', remainingQty: 1199.5 }]);
  });

  test('keeps other units in separate rows', () => {
    const stock = calculateStock([createMove({ unit: 'vrece' }), createMove({ unit: 't' })]);

    expect(stock).toMatchObject([{ unit: 'vrece' }, { unit: 't' }]);
  });

  test('allows a negative remainder', () => {
    expect(calculateStock([createMove({ qty: 3, direction: 'used' })])).toMatchObject([{ remainingQty: -3 }]);
  });

  test('sums exactly to three decimals', () => {
    fc.assert(
      fc.property(fc.array(thousandthsArbitrary, { minLength: 1 }), (amounts) => {
        const stock = calculateStock(amounts.map((thousandths) => createMove({ qty: thousandths / 1000 })));

        expect(stock[0]?.remainingQty).toBe(amounts.reduce((sum, thousandths) => sum + thousandths) / 1000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.for([
  { qty: 1, language: 'sk', expected: 'vrece' },
  { qty: 4, language: 'sk', expected: 'vrecia' },
  { qty: -2, language: 'sk', expected: 'vrecia' },
  { qty: 5, language: 'sk', expected: 'vriec' },
  { qty: 0, language: 'sk', expected: 'vriec' },
  { qty: 2.5, language: 'sk', expected: 'vreca' },
  { qty: 1, language: 'en', expected: 'bag' },
  { qty: 2.5, language: 'en', expected: 'bags' },
] as const)('formatUnit gives $qty $expected', ({ qty, language, expected }) => {
  expect(formatUnit('vrece', qty, language)).toBe(expected);
});
