import { describe, expect, vi } from 'vitest';
import { updateProfile } from '../../apps/mobile/src/features/profile/profile-actions';
import { updateMemberRow } from '../../apps/server/test/support/create-test-company';
import { getMemberKey, moveToCompany, pullMember } from '../../apps/server/test/support/test-members';
import { checkInAt, getFirstOutboxEntry } from './support/phone-actions';
import { test } from './support/sync-test';

describe('deactivation', () => {
  test("purges the company's records", async ({ server, openPhone, worker }) => {
    const phone = await openPhone(worker);
    await updateMemberRow(server, worker.uid, { active: false });

    await phone.runSync();

    expect(phone.syncStatus).toBe('revoked');
    expect(await phone.listRecords('member')).toEqual([]);
  });

  test('keeps a queued write, which is sent after reactivation', async ({ server, openPhone, worker, projectId }) => {
    const phone = await openPhone(worker);
    await updateMemberRow(server, worker.uid, { active: false });
    await checkInAt(phone, projectId, '7:00');
    await phone.runSync();

    await updateMemberRow(server, worker.uid, { active: true });
    await phone.runSync();

    expect(await phone.listRecords('shift')).toMatchObject([{ status: 'open', isPending: false }]);
  });
});

test('the closed socket of a deactivated member starts the purge', async ({ openPhone, owner, worker }) => {
  const phone = await openPhone(worker, { hasSocket: true });
  await owner.updateCompany({ companyId: owner.companyId, name: 'Kováč a syn' });
  await vi.waitUntil(async () => (await phone.listRecords('company'))[0]?.name === 'Kováč a syn', { timeout: 10_000 });

  await owner.deactivateMember(getMemberKey(worker));

  await expect.poll(() => phone.listRecords('company')).toEqual([]);
});

describe('a phone whose account has joined another company', () => {
  test('pulls nothing of the new company', async ({ openPhone, owner, worker, otherCompany }) => {
    const phone = await openPhone(worker);
    await moveToCompany(owner, worker, otherCompany);

    await phone.runSync();

    expect(phone.runtime.sync.state.getState()).toMatchObject({ status: 'revoked', isMembershipStale: true });
    expect(await phone.listRecords('company')).toEqual([]);
  });

  test.for([
    { name: 'one entry', displayNames: ['Jožo'] },
    { name: 'a batch', displayNames: ['Jožo', 'Jožko'] },
  ])('does not push $name as the new member', async ({ displayNames }, { openPhone, owner, worker, otherCompany }) => {
    const phone = await openPhone(worker);
    phone.setAirplaneMode(true);
    await Promise.all(displayNames.map((displayName) => updateProfile(phone.runtime, { displayName })));
    const { uid } = await moveToCompany(owner, worker, otherCompany);

    await phone.reconnectAndSync();

    expect(await getFirstOutboxEntry(phone)).toMatchObject({ status: 'pending' });
    expect(await pullMember(otherCompany.owner, uid)).toMatchObject({ displayName: 'Jozef Baláž' });
  });
});
