import { sql } from 'kysely';
import { expect } from 'vitest';
import { getErrorTextKey } from '../../apps/mobile/src/data/error-text';
import { createTypedDraft } from '../../apps/mobile/src/features/log/drafts/draft-actions';
import { upsertDraft } from '../../apps/mobile/src/features/log/drafts/draft-table';
import { createDraft } from '../../apps/mobile/src/features/log/drafts/log-draft';
import { getBody } from '../../apps/server/test/support/api-client';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createLogEntryInput, TODAY } from '../../apps/server/test/support/test-inputs';
import { checkInAt, checkOutAt, confirmUnchangedDraft } from '../sync/support/phone-actions';
import { savePhoto } from '../sync/support/photo-actions';
import { test as syncTest } from '../sync/support/sync-test';
import type { TestPhone } from '../sync/support/test-phone';

interface Fixtures {
  /** While `isFull` is set, every commit of `phone` fails with SQLite's error for a full disk. */
  storage: { isFull: boolean };
  phone: TestPhone;
}

const test = syncTest.extend<Fixtures>({
  phone: async ({ openPhone, manager, projectId: _projectId }, use) => use(await openPhone(manager)),
  storage: async ({ phone }, use) => {
    const storage = { isFull: false };
    const { sqlite } = phone.services;
    const openDatabase = sqlite.openDatabase.bind(sqlite);
    sqlite.openDatabase = async (fileName) => {
      const connection = await openDatabase(fileName);
      return {
        ...connection,
        executeSql: (statement, parameters) =>
          storage.isFull && statement === 'COMMIT'
            ? Promise.reject(new Error('database or disk is full'))
            : connection.executeSql(statement, parameters),
      };
    };
    await phone.restartApp();
    await phone.runSync();
    await use(storage);
  },
});

function typeDraft({ runtime }: TestPhone, projectId: string): Promise<string> {
  return createTypedDraft(runtime, { projectId, day: TODAY, typedText: 'Betonáž.', shouldFormat: false });
}

test.for([
  { name: 'a check-in', runAction: (phone: TestPhone, projectId: string) => checkInAt(phone, projectId, '7:00') },
  { name: 'a draft', runAction: typeDraft },
  { name: 'a photo', runAction: savePhoto },
])('explains that the storage is too full for $name', async ({ runAction }, { phone, storage, projectId }) => {
  storage.isFull = true;

  const textKey = await runAction(phone, projectId).catch(getErrorTextKey);

  expect(textKey).toBe('errors.storageFull');
});

test('reports a download that fails with ENOSPC as a full storage', async ({ phone }) => {
  phone.services.files.downloadFile = () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));

  const download = phone.runtime.api.downloadFile({
    url: '/health',
    filePath: 'report.pdf',
    mimeType: 'application/pdf',
  });

  expect(await download.catch(getErrorTextKey)).toBe('errors.storageFull');
});

test("reports a pull that exceeds SQLite's size limit as a full storage", async ({ phone, manager, projectId }) => {
  await sql`PRAGMA max_page_count = 1`.execute(phone.runtime.store.database);
  await getBody(manager.createLogEntry(createLogEntryInput(projectId, { formalText: 'Betonáž. '.repeat(1000) })));

  await phone.runSync();

  expect(phone.syncStatus).toBe('storageFull');
});

test('keeps a draft whose confirmation fails on a full storage', async ({ phone, storage, projectId }) => {
  const draftId = await typeDraft(phone, projectId);
  storage.isFull = true;

  await expect(confirmUnchangedDraft(phone, draftId)).rejects.toThrow('disk is full');

  expect(await phone.listDrafts()).toMatchObject([{ form: { formalText: 'Betonáž.' } }]);
});

test('keeps queued work whose receipts cannot be stored, and commits it once', async ({
  phone,
  storage,
  manager,
  projectId,
}) => {
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await checkOutAt(phone, '16:30');
  storage.isFull = true;
  await phone.reconnectAndSync();
  const outboxWhileFull = await phone.listOutbox();

  storage.isFull = false;
  await phone.runSync();

  expect(outboxWhileFull).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  expect(await phone.listOutbox()).toEqual([]);
  expect(await pullEntities(manager, 'shift')).toMatchObject([{ workedMin: 540 }]);
});

test('starts with a full storage after an interrupted dictation', async ({ phone, storage, projectId }) => {
  const fields = { id: phone.services.createId(), projectId, day: TODAY, createdAt: phone.clock.getNow() };
  await phone.runtime.store.runWrite((write) => upsertDraft(write, createDraft({ ...fields, status: 'recording' })));
  storage.isFull = true;

  await phone.restartApp();

  expect(await phone.listDrafts()).toMatchObject([{ id: fields.id }]);
});
