import { sql, type SQL } from 'drizzle-orm';
import { fold } from '../../domain/text';
import { isAnyOf, upsertRows } from '../bulk';
import type { Db } from '../database';
import { recordKinds, type RecordKind, type RecordOf } from '../recordKinds';
import { projectActivity, searchEntries } from '../schema/derived';

const DEFAULT_AUTOMERGE = 4;

async function dropEntries(db: Db, ids: readonly string[]): Promise<void> {
  await db.delete(searchEntries).where(isAnyOf(searchEntries.id, ids));
}

/** FTS5 merges some of its index for each row deleted. That is left to later writes, which spread it out. */
export async function dropFromSearch(
  db: Db,
  ids: readonly string[],
): Promise<void> {
  const automerge = (segments: number): SQL =>
    sql.raw(
      `insert into search_index (search_index, rank) values ('automerge', ${segments})`,
    );
  await db.run(automerge(0));
  await dropEntries(db, ids);
  await db.run(automerge(DEFAULT_AUTOMERGE));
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
  await dropEntries(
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
