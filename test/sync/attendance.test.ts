import { DEFAULT_WORK_RULES } from '@logbook/domain';
import { expect } from 'vitest';
import { checkInCrew, checkOutCrew } from '../../apps/mobile/src/features/attendance/crew/crew-actions';
import { correctShift, keepShift } from '../../apps/mobile/src/features/attendance/editor/correction-actions';
import { createMember } from '../../apps/mobile/src/features/members/member-actions';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { createTestShift } from '../../apps/server/test/support/test-records';
import { checkInAt, checkOutAt, getProject } from './support/phone-actions';
import { test } from './support/sync-test';

test('calculates a split day offline exactly as the server will', async ({ openPhone, worker, projectId }) => {
  const phone = await openPhone(worker);
  phone.setAirplaneMode(true);
  await checkInAt(phone, projectId, '7:00');
  await checkOutAt(phone, '12:00');
  await checkInAt(phone, projectId, '12:00');
  await checkOutAt(phone, '16:30');
  const offlineShifts = await phone.listRecords('shift');

  phone.clock.setNow(getInstant('20:00'));
  await phone.reconnectAndSync();

  expect(offlineShifts).toMatchObject([{ breakMin: 30 }, { overtimeMin: 60 }]);
  expect(offlineShifts).toMatchObject(await pullEntities(worker, 'shift'));
});

test('syncs the day of a member who was created offline', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);
  const project = await getProject(phone, projectId);
  phone.setAirplaneMode(true);
  const uid = await createMember(phone.runtime, { displayName: 'Štefan Lakatoš', trade: null });
  await checkInCrew(phone.runtime, [uid], { project, rules: DEFAULT_WORK_RULES, inAt: getInstant('7:00') });
  await checkOutCrew(phone.runtime, [uid], getInstant('16:30'));

  await phone.reconnectAndSync();

  expect(await pullEntities(manager, 'shift')).toMatchObject([{ uid, inEnteredBy: manager.uid, workedMin: 540 }]);
});

test('counts the kept duplicate while still offline', async ({ openPhone, manager, worker, projectId }) => {
  const firstKey = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('12:00'));
  const secondKey = await createTestShift(worker, projectId, getInstant('8:00'), getInstant('12:00'));
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);

  await keepShift(phone.runtime, { ...secondKey, uid: worker.uid }, firstKey.id);

  expect(await phone.listRecords('shift')).toMatchObject([
    { status: 'discarded', workedMin: 0 },
    { flags: [], workedMin: 240 },
  ]);
});

test('closes both of two duplicate check-ins with one check-out', async ({ openPhone, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'));
  await createTestShift(worker, projectId, getInstant('7:05'));
  const phone = await openPhone(worker);

  await checkOutAt(phone, '20:00');

  expect(await phone.listRecords('shift')).toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
});

test('rolls back an offline correction that overlaps a shift synced meanwhile', async ({
  openPhone,
  manager,
  worker,
  projectId,
}) => {
  const { id } = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('12:00'));
  const phone = await openPhone(manager);
  phone.setAirplaneMode(true);
  await correctShift(phone.runtime, id, { inAt: getInstant('7:00'), outAt: getInstant('15:00'), reason: 'Omyl' });
  await createTestShift(worker, projectId, getInstant('13:00'), getInstant('14:00'));

  await phone.reconnectAndSync();

  expect(await phone.listOutbox()).toMatchObject([{ status: 'rejected', errorCode: 'shift_overlap' }]);
  expect(await phone.listRecords('shift')).toMatchObject([{ workedMin: 300, corrections: [] }, { workedMin: 60 }]);
});
