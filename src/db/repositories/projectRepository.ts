import { and, count, desc, eq, isNull, min, sql } from 'drizzle-orm';
import { searchWords } from '../../domain/search';
import type {
  Page,
  ProjectCounts,
  ProjectDetail,
  ProjectFilter,
  ProjectSummary,
} from '../../types/views';
import { isAnyOf } from '../bulk';
import type { Db } from '../database';
import { readPage } from '../paging';
import { projectActivity } from '../schema/derived';
import { projects } from '../schema/records';
import { hasAllWords } from './searchRepository';

const isLive = isNull(projects.deletedAt);

// Subqueries name their columns in full: Drizzle drops table names in a one-table select.
const summary = {
  id: projects.id,
  name: projects.name,
  color: projects.color,
  icon: projects.icon,
  status: projects.status,
  openCount: sql<number>`(select count(*) from todos t where t.projectId = projects.id and t.deletedAt is null and t.done = 0)`,
  doneCount: sql<number>`(select count(*) from todos t where t.projectId = projects.id and t.deletedAt is null and t.done = 1)`,
  noteCount: sql<number>`(select count(*) from notes n where n.projectId = projects.id and n.deletedAt is null and n.todoId is null)`,
};

export function listProjects(
  db: Db,
  { status, search, limit }: ProjectFilter,
): Promise<Page<ProjectSummary>> {
  const words = searchWords(search);
  const matches =
    words.length > 0
      ? sql`exists (select 1 from search_entries e where e.id = projects.id and ${hasAllWords(words, 'title')})`
      : undefined;
  return readPage(limit, size =>
    db
      .select(summary)
      .from(projects)
      .where(and(isLive, eq(projects.status, status), matches))
      .orderBy(projects.sortIndex, projects.id)
      .limit(size),
  );
}

/** The active projects most recently focused on or edited, in the list's own order. */
export async function listRecentProjects(
  db: Db,
  limit: number,
): Promise<ProjectSummary[]> {
  const recent = await db
    .select({ id: projects.id })
    .from(projectActivity)
    .crossJoin(projects)
    .where(
      and(
        eq(projects.id, projectActivity.projectId),
        isLive,
        eq(projects.status, 'active'),
      ),
    )
    .orderBy(desc(projectActivity.activeAt), projects.sortIndex)
    .limit(limit);
  return db
    .select(summary)
    .from(projects)
    .where(
      isAnyOf(
        projects.id,
        recent.map(project => project.id),
      ),
    )
    .orderBy(projects.sortIndex, projects.id);
}

export async function getProjectDetail(
  db: Db,
  id: string,
): Promise<ProjectDetail | null> {
  const detail = await db
    .select({
      ...summary,
      focusSec: sql<number>`(
        select total(s.actualSec) from sessions s
        where s.projectId = projects.id and s.deletedAt is null and s.phase = 'focus')`,
      leftOff: sql`(
        select json_object('note', s.note, 'day', s.day) from sessions s
        where s.projectId = projects.id and s.deletedAt is null and s.note != ''
        order by s.startedAt desc limit 1)`.mapWith(
        (json: string): ProjectDetail['leftOff'] => JSON.parse(json),
      ),
    })
    .from(projects)
    .where(and(eq(projects.id, id), isLive))
    .get();
  return detail ?? null;
}

export async function countProjects(db: Db): Promise<ProjectCounts> {
  const rows = await db
    .select({ status: projects.status, total: count() })
    .from(projects)
    .where(isLive)
    .groupBy(projects.status);
  return {
    active: 0,
    archived: 0,
    ...Object.fromEntries(rows.map(row => [row.status, row.total])),
  };
}

export async function firstProjectIndex(db: Db): Promise<number> {
  const row = await db
    .select({ first: min(projects.sortIndex) })
    .from(projects)
    .get();
  return row?.first ?? 0;
}
