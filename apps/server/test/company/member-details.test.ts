import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { test } from '../support/server-test';
import { getMemberKey, pullMember } from '../support/test-members';

describe('updateMember', () => {
  test('stores the trade and the rate', async ({ owner, worker }) => {
    await owner.updateMember({ ...getMemberKey(worker), trade: 'Murár', hourlyRate: 12.55 });

    expect(await pullMember(owner, worker.uid)).toMatchObject({ trade: 'Murár', hourlyRate: 12.55 });
  });

  test.for(['manager', 'worker'] as const)('hides the rate from the %s', async (role, { company, owner, worker }) => {
    await getBody(owner.updateMember({ ...getMemberKey(worker), hourlyRate: 12.55 }));

    expect(await pullMember(company[role], worker.uid)).not.toHaveProperty('hourlyRate');
  });
});

describe('the last sync', () => {
  test('is null before the first one', async ({ owner, worker }) => {
    expect(await getBody(owner.getLastSync(getMemberKey(worker)))).toEqual({ lastSyncedAt: null });
  });

  test('is the time of the latest one', async ({ server, owner, worker }) => {
    await worker.listScopes({});
    server.clock.advanceMinutes(5);

    await worker.listScopes({});

    expect(await getBody(owner.getLastSync(getMemberKey(worker)))).toEqual({
      lastSyncedAt: '2027-01-08T19:05:00.000Z',
    });
  });

  test("changes no colleague's cursor", async ({ owner, worker }) => {
    const scopesBefore = await getBody(owner.listScopes({}));

    await getBody(worker.listScopes({}));

    expect(await getBody(owner.listScopes({}))).toEqual(scopesBefore);
  });
});
