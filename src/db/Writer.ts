import { chunk } from 'es-toolkit/array';
import type { Placed } from '../domain/ordering';
import { LOWEST_STAMP, nextStamp, withSeen } from '../domain/versions';
import { UserError } from '../types/errors';
import type { Instant } from '../types/fields';
import type { Draft, Note, Version } from '../types/records';
import { upsertRows } from './bulk';
import type { Db } from './database';
import {
  recordKinds,
  type RecordKind,
  type RecordOf,
  type RecordTable,
} from './recordKinds';
import {
  indexForSearch,
  restoreSearchEntries,
  trackProjectActivity,
} from './repositories/derivedRepository';
import {
  applyPositions,
  getLiveRecord,
  hasRecords,
  ORDERED_KINDS,
} from './repositories/recordRepository';
import {
  getVersions,
  sendBefore,
  setEntries,
  setVersions,
  type Entry,
} from './repositories/versionRepository';
import { buildRevisionStatements, type Revision } from './revisions';

/** Small enough that preparing one batch never holds up a frame for long. */
const BATCH_SIZE = 1000;

export type DraftOf<K extends RecordKind> = Draft<RecordOf<K>> & { id: string };

/** A local version waits to be sent; a remote one came from the store. */
export type Origin = 'local' | 'remote';

export type ChangedKind = RecordKind | 'setting';

export interface Change {
  kinds: Set<ChangedKind>;
  /** Whether the change left something to send. */
  unsent: boolean;
}

/** Two versions of one record. */
export interface Contest<K extends RecordKind> {
  loser: RecordOf<K>;
  winner: Partial<RecordOf<K>>;
}

/** Stamps, stores, indexes and queues records. It lives for one transaction. */
export class Writer {
  readonly change: Change = { kinds: new Set(), unsent: false };
  readonly db: Db;
  readonly now: Instant;
  readonly writerId: string;

  constructor(db: Db, now: Instant, writerId: string) {
    this.db = db;
    this.now = now;
    this.writerId = writerId;
  }

  async require<K extends RecordKind>(
    kind: K,
    id: string,
  ): Promise<RecordOf<K>> {
    const record = await getLiveRecord(this.db, kind, id);
    if (!record) {
      throw new UserError(`This ${kind} has been deleted.`);
    }
    return record;
  }

  /** Writes each draft as the newest version of its record. */
  save<K extends RecordKind>(
    kind: K,
    drafts: readonly DraftOf<K>[],
  ): Promise<RecordOf<K>[]> {
    return this.stampAndPut(kind, drafts, previous =>
      nextStamp(this.now, previous),
    );
  }

  /** Changes some fields of a live record. */
  async update<K extends RecordKind>(
    kind: K,
    id: string,
    patch: Partial<DraftOf<K>>,
  ): Promise<void> {
    await this.save(kind, [{ ...(await this.require(kind, id)), ...patch }]);
  }

  /**
   * Writes drafts whose ids other devices may derive too. They start at the
   * lowest stamp, leave a live record alone, and are stamped afresh only to
   * replace a deletion. Returns those that were written.
   */
  saveDerived<K extends RecordKind>(
    kind: K,
    drafts: readonly DraftOf<K>[],
  ): Promise<RecordOf<K>[]> {
    return this.stampAndPut(kind, drafts, previous => {
      if (!previous) {
        return LOWEST_STAMP;
      }
      return previous.deletedAt === null ? null : nextStamp(this.now, previous);
    });
  }

  /**
   * Saves what the losers would take with them as records of their own, and
   * returns those. A copy is made once: one that the user deleted stays deleted.
   */
  async keepLosers<K extends RecordKind>(
    kind: K,
    contests: readonly Contest<K>[],
  ): Promise<RecordOf<K>[]> {
    const copies: RecordOf<K>[] = [];
    for (const { loser, winner } of contests) {
      const copy = recordKinds[kind].copyOfLoser?.(loser, winner);
      if (copy) {
        if ((await getVersions(this.db, kind, [copy.id])).size === 0) {
          await this.put(kind, [copy], 'local');
          copies.push(copy);
        }
        await sendBefore(this.db, kind, copy.id, loser.id);
      }
    }
    return copies;
  }

