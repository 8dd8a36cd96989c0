import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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
  dropFromSearch,
  indexForSearch,
  trackProjectActivity,
} from './repositories/derivedRepository';
import {
  applyPositions,
  getLiveRecord,
  getRecords,
  ORDERED_KINDS,
} from './repositories/recordRepository';
import {
  getVersions,
  queueRows,
  sendBefore,
  setEntries,
  setVersions,
  type Entry,
} from './repositories/versionRepository';

/** Small enough that preparing one batch never holds up a frame for long. */
const BATCH_SIZE = 500;

export type DraftOf<K extends RecordKind> = Draft<RecordOf<K>> & { id: string };

/** A local version waits to be sent; a remote one came from the store. */
export type Origin = 'local' | 'remote';

export type ChangedKind = RecordKind | 'setting';

export interface Change {
  kinds: Set<ChangedKind>;
  /** Whether the change left something to send. */
  unsent: boolean;
}

/** New values, or columns to take them from. */
export type Revision = Partial<
  Record<
    'deletedAt' | 'deletedWith' | 'projectId' | 'deletedProjectId',
    SQLWrapper | Instant | null
  >
>;

/** Two versions of one record. */
export interface Contest<K extends RecordKind> {
  loser: RecordOf<K>;
  winner: Partial<RecordOf<K>>;
}

/** The one way that records are written. It lives for one transaction. */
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

  /**
   * Sets some columns of every matching record as its newest version, and
   * returns their ids. The rows stay in SQLite, so thousands cost little.
   * Nothing is validated: it is for deleting, restoring and relinking.
   */
  async revise(
    kind: RecordKind,
    where: SQL | undefined,
    changes: Revision,
  ): Promise<string[]> {
    const { table } = recordKinds[kind];
    const revised = await this.db
      .update(table)
      .set({
        ...changes,
        updatedAt: sql`max(${this.now}, updatedAt + 1)`,
        writerId: this.writerId,
      })
      .where(where)
      .returning({ id: table.id });
    const ids = revised.map(({ id }) => id as string);
    if (ids.length > 0) {
      await this.followRevision(kind, ids, Boolean(changes.deletedAt));
    }
    return ids;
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

  private async followRevision(
    kind: RecordKind,
    ids: string[],
    areDeleted: boolean,
  ): Promise<void> {
    if (kind === 'note') {
      // A note must also list its new stamp among those that it has seen.
      const notes = await getRecords(this.db, kind, ids);
      await this.put(
        kind,
        notes.map(note => ({ ...note, seen: withSeen(note.seen, note) })),
        'local',
      );
      return;
    }
    await queueRows(this.db, kind, ids);
    if (recordKinds[kind].searchText) {
      await (areDeleted
        ? dropFromSearch(this.db, ids)
        : indexForSearch(this.db, kind, await getRecords(this.db, kind, ids)));
    }
    this.change.kinds.add(kind);
    this.change.unsent = true;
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
