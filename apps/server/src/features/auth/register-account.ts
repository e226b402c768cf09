import { randomUUID } from 'node:crypto';
import type { RegistrationInput, Session } from '@logbook/domain';
import type { Services } from '../../services';
import { insertAccount } from './account-queries';
import { redeemCode } from './redeem-code';

export function registerAccount(services: Services, input: RegistrationInput, ipAddress: string): Promise<Session> {
  const { email, displayName, language } = input;
  const account = { accountId: randomUUID(), email, displayName, language, createdAt: services.clock.getNow() };
  return redeemCode(services, { ...input, purpose: 'registration', ipAddress }, (transaction, passwordHash) =>
    insertAccount(transaction, { ...account, passwordHash }),
  );
}
