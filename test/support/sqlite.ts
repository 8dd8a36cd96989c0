import type { SqlDriver } from '../../src/ports/SqlDriver';

// Jest's own loader can't run sqlite-wasm's ES module; Node's can.
const nodeRequire = process
  .getBuiltinModule('module')
  .createRequire(__filename);
const loading = nodeRequire('@sqlite.org/sqlite-wasm').default({
  print() {},
  printErr() {},
});

/** Real SQLite in memory. It outlives the drivers made for it, as a file would. */
export async function createSqlite() {
  const sqlite = await loading;
  sqlite.config.warn = () => {};
  return new sqlite.oo1.DB(':memory:');
}

/** `beforeEach` may throw, to stand for a failed write or a kill. */
export function driverFor(
  db,
  beforeEach: (sql: string) => void = () => {},
): SqlDriver {
  const query = async (sql, bind) => {
    beforeEach(sql);
    return db
      .exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' })
      .map(row => [...row]);
  };
  return {
    query: async (sql, params) => [...(await query(sql, params))],
    run: async (sql, params) => {
      await query(sql, params);
    },
    close: async () => {},
  };
}
