import { expect, test } from 'vitest';
import { shortenName } from '../../src/ui/shorten-name';

test('shortenName returns a short name unchanged', () => {
  expect(shortenName('Bytový dom Lipová')).toBe('Bytový dom Lipová');
});

test('shortenName ends a long name after a whole word', () => {
  expect(shortenName('Rekonštrukcia a nadstavba bytového domu')).toBe('Rekonštrukcia a nadstavba…');
});

test('shortenName cuts a name that is a single long word', () => {
  expect(shortenName('x'.repeat(40))).toBe(`${'x'.repeat(28)}…`);
});
