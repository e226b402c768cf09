import { addMinutes, isShiftUnresolved } from '@logbook/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createTestCompany } from '../support/create-test-company';
import { pullEntities } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import { getInstant, YESTERDAY } from '../support/test-inputs';
import { closeTestShift, createTestProject, createTestShift } from '../support/test-records';

const LAST_MONTH = '2026-12-08';

test('flags the overlapping shift that is received later, and counts the other', async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));

  await createTestShift(worker, projectId, getInstant('6:50'), getInstant('15:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { flags: [], workedMin: 480 },
    { flags: ['overlap'], workedMin: 0 },
  ]);
});

test('flags an overlap with a night shift of the previous day', async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('22:00', YESTERDAY), getInstant('6:30'));

  await createTestShift(worker, projectId, getInstant('6:00'), getInstant('10:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags: [] }, { flags: ['overlap'] }]);
});

test('leaves one of three concurrent check-ins unflagged', async ({ worker, projectId }) => {
  await runConcurrently(3, () => createTestShift(worker, projectId, getInstant('7:00')));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { flags: [] },
    { flags: ['overlap'] },
    { flags: ['overlap'] },
  ]);
});

test('clears the flag when a late check-out shows that the shifts do not overlap', async ({ worker, projectId }) => {
  const morningKey = await createTestShift(worker, projectId, getInstant('7:00'));
  await createTestShift(worker, projectId, getInstant('13:00'));

  await closeTestShift(worker, morningKey, getInstant('12:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { status: 'closed', flags: [], workedMin: 300 },
    { status: 'open', flags: [] },
  ]);
});

test('flags a forgotten shift without closing it, and accepts the next check-in', async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00', LAST_MONTH));

  await createTestShift(worker, projectId, getInstant('7:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { status: 'open', outAt: null, flags: ['too_long'] },
    { status: 'open', flags: [] },
  ]);
});

test("counts an old offline shift that syncs while today's shift is open", async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'));

  await createTestShift(worker, projectId, getInstant('7:00', LAST_MONTH), getInstant('15:30', LAST_MONTH));

  expect(await pullEntities(worker, 'shift')).toMatchObject([
    { status: 'open', flags: [] },
    { status: 'closed', flags: [], workedMin: 480 },
  ]);
});

test('the database refuses a second unflagged open shift', async ({ server, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'));
  const { id } = await createTestShift(worker, projectId, getInstant('8:00'));

  const update = server.database.updateTable('shifts').set({ flags: [] }).where('id', '=', id).execute();

  await expect(update).rejects.toMatchObject({ constraint: 'shifts_one_open_per_member' });
});

test('stores any set of shifts, and counts no minute twice', async ({ server }) => {
  const intervalArbitrary = fc
    .record({ startHour: fc.integer({ min: -120, max: -20 }), hourCount: fc.integer({ min: -2, max: 18 }) })
    .map(({ startHour, hourCount }) => ({
      inAt: addMinutes(server.clock.getNow(), startHour * 60),
      outAt: addMinutes(server.clock.getNow(), (startHour + hourCount) * 60),
    }));

  await fc.assert(
    fc.asyncProperty(fc.array(intervalArbitrary, { minLength: 4, maxLength: 8 }), async (intervals) => {
      const { manager } = await createTestCompany(server);
      const projectId = await createTestProject(manager);

      await Promise.all(intervals.map(({ inAt, outAt }) => createTestShift(manager, projectId, inAt, outAt)));

      const shifts = await pullEntities(manager, 'shift');
      const countedBounds = shifts
        .filter((shift) => !isShiftUnresolved(shift) && shift.workedMin > 0)
        .sort((left, right) => left.inAt.localeCompare(right.inAt))
        .flatMap((shift) => [shift.inAt, shift.outAt]);
      expect(shifts).toHaveLength(intervals.length);
      expect(countedBounds).toEqual(countedBounds.toSorted());
    }),
    { seed: 20270108, numRuns: 12 },
  );
});
