import fc from 'fast-check';
import { projectMarkdown } from '../../src/domain/export/markdown';
import { makeProjectMarkdown } from '../../src/services/transfer/projectMarkdown';
import { TestClock } from '../support/TestClock';
import { TestDevice } from '../support/TestDevice';
import { CHECKLIST, outline, read, todosIn } from './fixtures';

test('the first heading names the project, marks give dates, and prose is one note', () => {
  expect(
    read(`${CHECKLIST}\n## Later\n\nA pond.\n`, 'list.md').projects,
  ).toMatchObject([
    {
      name: 'Garden',
      todos: [
        {
          title: 'Sow',
          dueDate: '2027-03-14',
          steps: [{ title: 'Dig', done: true }],
        },
        { title: 'Weed', done: true, doneAt: Date.parse('2027-01-02') },
      ],
      notes: [{ body: 'For the café.\n\n## Later\n\nA pond.' }],
    },
  ]);
});

test.each([
  [
    'any marker',
    '- [ ] a\n* [X] b\n+ [/] c\n1. [x] d\n2) [>] e',
    ['a', 'b ✓', 'c', 'd ✓', 'e'],
  ],
  [
    'boxes typed by hand',
    '-[ ] a\n– [x] b\n• [] c\n[ ] d\n-\u00a0[\u00a0]\u00a0e',
    ['a', 'b ✓', 'c', 'd', 'e'],
  ],
  [
    'any nesting',
    '- [ ] a\n\t- [ ] b\n\t\t- plain\n\t\t\t- [x] c\n- group\n  - [ ] d',
    ['a > b, c ✓', 'd'],
  ],
  [
    'quotes',
    '> [!todo]\n> - [ ] a\n>     - [ ] b\n> > - [ ] c',
    ['a > b', 'c'],
  ],
  ['a cancelled parent', '- [-] a\n  - [ ] b', ['b']],
  [
    'links and references',
    '- [ ] a\n- [x](https://example.com)\n- [1] b',
    ['a'],
  ],
  ['code', '- [ ] a\n\n```\n- [ ] b\n[ ] c\n```\n\n    - [ ] d', ['a']],
  ['comments', '<!--\n- [ ] a\n-->\n- [ ] b\n%%\n- [ ] c\n%%', ['b']],
  ['front matter', '---\nsteps:\n- [ ] a\n---\n- [ ] b', ['b']],
  ['rules', '---\n- [ ] a\n---\n- [ ] b', ['a', 'b']],
  ['JSON first', '```json\n{"a": 1}\n```\n- [ ] a', ['a']],
  ['a wiki link first', '[[2027-01-06]]\n- [ ] a', ['a']],
  [
    'a folded block',
    '<details>\n<summary>More</summary>\n- [ ] a\n</details>',
    ['a'],
  ],
])('finds the tasks among %s', (_, text, todos) => {
  expect(outline(text)).toEqual(todos);
});

test('text under a task is its note, and an unreadable date stays with it', () => {
  const { projects, warnings } = read(
    '- [ ] Sow 📅 03/04/2027 #beans\n  in rows\n  - a hand apart\n- [ ] Buy a 📅 and ✅ stickers',
  );
  expect(projects[0].todos).toMatchObject([
    {
      title: 'Sow #beans',
      dueDate: null,
      note: 'in rows\n- a hand apart\n\nDue: 03/04/2027',
    },
    { title: 'Buy a 📅 and ✅ stickers', note: '' },
  ]);
  expect(warnings).toEqual([
    expect.stringMatching(/unclear day and month.*03\/04\/2027/),
  ]);
});

test('with no checkboxes, each line is offered as a todo', () => {
  const text = 'Twine\n\n- Canes\n2. Pots\n';
  expect(outline(text)).toEqual(['Twine', 'Canes', 'Pots']);
  expect(read(text, 'Shopping.TXT')).toMatchObject({
    projects: [{ name: 'Shopping', notes: [] }],
    warnings: ['This file has no checkboxes, so each line becomes a todo.'],
  });
});

