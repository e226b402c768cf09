import type { Command, InputOf } from '@logbook/domain';
import type { Services } from '../services';
import type { Caller, WriteContext, WriteStep } from './write-context';

export interface PreparationContext {
  services: Services;
  caller: Caller;
  /** The valid commands that precede this one in its batch. The database does not reflect them yet. */
  earlierCommands: Command[];
}

/**
 * A function that runs under the company lock, or an object whose `prepare` runs before the lock and returns such a
 * function. `prepare` is for slow look-ups. It also runs for a repeated command, so it must change nothing.
 */
export type CommandHandler<Input> =
  | ((context: WriteContext, input: Input) => Promise<void>)
  | { prepare: (context: PreparationContext, input: Input) => Promise<WriteStep> };

export type CommandHandlers<Commands> = { [Name in keyof Commands]: CommandHandler<InputOf<Commands[Name]>> };
