import { SENT_AT_HEADER } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import { createCheckInInput, getInstant, OFF_SITE_FIX, ON_SITE_FIX } from '../support/test-inputs';
import {
  closeProjectRow,
  createRecordedAtOptions,
  createTestShift,
  removeProjectMember,
} from '../support/test-records';

test('round-trips an open shift 50 m from the pin', async ({ worker, projectId }) => {
  const input = createCheckInInput(projectId);

  await worker.checkIn(input);

  expect(await pullEntities(worker, 'shift')).toEqual([
    {
      id: input.id,
      projectId,
      projectName: 'Bytový dom Lipová',
      uid: worker.uid,
      day: '2027-01-08',
      status: 'open',
      inAt: '2027-01-08T06:00:00.000Z',
      inLat: 48.37785,
      inLng: 17.5872,
      inAccuracyM: 10,
      inDistanceM: 50,
      inOnSite: true,
      inEnteredBy: null,
      outAt: null,
      outDistanceM: null,
      outOnSite: null,
      outEnteredBy: null,
      breakMin: 0,
      workedMin: 0,
      overtimeMin: 0,
      flags: [],
      corrections: [],
      rules: { standardDayMinutes: 480, breakAfterMinutes: 360, breakMinutes: 30 },
    },
  ]);
});

test.for([
  { name: '2 km away', fix: OFF_SITE_FIX, expected: { inOnSite: false, inDistanceM: 2000 } },
  { name: 'without a fix', fix: null, expected: { inOnSite: false, inDistanceM: null } },
  { name: 'with a mocked fix', fix: { ...ON_SITE_FIX, isMocked: true }, expected: { flags: ['mocked_location'] } },
])('stores and marks a check-in $name', async ({ fix, expected }, { manager, worker, projectId }) => {
  await worker.checkIn(createCheckInInput(projectId, { fix }));

  expect(await pullEntities(manager, 'shift')).toMatchObject([expected]);
});

test.for([
  { phoneTime: '20:05', flags: [] },
  { phoneTime: '20:06', flags: ['clock_skew'] },
  { phoneTime: '19:54', flags: ['clock_skew'] },
])(
  'sets flags $flags when the phone shows $phoneTime at 20:00',
  async ({ phoneTime, flags }, { worker, projectId }) => {
    await worker.checkIn(createCheckInInput(projectId), { headers: { [SENT_AT_HEADER]: getInstant(phoneTime) } });

    expect(await pullEntities(worker, 'shift')).toMatchObject([{ flags }]);
  },
);

test('assigns a shift to its Bratislava day', async ({ worker, projectId }) => {
  await createTestShift(worker, projectId, '2026-06-30T22:30:00.000Z');

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ day: '2026-07-01' }]);
});

test('stores one shift for a check-in repeated without an idempotency key', async ({ worker, projectId }) => {
  const input = createCheckInInput(projectId);

  await runConcurrently(3, () => getBody(worker.checkIn(input)));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ id: input.id, flags: [] }]);
});

test("refuses the id of a colleague's shift", async ({ manager, worker, projectId }) => {
  const { id } = await createTestShift(manager, projectId, getInstant('7:00'));

  const response = await worker.checkIn(createCheckInInput(projectId, { id }));

  expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
});

test.for([
  { time: '11:59', status: 200 },
  { time: '12:01', status: 403 },
])(
  'answers $status to a check-in recorded at $time by a worker removed at 12:00',
  async ({ time, status }, { server, manager, worker, projectId }) => {
    server.clock.setNow(getInstant('12:00'));
    await removeProjectMember(manager, projectId, worker.uid);
    server.clock.setNow(getInstant('20:00'));
    const inAt = getInstant(time);

    const response = await worker.checkIn(createCheckInInput(projectId, { inAt }), createRecordedAtOptions(inAt));

    expect(response.status).toBe(status);
  },
);

test.for([
  { time: '11:59', status: 200 },
  { time: '12:01', status: 409 },
])(
  'answers $status to a check-in recorded at $time in a project closed at 12:00',
  async ({ time, status }, { server, worker, projectId }) => {
    await closeProjectRow(server, projectId, getInstant('12:00'));
    const inAt = getInstant(time);

    const response = await worker.checkIn(createCheckInInput(projectId, { inAt }), createRecordedAtOptions(inAt));

    expect(response.status).toBe(status);
  },
);

test('refuses a backdated check-in whose shift starts after the worker was removed', async ({
  server,
  manager,
  worker,
  projectId,
}) => {
  server.clock.setNow(getInstant('12:00'));
  await removeProjectMember(manager, projectId, worker.uid);
  server.clock.setNow(getInstant('20:00'));
  const input = createCheckInInput(projectId, { inAt: getInstant('12:01') });

  const response = await worker.checkIn(input, createRecordedAtOptions(getInstant('11:59')));

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test('refuses a backdated check-in whose shift starts after the project closed', async ({
  server,
  worker,
  projectId,
}) => {
  await closeProjectRow(server, projectId, getInstant('12:00'));
  const input = createCheckInInput(projectId, { inAt: getInstant('12:01') });

  const response = await worker.checkIn(input, createRecordedAtOptions(getInstant('11:59')));

  expect(response).toMatchObject({ status: 409, body: { code: 'project_closed' } });
});
