import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { getBody } from '../support/api-client';
import { openSocket, type TestSocket } from '../support/connect-socket';
import { startTestServer } from '../support/start-test-server';
import { SOCKET_MATRIX } from './permission-matrix';
import { test } from './support/access-test';
import { createCallerTokens } from './support/create-callers';
import { createValidRequest } from './support/create-valid-input';
import { sendOperation } from './support/send-operation';

const CHANGE_NAMES = Object.keys(SOCKET_MATRIX) as (keyof typeof SOCKET_MATRIX)[];

async function authenticateSocket(serverUrl: string, token: string | undefined): Promise<TestSocket> {
  const testSocket = await openSocket(serverUrl);
  testSocket.socket.send(JSON.stringify({ token }));
  await Promise.race([once(testSocket.socket, 'message'), testSocket.closeCode]);
  return testSocket;
}

async function describeOutcome({ socket, events, closeCode }: TestSocket): Promise<string> {
  if (events.length === 0) return (await closeCode) === 1008 ? 'closed' : 'failed';

  // The pong follows every event that the server has already sent.
  socket.ping();
  await once(socket, 'pong');
  const changeEvents = events.filter((event) => event.type !== 'ready');
  return changeEvents.map((event) => event.type).join() || 'none';
}

test.for(CHANGE_NAMES)('the events of %s follow its row', async (name, { server, site, onTestFinished }) => {
  const request = await createValidRequest(site, name);
  const tokens = await createCallerTokens(site);
  // This server starts after the arrangement, so it receives none of its notifications.
  const socketServer = await startTestServer();
  onTestFinished(() => socketServer.close());
  const sockets = await Promise.all(tokens.map((token) => authenticateSocket(socketServer.url, token)));

  await getBody(sendOperation(server, request));
  await vi.waitUntil(() => sockets.some(({ events }) => events.length > 1), { timeout: 10_000, interval: 5 });

  expect(await Promise.all(sockets.map(describeOutcome))).toEqual(SOCKET_MATRIX[name]);
});
