import { expect, test } from 'vitest';
import { applyDisplaySpacing } from '../../src/i18n/slovak-spacing';

test.each([
  { text: 'plachta z lešenia', expected: 'plachta z\u00a0lešenia' },
  { text: 'výstuž 820 kg.', expected: 'výstuž 820\u00a0kg.' },
  { text: 'dodaných 8 paliet tehál', expected: 'dodaných 8\u00a0paliet tehál' },
  { text: 'strop nad 2. NP', expected: 'strop nad 2.\u00a0NP' },
  { text: 'byt č. 4 a pivnica', expected: 'byt č.\u00a04 a\u00a0pivnica' },
  { text: 'prišlo 12 pracovníkov', expected: 'prišlo 12 pracovníkov' },
])('applyDisplaySpacing sets the no-break spaces of "$text"', ({ text, expected }) => {
  expect(applyDisplaySpacing(text)).toBe(expected);
});
