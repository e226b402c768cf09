import { ApiError, type Session } from '@logbook/domain';
import type { Database } from '../../database/tables';
import { limitFailedAttempts } from '../../http/rate-limits';
import type { Services } from '../../services';
import type { StoredAccount } from './account-queries';
import { hashSecret, verifySecret } from './secret-hashing';
import { startSession } from './session-lifecycle';
import { claimCodeAttempt, type CodeKey, deleteCode, type HashedCode } from './verification-code-queries';

interface Redemption extends CodeKey {
  code: string;
  password: string;
  ipAddress: string;
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', '"code" is incorrect, expired, used or out of attempts');
}

async function verifyCode({ database, clock }: Services, redemption: Redemption): Promise<HashedCode> {
  const storedCode = await claimCodeAttempt(database, redemption, clock.getNow());
  const isCodeCorrect = await verifySecret(storedCode?.codeHash, redemption.code);
  if (!storedCode || !isCodeCorrect) throw createInvalidCodeError();
  return storedCode;
}

/** Verifies `redemption.code`. One transaction then deletes the code, runs `saveAccount` and starts a session. */
export async function redeemCode(
  services: Services,
  redemption: Redemption,
  saveAccount: (transaction: Database, passwordHash: string) => Promise<StoredAccount | undefined>,
): Promise<Session> {
  const storedCode = await limitFailedAttempts(services, [['codeCheckPerIp', redemption.ipAddress]], () =>
    verifyCode(services, redemption),
  );
  const passwordHash = await hashSecret(redemption.password);

  return services.database.transaction().execute(async (transaction) => {
    // Of several concurrent requests with the correct code, only one deletes it.
    if (!(await deleteCode(transaction, storedCode))) throw createInvalidCodeError();
    const account = await saveAccount(transaction, passwordHash);
    if (!account) throw createInvalidCodeError();
    return startSession(transaction, account, services.clock.getNow());
  });
}
