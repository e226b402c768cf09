import { ApiError, type ScopeState, type SyncPage, type SyncPageQuery } from '@logbook/domain';
import type { Database } from '../../database/tables';
import type { Caller, RecordKey } from '../../database/write-context';
import { countVisibleChanges, hasChange, listHeads, listVisibleChanges } from './change-queries';
import { type ChangeReference, formatCursor, parseCursor } from './cursor';
import { loadRecords } from './load-records';
import { listScopes, type Scope } from './scopes';

const MAX_PAGE_SIZE = 5000;

interface ScopeWithHead extends Scope {
  head: ChangeReference | undefined;
}

/** Lists the scopes that `caller` may read, or only `scopeId` of them, each with its newest visible change. */
async function listReadableScopes(database: Database, caller: Caller, scopeId?: string): Promise<ScopeWithHead[]> {
  const companyScopes = await listScopes(database, caller.companyId);
  const scopes = companyScopes.filter(
    ({ id, canRead }) => (scopeId === undefined || id === scopeId) && canRead(caller),
  );
  const scopeIds = scopes.map((scope) => scope.id);
  const heads = await listHeads(database, caller, scopeIds);
  return scopes.map((scope) => ({ ...scope, head: heads.find((head) => head.scopeId === scope.id) }));
}

function getScopeState({ role }: Caller, { id, head }: ScopeWithHead): ScopeState {
  return { id, cursor: formatCursor({ role, sequence: head?.sequence ?? 0, head }) };
}

/** Returns the sequence number of `query.cursor`, or `undefined` when the scope must be reset. */
async function findResumeSequence(
  snapshot: Database,
  caller: Caller,
  query: SyncPageQuery,
): Promise<number | undefined> {
  const cursor = parseCursor(query.cursor ?? '');
  if (cursor?.role !== caller.role) return undefined;
  // An unknown head means that the database was restored from a backup older than the phone's copy.
  if (cursor.head && !(await hasChange(snapshot, query.scopeId, cursor.head))) return undefined;
  return cursor.sequence;
}

/** Returns the keys of the page that follows `afterSequence`, and the sequence number at which that page ends. */
async function selectPageKeys(
  snapshot: Database,
  caller: Caller,
  scope: Scope,
  afterSequence: number | undefined,
): Promise<{ keys: RecordKey[]; sequence: number }> {
  if (afterSequence === undefined) return { keys: await scope.listResetKeys(snapshot, caller), sequence: 0 };
  const changes = await listVisibleChanges(snapshot, caller, {
    scopeId: scope.id,
    afterSequence,
    limit: MAX_PAGE_SIZE,
  });
  return { keys: changes, sequence: changes.at(-1)?.sequence ?? afterSequence };
}

/** `snapshot` must be a REPEATABLE READ transaction, so that the records and the cursor describe the same state. */
async function readPage(
  snapshot: Database,
  caller: Caller,
  scope: ScopeWithHead,
  afterSequence: number | undefined,
): Promise<SyncPage> {
  const { head } = scope;
  const { keys, sequence } = await selectPageKeys(snapshot, caller, scope, afterSequence);
  const hasMore = head !== undefined && sequence < head.sequence;
  return {
    records: await loadRecords(snapshot, caller, keys),
    cursor: formatCursor({ role: caller.role, sequence, head }),
    hasMore,
    remainingCount: hasMore
      ? await countVisibleChanges(snapshot, caller, { scopeId: scope.id, afterSequence: sequence })
      : undefined,
    isReset: afterSequence === undefined,
  };
}

export async function listScopeStates(database: Database, caller: Caller): Promise<ScopeState[]> {
  const scopes = await listReadableScopes(database, caller);
  return scopes.map((scope) => getScopeState(caller, scope));
}

export async function listScopeStatesWithResetPages(snapshot: Database, caller: Caller): Promise<ScopeState[]> {
  const states: ScopeState[] = [];
  for (const scope of await listReadableScopes(snapshot, caller)) {
    states.push({ ...getScopeState(caller, scope), resetPage: await readPage(snapshot, caller, scope, undefined) });
  }
  return states;
}

export async function getSyncPage(snapshot: Database, caller: Caller, query: SyncPageQuery): Promise<SyncPage> {
  const [scope] = await listReadableScopes(snapshot, caller, query.scopeId);
  if (!scope) throw new ApiError('forbidden', '"scopeId" is not a scope that the caller may read');

  return readPage(snapshot, caller, scope, await findResumeSequence(snapshot, caller, query));
}
