import { expect } from 'vitest';
import { loadSessionManager, SESSION_KEY } from '../../apps/mobile/src/features/auth/session-manager';
import { deleteAccount } from '../../apps/mobile/src/features/profile/profile-actions';
import { TEST_PASSWORD } from '../../apps/server/test/support/create-test-account';
import { checkInAt } from './support/phone-actions';
import { test } from './support/sync-test';

test("erases the phone's records and session", async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();

  await deleteAccount(await loadSessionManager(phone.services), phone.runtime, TEST_PASSWORD);

  expect(await phone.listRecords('shift')).toEqual([]);
  expect(await phone.services.keystore.getItem(SESSION_KEY)).toBeNull();
});

test('erases nothing after a wrong password', async ({ openPhone, worker }) => {
  const phone = await openPhone(worker);

  const deletion = deleteAccount(await loadSessionManager(phone.services), phone.runtime, 'wrong-password');

  await expect(deletion).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(await phone.listRecords('company')).toHaveLength(1);
});