test('text past a limit goes on in a note', () => {
  const [name, title, note] = [70, 250, 120_000].map(length =>
    'w🌱'.repeat(length / 2),
  );
  const [project] = read(`# ${name}\n- [ ] ${title}\n\n  ${note}`).projects;
  const [todo] = project.todos;
  const [wholeName, sequel] = project.notes;
  expect(
    [project.name, todo.title, todo.note].map(text => [...text].length),
  ).toEqual([60, 200, 100_000]);
  expect(wholeName.body).toBe(name);
  expect(todo.title + todo.note + sequel.body).toBe(`${title}\n\n${note}`);
  expect(sequel.title).toMatch(/^w🌱.* \(continued\)$/);
});

describe('a shared project', () => {
  test('is a plain checklist with its notes and resources', async () => {
    const device = await TestDevice.start();
    const { todos, steps, notes, resources, trash } = device.app;
    const { projectId, todoIds } = await device.addProject('Beds: A/B', [
      'Weed',
      'Sow',
      'Gone',
    ]);
    const [weed, sow, gone] = todoIds;
    await todos.setDone(weed, true);
    await todos.setDueDate(sow, '2027-03-15');
    await todos.setRepeat(sow, { unit: 'week', interval: 2, weekdays: [0, 3] });
    await steps.add(sow, 'Dig');
    await trash.remove('todo', gone);
    await notes.save(
      { id: 'a', projectId, todoId: sow },
      { title: '', body: 'Two rows' },
      null,
    );
    await notes.save(
      { id: 'b', projectId, todoId: null },
      { title: 'Soil', body: '- [ ] Not a todo' },
      null,
    );
    await resources.add(projectId, {
      title: 'Seeds',
      kind: 'link',
      value: 'https://example.com',
    });

    const { name, parts } = await makeProjectMarkdown(device.app, projectId);
    expect(name).toBe('Beds A B.md');
    expect(parts.join('').split('\n\n')).toEqual([
      '# Beds: A/B',
      '- [ ] Sow 🔁 every 2 weeks on Mon, Thu 📅 2027-03-15',
      '  Two rows',
      '  - [ ] Dig\n- [x] Weed ✅ 2027-01-07',
      '## Notes',
      '### Soil',
      '```note\n- [ ] Not a todo\n```',
      '## Resources',
      '### Seeds',
      'https://example.com',
      '<!-- Furrow project, version 1 -->\n',
    ]);
    expect(todosIn(parts.join(''))[0].repeat).toEqual(
      (await todos.get(sow)).repeat,
    );
  });

  test('imports again with the same text, whatever that text is', () => {
    const pieces = [
      'a',
      'é',
      ' ',
      '#',
      '- ',
      '[ ] ',
      '[x]',
      '1. ',
      '> ',
      '`',
      '```',
      '~~~',
      '<!--',
      '-->',
      '<p>',
      '%%',
      '\\',
      '---',
      '===',
      '📅',
      '✅ 2027-01-01',
      '🔁 every day',
      'Notes',
      '[a]: b',
      'TYPE,CONTENT',
    ];
    const textOf = (...more) =>
      fc
        .string({ unit: fc.constantFrom(...pieces, ...more), maxLength: 8 })
        .filter(text => text.trim() !== '');
    const title = textOf()
      .map(text => text.trim())
      .filter(text => text.length <= 60);
    const body = textOf('\n', '\na', '\n\n', '    ', '\t').map(text =>
      text.replace(/[ \t]+$/gm, '').replace(/^\n+|\n+$/g, ''),
    );
    const ticked = { title, done: fc.boolean() };
    const few = shape => fc.array(fc.record(shape), { maxLength: 3 });
    const project = fc.record({
      name: title,
      todos: few({
        ...ticked,
        dueDate: fc.constantFrom(null, '2027-03-14'),
        repeat: fc.constant(null),
        note: fc.oneof(fc.constant(''), body),
        steps: few(ticked),
      }),
      notes: few({ title: fc.oneof(fc.constant(''), title), body }),
      resources: few({ title, value: body.map(text => text.trim()) }),
    });
    fc.assert(
      fc.property(project, shared => {
        const todos = shared.todos.map(todo => ({
          ...todo,
          completedAt: null,
        }));
        const text = projectMarkdown({ ...shared, todos }, new TestClock());
        expect(read(text, 'a.md')).toMatchObject({
          projects: [shared],
          warnings: [],
        });
      }),
      { numRuns: 300 },
    );
  });
});
