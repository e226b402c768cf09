import { sql } from 'kysely';
import { test as baseTest, expect, inject } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import type { Database } from '../../src/database/tables';
import type {} from '../support/provided-context';

const test = baseTest.extend<{ databaseUrl: string; database: Database }>({
  databaseUrl: inject('databaseUrl'),
  database: async ({ databaseUrl }, use) => {
    const database = await connectDatabase(databaseUrl, 1);
    await use(database);
    await database.destroy();
  },
});

async function listPreparedStatements(database: Database): Promise<string[]> {
  const { rows } = await sql<{ statement: string }>`select statement from pg_prepared_statements`.execute(database);
  return rows.map((row) => row.statement);
}

test('prepares a recurring statement once', async ({ database }) => {
  await sql`select ${1}::int`.execute(database);
  await sql`select ${2}::int`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select $1::int']);
});

test('does not prepare a statement with a long array', async ({ database }) => {
  await sql`select ${Array.from({ length: 51 }, () => 0)}::int[]`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([]);
});

test('prepares at most 300 statements', async ({ database }) => {
  const statements = Array.from({ length: 301 }, (_, index) => sql`select ${1}::int + ${sql.lit(index)}`);

  await Promise.all(statements.map((statement) => statement.execute(database)));

  expect(await listPreparedStatements(database)).toHaveLength(300);
});
