import { expect, test } from 'vitest';
import { compareText, getCollationKey, matchesQuery } from '../src';

test.for([
  { query: '  TRNAVA lipova ', expected: true },
  { query: '', expected: true },
  { query: 'lipova nitra', expected: false },
  { query: 'null', expected: false },
])('matchesQuery is $expected for $query', ({ query, expected }) => {
  expect(matchesQuery(query, ['Bytový dom Lipová', null, 'Trnava'])).toBe(expected);
});

test('compareText sorts in Slovak alphabetical order, with numbers by value', () => {
  const names = ['Chata', 'Dom 10', 'Čadca', 'Hala', 'Dom 2', 'Cífer'];

  expect(names.sort(compareText)).toEqual(['Cífer', 'Čadca', 'Dom 2', 'Dom 10', 'Hala', 'Chata']);
});

test.for([
  { first: 'Cirkulárka', second: 'Čerpadlo' },
  { first: 'Hoblík', second: 'Chemická pištoľ' },
  { first: 'Chemická pištoľ', second: 'Invertor' },
  { first: 'Svorka', second: 'Škrabka' },
  { first: 'Píla', second: 'Pilník' },
  { first: 'aku píla', second: 'Brúska' },
  { first: 'Rebrík 9', second: 'Rebrík 10' },
])('getCollationKey orders $first before $second', ({ first, second }) => {
  expect(getCollationKey(first) < getCollationKey(second)).toBe(true);
});
