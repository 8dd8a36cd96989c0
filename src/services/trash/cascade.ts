import { and, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import { recordKinds, type RecordOf } from '../../db/recordKinds';
import { standsAlone } from '../../db/repositories/noteRepository';
import { findRecords } from '../../db/repositories/recordRepository';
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

/** Deletes the matching live records, marks each with its parent, and returns their ids. */
async function deleteChildren<K extends ChildKind>(
  writer: Writer,
  kind: K,
  where: SQL | undefined,
  parentOf: (record: RecordOf<K>) => string | null,
): Promise<string[]> {
  const children = await findRecords(
    writer.db,
    kind,
    and(where, isNull(recordKinds[kind].table.deletedAt)),
  );
  await writer.save(
    kind,
    children.map(child => ({
      ...child,
      deletedAt: writer.now,
      deletedWith: parentOf(child),
    })),
  );
  return children.map(child => child.id);
}

function findDeletedWith<K extends ChildKind>(
  { db }: Writer,
  kind: K,
  parentIds: string[],
): Promise<RecordOf<K>[]> {
  const table = childTables[kind];
  return findRecords(
    db,
    kind,
    and(isAnyOf(table.deletedWith, parentIds), isNotNull(table.deletedAt)),
  );
}

async function restoreChildren<K extends ChildKind>(
  writer: Writer,
  kind: K,
  parentIds: string[],
): Promise<string[]> {
  const children = await findDeletedWith(writer, kind, parentIds);
  await writer.save(
    kind,
    children.map(child => ({ ...child, ...LIVE })),
  );
  return children.map(child => child.id);
}

const deleteSteps = (writer: Writer, todoIds: string[]): Promise<string[]> =>
  deleteChildren(
    writer,
    'step',
    isAnyOf(steps.todoId, todoIds),
    step => step.todoId,
  );

const projectOf = (child: { projectId: string | null }): string | null =>
  child.projectId;

/** Returns the ids of the todos. */
async function deleteTodosAndResources(
  writer: Writer,
  projectIds: string[],
): Promise<string[]> {
  await deleteChildren(
    writer,
    'resource',
    isAnyOf(resources.projectId, projectIds),
    projectOf,
  );
  return deleteChildren(
    writer,
    'todo',
    isAnyOf(todos.projectId, projectIds),
    projectOf,
  );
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
  await deleteSteps(
    writer,
    kind === 'todo'
      ? parentIds
      : await deleteTodosAndResources(writer, parentIds),
  );
}

export async function deleteTodoContents(
  writer: Writer,
  todoIds: string[],
): Promise<void> {
  await deleteSteps(writer, todoIds);
  await deleteChildren(
    writer,
    'note',
    isAnyOf(notes.todoId, todoIds),
    note => note.todoId,
  );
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
    and(isAnyOf(notes.projectId, projectIds), standsAlone),
    projectOf,
  );

  const linked = await findRecords(
    writer.db,
    'session',
    and(isAnyOf(sessions.projectId, projectIds), isNull(sessions.deletedAt)),
  );
  await writer.save(
    'session',
    linked.map(session => ({
      ...session,
      projectId: null,
      deletedProjectId: session.projectId,
    })),
  );
}

async function relink(writer: Writer, where: SQL): Promise<void> {
  const hasLiveProject = sql`exists (
    select 1 from projects p where p.id = sessions.deletedProjectId and p.deletedAt is null)`;
  const unlinked = await findRecords(
    writer.db,
    'session',
    and(where, isNull(sessions.deletedAt), hasLiveProject),
  );
  await writer.save(
    'session',
    unlinked.map(session => ({
      ...session,
      projectId: session.deletedProjectId,
      deletedProjectId: null,
    })),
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
export async function withdraw<K extends ChildKind>(
  writer: Writer,
  kind: K,
  record: RecordOf<K>,
): Promise<void> {
  await writer.save(kind, [
    { ...record, deletedAt: writer.now, deletedWith: record.id },
  ]);
  if (kind === 'todo') {
    await deleteTodoContents(writer, [record.id]);
  }
}

/** For a todo that was made afresh over its deletion: what it used to hold must not return to it. */
export async function withdrawFormerContents(
  writer: Writer,
  todoId: string,
): Promise<void> {
  for (const kind of ['step', 'note'] as const) {
    for (const child of await findDeletedWith(writer, kind, [todoId])) {
      await withdraw(writer, kind, child);
    }
  }
}
