import { describe, expect, vi } from 'vitest';
import { createTestLogEntry } from '../../apps/server/test/support/test-records';
import { dropResponse } from './support/interceptors';
import { checkInAt } from './support/phone-actions';
import { test as syncTest } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

const test = syncTest.extend<{ connectedPhone: TestPhone }>({
  connectedPhone: async ({ openPhone, owner }, use) => {
    const phone = await openPhone(owner, { hasSocket: true });
    await expect.poll(() => phone.sockets.isConnected).toBe(true);
    await phone.runSync();
    await use(phone);
  },
});

async function listEntryTexts(phone: TestPhone): Promise<string[]> {
  return (await phone.listRecords('logEntry')).map((entry) => entry.formalText).sort();
}

test('makes one request when nothing is new', async ({ openPhone, manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  const phone = await openPhone(manager);
  phone.proxy.requestNames = [];

  await phone.runSync();

  expect(phone.proxy.requestNames).toEqual(['listScopes']);
});

test('pulls only the scope that changed', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  await createTestLogEntry(manager, projectId);
  phone.proxy.requestNames = [];

  await phone.runSync();

  expect(phone.proxy.requestNames).toEqual(['listScopes', 'getSyncPage']);
});

test('keeps showing an accepted write when the pull after it fails', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.proxy.interceptRequests('getSyncPage', dropResponse);

  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();

  expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: false }]);
});

describe('the socket', () => {
  test("starts a pull of a colleague's change", async ({ connectedPhone: phone, manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { formalText: '11' });

    await expect.poll(() => listEntryTexts(phone)).toEqual(['11']);
  });

  test('pulls the changes made while it was down, then a live one, once each', async ({
    connectedPhone: phone,
    manager,
    projectId,
  }) => {
    phone.sockets.blockSockets();
    await createTestLogEntry(manager, projectId, { formalText: '11' });
    await createTestLogEntry(manager, projectId, { formalText: '12' });

    phone.sockets.allowSockets();
    await expect.poll(() => listEntryTexts(phone)).toEqual(['11', '12']);
    await createTestLogEntry(manager, projectId, { formalText: '13' });

    await expect.poll(() => listEntryTexts(phone)).toEqual(['11', '12', '13']);
  });

  test('closes in the background', ({ connectedPhone: phone }) => {
    phone.services.updateSettings({ isInForeground: false });

    expect(phone.sockets.isConnected).toBe(false);
  });

  test('reopens at the first attempt when the signal returns', async ({ connectedPhone: phone }) => {
    phone.setAirplaneMode(true);
    const openSocket = vi.spyOn(phone.sockets, 'openSocket');

    phone.setAirplaneMode(false);

    await expect.poll(() => phone.sockets.isConnected).toBe(true);
    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  test('reopens in the foreground', async ({ connectedPhone: phone }) => {
    phone.services.updateSettings({ isInForeground: false });

    phone.services.updateSettings({ isInForeground: true });

    await expect.poll(() => phone.sockets.isConnected).toBe(true);
  });
});

test('pulls on returning to the foreground, without a socket', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  phone.services.updateSettings({ isInForeground: false });
  await createTestLogEntry(manager, projectId, { formalText: '11' });

  phone.services.updateSettings({ isInForeground: true });

  await expect.poll(() => listEntryTexts(phone)).toEqual(['11']);
});
