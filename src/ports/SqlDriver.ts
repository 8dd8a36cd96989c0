export type SqlValue = string | number | null;

/** One SQLite connection. Callers send one statement at a time. */
export interface SqlDriver {
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** Each row is an array of values in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
