import type { Day, Instant } from './fields';
import type {
  FocusSession,
  Note,
  Project,
  TemplateInput,
  Todo,
} from './records';

// What the screens read: records narrowed to what is shown, with their sums.

export interface Page<T> {
  items: T[];
  hasMore: boolean;
}

export type ProjectLabel = Pick<
  Project,
  'id' | 'name' | 'color' | 'icon' | 'status'
>;

export interface ProjectSummary extends ProjectLabel {
  openCount: number;
  doneCount: number;
  noteCount: number;
}

export interface ProjectDetail extends ProjectSummary {
  focusSec: number;
  leftOff: Pick<FocusSession, 'note' | 'day'> | null;
}

export interface ProjectFilter {
  status: Project['status'];
  search: string;
  limit: number;
}

export type ProjectCounts = Record<Project['status'], number>;

export interface TodoItem extends Pick<
  Todo,
  'id' | 'projectId' | 'title' | 'done' | 'dueDate' | 'sortIndex'
> {
  repeats: boolean;
  hasNote: boolean;
  stepCount: number;
  stepsDone: number;
  focusSec: number;
}

export interface DatedTodo extends TodoItem {
  projectName: string;
}

export interface Agenda extends Page<DatedTodo> {
  /** Open and due today or earlier. */
  dueCount: number;
  overdueCount: number;
}

export interface NoteItem extends Pick<
  Note,
  'id' | 'title' | 'editedAt' | 'conflictOf'
> {
  /** The start of the body. */
  excerpt: string;
}

export interface TemplateItem extends TemplateInput {
  id: string;
  builtIn: boolean;
  /** Suggested for a new project. */
  look?: Pick<Project, 'icon' | 'color'>;
}

/** Where a session's minutes are listed. */
export interface SessionOwner {
  projectName: string | null;
  /** It had a project, even if that is gone now. */
  hadProject: boolean;
}

export interface SessionItem extends FocusSession, SessionOwner {
  todoTitle: string | null;
  overlaps: boolean;
}

export interface FocusTotal {
  focusSec: number;
  /** The part from sessions that ran to their end. */
  completedSec: number;
  sessionCount: number;
}

export interface DayTotal extends FocusTotal {
  day: Day;
}

export interface FocusSummary {
  today: FocusTotal;
  week: FocusTotal;
}

export interface ProjectTotal extends SessionOwner {
  projectId: string | null;
  focusSec: number;
}

export interface FocusBreakdown {
  days: DayTotal[];
  projects: ProjectTotal[];
}

export interface Streaks {
  current: number;
  longest: number;
}

export type SearchableKind = 'project' | 'todo' | 'step' | 'note' | 'resource';

export interface TextRun {
  text: string;
  marked: boolean;
}

export interface SearchResult {
  kind: SearchableKind;
  id: string;
  title: TextRun[];
  snippet: TextRun[];
  projectId: string | null;
  projectName: string | null;
  /** The todo that it is, or is a step or the note of. */
  todoId: string | null;
  archived: boolean;
  done: boolean;
}

export interface SearchResults extends Page<SearchResult> {
  hadWords: boolean;
}

export type DeletableKind = SearchableKind | 'template' | 'session';

export interface DeletedItem {
  kind: DeletableKind;
  id: string;
  title: string;
  deletedAt: Instant;
}
