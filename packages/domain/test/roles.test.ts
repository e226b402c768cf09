import { expect, test } from 'vitest';
import { canReadProject, hasRole, ROLES } from '../src';
import { PROJECT } from './test-project';

test('managers and owners have the manager role', () => {
  expect(ROLES.filter((role) => hasRole({ role }, 'manager'))).toEqual(['manager', 'owner']);
});

test.for([
  { name: 'a listed worker', uid: 'member-1', role: 'worker', expected: true },
  { name: 'an unlisted worker', uid: 'member-2', role: 'worker', expected: false },
  { name: 'an unlisted manager', uid: 'member-2', role: 'manager', expected: true },
] as const)('canReadProject is $expected for $name', ({ uid, role, expected }) => {
  expect(canReadProject({ uid, role }, PROJECT)).toBe(expected);
});
