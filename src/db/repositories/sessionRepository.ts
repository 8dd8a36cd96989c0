import {
  and,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Run } from '../../domain/statistics';
import type { Day } from '../../types/fields';
import type {
  DayTotal,
  Page,
  ProjectTotal,
  SessionItem,
} from '../../types/views';
import type { Db } from '../database';
import { readPage } from '../paging';
import { projects, sessions } from '../schema/records';

export const isLiveFocus: SQL = sql`sessions.deletedAt is null and sessions.phase = 'focus'`;

/** The condition for a left join to `projects`, which `ownerColumns` reads from. */
export const toLiveProject = and(
  eq(projects.id, sessions.projectId),
  isNull(projects.deletedAt),
);

const hadProject = sql`coalesce(sessions.projectId, sessions.deletedProjectId) is not null`;

export const ownerColumns = {
  projectName: projects.name,
  hadProject: sql`${hadProject}`.mapWith(Boolean),
};

const focusSec = sql<number>`total(sessions.actualSec)`;

// A day either side covers sessions across midnight and across time zones.
const overlaps = sql`sessions.source != 'import' and exists (
  select 1 from sessions other
  where other.day between date(sessions.day, '-1 day') and date(sessions.day, '+1 day')
    and other.deletedAt is null and other.phase = 'focus' and other.source != 'import'
    and other.id != sessions.id
    and other.startedAt < sessions.endedAt and other.endedAt > sessions.startedAt)`.mapWith(
  Boolean,
);

/** Focus sessions, latest first: one project's or, given null, all. */
export function listSessions(
  db: Db,
  projectId: string | null,
  limit: number,
): Promise<Page<SessionItem>> {
  const latest = desc(sessions.startedAt);
  return readPage(limit, size =>
    db
      .select({
        ...getTableColumns(sessions),
        ...ownerColumns,
        todoTitle: sql<
          string | null
        >`(select t.title from todos t where t.id = sessions.todoId and t.deletedAt is null)`,
        overlaps,
      })
      .from(sessions)
      .leftJoin(projects, toLiveProject)
      .where(
        and(
          isLiveFocus,
          projectId === null ? undefined : eq(sessions.projectId, projectId),
        ),
      )
      .orderBy(
        ...(projectId === null ? [desc(sessions.day), latest] : [latest]),
      )
      .limit(size),
  );
}

export const totalsByDay = (db: Db, from: Day, to: Day): Promise<DayTotal[]> =>
  db
    .select({
      day: sessions.day,
      focusSec,
      completedSec: sql<number>`total(actualSec * completed)`,
      sessionCount: count(),
    })
    .from(sessions)
    .where(and(isLiveFocus, between(sessions.day, from, to)))
    .groupBy(sessions.day);

export const totalsByProject = (
  db: Db,
  from: Day,
  to: Day,
): Promise<ProjectTotal[]> =>
  db
    .select({ projectId: projects.id, ...ownerColumns, focusSec })
    .from(sessions)
    .leftJoin(projects, toLiveProject)
    .where(and(isLiveFocus, between(sessions.day, from, to)))
    .groupBy(projects.id, hadProject)
    .orderBy(desc(focusSec), projects.name);

export async function listRuns(db: Db, today: Day): Promise<Run[]> {
  // A day's number less its rank is constant along a run of consecutive days.
  const rows = await db.values<[Day, number]>(sql`
    select max(day), count(*) from (
      select day, julianday(day) - row_number() over (order by day) as run
      from (select distinct day from sessions where ${isLiveFocus} and completed and day <= ${today}))
    group by run`);
  return rows.map(([lastDay, length]) => ({ lastDay, length }));
}

export const hasSessions = async (db: Db, todoId: string): Promise<boolean> =>
  (
    await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.todoId, todoId), isLiveFocus))
      .limit(1)
  ).length > 0;
