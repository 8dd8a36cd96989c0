import { sumBy } from 'es-toolkit/math';
import type { Day, Instant } from '../../types/fields';
import type { Repeat } from '../../types/records';
import { DAY_MS, dayAt } from '../days';
import { WEEKDAY_NAMES } from '../repeatWording';
import { dateOf, readDate } from './dates';
import { fieldsOf } from './fileText';
import { nearestColor } from './nearestColor';
import { UNIT_OF_ADVERB, validRepeat } from './repeats';
import {
  emptyProject,
  type DayOfWork,
  type ReadContext,
  type Source,
  type SourceNote,
  type SourceProject,
  type SourceTask,
} from './shape';
import * as state from './superProductivityState';
import { SECTIONS_LEFT_OUT } from './Warnings';

const INBOX_ID = 'INBOX_PROJECT';
/** Marks a task as planned for today; the user never gave it. */
const TODAY_TAG = 'TODAY';
/** A timer left running can log over a day on one date, but not this much. */
const MOST_MS_A_DAY = 31 * DAY_MS;

type State = Record<string, unknown>;

/** The app's state, if this JSON is one of its backups. */
export const superProductivityStateIn = (json: unknown): State | undefined =>
  [fieldsOf(json).data, json]
    .map(fieldsOf)
    .find(({ task, project }) => 'entities' in fieldsOf(task ?? project));

