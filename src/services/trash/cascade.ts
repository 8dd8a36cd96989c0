import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isAnyOf } from '../../db/bulk';
import type { RecordKind } from '../../db/recordKinds';
import { standsAlone } from '../../db/repositories/noteRepository';
import type { Revision } from '../../db/revisions';
import {
  notes,
  projects,
  resources,
  sessions,
  steps,
  todos,
} from '../../db/schema/records';
import type { Writer } from '../../db/Writer';
import { LIVE } from '../../domain/drafts';
import type { Instant } from '../../types/fields';

const childTables = {
  todo: todos,
  step: steps,
  note: notes,
  resource: resources,
};

type ChildKind = keyof typeof childTables;

/** A list of ids, or a subquery that selects them. */
type IdSet = string[] | SQL;

// Each plan lists children before their parent, because revising a parent takes it out of its subquery.

/** The live todos of `projectIds`. Omitting those with no steps or note keeps the set that SQLite builds for `in` small. */
const selectParentTodoIds = (projectIds: IdSet): SQL => sql`
  select id from todos where ${isAnyOf(todos.projectId, projectIds)} and deletedAt is null and (
    exists (select 1 from steps s where s.todoId = todos.id) or
    exists (select 1 from notes n where n.todoId = todos.id))`;

/** Deletes the live records whose `parentColumn` is in `parentIds`, and sets `deletedWith` to that parent. */
const planChildDeletion = (
  kind: ChildKind,
  parentColumn: SQLiteColumn,
  parentIds: IdSet,
  deletedAt: Instant,
  condition?: SQL,
): Revision => ({
  kind,
  where: and(
    isAnyOf(parentColumn, parentIds),
    isNull(childTables[kind].deletedAt),
    condition,
  ),
  changes: { deletedAt, deletedWith: parentColumn },
});

function isDeletedWith(kind: ChildKind, parentIds: IdSet): SQL | undefined {
  const table = childTables[kind];
  return and(isAnyOf(table.deletedWith, parentIds), isNotNull(table.deletedAt));
}

const planChildRestore = (kind: ChildKind, parentIds: IdSet): Revision => ({
  kind,
  where: isDeletedWith(kind, parentIds),
  changes: LIVE,
});

/**
 * Deletes what another device put in a project or todo that turns out to be
 * deleted. Notes stay, since whoever deleted the parent never saw their text.
 */
export function planOrphanDeletion(
  parentKind: 'project' | 'todo',
  parentIds: IdSet,
  deletedAt: Instant,
): Revision[] {
  if (parentKind === 'todo') {
    return [planChildDeletion('step', steps.todoId, parentIds, deletedAt)];
  }
  return [
    ...planOrphanDeletion('todo', selectParentTodoIds(parentIds), deletedAt),
    planChildDeletion('todo', todos.projectId, parentIds, deletedAt),
    planChildDeletion('resource', resources.projectId, parentIds, deletedAt),
  ];
}

const planTodoContentsDeletion = (
  todoIds: IdSet,
  deletedAt: Instant,
): Revision[] => [
  ...planOrphanDeletion('todo', todoIds, deletedAt),
  planChildDeletion('note', notes.todoId, todoIds, deletedAt),
];

const planTodoContentsRestore = (todoIds: IdSet): Revision[] => [
  planChildRestore('step', todoIds),
  planChildRestore('note', todoIds),
];

function planProjectContentsDeletion(
  projectIds: IdSet,
  deletedAt: Instant,
): Revision[] {
  return [
    planChildDeletion(
      'note',
      notes.todoId,
      selectParentTodoIds(projectIds),
      deletedAt,
    ),
    ...planOrphanDeletion('project', projectIds, deletedAt),
    planChildDeletion(
      'note',
      notes.projectId,
      projectIds,
      deletedAt,
      standsAlone,
    ),
    {
      kind: 'session',
      where: and(
        isAnyOf(sessions.projectId, projectIds),
        isNull(sessions.deletedAt),
      ),
      changes: { projectId: null, deletedProjectId: sessions.projectId },
    },
  ];
}

/** Deletes the project `id` with its contents, or changes nothing if it is not live. */
export function planProjectDeletion(
  id: string,
  deletedAt: Instant,
): Revision[] {
  const where = and(eq(projects.id, id), isNull(projects.deletedAt));
  return [
    ...planProjectContentsDeletion(
      sql`select id from projects where ${where}`,
      deletedAt,
    ),
    { kind: 'project', where, changes: { deletedAt } },
  ];
}

function planSessionRelink(where: SQL): Revision {
  const hasLiveProject = sql`exists (
    select 1 from projects p where p.id = sessions.deletedProjectId and p.deletedAt is null)`;
  return {
    kind: 'session',
    where: and(where, isNull(sessions.deletedAt), hasLiveProject),
    changes: { projectId: sessions.deletedProjectId, deletedProjectId: null },
  };
}

/** Restores exactly what was deleted along with `projectIds`, and links their sessions again. */
function planProjectContentsRestore(projectIds: IdSet): Revision[] {
  const todoRestore = planChildRestore('todo', projectIds);
  return [
    ...planTodoContentsRestore(
      sql`select id from todos where ${todoRestore.where}`,
    ),
    todoRestore,
    planChildRestore('note', projectIds),
    planChildRestore('resource', projectIds),
    planSessionRelink(isAnyOf(sessions.deletedProjectId, projectIds)),
  ];
}

/** What must follow the deletion of the records `ids`. */
export function planDeletionCascade(
  kind: RecordKind,
  ids: string[],
  deletedAt: Instant,
): Revision[] {
  switch (kind) {
    case 'project':
      return planProjectContentsDeletion(ids, deletedAt);
    case 'todo':
      return planTodoContentsDeletion(ids, deletedAt);
    default:
      return [];
  }
}

/** What must follow the restore of the records `ids`. */
export function planRestoreCascade(
  kind: RecordKind,
  ids: string[],
): Revision[] {
  switch (kind) {
    case 'project':
      return planProjectContentsRestore(ids);
    case 'todo':
      return planTodoContentsRestore(ids);
    case 'session':
      // Its project may have been restored while the session was deleted.
      return [planSessionRelink(isAnyOf(sessions.id, ids))];
    default:
      return [];
  }
}

/** Deletes what the app made and no longer needs. Marked as deleted with itself, it stays out of Recently Deleted. */
export const discardRecord = (
  writer: Writer,
  kind: 'todo' | 'note',
  id: string,
): Promise<void> =>
  writer.revise([
    ...planDeletionCascade(kind, [id], writer.now),
    planChildDeletion(kind, childTables[kind].id, [id], writer.now),
  ]);

/** For a todo that was recreated over its deletion: its former steps and note must not be restored with it. */
export const discardFormerContents = (
  writer: Writer,
  todoId: string,
): Promise<void> =>
  writer.revise(
    (['step', 'note'] as const).map(kind => ({
      kind,
      where: isDeletedWith(kind, [todoId]),
      changes: { deletedWith: childTables[kind].id },
    })),
  );
