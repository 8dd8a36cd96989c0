import { getLiveRecord } from '../../db/repositories/recordRepository';
import { hasSessions } from '../../db/repositories/sessionRepository';
import { listSteps } from '../../db/repositories/stepRepository';
import type { Writer } from '../../db/Writer';
import { dayAt } from '../../domain/days';
import { draftNote, draftStep, draftTodo } from '../../domain/drafts';
import { derivedId, todoNoteId } from '../../domain/ids';
import type { TimeZone } from '../../ports/Clock';
import type { Draft, Note, Step, Todo } from '../../types/records';
import { withdraw, withdrawFormerContents } from '../trash/cascade';

interface WholeTodo {
  todo: Draft<Todo>;
  steps: Draft<Step>[];
  note: Draft<Note> | null;
}

async function readWhole({ db }: Writer, todo: Todo): Promise<WholeTodo> {
  return {
    todo,
    steps: await listSteps(db, todo.id),
    note: await getLiveRecord(db, 'note', todoNoteId(todo.id)),
  };
}

/** What follows a completed repeat. Every id is derived, so two devices make the same one. */
async function planNext(
  writer: Writer,
  completed: Todo,
  zone: TimeZone,
): Promise<WholeTodo | null> {
  const { projectId, title, repeat, sortIndex, completedAt } = completed;
  if (!repeat || completedAt === null) {
    return null;
  }
  const { nextDueDate } = await import('../../domain/nextDueDate');
  const doneOn = dayAt(completedAt, zone);
  const dueDate = nextDueDate(
    repeat,
    completed.dueDate && completed.dueDate > doneOn
      ? completed.dueDate
      : doneOn,
  );
  if (!dueDate) {
    return null;
  }

  const todoId = derivedId('repeat', completed.id);
  const { steps, note } = await readWhole(writer, completed);
  return {
    todo: draftTodo({
      id: todoId,
      projectId,
      title,
      repeat,
      sortIndex,
      dueDate,
    }),
    steps: steps.map(step =>
      draftStep({
        id: derivedId('repeat', step.id),
        todoId,
        title: step.title,
        sortIndex: step.sortIndex,
      }),
    ),
    note:
      note &&
      draftNote({
        id: todoNoteId(todoId),
        todoId,
        projectId,
        body: note.body,
        editedAt: note.editedAt,
      }),
  };
}

const whatUserSees = ({ todo, steps, note }: WholeTodo): string =>
  JSON.stringify([
    todo.projectId,
    todo.title,
    todo.done,
    todo.dueDate,
    todo.repeat,
    steps.map(step => [step.title, step.done]),
    note?.body,
  ]);

export async function makeNextRepeat(
  writer: Writer,
  completed: Todo,
  zone: TimeZone,
): Promise<void> {
  const next = await planNext(writer, completed, zone);
  if (next && (await writer.saveDerived('todo', [next.todo])).length > 0) {
    await writer.saveDerived('step', next.steps);
    await writer.saveDerived('note', next.note ? [next.note] : []);
    await withdrawFormerContents(writer, next.todo.id);
  }
}

/** Removes the next todo, unless it has been changed or worked on. */
export async function takeBackNextRepeat(
  writer: Writer,
  completed: Todo,
  zone: TimeZone,
): Promise<void> {
  const planned = await planNext(writer, completed, zone);
  const next =
    planned && (await getLiveRecord(writer.db, 'todo', planned.todo.id));
  if (
    next &&
    whatUserSees(await readWhole(writer, next)) === whatUserSees(planned) &&
    !(await hasSessions(writer.db, next.id))
  ) {
    await withdraw(writer, 'todo', next);
  }
}
