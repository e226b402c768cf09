import type { Command, Day, Instant } from '@logbook/domain';
import type { Caller, Change, WriteContext } from '../../src/database/write-context';
import { prepareCommand } from '../../src/features/sync/prepare-command';
import type { Services } from '../../src/services';

export interface SeedContext {
  /** `services.database` is the transaction of the whole seed. */
  services: Services;
  now: Instant;
  today: Day;
  /** The workdays of the six weeks before `today`, oldest first. */
  pastWorkdays: Day[];
  recordChange: (change: Change) => void;
}

export function createWriteContext(seed: SeedContext, caller: Caller, recordedAt: Instant): WriteContext {
  const { services, recordChange } = seed;
  return {
    database: services.database,
    caller,
    recordedAt,
    receivedAt: recordedAt,
    clockSkewMs: 0,
    recordChange,
    queueAlert: () => undefined,
  };
}

/** Runs `command` through its production handler, as if `caller` had sent it at `recordedAt`. */
export async function runSeedCommand(
  seed: SeedContext,
  caller: Caller,
  recordedAt: Instant,
  command: Command,
): Promise<void> {
  const { run } = await prepareCommand({ services: seed.services, caller, earlierCommands: [] }, command);
  await run(createWriteContext(seed, caller, recordedAt));
}
