import { truncateText } from '@logbook/domain';

const MAX_NAME_LENGTH = 28;

/** Shortens a `name` that precedes a date or a unit in a text with a line limit. It drops a word that the cut splits. */
export function shortenName(name: string): string {
  const shortName = truncateText(name, MAX_NAME_LENGTH);
  return shortName === name ? name : shortName.replace(/[\s,–-]+[^\s-]*…$/, '…');
}
