import { randomUUID } from 'node:crypto';
import { createOpenTask, type Instant, type Task, type TaskFields } from '@logbook/domain';
import { MEMBERSHIP, NOW, PROJECT_ID } from './test-entities';

export const TASK_FIELDS: TaskFields = {
  title: 'Zakryť betón',
  description: null,
  assigneeUid: null,
  dueDate: null,
  photoId: null,
};

/** The default is an open task of the signed-in member without a due date. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  const input = { ...TASK_FIELDS, projectId: PROJECT_ID, id: randomUUID(), assigneeUid: MEMBERSHIP.uid };
  return { ...createOpenTask(input, MEMBERSHIP.uid, NOW), ...overrides };
}

export function buildDoneTask(doneAt: Instant, overrides: Partial<Task> = {}): Task {
  return buildTask({ status: 'done', doneAt, doneBy: MEMBERSHIP.uid, ...overrides });
}
