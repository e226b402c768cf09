import { expect, test } from 'vitest';
import { getCollationKey } from '../src';

test.for([
  { first: 'Cirkulárka', second: 'Čerpadlo' },
  { first: 'Hoblík', second: 'Chemická pištoľ' },
  { first: 'Chemická pištoľ', second: 'Invertor' },
  { first: 'Svorka', second: 'Škrabka' },
  { first: 'Píla', second: 'Pilník' },
  { first: 'aku píla', second: 'Brúska' },
  { first: 'Rebrík 9', second: 'Rebrík 10' },
])('orders $first before $second', ({ first, second }) => {
  expect(getCollationKey(first) < getCollationKey(second)).toBe(true);
});
