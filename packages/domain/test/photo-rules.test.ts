import { expect, test } from 'vitest';
import { canChangePhoto, getPhotoChanges } from '../src';

test('keeps the link of a photo whose day does not change', () => {
  expect(getPhotoChanges({ day: '2027-01-08' }, { day: '2027-01-08' })).toEqual({ day: '2027-01-08' });
});

test.for([
  { role: 'worker', uid: 'author', expected: true },
  { role: 'worker', uid: 'colleague', expected: false },
  { role: 'manager', uid: 'colleague', expected: true },
] as const)('canChangePhoto is $expected for the $uid as a $role', ({ expected, ...member }) => {
  expect(canChangePhoto(member, { uid: 'author' })).toBe(expected);
});
