import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { updateMemberRow } from '../support/create-test-company';
import { createMessageInput } from '../support/test-messages';
import { createTestPhoto } from '../support/test-photos';
import { createTestProject } from '../support/test-records';
import { createTestTask } from '../support/test-tasks';
import { listPushes, registerToken, test } from './support/alert-test';

describe('chat alerts', () => {
  test('reach the other members, and not the sender', async ({ server, manager, projectId, workerToken }) => {
    await registerToken(manager);

    await manager.sendMessage(createMessageInput(projectId));

    expect(await listPushes(server)).toEqual([
      {
        token: workerToken,
        title: 'Bytový dom Lipová',
        body: 'Peter Hudák: Betón príde o ôsmej.',
        target: { kind: 'chat', projectId },
      },
    ]);
  });

  test('use the language of the latest registration', async ({ server, manager, worker, projectId }) => {
    await registerToken(worker, { language: 'en' });
    const photo = await createTestPhoto(manager, projectId, { kind: 'message' });

    await manager.sendMessage(createMessageInput(projectId, { text: '', photoId: photo.id }));

    expect(await listPushes(server)).toMatchObject([{ body: 'Peter Hudák: Photo' }]);
  });

  test('shorten a long text without splitting a character', async ({ server, manager, projectId }) => {
    await manager.sendMessage(createMessageInput(projectId, { text: `a${'🧱'.repeat(900)}` }));

    expect(await listPushes(server)).toMatchObject([{ body: `Peter Hudák: a${'🧱'.repeat(239)}…` }]);
  });

  test('skip a worker outside the project', async ({ server, manager }) => {
    await getBody(manager.sendMessage(createMessageInput(await createTestProject(manager))));

    expect(await listPushes(server)).toEqual([]);
  });

  test('skip a deactivated member', async ({ server, manager, worker, projectId }) => {
    await updateMemberRow(server, worker.uid, { active: false });

    await getBody(manager.sendMessage(createMessageInput(projectId)));

    expect(await listPushes(server)).toEqual([]);
  });

  test('skip another company', async ({ server, worker, otherCompany, projectId }) => {
    await registerToken(otherCompany.owner);

    await getBody(worker.sendMessage(createMessageInput(projectId)));

    expect(await listPushes(server)).toEqual([]);
  });
});

describe('task alerts', () => {
  test('reach only the assignee', async ({ server, owner, manager, worker, projectId, workerToken }) => {
    await registerToken(owner);

    const task = await createTestTask(manager, projectId, { assigneeUid: worker.uid });

    expect(await listPushes(server)).toEqual([
      {
        token: workerToken,
        title: 'Nová úloha · Bytový dom Lipová',
        body: 'Peter Hudák: Zakryť betón',
        target: { kind: 'task', projectId, taskId: task.id },
      },
    ]);
  });

  test('follow a reassignment', async ({ server, manager, worker, projectId }) => {
    const task = await createTestTask(manager, projectId);

    await manager.updateTask({ ...task, title: 'Zakryť veniec', assigneeUid: worker.uid });

    expect(await listPushes(server)).toMatchObject([{ body: 'Peter Hudák: Zakryť veniec' }]);
  });

  test('are not repeated for an edit that keeps the assignee', async ({ server, manager, worker, projectId }) => {
    const task = await createTestTask(manager, projectId, { assigneeUid: worker.uid });

    await getBody(manager.updateTask({ ...task, title: 'Zakryť veniec' }));

    expect(await listPushes(server)).toHaveLength(1);
  });
});
