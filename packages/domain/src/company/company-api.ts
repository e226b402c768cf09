import Joi from 'joi';
import { defineCommand, defineEndpoint, type EmptyObject } from '../api/endpoint';
import { createNullableTextSchema, createTextSchema, idSchema } from '../api/field-schemas';
import type { UploadReceipt } from '../api/media';
import type { WorkRules } from '../attendance/hours';
import type { PasswordConfirmation } from '../auth/account-api';
import { passwordSchema } from '../auth/auth-api';
import type { Membership } from '../auth/session';
import { type Company, INVITE_CODE_LENGTH, WORK_RULE_RANGES } from './company';

export interface CompanyInput {
  id: string;
  name: string;
  ownerUid: string;
}

export interface CompanyKey {
  companyId: string;
}

export type CompanyDetails = Pick<Company, 'name' | 'ico' | 'address'>;

export type CompanyChanges = Partial<CompanyDetails & WorkRules>;

export interface JoinCompanyInput {
  inviteCode: string;
  /** The id for the new member. A personal invite code ignores it. */
  uid: string;
}

export interface LogoKey {
  companyId: string;
  logoId: string;
}

export const companyNameSchema = createTextSchema(120);
export const inviteCodeSchema = Joi.string().replace(/[\s-]/g, '').uppercase().length(INVITE_CODE_LENGTH).alphanum();

/** Accepts spaces, the label `IČO:` and the former six-digit form, which it pads with zeros. */
const icoSchema = Joi.string()
  .replace(/^\s*i[čc]o\s*:?|\s/gi, '')
  .min(0)
  .allow(null)
  .pattern(/^(\d{6}|\d{8})?$/, 'IČO')
  .custom((digits: string) => (digits === '' ? null : digits.padStart(8, '0')));

export const companyDetailSchemas = { name: companyNameSchema, ico: icoSchema, address: createNullableTextSchema(200) };

function createWorkRuleSchema(ruleName: keyof WorkRules): Joi.NumberSchema {
  const { minimum, maximum } = WORK_RULE_RANGES[ruleName];
  return Joi.number().integer().min(minimum).max(maximum).optional();
}

export const companyCommands = {
  updateCompany: defineCommand<CompanyKey & CompanyChanges>({
    method: 'PATCH',
    path: '/companies/:companyId',
    summary: "Change the company's details or work rules. Stored shifts keep their rules.",
    access: 'owner',
    inputSchema: Joi.object<CompanyKey & CompanyChanges, true>({
      companyId: idSchema,
      ...companyDetailSchemas,
      standardDayMinutes: createWorkRuleSchema('standardDayMinutes'),
      breakAfterMinutes: createWorkRuleSchema('breakAfterMinutes'),
      breakMinutes: createWorkRuleSchema('breakMinutes'),
    }).fork(Object.keys(companyDetailSchemas), (schema) => schema.optional()),
  }),
};

const LOGO_PATH = '/logos/:companyId/:logoId.png';
const logoKeySchema = Joi.object<LogoKey, true>({ companyId: idSchema, logoId: idSchema });

export const companyEndpoints = {
  createCompany: defineEndpoint<CompanyInput, Membership>({
    method: 'PUT',
    path: '/companies/:id',
    summary: 'Create a company whose owner is the caller. Repeating the request returns the same membership.',
    access: 'account',
    inputSchema: Joi.object<CompanyInput, true>({ id: idSchema, name: companyNameSchema, ownerUid: idSchema }),
  }),

  joinCompany: defineEndpoint<JoinCompanyInput, Membership>({
    method: 'POST',
    path: '/members',
    summary:
      "Join as a new worker with a company's invite code, or as an existing member with their personal one. Repeating the request returns the same membership.",
    access: 'account',
    inputSchema: Joi.object<JoinCompanyInput, true>({ inviteCode: inviteCodeSchema, uid: idSchema }),
  }),

  renewInviteCode: defineEndpoint<CompanyKey, { inviteCode: string }>({
    method: 'POST',
    path: '/companies/:companyId/invite-code',
    summary: "Replace the company's invite code.",
    access: 'owner',
    inputSchema: Joi.object<CompanyKey, true>({ companyId: idSchema }),
  }),

  closeCompany: defineEndpoint<CompanyKey & PasswordConfirmation, EmptyObject>({
    method: 'POST',
    path: '/companies/:companyId/close',
    summary: 'Deactivate every member and invite code permanently. The records are retained.',
    access: 'owner',
    inputSchema: Joi.object<CompanyKey & PasswordConfirmation, true>({ companyId: idSchema, password: passwordSchema }),
  }),

  uploadLogo: defineEndpoint<LogoKey, UploadReceipt>({
    method: 'PUT',
    path: LOGO_PATH,
    summary: "Store a PNG or JPEG image and set it as the company's logoUrl.",
    access: 'owner',
    inputSchema: logoKeySchema,
    fileTransfer: 'upload',
  }),

  downloadLogo: defineEndpoint<LogoKey, never>({
    method: 'GET',
    path: LOGO_PATH,
    summary: "Download a logo of the caller's company.",
    access: 'worker',
    inputSchema: logoKeySchema,
    fileTransfer: 'download',
  }),
};
