import Joi from 'joi';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, idSchema } from '../api/field-schemas';
import type { UploadReceipt } from '../api/media';
import type { Membership } from '../auth/session';
import { INVITE_CODE_LENGTH } from './company';

export interface CompanyInput {
  id: string;
  name: string;
  ownerUid: string;
}

export interface JoinCompanyInput {
  inviteCode: string;
  /** The id for the new member. */
  uid: string;
}

export interface LogoKey {
  companyId: string;
  logoId: string;
}

export const companyNameSchema = createTextSchema(120);
export const inviteCodeSchema = Joi.string().replace(/[\s-]/g, '').uppercase().length(INVITE_CODE_LENGTH).alphanum();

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
    summary: 'Join the company of an invite code as a worker. Repeating the request returns the same membership.',
    access: 'account',
    inputSchema: Joi.object<JoinCompanyInput, true>({ inviteCode: inviteCodeSchema, uid: idSchema }),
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
