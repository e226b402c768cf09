import { type Command, COMMANDS } from '@logbook/domain';
import type { CommandHandler, PreparationContext } from '../../database/command-handler';
import type { CompanyWrite } from '../../database/run-company-write';
import { commandHandlers } from './command-handlers';

export type PreparedCommand = Pick<CompanyWrite, 'minimumRole' | 'run'>;

/** Runs the preparation of a validated command, if it has one, and returns the part that needs the company lock. */
export async function prepareCommand(context: PreparationContext, { name, input }: Command): Promise<PreparedCommand> {
  // `Command` ties `input` to `name`; TypeScript loses that relation when it indexes `commandHandlers` with a union.
  const handler = commandHandlers[name] as CommandHandler<Command['input']>;
  return {
    minimumRole: COMMANDS[name].access,
    run:
      typeof handler === 'function'
        ? (writeContext) => handler(writeContext, input)
        : await handler.prepare(context, input),
  };
}
