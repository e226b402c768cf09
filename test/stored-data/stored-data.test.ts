import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { assert, expect } from 'vitest';
import { savePhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-actions';
import { listPhotoDrafts } from '../../apps/mobile/src/features/photos/drafts/photo-draft-table';
import { FakeSqliteDriver } from '../../apps/mobile/test/setup/fake-sqlite-driver';
import { createDatabase, prepareDatabase } from '../../apps/server/dev/database-administration';
import { connectDatabase } from '../../apps/server/src/database/connection';
import { createApiClient } from '../../apps/server/test/support/api-client';
import { TEST_PASSWORD } from '../../apps/server/test/support/create-test-account';
import { FakeClock } from '../../apps/server/test/support/fake-clock';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { startTestServer, type TestServer } from '../../apps/server/test/support/start-test-server';
import { assertPhoneConverged } from '../faults/support/assert-phone-converged';
import { confirmUnchangedDraft } from '../sync/support/phone-actions';
import { test as syncTest } from '../sync/support/sync-test';
import { TestPhone } from '../sync/support/test-phone';
import { countRecords, FIXTURE_PATHS, type FixtureManifest } from './fixture-files';

const manifest = JSON.parse(await readFile(FIXTURE_PATHS.manifest, 'utf8')) as FixtureManifest;
const { session } = manifest;
const { companyId, uid } = session.membership;

/** `server` runs on the migrated dump. `storedPhone` has opened the stored database and is offline. */
const test = syncTest.extend<{ server: TestServer; storedPhone: TestPhone }>({
  server: async ({ unusedDatabaseUrl: databaseUrl }, use) => {
    await createDatabase(databaseUrl);
    const database = await connectDatabase(databaseUrl, 1);
    await sql.raw(await readFile(FIXTURE_PATHS.serverDump, 'utf8')).execute(database);
    await database.destroy();
    await (await prepareDatabase(databaseUrl, 1)).destroy();

    const server = await startTestServer({ databaseUrl, clock: new FakeClock(manifest.createdAt) });
    await cp(FIXTURE_PATHS.serverMedia, server.mediaDirectory, { recursive: true });
    await use(server);
    await server.close();
  },
  storedPhone: async ({ server }, use) => {
    const phone = new TestPhone(server);
    const sqlite = new FakeSqliteDriver();
    await cp(FIXTURE_PATHS.phoneDatabase, sqlite.getDatabasePath(`member-${uid}.sqlite`));
    phone.services.sqlite = sqlite;
    for (const filePath of manifest.phoneFilePaths) {
      await phone.services.files.writeFile(filePath, await readFile(path.join(FIXTURE_PATHS.phoneFiles, filePath)));
    }

    phone.setAirplaneMode(true);
    await phone.signIn(session);
    await use(phone);
    await phone.stopApp();
    sqlite.deleteDatabases();
  },
});

async function sendQueuedWork(phone: TestPhone): Promise<void> {
  await phone.reconnectAndSync();
  await phone.runtime.uploads.requestUploads();
  await phone.runSync();
}

/** Returns the distinct statuses with which `server` answers the downloads of all photos. */
async function fetchPhotoStatuses(server: TestServer): Promise<Set<number>> {
  const owner = createApiClient(server.url, session);
  const photos = await pullEntities(owner, 'photo');
  const responses = await Promise.all(
    photos.map(({ projectId, id }) => owner.downloadPhoto({ companyId, projectId, id })),
  );
  return new Set(responses.map(({ status }) => status));
}

test('the server accepts the stored password', async ({ anonymous }) => {
  const response = await anonymous.createSession({ email: session.account.email, password: TEST_PASSWORD });

  expect(response).toMatchObject({ status: 200, body: { membership: { companyId, uid } } });
});

test('the server serves every stored record and photo', async ({ server, openPhone }) => {
  const phone = await openPhone({ session });

  expect(await countRecords(phone)).toEqual(manifest.recordCounts);
  expect(await fetchPhotoStatuses(server)).toEqual(new Set([200]));
});

test('the phone delivers its stored outbox and uploads', async ({ server, storedPhone }) => {
  const storedOutbox = await storedPhone.listOutbox();

  await sendQueuedWork(storedPhone);

  expect(storedOutbox).toMatchObject(manifest.pendingCommands.map((name) => ({ name, status: 'pending' })));
  expect(await storedPhone.listOutbox()).toEqual([]);
  expect(await fetchPhotoStatuses(server)).toEqual(new Set([200]));
  await assertPhoneConverged(server, storedPhone, { session });
});

test('the phone saves its stored drafts', async ({ server, storedPhone }) => {
  const [draft] = await storedPhone.listDrafts();
  assert(draft, 'the fixture has no log draft');
  const photoIds = (await listPhotoDrafts(storedPhone.runtime.store.database)).map(({ id }) => id);

  await confirmUnchangedDraft(storedPhone, draft.id);
  await savePhotoDrafts(storedPhone.runtime, photoIds);
  await sendQueuedWork(storedPhone);

  const owner = createApiClient(server.url, session);
  expect(await pullEntities(owner, 'logEntry')).toContainEqual(
    expect.objectContaining({ id: draft.id, formalText: 'Betonáž základov.' }),
  );
  expect(await pullEntities(owner, 'photo')).toContainEqual(
    expect.objectContaining({ id: photoIds[0], uploadState: 'done' }),
  );
});
