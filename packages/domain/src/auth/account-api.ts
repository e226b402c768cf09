import Joi from 'joi';
import { defineCommand, defineEndpoint, type EmptyObject } from '../api/endpoint';
import { displayNameSchema } from '../members/member';
import { languageSchema, newPasswordSchema, passwordSchema } from './auth-api';
import type { Account } from './session';

export type ProfileChanges = Partial<Pick<Account, 'displayName' | 'language'>>;

export interface PasswordConfirmation {
  /** The account's current password. */
  password: string;
}

export interface PasswordChangeInput extends PasswordConfirmation {
  newPassword: string;
}

export const passwordConfirmationSchema = Joi.object<PasswordConfirmation, true>({ password: passwordSchema });

export const accountCommands = {
  updateProfile: defineCommand<ProfileChanges>({
    method: 'PATCH',
    path: '/accounts/current',
    summary: "Change the account's language, or the name of the account and its active member.",
    access: 'worker',
    inputSchema: Joi.object<ProfileChanges, true>({
      displayName: displayNameSchema.optional(),
      language: languageSchema.optional(),
    }).min(1),
  }),
};

export const accountEndpoints = {
  changePassword: defineEndpoint<PasswordChangeInput, EmptyObject>({
    method: 'PUT',
    path: '/accounts/current/password',
    summary: 'Set a new password and revoke all other sessions.',
    access: 'account',
    inputSchema: Joi.object<PasswordChangeInput, true>({ password: passwordSchema, newPassword: newPasswordSchema }),
  }),

  deleteAccount: defineEndpoint<PasswordConfirmation, EmptyObject>({
    method: 'POST',
    path: '/accounts/current/deletion',
    summary: "Delete the account, its sessions and its coordinates. The name stays on each employer's records.",
    access: 'account',
    inputSchema: passwordConfirmationSchema,
  }),
};
