import type { CommandInput, CommandName, Language } from '@logbook/domain';
import type { TFunction } from 'i18next';

/** Lets a formatter translate a value and name the records that a command refers to by id. */
export interface ContentContext {
  t: TFunction;
  getMemberName: (uid: string) => string;
  findProjectName: (projectId: string) => string | undefined;
}

/** For each of `Commands`, returns what the user entered, which the Sync screen shows under the command's title. */
export type ContentFormatters<Commands> = {
  [Name in keyof Commands & CommandName]: (
    input: CommandInput<Name>,
    language: Language,
    context: ContentContext,
  ) => string;
};

/** Joins the non-empty `parts` of a command's content. */
export function joinContentParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
