import { describeRepeat } from '../../src/domain/repeatWording';
import { outline, read, TICKTICK_ROWS, tickTickCsv, todosIn } from './fixtures';

const allDay = (due, rest = {}) => ({
  Title: 'Sow',
  'Due Date': due,
  'Is All Day': true,
  ...rest,
});
const dueDates = (rows, zone?) =>
  todosIn(tickTickCsv(rows), 'a.csv', zone).map(todo => todo.dueDate);

test('checklist items and subtasks are steps, and a note is a note', () => {
  const { source, projects, warnings } = read(tickTickCsv(TICKTICK_ROWS));
  expect([source, warnings]).toEqual(['TickTick', []]);
  expect(outline(tickTickCsv(TICKTICK_ROWS))).toEqual([
    'Prune the café’s vine > Sharpen, Oil ✓, Burn the cuttings ✓',
  ]);
  expect(projects).toMatchObject([
    {
      name: 'Garden',
      todos: [{ note: 'Before the buds' }],
      notes: [{ title: 'Soil', body: 'Clay, mostly' }],
    },
  ]);
});

test('checklist items can be split by a bare CR', () => {
  expect(
    outline(tickTickCsv([{ Title: 'Pack', Content: '▪Gloves\r▫Twine\r' }])),
  ).toEqual(['Pack > Gloves ✓, Twine']);
});

test('a project is a folder and a list, and the status decides what is done', () => {
  const file = tickTickCsv([
    { Title: 'Reopened', 'Completed Time': '2027-01-02T10:00:00+0000' },
    { Title: 'Done', Status: 1, 'Completed Time': '2027-01-02 10:00:00' },
    { Title: 'Archived', Status: 2, 'Folder Name': 'Old' },
    { Title: 'Given up', Status: '−1', 'List Name': 'Ideas' },
  ]);
  const { projects, warnings } = read(file);
  expect(projects.map(project => project.name)).toEqual([
    'Garden',
    'Old / Garden',
    'Ideas',
  ]);
  expect(outline(file)).toEqual(['Reopened', 'Done ✓', 'Archived ✓']);
  expect(todosIn(file).map(todo => todo.doneAt)).toEqual([
    null,
    Date.parse('2027-01-02T10:00Z'),
    null,
  ]);
  expect(warnings).toEqual([
    'Abandoned and cancelled tasks are left out: “Given up”.',
  ]);
});

test('an all-day date is read in its own zone, else the file’s commonest, else the device’s', () => {
  const midnightInBerlin = '2023-03-28T22:00:00+0000';
  const zones = [
    'Europe/Berlin',
    'Europe/Berlin',
    'America/Lima',
    '',
    'Not/A_zone',
  ];
  expect(
    dueDates(zones.map(Timezone => allDay(midnightInBerlin, { Timezone }))),
  ).toEqual([
    '2023-03-29',
    '2023-03-29',
    '2023-03-28',
    '2023-03-29',
    '2023-03-29',
  ]);
  expect(dueDates([allDay('2027-03-28 15:00:00')], 'Asia/Tokyo')).toEqual([
    '2027-03-29',
  ]);
});

test('a run of whole days is due on its last day', () => {
  const run = allDay('2027-05-09T22:00:00+0000', {
    'Start Date': '2027-05-02T22:00:00+0000',
    Timezone: 'Europe/Berlin',
  });
  expect(todosIn(tickTickCsv([run]))).toMatchObject([
    { dueDate: '2027-05-09', note: 'Start: 2027-05-03' },
  ]);
});

test.each([
  ['RRULE:FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks'],
  ['FREQ=WEEKLY;INTERVAL=1;WKST=SU;BYDAY=SU,WE', 'Every week on Wed, Sun'],
  ['FREQ=MONTHLY;INTERVAL=1;BYMONTHDAY=14', 'Every month'],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=14', 'Every year'],
  ['FREQ=MONTHLY;BYDAY=2SU', null],
  ['FREQ=MONTHLY;BYMONTHDAY=1,14', null],
  ['FREQ=DAILY;COUNT=3', null],
  ['FREQ=WEEKLY;BYDAY=XX', null],
  ['ERULE:NAME=CUSTOM;BYDATE=20270314', null],
])('the repeat %s becomes %s', (Repeat, rhythm) => {
  const [todo] = todosIn(tickTickCsv([allDay('2027-03-14', { Repeat })]));
  expect(todo.repeat && describeRepeat(todo.repeat)).toBe(rhythm);
  expect(todo).toMatchObject({
    dueDate: '2027-03-14',
    note: rhythm ? '' : `Repeat: ${Repeat}`,
  });
});

test('the order is signed and exact, and ties keep the file’s order', () => {
  const orders = {
    d: '5',
    e: '5',
    b: '-4611686018427387903',
    c: '-1.1E+12',
    a: '-4611686018427387904',
  };
  const rows = Object.entries(orders).map(([Title, Order]) => ({
    Title,
    Order,
  }));
  expect(outline(tickTickCsv(rows))).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a parent can come later, or be missing, abandoned or circular', () => {
  const parents = {
    early: 'late',
    late: '',
    lost: 'gone',
    own: 'own',
    tail: 'hen',
    hen: 'egg',
    egg: 'hen',
    dropped: '',
    left: 'dropped',
  };
  const rows = Object.entries(parents).map(([Title, parentId]) => ({
    Title,
    taskId: Title,
    parentId,
    Status: Title === 'dropped' ? -1 : 0,
  }));
  expect(outline(tickTickCsv(rows))).toEqual([
    'late > early',
    'lost',
    'own',
    'hen > tail, egg',
    'left',
  ]);
});

test('a shifted row and a cut-off last row are reported, and keep their words', () => {
  const file = tickTickCsv([
    { Title: 'Peas, beans', Priority: 1 },
    { Title: 'Leeks' },
    { Title: 'Kale', Content: 'Curly or flat' },
  ]);
  const { projects, warnings } = read(
    file.replace('"Peas, beans"', 'Peas, beans').replace(/ or flat.*/, ''),
  );
  expect(projects[0].todos).toMatchObject([
    { title: 'Peas', done: false, note: expect.stringContaining('beans') },
    { title: 'Leeks', note: '' },
    { title: 'Kale', note: expect.stringContaining('Curly') },
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/stray comma.*“Peas”, “Kale”/),
  ]);
});

test('a chain of 20,000 subtasks is one todo’s steps', () => {
  const rows = Array.from(
    { length: 20_001 },
    (_, id) => `Garden,${id},${id},${id + 1}`,
  );
  const todos = todosIn(
    ['List Name,Title,taskId,parentId', ...rows].join('\n'),
  );
  expect(todos.map(todo => [todo.title, todo.steps.length])).toEqual([
    ['20000', 20_000],
  ]);
});
