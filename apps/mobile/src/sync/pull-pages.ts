import { ENDPOINTS, sumBy, type SyncPageQuery } from '@logbook/domain';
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

/** Lets pages download while another is stored. More would raise the peak memory, because these pages are full. */
const CONCURRENT_HISTORY_PAGE_COUNT = 3;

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

async function pullPage(
  { api, store, signal }: SyncContext,
  { scopeId, cursor }: SyncPageQuery,
): Promise<ScopeBacklog> {
  const page = await api.fetchEndpoint(
    ENDPOINTS.getSyncPage,
    { scopeId, cursor },
    { signal, timeoutMs: PAGE_TIMEOUT_MS },
  );
  await store.runWrite((write) => storePage(write, scopeId, page));
  if (page.isReset && cursor !== undefined) await truncateWriteAheadLog(store.database);
  return { scopeId, cursor: page.cursor, remainingCount: page.remainingCount ?? 0 };
}

/**
 * Pulls the next page of every scope that changed, so that every project arrives before any history. Returns the
 * scopes that have more pages.
 */
export async function pullPages(context: SyncContext): Promise<ScopeBacklog[]> {
  const { api, store, signal } = context;
  const headers = await getReceiptHeaders(store.database);
  const { scopes } = await api.fetchEndpoint(ENDPOINTS.listScopes, {}, { headers, signal });
  await purgeScopes(
    store,
    scopes.map((scope) => scope.id),
  );

  const storedScopes = await store.database.selectFrom('scopes').selectAll().execute();
  const cursorByScopeId = new Map(storedScopes.map((scope) => [scope.id, scope.cursor]));
  const changedScopes = scopes.filter((scope) => scope.cursor !== cursorByScopeId.get(scope.id));

  const backlogs: ScopeBacklog[] = [];
  await drainQueue(changedScopes, CONCURRENT_PAGE_COUNT, async ({ id }) => {
    const backlog = await pullPage(context, { scopeId: id, cursor: cursorByScopeId.get(id) });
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
    const nextBacklog = await pullPage(context, backlog);
    if (nextBacklog.remainingCount > 0) queue.push(nextBacklog);
    remainingCount -= backlog.remainingCount - nextBacklog.remainingCount;
    reportProgress();
  });
}
