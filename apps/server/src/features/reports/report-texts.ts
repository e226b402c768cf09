import { capitalizeText, formatDay, formatTime, getLocalDay, type Instant } from '@logbook/domain';

export const NO_VALUE = '–';

/** Removes the line breaks of a name, so that its length limit also limits its height. */
export function formatSingleLine(name: string): string {
  return name.replace(/\s+/g, ' ');
}

/** Formats the name of a material or a machine. */
export function formatItemName(name: string): string {
  return capitalizeText(formatSingleLine(name));
}

/** Formats `instant` as `8. 1. 2027 o 16:05`. */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(getLocalDay(instant), 'numeric', 'sk')} o ${formatTime(instant)}`;
}

/** The numbers whose Slovak name starts with s or š, which take the preposition `zo` instead of `z`. */
const SIBILANT_NUMBER_PATTERN = /^([467]\d*|1[467]|1\d\d)$/;

export function formatPageNumber(pageNumber: number, pageCount: number): string {
  return `Strana ${pageNumber} ${SIBILANT_NUMBER_PATTERN.test(String(pageCount)) ? 'zo' : 'z'} ${pageCount}`;
}

export function formatPersonCount(count: number): string {
  if (count === 1) return '1 osoba';
  return count >= 2 && count <= 4 ? `${count} osoby` : `${count} osôb`;
}
