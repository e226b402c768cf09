import { truncateText } from '@logbook/domain';

const MAX_NAME_LENGTH = 28;

/** Shortens a `name` that precedes a date or a unit in a text with a line limit. */
export function shortenName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH).replace(/ …$/, '…');
}
