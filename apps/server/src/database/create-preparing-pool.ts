import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory of each connection, because updates and multi-row inserts have many variants. */
const MAX_STATEMENT_COUNT = 300;

/** A longer list, such as the ids of a sync page, needs a plan for its actual length. */
const MAX_VALUE_COUNT = 50;

/** Wraps `pool` so that PostgreSQL parses and plans a recurring statement once per connection. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function findStatementName(text: string, values: unknown[]): string | undefined {
    // A text without `values` can hold several statements, which cannot be prepared.
    if (values.length === 0 || values.flat().length > MAX_VALUE_COUNT) return undefined;
    if (!nameByText.has(text) && nameByText.size < MAX_STATEMENT_COUNT) {
      nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  async function connectClient(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const runQuery = (text: string, values: unknown[]): unknown =>
      client.query({ name: findStatementName(text, values), text, values });
    // The type also has an overload for cursors, which Kysely calls only when the dialect has a `cursor`.
    return {
      query: runQuery as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return { options: pool.options, connect: connectClient, end: () => pool.end() };
}
