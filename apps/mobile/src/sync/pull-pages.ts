import { ENDPOINTS, sumBy, type SyncPage, type SyncPageQuery } from '@logbook/domain';
import { type LocalStore, truncateWriteAheadLog } from '../database/local-store';
import { countAllRecords } from '../database/record-queries';
import { drainQueue } from './drain-queue';
import { getReceiptHeaders } from './sent-commands';
import { deleteScope, storePage } from './store-page';
import type { SyncContext } from './sync-context';

export interface ScopeBacklog extends Required<SyncPageQuery> {
  /** The number of changes after `cursor`. */
  remainingCount: number;
}

/** Android's HTTP client runs at most five requests per host. */
const CONCURRENT_PAGE_COUNT = 5;

/** Lets a page download while another is stored. More would raise the peak memory, because these pages are full. */
const CONCURRENT_HISTORY_PAGE_COUNT = 2;

/** A full page can take minutes on a weak signal, and a shorter timeout would restart it forever. */
const PAGE_TIMEOUT_MS = 180_000;

/** Deletes every stored scope that is not in `readableScopeIds`. */
export async function purgeScopes(store: LocalStore, readableScopeIds: string[]): Promise<void> {
  const scopes = await store.database
    .selectFrom('scopes')
    .select('id')
    .where('id', 'not in', readableScopeIds)
    .execute();
  for (const scope of scopes) await store.runWrite((write) => deleteScope(write, scope.id));
  if (scopes.length > 0) await truncateWriteAheadLog(store.database);
}

function fetchPage({ api, signal }: SyncContext, { scopeId, cursor }: SyncPageQuery): Promise<SyncPage> {
  return api.fetchEndpoint(ENDPOINTS.getSyncPage, { scopeId, cursor }, { signal, timeoutMs: PAGE_TIMEOUT_MS });
}

/** Commits `page`, which is the response to `query`, and returns what remains of its scope. */
async function commitPage(store: LocalStore, query: SyncPageQuery, page: SyncPage): Promise<ScopeBacklog> {
  await store.runWrite((write) => storePage(write, query.scopeId, page));
  if (page.isReset && query.cursor !== undefined) await truncateWriteAheadLog(store.database);
  return { scopeId: query.scopeId, cursor: page.cursor, remainingCount: page.remainingCount ?? 0 };
}

/**
 * Pulls the next page of every scope that changed, so that every project arrives before any history. Returns the
 * scopes that have more pages.
 */
export async function pullPages(context: SyncContext): Promise<ScopeBacklog[]> {
  const { api, store, signal } = context;
  const storedScopes = await store.database.selectFrom('scopes').selectAll().execute();
  const listQuery = storedScopes.length === 0 ? { includeResetPages: true } : {};
  const headers = await getReceiptHeaders(store.database);
  const { scopes } = await api.fetchEndpoint(ENDPOINTS.listScopes, listQuery, { headers, signal });
  await purgeScopes(
    store,
    scopes.map((scope) => scope.id),
  );

  const cursorByScopeId = new Map(storedScopes.map((scope) => [scope.id, scope.cursor]));
  const changedScopes = scopes.filter((scope) => scope.cursor !== cursorByScopeId.get(scope.id));
  const backlogs: ScopeBacklog[] = [];
  await drainQueue(changedScopes, CONCURRENT_PAGE_COUNT, async ({ id, resetPage }) => {
    const query = { scopeId: id, cursor: cursorByScopeId.get(id) };
    const backlog = await commitPage(store, query, resetPage ?? (await fetchPage(context, query)));
    if (backlog.remainingCount > 0) backlogs.push(backlog);
  });
  return backlogs;
}

/** Pulls all remaining pages of `backlogs`. The percentage includes the records that earlier calls stored. */
export async function pullHistory(
  context: SyncContext,
  backlogs: ScopeBacklog[],
  onProgress: (percent: number) => void,
): Promise<void> {
  let remainingCount = sumBy(backlogs, (backlog) => backlog.remainingCount);
  const totalCount = remainingCount + (await countAllRecords(context.store.database));
  const reportProgress = (): void => onProgress(Math.max(0, Math.floor(100 * (1 - remainingCount / totalCount))));
  reportProgress();

  const queue = [...backlogs];
  await drainQueue(queue, CONCURRENT_HISTORY_PAGE_COUNT, async (backlog) => {
    const nextBacklog = await commitPage(context.store, backlog, await fetchPage(context, backlog));
    if (nextBacklog.remainingCount > 0) queue.push(nextBacklog);
    remainingCount -= backlog.remainingCount - nextBacklog.remainingCount;
    reportProgress();
  });
}
