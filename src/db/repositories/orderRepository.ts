import { sql, type SQL } from 'drizzle-orm';
import type { Placed } from '../../domain/ordering';
import type { Db } from '../database';

const siblingsOf = {
  // Done todos are listed apart, and may share a place with an open one.
  todo: (id: string, afterId: string | null): SQL =>
    sql`todos where projectId = (select projectId from todos where id = ${id}) and (done = 0 or id = ${afterId})`,
  step: (id: string): SQL =>
    sql`steps where todoId = (select todoId from steps where id = ${id})`,
};

export type MovableKind = keyof typeof siblingsOf;

/** The list that the record is in, itself included, in order. */
export async function listSiblings(
  db: Db,
  kind: MovableKind,
  id: string,
  afterId: string | null,
): Promise<Placed[]> {
  const rows = await db.values<[string, number]>(
    sql`select id, sortIndex from ${siblingsOf[kind](id, afterId)} and deletedAt is null order by sortIndex, id`,
  );
  return rows.map(([siblingId, sortIndex]) => ({ id: siblingId, sortIndex }));
}
