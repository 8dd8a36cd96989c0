import { zipSync } from 'fflate';
import { describeRepeat } from '../../src/domain/repeatWording';
import {
  bytesOf,
  outline,
  read,
  TODOIST_ROWS,
  todoistCsv,
  todosIn,
} from './fixtures';

const dated = (DATE, rest = {}) =>
  read(todoistCsv([{ CONTENT: 'Sow', DATE, ...rest }]));

test('a project comes with its steps, dates, descriptions and comments', () => {
  const { source, projects, warnings } = read(
    todoistCsv(TODOIST_ROWS),
    'Garden [6Xq3] (1).csv',
  );
  expect(source).toBe('Todoist');
  expect(projects).toMatchObject([
    {
      name: 'Garden',
      todos: [
        {
          title: 'Sow the purée beans, twice',
          dueDate: '2027-03-14',
          note: 'Soak them; then "sow"\n\nTwo rows.\nA hand apart.',
          steps: [{ title: 'Dig the bed', done: false }],
        },
        {
          title: 'Water',
          dueDate: '2027-01-11',
          repeat: { unit: 'week', weekdays: [0] },
        },
      ],
    },
  ]);
  expect(warnings).toEqual([
    'Sections are left out, though their tasks are kept: “Spring”.',
    'The file doesn’t say when it was made, so these dates count from 7 January 2027: “every monday”.',
    'Added without their priorities: “Water”.',
  ]);
  expect(JSON.stringify(projects)).not.toContain('4711');
});

test.each([
  ['today', '2027-01-07'],
  ['tomorrow at 10:00', '2027-01-08'],
  ['in 3 days', '2027-01-10'],
  ['Tuesday', '2027-01-12'],
  ['4 Jan', '2027-01-04'],
  ['Oct 5', '2027-10-05'],
  ['Oct 5 2026', '2026-10-05'],
  ['5 October 2026 23:30', '2026-10-05'],
  ['05-Oct-26', '2026-10-05'],
  ['2027/3/4', '2027-03-04'],
  ['2027-03-04T23:30:00', '2027-03-04'],
  ['14.03.2027', '2027-03-14'],
  ['3/14/27', '2027-03-14'],
  ['3/14/2027 9:00 PM', '2027-03-14'],
  ['03/03/2027', '2027-03-03'],
  ['5. März 2027', '2027-03-05', 'de'],
  ['5 de mayo de 2027', '2027-05-05', 'es'],
  ['5 янв.', '2027-01-05', 'ru'],
])('“%s” is due on %s', (text, day, DATE_LANG = 'en') => {
  expect(dated(text, { DATE_LANG }).projects[0].todos).toMatchObject([
    { dueDate: day, note: '' },
  ]);
});

test.each([
  '03/04/2027',
  '3/4',
  'Thu 03/04/2027',
  '2027-02-30',
  '29 Feb',
  'March',
  '46421',
  'elke 1e',
  'every last day',
  'every 2nd monday',
  'every day until 5 Feb',
  'every 0 days',
  'every 40th',
])('“%s” is not guessed at: its text stays with the todo', text => {
  const { projects, warnings } = dated(text);
  expect(projects[0].todos).toMatchObject([
    { dueDate: null, repeat: null, note: `Date: ${text}` },
  ]);
  expect(warnings).toEqual([expect.stringContaining(`“${text}”`)]);
});

test.each([
  ['every day at 9am', 'Every day', '2027-01-07'],
  ['every! 3 months', 'Every 3 months', '2027-01-07'],
  ['Yearly', 'Every year', '2027-01-07'],
  ['every other tues', 'Every 2 weeks on Tue', '2027-01-12'],
  ['ev mon, wed and fri', 'Every week on Mon, Wed, Fri', '2027-01-08'],
  ['every workday', 'Every week on Mon, Tue, Wed, Thu, Fri', '2027-01-07'],
  ['every 1st', 'Every month', '2027-02-01'],
  ['every 29 feb', 'Every year', '2028-02-29'],
])('“%s” repeats: %s from %s', (text, rhythm, day) => {
  const [todo] = dated(text).projects[0].todos;
  expect([describeRepeat(todo.repeat), todo.dueDate]).toEqual([rhythm, day]);
});

