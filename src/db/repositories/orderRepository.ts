import { sql, type SQL } from 'drizzle-orm';
import type { Placed } from '../../domain/ordering';
import type { Db } from '../database';

const siblingsOf = {
  todo: (id: string): SQL =>
    sql`todos where projectId = (select projectId from todos where id = ${id})`,
  step: (id: string): SQL =>
    sql`steps where todoId = (select todoId from steps where id = ${id})`,
};

export type MovableKind = keyof typeof siblingsOf;

/** The list that the record is in, itself included, in order. */
export async function listSiblings(
  db: Db,
  kind: MovableKind,
  id: string,
): Promise<Placed[]> {
  const rows = await db.values<[string, number]>(
    sql`select id, sortIndex from ${siblingsOf[kind](id)} and deletedAt is null order by sortIndex, id`,
  );
  return rows.map(([siblingId, sortIndex]) => ({ id: siblingId, sortIndex }));
}
