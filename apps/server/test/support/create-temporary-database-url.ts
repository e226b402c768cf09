import { randomBytes } from 'node:crypto';
import { DEFAULT_DATABASE_URL } from '../../dev/database-administration';

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/logbook_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}
