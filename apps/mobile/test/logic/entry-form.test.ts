import { calculateStock, type LogMaterial, type MaterialUnit, type StockItem } from '@logbook/domain';
import { describe, expect, test } from 'vitest';
import {
  createMaterialRow,
  findMaterialRowError,
  isEntryFormValid,
  convertToStockMoves,
  parseEntryForm,
} from '../../src/features/log/editor/entry-form';
import { calculateStockAfter, listMatchingStockNames } from '../../src/features/materials/stock-matching';
import { buildEntryForm, buildMaterialRow } from '../support/test-drafts';
import { buildMaterialMove } from '../support/test-entities';

const CONCRETE: LogMaterial = { id: '1', name: 'Betón', qty: 3, unit: 'm³', direction: 'used' };

function buildStock(names: string[], unit: MaterialUnit = 'm³'): StockItem[] {
  return calculateStock(names.map((name) => buildMaterialMove({ name, unit })));
}

describe('listMatchingStockNames', () => {
  test.for([
    { rule: 'ignores case and diacritics', name: 'beton', stock: ['Betón'], expected: ['Betón'] },
    { rule: 'prefers the own row', name: 'Betón', stock: ['Betón C25/30', 'Betón'], expected: ['Betón'] },
    { rule: 'matches a trailing qualifier', name: 'Betón', stock: ['Betón C25/30'], expected: ['Betón C25/30'] },
    { rule: 'matches a leading qualifier', name: 'Betón', stock: ['Suchý betón'], expected: ['Suchý betón'] },
    { rule: 'matches a more general row', name: 'Betón C25/30', stock: ['Betón'], expected: ['Betón'] },
    { rule: 'skips another grade', name: 'Betón C25/30', stock: ['Betón C16/20'], expected: [] },
    { rule: 'skips a purpose', name: 'Betón', stock: ['Farba na betón'], expected: [] },
    { rule: 'skips a part of a word', name: 'Betón', stock: ['Pórobetón'], expected: [] },
  ])('$rule', ({ name, stock, expected }) => {
    expect(listMatchingStockNames({ name, unit: 'm³' }, buildStock(stock))).toEqual(expected);
  });

  test.for([
    { unit: 'kg', expected: ['Štrk'] },
    { unit: 'm³', expected: [] },
    { unit: null, expected: [] },
  ] as const)('returns $expected for unit $unit and a stock in t', ({ unit, expected }) => {
    expect(listMatchingStockNames({ name: 'Štrk', unit }, buildStock(['Štrk'], 't'))).toEqual(expected);
  });
});

describe('createMaterialRow', () => {
  test('takes the name of the only matching stock row', () => {
    expect(createMaterialRow(CONCRETE, buildStock(['Betón C25/30']))).toMatchObject({
      name: 'Betón C25/30',
      candidateNames: [],
    });
  });

  test('leaves the choice between several stock rows to the author', () => {
    const row = createMaterialRow(CONCRETE, buildStock(['Betón C25/30', 'Betón C16/20']));

    expect(row).toMatchObject({ name: 'Betón', candidateNames: ['Betón C25/30', 'Betón C16/20'] });
  });

  test.for([2.5, 1.125, 1250, 0.001])('keeps the quantity %d when the form is saved unchanged', (qty) => {
    const form = buildEntryForm({ materials: [createMaterialRow({ ...CONCRETE, qty }, [])] });

    expect(parseEntryForm(form).materials).toMatchObject([{ qty }]);
  });
});

test.for([
  { name: 'a decimal comma', row: { qtyText: '2,5' }, expected: undefined },
  { name: 'no quantity and no unit', row: { qtyText: ' ', unit: null }, expected: undefined },
  { name: 'a quantity of zero', row: { qtyText: '0' }, expected: 'invalid' },
  { name: 'a dot before three digits', row: { qtyText: '1.250' }, expected: 'ambiguous' },
  { name: 'a quantity without a unit', row: { unit: null }, expected: 'unitMissing' },
  { name: 'two candidate names', row: { candidateNames: ['Betón C25/30', 'Betón C16/20'] }, expected: 'nameAmbiguous' },
])('findMaterialRowError returns $expected for $name', ({ row, expected }) => {
  expect(findMaterialRowError(buildMaterialRow(row))).toBe(expected);
});

test('isEntryFormValid refuses a blank text', () => {
  expect(isEntryFormValid(buildEntryForm({ formalText: ' \n' }))).toBe(false);
});

test('parseEntryForm drops the unit of a row without a quantity', () => {
  const form = buildEntryForm({ materials: [buildMaterialRow({ qtyText: '' })] });

  expect(parseEntryForm(form).materials).toMatchObject([{ qty: null, unit: null }]);
});

test.for([
  { name: 'a usage of 2.5 m³', row: { qtyText: '2,5' }, remainingQty: 7.5 },
  { name: 'a usage of 12 m³', row: { qtyText: '12' }, remainingQty: -2 },
  { name: 'a delivery of 3 m³', row: { qtyText: '3', direction: 'in' }, remainingQty: 13 },
  { name: 'a row without a quantity', row: { qtyText: '' }, remainingQty: 10 },
] as const)('calculateStockAfter leaves $remainingQty of 10 m³ after $name', ({ row, remainingQty }) => {
  const moves = convertToStockMoves([buildMaterialRow(row)]);

  expect(calculateStockAfter(buildStock(['Betón']), moves)).toMatchObject([{ remainingQty }]);
});
