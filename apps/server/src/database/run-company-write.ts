import { ApiError, type Membership, type Role } from '@logbook/domain';
import { sql } from 'kysely';
import { assertRole } from '../errors/access-assertions';
import { convertToApiError } from '../errors/convert-to-api-error';
import type { Services } from '../services';
import { runCompanyTransaction } from './run-company-transaction';
import type { Database } from './tables';
import type { Alert, Caller, Change, WriteStep, WriteTiming } from './write-context';

export interface CompanyWrite {
  minimumRole: Role;
  timing: WriteTiming;
  idempotencyKey?: string;
  run: WriteStep;
}

export type BatchWrite = Required<CompanyWrite>;

interface CommandEffects {
  changes: Change[];
  alerts: Alert[];
}

interface BatchOutcome {
  idempotencyKey: string;
  error: ApiError | null;
}

/**
 * Returns the current state of `membership`, and those of `keys` that are already committed. This is a separate
 * statement from the lock, because a statement does not see commits that happen while it waits for a lock.
 */
async function reloadCaller(
  transaction: Database,
  { companyId, uid }: Membership,
  keys: string[],
): Promise<{ caller: Caller; knownKeys: string[] }> {
  const knownKeys = sql<string[]>`array(
    select key from idempotency_keys where company_id = ${companyId} and key = any(${keys})
  )`;
  const row = await transaction
    .selectFrom('members')
    .select(['role', knownKeys.as('knownKeys')])
    .where((builder) => builder.and({ companyId, uid, active: true }))
    .executeTakeFirst();
  if (!row) throw new ApiError('no_membership', `member ${uid} is not active`);
  return { caller: { companyId, uid, role: row.role }, knownKeys: row.knownKeys };
}

async function applyWrite(transaction: Database, caller: Caller, write: CompanyWrite): Promise<CommandEffects> {
  assertRole(caller, write.minimumRole);
  const changes: Change[] = [];
  const alerts: Alert[] = [];
  await write.run({
    ...write.timing,
    database: transaction,
    caller,
    recordChange: (change) => changes.push(change),
    queueAlert: (alert) => alerts.push(alert),
  });
  return { changes, alerts };
}

/** Commits `write` on behalf of `membership`, or does nothing when its `idempotencyKey` is already committed. */
export async function runCompanyWrite(services: Services, membership: Membership, write: CompanyWrite): Promise<void> {
  const idempotencyKeys = write.idempotencyKey ? [write.idempotencyKey] : [];
  await runCompanyTransaction(services, membership.companyId, async (transaction) => {
    const { caller, knownKeys } = await reloadCaller(transaction, membership, idempotencyKeys);
    if (knownKeys.length > 0) return { changes: [] };
    return { ...(await applyWrite(transaction, caller, write)), idempotencyKeys };
  });
}

/**
 * Commits `writes` like `runCompanyWrite`, in one transaction. A failed write is rolled back alone. The outcomes end
 * at the first 5xx error, because that write will be retried and later writes can depend on it.
 */
export async function runCompanyBatch(
  services: Services,
  membership: Membership,
  writes: BatchWrite[],
): Promise<BatchOutcome[]> {
  const outcomes: BatchOutcome[] = [];
  await runCompanyTransaction(services, membership.companyId, async (transaction) => {
    const requestedKeys = writes.map((write) => write.idempotencyKey);
    const { caller, knownKeys } = await reloadCaller(transaction, membership, requestedKeys);
    const effectsByKey = new Map<string, CommandEffects>();

    for (const write of writes) {
      const { idempotencyKey } = write;
      let error: ApiError | null = null;
      if (!knownKeys.includes(idempotencyKey) && !effectsByKey.has(idempotencyKey)) {
        await sql`savepoint batch_write`.execute(transaction);
        try {
          effectsByKey.set(idempotencyKey, await applyWrite(transaction, caller, write));
        } catch (cause) {
          await sql`rollback to savepoint batch_write`.execute(transaction);
          error = convertToApiError(cause);
        }
      }
      outcomes.push({ idempotencyKey, error });
      if (error && error.status >= 500) break;
    }
    const effects = [...effectsByKey.values()];
    return {
      changes: effects.flatMap(({ changes }) => changes),
      alerts: effects.flatMap(({ alerts }) => alerts),
      idempotencyKeys: [...effectsByKey.keys()],
    };
  });
  return outcomes;
}
