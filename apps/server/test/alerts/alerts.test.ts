import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER, type PushRegistration } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { type TestMember, updateMemberRow } from '../support/create-test-company';
import { test as serverTest } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { createMessageInput } from '../support/test-messages';
import { createTestPhoto } from '../support/test-photos';
import { createTestProject } from '../support/test-records';
import { createTestTask } from '../support/test-tasks';

async function registerToken(member: TestMember, overrides?: Partial<PushRegistration>): Promise<string> {
  const registration: PushRegistration = { service: 'fcm', token: randomUUID(), language: 'sk', ...overrides };
  await getBody(member.registerPushToken(registration));
  return registration.token;
}

async function listPushes(server: TestServer) {
  await server.alertDispatcher.waitUntilIdle();
  return server.pushSender.messages;
}

/** Every test starts with a registered phone of `worker`. */
const test = serverTest.extend<{ workerToken: string }>({
  workerToken: [async ({ worker }, use) => use(await registerToken(worker)), { auto: true }],
});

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
    await manager.sendMessage(createMessageInput(await createTestProject(manager)));

    expect(await listPushes(server)).toEqual([]);
  });

  test('skip a deactivated member', async ({ server, manager, worker, projectId }) => {
    await updateMemberRow(server, worker.uid, { active: false });

    await manager.sendMessage(createMessageInput(projectId));

    expect(await listPushes(server)).toEqual([]);
  });

  test('skip another company', async ({ server, worker, otherCompany, projectId }) => {
    await registerToken(otherCompany.owner);

    await worker.sendMessage(createMessageInput(projectId));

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

    await manager.updateTask({ ...task, title: 'Zakryť veniec' });

    expect(await listPushes(server)).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('sends one push for a retried command', async ({ server, manager, projectId }) => {
    const input = createMessageInput(projectId);
    const options = { headers: { [IDEMPOTENCY_KEY_HEADER]: randomUUID() } };

    await getBody(manager.sendMessage(input, options));
    await getBody(manager.sendMessage(input, options));

    expect(await listPushes(server)).toHaveLength(1);
  });

  test('sends the pushes of a retried batch once, in order', async ({ server, manager, projectId }) => {
    const entries = ['1', '2'].map((text) => ({
      idempotencyKey: randomUUID(),
      recordedAt: server.clock.getNow(),
      name: 'sendMessage',
      input: createMessageInput(projectId, { text }),
    }));

    await manager.runBatch({ entries });
    await manager.runBatch({ entries });

    expect(await listPushes(server)).toMatchObject([{ body: 'Peter Hudák: 1' }, { body: 'Peter Hudák: 2' }]);
  });

  test('commits further writes while the push service does not answer', async ({
    server,
    manager,
    worker,
    projectId,
  }) => {
    let releasePush = (): void => undefined;
    const outcome = new Promise<'sent'>((resolve) => (releasePush = () => resolve('sent')));
    server.pushSender.respond = () => outcome;
    await manager.sendMessage(createMessageInput(projectId));

    const response = await worker.sendMessage(createMessageInput(projectId));
    releasePush();

    expect(response.status).toBe(200);
  });

  test('reports a failed push without failing the write', async ({ server, manager, projectId }) => {
    server.pushSender.respond = () => Promise.reject(new Error('unavailable'));

    const response = await manager.sendMessage(createMessageInput(projectId));
    await server.alertDispatcher.waitUntilIdle();

    expect(response.status).toBe(200);
    expect(server.errorReporter.reports).toMatchObject([{ operation: 'sendPush' }]);
  });
});

describe('a push token', () => {
  test.for(['deleteSession', 'deletePushToken'] as const)(
    'is removed by %s',
    async (operationName, { server, manager, worker, projectId }) => {
      await worker[operationName]({});

      await manager.sendMessage(createMessageInput(projectId));

      expect(await listPushes(server)).toEqual([]);
    },
  );

  test('leaves its session when someone else registers it', async ({
    server,
    manager,
    otherCompany,
    projectId,
    workerToken,
  }) => {
    await registerToken(otherCompany.worker, { token: workerToken });

    await manager.sendMessage(createMessageInput(projectId));

    expect(await listPushes(server)).toEqual([]);
  });

  test('is removed when the service reports it invalid', async ({ server, manager, projectId }) => {
    server.pushSender.respond = () => Promise.resolve('invalid_token');
    await manager.sendMessage(createMessageInput(projectId));
    await server.alertDispatcher.waitUntilIdle();

    await manager.sendMessage(createMessageInput(projectId));

    expect(await listPushes(server)).toHaveLength(1);
  });

  test('must not contain a path separator', async ({ worker }) => {
    expect(await worker.registerPushToken({ service: 'apns', token: 'a/b', language: 'sk' })).toMatchObject({
      status: 400,
    });
  });
});
