import { setImmediate } from 'node:timers/promises';
import {
  ApiError,
  type BatchEntry,
  type BatchResult,
  type Command,
  type CommandName,
  COMMANDS,
  parseInput,
} from '@logbook/domain';
import { type BatchWrite, runCompanyBatch } from '../../database/run-company-write';
import type { Caller, WriteTiming } from '../../database/write-context';
import { assertOwnCompany, assertRole } from '../../errors/access-assertions';
import { assertValueCount } from '../../errors/assert-value-count';
import { convertToApiError } from '../../errors/convert-to-api-error';
import type { Services } from '../../services';
import { prepareCommand, type PreparedCommand } from './prepare-command';

function isCommandName(name: string): name is CommandName {
  return Object.hasOwn(COMMANDS, name);
}

function parseCommand({ name, input: rawInput }: BatchEntry, caller: Caller): Command {
  if (!isCommandName(name)) throw new ApiError('invalid_input', `"name" ${name} is not a command`);
  assertRole(caller, COMMANDS[name].access);
  assertValueCount(rawInput);
  const input = parseInput<object>(COMMANDS[name].inputSchema, rawInput);
  assertOwnCompany(input, caller);
  return { name, input } as Command;
}

/** Defers `error` to the entry's turn, so that the entry fails alone, and only if it is not already committed. */
function createFailingCommand(error: unknown): PreparedCommand {
  return { minimumRole: 'worker', run: () => Promise.reject(convertToApiError(error)) };
}

/** Prepares all `entries` concurrently, so that a slow look-up delays the batch once. */
async function prepareWrites(
  services: Services,
  caller: Caller,
  entries: BatchEntry[],
  timing: WriteTiming,
): Promise<BatchWrite[]> {
  const validCommands: Command[] = [];

  async function prepareEntry(entry: BatchEntry): Promise<PreparedCommand> {
    const command = parseCommand(entry, caller);
    const earlierCommands = [...validCommands];
    validCommands.push(command);
    return prepareCommand({ services, caller, earlierCommands }, command);
  }

  async function prepareWrite(entry: BatchEntry): Promise<BatchWrite> {
    return {
      ...(await prepareEntry(entry).catch(createFailingCommand)),
      idempotencyKey: entry.idempotencyKey,
      timing: { ...timing, recordedAt: entry.recordedAt },
    };
  }

  const writes: Promise<BatchWrite>[] = [];
  for (const entry of entries) {
    writes.push(prepareWrite(entry));
    // Validation is synchronous, so other requests get a turn between entries.
    await setImmediate();
  }
  return Promise.all(writes);
}

export async function runBatch(
  services: Services,
  caller: Caller,
  entries: BatchEntry[],
  timing: WriteTiming,
): Promise<BatchResult[]> {
  const writes = await prepareWrites(services, caller, entries, timing);
  const outcomes = await runCompanyBatch(services, caller, writes);

  const lastError = outcomes.at(-1)?.error;
  if (lastError && lastError.status >= 500) {
    services.errorReporter.reportError(lastError.cause ?? lastError, { operation: 'runBatch', uid: caller.uid });
  }
  return outcomes.map(({ idempotencyKey, error }) => ({
    idempotencyKey,
    error: error && { code: error.code, message: error.message },
  }));
}
