import type { SQL } from 'drizzle-orm';
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSharedQueue } from '../domain/queue';
import type { SqlDriver, SqlStatement, SqlValue } from '../ports/SqlDriver';
import { migrate } from './migrations/migrate';

/** What repositories query through. */
export type Db = SqliteRemoteDatabase;

/** A transaction runs alone, in its turn, so calling any method from inside a job can deadlock. */
export interface Database {
  read<T>(job: (db: Db) => PromiseLike<T>): Promise<T>;
  transaction<T>(job: (db: Db) => Promise<T>): Promise<T>;
  /** A transaction that reads nothing back, so SQLite can run all of it while the JavaScript thread renders. */
  runBatch(statements: readonly SQL[]): Promise<void>;
}

const dialect = new SQLiteAsyncDialect();

function compileStatement(statement: SQL): SqlStatement {
  const { sql, params } = dialect.sqlToQuery(statement);
  return [sql, params as SqlValue[]];
}

const connect = (driver: SqlDriver): Db =>
  drizzle(async (statement, params, method) => {
    if (method === 'run') {
      await driver.run(statement, params);
      return { rows: [] };
    }
    const rows = await driver.query(statement, params);
    // For `get`, the proxy wants the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const db = connect(driver);
  const { shared, alone } = createSharedQueue();
  try {
    await migrate(db);
  } catch (error) {
    await driver.close();
    throw error;
  }

  return {
    read: job => shared(() => job(db)),
    runBatch: statements =>
      alone(() => driver.runBatch(statements.map(compileStatement))),
    transaction: job =>
      alone(async () => {
        await driver.run('begin immediate', []);
        try {
          const result = await job(db);
          await driver.run('commit', []);
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and says so by failing.
          await driver.run('rollback', []).catch(() => undefined);
          throw error;
        }
      }),
  };
}