function workOf(
  task: state.Task,
  { today, warnings }: ReadContext,
): DayOfWork[] {
  const days = Object.entries(task.timeSpentOnDay ?? {}).flatMap(
    ([written, spent]) => {
      const day = readDate(written, today)?.day;
      const ms = typeof spent === 'object' && spent ? NaN : Number(spent);
      if (!day || !(ms >= 0 && ms <= MOST_MS_A_DAY)) {
        warnings.add(
          'Tracked time with a damaged day or length is left out',
          task.title,
        );
        return [];
      }
      return { day, seconds: Math.round(ms / 1000) };
    },
  );
  return days
    .filter(work => work.seconds > 0)
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

function taskFrom(
  id: string,
  raw: state.Task,
  context: ReadContext,
): SourceTask {
  const isAbandoned = raw.wontDoOn !== undefined && raw.wontDoOn === raw.doneOn;
  const task: SourceTask = {
    id,
    title: raw.title,
    state: raw.isDone ? (isAbandoned ? 'abandoned' : 'done') : 'open',
    doneAt: raw.doneOn,
    notes: [raw.notes],
    work: workOf(raw, context),
  };
  const dayOf = (
    label: string,
    at: Instant | undefined,
    day: string,
  ): Day | undefined =>
    at ? dayAt(at, context.zone) : dateOf(task, label, day, context)?.day;
  const time = raw.dueWithTime ?? raw.plannedAt;
  const due = dayOf('Due', time, raw.dueDay);
  const deadline = dayOf('Deadline', raw.deadlineWithTime, raw.deadlineDay);
  task.dueDate = due ?? deadline;
  if (deadline && deadline !== task.dueDate) {
    task.notes.push(`Deadline: ${deadline}`);
  }
  context.warnings.lacks(raw.title, {
    'times of day': time,
    'time estimates': raw.timeEstimate,
    priorities: raw.priority,
    tags: raw.tagIds.some(tag => tag !== TODAY_TAG),
    reminders: raw.remindAt,
  });
  return task;
}

function repeatFrom(rule: state.RepeatRule, start: Day): Repeat | null {
  // Old files have weekdays and no cycle.
  const unit = UNIT_OF_ADVERB.get(rule.repeatCycle.toLowerCase() || 'weekly');
  const weekdays = WEEKDAY_NAMES.flatMap((name, index) =>
    unit === 'week' && rule[name.toLowerCase()] ? index : [],
  );
  const isIrregular =
    unit === 'month' && (rule.monthlyWeekOfMonth || rule.monthlyLastDay);
  return rule.isPaused || rule.repeatUntilDay || isIrregular
    ? null
    : validRepeat({
        unit,
        weekdays,
        interval: rule.repeatEvery || 1,
        anchor: rule.startDate || start,
      });
}

interface Entry {
  raw: state.Task;
  task: SourceTask;
}

/** That app makes a task for each day of a series. Here, the newest open one carries it on. */
function addRepeats(
  entries: Entry[],
  rules: unknown,
  { today, warnings }: ReadContext,
): void {
  const newest = new Map(
    entries
      .filter(({ raw, task }) => raw.repeatCfgId && task.state === 'open')
      .sort((a, b) => (a.raw.created ?? 0) - (b.raw.created ?? 0))
      .map(({ raw, task }) => [raw.repeatCfgId, task]),
  );
  for (const [id, rule] of state.entitiesOf(
    [rules],
    state.repeatSchema,
    warnings,
  )) {
    const task = newest.get(id);
    const repeat = task && repeatFrom(rule, task.dueDate ?? today);
    if (task && repeat) {
      task.repeat = repeat;
      task.dueDate ??= today;
    } else {
      warnings.add('These repeats need setting up again', rule.title);
    }
  }
}

/** A parent's time is a copy of its subtasks'. */
function countLeavesOnly(tasks: SourceTask[], { warnings }: ReadContext): void {
  const secondsOf = (task: SourceTask): number =>
    sumBy(task.work ?? [], work => work.seconds);
  const below = new Map<SourceTask, number>();
  for (const task of tasks) {
    if (task.parent && task.parent !== task) {
      below.set(task.parent, (below.get(task.parent) ?? 0) + secondsOf(task));
    }
  }
  for (const [parent, seconds] of below) {
    if (secondsOf(parent) >= seconds + 60) {
      warnings.add(
        'Only the time of their subtasks is counted for these tasks',
        parent.title,
      );
    }
    parent.work = [];
  }
}

export function readSuperProductivity(
  data: State,
  context: ReadContext,
): Source {
  const { warnings } = context;
  const { entitiesOf } = state;
  const rawProjects = entitiesOf([data.project], state.projectSchema, warnings);
  const projects = new Map<string, SourceProject>();
  for (const [id, { title, isArchived, theme }] of rawProjects) {
    const color = nearestColor(theme?.primary ?? '');
    projects.set(id, {
      ...emptyProject(title),
      id,
      color,
      archived: isArchived ?? false,
    });
  }
  const projectOf = (id: string): SourceProject => {
    const project = projects.get(id) ??
      projects.get(INBOX_ID) ?? { ...emptyProject('Inbox'), id: INBOX_ID };
    projects.set(project.id ?? id, project);
    return project;
  };

  const rawTasks = entitiesOf(
    [
      data.task,
      fieldsOf(data.archiveYoung).task,
      fieldsOf(data.archiveOld).task,
      data.taskArchive,
    ],
    state.taskSchema,
    warnings,
  );
  const inOrder = new Set([
    ...[...rawTasks.values()].flatMap(task => task.subTaskIds),
    ...[...rawProjects.values()].flatMap(project => [
      ...project.taskIds,
      ...project.backlogTaskIds,
    ]),
    ...rawTasks.keys(),
  ]);
  const entries = new Map<string, Entry>();
  for (const id of inOrder) {
    const raw = rawTasks.get(id);
    if (raw) {
      const task = taskFrom(id, raw, context);
      const project = projectOf(
        rawTasks.get(raw.parentId)?.projectId || raw.projectId,
      );
      project.tasks.push(task);
      raw.attachments?.forEach(({ title, path }) =>
        project.resources.push({ title, value: path }),
      );
      entries.set(id, { raw, task });
    }
  }
  const all = [...entries.values()];
  all.forEach(
    ({ raw, task }) => (task.parent = entries.get(raw.parentId)?.task),
  );
  countLeavesOnly(
    all.map(entry => entry.task),
    context,
  );
  addRepeats(all, data.taskRepeatCfg, context);

  const quickNotes: SourceNote[] = [];
  for (const [id, note] of entitiesOf(
    [data.note],
    state.noteSchema,
    warnings,
  )) {
    (projects.get(note.projectId)?.notes ?? quickNotes).push({
      id,
      title: '',
      body: [note.content, note.imgUrl].filter(Boolean).join('\n\n'),
      editedAt: note.modified ?? note.created,
    });
  }
  for (const [projectId, bookmarks] of Object.entries(
    fieldsOf(data.bookmark),
  )) {
    entitiesOf([bookmarks], state.linkSchema, warnings).forEach(
      ({ title, path }) =>
        projectOf(projectId).resources.push({ title, value: path }),
    );
  }
  entitiesOf([data.section], state.sectionSchema, warnings).forEach(
    ({ title }) => warnings.add(SECTIONS_LEFT_OUT, title),
  );
  return {
    name: 'Super Productivity',
    projects: [...projects.values()],
    quickNotes,
  };
}
