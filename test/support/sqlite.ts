import { memoize } from 'es-toolkit/function';
import type { SqlDriver } from '../../src/ports/SqlDriver';

// Jest's own loader can't run sqlite-wasm's ES module; Node's can.
const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(__filename);
const loading = nodeRequire('@sqlite.org/sqlite-wasm').default({
  print() {},
  printErr() {},
});

/** sqlite-wasm calls only a Function of its own realm, and Jest has another. */
const forSqlite = callback =>
  Object.setPrototypeOf(callback, Object.getPrototypeOf(nodeRequire));

/** Real SQLite in memory. It outlives the drivers made for it, as a file would. */
export async function createSqlite() {
  const sqlite = await loading;
  sqlite.config.warn = () => {};
  const db = new sqlite.oo1.DB(':memory:');
  // Preparing a statement takes longer than running it, and the simulation runs millions.
  const cache = new Map();
  db.prepareOnce = memoize((sql: string) => db.prepare(sql), { cache });
  db.onclose = {
    before: forSqlite(() => cache.forEach(statement => statement.finalize())),
  };
  return db;
}

/** `beforeEach` may throw, to stand for a failed write or a kill. */
export function driverFor(
  db,
  beforeEach: (sql: string) => void = () => {},
): SqlDriver {
  const query = async (sql, params) => {
    beforeEach(sql);
    const statement = db.prepareOnce(sql);
    const rows = [];
    try {
      params.forEach((value, index) => statement.bind(index + 1, value));
      while (statement.step()) {
        rows.push(statement.get([]));
      }
      return rows;
    } finally {
      statement.reset(true);
    }
  };
  return {
    query,
    run: async (sql, params) => {
      await query(sql, params);
    },
    async runBatch(statements) {
      await query('begin', []);
      try {
        for (const [sql, params] of statements) {
          await query(sql, params);
        }
        await query('commit', []);
      } catch (error) {
        // After a kill, the relaunch has rolled back already.
        await query('rollback', []).catch(() => {});
        throw error;
      }
    },
    close: async () => {},
  };
}

/** How many steps SQLite's virtual machine takes during the job: a cost that no machine's speed changes. */
export async function countSteps(db, job: () => Promise<unknown>) {
  const { capi } = await loading;
  let steps = 0;
  const count = () => {
    steps += 1;
    return 0;
  };
  capi.sqlite3_progress_handler(db, 1, forSqlite(count), 0);
  await job();
  capi.sqlite3_progress_handler(db, 0, 0, 0);
  return steps;
}
