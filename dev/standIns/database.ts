import { wrap } from 'comlink';
import type { SqlDriver, SqlValue } from '../../src/ports/SqlDriver';
import { deviceKey } from '../device';
import { refuseIfFull, refuseIfUnreadable } from './disk';
import type { SqliteWorker } from './sqliteWorker';

const sqlite = wrap<SqliteWorker>(
  new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
);

export const workerStarted: Promise<void> = sqlite.ping();
const firstTry = sqlite.open(deviceKey);
let isFirstTryUsed = false;

async function ensureOpen(): Promise<void> {
  const opening = isFirstTryUsed ? sqlite.open(deviceKey) : firstTry;
  isFirstTryUsed = true;
  if (!(await opening)) {
    const { UserError } = await import('../../src/types/errors');
    throw new UserError(
      'Furrow is open in another tab. Close that one, or add ?device=NAME to the address for a second device.',
    );
  }
}

async function query(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
  if (sql === 'commit') {
    refuseIfFull();
  } else if (sql !== 'rollback') {
    refuseIfUnreadable();
  }
  return sqlite.query(sql, params);
}

export async function openDatabase(): Promise<SqlDriver> {
  await ensureOpen();
  return {
    query,
    async run(sql, params) {
      await query(sql, params);
    },
    async runBatch(statements) {
      refuseIfFull();
      refuseIfUnreadable();
      await sqlite.runBatch(statements);
      // The benchmark reads this to time a cascade.
      performance.mark('batchCommitted');
    },
    // The worker owns the files for as long as the page lives.
    close: async () => undefined,
  };
}

export async function eraseDatabase(): Promise<void> {
  await ensureOpen();
  await sqlite.erase();
}
