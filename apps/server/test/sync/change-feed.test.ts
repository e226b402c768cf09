import { getAttendanceScopeId, getCompanyScopeId, getProjectScopeId } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { updateMemberRow } from '../support/create-test-company';
import { pullScope } from '../support/pull-records';
import { runConcurrently } from '../support/run-concurrently';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';
import { createLogMaterial, getInstant } from '../support/test-inputs';
import { createTestLogEntry, createTestShift } from '../support/test-records';

/** Undoes the company's newest change, which must concern `recordId`, as restoring a backup would. */
async function revertNewestChange({ database }: TestServer, companyId: string, recordId: string) {
  await database.deleteFrom('changes').where('recordId', '=', recordId).execute();
  await database
    .updateTable('changeCounters')
    .set((builder) => ({ lastSequence: builder('lastSequence', '-', 1) }))
    .where('companyId', '=', companyId)
    .execute();
}

test.for(['owner', 'manager', 'worker'] as const)(
  'lists the cursors of the last pages of an up-to-date %s',
  async (role, { company, projectId }) => {
    await createTestShift(company.manager, projectId, getInstant('7:00'));
    await createTestLogEntry(company.manager, projectId);
    const scopeIds = [
      getCompanyScopeId(company.companyId),
      getAttendanceScopeId(company.companyId),
      getProjectScopeId(projectId),
    ];
    const pulls = await Promise.all(scopeIds.map((scopeId) => pullScope(company[role], scopeId)));

    const { scopes } = await getBody(company[role].listScopes({}));

    expect(scopes).toEqual(pulls.map(({ cursor }, index) => ({ id: scopeIds[index], cursor })));
  },
);

test('lists the reset page of each readable scope on request', async ({ worker, projectId }) => {
  const scopeIds = [
    getCompanyScopeId(worker.companyId),
    getAttendanceScopeId(worker.companyId),
    getProjectScopeId(projectId),
  ];
  const expectedPages = await Promise.all(scopeIds.map((scopeId) => getBody(worker.getSyncPage({ scopeId }))));

  const { scopes } = await getBody(worker.listScopes({ includeResetPages: true }));

  expect(scopes.map((scope) => scope.resetPage)).toEqual(expectedPages);
});

test('returns each record that changed after the cursor once', async ({ manager, worker, projectId }) => {
  const scopeId = getAttendanceScopeId(manager.companyId);
  await createTestShift(manager, projectId, getInstant('7:00'));
  const { cursor } = await pullScope(manager, scopeId);
  const { id } = await createTestShift(worker, projectId, getInstant('7:00'), getInstant('15:30'));

  const page = await getBody(manager.getSyncPage({ scopeId, cursor }));

  expect(page).toMatchObject({
    records: [{ type: 'shift', id, data: { status: 'closed' } }],
    hasMore: false,
    isReset: false,
  });
});

test('splits a long history into compressed pages of 5,000 records', async ({ manager, projectId }) => {
  const scopeId = getProjectScopeId(projectId);
  const { cursor } = await pullScope(manager, scopeId);
  await runConcurrently(10, () =>
    createTestLogEntry(manager, projectId, { materials: Array.from({ length: 500 }, () => createLogMaterial()) }),
  );

  const firstResponse = await manager.getSyncPage({ scopeId, cursor }, { headers: { 'accept-encoding': 'gzip' } });
  const secondPage = await getBody(manager.getSyncPage({ scopeId, cursor: firstResponse.body.cursor }));

  expect(firstResponse.headers.get('content-encoding')).toBe('gzip');
  expect([firstResponse.body.records.length, firstResponse.body.hasMore]).toEqual([5000, true]);
  expect([secondPage.records.length, secondPage.hasMore]).toEqual([10, false]);
});

describe('a reset page', () => {
  test('of the company holds the company and its members', async ({ worker }) => {
    const page = await getBody(worker.getSyncPage({ scopeId: getCompanyScopeId(worker.companyId) }));

    expect(page.records.map((record) => record.type)).toEqual(['company', 'member', 'member', 'member']);
  });

  test('of a project holds only the project', async ({ manager, projectId }) => {
    await createTestLogEntry(manager, projectId);

    const page = await getBody(manager.getSyncPage({ scopeId: getProjectScopeId(projectId) }));

    expect(page).toMatchObject({ records: [{ type: 'project', id: projectId }], isReset: true, hasMore: true });
  });

  test("of attendance holds only the caller's open shift", async ({ manager, worker, projectId }) => {
    await createTestShift(worker, projectId, getInstant('7:00'));
    await createTestShift(manager, projectId, getInstant('7:00'), getInstant('12:00'));
    const { id } = await createTestShift(manager, projectId, getInstant('13:00'));

    const page = await getBody(manager.getSyncPage({ scopeId: getAttendanceScopeId(manager.companyId) }));

    expect(page).toMatchObject({ records: [{ type: 'shift', id }], isReset: true, hasMore: true });
  });
});

describe('a scope is reset', () => {
  test("after the caller's role changed", async ({ server, worker, projectId }) => {
    const scopeId = getProjectScopeId(projectId);
    const { cursor } = await pullScope(worker, scopeId);
    await updateMemberRow(server, worker.uid, { role: 'manager' });

    expect(await getBody(worker.getSyncPage({ scopeId, cursor }))).toMatchObject({ isReset: true });
  });

  test('after a restore, when new changes have passed the sequence of the cursor', async ({
    server,
    manager,
    projectId,
  }) => {
    const scopeId = getProjectScopeId(projectId);
    const lostEntry = await createTestLogEntry(manager, projectId);
    const { cursor } = await pullScope(manager, scopeId);
    await revertNewestChange(server, manager.companyId, lostEntry.id);
    await runConcurrently(2, () => createTestLogEntry(manager, projectId));

    expect(await getBody(manager.getSyncPage({ scopeId, cursor }))).toMatchObject({ isReset: true });
  });

  test('after a restore between two pages', async ({ server, manager, projectId }) => {
    const scopeId = getProjectScopeId(projectId);
    const lostEntry = await createTestLogEntry(manager, projectId);
    const { cursor } = await getBody(manager.getSyncPage({ scopeId }));
    await revertNewestChange(server, manager.companyId, lostEntry.id);

    expect(await getBody(manager.getSyncPage({ scopeId, cursor }))).toMatchObject({ isReset: true });
  });

  test.for(['garbage', 'manager.7', `manager.${'9'.repeat(30)}`])(
    'for the malformed cursor %s',
    async (cursor, { manager, projectId }) => {
      const page = await getBody(manager.getSyncPage({ scopeId: getProjectScopeId(projectId), cursor }));

      expect(page.isReset).toBe(true);
    },
  );
});
