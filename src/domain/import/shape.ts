import { sumBy } from 'es-toolkit/math';
import type { TimeZone } from '../../ports/Clock';
import type { Day, Instant } from '../../types/fields';
import type { NoteText, Repeat, ResourceInput } from '../../types/records';
import type { Warnings } from './Warnings';

export type SourceName =
  'Todoist' | 'TickTick' | 'Super Productivity' | 'Markdown';

export interface ReadContext {
  today: Day;
  zone: TimeZone;
  warnings: Warnings;
}

export interface DayOfWork {
  day: Day;
  seconds: number;
}

/** A task as the other app has it: at any depth, with text of any length. */
export interface SourceTask {
  /** Only where it lasts from one export to the next. */
  id?: string;
  parent?: SourceTask;
  title: string;
  state: 'open' | 'done' | 'abandoned';
  /** Descriptions, comments and dates that could not be read. */
  notes: string[];
  doneAt?: Instant;
  dueDate?: Day;
  repeat?: Repeat;
  work?: DayOfWork[];
}

export interface SourceNote extends NoteText {
  id?: string;
  editedAt?: Instant;
}

export type SourceResource = Omit<ResourceInput, 'kind'>;

export interface SourceProject {
  id?: string;
  name: string;
  /** One of the app's project colours. */
  color?: string;
  archived?: boolean;
  tasks: SourceTask[];
  notes: SourceNote[];
  resources: SourceResource[];
}

/** What every reader returns. */
export interface Source {
  name: SourceName;
  projects: SourceProject[];
  quickNotes?: SourceNote[];
}

export const emptyProject = (name: string): SourceProject => ({
  name,
  tasks: [],
  notes: [],
  resources: [],
});

/** The parts that a record's id is derived from. */
export type Key = (string | number)[];

export interface ImportedStep {
  key: Key;
  title: string;
  done: boolean;
}

export interface ImportedTodo extends ImportedStep {
  doneAt: Instant | null;
  dueDate: Day | null;
  repeat: Repeat | null;
  note: string;
  steps: ImportedStep[];
}

export interface ImportedNote extends NoteText {
  key: Key;
  editedAt?: Instant;
}

export interface ImportedProject {
  key: Key;
  name: string;
  color?: string;
  archived: boolean;
  todos: ImportedTodo[];
  notes: ImportedNote[];
  resources: (ResourceInput & { key: Key })[];
  sessions: (DayOfWork & { key: Key; todoKey: Key | null })[];
}

/** A source fitted to Furrow: two levels of tasks, and every text within its limit. */
export interface Imported {
  source: SourceName;
  projects: ImportedProject[];
  quickNotes: ImportedNote[];
  warnings: string[];
}

export const recordCount = ({ projects, quickNotes }: Imported): number =>
  quickNotes.length +
  sumBy(
    projects,
    ({ todos, notes, resources, sessions }) =>
      1 +
      sumBy(todos, todo => 1 + todo.steps.length + (todo.note ? 1 : 0)) +
      notes.length +
      resources.length +
      sessions.length,
  );
