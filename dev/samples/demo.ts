import { addDays, DAY_MS, dayAt } from '../../src/domain/days';
import {
  draftNote,
  draftProject,
  draftResource,
  draftSession,
  draftStep,
  draftTodo,
} from '../../src/domain/drafts';
import { derivedId } from '../../src/domain/ids';
import { SORT_GAP } from '../../src/domain/ordering';
import type { Clock } from '../../src/ports/Clock';
import {
  DEMO_PROJECTS,
  DEMO_QUICK_NOTE,
  type DemoProject,
} from './demoProjects';
import { emptySample, sessionTimes, type Sample } from './sample';

const DAYS_OF_HISTORY = 35;
const idOf = (...parts: (string | number)[]): string =>
  derivedId('demo', ...parts);

function addProject(sample: Sample, demo: DemoProject, clock: Clock): void {
  const {
    name,
    icon,
    color,
    status,
    open,
    done,
    notes = [],
    resources = [],
  } = demo;
  const now = clock.now();
  const projectId = idOf(name);
  sample.project.push(
    draftProject({
      id: projectId,
      name,
      icon,
      color,
      status,
      sortIndex: sample.project.length * SORT_GAP,
      createdAt: now - DAYS_OF_HISTORY * DAY_MS,
    }),
  );

  open.forEach(({ title, dueInDays, weekly, steps = [] }, index) => {
    const todoId = idOf(title);
    const dueDate =
      dueInDays === undefined ? null : addDays(dayAt(now, clock), dueInDays);
    const repeat =
      weekly && dueDate
        ? { unit: 'week' as const, interval: 1, weekdays: [], anchor: dueDate }
        : null;
    sample.todo.push(
      draftTodo({
        id: todoId,
        projectId,
        title,
        dueDate,
        repeat,
        sortIndex: index * SORT_GAP,
      }),
    );
    sample.step.push(
      ...steps.map((step, place) =>
        draftStep({
          id: idOf(step),
          todoId,
          title: step,
          done: place === 0,
          sortIndex: place * SORT_GAP,
        }),
      ),
    );
  });
  sample.todo.push(
    ...done.map((title, index) =>
      draftTodo({
        id: idOf(title),
        projectId,
        title,
        done: true,
        completedAt: now - (done.length - index) * DAY_MS,
        sortIndex: (index - done.length) * SORT_GAP,
      }),
    ),
  );
  sample.note.push(
    ...notes.map((note, index) =>
      draftNote({
        ...note,
        id: idOf(note.title),
        projectId,
        editedAt: now - (index + 1) * DAY_MS,
      }),
    ),
  );
  sample.resource.push(
    ...resources.map((resource, index) =>
      draftResource({
        ...resource,
        id: idOf(resource.title),
        projectId,
        createdAt: now - index,
      }),
    ),
  );
}

function addSessions(sample: Sample, daysAgo: number, clock: Clock): void {
  const worked = DEMO_PROJECTS.flatMap(demo =>
    Array<DemoProject>(demo.rhythm?.[daysAgo % demo.rhythm.length] ?? 0).fill(
      demo,
    ),
  );
  sessionTimes(clock, daysAgo, worked.length).forEach((timing, index) => {
    const { name, open, leftOff = '' } = worked[index] as DemoProject;
    const todo = open.find(({ dueInDays = -1 }) => dueInDays >= 0);
    const ofToday = daysAgo === 0 &&
      todo && {
        todoId: idOf(todo.title),
        note: worked[index + 1]?.name === name ? '' : leftOff,
      };
    sample.session.push(
      draftSession({
        ...timing,
        ...ofToday,
        id: idOf(daysAgo, index),
        projectId: idOf(name),
      }),
    );
  });
}

export function demoSample(clock: Clock): Sample {
  const sample = emptySample();
  DEMO_PROJECTS.forEach(demo => addProject(sample, demo, clock));
  for (let daysAgo = 0; daysAgo < DAYS_OF_HISTORY; daysAgo += 1) {
    addSessions(sample, daysAgo, clock);
  }
  sample.note.push(
    draftNote({
      id: idOf('quick note'),
      projectId: null,
      body: DEMO_QUICK_NOTE,
      editedAt: clock.now(),
    }),
  );
  return sample;
}
