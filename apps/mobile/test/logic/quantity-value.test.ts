import { parseQuantity } from '@logbook/domain';
import { expect, test } from 'vitest';
import { convertSeparators } from '../../src/features/materials/quantity-value';

test.for([
  { language: 'sk', text: '1,250', expected: 1.25 },
  { language: 'sk', text: '1.250', expected: null },
  { language: 'en', text: '1.250', expected: 1.25 },
  { language: 'en', text: '1,250', expected: null },
  { language: 'en', text: '1,2500', expected: 1.25 },
  { language: 'en', text: '1,250.5', expected: 1250.5 },
  { language: 'en', text: '2,5', expected: 2.5 },
] as const)('the input $text in the language $language is parsed as $expected', ({ language, text, expected }) => {
  expect(parseQuantity(convertSeparators(text, language))).toBe(expected);
});
