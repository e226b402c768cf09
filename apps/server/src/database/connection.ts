import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../errors/startup-error';
import { createPreparingPool } from './create-preparing-pool';
import type { Database, Tables } from './tables';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Releases the company lock of a process that stopped responding inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const INVALID_CATALOG_NAME = '3D000';

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  typeParsers.setTypeParser(DATE, (text) => text);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types: createTypeParsers(),
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and is replaced. Its `error` event would otherwise end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function isUnknownDatabaseError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME;
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

/** Returns a tested connection pool, or throws a `StartupError` whose `cause` is the driver's error. */
export async function connectDatabase(databaseUrl: string, poolSize: number): Promise<Database> {
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(createPool(databaseUrl, poolSize)) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await pingDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    // The `AggregateError` of a host name with several addresses has a `code` and an empty `message`.
    const { message, code } = error as NodeJS.ErrnoException;
    const action = isUnknownDatabaseError(error) ? 'Create the database' : 'Start PostgreSQL';
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). ${action}, or set DATABASE_URL to its address: ` +
        'postgres://USER:PASSWORD@HOST:5432/DATABASE.',
      { cause: error },
    );
  }
}

/** Runs `read` in one REPEATABLE READ transaction, so that all its queries see the same commits. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
