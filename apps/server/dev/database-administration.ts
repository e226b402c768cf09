import { type RawBuilder, sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase, isUnknownDatabaseError } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate-database';
import type { Database } from '../src/database/tables';
import { StartupError } from '../src/errors/startup-error';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/logbook';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement about the database of `databaseUrl` from the `postgres` database of the same server. */
export async function administerDatabase(
  databaseUrl: string,
  buildStatement: (databaseName: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const maintenanceDatabase = await connectDatabase(url.href, 1);
  try {
    await buildStatement(sql.raw(pg.escapeIdentifier(getDatabaseName(databaseUrl)))).execute(maintenanceDatabase);
  } finally {
    await maintenanceDatabase.destroy();
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await administerDatabase(databaseUrl, (name) => sql`create database ${name} template template0 encoding 'UTF8'`);
  } catch (cause) {
    throw new StartupError(
      `Cannot create the database of DATABASE_URL (${String(cause)}). Create it, or use a user with CREATEDB.`,
      { cause },
    );
  }
}

/** Connects to the database of `databaseUrl`, creating it if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string, poolSize: number): Promise<Database> {
  const database = await connectDatabase(databaseUrl, poolSize).catch(async (error: unknown) => {
    if (!(error instanceof StartupError && isUnknownDatabaseError(error.cause))) throw error;
    await createDatabase(databaseUrl);
    return connectDatabase(databaseUrl, poolSize);
  });
  await migrateDatabase(database);
  return database;
}

/** PostgreSQL refuses the copy while the database of `sourceUrl` has a connection. */
export function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  return administerDatabase(
    targetUrl,
    (name) => sql`create database ${name} template ${sql.id(getDatabaseName(sourceUrl))}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (name) => sql`drop database if exists ${name} with (force)`);
}

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/logbook_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}
