import fc from 'fast-check';
import { BUILT_IN_TEMPLATES } from '../../src/constants/builtInTemplates';
import { DEFAULT_PROJECT_LOOK } from '../../src/constants/projectLooks';
import { newId, todoNoteId } from '../../src/domain/ids';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { TestDevice } from '../support/TestDevice';

const LAUNCH = { name: 'Launch', ...DEFAULT_PROJECT_LOOK };

test('any text comes back whole, with a mark in place of a NUL', async () => {
  const { app } = await TestDevice.start();
  const examples = [
    'a\0b',

    '123',
    'null',
    '[1, 2]',
    '"; --',
    '\\u0041',
    ' \r\n',
    '🌱'.repeat(100_001),
  ].map(text => [text]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async body => {
      const { parts } = await app.notes.save(
        { id: newId(), projectId: null, todoId: null },
        { title: '', body },
        null,
      );
      const stored = await Promise.all(
        parts.map(({ id }) => app.notes.get(id)),
      );
      expect(stored.map(note => note.body).join('')).toBe(
        body.replaceAll('\0', '\ufffd'),
      );
    }),
    { examples },
  );
});

test('a kill at any statement leaves a new project whole or absent', async () => {
  const device = await TestDevice.start();
  const [template] = BUILT_IN_TEMPLATES;
  for (
    let killAt = 1;
    (await device.all('project')).length === 0;
    killAt += 1
  ) {
    expect(await device.all('todo')).toEqual([]);
    let steps = 0;
    device.beforeStep = () => ++steps === killAt && device.kill();
    await device.app.projects.create(LAUNCH, template).catch(() => {});
    device.beforeStep = () => {};
    await device.relaunch();
  }
  expect(await device.all('todo')).toHaveLength(template.todos.length);
  expect(await device.all('resource')).toHaveLength(template.resources.length);
});

test('a failure at any statement leaves a project and its todos live', async () => {
  const device = await TestDevice.start();
  const { projectId } = await device.addProject('Launch', ['A', 'B']);
  for (let failAt = 1; (await device.live('project')).length > 0; failAt += 1) {
    expect(await device.live('todo')).toHaveLength(2);
    let statementCount = 0;
    device.beforeStep = () => {
      statementCount += 1;
      if (statementCount === failAt) {
        throw new Error('SQLITE_FULL');
      }
    };
    await device.app.trash.remove('project', projectId).catch(() => {});
    device.beforeStep = () => {};
  }
  expect(await device.live('todo')).toEqual([]);
});

test('deleting a deleted project changes nothing', async () => {
  const device = await TestDevice.start();
  const { projectId } = await device.addProject();
  await device.app.trash.remove('project', projectId);
  await device.app.notes.save(
    { id: newId(), projectId, todoId: null },
    { title: '', body: 'Added afterwards' },
    null,
  );
  const expected = await device.all('project');

  await device.app.trash.remove('project', projectId);
  expect(await device.all('project')).toEqual(expected);
  expect(await device.live('note')).toHaveLength(1);
});

test('a database from a newer version is refused untouched', async () => {
  const device = await TestDevice.start();
  await device.addProject();
  device.sqlite.exec('pragma user_version = 999');
  const changes = device.sqlite.changes(true);
  await expect(device.relaunch()).rejects.toThrow('newer version of Furrow');
  expect(device.sqlite.changes(true)).toBe(changes);
  expect(device.sqlite.selectValue('pragma user_version')).toBe(999);
});

test.each([
  text => text.slice(0, 9),
  text => text.replace(':40', ':400'),
  () => 'null',
])('a damaged setting falls back alone (%#)', async damage => {
  const device = await TestDevice.start();
  await device.app.settings.set('focusMin', 40);
  await device.app.settings.set('theme', 'dark');
  device.stored.set(
    'setting:focusMin',
    damage(device.stored.get('setting:focusMin')),
  );
  device.stored.set('timer', '{').set('entitlement', '[]');
  const { settings } = await device.relaunch();
  expect(settings.state.get()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

test('a setting that can’t be stored is taken back', async () => {
  const device = await TestDevice.start();
  device.beforeStep = () => {
    throw new Error('Full');
  };
  await expect(device.app.settings.set('focusMin', 40)).rejects.toThrow('Full');
  expect(device.app.settings.state.get().focusMin).toBe(25);
});

test('a restored project gets its sessions and exactly what went with it', async () => {
  const device = await TestDevice.start();
  const { projects, steps, notes, sessions, trash } = device.app;
  const {
    projectId,
    todoIds: [todoId, earlierId],
  } = await device.addProject('Launch', ['Kept', 'Deleted earlier']);
  await steps.add(todoId, 'Step');
  await notes.save(
    { id: todoNoteId(todoId), projectId, todoId },
    { title: '', body: 'Note' },
    null,
  );
  await sessions.add({
    projectId,
    day: '2027-01-06',
    time: '09:00',
    minutes: 30,
    note: '',
  });
  await trash.remove('todo', earlierId);
  await trash.remove('project', projectId);
  const liveCounts = () =>
    Promise.all(
      ['todo', 'step', 'note'].map(
        async kind => (await device.live(kind)).length,
      ),
    );
  expect(await liveCounts()).toEqual([0, 0, 0]);
  expect(await device.live('session')).toMatchObject([
    { projectId: null, deletedProjectId: projectId },
  ]);
  await expect(trash.restore('todo', earlierId)).rejects.toThrow(
    'Restore that first',
  );

  await trash.restore('project', projectId);
  expect(await liveCounts()).toEqual([1, 1, 1]);
  expect((await projects.detail(projectId)).focusSec).toBe(1800);
  expect((await trash.list(10)).items).toMatchObject([
    { title: 'Deleted earlier' },
  ]);
  device.clock.advance({ days: 30 });
  expect((await trash.list(10)).items).toEqual([]);
});

test('built-in templates all apply and can’t be changed, and a huge one is refused', async () => {
  const { app } = await TestDevice.start();
  for (const template of BUILT_IN_TEMPLATES) {
    const copyId = await app.templates.saveFromProject(
      await app.projects.create(LAUNCH, template),
    );
    const { todos, notes, resources } = template;
    expect(
      (await app.templates.list()).find(({ id }) => id === copyId),
    ).toMatchObject({ todos, notes, resources });
    await expect(app.templates.save(template, template.id)).rejects.toThrow(
      'can’t be changed',
    );
  }
  const notes = Array(3).fill({ title: '', body: '文'.repeat(90_000) });
  await expect(
    app.templates.save({ name: 'Big', todos: [], notes, resources: [] }),
  ).rejects.toThrow('700 KB');
});
