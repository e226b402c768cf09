import { describe, expect } from 'vitest';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import {
  dropResponse,
  dropResponsesPeriodically,
  respondAsCaptivePortal,
  respondWithBody,
  respondWithError,
} from './support/interceptors';
import { checkInAt, checkOutAt, syncUntilOutboxIsEmpty, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';

function createTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Záznam ${index + 1}`);
}

test('stores 28 queued writes once when every third response is lost and sync starts twice', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await writeLogEntries(phone, projectId, createTexts(28));
  phone.proxy.interceptRequests('*', dropResponsesPeriodically(3));

  await Promise.all([phone.reconnectAndSync(), phone.runSync()]);
  await syncUntilOutboxIsEmpty(phone);

  expect(await pullEntities(manager, 'logEntry')).toHaveLength(28);
  expect(await phone.listRecords('logEntry')).toHaveLength(28);
});

test('stores 28 writes once when they are made while every third response is lost', async ({
  openPhone,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  phone.proxy.interceptRequests('*', dropResponsesPeriodically(3));

  await writeLogEntries(phone, projectId, createTexts(28));
  await syncUntilOutboxIsEmpty(phone);

  expect(await pullEntities(manager, 'logEntry')).toHaveLength(28);
});

test('sends a backlog of 102 writes as two batches in one sync', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await writeLogEntries(phone, projectId, createTexts(102));

  await phone.reconnectAndSync();

  expect(phone.proxy.requestNames.filter((name) => name === 'runBatch')).toHaveLength(2);
  expect(await pullEntities(manager, 'logEntry')).toHaveLength(102);
});

test('accepts a write that was committed alone and is repeated in a batch', async ({
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('checkIn', dropResponse);
  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();

  await checkOutAt(phone, '16:30');
  await phone.runSync();

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed' }]);
  expect(await phone.listOutbox()).toEqual([]);
});

describe.for([
  { name: 'a Wi-Fi sign-in page with status 200', interceptor: respondAsCaptivePortal },
  { name: 'foreign JSON with status 200', interceptor: respondWithBody('{"isSignedIn":false}') },
  { name: "a proxy's 403 page", interceptor: respondWithBody('Forbidden', { status: 403 }) },
  { name: 'a 408 without an error code', interceptor: respondWithBody('{}', { status: 408 }) },
  { name: 'rate_limited', interceptor: respondWithError('rate_limited') },
])('after $name', ({ interceptor }) => {
  test.for([1, 3])('keeps %i write(s) pending', async (writeCount, { openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('*', interceptor);

    await writeLogEntries(phone, projectId, createTexts(writeCount));
    await phone.runSync();

    expect((await phone.listOutbox()).filter((entry) => entry.status === 'pending')).toHaveLength(writeCount);
  });

  test('keeps the synced records', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('*', interceptor);

    await phone.runSync();

    expect(await phone.listRecords('project')).toMatchObject([{ id: projectId }]);
  });
});

test('retries automatically after a failed attempt', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('checkIn', respondAsCaptivePortal, { count: 1 });

  await checkInAt(phone, projectId, '7:00');

  await expect.poll(() => phone.listRecords('shift')).toMatchObject([{ isPending: false }]);
});

test('shows a pending write after an offline restart', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');

  await phone.restartApp();

  expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: true }]);
});

test('sends the outbox automatically after a restart', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await phone.stopApp();
  phone.setAirplaneMode(false);

  await phone.restartApp();

  await expect.poll(() => phone.listOutbox()).toEqual([]);
  expect(await pullEntities(worker, 'shift')).toHaveLength(1);
});
