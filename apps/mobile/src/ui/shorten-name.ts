import { truncateText } from '@logbook/domain';

const MAX_NAME_LENGTH = 26;

/** The `maxLength` of a name in a sentence. It tells similar sites apart and keeps the sentence's end in view. */
export const MAX_QUOTED_NAME_LENGTH = 44;

/** Shortens a `name` for a text with limited room. It leaves no comma or lone lowercase letter before the ellipsis. */
export function shortenName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return truncateText(name, maxLength).replace(/,?( [a-z])* ?…$/, '…');
}
