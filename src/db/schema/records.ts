import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  FocusSession,
  Note,
  Phase,
  Project,
  Repeat,
  Resource,
  Template,
} from '../../types/records';
import { childColumns, versionColumns } from './columns';

// There are no foreign keys: sync may deliver a child before its parent.

const deleted = sql`deletedAt is not null`;

export const projects = sqliteTable(
  'projects',
  {
    ...versionColumns,
    name: text().notNull(),
    color: text().notNull(),
    icon: text().notNull(),
    status: text().$type<Project['status']>().notNull(),
    sortIndex: integer().notNull(),
    createdAt: integer().notNull(),
  },
  t => [
    index('projects_in_order').on(t.deletedAt, t.status, t.sortIndex, t.id),
  ],
);

export const todos = sqliteTable(
  'todos',
  {
    ...childColumns,
    projectId: text().notNull(),
    title: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    dueDate: text(),
    repeat: text({ mode: 'json' }).$type<Repeat>(),
    sortIndex: integer().notNull(),
    completedAt: integer(),
  },
  t => [
    index('todos_in_order').on(
      t.projectId,
      t.deletedAt,
      t.done,
      t.sortIndex,
      t.id,
    ),
    index('todos_done')
      .on(t.projectId, t.completedAt)
      .where(sql`deletedAt is null and done = 1`),
    index('todos_due')
      .on(t.done, t.dueDate, t.projectId)
      .where(sql`deletedAt is null and dueDate is not null`),
    index('todos_completed')
      .on(t.completedAt)
      .where(sql`completedAt is not null and dueDate is not null`),
    index('todos_deleted').on(t.deletedWith, t.deletedAt).where(deleted),
  ],
);

export const steps = sqliteTable(
  'steps',
  {
    ...childColumns,
    todoId: text().notNull(),
    title: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    sortIndex: integer().notNull(),
  },
  t => [
    index('steps_in_order').on(t.todoId, t.deletedAt, t.sortIndex),
    index('steps_deleted').on(t.deletedWith, t.deletedAt).where(deleted),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    ...childColumns,
    projectId: text(),
    todoId: text(),
    isQuickNote: integer({ mode: 'boolean' }).notNull(),
    editedAt: integer().notNull(),
    conflictOf: text(),
    title: text().notNull(),
    seen: text({ mode: 'json' }).$type<Note['seen']>().notNull(),
    // Last, so that reading the other columns never walks a long body's pages.
    body: text().notNull(),
  },
  t => [
    index('notes_in_order').on(t.projectId, t.deletedAt, t.editedAt, t.todoId),
    index('notes_of_todo')
      .on(t.todoId, t.deletedAt)
      .where(sql`todoId is not null`),
    index('notes_deleted').on(t.deletedWith, t.deletedAt).where(deleted),
  ],
);

export const resources = sqliteTable(
  'resources',
  {
    ...childColumns,
    projectId: text().notNull(),
    title: text().notNull(),
    kind: text().$type<Resource['kind']>().notNull(),
    createdAt: integer().notNull(),
    value: text().notNull(),
  },
  t => [
    index('resources_in_order').on(t.projectId, t.deletedAt, t.createdAt),
    index('resources_deleted').on(t.deletedWith, t.deletedAt).where(deleted),
  ],
);

export const templates = sqliteTable('templates', {
  ...versionColumns,
  name: text().notNull(),
  todos: text({ mode: 'json' }).$type<Template['todos']>().notNull(),
  notes: text({ mode: 'json' }).$type<Template['notes']>().notNull(),
  resources: text({ mode: 'json' }).$type<Template['resources']>().notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    ...versionColumns,
    projectId: text(),
    deletedProjectId: text(),
    todoId: text(),
    phase: text().$type<Phase>().notNull(),
    plannedSec: integer().notNull(),
    actualSec: integer().notNull(),
    startedAt: integer().notNull(),
    endedAt: integer().notNull(),
    day: text().notNull(),
    utcOffsetMin: integer().notNull(),
    completed: integer({ mode: 'boolean' }).notNull(),
    source: text().$type<FocusSession['source']>().notNull(),
    note: text().notNull(),
  },
  // Each index ends with what is summed, so that totals never read the table.
  t => [
    index('sessions_by_day').on(
      t.day,
      t.deletedAt,
      t.phase,
      t.completed,
      t.actualSec,
    ),
    index('sessions_of_project').on(
      t.projectId,
      t.deletedAt,
      t.phase,
      t.startedAt,
      t.actualSec,
    ),
    index('sessions_of_todo')
      .on(t.todoId, t.deletedAt, t.phase, t.actualSec)
      .where(sql`todoId is not null`),
    index('sessions_with_note')
      .on(t.projectId, t.deletedAt, t.startedAt)
      .where(sql`note != ''`),
    index('sessions_deleted').on(t.deletedAt).where(deleted),
    index('sessions_unlinked')
      .on(t.deletedProjectId)
      .where(sql`deletedProjectId is not null`),
  ],
);

export const positions = sqliteTable('positions', {
  ...versionColumns,
  sortIndex: integer().notNull(),
});
