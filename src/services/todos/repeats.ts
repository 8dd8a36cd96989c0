import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import { hasSessions } from '../../db/repositories/sessionRepository';
import { listSteps } from '../../db/repositories/stepRepository';
import { findCompletedRepeats } from '../../db/repositories/todoRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { dayAt } from '../../domain/days';
import { draftNote, draftStep, draftTodo, LIVE } from '../../domain/drafts';
import { derivedId, todoNoteId } from '../../domain/ids';
import { LOWEST_STAMP } from '../../domain/versions';
import type { TimeZone } from '../../ports/Clock';
import type { Draft, Note, Step, Todo } from '../../types/records';
import {
  discardFormerContents,
  discardRecord,
  planRestoreCascade,
} from '../trash/cascade';

interface WholeTodo {
  todo: Draft<Todo>;
  steps: Draft<Step>[];
  note: Draft<Note> | null;
}

const nextIdOf = ({ id }: { id: string }): string => derivedId('repeat', id);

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

  const todoId = nextIdOf(completed);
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
        id: nextIdOf(step),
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
  if (!next) {
    return;
  }
  const [made] = await getRecords(writer.db, 'todo', [next.todo.id]);
  if (made?.deletedAt && made.deletedWith !== made.id) {
    // It is in Recently Deleted, perhaps with edits.
    await writer.save('todo', [
      { ...made, ...LIVE, projectId: completed.projectId },
    ]);
    await writer.revise(planRestoreCascade('todo', [made.id]));
  } else if ((await writer.saveDerived('todo', [next.todo])).length > 0) {
    await writer.saveDerived('step', next.steps);
    await writer.saveDerived('note', next.note ? [next.note] : []);
    await discardFormerContents(writer, next.todo.id);
  }
}

/** Makes the next one again where one device took it back and another's tick stands. */
export async function resumeRepeats(
  writer: Writer,
  todoIds: string[],
  zone: TimeZone,
): Promise<void> {
  const completed = await findCompletedRepeats(writer.db, todoIds);
  const entries = await getVersions(writer.db, 'todo', completed.map(nextIdOf));
  for (const todo of completed) {
    if (entries.get(nextIdOf(todo))?.deletedWith === nextIdOf(todo)) {
      await makeNextRepeat(writer, todo, zone);
    }
  }
}

const isAsMade = ({ todo, steps, note }: WholeTodo): boolean =>
  [todo, ...steps, note ?? todo].every(
    part => 'updatedAt' in part && part.updatedAt === LOWEST_STAMP,
  );

/** Removes the next todo, unless it has been changed or worked on. */
export async function takeBackNextRepeat(
  writer: Writer,
  completed: Todo,
  zone: TimeZone,
): Promise<void> {
  const planned = await planNext(writer, completed, zone);
  const next =
    planned && (await getLiveRecord(writer.db, 'todo', planned.todo.id));
  const whole = next && (await readWhole(writer, next));
  if (
    whole &&
    (isAsMade(whole) || whatUserSees(whole) === whatUserSees(planned)) &&
    !(await hasSessions(writer.db, next.id))
  ) {
    await discardRecord(writer, 'todo', next.id);
  }
}
