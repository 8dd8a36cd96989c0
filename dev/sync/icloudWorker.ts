import { expose } from 'comlink';
import {
  SyncStoreError,
  type PullPage,
  type PushResult,
  type SyncFailure,
  type SyncRecord,
} from '../../src/ports/SyncStore';
import { StoredZone } from './StoredZone';

const zones = {
  first: new StoredZone('icloud-first'),
  second: new StoredZone('icloud-second'),
};

export type Account = keyof typeof zones;

/** An error would lose its reason on the way out of the worker. */
export type Reply<T> = { value: T } | { failure: SyncFailure };

const reply = <T>(call: Promise<T>): Promise<Reply<T>> =>
  call.then(
    value => ({ value }),
    error => ({
      failure: error instanceof SyncStoreError ? error.reason : 'rejected',
    }),
  );

const worker = {
  pull: (
    account: Account,
    since: string | null,
    storeId: string | null,
  ): Promise<Reply<PullPage>> => reply(zones[account].pull(since, storeId)),

  push: (
    account: Account,
    records: SyncRecord[],
    storeId: string,
    isFull: boolean,
  ): Promise<Reply<PushResult[]>> =>
    reply(zones[account].push(records, storeId, isFull)),

  async erase(): Promise<void> {
    await Promise.all(Object.values(zones).map(zone => zone.erase()));
  },
};

export type IcloudWorker = typeof worker;

expose(worker);
