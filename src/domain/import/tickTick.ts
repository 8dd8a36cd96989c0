import { memoize } from 'es-toolkit/function';
import type { Day } from '../../types/fields';
import { addDays, dayAt, startOfDay } from '../days';
import { accountFor, calendarOf, dateOf } from './dates';
import { keyword } from './fileText';
import { refuseTooMany } from './limits';
import { repeatInRule } from './repeats';
import {
  emptyProject,
  type ReadContext,
  type Source,
  type SourceProject,
  type SourceTask,
} from './shape';
import {
  forEachRow,
  numberIn,
  type Header,
  type Row,
  type Table,
} from './table';
import { SECTIONS_LEFT_OUT, SHIFTED_ROWS } from './Warnings';

const STATES: Record<number, SourceTask['state']> = {
  [-1]: 'abandoned',
  0: 'open',
  1: 'done',
  2: 'done',
};
/** About as many as there are. Looking one up is slow, and a damaged column has thousands. */
const MOST_ZONES = 600;
const KINDS = ['text', 'checklist', 'note', ''];
const CHECKLIST_ITEM = /^ *([▫▪])\ufe0f?(.*)\n?/gm;

const isSet = (cell: string): boolean =>
  /^(true|y|yes|10?)$/.test(keyword(cell));

/** A stray comma in a title makes the row too long, and pushes words under "Kind". */
const isShifted = (row: Row, { names }: Header): boolean =>
  row.isBroken ||
  (row.cells.length > names.length &&
    !KINDS.includes(keyword(row.get('kind'))));

/** Orders can differ by less than a double can tell. */
function orderOf(row: Row): number | bigint {
  const order = row.get('order');
  return /^-?\d{16,20}$/.test(order) ? BigInt(order) : numberIn(order) || 0;
}

/** The task with its text, then the items of its checklist. */
function tasksIn(
  row: Row,
  { warnings }: ReadContext,
): [SourceTask, ...SourceTask[]] {
  const title = row.get('title');
  const state = STATES[numberIn(row.get('status'))];
  const task: SourceTask = { title, state: state ?? 'open', notes: [] };
  if (!state) {
    warnings.add('Tasks with an unknown status are added as open', title);
  }
  const content = row.get('content');
  task.notes.push(content.replace(CHECKLIST_ITEM, '').trim());
  const items = [...content.matchAll(CHECKLIST_ITEM)].map(
    ([, mark, text = '']): SourceTask => ({
      parent: task,
      title: text,
      state: mark === '▪' ? 'done' : 'open',
      notes: [],
    }),
  );
  return state === 'abandoned'
    ? [task]
    : [task, ...items.filter(item => item.title.trim() !== '')];
}

function schedule(
  task: SourceTask,
  row: Row,
  dayOf: (at: number) => Day,
  context: ReadContext,
): void {
  const read = (column: string, label: string): Day | undefined => {
    const date = dateOf(task, label, row.get(column), context);
    return date?.at === undefined ? date?.day : dayOf(date.at);
  };
  const start = read('startdate', 'Start');
  const end = read('duedate', 'Due');
  const isAllDay = isSet(row.get('isallday'));
  // A run of whole days ends at the midnight after its last one.
  const due = isAllDay && start && end && end > start ? addDays(end, -1) : end;
  task.dueDate = row.get('duedate') ? due : start;
  if (start && start !== task.dueDate) {
    task.notes.push(`Start: ${start}`);
  }

  const rule = row.get('repeat');
  if (task.state === 'done') {
    const done = dateOf(task, 'Done', row.get('completedtime'), context);
    task.doneAt = done
      ? (done.at ?? startOfDay(done.day, context.zone))
      : undefined;
  } else if (rule) {
    task.repeat =
      repeatInRule(rule, task.dueDate ?? context.today) ?? undefined;
    task.dueDate ??= task.repeat?.anchor;
    if (!task.repeat) {
      accountFor(null, { label: 'Repeat', text: rule }, task, context);
    }
  }
  context.warnings.lacks(task.title, {
    'times of day': end && !isAllDay,
    priorities: numberIn(row.get('priority')) !== 0,
    tags: row.get('tags'),
    reminders: row.get('reminder'),
  });
}

/** Gives each row's calendar: of its own zone, else the file's commonest, else the device's. */
function calendarsFor(
  rows: Row[],
  { zone }: ReadContext,
): (row: Row) => (at: number) => Day {
  const uses = new Map<string, number>();
  for (const name of rows.map(row => row.get('timezone')).filter(Boolean)) {
    uses.set(name, (uses.get(name) ?? 0) + 1);
  }
  const calendars = new Map(
    [...uses]
      .sort(([, a], [, b]) => b - a)
      .slice(0, MOST_ZONES)
      .map(([name]) => [name, calendarOf(name)]),
  );
  const commonest = [...calendars.values()].find(Boolean);
  return row =>
    calendars.get(row.get('timezone')) ?? commonest ?? (at => dayAt(at, zone));
}

export function readTickTick(
  { text, header }: Table,
  context: ReadContext,
): Source {
  const { warnings } = context;
  const projects: SourceProject[] = [];
  const projectNamed = memoize((name: string) => {
    const project = emptyProject(name);
    projects.push(project);
    return project;
  });

  const entries: {
    row: Row;
    project: SourceProject;
    order: number | bigint;
  }[] = [];
  forEachRow(text, header, row => {
    if (!row.get('title') && !row.get('content')) {
      warnings.add('Rows with no title are left out', row.cells.join(' '));
      return;
    }
    const path = [row.get('foldername'), row.get('listname') || 'Inbox'];
    const project = projectNamed(path.filter(Boolean).join(' / '));
    entries.push({ row, project, order: orderOf(row) });
  });
  entries.sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order));

  const calendarFor = calendarsFor(
    entries.map(entry => entry.row),
    context,
  );
  const byId = new Map<string, SourceTask>();
  const parentIds = new Map<SourceTask, string>();
  let taskCount = 0;
  const sections = new Set<string>();
  for (const { row, project } of entries) {
    const title = row.get('title');
    if (isShifted(row, header)) {
      const rest = row.cells.filter(cell => cell.trim() !== '').join(', ');
      project.tasks.push({ title, state: 'open', notes: [rest] });
      warnings.add(SHIFTED_ROWS, title);
    } else if (keyword(row.get('kind')) === 'note') {
      project.notes.push({ title, body: row.get('content') });
      warnings.lacks(title, {
        dates: row.get('duedate'),
        tags: row.get('tags'),
      });
    } else {
      const tasks = tasksIn(row, context);
      const [task] = tasks;
      taskCount += tasks.length;
      refuseTooMany(taskCount);
      if (task.state !== 'abandoned') {
        schedule(task, row, calendarFor(row), context);
      }
      tasks.forEach(each => project.tasks.push(each));
      byId.set(row.get('taskid'), task);
      parentIds.set(task, row.get('parentid'));
      sections.add(row.get('columnname'));
    }
  }
  byId.delete('');
  parentIds.forEach((id, task) => (task.parent = byId.get(id)));
  sections.delete('');
  sections.forEach(section => warnings.add(SECTIONS_LEFT_OUT, section));
  return { name: 'TickTick', projects };
}
