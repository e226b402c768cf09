import { randomUUID } from 'node:crypto';
import type { TaskInput, TaskKey } from '@logbook/domain';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';

export function createTaskInput(projectId: string, overrides: Partial<TaskInput> = {}): TaskInput {
  return {
    projectId,
    id: randomUUID(),
    title: 'Zakryť betón',
    description: null,
    assigneeUid: null,
    dueDate: null,
    photoId: null,
    ...overrides,
  };
}

export async function createTestTask(
  manager: TestMember,
  projectId: string,
  overrides?: Partial<TaskInput>,
): Promise<TaskKey> {
  const input = createTaskInput(projectId, overrides);
  await getBody(manager.createTask(input));
  return { projectId, id: input.id };
}
