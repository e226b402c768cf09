import { randomInt } from 'node:crypto';
import {
  addMinutes,
  ApiError,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LIFETIME_MIN,
  type VerificationCodeInput,
} from '@logbook/domain';
import { countAttempt } from '../../http/rate-limits';
import type { Services } from '../../services';
import { findAccount } from './account-queries';
import { hashSecret } from './secret-hashing';
import { upsertCode } from './verification-code-queries';
import { createCodeMail, createNoticeMail } from './verification-mail';

function generateCode(): string {
  return String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
}

/** Stores a code and sends one mail for every address, so that neither timing nor errors reveal a registration. */
export async function sendVerificationCode(
  services: Services,
  input: VerificationCodeInput,
  ipAddress: string,
): Promise<void> {
  const { database, clock, mailer } = services;
  const { email, purpose } = input;
  await countAttempt(services, [
    ['codeRequestPerEmail', email],
    ['dailyCodeRequestPerEmail', email],
    ['codeRequestPerIp', ipAddress],
  ]);

  const code = generateCode();
  const expiresAt = addMinutes(clock.getNow(), VERIFICATION_CODE_LIFETIME_MIN);
  await upsertCode(database, { email, purpose, codeHash: await hashSecret(code), expiresAt });

  const applicablePurpose = (await findAccount(database, email)) ? 'password_reset' : 'registration';
  const mail = purpose === applicablePurpose ? createCodeMail(input, code) : createNoticeMail(input);
  try {
    await mailer.sendMail(mail);
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'the mail server did not accept the message', { cause });
  }
}
