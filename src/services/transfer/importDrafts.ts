import {
  DEFAULT_PROJECT_LOOK,
  PROJECT_COLORS,
} from '../../constants/projectLooks';
import type { DraftOf } from '../../db/Writer';
import { startOfDay } from '../../domain/days';
import {
  draftNote,
  draftProject,
  draftResource,
  draftSession,
  draftStep,
  draftTodo,
} from '../../domain/drafts';
import { derivedId, todoNoteId } from '../../domain/ids';
import type { Imported, ImportedNote, Key } from '../../domain/import/shape';
import { SORT_GAP } from '../../domain/ordering';
import type { Clock } from '../../ports/Clock';

const COLORS = Object.values(PROJECT_COLORS);

/** Parents first. */
export const IMPORTED_KINDS = [
  'project',
  'todo',
  'step',
  'note',
  'resource',
  'session',
] as const;
export type ImportedKind = (typeof IMPORTED_KINDS)[number];

/** Hashing is slow on a phone, so the import reuses the ids that its preview worked out. */
const knownIds = new WeakMap<Key, string>();

export type ImportDrafts = { [K in ImportedKind]: () => Iterable<DraftOf<K>> };

/** The records of an import, made as they are asked for. Its projects go above `firstIndex`. */
export function importDrafts(
  { source, projects, quickNotes }: Imported,
  clock: Clock,
  firstIndex: number,
): ImportDrafts {
  const now = clock.now();
  const idOf = (key: Key): string => {
    const id = knownIds.get(key) ?? derivedId('import', source, ...key);
    knownIds.set(key, id);
    return id;
  };

  // Notes and resources are listed newest first, so each is dated just before the last.
  function* notesIn(
    projectId: string | null,
    notes: ImportedNote[],
  ): Iterable<DraftOf<'note'>> {
    for (const [
      index,
      { key, editedAt = now - index, ...text },
    ] of notes.entries()) {
      yield draftNote({ ...text, id: idOf(key), projectId, editedAt });
    }
  }

  return {
    *project() {
      for (const [
        index,
        { key, name, color, archived },
      ] of projects.entries()) {
        yield draftProject({
          id: idOf(key),
          name,
          icon: DEFAULT_PROJECT_LOOK.icon,
          color:
            color ??
            COLORS[index % COLORS.length] ??
            DEFAULT_PROJECT_LOOK.color,
          status: archived ? 'archived' : 'active',
          sortIndex: firstIndex - (projects.length - index) * SORT_GAP,
          createdAt: now,
        });
      }
    },
    *todo() {
      for (const project of projects) {
        for (const [index, todo] of project.todos.entries()) {
          const { key, title, done, dueDate, repeat, doneAt } = todo;
          yield draftTodo({
            id: idOf(key),
            projectId: idOf(project.key),
            title,
            done,
            dueDate,
            repeat,
            completedAt: doneAt,
            sortIndex: index * SORT_GAP,
          });
        }
      }
    },
    *step() {
      for (const todo of projects.flatMap(project => project.todos)) {
        for (const [index, { key, ...step }] of todo.steps.entries()) {
          yield draftStep({
            ...step,
            id: idOf(key),
            todoId: idOf(todo.key),
            sortIndex: index * SORT_GAP,
          });
        }
      }
    },
    *note() {
      for (const project of projects) {
        const projectId = idOf(project.key);
        for (const { key, note: body } of project.todos.filter(
          todo => todo.note,
        )) {
          const todoId = idOf(key);
          yield draftNote({
            id: todoNoteId(todoId),
            todoId,
            projectId,
            body,
            editedAt: now,
          });
        }
        yield* notesIn(projectId, project.notes);
      }
      yield* notesIn(null, quickNotes);
    },
    *resource() {
      for (const project of projects) {
        for (const [
          index,
          { key, ...resource },
        ] of project.resources.entries()) {
          yield draftResource({
            ...resource,
            id: idOf(key),
            projectId: idOf(project.key),
            createdAt: now - index,
          });
        }
      }
    },
    *session() {
      for (const project of projects) {
        for (const { key, todoKey, day, seconds } of project.sessions) {
          const startedAt = startOfDay(day, clock);
          yield draftSession({
            id: idOf(key),
            projectId: idOf(project.key),
            todoId: todoKey && idOf(todoKey),
            day,
            startedAt,
            utcOffsetMin: clock.utcOffsetMin(startedAt),
            actualSec: seconds,
            source: 'import',
          });
        }
      }
    },
  };
}
