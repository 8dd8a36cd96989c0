import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../src/ports/SqlDriver';

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  'temp_store = memory',
];

export async function openDatabase(): Promise<SqlDriver> {
  const db = open({ name: 'furrow.db' });
  try {
    for (const pragma of PRAGMAS) {
      await db.execute(`pragma ${pragma}`, []);
    }
  } catch (error) {
    db.close();
    throw error;
  }
  return {
    async run(sql, params) {
      await db.execute(sql, params);
    },
    async runBatch(statements) {
      await db.executeBatch(statements);
    },
    query: async (sql, params) =>
      (await db.executeRaw(sql, params)).rawRows as SqlValue[][],
    close: async () => db.close(),
  };
}