  /** Moves records in their lists without making new versions of their content. */
  async place(places: readonly Placed[]): Promise<void> {
    await this.save(
      'position',
      places.map(place => ({ ...place, deletedAt: null })),
    );
  }

  /** Applies `revisions` in order. */
  async revise(revisions: readonly Revision[]): Promise<void> {
    for (const revision of revisions) {
      const { kind, where, changes } = revision;
      if (!(await hasRecords(this.db, kind, where))) {
        continue;
      }
      if (changes.deletedAt === null) {
        await restoreSearchEntries(this.db, kind, where);
      }
      for (const statement of buildRevisionStatements(
        revision,
        this.now,
        this.writerId,
      )) {
        await this.db.run(statement);
      }
      this.change.kinds.add(kind);
      this.change.unsent = true;
    }
  }

  /** Stores valid records under the stamps they already carry. */
  async put<K extends RecordKind>(
    kind: K,
    records: readonly RecordOf<K>[],
    origin: Origin,
  ): Promise<void> {
    for (const batch of chunk(records, BATCH_SIZE)) {
      await this.putRows(kind, batch);
      await this.track(kind, batch, origin);
    }
  }

  /** As `put`, for a merge that has worked out the sync entries itself. */
  async putMerged<K extends RecordKind>(
    kind: K,
    records: readonly RecordOf<K>[],
    entries: readonly Entry[],
  ): Promise<void> {
    for (const batch of chunk(records, BATCH_SIZE)) {
      await this.putRows(kind, batch);
    }
    await setEntries(this.db, entries);
  }

  /** Notes the current versions for sync. Settings, which have no table, call only this. */
  async track(
    kind: ChangedKind,
    records: readonly Version[],
    origin: Origin,
  ): Promise<void> {
    const unsent = origin === 'local';
    await setVersions(this.db, kind, records, unsent);
    this.change.kinds.add(kind);
    this.change.unsent ||= unsent;
  }

  private async putRows<K extends RecordKind>(
    kind: K,
    batch: readonly RecordOf<K>[],
  ): Promise<void> {
    await upsertRows<RecordTable>(this.db, recordKinds[kind].table, batch);
    await indexForSearch(this.db, kind, batch);
    await trackProjectActivity(this.db, kind, batch);
    this.change.kinds.add(kind);
    for (const placed of ORDERED_KINDS) {
      if (kind === 'position' || kind === placed) {
        await applyPositions(
          this.db,
          placed,
          batch.map(record => record.id),
        );
        this.change.kinds.add(placed);
      }
    }
  }

  private async stampAndPut<K extends RecordKind>(
    kind: K,
    drafts: readonly DraftOf<K>[],
    stampAfter: (previous?: Version) => Instant | null,
  ): Promise<RecordOf<K>[]> {
    const written: RecordOf<K>[] = [];
    for (const batch of chunk(drafts, BATCH_SIZE)) {
      const previous = await getVersions(
        this.db,
        kind,
        batch.map(draft => draft.id),
      );
      const records = batch.flatMap(draft => {
        const updatedAt = stampAfter(previous.get(draft.id));
        return updatedAt === null ? [] : [this.stamp(kind, draft, updatedAt)];
      });
      await this.put(kind, records, 'local');
      written.push(...records);
    }
    return written;
  }

  private stamp<K extends RecordKind>(
    kind: K,
    draft: { id: string; seen?: Note['seen'] },
    updatedAt: Instant,
  ): RecordOf<K> {
    const stamp = { updatedAt, writerId: this.writerId };
    const seen = draft.seen && withSeen(draft.seen, stamp);
    return recordKinds[kind].schema.parse({ ...draft, ...stamp, seen });
  }
}
