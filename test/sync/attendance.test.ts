import { expect } from 'vitest';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { checkInAt, checkOutAt } from './support/phone-actions';
import { test } from './support/sync-test';

test('calculates an offline shift from 7:00 to 16:30 that syncs at 20:00', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await checkOutAt(phone, '16:30');
  phone.clock.setNow(getInstant('20:00'));

  await phone.reconnectAndSync();

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { breakMin: 30, workedMin: 540, overtimeMin: 60, flags: [] },
  ]);
});

test('shows offline the same shift that the server then stores', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await checkOutAt(phone, '16:30');
  phone.clock.setNow(getInstant('20:00'));
  const [offlineShift] = await phone.listRecords('shift');

  await phone.reconnectAndSync();

  expect(await phone.listRecords('shift')).toEqual([{ ...offlineShift, isPending: false }]);
});

test('keeps and flags a shift whose check-out precedes its check-in, and syncs the next one', async ({
  openPhone,
  worker,
  projectId,
}) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await checkOutAt(phone, '6:00');
  await checkInAt(phone, projectId, '20:00');

  await phone.reconnectAndSync();

  expect(await phone.listRecords('shift')).toMatchObject([
    { status: 'closed', workedMin: 0, flags: ['out_before_in'], isPending: false },
    { status: 'open', isPending: false },
  ]);
});

test('opens one shift for a double-tapped check-in', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);

  await Promise.all([checkInAt(phone, projectId, '7:00'), checkInAt(phone, projectId, '7:00')]);
  await phone.runSync();

  expect(await pullEntities(worker, 'shift')).toHaveLength(1);
});
