export type SqlValue = string | number | null;

export type SqlStatement = [sql: string, params: SqlValue[]];

/** One SQLite connection. It runs statements in the order sent. */
export interface SqlDriver {
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** Runs `statements` in a transaction of their own, without returning to the JavaScript thread between them. */
  runBatch(statements: SqlStatement[]): Promise<void>;
  /** Each row is an array of values in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
