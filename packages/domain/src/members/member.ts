import { createTextSchema } from '../api/field-schemas';

/** Ordered from the least to the most privileged. */
export const ROLES = ['worker', 'manager', 'owner'] as const;

export type Role = (typeof ROLES)[number];

export interface Member {
  uid: string;
  companyId: string;
  displayName: string;
  role: Role;
  trade: string | null;
  /** EUR per hour. The key is sent to owners only. */
  hourlyRate?: number | null;
  /** Attaches an account to this member. Sent to owners only, and only while the member has no account. */
  inviteCode?: string | null;
  active: boolean;
  hasAccount: boolean;
}

export const displayNameSchema = createTextSchema(80);
