import { upsertDraft } from '../../../src/features/log/drafts/draft-table';
import type { LogDraft } from '../../../src/features/log/drafts/log-draft';
import type { DeviceServices } from '../../../src/platform/app-platform';
import { type MemberRuntime, openMemberRuntime } from '../../../src/sync/member-runtime';
import { AUTHENTICATION, MEMBERSHIP } from '../../support/test-entities';

/** The data that exists only on the phone. */
export interface LocalSeed {
  drafts?: LogDraft[];
  /** Runs actions before the app starts. Their commands wait in the outbox. */
  queueActions?: (runtime: MemberRuntime) => Promise<unknown>;
}

/** Leaves the member's database as an earlier run of the app would: synced once, then changed offline. */
export async function seedDatabase(services: DeviceServices, { drafts = [], queueActions }: LocalSeed): Promise<void> {
  const runtime = await openMemberRuntime(services, MEMBERSHIP, AUTHENTICATION);
  await runtime.sync.requestSync();
  await runtime.sync.stop();

  for (const draft of drafts) await runtime.store.runWrite((write) => upsertDraft(write, draft));
  await queueActions?.(runtime);
  await runtime.close();
}

/** Leaves the database as a first sync that was interrupted would. Pass it as `queueActions`. */
export async function markInitialSyncIncomplete({ store }: MemberRuntime): Promise<void> {
  await store.runWrite(({ transaction }) =>
    transaction.deleteFrom('localValues').where('key', '=', 'initialSyncCompletedAt').execute(),
  );
}
