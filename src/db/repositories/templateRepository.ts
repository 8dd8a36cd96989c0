import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Template, TemplateInput } from '../../types/records';
import type { Db } from '../database';
import { notes, resources, templates, todos } from '../schema/records';
import { standsAlone } from './noteRepository';

export const listTemplates = (db: Db): Promise<Template[]> =>
  db
    .select()
    .from(templates)
    .where(isNull(templates.deletedAt))
    .orderBy(sql`name collate nocase`);

/** What a template made from this project would hold. */
export async function readProjectAsTemplate(
  db: Db,
  projectId: string,
): Promise<Omit<TemplateInput, 'name'>> {
  const titles = await db
    .select({ title: todos.title })
    .from(todos)
    // A repeat is taken once: its open todo stands for the finished ones.
    .where(
      and(
        eq(todos.projectId, projectId),
        isNull(todos.deletedAt),
        sql`(done = 0 or repeat is null)`,
      ),
    )
    .orderBy(todos.sortIndex, todos.id);
  return {
    todos: titles.map(todo => todo.title),
    notes: await db
      .select({ title: notes.title, body: notes.body })
      .from(notes)
      .where(
        and(
          eq(notes.projectId, projectId),
          isNull(notes.deletedAt),
          standsAlone,
        ),
      )
      .orderBy(desc(notes.editedAt)),
    resources: await db
      .select({
        title: resources.title,
        kind: resources.kind,
        value: resources.value,
      })
      .from(resources)
      .where(
        and(eq(resources.projectId, projectId), isNull(resources.deletedAt)),
      )
      .orderBy(desc(resources.createdAt)),
  };
}
