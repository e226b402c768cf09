import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createNullableTextSchema, idSchema } from '../api/field-schemas';
import type { Membership } from '../auth/session';
import { MAX_HOURLY_RATE } from './hourly-rate';
import { displayNameSchema, type Member } from './member';

export type MemberFields = Pick<Member, 'displayName' | 'trade'>;

export type MemberDetails = MemberFields & { hourlyRate: number | null };

export type MemberInput = MemberFields & Pick<Member, 'companyId' | 'uid'>;

export const memberFieldSchemas = { displayName: displayNameSchema, trade: createNullableTextSchema(60) };

export const memberCommands = {
  createMember: defineCommand<MemberInput>({
    method: 'PUT',
    path: '/members/:companyId/:uid',
    summary: 'Add a worker who has no account.',
    access: 'manager',
    inputSchema: Joi.object<MemberInput, true>({ companyId: idSchema, uid: idSchema, ...memberFieldSchemas }),
  }),

  updateMember: defineCommand<Membership & Partial<MemberDetails>>({
    method: 'PATCH',
    path: '/members/:companyId/:uid',
    summary: "Change a member's name, trade or hourly rate.",
    access: 'owner',
    inputSchema: Joi.object<Membership & Partial<MemberDetails>, true>({
      companyId: idSchema,
      uid: idSchema,
      displayName: memberFieldSchemas.displayName.optional(),
      trade: memberFieldSchemas.trade.optional(),
      hourlyRate: Joi.number().min(0).max(MAX_HOURLY_RATE).precision(2).allow(null).optional(),
    }),
  }),
};
