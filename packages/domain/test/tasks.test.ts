import { expect, test } from 'vitest';
import { canChangeTaskStatus, isTaskForDay, isTaskOverdue } from '../src';

const TODAY = '2027-01-08';

test.for([
  { role: 'worker', assigneeUid: 'self', expected: true },
  { role: 'worker', assigneeUid: 'colleague', expected: false },
  { role: 'worker', assigneeUid: null, expected: false },
  { role: 'manager', assigneeUid: 'colleague', expected: true },
] as const)('canChangeTaskStatus is $expected for a $role and assigneeUid $assigneeUid', (row) => {
  expect(canChangeTaskStatus({ uid: 'self', role: row.role }, row)).toBe(row.expected);
});

test.for([
  { status: 'open', dueDate: '2027-01-07', expected: true },
  { status: 'in_progress', dueDate: '2027-01-07', expected: true },
  { status: 'done', dueDate: '2027-01-07', expected: false },
  { status: 'open', dueDate: TODAY, expected: false },
  { status: 'open', dueDate: null, expected: false },
] as const)('isTaskOverdue is $expected for status $status and dueDate $dueDate', ({ expected, ...task }) => {
  expect(isTaskOverdue(task, TODAY)).toBe(expected);
});

test.for([
  { name: 'overdue', status: 'open', dueDate: '2027-01-07', doneAt: null, expected: true },
  { name: 'undated', status: 'open', dueDate: null, doneAt: null, expected: true },
  { name: 'due tomorrow', status: 'open', dueDate: '2027-01-09', doneAt: null, expected: false },
  { name: 'started early', status: 'in_progress', dueDate: '2027-01-09', doneAt: null, expected: true },
  { name: 'done at 0:30 today', status: 'done', dueDate: null, doneAt: '2027-01-07T23:30:00.000Z', expected: true },
  { name: 'done yesterday', status: 'done', dueDate: TODAY, doneAt: '2027-01-07T22:30:00.000Z', expected: false },
] as const)('isTaskForDay is $expected for a task that is $name', ({ expected, ...task }) => {
  expect(isTaskForDay(task, TODAY)).toBe(expected);
});
