import { once } from 'node:events';
import { getAttendanceScopeId, getCompanyScopeId, getProjectScopeId } from '@logbook/domain';
import { sql } from 'kysely';
import { afterEach, expect, vi } from 'vitest';
import { prepareDatabase } from '../../dev/database-administration';
import { connectSocket, openSocket } from '../support/connect-socket';
import { createTestCompany } from '../support/create-test-company';
import { requestCode } from '../support/request-code';
import { test } from '../support/server-test';
import { startTestServer } from '../support/start-test-server';
import { getInstant } from '../support/test-inputs';
import { createTestLogEntry, createTestProject, createTestShift, removeProjectMember } from '../support/test-records';

const POLL_OPTIONS = { timeout: 10_000 };

function createChangeEvent(scopeId: string) {
  return { type: 'scope_changed', scopeId };
}

afterEach(() => {
  vi.useRealTimers();
});

test('delivers a change that another process committed', async ({ secondServer, manager, worker, projectId }) => {
  const { events } = await connectSocket(secondServer.url, manager.session);

  await createTestShift(worker, projectId, getInstant('7:00'));

  await expect
    .poll(() => events, POLL_OPTIONS)
    .toContainEqual(createChangeEvent(getAttendanceScopeId(worker.companyId)));
});

test('sends a worker no event for what they may not see', async ({ manager, worker, projectId, onTestFinished }) => {
  // A server that starts now receives no notification of the fixtures' writes.
  const socketServer = await startTestServer();
  onTestFinished(() => socketServer.close());
  const { events } = await connectSocket(socketServer.url, worker.session);

  await createTestLogEntry(manager, projectId);
  await createTestShift(manager, projectId, getInstant('7:00'));
  await createTestProject(manager);
  const visibleProjectId = await createTestProject(manager, { memberUids: [worker.uid] });

  await expect
    .poll(() => events, POLL_OPTIONS)
    .toEqual([{ type: 'ready' }, createChangeEvent(getProjectScopeId(visibleProjectId))]);
});

test('makes a worker sync when they are removed from a project', async ({ server, manager, worker, projectId }) => {
  const { events } = await connectSocket(server.url, worker.session);

  await removeProjectMember(manager, projectId, worker.uid);

  await expect.poll(() => events, POLL_OPTIONS).toContainEqual(createChangeEvent(getCompanyScopeId(worker.companyId)));
});

test.for(['{"token":"unknown"}', '{"token":7}', 'null', 'not JSON'])(
  'closes a socket whose first message is %s',
  async (message, { server }) => {
    const { socket, closeCode } = await openSocket(server.url);

    socket.send(message);

    expect(await closeCode).toBe(1008);
  },
);

test('closes a socket that sends no token within 10 s', async ({ server }) => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const { closeCode } = await openSocket(server.url);

  vi.advanceTimersByTime(10_000);

  expect(await closeCode).toBe(1008);
});

test('terminates a socket that does not answer a ping', async ({ server }) => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const { socket, closeCode } = await openSocket(server.url, { autoPong: false });

  vi.advanceTimersByTime(30_000);
  await once(socket, 'ping');
  vi.advanceTimersByTime(30_000);

  expect(await closeCode).toBe(1006);
});

test('closes a socket when its session signs out through another process', async ({ secondServer, worker }) => {
  const { closeCode } = await connectSocket(secondServer.url, worker.session);

  await worker.deleteSession({});

  expect(await closeCode).toBe(1008);
});

test("closes a socket when the account's password is reset", async ({ server, anonymous, worker }) => {
  const { email } = worker.session.account;
  const code = await requestCode(server, email, 'password_reset');
  const { closeCode } = await connectSocket(server.url, worker.session);

  await anonymous.resetPassword({ email, code, password: 'new-password' });

  expect(await closeCode).toBe(1008);
});

test('makes phones reconnect and delivers events again after losing all connections', async ({
  unusedDatabaseUrl,
  onTestFinished,
}) => {
  const database = await prepareDatabase(unusedDatabaseUrl, 1);
  const server = await startTestServer({ databaseUrl: unusedDatabaseUrl });
  onTestFinished(() => server.close());
  const { manager } = await createTestCompany(server);
  const { closeCode } = await connectSocket(server.url, manager.session);

  await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
  `.execute(database);
  await database.destroy();

  expect(await closeCode).toBe(1012);
  const { events } = await connectSocket(server.url, manager.session);
  const projectId = await createTestProject(manager);
  await expect.poll(() => events, POLL_OPTIONS).toContainEqual(createChangeEvent(getProjectScopeId(projectId)));
});
