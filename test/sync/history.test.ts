import { expect, onTestFinished } from 'vitest';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { createTestLogEntry, createTestProject } from '../../apps/server/test/support/test-records';
import { withholdResponse } from './support/interceptors';
import { checkInAt } from './support/phone-actions';
import { test as syncTest } from './support/sync-test';
import { TestPhone } from './support/test-phone';

interface Fixtures {
  /** A first sync that has stored the first page of each scope, and waits for a page of the history. */
  download: { phone: TestPhone; releasePage: () => void };
}

const test = syncTest.extend<Fixtures>({
  download: async ({ server, manager, worker, projectId }, use) => {
    await createTestLogEntry(manager, projectId);
    const phone = new TestPhone(server);
    const heldPage = phone.proxy.holdNextResponse('getSyncPage');
    await phone.signIn(worker.session);
    const releasePage = await heldPage;

    await use({ phone, releasePage });

    releasePage();
    await phone.stopApp();
    phone.services.dispose();
  },
});

test('stores the projects before any page request is answered', async ({ server, worker, projectId }) => {
  const phone = new TestPhone(server);
  phone.proxy.interceptRequests('getSyncPage', withholdResponse);
  onTestFinished(() => phone.stopApp().finally(phone.services.dispose));

  await phone.signIn(worker.session);

  await expect.poll(() => phone.listRecords('project')).toMatchObject([{ id: projectId }]);
});

test('sends a check-in while a page of the history is still downloading', async ({ download, manager, projectId }) => {
  await checkInAt(download.phone, projectId, '7:00');

  await expect.poll(() => pullEntities(manager, 'shift')).toMatchObject([{ status: 'open' }]);
});

test('sends a check-in that was queued before the history began', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  await createTestProject(manager);
  const heldResetPage = phone.proxy.holdNextResponse('getSyncPage');
  phone.proxy.interceptRequests('getSyncPage', withholdResponse);
  void phone.runtime.sync.requestSync();
  const releaseResetPage = await heldResetPage;

  await checkInAt(phone, projectId, '7:00');
  releaseResetPage();

  await expect.poll(() => pullEntities(manager, 'shift')).toMatchObject([{ status: 'open' }]);
});

test('keeps a check-in that was accepted during the download', async ({ download, projectId }) => {
  const { phone, releasePage } = download;
  await checkInAt(phone, projectId, '7:00');
  await expect.poll(() => phone.listOutbox()).toMatchObject([{ status: 'accepted' }]);

  releasePage();
  await expect.poll(() => phone.listOutbox()).toEqual([]);

  expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: false }]);
});

test('reports a partial downloadPercent during the download', ({ download }) => {
  const { downloadPercent } = download.phone.runtime.sync.state.getState();

  expect(downloadPercent).toBeGreaterThan(0);
  expect(downloadPercent).toBeLessThan(100);
});

test('reports a downloadPercent of 100 after the last page', async ({ download }) => {
  download.releasePage();
  await download.phone.runSync();

  expect(download.phone.runtime.sync.state.getState().downloadPercent).toBe(100);
});
