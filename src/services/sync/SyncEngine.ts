import type { RecordStore } from '../../db/recordStore';
import {
  getBinding,
  rebind,
  updateBinding,
} from '../../db/repositories/syncRepository';
import { Emitter } from '../../domain/emitter';
import type { Ports } from '../../ports/Ports';
import {
  SyncStoreError,
  type PullPage,
  type SyncStore,
} from '../../ports/SyncStore';
import type { SettingsService } from '../SettingsService';
import { purgeExpired } from '../trash/purge';
import { GuardedStore, isFailure } from './GuardedStore';
import { Inbox } from './Inbox';
import { settleOrphans } from './orphans';
import { Outbox } from './Outbox';
import { decode, type DecodedRecord } from './wireFormat';

/** About 3,000 todos. Reads wait while a batch is stored. */
const MAX_BATCH_CHARACTERS = 1_000_000;

type DecodedPage = Omit<PullPage, 'records'> & { records: DecodedRecord[] };

/** One cycle of sync. The caller makes sure that two never overlap. */
export class SyncEngine {
  /** Fires each time a call to the store has worked, with how many records it saved there. */
  readonly progress = new Emitter<number>();
  private readonly store: SyncStore;
  private readonly inbox: Inbox;
  private readonly outbox: Outbox;
  private hasRetriedSetAside = false;

  constructor(
    private readonly records: RecordStore,
    private readonly settings: SettingsService,
    private readonly ports: Pick<Ports, 'syncStore' | 'clock'>,
  ) {
    this.store = new GuardedStore(ports);
    this.inbox = new Inbox(records, settings);
    this.outbox = new Outbox(records, settings, this.inbox, this.store);
  }

  /** Pulls, purges and pushes. Tells whether the push changed anything, here or in the store. */
  async runCycle(): Promise<boolean> {
    await this.settings.checkQueue();
    if (!this.hasRetriedSetAside) {
      await this.inbox.retrySetAside();
      this.hasRetriedSetAside = true;
    }

    let storeId: string;
    try {
      storeId = await this.pull();
      await settleOrphans(this.records, this.ports.clock);
    } finally {
      // Deleted things must also go from a device that never reaches iCloud.
      await purgeExpired(this.records);
    }

    const { saved, resolved, refused } = await this.outbox.send(
      storeId,
      count => this.progress.emit(count),
    );
    if (refused > 0) {
      throw new SyncStoreError('rejected');
    }
    await this.records.write(({ db, now }) =>
      updateBinding(db, { storeId, syncedAt: now }),
    );
    return saved + resolved > 0;
  }

  /** Binds to whichever store answers now, and queues everything for it. */
  async adoptStore(): Promise<void> {
    const { storeId } = await this.store.pull(null, null);
    await this.records.write(async ({ db }) => {
      if ((await getBinding(db))?.storeId !== storeId) {
        await rebind(db, storeId);
      }
    });
  }

  /** Returns the store's id. */
  private async pull(): Promise<string> {
    const bound = await this.records.read(getBinding);
    const boundId = bound?.storeId ?? null;
    let since = bound?.cursor ?? null;
    let pages = await this.fetchPages(since, boundId).catch(error => {
      if (!isFailure(error, 'cursorExpired')) {
        throw error;
      }
      return this.fetchPages(null, boundId);
    });
    for (;;) {
      const { storeId, records, cursor, more } = pages;
      // The next pages are fetched and decoded while SQLite stores these. `await next` handles a failure.
      const next = more ? this.fetchPages(cursor, storeId) : null;
      next?.catch(() => undefined);
      if (cursor !== since) {
        await this.inbox.receive(records, db =>
          updateBinding(db, { storeId, cursor }),
        );
      }
      this.progress.emit(0);
      if (!next) {
        return storeId;
      }
      since = cursor;
      pages = await next;
    }
  }

  /** Several pages as one, since a commit and the screens' reading cost more than a page does. */
  private async fetchPages(
    since: string | null,
    storeId: string | null,
  ): Promise<DecodedPage> {
    const records: DecodedRecord[] = [];
    let characterCount = 0;
    let page = await this.store.pull(since, storeId);
    for (;;) {
      for (const record of page.records) {
        records.push(decode(record));
        characterCount += record.payload.length;
      }
      // After a failure, the pages so far are returned. If it persists, the next call throws it.
      const nextPage =
        page.more && characterCount < MAX_BATCH_CHARACTERS
          ? await this.store.pull(page.cursor, page.storeId).catch(() => null)
          : null;
      if (!nextPage) {
        return { ...page, records };
      }
      page = nextPage;
    }
  }
}
