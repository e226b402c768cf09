import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant, YESTERDAY } from '../support/test-inputs';
import { createTestShift } from '../support/test-records';

const CORRECTION = { inAt: getInstant('7:00'), outAt: getInstant('16:30'), reason: 'Vybitý telefón' };

test('keeps the old and new times, the author, the time and the reason', async ({ manager, worker, projectId }) => {
  const before = { inAt: getInstant('7:10'), outAt: getInstant('12:00') };
  const key = await createTestShift(worker, projectId, before.inAt, before.outAt);

  await getBody(manager.correctShift({ ...key, uid: worker.uid, ...CORRECTION }));

  const { reason, ...after } = CORRECTION;
  const correction = {
    kind: 'corrected',
    byUid: manager.uid,
    at: getInstant('20:00'),
    reason,
    times: { before, after },
  };
  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { ...after, status: 'corrected', workedMin: 540, corrections: [correction] },
  ]);
});

test.for([
  { name: 'has a blank reason', changes: { reason: ' ' }, code: 'invalid_input' },
  { name: 'ends before it starts', changes: { outAt: getInstant('6:59') }, code: 'shift_ends_before_start' },
  { name: 'lies in the future', changes: { outAt: getInstant('20:06') }, code: 'shift_in_future' },
  { name: 'overlaps another shift', changes: { outAt: getInstant('17:01') }, code: 'shift_overlap' },
  { name: 'moves to another day', changes: { inAt: getInstant('23:00', YESTERDAY) }, code: 'invalid_input' },
])('refuses a correction that $name', async ({ changes, code }, { manager, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('12:00'));
  await createTestShift(worker, projectId, getInstant('17:00'), getInstant('18:00'));

  const response = await manager.correctShift({ ...key, uid: worker.uid, ...CORRECTION, ...changes });

  expect(response.body).toMatchObject({ code });
});

test('forbids a worker to correct their own shift', async ({ worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'));

  expect(await worker.correctShift({ ...key, uid: worker.uid, ...CORRECTION })).toMatchObject({ status: 403 });
});

test('keeps a check-out that synced before a correction of the check-in', async ({ manager, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('8:00'), getInstant('12:00'));

  await getBody(manager.correctShift({ ...key, uid: worker.uid, ...CORRECTION, outAt: null }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ outAt: getInstant('12:00'), workedMin: 300 }]);
});

test('counts a confirmed shift of 18 h also after a later recalculation', async ({ manager, worker, projectId }) => {
  const outAt = getInstant('1:00');
  const key = await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY), outAt);
  await getBody(manager.confirmShift({ ...key, uid: worker.uid, outAt }));

  await createTestShift(worker, projectId, getInstant('0:30'), getInstant('9:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { flags: [], workedMin: 1050, corrections: [{ kind: 'confirmed' }] },
    { flags: ['overlap'], workedMin: 0 },
  ]);
});

test('does not confirm a check-out that the manager has not seen', async ({ manager, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY), getInstant('1:00'));

  await getBody(manager.confirmShift({ ...key, uid: worker.uid, outAt: null }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags: ['too_long'], workedMin: 0 }]);
});

test('refuses to confirm a shift of over 24 h', async ({ manager, worker, projectId }) => {
  const outAt = getInstant('7:01');
  const key = await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY), outAt);

  const response = await manager.confirmShift({ ...key, uid: worker.uid, outAt });

  expect(response.body).toMatchObject({ code: 'shift_too_long' });
});

test("recalculates the day's overtime without a discarded shift", async ({ manager, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('12:00'));
  await createTestShift(worker, projectId, getInstant('12:30'), getInstant('17:30'));

  await getBody(manager.discardShift({ ...key, uid: worker.uid, reason: 'Omyl' }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { status: 'discarded', workedMin: 0, corrections: [{ kind: 'discarded', reason: 'Omyl' }] },
    { workedMin: 300, overtimeMin: 0 },
  ]);
});
