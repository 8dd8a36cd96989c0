import * as z from 'zod';
import { fields, WEB_LINK } from './fields';
import { LIMITS } from './limits';

const { id, instant, day } = fields;

/** For objects inside a record: what a newer app version put there stays there. */
export const keepingUnknown = <T extends z.ZodObject>(schema: T): T =>
  schema.loose() as T;

/** What orders two versions of a record. */
const stampSchema = z.object({
  updatedAt: instant,
  writerId: z.string(),
});
export type Stamp = z.infer<typeof stampSchema>;

export const versionSchema = stampSchema.extend({
  /** Part of the record's name in iCloud, which must be short and ASCII. */
  id: id.regex(/^[!-~]{1,200}$/),
  deletedAt: instant.nullable(),
});
export type Version = z.infer<typeof versionSchema>;

const childSchema = versionSchema.extend({
  /** The project or todo whose deletion took this record along. */
  deletedWith: id.nullable(),
});

export const projectInputSchema = z.object({
  name: fields.projectName,
  color: fields.color,
  icon: z.string(),
});
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectSchema = versionSchema.extend({
  ...projectInputSchema.shape,
  status: z.enum(['active', 'archived']),
  sortIndex: z.int(),
  createdAt: instant,
});
export type Project = z.infer<typeof projectSchema>;

const intervalMessage = `Enter a whole number from 1 to ${LIMITS.repeatInterval}.`;

export const repeatSchema = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  interval: z
    .int(intervalMessage)
    .min(1, intervalMessage)
    .max(LIMITS.repeatInterval, intervalMessage),
  /** For weeks, 0 (Monday) to 6 (Sunday). Empty means the anchor's weekday. */
  weekdays: z.array(z.int().min(0).max(6)),
  /** The day the series counts from, so that "the 31st" outlives February. */
  anchor: day,
});
export type Repeat = z.infer<typeof repeatSchema>;

export const todoSchema = childSchema.extend({
  projectId: id,
  title: fields.todoTitle,
  done: z.boolean(),
  dueDate: day.nullable(),
  repeat: keepingUnknown(repeatSchema).nullable(),
  sortIndex: z.int(),
  completedAt: instant.nullable(),
});
export type Todo = z.infer<typeof todoSchema>;

export const stepSchema = childSchema.extend({
  todoId: id,
  title: fields.todoTitle,
  done: z.boolean(),
  sortIndex: z.int(),
});
export type Step = z.infer<typeof stepSchema>;

const noteTextSchema = z.object({
  title: fields.noteTitle,
  body: fields.noteBody,
});
export type NoteText = z.infer<typeof noteTextSchema>;

export const noteSchema = childSchema.extend({
  ...noteTextSchema.shape,
  projectId: id.nullable(),
  todoId: id.nullable(),
  isQuickNote: z.boolean(),
  /** When the text last changed. `updatedAt` orders versions and is not for show. */
  editedAt: instant,
  /** On a conflict copy, the note that displaced this text. */
  conflictOf: id.nullable(),
  /** The latest stamp that this version has seen from each writer. */
  seen: z.record(z.string(), instant),
});
export type Note = z.infer<typeof noteSchema>;

export const resourceInputSchema = z
  .object({
    title: fields.resourceTitle,
    kind: z.enum(['link', 'text']),
    value: fields.resourceValue,
  })
  .refine(({ kind, value }) => kind === 'text' || WEB_LINK.test(value), {
    path: ['value'],
    error: 'A link starts with http:// or https:// and has no spaces.',
  });
export type ResourceInput = z.infer<typeof resourceInputSchema>;

export const resourceSchema = resourceInputSchema.safeExtend({
  ...childSchema.shape,
  projectId: id,
  createdAt: instant,
});
export type Resource = z.infer<typeof resourceSchema>;

export const templateInputSchema = z.object({
  name: fields.templateName,
  todos: z.array(fields.todoTitle),
  notes: z.array(noteTextSchema),
  resources: z.array(resourceInputSchema),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

/** A custom template. Built-in ones are constants and are never stored. */
export const templateSchema = versionSchema.extend({
  ...templateInputSchema.shape,
  notes: z.array(keepingUnknown(noteTextSchema)),
  resources: z.array(keepingUnknown(resourceInputSchema)),
});
export type Template = z.infer<typeof templateSchema>;

export const phaseSchema = z.enum(['focus', 'shortBreak', 'longBreak']);
export type Phase = z.infer<typeof phaseSchema>;

export const sessionSchema = versionSchema.extend({
  projectId: id.nullable(),
  deletedProjectId: id.nullable(),
  todoId: id.nullable(),
  phase: phaseSchema,
  plannedSec: z.int().nonnegative(),
  actualSec: z.int().nonnegative(),
  startedAt: instant,
  endedAt: instant,
  /** The local day and offset at the start, kept so that travel does not move history. */
  day,
  utcOffsetMin: z.int().min(-1440).max(1440),
  completed: z.boolean(),
  /** An imported session has a day and a length but no true clock times. */
  source: z.enum(['timer', 'manual', 'import']),
  /** Where the user left off. */
  note: fields.sessionNote,
});
export type FocusSession = z.infer<typeof sessionSchema>;

/**
 * Where the record with this id was moved to. It overrides that record's own
 * `sortIndex` and syncs apart from it, so a reorder cannot undo an edit.
 */
export const positionSchema = versionSchema.extend({ sortIndex: z.int() });

/** All that is left of a record once its deletion has been purged. */
export const markerSchema = versionSchema.extend({
  deletedAt: instant,
  deletedWith: id.nullish(),
  seen: noteSchema.shape.seen.optional(),
});

/** A record before the writer stamps it. */
export type Draft<T extends Stamp> = Omit<T, keyof Stamp>;
