import { describe, expect } from 'vitest';
import { replaceLogo } from '../../apps/mobile/src/features/company/company-actions';
import { updateMember } from '../../apps/mobile/src/features/members/member-actions';
import { buildMember } from '../../apps/mobile/test/support/test-entities';
import { createTestImage } from '../../apps/server/test/support/create-test-image';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getMemberKey, pullMember } from '../../apps/server/test/support/test-members';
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
