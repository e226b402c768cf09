import { sql } from 'kysely';
import type { Services } from '../services';
import { publishNotification } from './notifications';
import type { Database } from './tables';
import type { Alert, Change } from './write-context';

/** What a transaction appends to the change log and to the known idempotency keys, and sends after its commit. */
export interface WriteEffects {
  changes: Change[];
  idempotencyKeys?: string[];
  alerts?: Alert[];
}

/** Locks the counter row of `companyId` until the transaction ends, and returns its last sequence number. */
async function lockChangeCounter(transaction: Database, companyId: string): Promise<number> {
  const { lastSequence } = await transaction
    .insertInto('changeCounters')
    .values({ companyId })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ companyId }))
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  return lastSequence;
}

/** Uses one statement, because every round trip extends the time for which the company is locked. */
async function insertWriteEffects(
  transaction: Database,
  { companyId, lastSequence }: { companyId: string; lastSequence: number },
  { changes, idempotencyKeys = [] }: WriteEffects,
): Promise<void> {
  const numberedChanges = changes.map((change, index) => ({ ...change, sequence: lastSequence + index + 1 }));
  await sql`
    with inserted_changes as (
      insert into changes (scope_id, sequence, record_type, record_id, subject_uid)
      select * from json_to_recordset(${JSON.stringify(numberedChanges)})
        as change ("scopeId" text, sequence bigint, "recordType" text, "recordId" uuid, "subjectUid" uuid)
    ), inserted_keys as (
      insert into idempotency_keys (company_id, key) select ${companyId}, unnest(${idempotencyKeys}::uuid[])
    )
    update change_counters set last_sequence = ${lastSequence + changes.length} where company_id = ${companyId}
  `.execute(transaction);
}

/**
 * Runs `write` under the company lock, which makes sequence order equal commit order, so that a cursor never
 * skips a change. Call it directly only without an active member; all else goes through `runCompanyWrite`.
 */
export async function runCompanyTransaction(
  services: Services,
  companyId: string,
  write: (transaction: Database) => Promise<WriteEffects>,
): Promise<void> {
  // Writes wait in `writeQueue` without a connection, so one busy company cannot exhaust the pool.
  const { sequenceRange, alerts = [] } = await services.writeQueue.runTask(companyId, () =>
    services.database.transaction().execute(async (transaction) => {
      const lastSequence = await lockChangeCounter(transaction, companyId);
      const effects = await write(transaction);
      await insertWriteEffects(transaction, { companyId, lastSequence }, effects);
      return {
        sequenceRange: { from: lastSequence + 1, to: lastSequence + effects.changes.length },
        alerts: effects.alerts,
      };
    }),
  );

  // NOTIFY follows the commit, because inside a transaction it serialises the commits of all companies.
  if (sequenceRange.from <= sequenceRange.to) {
    await publishNotification(services, { type: 'changes_committed', companyId, sequenceRange });
  }
  services.alertDispatcher.dispatchAlerts({ ...services, companyId }, alerts);
}
