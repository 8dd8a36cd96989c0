import { sql, type SQL } from 'drizzle-orm';
import { firstLine } from '../../domain/text';
import type { Instant } from '../../types/fields';
import type { DeletableKind, DeletedItem, Page } from '../../types/views';
import type { Db } from '../database';
import { readPage } from '../paging';
import { recordKinds } from '../recordKinds';

const titles: Record<DeletableKind, SQL> = {
  project: sql`name`,
  todo: sql`title`,
  step: sql`title`,
  note: sql`iif(title = '', substr(body, 1, 120), title)`,
  resource: sql`title`,
  template: sql`name`,
  session: sql`(actualSec / 60) || ' min of focus'`,
};

/** What was deleted since then, latest first, without what went along with it. */
export function listDeleted(
  db: Db,
  since: Instant,
  limit: number,
): Promise<Page<DeletedItem>> {
  const lists = (Object.keys(titles) as DeletableKind[]).map(kind => {
    const { table } = recordKinds[kind];
    const onItsOwn =
      'deletedWith' in table ? sql`deletedWith is null` : sql`true`;
    return sql`select ${kind}, id, ${titles[kind]}, deletedAt from ${table} where deletedAt > ${since} and ${onItsOwn}`;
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
