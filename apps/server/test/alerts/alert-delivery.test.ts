import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { createMessageInput } from '../support/test-messages';
import { listPushes, test } from './support/alert-test';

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

  await getBody(manager.runBatch({ entries }));
  await getBody(manager.runBatch({ entries }));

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
