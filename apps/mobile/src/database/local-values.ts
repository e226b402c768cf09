import type { Instant } from '@logbook/domain';
import type { LocalWrite } from './local-store';
import type { Database } from './tables';

/** Small per-member values that stay on the phone. */
export interface LocalValues {
  /** When the history first finished downloading. */
  initialSyncCompletedAt: Instant;
  /** The project that the member last chose on Home. */
  projectSelection: { projectId: string; selectedAt: Instant };
  isInviteStepDone: boolean;
}

export async function findLocalValue<Key extends keyof LocalValues>(
  database: Database,
  key: Key,
): Promise<LocalValues[Key] | undefined> {
  const row = await database.selectFrom('localValues').select('value').where('key', '=', key).executeTakeFirst();
  return row && (JSON.parse(row.value) as LocalValues[Key]);
}

export async function upsertLocalValue<Key extends keyof LocalValues>(
  { transaction, changedTopics }: LocalWrite,
  key: Key,
  value: LocalValues[Key],
): Promise<void> {
  await transaction
    .replaceInto('localValues')
    .values({ key, value: JSON.stringify(value) })
    .execute();
  changedTopics.add('localValue');
}
