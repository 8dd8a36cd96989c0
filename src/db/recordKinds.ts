import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';
import { copyIfUnseen } from '../domain/conflicts';
import * as schemas from '../types/records';
import type { Version } from '../types/records';
import * as tables from './schema/records';

export type RecordTable = SQLiteTable & Record<keyof Version, SQLiteColumn>;

export interface KindDeclaration<T> {
  table: RecordTable;
  schema: z.ZodType<T>;
  /** The text that search finds the record by. */
  searchText?: (record: T) => { title: string; body?: string };
  /** The project that a change to the record counts as activity in. */
  projectOf?: (record: T) => string | null;
  /** The records whose contents or position a pulled version may leave out of step. */
  relatives?: (record: T) => (string | null)[];
  /** A separate record for what would be lost with the loser. The winner may be a marker. */
  copyOfLoser?: (loser: T, winner: Partial<T>) => T | null;
}

const declareKind = <T extends Version>(
  table: RecordTable & { $inferSelect: NoInfer<T> },
  schema: z.ZodType<T>,
  traits: Omit<KindDeclaration<NoInfer<T>>, 'table' | 'schema'> = {},
): KindDeclaration<T> => ({ table, schema, ...traits });

const projectOf = (record: { projectId: string | null }): string | null =>
  record.projectId;

// One entry here is all that storage, sync and backup need. Parents come first.
const declarations = {
  project: declareKind(tables.projects, schemas.projectSchema, {
    searchText: project => ({ title: project.name }),
    projectOf: project => project.id,
    relatives: project => [project.id],
  }),
  todo: declareKind(tables.todos, schemas.todoSchema, {
    searchText: todo => todo,
    projectOf,
    relatives: todo => [todo.id, todo.projectId],
  }),
  step: declareKind(tables.steps, schemas.stepSchema, {
    searchText: step => step,
    relatives: step => [step.id, step.todoId],
  }),
  note: declareKind(tables.notes, schemas.noteSchema, {
    searchText: note => note,
    projectOf,
    copyOfLoser: copyIfUnseen,
  }),
  resource: declareKind(tables.resources, schemas.resourceSchema, {
    searchText: ({ title, value }) => ({ title, body: value }),
    projectOf,
    relatives: resource => [resource.projectId],
  }),
  template: declareKind(tables.templates, schemas.templateSchema),
  session: declareKind(tables.sessions, schemas.sessionSchema, {
    projectOf,
    relatives: session => [session.deletedProjectId],
  }),
  position: declareKind(tables.positions, schemas.positionSchema, {
    relatives: position => [position.id],
  }),
};

export type RecordKind = keyof typeof declarations;

type RecordsByKind = {
  [K in RecordKind]: z.infer<(typeof declarations)[K]['schema']>;
};

export type RecordOf<K extends RecordKind> = RecordsByKind[K];

export const recordKinds: { [K in RecordKind]: KindDeclaration<RecordOf<K>> } =
  declarations;

export const RECORD_KINDS = Object.keys(declarations) as RecordKind[];
