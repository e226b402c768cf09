import { expect } from 'vitest';
import { createApiClient, getBody } from '../support/api-client';
import { test } from '../support/server-test';
import { createProjectInput } from '../support/test-inputs';
import { detachAccountRow, getMemberKey, pullMember } from '../support/test-members';

test('a promotion applies to the next request', async ({ owner, worker }) => {
  await owner.changeMemberRole({ ...getMemberKey(worker), role: 'manager' });

  expect(await worker.createProject(createProjectInput(worker.companyId))).toMatchObject({ status: 200 });
});

test('the last owner cannot be demoted', async ({ owner }) => {
  expect(await owner.changeMemberRole({ ...getMemberKey(owner), role: 'manager' })).toMatchObject({
    status: 409,
    body: { code: 'last_owner' },
  });
});

test('an owner without an account cannot be the only one', async ({ server, owner, worker }) => {
  await detachAccountRow(server, worker);
  await getBody(owner.changeMemberRole({ ...getMemberKey(worker), role: 'owner' }));

  expect(await owner.changeMemberRole({ ...getMemberKey(owner), role: 'worker' })).toMatchObject({
    status: 409,
    body: { code: 'last_owner' },
  });
});

test('one of two owners who resign concurrently stays', async ({ secondServer, owner, manager }) => {
  await getBody(owner.changeMemberRole({ ...getMemberKey(manager), role: 'owner' }));
  const secondOwner = createApiClient(secondServer.url, manager.session);

  const responses = await Promise.all([
    owner.changeMemberRole({ ...getMemberKey(owner), role: 'worker' }),
    secondOwner.deactivateMember(getMemberKey(manager)),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a transfer makes the successor an owner and the caller a manager', async ({ owner, worker }) => {
  await owner.transferOwnership(getMemberKey(worker));

  expect(await pullMember(worker, worker.uid)).toMatchObject({ role: 'owner' });
  expect(await pullMember(worker, owner.uid)).toMatchObject({ role: 'manager' });
});

test('a transfer needs a successor with an account', async ({ server, owner, worker }) => {
  await detachAccountRow(server, worker);

  expect(await owner.transferOwnership(getMemberKey(worker))).toMatchObject({
    body: { code: 'member_state_changed' },
  });
});

test('a transfer to the caller is rejected', async ({ owner }) => {
  expect(await owner.transferOwnership(getMemberKey(owner))).toMatchObject({ status: 400 });
});
