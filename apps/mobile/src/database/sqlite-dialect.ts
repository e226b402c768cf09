import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqliteConnection, SqlValue } from '../platform/storage';

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await sqlite.executeSql(query.sql, query.parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streaming queries');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => executeStatement('COMMIT'),
    // SQLite rolls back by itself when the disk is full; the error of a second ROLLBACK would hide that cause.
    rollbackTransaction: () => executeStatement('ROLLBACK').catch(() => undefined),
    destroy: () => sqlite.close(),
  };
}

/** With `SqliteAdapter`, Kysely serialises all queries and transactions on the single connection. */
export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
