import { normalizeText } from '@logbook/domain';

/** Splits an address or a query into lowercase ASCII words and numbers. */
export function listAddressWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}
