export interface SyncRecord {
  /** Names the record in the store: ASCII, at most 255 characters. */
  key: string;
  /** JSON that the store keeps without reading. */
  payload: string;
  /** The store's opaque version tag. Null for a record it has never held. */
  tag: string | null;
}

export interface PullPage {
  /** The iCloud account plus a random id saved in the zone. */
  storeId: string;
  records: SyncRecord[];
  cursor: string;
  more: boolean;
}

export type PauseReason = 'signedOut' | 'full' | 'offline' | 'storeChanged';

export type SyncFailure =
  | PauseReason
  /** Pull again from the start. */
  | 'cursorExpired'
  /** Send fewer records at once. */
  | 'tooLarge'
  /** Anything else that the store refused. */
  | 'rejected';

export type PushResult = { key: string } & (
  | { outcome: 'saved'; tag: string }
  | { outcome: 'conflict'; current: SyncRecord }
  /** The store does not know the tag's record: forget the tag and send again. */
  | { outcome: 'unknownItem' }
  | { outcome: 'failed'; reason: SyncFailure; retryAfterMs?: number }
);

export class SyncStoreError extends Error {
  readonly reason: SyncFailure;
  readonly retryAfterMs?: number;

  constructor(reason: SyncFailure, retryAfterMs?: number) {
    super(reason);
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

/**
 * Both calls reject with a SyncStoreError. `storeId` is the store that this
 * device is bound to: if it is gone or another one answers, they reject with
 * `storeChanged` and move nothing.
 */
export interface SyncStore {
  /** Saves each record only if its tag is current. Not atomic. */
  push(records: SyncRecord[], storeId: string): Promise<PushResult[]>;
  /** A null `storeId` accepts whichever store is there, creating it if need be. */
  pull(since: string | null, storeId: string | null): Promise<PullPage>;
}
