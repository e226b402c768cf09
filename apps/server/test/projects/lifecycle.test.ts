import { getProjectScopeId, type ProjectKey } from '@logbook/domain';
import { describe, expect } from 'vitest';
import { getBody } from '../support/api-client';
import { pullEntities } from '../support/pull-records';
import { test as serverTest } from '../support/server-test';
import { createCheckInInput, createLogEntryInput, getInstant, TODAY } from '../support/test-inputs';
import {
  closeAndDeleteProject,
  closeTestShift,
  createRecordedAtOptions,
  createTestLogEntry,
  createTestShift,
} from '../support/test-records';
import { createTestTool } from '../support/test-tools';

const test = serverTest.extend<{ key: ProjectKey }>({
  key: ({ company, projectId }, use) => use({ companyId: company.companyId, id: projectId }),
});

const BEFORE_CLOSING = createRecordedAtOptions(getInstant('13:00'));

describe('a closed project', () => {
  test('keeps its first closing time', async ({ server, manager, worker, key }) => {
    await getBody(manager.closeProject(key));
    server.clock.advanceMinutes(5);

    await getBody(manager.closeProject(key));

    expect(await pullEntities(worker, 'project')).toMatchObject([{ status: 'closed', closedAt: getInstant('20:00') }]);
  });

  test('rejects an edit', async ({ server, manager, key }) => {
    await manager.closeProject(key);
    server.clock.advanceMinutes(1);

    expect(await manager.updateProject({ ...key, radiusM: 300 })).toMatchObject({ body: { code: 'project_closed' } });
  });

  test('accepts an entry recorded before it closed', async ({ manager, key }) => {
    await getBody(manager.closeProject(key));

    expect(await manager.createLogEntry(createLogEntryInput(key.id), BEFORE_CLOSING)).toMatchObject({ status: 200 });
  });

  test('is active again after reopening', async ({ manager, key }) => {
    await getBody(manager.closeProject(key));

    await getBody(manager.reopenProject(key));

    expect(await pullEntities(manager, 'project')).toMatchObject([{ status: 'active', closedAt: null }]);
  });
});

test('refuses to delete an active project', async ({ manager, key }) => {
  expect(await manager.deleteProject(key)).toMatchObject({ status: 409, body: { code: 'project_not_closed' } });
});

describe('a deleted project', () => {
  test('has no readable scope', async ({ manager, key }) => {
    await closeAndDeleteProject(manager, key.id);

    expect(await manager.getSyncPage({ scopeId: getProjectScopeId(key.id) })).toMatchObject({ status: 403 });
  });

  test('has no log report', async ({ manager, key }) => {
    await createTestLogEntry(manager, key.id);
    await closeAndDeleteProject(manager, key.id);

    const response = await manager.downloadLogReport({ projectId: key.id, from: TODAY, to: TODAY });

    expect(response).toMatchObject({ body: { code: 'not_found' } });
  });

  test('rejects an entry recorded before it closed', async ({ manager, key }) => {
    await closeAndDeleteProject(manager, key.id);

    expect(await manager.createLogEntry(createLogEntryInput(key.id), BEFORE_CLOSING)).toMatchObject({ status: 404 });
  });

  test('cannot be reopened', async ({ manager, key }) => {
    await closeAndDeleteProject(manager, key.id);

    expect(await manager.reopenProject(key)).toMatchObject({ status: 404 });
  });

  test('is removed from its tools', async ({ manager, key }) => {
    await createTestTool(manager, { projectId: key.id });

    await closeAndDeleteProject(manager, key.id);

    expect(await pullEntities(manager, 'tool')).toMatchObject([{ projectId: null }]);
  });

  test('accepts the check-out of an open shift', async ({ manager, worker, key }) => {
    const shiftKey = await createTestShift(worker, key.id, getInstant('7:00'));
    await closeAndDeleteProject(manager, key.id);

    await closeTestShift(worker, shiftKey, getInstant('16:30'));

    expect(await pullEntities(manager, 'shift')).toMatchObject([{ projectName: 'Bytový dom Lipová', workedMin: 540 }]);
  });

  test('accepts a shift recorded before it closed', async ({ manager, worker, key }) => {
    await closeAndDeleteProject(manager, key.id);

    await createTestShift(worker, key.id, getInstant('7:00'), getInstant('16:30'));

    expect(await pullEntities(manager, 'shift')).toMatchObject([{ workedMin: 540 }]);
  });

  test('rejects a check-in recorded after it closed', async ({ server, manager, worker, key }) => {
    await closeAndDeleteProject(manager, key.id);
    server.clock.advanceMinutes(1);

    expect(await worker.checkIn(createCheckInInput(key.id))).toMatchObject({ body: { code: 'project_closed' } });
  });
});
