import type { ShiftKey } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import type { TestCompany } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant } from '../support/test-inputs';
import { closeTestShift, createTestShift } from '../support/test-records';

function keepShift({ manager, worker }: TestCompany, keptKey: ShiftKey, duplicateKey: ShiftKey) {
  return manager.keepShift({ ...keptKey, uid: worker.uid, duplicateId: duplicateKey.id });
}

test('counts the kept shift and retains the duplicate, also after a later recalculation', async ({
  company,
  worker,
  projectId,
}) => {
  const firstKey = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('12:00'));
  const secondKey = await createTestShift(worker, projectId, getInstant('6:50'), getInstant('12:00'));
  await getBody(keepShift(company, secondKey, firstKey));

  await createTestShift(worker, projectId, getInstant('14:00'), getInstant('15:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { id: firstKey.id, status: 'discarded', workedMin: 0, corrections: [{ kind: 'duplicate' }] },
    { id: secondKey.id, flags: [], workedMin: 310 },
    { flags: [], workedMin: 60 },
  ]);
});

test('refuses to keep a shift that another manager has discarded', async ({ company, worker, projectId }) => {
  const firstKey = await createTestShift(worker, projectId, getInstant('7:00'));
  const secondKey = await createTestShift(worker, projectId, getInstant('7:05'));
  await getBody(keepShift(company, secondKey, firstKey));

  const response = await keepShift(company, firstKey, secondKey);

  expect(response).toMatchObject({ status: 409, body: { code: 'shift_discarded' } });
});

test('discards nothing when a late check-out has removed the overlap', async ({ company, worker, projectId }) => {
  const firstKey = await createTestShift(worker, projectId, getInstant('7:00'));
  const secondKey = await createTestShift(worker, projectId, getInstant('13:00'));
  await closeTestShift(worker, firstKey, getInstant('12:00'));

  await getBody(keepShift(company, secondKey, firstKey));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ workedMin: 300 }, { status: 'open' }]);
});

test('applies the check-out of a discarded duplicate to the kept shift', async ({ company, worker, projectId }) => {
  const firstKey = await createTestShift(worker, projectId, getInstant('7:00'));
  const secondKey = await createTestShift(worker, projectId, getInstant('7:05'));
  await getBody(keepShift(company, firstKey, secondKey));

  await closeTestShift(worker, secondKey, getInstant('15:30'));

  expect(await pullEntities(worker, 'shift')).toContainEqual(
    expect.objectContaining({ id: firstKey.id, workedMin: 480 }),
  );
});
