import Joi from 'joi';
import { defineEndpoint, type EmptyObject } from '../api/endpoint';
import { displayNameSchema } from '../members/member';
import { type Language, LANGUAGES } from '../text/language';
import type { Identity, Session } from './session';

export const MIN_PASSWORD_LENGTH = 8;
export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MIN = 10;

const MAX_PASSWORD_LENGTH = 200;
const CODE_PURPOSES = ['registration', 'password_reset'] as const;

export type CodePurpose = (typeof CODE_PURPOSES)[number];

export interface Credentials {
  email: string;
  password: string;
}

export interface VerificationCodeInput {
  email: string;
  purpose: CodePurpose;
  language: Language;
}

export interface PasswordResetInput extends Credentials {
  code: string;
}

export interface RegistrationInput extends PasswordResetInput {
  displayName: string;
  language: Language;
}

export const emailSchema = Joi.string().trim().lowercase().max(254).email({ tlds: false });
export const passwordSchema = Joi.string().normalize('NFC').max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
export const languageSchema = Joi.string().valid(...LANGUAGES);

const verificationCodeSchema = Joi.string().replace(/[\s-]/g, '').length(VERIFICATION_CODE_LENGTH).alphanum();

export const authEndpoints = {
  sendVerificationCode: defineEndpoint<VerificationCodeInput, EmptyObject>({
    method: 'POST',
    path: '/verification-codes',
    summary: 'E-mail a six-digit code. The response is the same for registered and unknown addresses.',
    access: 'anonymous',
    inputSchema: Joi.object<VerificationCodeInput, true>({
      email: emailSchema,
      purpose: Joi.string().valid(...CODE_PURPOSES),
      language: languageSchema,
    }),
  }),

  registerAccount: defineEndpoint<RegistrationInput, Session>({
    method: 'POST',
    path: '/accounts',
    summary:
      'Create an account with a registration code, and sign in. No account exists before its e-mail is verified.',
    access: 'anonymous',
    inputSchema: Joi.object<RegistrationInput, true>({
      email: emailSchema,
      code: verificationCodeSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      language: languageSchema,
    }),
  }),

  resetPassword: defineEndpoint<PasswordResetInput, Session>({
    method: 'POST',
    path: '/password-resets',
    summary: 'Set a new password with a reset code, revoke all other sessions, and sign in.',
    access: 'anonymous',
    inputSchema: Joi.object<PasswordResetInput, true>({
      email: emailSchema,
      code: verificationCodeSchema,
      password: newPasswordSchema,
    }),
  }),

  createSession: defineEndpoint<Credentials, Session>({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign in.',
    access: 'anonymous',
    inputSchema: Joi.object<Credentials, true>({
      email: emailSchema,
      password: passwordSchema,
    }),
  }),

  getIdentity: defineEndpoint<EmptyObject, Identity>({
    method: 'GET',
    path: '/sessions/current',
    summary: 'Get the account and the active membership of the session token.',
    access: 'account',
    inputSchema: Joi.object({}),
  }),

  deleteSession: defineEndpoint<EmptyObject, EmptyObject>({
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'Sign out: revoke the session token.',
    access: 'account',
    inputSchema: Joi.object({}),
  }),
};
