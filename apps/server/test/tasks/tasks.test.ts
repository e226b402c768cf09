import type { TaskKey } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test as serverTest } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { createTestPhoto } from '../support/test-photos';
import { closeProjectRow, createRecordedAtOptions, createTestProject } from '../support/test-records';
import { createTaskInput, createTestTask } from '../support/test-tasks';

/** `task` is assigned to `worker`. */
const test = serverTest.extend<{ task: TaskKey }>({
  task: async ({ manager, worker, projectId }, use) =>
    use(await createTestTask(manager, projectId, { assigneeUid: worker.uid })),
});

const FORBIDDEN = { status: 403, body: { code: 'forbidden' } };
const NOT_FOUND = { status: 404, body: { code: 'not_found' } };

describe('creating', () => {
  test("sends a new task to the project's workers", async ({ manager, worker, projectId }) => {
    const input = createTaskInput(projectId, { description: `V noci má mrznúť'); --`, dueDate: '2027-01-11' });

    await manager.createTask(input);

    expect(await pullEntities(worker, 'task')).toEqual([
      { ...input, status: 'open', createdBy: manager.uid, createdAt: getInstant('20:00'), doneAt: null, doneBy: null },
    ]);
  });

  test('hides a task from a worker outside its project', async ({ manager, worker }) => {
    await createTestTask(manager, await createTestProject(manager), { assigneeUid: worker.uid });

    expect(await pullEntities(worker, 'task')).toEqual([]);
  });

  test.for([
    { name: 'a blank title', title: '  ', status: 400 },
    { name: 'a title of 120 characters', title: 'ž'.repeat(120), status: 200 },
    { name: 'a title of 121 characters', title: 'ž'.repeat(121), status: 400 },
  ])('answers $status to $name', async ({ title, status }, { manager, projectId }) => {
    expect(await manager.createTask(createTaskInput(projectId, { title }))).toMatchObject({ status });
  });

  test('rejects a site photo as the attachment', async ({ manager, projectId }) => {
    const photo = await createTestPhoto(manager, projectId);

    expect(await manager.createTask(createTaskInput(projectId, { photoId: photo.id }))).toMatchObject(NOT_FOUND);
  });

  test('rejects a task in a closed project', async ({ server, manager, projectId }) => {
    await closeProjectRow(server, projectId, getInstant('9:00'));

    expect(await manager.createTask(createTaskInput(projectId))).toMatchObject({ body: { code: 'project_closed' } });
  });
});

describe('editing', () => {
  test('forbids the assignee to edit the task', async ({ worker, task }) => {
    expect(await worker.updateTask({ ...task, title: 'Obed' })).toMatchObject(FORBIDDEN);
  });

  test('accepts an edit without fields', async ({ manager, task }) => {
    expect(await manager.updateTask(task)).toMatchObject({ status: 200 });
  });

  test('deletes a removed photo', async ({ manager, projectId }) => {
    const photo = await createTestPhoto(manager, projectId, { kind: 'task' });
    const task = await createTestTask(manager, projectId, { photoId: photo.id });

    await manager.updateTask({ ...task, photoId: null });

    expect(await pullEntities(manager, 'photo')).toEqual([]);
  });

  test('removes a deleted task from the change feed', async ({ manager, worker, task }) => {
    await manager.deleteTask(task);

    expect(await pullEntities(worker, 'task')).toEqual([]);
  });

  test('accepts a second deletion', async ({ owner, manager, task }) => {
    await getBody(manager.deleteTask(task));

    expect(await owner.deleteTask(task)).toMatchObject({ status: 200 });
  });
});

describe('the status', () => {
  test.for([
    { name: 'the offline time', recordedAt: getInstant('15:10'), doneAt: getInstant('15:10') },
    { name: 'the receipt time for a future recordedAt', recordedAt: getInstant('23:00'), doneAt: getInstant('20:00') },
  ])('stores who finished a task, with $name', async ({ recordedAt, doneAt }, { manager, worker, task }) => {
    await worker.changeTaskStatus({ ...task, status: 'done' }, createRecordedAtOptions(recordedAt));

    expect(await pullEntities(manager, 'task')).toMatchObject([{ status: 'done', doneAt, doneBy: worker.uid }]);
  });

  test('keeps the first of two completions', async ({ manager, worker, task }) => {
    await getBody(worker.changeTaskStatus({ ...task, status: 'done' }));

    await getBody(manager.changeTaskStatus({ ...task, status: 'done' }));

    expect(await pullEntities(manager, 'task')).toMatchObject([{ doneBy: worker.uid }]);
  });

  test('clears the completion of a reopened task', async ({ worker, task }) => {
    await getBody(worker.changeTaskStatus({ ...task, status: 'done' }));

    await getBody(worker.changeTaskStatus({ ...task, status: 'open' }));

    expect(await pullEntities(worker, 'task')).toMatchObject([{ status: 'open', doneAt: null, doneBy: null }]);
  });

  test.for([
    { isUndo: true, expectedRole: 'worker' },
    { isUndo: false, expectedRole: 'manager' },
  ] as const)(
    'credits a reopened task to the $expectedRole when isUndo is $isUndo',
    async ({ isUndo, expectedRole }, { company, manager, worker, task }) => {
      await getBody(worker.changeTaskStatus({ ...task, status: 'done' }));
      await getBody(manager.changeTaskStatus({ ...task, status: 'open' }));

      await getBody(manager.changeTaskStatus({ ...task, status: 'done', isUndo }));

      expect(await pullEntities(manager, 'task')).toMatchObject([{ doneBy: company[expectedRole].uid }]);
    },
  );

  test("forbids a worker to finish a colleague's task", async ({ manager, worker, projectId }) => {
    const task = await createTestTask(manager, projectId, { assigneeUid: manager.uid });

    expect(await worker.changeTaskStatus({ ...task, status: 'done' })).toMatchObject(FORBIDDEN);
  });
});
