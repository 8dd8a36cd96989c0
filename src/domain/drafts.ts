import type {
  Draft,
  FocusSession,
  Note,
  Project,
  Resource,
  Stamp,
  Step,
  Todo,
} from '../types/records';
import { newId } from './ids';

type Given<T extends Stamp, Needed extends keyof Draft<T>> = Pick<
  Draft<T>,
  Needed
> &
  Partial<Draft<T>>;

export const LIVE = { deletedAt: null, deletedWith: null } as const;

export const draftProject = (
  given: Given<Project, 'name' | 'color' | 'icon' | 'sortIndex' | 'createdAt'>,
): Draft<Project> => ({
  status: 'active',
  deletedAt: null,
  ...given,
  id: given.id ?? newId(),
});

export const draftTodo = (
  given: Given<Todo, 'projectId' | 'title' | 'sortIndex'>,
): Draft<Todo> => ({
  done: false,
  dueDate: null,
  repeat: null,
  completedAt: null,
  ...LIVE,
  ...given,
  id: given.id ?? newId(),
});

export const draftStep = (
  given: Given<Step, 'todoId' | 'title' | 'sortIndex'>,
): Draft<Step> => ({
  done: false,
  ...LIVE,
  ...given,
  id: given.id ?? newId(),
});

export const draftNote = (
  given: Given<Note, 'projectId' | 'body' | 'editedAt'>,
): Draft<Note> => ({
  title: '',
  todoId: null,
  isQuickNote: given.projectId === null,
  conflictOf: null,
  seen: {},
  ...LIVE,
  ...given,
  id: given.id ?? newId(),
});

export const draftResource = (
  given: Given<
    Resource,
    'projectId' | 'title' | 'kind' | 'value' | 'createdAt'
  >,
): Draft<Resource> => ({ ...LIVE, ...given, id: given.id ?? newId() });

export const draftSession = (
  given: Given<
    FocusSession,
    'projectId' | 'actualSec' | 'startedAt' | 'day' | 'utcOffsetMin'
  >,
): Draft<FocusSession> => ({
  deletedProjectId: null,
  todoId: null,
  phase: 'focus',
  plannedSec: given.actualSec,
  endedAt: given.startedAt + given.actualSec * 1000,
  completed: true,
  source: 'timer',
  note: '',
  deletedAt: null,
  ...given,
  id: given.id ?? newId(),
});
