import { expect, test } from 'vitest';
import { shortenName } from '../../src/ui/shorten-name';

test.each([
  { maxLength: 25, expected: 'Hala, sklad s prístavbou' },
  { maxLength: 17, expected: 'Hala, sklad s prí…' },
  { maxLength: 14, expected: 'Hala, sklad…' },
  { maxLength: 13, expected: 'Hala, sklad…' },
  { maxLength: 6, expected: 'Hala…' },
])('shortens a name to "$expected" at maxLength $maxLength', ({ maxLength, expected }) => {
  expect(shortenName('Hala, sklad s prístavbou', maxLength)).toBe(expected);
});
