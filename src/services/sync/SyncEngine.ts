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

/** One cycle of sync. The caller makes sure that two never overlap. */
export class SyncEngine {
  /** Fires each time a call to the store has worked. */
  readonly progress = new Emitter<keyof SyncStore>();
  private readonly store: SyncStore;
  private readonly inbox: Inbox;
  private readonly outbox: Outbox;
  private hasRetriedSetAside = false;

  constructor(
    private readonly records: RecordStore,
    private readonly settings: SettingsService,
    ports: Pick<Ports, 'syncStore' | 'clock'>,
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
      await settleOrphans(this.records);
    } finally {
      // Deleted things must also go from a device that never reaches iCloud.
      await purgeExpired(this.records);
    }

    const { saved, resolved, refused } = await this.outbox.send(storeId, () =>
      this.progress.emit('push'),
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
    let since = bound?.cursor ?? null;
    let page = await this.store
      .pull(since, bound?.storeId ?? null)
      .catch(error => {
        if (!isFailure(error, 'cursorExpired')) {
          throw error;
        }
        return this.store.pull(null, bound?.storeId ?? null);
      });
    for (;;) {
      const { storeId, cursor, more } = page;
      // The next page travels while this one is stored. Its failure is met below.
      const next: Promise<PullPage> | null = more
        ? this.store.pull(cursor, storeId)
        : null;
      next?.catch(() => undefined);
      if (cursor !== since) {
        await this.inbox.receive(page.records, db =>
          updateBinding(db, { storeId, cursor }),
        );
      }
      this.progress.emit('pull');
      if (!next) {
        return storeId;
      }
      since = cursor;
      page = await next;
    }
  }
}
