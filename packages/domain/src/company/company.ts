import type { WorkRules } from '../attendance/hours';
import type { Instant } from '../time/local-time';

export interface Company extends WorkRules {
  id: string;
  name: string;
  /** API path of the logo, such as `/logos/<companyId>/<logoId>.png`. */
  logoUrl: string | null;
  /** The key is sent to owners only. */
  inviteCode?: string;
  createdAt: Instant;
}

export const INVITE_CODE_LENGTH = 8;

/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Formats `inviteCode` in two groups of four, such as `K7MP 4XR9`. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}\u00a0${inviteCode.slice(4)}`;
}
