import { truncateText } from '@logbook/domain';

const MAX_NAME_LENGTH = 28;

/** Shortens a `name` for a text with a line limit. It drops a word that the cut splits. */
export function shortenName(name: string, maxLength = MAX_NAME_LENGTH): string {
  const shortName = truncateText(name, maxLength);
  return shortName === name ? name : shortName.replace(/[\s,–-]+[^\s-]*…$/, '…');
}
