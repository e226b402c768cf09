import { expect, test } from 'vitest';
import { joinWithDots } from '../../src/ui/join-with-dots';

test('keeps details that fit on one line', () => {
  expect(joinWithDots(['Pracovník', 'Murár'], 20)).toBe('Pracovník\u00a0· Murár');
});

test('breaks a long text after its longest leading detail', () => {
  expect(joinWithDots(['Pracovník', 'Pomocný robotník', 'bez účtu'], 35)).toBe(
    'Pracovník\u00a0· Pomocný robotník\nbez účtu',
  );
});

test('adds no line break to a single long detail', () => {
  expect(joinWithDots(['Pomocný robotník'], 10)).toBe('Pomocný robotník');
});

test('joins with commas when the first line would wrap', () => {
  expect(joinWithDots(['Pomocný robotník', 'bez účtu'], 10)).toBe('Pomocný robotník, bez účtu');
});
