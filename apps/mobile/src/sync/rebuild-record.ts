import { type EntityByType, getProjectScopeId, type RecordType } from '@logbook/domain';
import type { LocalWrite } from '../database/local-store';
import { getSortKey } from '../database/sort-keys';

export interface RecordKey<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  scopeId: string;
}

export function getProjectRecordKey<Type extends RecordType>(
  type: Type,
  { id, projectId }: { id: string; projectId: string },
): RecordKey<Type> {
  return { type, id, scopeId: getProjectScopeId(projectId) };
}

/** The expected effect of a command on one record, shown until a pull brings the server's version. */
export type RecordPatch = {
  [Type in RecordType]: RecordKey<Type> &
    (
      | { operation: 'create'; data: EntityByType[Type] }
      | { operation: 'update'; data: Partial<EntityByType[Type]> }
      | { operation: 'delete'; data: null }
    );
}[RecordType];

type Entity = EntityByType[RecordType];

function applyPatch(
  entity: Entity | null,
  patch: { operation: RecordPatch['operation']; data: string },
): Entity | null {
  const data = JSON.parse(patch.data) as Entity;
  switch (patch.operation) {
    case 'create':
      // The server's version exists already when the command was committed and its response was lost.
      return entity ?? data;
    case 'update':
      return entity && { ...entity, ...data };
    case 'delete':
      return null;
  }
}

/** Recomputes the visible record: the server's version plus the patches of all entries that are not rejected. */
export async function rebuildRecord({ transaction, changedTopics }: LocalWrite, key: RecordKey): Promise<void> {
  const { type, id, scopeId } = key;
  const row = await transaction
    .deleteFrom('records')
    .where('id', '=', id)
    .where('type', '=', type)
    .returning(['data', 'serverData', 'patchState'])
    .executeTakeFirst();
  const patches = await transaction
    .selectFrom('outboxPatches')
    .innerJoin('outbox', 'outbox.idempotencyKey', 'outboxPatches.idempotencyKey')
    .select(['operation', 'data', 'status'])
    .where('id', '=', id)
    .where('type', '=', type)
    .where('status', '!=', 'rejected')
    .$narrowType<{ status: 'pending' | 'accepted' }>()
    .orderBy('outboxPatches.position')
    .execute();
  changedTopics.add(type);

  const serverData = (row?.patchState ? row.serverData : row?.data) ?? null;
  const entity = patches.reduce(applyPatch, serverData === null ? null : (JSON.parse(serverData) as Entity));
  if (entity === null && serverData === null) return;

  const patchState = (patches.find(({ status }) => status === 'pending') ?? patches[0])?.status ?? null;
  await transaction
    .insertInto('records')
    .values({
      type,
      id,
      scopeId,
      sortKey: entity ? getSortKey(type, entity) : '',
      data: entity && JSON.stringify(entity),
      serverData: patchState && serverData,
      patchState,
    })
    .execute();
}
