import { getAttendanceScopeId, getCompanyScopeId, getProjectScopeId } from '@logbook/domain';
import { expect } from 'vitest';
import { getBody } from '../support/api-client';
import { updateMemberRow } from '../support/create-test-company';
import { pullEntities, pullScope } from '../support/pull-records';
import { test } from '../support/server-test';
import { createCheckInInput, createLogMaterial, getInstant, OFF_SITE_FIX } from '../support/test-inputs';
import { createTestLogEntry, createTestShift, removeProjectMember } from '../support/test-records';

test('sends an owner the hourly rates', async ({ server, owner, worker }) => {
  await updateMemberRow(server, worker.uid, { hourlyRate: 12.5 });

  expect(await pullEntities(owner, 'member')).toContainEqual(
    expect.objectContaining({ uid: worker.uid, hourlyRate: 12.5 }),
  );
});

test.for(['manager', 'worker'] as const)('sends a %s no hourly rate and no invite code', async (role, { company }) => {
  const { records } = await pullScope(company[role], getCompanyScopeId(company.companyId));

  expect(JSON.stringify(records)).toContain('Martin Kováč');
  expect(JSON.stringify(records)).not.toMatch(/hourlyRate|inviteCode/);
});

test('sends a worker no log entry and no material move', async ({ manager, worker, projectId }) => {
  await createTestLogEntry(manager, projectId, { materials: [createLogMaterial()] });

  const { records } = await pullScope(worker, getProjectScopeId(projectId));

  expect(new Set(records.map((record) => record.type))).toEqual(new Set(['project']));
});

test("sends a worker no colleague's shift", async ({ manager, worker, projectId }) => {
  await createTestShift(manager, projectId, getInstant('7:00'));
  const { id } = await createTestShift(worker, projectId, getInstant('7:00'));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ id }]);
});

test('sends the tombstone of a shift to a manager, but not to another worker', async ({
  server,
  owner,
  manager,
  worker,
  projectId,
}) => {
  const scopeId = getAttendanceScopeId(owner.companyId);
  const { id } = await createTestShift(owner, projectId, getInstant('7:00'));
  await server.database.deleteFrom('shifts').where('id', '=', id).execute();

  expect((await pullScope(manager, scopeId)).records).toEqual([{ type: 'shift', id, data: null }]);
  expect((await pullScope(worker, scopeId)).records).toEqual([]);
});

test("leaves a worker's cursors unchanged by hidden changes", async ({ manager, worker, projectId }) => {
  const initialScopes = await getBody(worker.listScopes({}));

  await createTestShift(manager, projectId, getInstant('7:00'));
  await createTestLogEntry(manager, projectId);

  expect(await getBody(worker.listScopes({}))).toEqual(initialScopes);
});

test("keeps a worker's shifts after their removal from the project", async ({ manager, worker, projectId }) => {
  await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));

  await removeProjectMember(manager, projectId, worker.uid);

  expect(await pullEntities(worker, 'project')).toEqual([]);
  expect(await pullEntities(worker, 'shift')).toMatchObject([{ projectName: 'Bytový dom Lipová' }]);
});

test('sends the coordinates of an off-site check-in only to its member', async ({ owner, worker, projectId }) => {
  await worker.checkIn(createCheckInInput(projectId, { fix: OFF_SITE_FIX }));

  expect(await pullEntities(worker, 'shift')).toMatchObject([{ inLat: 48.395386, inLng: 17.5872 }]);
  expect(await pullEntities(owner, 'shift')).toMatchObject([{ inLat: null, inLng: null, inDistanceM: 2000 }]);
});

test('sends the coordinates of an off-site log entry only to its author', async ({ owner, manager, projectId }) => {
  await createTestLogEntry(manager, projectId, { fix: OFF_SITE_FIX });

  expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ lat: 48.395386, lng: 17.5872 }]);
  expect(await pullEntities(owner, 'logEntry')).toMatchObject([{ lat: null, lng: null }]);
});

test('refuses every scope of another company', async ({ company, projectId, otherCompany }) => {
  const scopeIds = [
    getCompanyScopeId(company.companyId),
    getAttendanceScopeId(company.companyId),
    getProjectScopeId(projectId),
  ];

  const responses = await Promise.all(scopeIds.map((scopeId) => otherCompany.owner.getSyncPage({ scopeId })));

  expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
});
