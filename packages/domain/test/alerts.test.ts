import { expect, test } from 'vitest';
import { parseAlertTarget } from '../src';

const ID = '00000000-0000-4000-8000-000000000001';

test('drops the keys that a push service adds to the target', () => {
  const data = { kind: 'task', projectId: ID, taskId: ID, 'google.ttl': '86400' };

  expect(parseAlertTarget(data)).toEqual({ kind: 'task', projectId: ID, taskId: ID });
});

test.for([
  { name: 'no data', data: undefined },
  { name: 'an unknown kind', data: { kind: 'tool', projectId: ID } },
  { name: 'a task without taskId', data: { kind: 'task', projectId: ID } },
])('finds no target in $name', ({ data }) => {
  expect(parseAlertTarget(data)).toBeUndefined();
});
