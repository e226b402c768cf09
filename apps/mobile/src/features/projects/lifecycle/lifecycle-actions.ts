import { ApiError, type ErrorCode, getProjectScopeId } from '@logbook/domain';
import { findRecord, listRecords } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import type { MemberRuntime } from '../../../sync/member-runtime';
import type { RecordKey } from '../../../sync/rebuild-record';

function getRecordKey(id: string): RecordKey<'project'> {
  return { type: 'project', id, scopeId: getProjectScopeId(id) };
}

export function closeProject(runtime: MemberRuntime, id: string): Promise<void> {
  const closedAt = runtime.services.clock.getNow();
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'closeProject',
      input: { companyId: runtime.companyId, id },
      patches: [{ ...getRecordKey(id), operation: 'update', data: { status: 'closed', closedAt } }],
    }),
  );
}

export function reopenProject(runtime: MemberRuntime, id: string): Promise<void> {
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'reopenProject',
      input: { companyId: runtime.companyId, id },
      patches: [{ ...getRecordKey(id), operation: 'update', data: { status: 'active', closedAt: null } }],
    }),
  );
}

/** Holds every reason to refuse a deletion. The server's `getDeletableProject` states the same reasons. */
export async function findDeletionError(database: Database, id: string): Promise<ErrorCode | undefined> {
  const project = await findRecord(database, 'project', id);
  if (!project) return 'not_found';
  const signatures = await listRecords(database, 'daySignature', { scopeId: getProjectScopeId(id), limit: 1 });
  if (signatures.length > 0) return 'project_has_signed_days';
  return project.status === 'closed' ? undefined : 'project_not_closed';
}

export function deleteProject(runtime: MemberRuntime, id: string): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const errorCode = await findDeletionError(transaction, id);
    if (errorCode) throw new ApiError(errorCode, `project ${id} cannot be deleted`);

    await enqueueCommand({
      name: 'deleteProject',
      input: { companyId: runtime.companyId, id },
      patches: [{ ...getRecordKey(id), operation: 'delete', data: null }],
    });
  });
}
