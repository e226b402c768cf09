import { mkdir, rm, writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { listUploads } from '../../apps/mobile/src/sync/uploads';
import { startMailbox } from '../../apps/server/dev/start-mailbox';
import { getBody } from '../../apps/server/test/support/api-client';
import { generateEmail } from '../../apps/server/test/support/create-test-account';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createMessageInput } from '../../apps/server/test/support/test-messages';
import { checkInAt } from '../sync/support/phone-actions';
import { savePhoto } from '../sync/support/photo-actions';
import { test as sharedDatabaseTest } from '../sync/support/sync-test';
import type { TestPhone } from '../sync/support/test-phone';
import { runDuringOutage, terminateConnections } from './support/database-faults';
import { test } from './support/fault-test';

async function attemptUploads({ runtime }: TestPhone) {
  await runtime.uploads.requestUploads();
  return listUploads(runtime.store.database);
}

test('delivers a check-in automatically after a database outage', async ({ server, openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);

  await runDuringOutage(server.databaseUrl, async () => {
    await checkInAt(phone, projectId, '20:00');
    await expect.poll(() => phone.syncStatus).toBe('error');
  });

  await expect.poll(() => pullEntities(worker, 'shift')).toMatchObject([{ status: 'open' }]);
});

test('announces a change after the LISTEN connection was cut', async ({
  server,
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker, { hasSocket: true });
  await expect.poll(() => phone.sockets.isConnected).toBe(true);

  await terminateConnections(server.databaseUrl);
  await getBody(manager.sendMessage(createMessageInput(projectId)));

  await expect.poll(() => phone.listRecords('message')).toHaveLength(1);
});

sharedDatabaseTest(
  'uploads a failed photo automatically once the media directory works',
  async ({ server, openPhone, worker, projectId }) => {
    // A file in place of the directory refuses writes for every user, root included.
    await rm(server.mediaDirectory, { recursive: true });
    await writeFile(server.mediaDirectory, '');
    const phone = await openPhone(worker);
    await savePhoto(phone, projectId);
    await expect.poll(() => attemptUploads(phone)).toMatchObject([{ status: 'failed', creationStatus: null }]);

    await rm(server.mediaDirectory);
    await mkdir(server.mediaDirectory);
    phone.clock.advanceMinutes(5);
    await phone.runSync();

    await expect.poll(() => phone.listRecords('photo')).toMatchObject([{ uploadState: 'done' }]);
  },
);

sharedDatabaseTest('sends mail again after an SMTP outage', async ({ server, anonymous, onTestFinished }) => {
  const input = { email: generateEmail(), purpose: 'registration', language: 'sk' } as const;
  await server.mailbox.close();
  const outageResponse = await anonymous.sendVerificationCode(input);
  const mailbox = await startMailbox(server.clock, server.mailbox.port);
  onTestFinished(() => mailbox.close());

  await getBody(anonymous.sendVerificationCode(input));

  expect(outageResponse).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  expect(mailbox.messages).toMatchObject([{ to: input.email }]);
});
