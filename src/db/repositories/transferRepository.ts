import { and, between, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type { TimesheetRow } from '../../domain/export/timesheet';
import type { Day } from '../../types/fields';
import { isAnyOf } from '../bulk';
import type { Db } from '../database';
import {
  RECORD_KINDS,
  recordKinds,
  type RecordKind,
  type RecordOf,
  type RecordTable,
} from '../recordKinds';
import { projects, sessions } from '../schema/records';
import { isLiveFocus, ownerColumns, toLiveProject } from './sessionRepository';

/** Rows of every kind, deleted ones too. */
export async function countRows(db: Db): Promise<number> {
  const counts = RECORD_KINDS.map(
    kind => sql`(select count(*) from ${recordKinds[kind].table})`,
  );
  const [row] = await db.values<[number]>(
    sql`select ${sql.join(counts, sql` + `)}`,
  );
  return row?.[0] ?? 0;
}

/** Whole records in the order of their ids, deleted ones too. */
export async function recordsAfter<K extends RecordKind>(
  db: Db,
  kind: K,
  id: string,
  limit: number,
): Promise<RecordOf<K>[]> {
  const table: RecordTable = recordKinds[kind].table;
  const rows = await db
    .select()
    .from(table)
    .where(gt(table.id, id))
    .orderBy(table.id)
    .limit(limit);
  return rows as RecordOf<K>[];
}

/** Those of these records that hold a live one written after them, by its `projectId` or `todoId`. */
export async function idsAddedTo(
  db: Db,
  kind: RecordKind,
  ids: string[],
): Promise<Set<string>> {
  const link = `${kind}Id`;
  const holdsLater = RECORD_KINDS.map(child => recordKinds[child].table)
    .filter(table => link in table)
    .map(
      table => sql`exists (
      select 1 from ${table} child
      where child.${sql.raw(link)} = parent.id and child.deletedAt is null
        and (child.updatedAt > parent.updatedAt or child.writerId != parent.writerId))`,
    );
  const rows = await db.values<[string]>(sql`
    select id from ${recordKinds[kind].table} parent
    where ${isAnyOf(sql`id`, ids)} and ${or(sql`false`, ...holdsLater)}`);
  return new Set(rows.flat());
}

export interface TimesheetFilter {
  from: Day;
  to: Day;
  /** Null for all projects. */
  projectId: string | null;
}

const inTimesheet = ({
  from,
  to,
  projectId,
}: TimesheetFilter): ReturnType<typeof and> =>
  and(
    isLiveFocus,
    between(sessions.day, from, to),
    projectId === null ? undefined : eq(sessions.projectId, projectId),
  );

export interface TimesheetTotal {
  sessionCount: number;
  focusSec: number;
}

export async function timesheetTotal(
  db: Db,
  filter: TimesheetFilter,
): Promise<TimesheetTotal> {
  const total = await db
    .select({
      sessionCount: sql<number>`count(*)`,
      focusSec: sql<number>`total(actualSec)`,
    })
    .from(sessions)
    .where(inTimesheet(filter))
    .get();
  return { sessionCount: 0, focusSec: 0, ...total };
}

/** Focus sessions from the earliest on, starting after `last`. */
export const timesheetRowsAfter = (
  db: Db,
  filter: TimesheetFilter,
  last: TimesheetRow | undefined,
  limit: number,
): Promise<TimesheetRow[]> =>
  db
    .select({
      ...getTableColumns(sessions),
      ...ownerColumns,
      // The time was spent on it, even if the todo has been deleted since.
      todoTitle: sql<
        string | null
      >`(select t.title from todos t where t.id = sessions.todoId)`,
    })
    .from(sessions)
    .leftJoin(projects, toLiveProject)
    .where(
      and(
        inTimesheet({ ...filter, from: last?.day ?? filter.from }),
        last &&
          sql`(day, startedAt, sessions.id) > (${last.day}, ${last.startedAt}, ${last.id})`,
      ),
    )
    .orderBy(sessions.day, sessions.startedAt, sessions.id)
    .limit(limit);
