import type { syncEndpoints } from '@logbook/domain';
import { readSnapshot } from '../../database/connection';
import { getCaller } from '../../http/authentication';
import type { RouteHandlers } from '../../http/register-route';
import { parseWriteHeaders } from '../../http/write-headers';
import { updateLastSyncedAt } from '../members/membership-queries';
import { assertReceiptKnown } from './assert-receipt-known';
import { getSyncPage, listScopeStates, listScopeStatesWithResetPages } from './change-feed';
import { runBatch } from './run-batch';

export const syncRoutes: RouteHandlers<typeof syncEndpoints> = {
  async listScopes({ database }, { includeResetPages }, request) {
    const caller = getCaller(request);
    await assertReceiptKnown(database, request);
    await updateLastSyncedAt(database, caller.uid, request.receivedAt);
    const scopes = includeResetPages
      ? await readSnapshot(database, (snapshot) => listScopeStatesWithResetPages(snapshot, caller))
      : await listScopeStates(database, caller);
    return { scopes };
  },

  getSyncPage: ({ database }, query, request) =>
    readSnapshot(database, (snapshot) => getSyncPage(snapshot, getCaller(request), query)),

  async runBatch(services, { entries }, request) {
    const { timing } = parseWriteHeaders(request);
    await assertReceiptKnown(services.database, request);
    return { results: await runBatch(services, getCaller(request), entries, timing) };
  },
};
