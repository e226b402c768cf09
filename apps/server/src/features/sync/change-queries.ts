import { type SelectQueryBuilder, sql } from 'kysely';
import { matchAny } from '../../database/match-any';
import type { SequenceRange } from '../../database/notifications';
import type { Database, Tables } from '../../database/tables';
import type { Caller, RecordKey } from '../../database/write-context';
import type { ChangeReference } from './cursor';
import { listReadableTypes } from './record-sources';

/** The columns that decide who may see a change. */
export type ChangeAudience = Pick<Tables['changes'], 'scopeId' | 'recordType' | 'subjectUid'>;

interface ChangeFilter {
  scopeId: string;
  afterSequence: number;
}

/** The visibility rule within a readable scope. `listHeads` and `selectVisibleChanges` state the same rule in SQL. */
export function isChangeVisible(change: ChangeAudience, caller: Caller): boolean {
  return listReadableTypes(caller).includes(change.recordType) || change.subjectUid === caller.uid;
}

/**
 * Returns the newest change that `caller` may see in each of `scopeIds` that has one. It reads one index entry per
 * record type, so its cost does not depend on the number of hidden changes.
 */
export async function listHeads(
  database: Database,
  caller: Caller,
  scopeIds: string[],
): Promise<(ChangeReference & { scopeId: string })[]> {
  const { rows } = await sql<ChangeReference & { scopeId: string }>`
    select scope.id as scope_id, head.sequence, head.id
    from unnest(${scopeIds}::text[]) as scope (id), lateral (
      select newest.* from unnest(${listReadableTypes(caller)}::text[]) as readable (type), lateral (
        select sequence, id from changes
        where scope_id = scope.id and record_type = readable.type order by sequence desc limit 1
      ) as newest
      union all (
        select sequence, id from changes
        where scope_id = scope.id and subject_uid = ${caller.uid} order by sequence desc limit 1
      )
      order by sequence desc limit 1
    ) as head
  `.execute(database);
  return rows;
}

function selectVisibleChanges(
  database: Database,
  caller: Caller,
  { scopeId, afterSequence }: ChangeFilter,
): SelectQueryBuilder<Tables, 'changes', object> {
  return database
    .selectFrom('changes')
    .where('scopeId', '=', scopeId)
    .where('sequence', '>', afterSequence)
    .where((builder) =>
      builder('recordType', '=', matchAny(listReadableTypes(caller))).or('subjectUid', '=', caller.uid),
    );
}

export function listVisibleChanges(
  database: Database,
  caller: Caller,
  { limit, ...filter }: ChangeFilter & { limit: number },
): Promise<(RecordKey & { sequence: number })[]> {
  return selectVisibleChanges(database, caller, filter)
    .select(['sequence', 'recordType', 'recordId'])
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

export async function countVisibleChanges(database: Database, caller: Caller, filter: ChangeFilter): Promise<number> {
  const query = selectVisibleChanges(database, caller, filter).select(database.fn.countAll<number>().as('changeCount'));
  return (await query.executeTakeFirstOrThrow()).changeCount;
}

export async function hasChange(
  database: Database,
  scopeId: string,
  { sequence, id }: ChangeReference,
): Promise<boolean> {
  const change = await database
    .selectFrom('changes')
    .select('id')
    .where('scopeId', '=', scopeId)
    .where('sequence', '=', sequence)
    .executeTakeFirst();
  return change?.id === id;
}

export function listChangeAudiences(
  database: Database,
  scopeIds: string[],
  range: SequenceRange,
): Promise<ChangeAudience[]> {
  return database
    .selectFrom('changes')
    .select(['scopeId', 'recordType', 'subjectUid'])
    .distinct()
    .where('scopeId', '=', matchAny(scopeIds))
    .where((builder) => builder.between('sequence', range.from, range.to))
    .execute();
}
