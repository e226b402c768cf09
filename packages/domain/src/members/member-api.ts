import Joi from 'joi';
import { defineCommand } from '../api/endpoint';
import { createNullableTextSchema, idSchema } from '../api/field-schemas';
import { displayNameSchema, type Member } from './member';

export type MemberFields = Pick<Member, 'displayName' | 'trade'>;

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
};
