import { expect, test } from 'vitest';
import { getTextAfterTranscript, mergeMaterialRows } from '../../src/features/log/drafts/manual-input';
import type { MaterialRow } from '../../src/features/log/editor/entry-form';

function buildRow(id: string, fields: Partial<MaterialRow> = {}): MaterialRow {
  return { id, name: 'Betón', direction: 'used', qtyText: '3', unit: 'm³', candidateNames: [], ...fields };
}

test.for([
  { name: 'an unchanged transcript', text: 'liali sme beton\nPotom pršalo.', expected: '\nPotom pršalo.' },
  { name: 'a transcript with corrected spelling', text: 'Liali sme betón. Potom pršalo.', expected: ' Potom pršalo.' },
  { name: 'a rewritten transcript', text: 'Betónoval sa veniec.', expected: 'Betónoval sa veniec.' },
])("keeps the author's text after $name", ({ text, expected }) => {
  expect(getTextAfterTranscript(text, 'liali sme beton')).toBe(expected);
});

test.for([
  { name: 'another spelling', manual: { name: 'beton' }, detected: {}, expected: ['manual'] },
  {
    name: "a stock row's name",
    manual: {},
    detected: { name: 'Betón C25/30', originalName: 'Betón' },
    expected: ['manual'],
  },
  { name: 'no typed quantity', manual: { qtyText: '' }, detected: {}, expected: ['manual', 'detected'] },
  { name: 'another direction', manual: { direction: 'in' }, detected: {}, expected: ['manual', 'detected'] },
] as const)('merges a manual and a detected row with $name into $expected', ({ manual, detected, expected }) => {
  const rows = mergeMaterialRows([buildRow('manual', manual)], [buildRow('detected', detected)]);

  expect(rows.map(({ id }) => id)).toEqual(expected);
});

test('replaces only one detected row with a manual row', () => {
  const rows = mergeMaterialRows([buildRow('manual')], [buildRow('first'), buildRow('second')]);

  expect(rows.map(({ id }) => id)).toEqual(['manual', 'second']);
});
