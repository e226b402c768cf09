import type { EntityByType, RecordType, SyncRecord } from '@logbook/domain';
import { type ApiClient, getBody } from './api-client';

/** Pulls every page of a scope that follows `cursor`. */
export async function pullScope(
  client: ApiClient,
  scopeId: string,
  cursor?: string,
): Promise<{ records: SyncRecord[]; cursor: string }> {
  const page = await getBody(client.getSyncPage({ scopeId, cursor }));
  if (!page.hasMore) return { records: page.records, cursor: page.cursor };
  const rest = await pullScope(client, scopeId, page.cursor);
  return { records: [...page.records, ...rest.records], cursor: rest.cursor };
}

/** Returns the entities of `type` that a newly signed-in phone of `client` would hold. */
export async function pullEntities<Type extends RecordType>(
  client: ApiClient,
  type: Type,
): Promise<EntityByType[Type][]> {
  const { scopes } = await getBody(client.listScopes({}));
  const pulls = await Promise.all(scopes.map((scope) => pullScope(client, scope.id)));
  const entityById = new Map<string, SyncRecord['data']>();
  for (const record of pulls.flatMap((pull) => pull.records).filter((candidate) => candidate.type === type)) {
    // Deleting first orders the entities by their history instead of by the reset page.
    entityById.delete(record.id);
    if (record.data) entityById.set(record.id, record.data);
  }
  return [...entityById.values()] as EntityByType[Type][];
}
