export type SqlValue = string | number | null;

/** One SQLite connection. It runs statements in the order sent. */
export interface SqlDriver {
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** Each row is an array of values in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
