export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises statements and issues BEGIN, COMMIT and ROLLBACK itself. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates the durable database `fileName`. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
}

/** Small encrypted values. Keys match `[\w.-]+`. */
export interface Keystore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
