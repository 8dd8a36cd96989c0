import loadSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlStatement, SqlValue } from '../../src/ports/SqlDriver';

/** Long enough for the page that was just reloaded to let go. */
const LOCK_WAIT_MS = 3000;
const FILE = '/furrow.db';

// It warns that its other file system, which needs special headers, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
const loading = loadSqlite({
  print: () => undefined,
  printErr: () => undefined,
});
let opened: { pool: SAHPoolUtil; db: Database } | undefined;

/** A pool has one owner. The lock is held until this worker ends. */
const takeLock = (name: string): Promise<boolean> =>
  new Promise(resolve => {
    navigator.locks
      .request(
        name,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve(true)),
      )
      .catch(() => resolve(false));
  });

function getDatabase(): Database {
  if (!opened) {
    throw new Error('The database is not open.');
  }
  return opened.db;
}

const worker = {
  ping: (): void => undefined,

  /** False when another tab has this device open. */
  async open(name: string): Promise<boolean> {
    if (!opened && (await takeLock(name))) {
      const pool = await (
        await loading
      ).installOpfsSAHPoolVfs({ directory: name, initialCapacity: 3 });
      const db = new pool.OpfsSAHPoolDb(FILE);
      // The browser has no shared memory for the log, so it needs the exclusive mode.
      db.exec(
        'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma synchronous = full; pragma temp_store = memory',
      );
      // A page never closes its database, so each start reads the whole log.
      db.exec('pragma wal_autocheckpoint = 128');
      opened = { pool, db };
    }
    return opened !== undefined;
  },

  query(sql: string, bind: SqlValue[]): SqlValue[][] {
    return getDatabase().exec({
      sql,
      bind,
      rowMode: 'array',
      returnValue: 'resultRows',
    }) as SqlValue[][];
  },

  runBatch(statements: SqlStatement[]): void {
    getDatabase().transaction(db => {
      for (const [sql, bind] of statements) {
        db.exec({ sql, bind });
      }
    });
  },

  async erase(): Promise<void> {
    opened?.db.close();
    await opened?.pool.wipeFiles();
  },
};

export type SqliteWorker = typeof worker;

expose(worker);
// For the benchmark, which reports it beside the app's heap.
Object.assign(globalThis, {
  memoryBytes: async () => (await loading).wasm.heap8().length,
});
