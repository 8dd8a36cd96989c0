import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';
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
  }),
  todo: declareKind(tables.todos, schemas.todoSchema, {
    searchText: todo => todo,
    projectOf,
  }),
  step: declareKind(tables.steps, schemas.stepSchema, {
    searchText: step => step,
  }),
  note: declareKind(tables.notes, schemas.noteSchema, {
    searchText: note => note,
    projectOf,
  }),
  resource: declareKind(tables.resources, schemas.resourceSchema, {
    searchText: ({ title, value }) => ({ title, body: value }),
    projectOf,
  }),
  template: declareKind(tables.templates, schemas.templateSchema),
  session: declareKind(tables.sessions, schemas.sessionSchema, { projectOf }),
  position: declareKind(tables.positions, schemas.positionSchema),
};

export type RecordKind = keyof typeof declarations;

type RecordsByKind = {
  [K in RecordKind]: z.infer<(typeof declarations)[K]['schema']>;
};

export type RecordOf<K extends RecordKind> = RecordsByKind[K];

export const recordKinds: { [K in RecordKind]: KindDeclaration<RecordOf<K>> } =
  declarations;

export const RECORD_KINDS = Object.keys(declarations) as RecordKind[];
