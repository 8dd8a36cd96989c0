import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, selectRows } from '../bulk';
import type { Db } from '../database';
import {
  RECORD_KINDS,
  recordKinds,
  type RecordKind,
  type RecordOf,
  type RecordTable,
} from '../recordKinds';
import { searchEntries } from '../schema/derived';
import { positions } from '../schema/records';

export const ORDERED_KINDS: RecordKind[] = RECORD_KINDS.filter(
  kind => kind !== 'position' && 'sortIndex' in recordKinds[kind].table,
);

/** Whole records, deleted ones too unless `where` leaves them out. */
export async function findRecords<K extends RecordKind>(
  db: Db,
  kind: K,
  where?: SQL,
): Promise<RecordOf<K>[]> {
  const table: RecordTable = recordKinds[kind].table;
  const from = sql`${table} where ${where ?? sql`true`}`;
  return (await selectRows(db, getTableColumns(table), from)) as RecordOf<K>[];
}

export async function hasRecords(
  db: Db,
  kind: RecordKind,
  where: SQL | undefined,
): Promise<boolean> {
  const rows = await db.values(
    sql`select 1 from ${recordKinds[kind].table} where ${where} limit 1`,
  );
  return rows.length > 0;
}

export const getRecords = <K extends RecordKind>(
  db: Db,
  kind: K,
  ids: readonly string[],
): Promise<RecordOf<K>[]> =>
  findRecords(db, kind, isAnyOf(recordKinds[kind].table.id, ids));

export async function getLiveRecord<K extends RecordKind>(
  db: Db,
  kind: K,
  id: string,
): Promise<RecordOf<K> | null> {
  const [record] = await getRecords(db, kind, [id]);
  return record?.deletedAt === null ? record : null;
}

export async function dropSearchEntries(
  db: Db,
  ids: readonly string[],
): Promise<void> {
  await db.delete(searchEntries).where(isAnyOf(searchEntries.id, ids));
}

const DEFAULT_AUTOMERGE = 4;

async function setAutomerge(db: Db, segmentCount: number): Promise<void> {
  await db.run(
    sql.raw(
      `insert into search_index (search_index, rank) values ('automerge', ${segmentCount})`,
    ),
  );
}

export async function dropRows(
  db: Db,
  kind: RecordKind,
  ids: readonly string[],
): Promise<void> {
  const { table, searchText } = recordKinds[kind];
  await db.delete(table).where(isAnyOf(table.id, ids));
  if (searchText) {
    // FTS5 would merge index segments for each deleted row. Later writes spread that work out.
    await setAutomerge(db, 0);
    await dropSearchEntries(db, ids);
    await setAutomerge(db, DEFAULT_AUTOMERGE);
  }
}

/** Copies position records into the rows they place, where an index can order by them. */
export async function applyPositions(
  db: Db,
  kind: RecordKind,
  ids: readonly string[],
): Promise<void> {
  const { table } = recordKinds[kind];
  await db
    .update(table)
    .set({ sortIndex: positions.sortIndex })
    .from(positions)
    .where(and(eq(positions.id, table.id), isAnyOf(positions.id, ids)));
}