test('a deadline wins over the date, which the note keeps', () => {
  expect(
    dated('2027-03-01', { DEADLINE: '2027-03-20' }).projects[0].todos,
  ).toMatchObject([{ dueDate: '2027-03-20', note: 'Planned: 2027-03-01' }]);
});

test('subtasks at any depth are steps, and their details go to the note', () => {
  const file = todoistCsv([
    { CONTENT: 'Stray', INDENT: 3 },
    { CONTENT: 'Shed', INDENT: '' },
    { CONTENT: 'Base', INDENT: 2 },
    {
      CONTENT: 'Gravel',
      INDENT: 4,
      DATE: '2027-02-01',
      DESCRIPTION: 'Six bags',
    },
    { CONTENT: '* Later', DESCRIPTION: 'If there is time' },
    { CONTENT: 'Pond', INDENT: 2 },
  ]);
  expect(outline(file)).toEqual(['Stray', 'Shed > Base, Gravel', 'Pond']);
  expect(todosIn(file)[1].note).toBe('Gravel:\nDue: 2027-02-01\nSix bags');
  expect(read(file).projects[0].notes).toMatchObject([
    { title: 'Later', body: 'If there is time' },
  ]);
});

test('attachments become links, and comments above the first task are project notes', () => {
  const [project] = read(
    todoistCsv([
      { TYPE: 'note', CONTENT: 'South-facing' },
      { CONTENT: 'Plan' },
      {
        TYPE: 'note',
        CONTENT:
          'See [[file {"file_name":"beds.pdf","file_url":"https://example.com/beds","tn":[[1]]}]]',
      },
      {
        TYPE: 'note',
        CONTENT:
          '[[file {"title":"Seeds","url":"https://example.com/seeds"}]] [[file {oops}]]',
      },
    ]),
  ).projects;
  expect(project.notes).toMatchObject([{ body: 'South-facing' }]);
  expect(project.todos[0].note).toBe(
    'See Attachment: beds.pdf\n\nAttachment: Seeds [[file {oops}]]',
  );
  expect(project.resources).toMatchObject([
    { title: 'beds.pdf', kind: 'link', value: 'https://example.com/beds' },
    { title: 'Seeds', kind: 'link', value: 'https://example.com/seeds' },
  ]);
});

test('a stray comma or quotation mark is reported, loses no words and stops no other row', () => {
  const { projects, warnings } = read(
    [
      'TYPE,CONTENT,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG',
      'task,Buy twine,canes,4,1,Author (4711),,2027-02-01,',
      'task,Sow peas, beans, leeks,4,1,,,Feb 3, 2027,en',
      'task,"Big pots,4,1,,,,',
      'task,"Mulch, lots",4,1,,,2027-02-02,en',
    ].join('\n'),
  );
  expect(projects[0].todos).toMatchObject([
    { title: 'Buy twine', dueDate: null, note: 'canes, 2027-02-01' },
    { title: 'Sow peas, beans, leeks', dueDate: '2027-02-03', note: '' },
    { title: '"Big pots' },
    { title: 'Mulch, lots', dueDate: '2027-02-02' },
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/stray comma.*“Buy twine”, “"Big pots”/),
    expect.stringMatching(/^Stray commas.*“Sow peas, beans, leeks”/),
  ]);
});

test('a ZIP gives a project for each CSV, empty ones and namesakes too', () => {
  const { projects, warnings } = read(
    zipSync({
      'backup/Jardín [1].csv': bytesOf(todoistCsv([{ CONTENT: 'Sow' }])),
      'backup/Jardín [2].csv': [
        bytesOf(todoistCsv([{ CONTENT: 'Sow' }])),
        { level: 0 },
      ],
      'backup/Someday [3].csv': bytesOf(todoistCsv([])),
      'backup/photo.png': new Uint8Array([0x89, 0x50, 0xff]),
      '__MACOSX/backup/._Someday [3].csv': new Uint8Array([0, 5]),
    }),
  );
  expect(projects.map(({ name, todos }) => [name, todos.length])).toEqual([
    ['Jardín', 1],
    ['Jardín', 1],
    ['Someday', 0],
  ]);
  expect(projects[0].todos[0].key).not.toEqual(projects[1].todos[0].key);
  expect(warnings).toEqual([expect.stringContaining('left out: “photo”')]);
});
