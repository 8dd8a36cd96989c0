import { and, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isAnyOf } from '../../db/bulk';
import { standsAlone } from '../../db/repositories/noteRepository';
import {
  notes,
  resources,
  sessions,
  steps,
  todos,
} from '../../db/schema/records';
import type { Writer } from '../../db/Writer';
import { LIVE } from '../../domain/drafts';

const childTables = {
  todo: todos,
  step: steps,
  note: notes,
  resource: resources,
};

type ChildKind = keyof typeof childTables;

/** Deletes the live records of these parents, marks each with its parent, and returns their ids. */
const deleteChildren = (
  writer: Writer,
  kind: ChildKind,
  parent: SQLiteColumn,
  parentIds: string[],
  onlyIf?: SQL,
): Promise<string[]> =>
  writer.revise(
    kind,
    and(
      isAnyOf(parent, parentIds),
      isNull(childTables[kind].deletedAt),
      onlyIf,
    ),
    { deletedAt: writer.now, deletedWith: parent },
  );

function isDeletedWith(kind: ChildKind, parentIds: string[]): SQL | undefined {
  const table = childTables[kind];
  return and(isAnyOf(table.deletedWith, parentIds), isNotNull(table.deletedAt));
}

const restoreChildren = (
  writer: Writer,
  kind: ChildKind,
  parentIds: string[],
): Promise<string[]> =>
  writer.revise(kind, isDeletedWith(kind, parentIds), LIVE);

/** Returns the ids of the todos. */
async function deleteTodosAndResources(
  writer: Writer,
  projectIds: string[],
): Promise<string[]> {
  await deleteChildren(writer, 'resource', resources.projectId, projectIds);
  return deleteChildren(writer, 'todo', todos.projectId, projectIds);
}

/**
 * Deletes what another device put in a project or todo that turns out to be
 * deleted. Notes stay, since whoever deleted the parent never saw their text.
 */
export async function deleteOrphans(
  writer: Writer,
  kind: 'project' | 'todo',
  parentIds: string[],
): Promise<void> {
  const todoIds =
    kind === 'todo'
      ? parentIds
      : await deleteTodosAndResources(writer, parentIds);
  await deleteChildren(writer, 'step', steps.todoId, todoIds);
}

export async function deleteTodoContents(
  writer: Writer,
  todoIds: string[],
): Promise<void> {
  await deleteChildren(writer, 'step', steps.todoId, todoIds);
  await deleteChildren(writer, 'note', notes.todoId, todoIds);
}

export async function restoreTodoContents(
  writer: Writer,
  todoIds: string[],
): Promise<void> {
  await restoreChildren(writer, 'step', todoIds);
  await restoreChildren(writer, 'note', todoIds);
}

export async function deleteProjectContents(
  writer: Writer,
  projectIds: string[],
): Promise<void> {
  await deleteTodoContents(
    writer,
    await deleteTodosAndResources(writer, projectIds),
  );
  await deleteChildren(
    writer,
    'note',
    notes.projectId,
    projectIds,
    standsAlone,
  );
  await writer.revise(
    'session',
    and(isAnyOf(sessions.projectId, projectIds), isNull(sessions.deletedAt)),
    { projectId: null, deletedProjectId: sessions.projectId },
  );
}

async function relink(writer: Writer, where: SQL): Promise<void> {
  const hasLiveProject = sql`exists (
    select 1 from projects p where p.id = sessions.deletedProjectId and p.deletedAt is null)`;
  await writer.revise(
    'session',
    and(where, isNull(sessions.deletedAt), hasLiveProject),
    {
      projectId: sessions.deletedProjectId,
      deletedProjectId: null,
    },
  );
}

/** Brings back exactly what was deleted along with these projects, and links their sessions again. */
export async function restoreProjectContents(
  writer: Writer,
  projectIds: string[],
): Promise<void> {
  await restoreTodoContents(
    writer,
    await restoreChildren(writer, 'todo', projectIds),
  );
  await restoreChildren(writer, 'note', projectIds);
  await restoreChildren(writer, 'resource', projectIds);
  await relink(writer, isAnyOf(sessions.deletedProjectId, projectIds));
}

/** For restored sessions whose project came back while they were deleted. */
export const relinkSessions = (writer: Writer, ids: string[]): Promise<void> =>
  relink(writer, isAnyOf(sessions.id, ids));

/** Deletes what the app made and no longer needs. Marked as deleted with itself, it stays out of Recently Deleted. */
export async function withdraw(
  writer: Writer,
  kind: 'todo' | 'note',
  { id }: { id: string },
): Promise<void> {
  await deleteChildren(writer, kind, childTables[kind].id, [id]);
  if (kind === 'todo') {
    await deleteTodoContents(writer, [id]);
  }
}

/** For a todo that was made afresh over its deletion: what it used to hold must not return to it. */
export async function withdrawFormerContents(
  writer: Writer,
  todoId: string,
): Promise<void> {
  for (const kind of ['step', 'note'] as const) {
    await writer.revise(kind, isDeletedWith(kind, [todoId]), {
      deletedWith: childTables[kind].id,
    });
  }
}
