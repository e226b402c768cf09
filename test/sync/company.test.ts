import { describe, expect, vi } from 'vitest';
import { loadSessionManager, SESSION_KEY } from '../../apps/mobile/src/features/auth/session-manager';
import { replaceLogo } from '../../apps/mobile/src/features/company/company-actions';
import { updateMember } from '../../apps/mobile/src/features/members/member-actions';
import { deleteAccount, updateProfile } from '../../apps/mobile/src/features/profile/profile-actions';
import { buildMember } from '../../apps/mobile/test/support/test-entities';
import { TEST_PASSWORD } from '../../apps/server/test/support/create-test-account';
import { createTestImage } from '../../apps/server/test/support/create-test-image';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getMemberKey, moveToCompany, pullMember } from '../../apps/server/test/support/test-members';
import { checkInAt, getFirstOutboxEntry } from './support/phone-actions';
import { test } from './support/sync-test';

describe('offline settings', () => {
  test("keep another phone's change of a different field", async ({ openPhone, owner, worker }) => {
    const phone = await openPhone(owner);
    const original = buildMember(getMemberKey(worker));
    phone.setAirplaneMode(true);
    await updateMember(phone.runtime, original, { displayName: 'Jozef Baláž', trade: null, hourlyRate: 12.5 });
    await owner.updateMember({ ...getMemberKey(worker), trade: 'Murár' });

    await phone.reconnectAndSync();

    expect(await pullMember(owner, worker.uid)).toMatchObject({ trade: 'Murár', hourlyRate: 12.5 });
  });

  test('upload a logo after reconnection', async ({ openPhone, owner }) => {
    const phone = await openPhone(owner);
    phone.setAirplaneMode(true);
    await phone.services.files.writeFile('logo.png', await createTestImage(64, 64).png().toBuffer());
    await replaceLogo(phone.runtime, { filePath: 'logo.png', widthPx: 64, heightPx: 64 });

    await phone.reconnectAndSync();
    await phone.runtime.uploads.requestUploads();

    expect(await pullEntities(owner, 'company')).toMatchObject([{ logoUrl: expect.stringMatching(/^\/logos\//) }]);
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

describe('account deletion', () => {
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
});
