import type { WorkRules } from '../attendance/hours';
import type { Instant } from '../time/local-time';

export interface Company extends WorkRules {
  id: string;
  name: string;
  /** The company's registration number (IČO): eight digits. */
  ico: string | null;
  address: string | null;
  /** API path of the logo, such as `/logos/<companyId>/<logoId>.png`. */
  logoUrl: string | null;
  /** The key is sent to owners only. */
  inviteCode?: string;
  createdAt: Instant;
}

/** The longest break equals the shortest `breakAfterMinutes`, so a break never exceeds its shift. */
export const WORK_RULE_RANGES: Record<keyof WorkRules, { minimum: number; maximum: number }> = {
  standardDayMinutes: { minimum: 60, maximum: 720 },
  breakAfterMinutes: { minimum: 120, maximum: 720 },
  breakMinutes: { minimum: 0, maximum: 120 },
};

export const INVITE_CODE_LENGTH = 8;

/** Omits the look-alike characters 0, O, Q, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPRSTUVWXYZ';

/** Formats `inviteCode` in two groups of four, such as `K7MP 4XR9`. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}\u00a0${inviteCode.slice(4)}`;
}

/** Formats `ico` as the business register does, such as `12 345 678`. */
export function formatIco(ico: string): string {
  return [ico.slice(0, 2), ico.slice(2, 5), ico.slice(5)].join('\u00a0');
}
