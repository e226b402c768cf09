import { ENDPOINTS } from '@logbook/domain';
import type { LocalStore } from '../database/local-store';
import { getReceiptHeaders } from './sent-commands';
import { deleteScope, storePage } from './store-page';
import type { SyncContext } from './sync-context';

const CONCURRENT_PAGE_COUNT = 4;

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
}

/** Returns whether the scope has more pages. */
async function pullPage(
  { api, store, signal }: SyncContext,
  scopeId: string,
  cursor: string | undefined,
): Promise<boolean> {
  const page = await api.fetchEndpoint(
    ENDPOINTS.getSyncPage,
    { scopeId, cursor },
    { signal, timeoutMs: PAGE_TIMEOUT_MS },
  );
  await store.runWrite((write) => storePage(write, scopeId, page));
  return page.hasMore;
}

/**
 * Pulls the next page of every scope that changed. One page per scope and call means that every project arrives
 * before any history, and that the caller can push between pages.
 */
export async function pullPages(context: SyncContext): Promise<{ hasMore: boolean }> {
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

  let hasMore = false;
  while (changedScopes.length > 0) {
    const pulls = changedScopes
      .splice(0, CONCURRENT_PAGE_COUNT)
      .map(({ id }) => pullPage(context, id, cursorByScopeId.get(id)));
    // Wait for all of them before throwing: a page stored during the next pass could overwrite a newer one.
    await Promise.allSettled(pulls);
    if ((await Promise.all(pulls)).includes(true)) hasMore = true;
  }
  return { hasMore };
}
