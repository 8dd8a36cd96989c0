import { Emitter } from '../../../src/domain/emitter';
import {
  SyncStoreError,
  type SyncFailure,
  type SyncStore,
} from '../../../src/ports/SyncStore';
import type { MemoryZone } from './MemoryZone';

/** One device's way to iCloud, with everything that can go wrong on it. */
export class Connection implements SyncStore {
  readonly hints = new Emitter();
  /** The keys that each call carried, in either direction. */
  readonly pushes: string[][] = [];
  readonly pulls: string[][] = [];
  calls = 0;
  /** Stands around each push, to delay it, change it or lose its reply. */
  aroundPush = (records, send) => send(records);
  aroundPull = send => send();
  private failure: SyncStoreError | null = null;

  constructor(public zone: MemoryZone) {}

  fail(reason: SyncFailure, retryAfterMs?: number) {
    this.failure = new SyncStoreError(reason, retryAfterMs);
  }

  /** Fails the matching records of each push, and lets the rest through. */
  failRecords(matches, reason: SyncFailure, retryAfterMs?: number) {
    this.aroundPush = (records, send) =>
      sendAllBut(records.filter(matches), records, send, {
        reason,
        retryAfterMs,
      });
  }

  reconnect() {
    this.failure = null;
  }

  mend() {
    this.reconnect();
    this.aroundPush = (records, send) => send(records);
    this.aroundPull = send => send();
  }

  async pull(since, storeId) {
    this.dial();
    const page = await this.aroundPull(() => this.zone.pull(since, storeId));
    this.pulls.push(page.records.map(record => record.key));
    return page;
  }

  async push(records, storeId) {
    this.dial();
    this.pushes.push(records.map(record => record.key));
    return this.aroundPush(records, some => this.zone.push(some, storeId));
  }

  private dial() {
    this.calls += 1;
    if (this.failure) {
      throw this.failure;
    }
  }
}

export const sendAllBut = async (failing, records, send, failure) => [
  ...failing.map(({ key }) => ({ key, outcome: 'failed', ...failure })),
  ...(await send(records.filter(record => !failing.includes(record)))),
];
