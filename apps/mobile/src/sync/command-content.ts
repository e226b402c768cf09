import type { CommandInput, CommandName, Language } from '@logbook/domain';

/** For each of `Commands`, returns what the user entered, which the Sync screen shows under the command's title. */
export type ContentFormatters<Commands> = {
  [Name in keyof Commands & CommandName]: (input: CommandInput<Name>, language: Language) => string;
};
