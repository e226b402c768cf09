import { createServer } from 'node:http';
import { expect } from 'vitest';
import { createFcmPushSender } from '../../src/adapters/fcm-push-sender';
import { test } from '../support/server-test';
import { serveResponse } from './support/serve-response';
import { PUSH_MESSAGE } from './support/test-push';

function formatFcmError(errorCode: string): string {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return JSON.stringify({ error: { details } });
}

async function startFcm(status: number, body: string) {
  const { requests, port } = await serveResponse(createServer(), status, body);
  const sender = createFcmPushSender({
    origin: `http://localhost:${port}`,
    firebaseProjectId: 'dennik',
    fetchAccessToken: () => Promise.resolve('access-token'),
  });
  return { sender, requests };
}

test('posts a notification with its target as flat data', async () => {
  const { sender, requests } = await startFcm(200, '{"name":"projects/dennik/messages/1"}');

  expect(await sender.sendPush(PUSH_MESSAGE)).toBe('sent');
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/projects/dennik/messages:send',
      headers: { authorization: 'Bearer access-token' },
      body: {
        message: {
          token: 'a1b2',
          notification: { title: 'Lipová', body: 'Peter: Betón' },
          data: { kind: 'chat', projectId: 'p1' },
          android: { priority: 'HIGH', ttl: '86400s', notification: { tag: 'chat-p1' } },
        },
      },
    },
  ]);
});

test('reports the token as invalid for UNREGISTERED', async () => {
  const { sender } = await startFcm(404, formatFcmError('UNREGISTERED'));

  expect(await sender.sendPush(PUSH_MESSAGE)).toBe('invalid_token');
});

test.for([
  { status: 403, body: formatFcmError('SENDER_ID_MISMATCH'), code: 'SENDER_ID_MISMATCH' },
  { status: 502, body: '<html>Bad Gateway</html>', code: 'status 502' },
])('throws $code', async ({ status, body, code }) => {
  const { sender } = await startFcm(status, body);

  await expect(sender.sendPush(PUSH_MESSAGE)).rejects.toMatchObject({ code });
});
