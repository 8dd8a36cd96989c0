import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { NoteItem, Page } from '../../types/views';
import type { Db } from '../database';
import { readPage } from '../paging';
import { notes } from '../schema/records';

const EXCERPT_LENGTH = 400;

/** A todo's note is shown inside that todo, for as long as the todo can be opened. */
export const standsAlone: SQL = sql`(notes.todoId is null or not exists (
  select 1 from todos t join projects p on p.id = t.projectId
  where t.id = notes.todoId and t.deletedAt is null and p.deletedAt is null))`;

const hasNoLiveProject = sql`(notes.projectId is null or notes.projectId in (
  select projectId from project_activity except select id from projects where deletedAt is null))`;

/** A project's notes or, given null, all whose project is absent or deleted. Newest first. */
export function listNotes(
  db: Db,
  projectId: string | null,
  limit: number,
): Promise<Page<NoteItem>> {
  const belongs =
    projectId === null ? hasNoLiveProject : eq(notes.projectId, projectId);
  return readPage(limit, size =>
    db
      .select({
        id: notes.id,
        title: notes.title,
        editedAt: notes.editedAt,
        conflictOf: notes.conflictOf,
        excerpt: sql<string>`substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH})`,
      })
      .from(notes)
      // The page is chosen first, so that only its bodies are read.
      .where(
        sql`rowid in (
          select rowid from notes where ${and(belongs, isNull(notes.deletedAt), standsAlone)}
          order by editedAt desc limit ${size})`,
      )
      .orderBy(desc(notes.editedAt), notes.id),
  );
}
