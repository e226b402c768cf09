import { hash, verify } from '@node-rs/argon2';

/** The algorithm is the library's default, Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Hashes a password or a verification code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret, ARGON2_OPTIONS);
}

/** Takes equally long without a `secretHash`, so that the response time does not reveal whether one exists. */
export async function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  if (secretHash !== undefined) return verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}
