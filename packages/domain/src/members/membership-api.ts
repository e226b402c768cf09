import Joi from 'joi';
import { defineEndpoint, type EmptyObject } from '../api/endpoint';
import { idSchema } from '../api/field-schemas';
import type { Membership } from '../auth/session';
import type { Instant } from '../time/local-time';
import { type Role, ROLES } from './member';

export interface RoleChangeInput extends Membership {
  role: Role;
}

const MEMBER_PATH = '/members/:companyId/:uid';
const memberKeySchemas = { companyId: idSchema, uid: idSchema };
const memberKeySchema = Joi.object<Membership, true>(memberKeySchemas);

export const membershipEndpoints = {
  changeMemberRole: defineEndpoint<RoleChangeInput, EmptyObject>({
    method: 'PUT',
    path: `${MEMBER_PATH}/role`,
    summary: "Change a member's role. The company must keep an active owner with an account.",
    access: 'owner',
    inputSchema: Joi.object<RoleChangeInput, true>({ ...memberKeySchemas, role: Joi.string().valid(...ROLES) }),
  }),

  transferOwnership: defineEndpoint<Membership, EmptyObject>({
    method: 'POST',
    path: `${MEMBER_PATH}/ownership`,
    summary: 'Make another active member with an account an owner, and the caller a manager.',
    access: 'owner',
    inputSchema: memberKeySchema,
  }),

  deactivateMember: defineEndpoint<Membership, EmptyObject>({
    method: 'POST',
    path: `${MEMBER_PATH}/deactivate`,
    summary: "End a member's access at once. Their records, tools and open shift stay.",
    access: 'owner',
    inputSchema: memberKeySchema,
  }),

  reactivateMember: defineEndpoint<Membership, EmptyObject>({
    method: 'POST',
    path: `${MEMBER_PATH}/reactivate`,
    summary: "Restore a member's access, with their role and projects.",
    access: 'owner',
    inputSchema: memberKeySchema,
  }),

  renewPersonalInviteCode: defineEndpoint<Membership, { inviteCode: string }>({
    method: 'POST',
    path: `${MEMBER_PATH}/invite-code`,
    summary: 'Create or replace the single-use code that attaches an account to an active member without one.',
    access: 'owner',
    inputSchema: memberKeySchema,
  }),

  getLastSync: defineEndpoint<Membership, { lastSyncedAt: Instant | null }>({
    method: 'GET',
    path: `${MEMBER_PATH}/last-sync`,
    summary: 'Get the time, accurate to a minute, at which a phone of the member last synced.',
    access: 'owner',
    inputSchema: memberKeySchema,
  }),
};
