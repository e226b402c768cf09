import { randomUUID } from 'node:crypto';
import type { Session } from '@logbook/domain';
import { insertAccount, type StoredAccount } from '../../src/features/auth/account-queries';
import { hashSecret } from '../../src/features/auth/secret-hashing';
import { startSession } from '../../src/features/auth/session-lifecycle';
import { type ApiClient, createApiClient } from './api-client';
import type { TestServer } from './start-test-server';

export type TestAccount = ApiClient & { session: Session };

export const TEST_PASSWORD = 'correct-password';

const passwordHash = await hashSecret(TEST_PASSWORD);

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-in account without a membership. It skips the verification mail, which is slow. */
export async function createTestAccount(server: TestServer, displayName = 'Ján Nový'): Promise<TestAccount> {
  const createdAt = server.clock.getNow();
  const account: StoredAccount = {
    accountId: randomUUID(),
    email: generateEmail(),
    passwordHash,
    displayName,
    language: 'sk',
    createdAt,
  };
  await insertAccount(server.database, account);
  const session = await startSession(server.database, account, createdAt);
  return { ...createApiClient(server.url, session), session };
}
