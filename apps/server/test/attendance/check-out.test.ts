import { expect } from 'vitest';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { getInstant, OFF_SITE_FIX, ON_SITE_FIX, YESTERDAY } from '../support/test-inputs';
import {
  closeProjectRow,
  closeTestShift,
  createRecordedAtOptions,
  createTestProject,
  createTestShift,
  removeProjectMember,
} from '../support/test-records';

test('calculates break 30, worked 540 and overtime 60 for 7:00 to 16:30 synced at 20:00', async ({
  worker,
  projectId,
}) => {
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('16:30'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { status: 'closed', outAt: '2027-01-08T15:30:00.000Z', breakMin: 30, workedMin: 540, overtimeMin: 60, flags: [] },
  ]);
});

test('stores when it received the check-in and the check-out', async ({ server, worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'));
  server.clock.advanceMinutes(5);

  await closeTestShift(worker, key, getInstant('16:30'));

  const rows = await server.database.selectFrom('shifts').selectAll().where('id', '=', key.id).execute();
  expect(rows).toMatchObject([{ inReceivedAt: '2027-01-08T19:00:00.000Z', outReceivedAt: '2027-01-08T19:05:00.000Z' }]);
});

test('recalculates the earlier shift of a day on two sites', async ({ manager, projectId }) => {
  await createTestShift(manager, projectId, getInstant('7:00'), getInstant('12:00'));

  await createTestShift(manager, await createTestProject(manager), getInstant('12:00'), getInstant('16:30'));

  expect(await pullEntities(manager, 'shift')).toMatchObject([
    { breakMin: 30, workedMin: 270, overtimeMin: 0, flags: [] },
    { breakMin: 0, workedMin: 270, overtimeMin: 60, flags: [] },
  ]);
});

test("keeps a day's rules after the company's settings change", async ({ server, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY), getInstant('12:00', YESTERDAY));
  await server.database
    .updateTable('companies')
    .set({ standardDayMinutes: 420 })
    .where('id', '=', worker.companyId)
    .execute();

  await createTestShift(worker, projectId, getInstant('12:30', YESTERDAY), getInstant('15:30', YESTERDAY));
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { overtimeMin: 0 },
    { overtimeMin: 0 },
    { overtimeMin: 60 },
  ]);
});

test.for([
  { outTime: '6:00', flags: ['out_before_in'], workedMin: 0 },
  { outTime: '7:00', flags: [], workedMin: 0 },
  { outTime: '23:00', flags: [], workedMin: 930 },
  { outTime: '23:01', flags: ['too_long'], workedMin: 0 },
])(
  'stores 7:00 to $outTime with flags $flags and $workedMin minutes',
  async ({ outTime, flags, workedMin }, { worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY), getInstant(outTime, YESTERDAY));

    expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed', flags, workedMin }]);
  },
);

test('flags a check-out time that the worker states more than 16 h after checking in', async ({
  worker,
  projectId,
}) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00', YESTERDAY));

  await worker.checkOut(
    { ...key, outAt: getInstant('15:30', YESTERDAY), fix: null },
    createRecordedAtOptions(getInstant('6:55')),
  );

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ status: 'closed', flags: ['too_long'], workedMin: 0 }]);
});

test('flags a check-out that lies in the future', async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('14:00'), getInstant('22:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags: ['clock_skew'] }]);
});

test.for([
  { name: '2 km away', fix: OFF_SITE_FIX, expected: { outOnSite: false, outDistanceM: 2000 } },
  { name: 'without a fix', fix: null, expected: { outOnSite: null, outDistanceM: null } },
  { name: 'with a mocked fix', fix: { ...ON_SITE_FIX, isMocked: true }, expected: { flags: ['mocked_location'] } },
])('counts and marks a check-out $name', async ({ fix, expected }, { worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'));

  await worker.checkOut({ ...key, outAt: getInstant('15:30'), fix });

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ ...expected, workedMin: 480 }]);
});

test('accepts a check-out after the worker was removed and the project closed', async ({
  server,
  manager,
  worker,
  projectId,
}) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'));
  await removeProjectMember(manager, projectId, worker.uid);
  await closeProjectRow(server, projectId, server.clock.getNow());
  server.clock.advanceMinutes(10);

  expect(await worker.checkOut({ ...key, outAt: server.clock.getNow(), fix: null })).toMatchObject({ status: 200 });
});

test('refuses a second check-out', async ({ worker, projectId }) => {
  const key = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));

  const response = await worker.checkOut({ ...key, outAt: getInstant('18:00'), fix: null });

  expect(response).toMatchObject({ status: 409, body: { code: 'shift_already_closed' } });
});
