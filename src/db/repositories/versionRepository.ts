import { and, eq } from 'drizzle-orm';
import type { Version } from '../../types/records';
import { isAnyOf, upsertRows } from '../bulk';
import type { Db } from '../database';
import { versions } from '../schema/sync';

/** The current stamps of these records, by id, purged ones included. */
export async function getVersions(
  db: Db,
  kind: string,
  ids: readonly string[],
): Promise<Map<string, Version>> {
  const { id, updatedAt, writerId, deletedAt } = versions;
  const rows = await db
    .select({ id, updatedAt, writerId, deletedAt })
    .from(versions)
    .where(and(eq(versions.kind, kind), isAnyOf(id, ids)));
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
    records.map(({ id, updatedAt, writerId, deletedAt }) => ({
      kind,
      id,
      updatedAt,
      writerId,
      deletedAt,
      unsent,
      purged: false,
    })),
  );
