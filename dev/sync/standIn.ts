import { wrap } from 'comlink';
import { once } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { Emitter } from '../../src/domain/emitter';
import type { Ports } from '../../src/ports/Ports';
import { SyncStoreError } from '../../src/ports/SyncStore';
import { createSwitch } from '../switches';
import type { Account, IcloudWorker, Reply } from './icloudWorker';

const SLOW_MS = 8000;

export const icloud = createSwitch<
  'available' | 'offline' | 'signedOut' | 'full' | 'slow'
>('icloud', 'available');
export const icloudAccount = createSwitch<Account>('icloudAccount', 'first');

// The records stay in a worker, off the app's thread and heap, and load at the first call.
const worker = once(() =>
  wrap<IcloudWorker>(
    new Worker(new URL('./icloudWorker.ts', import.meta.url), {
      type: 'module',
    }),
  ),
);

const hints = new Emitter();
const hint = (): void => hints.emit();
const silentPushes = new BroadcastChannel('icloud');
silentPushes.addEventListener('message', hint);
window.addEventListener('online', hint);
window.addEventListener('offline', hint);
icloud.subscribe(hint);
icloudAccount.subscribe(hint);

async function call<T>(
  send: (account: Account) => Promise<Reply<T>>,
): Promise<T> {
  if (icloud.get() === 'slow') {
    await delay(SLOW_MS);
  }
  const state = navigator.onLine ? icloud.get() : 'offline';
  if (state === 'offline' || state === 'signedOut') {
    throw new SyncStoreError(state);
  }
  const reply = await send(icloudAccount.get());
  if ('failure' in reply) {
    throw new SyncStoreError(reply.failure);
  }
  return reply.value;
}

/** As when someone deletes the app's data in their iCloud settings, for both accounts. */
export async function eraseIcloud(): Promise<void> {
  await worker().erase();
  silentPushes.postMessage(null);
  hint();
}

export const syncPorts: Pick<Ports, 'syncStore' | 'onSyncHint'> = {
  syncStore: {
    pull: (since, storeId) =>
      call(account => worker().pull(account, since, storeId)),
    async push(records, storeId) {
      const results = await call(account =>
        worker().push(account, records, storeId, icloud.get() === 'full'),
      );
      if (results.some(result => result.outcome === 'saved')) {
        silentPushes.postMessage(null);
      }
      return results;
    },
  },
  onSyncHint: hints.subscribe,
};
