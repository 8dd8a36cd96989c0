import Papa from 'papaparse';
import { readFile } from '../../src/domain/import/readFile';
import type { Imported } from '../../src/domain/import/shape';
import { TestClock } from '../support/TestClock';

/** A Thursday. */
export const TODAY = '2027-01-07';

export const bytesOf = (content: string | Uint8Array) =>
  new Uint8Array(Buffer.from(content));

export const read = (content, name = 'Garden.txt', zone = 'UTC') =>
  readFile(name, bytesOf(content), {
    today: TODAY,
    zone: new TestClock(undefined, zone),
  }) as Imported;

export const todosIn = (...args: Parameters<typeof read>) =>
  read(...args).projects.flatMap(project => project.todos);

/** "Title > step, step" for each todo, with a tick after those that are done. */
export const outline = (...args: Parameters<typeof read>) => {
  const label = ({ title, done }) => title + (done ? ' ✓' : '');
  return todosIn(...args).map(todo =>
    [label(todo), todo.steps.map(label).join(', ')].filter(Boolean).join(' > '),
  );
};

const table =
  (columns: string, defaults) =>
  (rows: object[], config = {}) =>
    Papa.unparse(
      {
        fields: columns.split(','),
        data: rows.map(row => ({ ...defaults, ...row })),
      },
      config,
    );

export const todoistCsv = table(
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,DEADLINE',
  {
    TYPE: 'task',
    PRIORITY: 4,
    INDENT: 1,
    AUTHOR: 'Author (4711)',
    DATE_LANG: 'en',
  },
);

const tickTickTable = table(
  'Folder Name,List Name,Title,Kind,Tags,Content,Start Date,Due Date,Reminder,Repeat,Priority,Status,Completed Time,Order,Timezone,Is All Day,Column Name,taskId,parentId',
  { 'List Name': 'Garden', Kind: 'TEXT', Priority: 0, Status: 0 },
);

export const tickTickCsv = (rows: object[], config = {}) =>
  '"Date: 2027-01-05+0000"\n"Version: 7.2"\n"Status:\n0 Normal\n-1 Abandoned\n2 Completed"\n' +
  tickTickTable(rows, { quotes: true, newline: '\n', ...config });

export const collection = (...entities) => ({
  ids: entities.map(entity => entity.id),
  entities: Object.fromEntries(entities.map(entity => [entity.id, entity])),
});

export const superJson = (tasks: object[], rest = {}) =>
  JSON.stringify({
    data: {
      globalConfig: { sync: { password: 'not-for-keeping' } },
      project: collection({ id: 'garden', title: 'Garden' }),
      task: collection(
        ...tasks.map(task => ({
          id: task.title,
          projectId: 'garden',
          ...task,
        })),
      ),
      ...rest,
    },
  });

export const TODOIST_ROWS = [
  { TYPE: 'section', CONTENT: 'Spring' },
  {
    CONTENT: 'Sow the purée beans, twice',
    DESCRIPTION: 'Soak them; then "sow"',
    DATE: '2027-03-14',
  },
  { TYPE: 'note', CONTENT: 'Two rows.\nA hand apart.' },
  { CONTENT: 'Dig the bed', INDENT: 2 },
  { CONTENT: 'Water', DATE: 'every monday', PRIORITY: 1 },
];

export const TICKTICK_ROWS = [
  {
    Title: 'Prune the café’s vine',
    taskId: 1,
    Content: 'Before the buds\n▫Sharpen\n▪Oil',
    'Due Date': '2027-02-27T23:00:00+0000',
    Timezone: 'Europe/Berlin',
    'Is All Day': true,
  },
  { Title: 'Burn the cuttings', parentId: 1, Status: 2 },
  { Title: 'Soil', Kind: 'NOTE', Content: 'Clay, mostly' },
];

export const SUPER_TASKS = [
  {
    title: 'Build the shed',
    notes: 'Larch',
    timeSpentOnDay: { '2027-01-04': 1_800_000 },
    attachments: [{ title: 'Plan', path: 'https://example.com/shed' }],
  },
  {
    title: 'Pour the base',
    parentId: 'Build the shed',
    isDone: true,
    timeSpentOnDay: { '2027-01-04': 1_800_000 },
  },
  {
    title: 'Paint it',
    dueDay: '2027-04-01',
    timeSpentOnDay: { '2027-01-05': 600_000 },
  },
];

export const CHECKLIST =
  '# Garden\n\nFor the café.\n\n- [ ] Sow 📅 2027-03-14\n  - [x] Dig\n- [x] Weed ✅ 2027-01-02\n';

export const SAMPLE_FILES = {
  'Garden.csv': todoistCsv(TODOIST_ROWS),
  'TickTick.csv': tickTickCsv(TICKTICK_ROWS),
  'backup.json': superJson(SUPER_TASKS),
  'Garden.md': CHECKLIST,
};
