import { and, eq, sql, type SQL } from 'drizzle-orm';
import { firstLine } from '../../domain/text';
import type { Instant } from '../../types/fields';
import type { DeletableKind, DeletedItem, Page } from '../../types/views';
import type { Db } from '../database';
import { readPage } from '../paging';
import { recordKinds, type RecordTable } from '../recordKinds';
import { hasRecords } from './recordRepository';

const titles: Record<DeletableKind, SQL> = {
  project: sql`name`,
  todo: sql`title`,
  step: sql`title`,
  note: sql`iif(title = '', substr(body, 1, 120), title)`,
  resource: sql`title`,
  template: sql`name`,
  session: sql`(actualSec / 60) || ' min of focus'`,
};

/**
 * A condition on `table`: the record was deleted as an orphan, after its parent,
 * and that parent is not in Recently Deleted because it expired or was discarded.
 */
const hasUnrestorableParent = (
  table: RecordTable,
  since: Instant,
): SQL => sql`exists (
  select 1 from versions parent
  where parent.id = ${table}.deletedWith and parent.kind in ('project', 'todo')
    and parent.deletedAt != ${table}.deletedAt
    and (parent.deletedAt <= ${since} or parent.deletedWith = parent.id))`;

export async function isParentRestorable(
  db: Db,
  kind: DeletableKind,
  id: string,
  since: Instant,
): Promise<boolean> {
  const { table } = recordKinds[kind];
  return !(await hasRecords(
    db,
    kind,
    and(eq(table.id, id), hasUnrestorableParent(table, since)),
  ));
}

/** What was deleted after `since`, latest first, without the records that a parent's restore includes. */
export function listDeleted(
  db: Db,
  since: Instant,
  limit: number,
): Promise<Page<DeletedItem>> {
  const lists = (Object.keys(titles) as DeletableKind[]).map(kind => {
    const { table } = recordKinds[kind];
    const isListed =
      'deletedWith' in table
        ? sql`(deletedWith is null or ${hasUnrestorableParent(table, since)})`
        : sql`true`;
    return sql`select ${kind}, id, ${titles[kind]}, deletedAt from ${table} where deletedAt > ${since} and ${isListed}`;
  });
  return readPage(limit, async size => {
    const rows = await db.values<[DeletableKind, string, string, Instant]>(
      sql`${sql.join(lists, sql` union all `)} order by deletedAt desc limit ${size}`,
    );
    return rows.map(([kind, id, title, deletedAt]) => ({
      kind,
      id,
      title: firstLine(title) || 'Empty note',
      deletedAt,
    }));
  });
}
