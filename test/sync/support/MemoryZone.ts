import {
  SyncStoreError,
  type PullPage,
  type PushResult,
  type SyncRecord,
  type SyncStore,
} from '../../../src/ports/SyncStore';

export const CLOUDKIT_LIMITS = {
  pageRecords: 200,
  requestRecords: 400,
  requestBytes: 2_000_000,
  recordBytes: 1_000_000,
};

/** A record's tag is the number of the change that saved it. */
export type SavedRecord = SyncRecord & { tag: string };

const encoder = new TextEncoder();
const bytesOf = ({ payload }: SyncRecord): number =>
  encoder.encode(payload).length;

/** One CloudKit zone in memory. A wiped zone, or another account's, is another instance. */
export class MemoryZone implements SyncStore {
  readonly records = new Map<string, SavedRecord>();
  limits = CLOUDKIT_LIMITS;
  /** Refuses each record that would take more room than before. */
  isFull = false;
  /** By change number, with a hole where a record was saved again. */
  private readonly changes: (SavedRecord | undefined)[] = [];
  private cursorEra = 0;

  constructor(readonly id: string) {}

  expireCursors(): void {
    this.cursorEra += 1;
  }

  forget(key: string): void {
    const record = this.records.get(key);
    if (record) {
      this.records.delete(key);
      this.changes[Number(record.tag)] = undefined;
    }
  }

  /** Stores a record under the tag that it already has. */
  load(record: SavedRecord): void {
    this.forget(record.key);
    this.records.set(record.key, record);
    this.changes[Number(record.tag)] = record;
  }

  /** Stores a record whatever is there, and returns its tag. */
  overwrite(key: string, payload: string): string {
    const tag = String(this.changes.length);
    this.load({ key, payload, tag });
    return tag;
  }

  async pull(since: string | null, storeId: string | null): Promise<PullPage> {
    this.refuseOther(storeId ?? this.id);
    const prefix = `${this.id}/${this.cursorEra}/`;
    if (since !== null && !since.startsWith(prefix)) {
      throw new SyncStoreError('cursorExpired');
    }
    const records: SyncRecord[] = [];
    let next = since === null ? 0 : Number(since.slice(prefix.length));
    let bytes = 0;
    while (
      next < this.changes.length &&
      records.length < this.limits.pageRecords &&
      bytes < this.limits.requestBytes - this.limits.recordBytes
    ) {
      const record = this.changes[next++];
      if (record) {
        records.push(record);
        bytes += bytesOf(record);
      }
    }
    return {
      storeId: this.id,
      records,
      cursor: prefix + next,
      more: next < this.changes.length,
    };
  }

  async push(records: SyncRecord[], storeId: string): Promise<PushResult[]> {
    this.refuseOther(storeId);
    const bytes = records.reduce((sum, record) => sum + bytesOf(record), 0);
    if (
      records.length > this.limits.requestRecords ||
      bytes > this.limits.requestBytes
    ) {
      throw new SyncStoreError('tooLarge');
    }
    return records.map(record => this.save(record));
  }

  private save(record: SyncRecord): PushResult {
    const { key, payload, tag } = record;
    const current = this.records.get(key);
    if (!/^(?!_)[ -~]{1,255}$/.test(key)) {
      return { key, outcome: 'failed', reason: 'rejected' };
    }
    if (bytesOf(record) > this.limits.recordBytes) {
      return { key, outcome: 'failed', reason: 'tooLarge' };
    }
    if (tag !== (current?.tag ?? null)) {
      return current
        ? { key, outcome: 'conflict', current }
        : { key, outcome: 'unknownItem' };
    }
    if (this.isFull && payload.length > (current?.payload.length ?? 0)) {
      return { key, outcome: 'failed', reason: 'full' };
    }
    return { key, outcome: 'saved', tag: this.overwrite(key, payload) };
  }

  private refuseOther(storeId: string): void {
    if (storeId !== this.id) {
      throw new SyncStoreError('storeChanged');
    }
  }
}
