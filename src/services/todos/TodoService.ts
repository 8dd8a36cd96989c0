import type { RecordStore } from '../../db/recordStore';
import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import {
  findOverdueTodos,
  firstTodoIndex,
  listTodos,
  readAgenda,
} from '../../db/repositories/todoRepository';
import { dayAt, startOfDay } from '../../domain/days';
import { draftTodo } from '../../domain/drafts';
import { todoNoteId } from '../../domain/ids';
import { SORT_GAP } from '../../domain/ordering';
import type { Clock } from '../../ports/Clock';
import type { Day } from '../../types/fields';
import type { Repeat, Todo } from '../../types/records';
import type { Agenda, Page, TodoItem } from '../../types/views';
import { reorder } from '../reorder';
import { makeNextRepeat, takeBackNextRepeat } from './repeats';
import { saveTitle } from './textEdits';

export type NewTodo = Pick<Todo, 'title'> &
  Partial<Pick<Todo, 'id' | 'dueDate'>>;

export interface AgendaRequest {
  today: Day;
  withUpcoming: boolean;
  limit: number;
}

export class TodoService {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {}

  list(projectId: string, limit: number): Promise<Page<TodoItem>> {
    return this.records.read(db => listTodos(db, projectId, limit));
  }

  get(id: string): Promise<Todo | null> {
    return this.records.read(db => getLiveRecord(db, 'todo', id));
  }

  agenda(request: AgendaRequest): Promise<Agenda> {
    const dayStart = startOfDay(request.today, this.clock);
    return this.records.read(db => readAgenda(db, { ...request, dayStart }));
  }

  /** Adds them at the top of the list, in the order given, and returns their ids. */
  add(projectId: string, todos: NewTodo[]): Promise<string[]> {
    return this.records.write(async writer => {
      await writer.require('project', projectId);
      const first = await firstTodoIndex(writer.db, projectId);
      const drafts = todos.map((todo, index) =>
        draftTodo({
          ...todo,
          projectId,
          sortIndex: first - (todos.length - index) * SORT_GAP,
        }),
      );
      await writer.save('todo', drafts);
      return drafts.map(todo => todo.id);
    });
  }

  rename(id: string, title: string): Promise<void> {
    return this.records.write(writer => saveTitle(writer, 'todo', id, title));
  }

  /** A repeat counts from the new date, and ends with no date. */
  setDueDate(id: string, dueDate: Day | null): Promise<void> {
    return this.records.write(async writer => {
      const todo = await writer.require('todo', id);
      const repeat =
        todo.repeat && dueDate ? { ...todo.repeat, anchor: dueDate } : null;
      await writer.save('todo', [{ ...todo, dueDate, repeat }]);
    });
  }

  /** A repeat needs a date to count from, so an undated todo becomes due today. */
  setRepeat(id: string, rule: Omit<Repeat, 'anchor'> | null): Promise<void> {
    return this.records.write(async writer => {
      const todo = await writer.require('todo', id);
      const { repeat } = todo;
      const dueDate = todo.dueDate ?? dayAt(writer.now, this.clock);
      const anchor =
        repeat &&
        repeat.unit === rule?.unit &&
        repeat.interval === rule.interval
          ? repeat.anchor
          : dueDate;
      const changes = rule
        ? { dueDate, repeat: { ...rule, anchor } }
        : { repeat: null };
      await writer.save('todo', [{ ...todo, ...changes }]);
    });
  }

  setDone(id: string, done: boolean): Promise<void> {
    return this.records.write(async writer => {
      const before = await writer.require('todo', id);
      if (before.done === done) {
        return;
      }
      const after = { ...before, done, completedAt: done ? writer.now : null };
      await writer.save('todo', [after]);
      await (done
        ? makeNextRepeat(writer, after, this.clock)
        : takeBackNextRepeat(writer, before, this.clock));
    });
  }

  reorder(id: string, afterId: string | null): Promise<void> {
    return this.records.write(writer => reorder(writer, 'todo', id, afterId));
  }

  /** Its steps and note go along. Minutes already spent stay with the old project. */
  move(id: string, projectId: string): Promise<void> {
    return this.records.write(async writer => {
      await writer.require('project', projectId);
      const sortIndex = (await firstTodoIndex(writer.db, projectId)) - SORT_GAP;
      await writer.update('todo', id, { projectId });
      await writer.place([{ id, sortIndex }]);
      const note = await getLiveRecord(writer.db, 'note', todoNoteId(id));
      if (note) {
        await writer.save('note', [{ ...note, projectId }]);
      }
    });
  }

  /** Repeats keep their rhythm. Returns the dates that they had, by id. */
  moveOverdueToToday(): Promise<Map<string, Day | null>> {
    return this.records.write(async writer => {
      const dueDate = dayAt(writer.now, this.clock);
      const overdue = await findOverdueTodos(writer.db, dueDate);
      await writer.save(
        'todo',
        overdue.map(todo => ({ ...todo, dueDate })),
      );
      return new Map(overdue.map(todo => [todo.id, todo.dueDate]));
    });
  }

  restoreDueDates(dates: Map<string, Day | null>): Promise<void> {
    return this.records.write(async writer => {
      const moved = await getRecords(writer.db, 'todo', [...dates.keys()]);
      await writer.save(
        'todo',
        moved.map(todo => ({ ...todo, dueDate: dates.get(todo.id) ?? null })),
      );
    });
  }
}
