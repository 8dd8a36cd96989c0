import { WEB_LINK } from '../../types/fields';
import { LIMITS } from '../../types/limits';
import { resourceInputSchema } from '../../types/records';
import { isBlankNote, splitNote } from '../notes';
import { describeRepeat } from '../repeatWording';
import { splitText } from '../text';
import type {
  Imported,
  ImportedNote,
  ImportedProject,
  ImportedTodo,
  Key,
  Source,
  SourceNote,
  SourceProject,
  SourceTask,
} from './shape';
import { TaskTree } from './TaskTree';
import type { Warnings } from './Warnings';

/** Makes keys under one parent: from a lasting id, else from the title and which of its like it is. */
type KeyMaker = (kind: string, item: { id?: string; title: string }) => Key;

function keysUnder(parent: Key): KeyMaker {
  const seen = new Map<string, number>();
  return (kind, { id, title }) => {
    if (id !== undefined) {
      return [kind, id];
    }
    const occurrence = seen.get(kind + title) ?? 0;
    seen.set(kind + title, occurrence + 1);
    return [...parent, kind, title, occurrence];
  };
}

/** As much of the text as fits on one line of that length, and the rest. */
function cut(text: string, limit: number): [string, string] {
  const whole = text.trim();
  const [start] = splitText(whole.slice(0, 2 * limit + 1), limit);
  return [start.replace(/\n+/g, ' ').trim(), whole.slice(start.length).trim()];
}

const paragraphs = (texts: string[]): string =>
  texts.filter(text => text.trim() !== '').join('\n\n');

function fitNotes(notes: SourceNote[], keyOf: KeyMaker): ImportedNote[] {
  return notes
    .filter(note => !isBlankNote(note))
    .flatMap(note => {
      const key = keyOf('note', {
        id: note.id,
        title: cut(note.title || note.body, LIMITS.noteTitle)[0],
      });
      const [title, rest] = cut(note.title, LIMITS.noteTitle);
      return splitNote({ title, body: paragraphs([rest, note.body]) }).map(
        (part, index) => ({
          key: [...key, index],
          ...part,
          editedAt: note.editedAt,
        }),
      );
    });
}

function titleOf(task: SourceTask): [string, string] {
  const [title, rest] = cut(task.title, LIMITS.todoTitle);
  return [title || 'Untitled', rest];
}

/** A step is only a title and a tick. Its other details go to the todo's note, under its name. */
function stepDetails(task: SourceTask): string {
  const [title, rest] = titleOf(task);
  const details = [
    rest,
    task.dueDate && `Due: ${task.dueDate}`,
    task.repeat && describeRepeat(task.repeat),
    paragraphs(task.notes),
  ].filter(Boolean);
  return details.length > 0 ? [`${title}:`, ...details].join('\n') : '';
}

function fitTodo(
  key: Key,
  task: SourceTask,
  subtasks: SourceTask[],
): ImportedTodo {
  const [title, rest] = titleOf(task);
  const done = task.state === 'done';
  const keyOf = keysUnder(key);
  return {
    key,
    title,
    done,
    doneAt: done ? (task.doneAt ?? null) : null,
    dueDate: task.dueDate ?? null,
    repeat: task.repeat ?? null,
    note: paragraphs([rest, ...task.notes, ...subtasks.map(stepDetails)]),
    steps: subtasks.map(subtask => {
      const step = {
        title: titleOf(subtask)[0],
        done: subtask.state === 'done',
      };
      return { key: keyOf('step', { id: subtask.id, ...step }), ...step };
    }),
  };
}

function fitProject(
  source: SourceProject,
  tree: TaskTree,
  projectKey: KeyMaker,
): ImportedProject {
  const [name, overflow] = cut(source.name, LIMITS.projectName);
  const key = projectKey('project', {
    id: source.id,
    title: cut(source.name, LIMITS.todoTitle)[0],
  });
  const keyOf = keysUnder(key);
  const project: ImportedProject = {
    key,
    name: name || 'Untitled',
    color: source.color,
    archived: source.archived ?? false,
    todos: [],
    notes: [],
    resources: [],
    sessions: [],
  };
  const notes = [...source.notes];
  if (overflow) {
    notes.push({ title: 'Full project name', body: source.name.trim() });
  }

  const addWork = (task: SourceTask, todoKey: Key | null): void => {
    const dayKey = keysUnder([task.id ?? '']);
    task.work?.forEach(work =>
      project.sessions.push({
        key: dayKey('session', { title: work.day }),
        todoKey,
        ...work,
      }),
    );
  };
  for (const task of source.tasks) {
    if (task.state === 'abandoned') {
      addWork(task, null);
    } else if (tree.isTop(task)) {
      const subtasks = tree.below(task);
      const todoKey = keyOf('todo', { id: task.id, title: titleOf(task)[0] });
      const todo = fitTodo(todoKey, task, subtasks);
      const [first, ...sequels] = splitNote({
        title: todo.title,
        body: todo.note,
      });
      project.todos.push({ ...todo, note: first.body });
      notes.push(...sequels);
      [task, ...subtasks].forEach(each => addWork(each, todoKey));
    }
  }

  for (const { title: label, value } of source.resources) {
    const [title, rest] = cut(label.trim() || value, LIMITS.resourceTitle);
    const kind = WEB_LINK.test(value.trim()) ? 'link' : 'text';
    const resource = resourceInputSchema.safeParse({ title, kind, value }).data;
    if (resource) {
      project.resources.push({ key: keyOf('resource', resource), ...resource });
    }
    if (!resource || (rest && !value.includes(rest))) {
      notes.push({ title: label, body: value });
    }
  }
  return { ...project, notes: fitNotes(notes, keyOf) };
}

/** Fits what a reader found to Furrow's records, and drops none of its text. */
export function fit(source: Source, warnings: Warnings): Imported {
  const tasks = source.projects.flatMap(project => project.tasks);
  for (const task of tasks) {
    if (task.state === 'abandoned') {
      warnings.add('Abandoned and cancelled tasks are left out', task.title);
    } else if (task.title.trim() === '') {
      warnings.add('Tasks with no title are named “Untitled”');
    }
  }
  const tree = new TaskTree(tasks);
  const keyOf = keysUnder([]);
  return {
    source: source.name,
    projects: source.projects.map(project => fitProject(project, tree, keyOf)),
    quickNotes: fitNotes(source.quickNotes ?? [], keyOf),
    warnings: warnings.list(),
  };
}
