import {
  and,
  count,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  lte,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Day, Instant } from '../../types/fields';
import type { Todo } from '../../types/records';
import type { Agenda, DatedTodo, Page, TodoItem } from '../../types/views';
import { isAnyOf } from '../bulk';
import type { Db } from '../database';
import { readPage } from '../paging';
import { todos } from '../schema/records';
import { findRecords } from './recordRepository';

const isLive = isNull(todos.deletedAt);
// Literals, since a bound value cannot select a partial index.
const isOpen = sql`todos.done = 0`;
const isDone = sql`todos.done = 1`;

const inActiveProject = sql`exists (
  select 1 from projects p where p.id = todos.projectId and p.deletedAt is null and p.status = 'active')`;

const item = {
  id: todos.id,
  projectId: todos.projectId,
  title: todos.title,
  done: todos.done,
  dueDate: todos.dueDate,
  sortIndex: todos.sortIndex,
  repeats: sql`todos.repeat is not null`.mapWith(Boolean),
  hasNote:
    sql`exists (select 1 from notes n where n.todoId = todos.id and n.deletedAt is null)`.mapWith(
      Boolean,
    ),
  stepCount: sql<number>`(select count(*) from steps s where s.todoId = todos.id and s.deletedAt is null)`,
  stepsDone: sql<number>`(select total(s.done) from steps s where s.todoId = todos.id and s.deletedAt is null)`,
  focusSec: sql<number>`(
    select total(s.actualSec) from sessions s
    where s.todoId = todos.id and s.deletedAt is null and s.phase = 'focus')`,
};

/** Open todos in the user's order, then done ones, latest first. */
export function listTodos(
  db: Db,
  projectId: string,
  limit: number,
): Promise<Page<TodoItem>> {
  const read = (state: SQL, order: SQL, size: number): Promise<TodoItem[]> =>
    db
      .select(item)
      .from(todos)
      .where(and(eq(todos.projectId, projectId), isLive, state))
      .orderBy(order)
      .limit(size);

  return readPage(limit, async size => {
    const open = await read(isOpen, sql`sortIndex, id`, size);
    return open.length === size
      ? open
      : [
          ...open,
          ...(await read(isDone, desc(todos.completedAt), size - open.length)),
        ];
  });
}

export async function firstTodoIndex(
  db: Db,
  projectId: string,
): Promise<number> {
  const row = await db
    .select({ first: min(todos.sortIndex) })
    .from(todos)
    .where(and(eq(todos.projectId, projectId), isLive, isOpen))
    .get();
  return row?.first ?? 0;
}

export interface AgendaRange {
  today: Day;
  dayStart: Instant;
  withUpcoming: boolean;
  limit: number;
}

/** Overdue todos, today's, those of them completed today, then upcoming ones. */
export async function readAgenda(
  db: Db,
  { today, dayStart, withUpcoming, limit }: AgendaRange,
): Promise<Agenda> {
  const isDue = and(isOpen, lte(todos.dueDate, today));
  const parts = [
    isDue,
    // The plus signs keep SQLite from walking years of done todos by due date.
    and(
      gte(todos.completedAt, dayStart),
      sql`+done = 1 and dueDate is not null and +dueDate <= ${today}`,
    ),
    ...(withUpcoming ? [and(isOpen, gt(todos.dueDate, today))] : []),
  ].map(
    part => sql`select * from (
      select id from todos where ${and(isLive, part, inActiveProject)}
      order by dueDate, projectId, sortIndex, id limit ${limit + 1})`,
  );

  const page = await readPage(limit, async (): Promise<DatedTodo[]> => {
    const ids = (
      await db.values<[string]>(sql.join(parts, sql` union all `))
    ).flat();
    const rows = await db
      .select({
        ...item,
        projectName: sql<string>`(select p.name from projects p where p.id = todos.projectId)`,
      })
      .from(todos)
      .where(isAnyOf(todos.id, ids));
    const byId = new Map(rows.map(row => [row.id, row]));
    return ids.flatMap(id => byId.get(id) ?? []);
  });
  const counts = await db
    .select({
      dueCount: count(),
      overdueCount: sql<number>`total(dueDate < ${today})`,
    })
    .from(todos)
    .where(and(isLive, isDue, inActiveProject))
    .get();
  return { ...page, dueCount: 0, overdueCount: 0, ...counts };
}

export const findOverdueTodos = (db: Db, today: Day): Promise<Todo[]> =>
  findRecords(
    db,
    'todo',
    and(isLive, isOpen, lt(todos.dueDate, today), inActiveProject),
  );

export const findCompletedRepeats = (db: Db, ids: string[]): Promise<Todo[]> =>
  findRecords(
    db,
    'todo',
    and(
      isAnyOf(todos.id, ids),
      isLive,
      sql`+done = 1`,
      isNotNull(todos.repeat),
    ),
  );
