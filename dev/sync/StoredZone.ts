import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math';
import type {
  PullPage,
  PushResult,
  SyncRecord,
} from '../../src/ports/SyncStore';
import {
  MemoryZone,
  type SavedRecord,
} from '../../test/sync/support/MemoryZone';

const MOST_BATCHES = 1000;

/** Batches of saved records are stored under the numbers from `first` up to `end`. */
interface Head {
  zoneId: string;
  first: number;
  end: number;
}

/** A zone that every tab shares, as a log in IndexedDB that each replays into its own memory. */
export class StoredZone {
  private readonly log: AsyncStorage;
  private zone = new MemoryZone('');
  private replayed = 0;

  constructor(private readonly name: string) {
    this.log = createAsyncStorage(name);
  }

  pull(since: string | null, storeId: string | null): Promise<PullPage> {
    return this.whenCurrent(() => this.zone.pull(since, storeId));
  }

  push(
    records: SyncRecord[],
    storeId: string,
    isFull: boolean,
  ): Promise<PushResult[]> {
    return this.whenCurrent(async head => {
      this.zone.isFull = isFull;
      const results = await this.zone.push(records, storeId);
      const saved = results
        .filter(result => result.outcome === 'saved')
        .flatMap(({ key }) => this.zone.records.get(key) ?? []);
      if (saved.length > 0) {
        await this.append(head, saved).catch(error => {
          // Memory is ahead of the log now, so the next call replays it afresh.
          this.zone = new MemoryZone('');
          throw error;
        });
      }
      return results;
    });
  }

  async erase(): Promise<void> {
    await navigator.locks.request(this.name, () => this.log.clear());
  }

  private async whenCurrent<T>(job: (head: Head) => Promise<T>): Promise<T> {
    return navigator.locks.request(this.name, async () => {
      const head = await this.readHead();
      if (head.zoneId !== this.zone.id) {
        this.zone = new MemoryZone(head.zoneId);
        this.replayed = 0;
      }
      for (const number of range(
        Math.max(this.replayed, head.first),
        head.end,
      )) {
        const batch: SavedRecord[] = JSON.parse(
          (await this.log.getItem(String(number))) as string,
        );
        batch.forEach(record => this.zone.load(record));
      }
      this.replayed = head.end;
      return job(head);
    });
  }

  private async readHead(): Promise<Head> {
    let text = await this.log.getItem('head');
    if (text === null) {
      text = JSON.stringify({ zoneId: crypto.randomUUID(), first: 0, end: 0 });
      await this.log.setItem('head', text);
    }
    return JSON.parse(text);
  }

  /** A log that has grown long is replaced by one batch of everything. */
  private async append(
    { zoneId, first, end }: Head,
    saved: SavedRecord[],
  ): Promise<void> {
    const isLong = end - first >= MOST_BATCHES;
    await this.log.setMany({
      head: JSON.stringify({
        zoneId,
        first: isLong ? end : first,
        end: end + 1,
      }),
      [end]: JSON.stringify(isLong ? [...this.zone.records.values()] : saved),
    });
    this.replayed = end + 1;
    if (isLong) {
      await this.log.removeMany(range(first, end).map(String));
    }
  }
}
