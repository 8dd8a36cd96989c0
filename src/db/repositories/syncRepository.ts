import { and, count, eq, getTableColumns, gt, ne, sql } from 'drizzle-orm';
import type { SyncRecord } from '../../ports/SyncStore';
import { isAnyOf, selectRows, upsertRows } from '../bulk';
import type { Db } from '../database';
import { binding, setAside, unchecked, versions } from '../schema/sync';

export type Binding = typeof binding.$inferSelect;

export const getBinding = (db: Db): Promise<Binding | undefined> =>
  db.select().from(binding).get();

export const updateBinding = (
  db: Db,
  changes: typeof binding.$inferInsert,
): Promise<void> => upsertRows(db, binding, [changes]);

/** Binds to another store, which has none of this device's records yet. */
export async function rebind(db: Db, storeId: string): Promise<void> {
  await db.delete(binding);
  await updateBinding(db, { storeId });
  await db.update(versions).set({ tag: null, unsent: true });
  await db.update(setAside).set({ tag: null });
}

/** Has the next pull start over, so that it brings these records again. */
export async function forgetVersions(
  db: Db,
  kind: string,
  ids: readonly string[],
): Promise<void> {
  await db
    .delete(versions)
    .where(and(eq(versions.kind, kind), isAnyOf(versions.id, ids)));
  await db.update(binding).set({ cursor: null });
}

export const addSetAside = (
  db: Db,
  records: readonly SyncRecord[],
): Promise<void> => upsertRows(db, setAside, records);

export async function dropSetAside(
  db: Db,
  keys: readonly string[],
): Promise<void> {
  await db.delete(setAside).where(isAnyOf(setAside.key, keys));
}

export const listSetAside = (
  db: Db,
  afterKey: string,
  limit: number,
): Promise<SyncRecord[]> =>
  db
    .select()
    .from(setAside)
    .where(gt(setAside.key, afterKey))
    .orderBy(setAside.key)
    .limit(limit);

export async function countSetAside(db: Db): Promise<number> {
  const row = await db.select({ total: count() }).from(setAside).get();
  return row?.total ?? 0;
}

export type Unchecked = Pick<
  typeof versions.$inferSelect,
  'id' | 'kind' | 'deletedAt' | 'purged'
>;

export const addUnchecked = (db: Db, ids: readonly string[]): Promise<void> =>
  upsertRows(
    db,
    unchecked,
    ids.map(id => ({ id })),
  );

export const hasUnchecked = async (db: Db): Promise<boolean> =>
  (await db.select().from(unchecked).limit(1)).length > 0;

export async function takeUnchecked(
  db: Db,
  limit: number,
  onlyKind?: string,
): Promise<Unchecked[]> {
  const { kind, deletedAt, purged } = versions;
  const taken = await selectRows(
    db,
    { ...getTableColumns(unchecked), kind, deletedAt, purged },
    sql`unchecked cross join versions using (id)
      where ${onlyKind === undefined ? ne(kind, 'position') : eq(kind, onlyKind)} limit ${limit}`,
  );
  await db.delete(unchecked).where(
    isAnyOf(
      unchecked.entry,
      taken.map(({ entry }) => entry),
    ),
  );
  return taken;
}

export async function clearUnchecked(db: Db): Promise<void> {
  await db.delete(unchecked);
}
