import { groupBy, type RecordType, type SyncRecord } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Database } from '../../database/tables';
import type { Caller, RecordKey } from '../../database/write-context';
import { recordSources } from './record-sources';

async function loadRecordsOfType(
  database: Database,
  caller: Caller,
  type: RecordType,
  ids: string[],
): Promise<SyncRecord[]> {
  // `recordSources` ties each source to its `type`; TypeScript loses that relation for a union of types.
  const { listByIds, getId, filterFields } = recordSources[type] as RecordSource<RecordType>;
  const entities = await listByIds(database, caller.companyId, ids);
  const entityById = new Map(entities.map((entity) => [getId(entity), filterFields?.(entity, caller) ?? entity]));
  return ids.map((id) => ({ type, id, data: entityById.get(id) ?? null }) as SyncRecord);
}

/** Returns the current record or a tombstone once for each distinct key, with only the fields that `caller` may see. */
export async function loadRecords(database: Database, caller: Caller, keys: RecordKey[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const [type, keysOfType] of groupBy(keys, (key) => key.recordType)) {
    const ids = new Set(keysOfType.map((key) => key.recordId));
    records.push(...(await loadRecordsOfType(database, caller, type, [...ids])));
  }
  return records;
}
