import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import {
  administerDatabase,
  copyDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDatabaseName,
} from '../../../apps/server/dev/database-administration';

/** Ends every connection to the temporary database of `databaseUrl`, the LISTEN connection included. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    () =>
      sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${getDatabaseName(databaseUrl)}`,
  );
}

/** Runs `action` while the database of `databaseUrl` has no connection and accepts none. */
export async function runDuringOutage<Result>(databaseUrl: string, action: () => Promise<Result>): Promise<Result> {
  await administerDatabase(databaseUrl, (name) => sql`alter database ${name} allow_connections false`);
  await terminateConnections(databaseUrl);
  try {
    return await action();
  } finally {
    await administerDatabase(databaseUrl, (name) => sql`alter database ${name} allow_connections true`);
  }
}

/** Copies the database of `databaseUrl`, and returns a function that replaces the database with that copy. */
export async function createBackup(databaseUrl: string): Promise<() => Promise<void>> {
  const backupUrl = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(backupUrl));
  await runDuringOutage(databaseUrl, () => copyDatabase(databaseUrl, backupUrl));

  return async () => {
    await dropDatabase(databaseUrl);
    await copyDatabase(backupUrl, databaseUrl);
  };
}
