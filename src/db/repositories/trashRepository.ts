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

/** A condition on `versions`: a project or todo that is not in Recently Deleted because it expired or was discarded. */
const isUnrestorableParent = (since: Instant): SQL =>
  sql`kind in ('project', 'todo') and (deletedAt <= ${since} or deletedWith = id)`;

export async function isRestorable(
  db: Db,
  parentId: string,
  since: Instant,
): Promise<boolean> {
  const rows = await db.values(
    sql`select 1 from versions where id = ${parentId} and ${isUnrestorableParent(since)}`,
  );
  return rows.length === 0;
}

function selectDeletedItems(kind: DeletableKind, since: Instant): SQL {
  const { table } = recordKinds[kind];
  const columns = sql`${kind}, id, ${titles[kind]}, deletedAt`;
  if (!('deletedWith' in table)) {
    return sql`select ${columns} from ${table} where deletedAt > ${since}`;
  }
  // The second query finds orphans: a cascade gives a child its parent's `deletedAt`, and a later pull does not.
  return sql`
    select ${columns} from ${table} where deletedAt > ${since} and deletedWith is null
    union all
    select ${columns} from (
      select id as parentId, deletedAt as parentDeletedAt from versions
      where id in (select distinct deletedWith from ${table} where deletedAt is not null)
        and ${isUnrestorableParent(since)})
    cross join ${table}
    where deletedWith = parentId and deletedAt > ${since} and deletedAt != parentDeletedAt`;
}

/** What was deleted after `since`, latest first, without the records that a parent's restore includes. */
export function listDeleted(
  db: Db,
  since: Instant,
  limit: number,
): Promise<Page<DeletedItem>> {
  const lists = (Object.keys(titles) as DeletableKind[]).map(kind =>
    selectDeletedItems(kind, since),
  );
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
