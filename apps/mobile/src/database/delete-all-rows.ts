import { sql } from 'kysely';
import type { Database } from './tables';

/** Empties every table. Creation order empties `records` before the tables that its triggers write. */
export async function deleteAllRows(transaction: Database): Promise<void> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid
  `.execute(transaction);
  for (const { name } of tables) await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
}
