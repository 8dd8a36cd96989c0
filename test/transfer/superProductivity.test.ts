import { PROJECT_COLORS } from '../../src/constants/projectLooks';
import {
  collection,
  outline,
  read,
  SUPER_TASKS,
  superJson,
  todosIn,
} from './fixtures';

test('tracked time is counted once, for each task and day', () => {
  const imported = read(superJson(SUPER_TASKS));
  const [{ todos, sessions, resources }] = imported.projects;
  expect(outline(superJson(SUPER_TASKS))).toEqual([
    'Build the shed > Pour the base ✓',
    'Paint it',
  ]);
  expect(sessions).toMatchObject([
    { day: '2027-01-04', seconds: 1800, todoKey: todos[0].key },
    { day: '2027-01-05', seconds: 600, todoKey: todos[1].key },
  ]);
  expect(resources).toMatchObject([{ title: 'Plan', kind: 'link' }]);
  expect(imported.warnings).toEqual([]);
  expect(JSON.stringify(imported)).not.toContain('not-for-keeping');
});

test('tasks come from every archive, once each, in the project’s order', () => {
  const task = id => ({ id, title: id, projectId: 'p', notes: null });
  const atTheTop = JSON.stringify({
    project: collection({
      id: 'p',
      title: 'P',
      taskIds: ['b', 'a', 'gone'],
      backlogTaskIds: ['c'],
    }),
    task: collection(task('c'), task('a'), task('b')),
    archiveYoung: { task: collection(task('d'), task('a')) },
    archiveOld: { task: collection(task('e')) },
    taskArchive: collection(task('f')),
  });
  expect(outline(atTheTop)).toEqual(['b', 'a', 'c', 'd', 'e', 'f']);
});

test('projects keep their state and the nearest colour; homeless items find a place', () => {
  const { projects, quickNotes } = read(
    superJson([{ title: 'Loose', projectId: null }], {
      project: collection(
        {
          id: 'a',
          title: 'Old',
          isArchived: true,
          theme: { primary: 'rgb(233, 30, 99)' },
        },
        { id: 'b', title: 'New', theme: { primary: '#f00' } },
      ),
      note: collection(
        { id: 'm', content: 'In New', projectId: 'b' },
        { id: 'n', content: 'Anywhere', projectId: null },
      ),
    }),
  );
  expect(projects).toMatchObject([
    { name: 'Old', archived: true, color: PROJECT_COLORS.Pink },
    {
      name: 'New',
      archived: false,
      color: PROJECT_COLORS.Red,
      notes: [{ body: 'In New' }],
    },
    { name: 'Inbox', todos: [{ title: 'Loose' }] },
  ]);
  expect(quickNotes).toMatchObject([{ body: 'Anywhere' }]);
});

test('a due time wins over a due day, and falls on the device’s day', () => {
  const evening = Date.parse('2027-03-01T20:00Z');
  const file = superJson([
    { title: 'a', dueWithTime: evening, dueDay: '2027-01-01' },
    { title: 'b', plannedAt: evening / 1000 },
    { title: 'c', deadlineDay: '2027-03-02' },
  ]);
  expect(
    todosIn(file, 'a.json', 'Asia/Tokyo').map(todo => todo.dueDate),
  ).toEqual(Array(3).fill('2027-03-02'));
});

test('the newest open task of a series carries the repeat', () => {
  const { projects, warnings } = read(
    superJson(
      [2, 1].map(created => ({
        id: `t${created}`,
        title: 'Water',
        repeatCfgId: 'r',
        created,
      })),
      {
        taskRepeatCfg: collection(
          {
            id: 'r',
            repeatCycle: 'WEEKLY',
            repeatEvery: 2,
            startDate: '2026-12-28',
            monday: true,
            sunday: true,
          },
          { id: 'unused', title: 'Feed', repeatCycle: 'DAILY' },
        ),
      },
    ),
  );
  expect(projects[0].todos.map(todo => todo.repeat)).toEqual([
    { unit: 'week', interval: 2, weekdays: [0, 6], anchor: '2026-12-28' },
    null,
  ]);
  expect(warnings).toEqual(['These repeats need setting up again: “Feed”.']);
});

test('a task marked “won’t do” is left out, but its time is kept', () => {
  const dropped = {
    title: 'Pond',
    isDone: true,
    doneOn: 2e12,
    wontDoOn: 2e12,
    timeSpentOnDay: { '2027-01-04': 60_000 },
  };
  expect(read(superJson([dropped])).projects).toMatchObject([
    { todos: [], sessions: [{ seconds: 60, todoKey: null }] },
  ]);
});

test('a damaged field is reported and costs nothing else', () => {
  const { projects, warnings } = read(
    superJson([
      {
        title: 'Sow',
        notes: 'Beans',
        doneOn: 'n/a',
        timeSpentOnDay: { someday: 5, '2027-01-04': '60000' },
      },
    ]),
  );
  expect(projects).toMatchObject([
    { todos: [{ title: 'Sow', note: 'Beans' }], sessions: [{ seconds: 60 }] },
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/^Damaged.*“Sow”/),
    expect.stringMatching(/^Tracked time.*“Sow”/),
  ]);
});
