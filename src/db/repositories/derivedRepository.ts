import { and, sql, type SQL } from 'drizzle-orm';
import { fold } from '../../domain/text';
import { upsertRows } from '../bulk';
import type { Db } from '../database';
import { recordKinds, type RecordKind, type RecordOf } from '../recordKinds';
import { projectActivity, searchEntries } from '../schema/derived';
import { dropSearchEntries, findRecords } from './recordRepository';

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
  await dropSearchEntries(
    db,
    records.map(record => record.id),
  );
  await upsertRows(db, searchEntries, entries);
}

/** Indexes the deleted records that match `where` and have no search entry, before they are restored. */
export async function restoreSearchEntries(
  db: Db,
  kind: RecordKind,
  where: SQL | undefined,
): Promise<void> {
  const { table } = recordKinds[kind];
  const hasNoEntry = sql`not exists (select 1 from search_entries e where e.id = ${table.id})`;
  const records = await findRecords(db, kind, and(where, hasNoEntry));
  await indexForSearch(
    db,
    kind,
    records.map(record => ({ ...record, deletedAt: null })),
  );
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
