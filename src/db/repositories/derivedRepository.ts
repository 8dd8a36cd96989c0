import { sql } from 'drizzle-orm';
import { fold } from '../../domain/text';
import { isAnyOf, upsertRows } from '../bulk';
import type { Db } from '../database';
import { recordKinds, type RecordKind, type RecordOf } from '../recordKinds';
import { projectActivity, searchEntries } from '../schema/derived';

export async function dropFromSearch(
  db: Db,
  ids: readonly string[],
): Promise<void> {
  await db.delete(searchEntries).where(isAnyOf(searchEntries.id, ids));
}

export async function indexForSearch<K extends RecordKind>(
  db: Db,
  kind: K,
  records: readonly RecordOf<K>[],
): Promise<void> {
  const { searchText } = recordKinds[kind];
  if (!searchText) {
    return;
  }
  const entries = records
    .filter(record => record.deletedAt === null)
    .map(record => {
      const { title, body = '' } = searchText(record);
      return { kind, id: record.id, title: fold(title), body: fold(body) };
    });
  await dropFromSearch(
    db,
    records.map(record => record.id),
  );
  await upsertRows(db, searchEntries, entries);
}

export async function trackProjectActivity<K extends RecordKind>(
  db: Db,
  kind: K,
  records: readonly RecordOf<K>[],
): Promise<void> {
  const latest = new Map<string, number>();
  for (const record of records) {
    const projectId = recordKinds[kind].projectOf?.(record);
    if (projectId) {
      latest.set(
        projectId,
        Math.max(record.updatedAt, latest.get(projectId) ?? 0),
      );
    }
  }
  await upsertRows(
    db,
    projectActivity,
    [...latest].map(([projectId, activeAt]) => ({ projectId, activeAt })),
    sql`excluded.activeAt > activeAt`,
  );
}
