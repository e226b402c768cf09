import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { createMessageInput } from '../support/test-messages';
import { listPushes, registerToken, test } from './support/alert-test';

describe('a push token', () => {
  test.for(['deleteSession', 'deletePushToken'] as const)(
    'is removed by %s',
    async (operationName, { server, manager, worker, projectId }) => {
      await getBody(worker[operationName]({}));

      await getBody(manager.sendMessage(createMessageInput(projectId)));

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

    await getBody(manager.sendMessage(createMessageInput(projectId)));

    expect(await listPushes(server)).toEqual([]);
  });

  test('is removed when the service reports it invalid', async ({ server, manager, projectId }) => {
    server.pushSender.respond = () => Promise.resolve('invalid_token');
    await getBody(manager.sendMessage(createMessageInput(projectId)));
    await server.alertDispatcher.waitUntilIdle();

    await getBody(manager.sendMessage(createMessageInput(projectId)));

    expect(await listPushes(server)).toHaveLength(1);
  });

  test('must not contain a path separator', async ({ worker }) => {
    expect(await worker.registerPushToken({ service: 'apns', token: 'a/b', language: 'sk' })).toMatchObject({
      status: 400,
    });
  });
});
