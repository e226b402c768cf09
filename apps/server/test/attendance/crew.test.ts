import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import type { TestMember } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { closeProjectRow, createTestShift } from '../support/test-records';

const inAt = getInstant('7:00');
const outAt = getInstant('16:30');

function createMemberInput({ companyId }: TestMember, uid: string = randomUUID()) {
  return { companyId, uid, displayName: ' Štefan Lakatoš ', trade: 'Murár' };
}

function createAdditionInput(projectId: string, { uid }: TestMember) {
  return { projectId, id: randomUUID(), uid, inAt, outAt, reason: 'Bez telefónu' };
}

test('creates a worker without an account', async ({ manager }) => {
  const input = createMemberInput(manager);

  await getBody(manager.createMember(input));

  expect(await pullEntities(manager, 'member')).toContainEqual(
    expect.objectContaining({
      uid: input.uid,
      displayName: 'Štefan Lakatoš',
      trade: 'Murár',
      role: 'worker',
      hasAccount: false,
    }),
  );
});

test('records who entered a crew shift, which has no position', async ({ owner, manager, worker, projectId }) => {
  const key = { projectId, id: randomUUID(), uid: worker.uid };

  await getBody(manager.checkInMember({ ...key, inAt }));
  await getBody(owner.checkOutMember({ ...key, outAt }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { inEnteredBy: manager.uid, outEnteredBy: owner.uid, inOnSite: false, outOnSite: null, workedMin: 540 },
  ]);
});

test("flags a crew check-in that overlaps the worker's own", async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('6:55'));

  await getBody(manager.checkInMember({ projectId, id: randomUUID(), uid: worker.uid, inAt }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags: [] }, { flags: ['overlap'] }]);
});

test('adds a missing shift with its reason', async ({ manager, worker, projectId }) => {
  await getBody(manager.addShift(createAdditionInput(projectId, worker)));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { workedMin: 540, inEnteredBy: manager.uid, corrections: [{ kind: 'added', reason: 'Bez telefónu' }] },
  ]);
});

test('refuses to add a shift that overlaps another', async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('16:00'), getInstant('18:00'));

  const response = await manager.addShift(createAdditionInput(projectId, worker));

  expect(response).toMatchObject({ status: 409, body: { code: 'shift_overlap' } });
});

test('adds a shift that started before its project closed', async ({ server, manager, worker, projectId }) => {
  await closeProjectRow(server, projectId, getInstant('17:00'));

  expect(await manager.addShift(createAdditionInput(projectId, worker))).toMatchObject({ status: 200 });
});
