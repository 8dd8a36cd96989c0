import { and, count, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';
import type { Instant } from '../../types/fields';
import type { Version } from '../../types/records';
import { isAnyOf, selectRows, upsertRows } from '../bulk';
import type { Db } from '../database';
import { versions } from '../schema/sync';

/** What sync knows of one record. */
export type Entry = Omit<typeof versions.$inferSelect, 'turn' | 'precedes'>;

export type QueuedEntry = Entry & { turn: number };

const entryColumns = omit(getTableColumns(versions), ['turn', 'precedes']);

// Literals, since a bound value cannot select a partial index.
const isUnsent = sql`versions.unsent = 1`;
const isUnpurgedDeletion = sql`deletedAt is not null and purged = 0`;

export const versionColumnsOf = ({
  id,
  updatedAt,
  writerId,
  deletedAt,
  deletedWith = null,
}: Version & { deletedWith?: string | null }): Version &
  Pick<Entry, 'deletedWith'> => ({
  id,
  updatedAt,
  writerId,
  deletedAt,
  deletedWith,
});

/** The current stamps of these records, by id, purged ones included. */
export async function getVersions(
  db: Db,
  kind: string,
  ids: readonly string[],
): Promise<Map<string, Entry>> {
  const rows = await selectRows(
    db,
    entryColumns,
    sql`versions where kind = ${kind} and ${isAnyOf(versions.id, ids)}`,
  );
  return new Map(rows.map(row => [row.id, row]));
}

export const setVersions = (
  db: Db,
  kind: string,
  records: readonly Version[],
  unsent: boolean,
): Promise<void> =>
  upsertRows(
    db,
    versions,
    records.map(record => ({
      kind,
      ...versionColumnsOf(record),
      unsent,
      purged: false,
    })),
  );

export const setEntries = (db: Db, entries: readonly Entry[]): Promise<void> =>
  upsertRows(db, versions, entries);

export async function sendBefore(
  db: Db,
  kind: string,
  id: string,
  laterId: string,
): Promise<void> {
  await db
    .update(versions)
    .set({ precedes: laterId })
    .where(and(eq(versions.kind, kind), eq(versions.id, id)));
}

export async function countUnsent(db: Db): Promise<number> {
  const row = await db
    .select({ total: count() })
    .from(versions)
    .where(isUnsent)
    .get();
  return row?.total ?? 0;
}

/** The queue after that turn, without what must wait for another record to be sent. */
export const listSendable = (
  db: Db,
  afterTurn: number,
  limit: number,
): Promise<QueuedEntry[]> =>
  selectRows(
    db,
    { ...entryColumns, turn: versions.turn },
    // The plus signs keep SQLite from searching the whole queue for each record.
    sql`versions where ${isUnsent} and turn > ${afterTurn}
      and not exists (select 1 from versions copy where copy.precedes = versions.id and +copy.unsent)
      and not exists (select 1 from versions parent
        where parent.id = nullif(versions.deletedWith, versions.id) and +parent.unsent)
      order by turn limit ${limit}`,
  );

/** Takes each entry's new tag. One leaves the queue only if it is still what was sent. */
export async function markSent(db: Db, sent: readonly Entry[]): Promise<void> {
  const rows = sent.map(({ id, kind, tag, updatedAt, writerId, purged }) => [
    id,
    kind,
    tag,
    updatedAt,
    writerId,
    purged,
  ]);
  await db.run(sql`
    update versions set tag = sent.value ->> 2,
      unsent = (updatedAt, writerId, purged) != (sent.value ->> 3, sent.value ->> 4, sent.value ->> 5)
    from json_each(${JSON.stringify(rows)}) sent
    where versions.id = sent.value ->> 0 and kind = sent.value ->> 1`);
}

export async function setTag(db: Db, { kind, id, tag }: Entry): Promise<void> {
  await db
    .update(versions)
    .set({ tag })
    .where(and(eq(versions.kind, kind), eq(versions.id, id)));
}

/** Deletions up to that time, apart from those that the next complete pull may undo. */
export const listExpired = (
  db: Db,
  upTo: Instant,
  limit: number,
): Promise<Entry[]> =>
  db
    .select(entryColumns)
    .from(versions)
    .where(
      and(
        isUnpurgedDeletion,
        lte(versions.deletedAt, upTo),
        sql`ifnull(deletedWith, '') not in (select id from unchecked)`,
      ),
    )
    .limit(limit);
