import { and, isNotNull, isNull, type SQL } from 'drizzle-orm';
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

async function restoreChildren<K extends ChildKind>(
  writer: Writer,
  kind: K,
  parentIds: string[],
): Promise<string[]> {
  const table = childTables[kind];
  const children = await findRecords(
    writer.db,
    kind,
    and(isAnyOf(table.deletedWith, parentIds), isNotNull(table.deletedAt)),
  );
  await writer.save(
    kind,
    children.map(child => ({ ...child, ...LIVE })),
  );
  return children.map(child => child.id);
}

export async function deleteTodoContents(
  writer: Writer,
  todoIds: string[],
): Promise<void> {
  await deleteChildren(
    writer,
    'step',
    isAnyOf(steps.todoId, todoIds),
    step => step.todoId,
  );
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
  const project = (child: { projectId: string | null }): string | null =>
    child.projectId;
  await deleteTodoContents(
    writer,
    await deleteChildren(
      writer,
      'todo',
      isAnyOf(todos.projectId, projectIds),
      project,
    ),
  );
  await deleteChildren(
    writer,
    'note',
    and(isAnyOf(notes.projectId, projectIds), standsAlone),
    project,
  );
  await deleteChildren(
    writer,
    'resource',
    isAnyOf(resources.projectId, projectIds),
    project,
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

  const unlinked = await findRecords(
    writer.db,
    'session',
    isAnyOf(sessions.deletedProjectId, projectIds),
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

/** Deletes what the app made and no longer needs. Marked as deleted with itself, it stays out of Recently Deleted. */
export async function withdraw<K extends 'todo' | 'note'>(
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
