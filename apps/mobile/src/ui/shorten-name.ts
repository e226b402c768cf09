import { truncateText } from '@logbook/domain';

const MAX_NAME_LENGTH = 28;

/** Shortens a `name` for a text with a line limit. It leaves no comma or lone lowercase letter before the ellipsis. */
export function shortenName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return truncateText(name, maxLength).replace(/,?( [a-z])* ?…$/, '…');
}
