import { mkdir, watch } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { STAGING_DIRECTORY_NAME } from '../../apps/server/src/adapters/disk-file-storage';
import { type ApiClient, createApiClient } from '../../apps/server/test/support/api-client';
import type { TestServer } from '../../apps/server/test/support/start-test-server';
import { terminateConnections } from './support/database-faults';
import { test } from './support/fault-test';
import { startServerProcess } from './support/start-server-process';
import { WriteLoad } from './support/write-load';

const INTERRUPTION_COUNT = 20;
const FILE_EVENT_TIMEOUT_MS = 60_000;

/** Resolves once the server has created, extended or renamed an incomplete file `eventCount` times. */
async function waitForFileEvents({ mediaDirectory }: TestServer, eventCount: number): Promise<void> {
  const stagingDirectory = path.join(mediaDirectory, STAGING_DIRECTORY_NAME);
  await mkdir(stagingDirectory, { recursive: true });
  const events = watch(stagingDirectory, { signal: AbortSignal.timeout(FILE_EVENT_TIMEOUT_MS) });
  for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) await events.next();
  await events.return?.();
}

/** Interrupts `load` repeatedly, each time at a later point of an upload. */
async function interruptWrites(
  server: TestServer,
  load: WriteLoad,
  startRound: () => Promise<{ client: ApiClient; injectFault: () => Promise<void> }>,
): Promise<void> {
  for (let roundIndex = 0; roundIndex < INTERRUPTION_COUNT; roundIndex += 1) {
    const { client, injectFault } = await startRound();
    const controller = new AbortController();
    const fault = waitForFileEvents(server, 1 + 2 * roundIndex).then(injectFault);
    await Promise.all([load.runWrites(client, controller.signal), fault.finally(() => controller.abort())]);
  }
}

async function assertRecovery(load: WriteLoad): Promise<void> {
  expect(load.interruptedWrites.length).toBeGreaterThanOrEqual(INTERRUPTION_COUNT / 2);
  await load.assertNothingLost();
  await load.repeatInterruptedWrites();
  await load.assertNothingLost();
}

test('loses nothing when the server is killed 20 times during writes and uploads', async ({
  server,
  worker,
  projectId,
}) => {
  const load = new WriteLoad(worker, projectId);

  await interruptWrites(server, load, async () => {
    const { url, killProcess } = await startServerProcess(server);
    return { client: createApiClient(url, worker.session), injectFault: killProcess };
  });

  await assertRecovery(load);
});

test('loses nothing when its database connections are cut 20 times', async ({ server, worker, projectId }) => {
  const load = new WriteLoad(worker, projectId);
  const round = { client: worker, injectFault: () => terminateConnections(server.databaseUrl) };

  await interruptWrites(server, load, () => Promise.resolve(round));

  await assertRecovery(load);
});
