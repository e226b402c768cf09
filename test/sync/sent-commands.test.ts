import { expect } from 'vitest';
import { getBody } from '../../apps/server/test/support/api-client';
import { checkInAt, sendMessages, writeLogEntries } from './support/phone-actions';
import { test } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

function listSentCommands(phone: TestPhone) {
  return phone.runtime.store.database.selectFrom('sentCommands').select('name').execute();
}

test('deletes a sent command after 14 days', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  await checkInAt(phone, projectId, '7:00');
  await phone.runSync();

  phone.clock.advanceMinutes(14 * 24 * 60 + 1);
  await sendMessages(phone, projectId, ['nová']);
  await phone.runSync();

  expect(await listSentCommands(phone)).toEqual([{ name: 'sendMessage' }]);
});

test('deletes the sent commands that a demoted member may not read', async ({
  openPhone,
  owner,
  manager,
  projectId,
}) => {
  const phone = await openPhone(manager);
  await checkInAt(phone, projectId, '7:00');
  await writeLogEntries(phone, projectId, ['Betonáž stropu.']);
  await sendMessages(phone, projectId, ['správa']);
  await phone.runSync();

  await getBody(owner.changeMemberRole({ companyId: owner.companyId, uid: manager.uid, role: 'worker' }));
  await phone.runSync();

  expect(await listSentCommands(phone)).toEqual([{ name: 'checkIn' }]);
});
