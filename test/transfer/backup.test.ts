import fc from 'fast-check';
import { newId, todoNoteId } from '../../src/domain/ids';
import { makeBackup } from '../../src/services/transfer/backup';
import {
  previewRestore,
  restoreBackup,
} from '../../src/services/transfer/restore';
import { UserError } from '../../src/types/errors';
import { TestDevice } from '../support/TestDevice';
import { damaged, withDamagedValue } from './damage';
import { everything, failAt, liveTitles, open } from './device';
import { bytesOf } from './fixtures';

const backUp = async ({ app }: TestDevice) =>
  (await makeBackup(app)).parts.join('');
const restore = async (target: TestDevice, text) =>
  restoreBackup(target.app, (await open(target, text)).backup);
const titles = (count: number) =>
  Array.from({ length: count }, (_, at) => `Todo ${at}`);
const write = (target: TestDevice, body: string, base = null) =>
  target.app.notes.save(
    { id: 'note', projectId: null, todoId: null },
    { title: '', body },
    base && { title: '', body: base },
  );
const session = projectId => ({
  projectId,
  day: '2027-01-06',
  time: '09:00',
  minutes: 25,
  note: '',
});

let device: TestDevice;
let other: TestDevice;
beforeEach(async () => {
  [device, other] = [await TestDevice.start(), await TestDevice.start()];
});

test('X1: a ten-todo backup restored twice gives ten todos', async () => {
  await device.addProject('Launch', titles(10));
  const text = await backUp(device);
  const { backup } = await open(other, text);
  expect((await previewRestore(other.app, backup)).added).toEqual({
    project: 1,
    todo: 10,
  });
  await restore(other, text);
  expect((await previewRestore(other.app, backup)).writes).toBe(0);
  await restore(other, text);
  expect(await liveTitles(other)).toEqual(titles(10));
});

test('a restore over deletions stamps them afresh and queues them for sending', async () => {
  const { todoIds } = await device.addProject('Launch', titles(4));
  const text = await backUp(device);
  for (const id of todoIds) {
    await device.app.trash.remove('todo', id);
  }
  const lastDeletion = Math.max(
    ...(await device.all('todo')).map(todo => todo.updatedAt),
  );
  device.sqlite.exec('update versions set unsent = 0');

  await restore(device, text);
  expect(
    (await device.live('todo')).map(todo => todo.updatedAt > lastDeletion),
  ).toEqual(Array(4).fill(true));
  expect([
    ...device.sqlite.selectValues(
      'select id from versions where unsent order by id',
    ),
  ]).toEqual(todoIds.sort());
});

test('a restore keeps newer edits, additions and settings, and deletes nothing', async () => {
  const { projectId, todoIds } = await device.addProject('Launch', [
    'Old name',
    'Binned',
  ]);
  await device.app.settings.set('focusMin', 30);
  await restore(other, await backUp(device));
  await device.app.trash.remove('todo', todoIds[1]);
  await device.app.settings.set('theme', 'dark');
  other.clock.advance({ days: 1 });
  await other.app.todos.rename(todoIds[0], 'New name');
  await other.app.todos.add(projectId, [{ title: 'Added' }]);
  await other.app.settings.set('focusMin', 45);

  await restore(other, await backUp(device));
  expect(await liveTitles(other)).toEqual(['Added', 'Binned', 'New name']);
  expect(other.app.settings.state.get()).toMatchObject({
    focusMin: 45,
    theme: 'dark',
  });
});

test('a deleted project returns with its later edits and its minutes', async () => {
  const { projectId, todoIds } = await device.addProject('Launch', [
    'Old name',
  ]);
  await device.app.sessions.add(session(projectId));
  const text = await backUp(device);
  await device.app.todos.rename(todoIds[0], 'New name');
  await device.app.trash.remove('project', projectId);

  await restore(device, text);
  expect(await liveTitles(device)).toEqual(['New name']);
  expect((await device.app.projects.detail(projectId)).focusSec).toBe(1500);
});

test('a project that is deleted in the backup keeps its minutes here', async () => {
  const { projectId } = await device.addProject();
  await device.app.sessions.add(session(projectId));
  await restore(other, await backUp(device));
  await device.app.trash.remove('project', projectId);

  await restore(other, await backUp(device));
  expect((await other.app.projects.detail(projectId)).focusSec).toBe(1500);
});

test.each([-1, 1])(
  'a note edited apart keeps both texts when this device is %i day ahead',
  async days => {
    await write(device, 'Start');
    await restore(other, await backUp(device));
    device.clock.advance({ days: 2 });
    other.clock.advance({ days: 2 + days });
    await write(device, 'Theirs', 'Start');
    await write(other, 'Ours', 'Start');

    await restore(other, await backUp(device));
    await restore(other, await backUp(device));
    expect(await liveTitles(other, 'note')).toEqual(['Ours', 'Theirs']);
    expect((await other.app.notes.get('note')).body).toBe(
      days > 0 ? 'Ours' : 'Theirs',
    );
  },
);

test('a note’s earlier text makes no copy, and a deleted note returns with its latest text, unless that was none', async () => {
  await write(device, 'First');
  const text = await backUp(device);
  await write(device, 'Second', 'First');
  await restore(device, text);
  expect(await liveTitles(device, 'note')).toEqual(['Second']);

  await device.app.trash.remove('note', 'note');
  await restore(device, text);
  expect(await liveTitles(device, 'note')).toEqual(['Second']);

  await write(device, '', 'Second');
  await device.app.notes.discardIfBlank('note');
  await restore(device, text);
  expect(await liveTitles(device, 'note')).toEqual(['First']);
});

test('a backup of several pages is whole, and holds no entitlement or timer', async () => {
  await device.addProject('Launch', titles(1000));
  await device.app.timer.send({ type: 'start' });
  const text = await backUp(device);
  expect(Object.keys(JSON.parse(text))).toEqual([
    'format',
    'version',
    'createdAt',
    'settings',
    'records',
  ]);
  expect(text).not.toMatch(/premium|endsAt/i);
  await restore(other, text);
  expect(await everything(other)).toEqual(await everything(device));
});

test('a cut-off backup, a newer one and a failed write change nothing', async () => {
  await device.addProject('Launch', titles(3));
  await device.app.settings.set('theme', 'dark');
  const text = await backUp(device);
  const before = await everything(other);

  for (let length = 1; length < text.trimEnd().length; length += 7) {
    await expect(restore(other, text.slice(0, length))).rejects.toThrow(
      'cut off',
    );
  }
  for (const newer of [
    text.replace('"version":1', '"version":2'),
    text.replace('"todo":[', '"habit":['),
  ]) {
    await expect(restore(other, newer)).rejects.toThrow(
      'newer version of Furrow',
    );
  }
  failAt(other, 'todos');
  await expect(restore(other, text)).rejects.toThrow();
  expect(await everything(other)).toEqual(before);
  expect(other.app.settings.storedRecords()).toEqual([]);
});

test('one damaged record is named and costs no other', async () => {
  await device.addProject('Launch', titles(2));
  const text = (await backUp(device)).replace(
    '"Todo 1","done":false',
    '"Todo 1","done":7',
  );
  expect((await open(other, text)).backup.warnings).toEqual([
    expect.stringMatching(/damaged.*“Todo 1”/),
  ]);
  await restore(other, text);
  expect(await liveTitles(other)).toEqual(['Todo 0']);
});

test('however a backup is damaged, it restores or gives a message', async () => {
  const { projectId } = await device.addProject('Launch', titles(1));
  await device.app.sessions.add(session(projectId));
  await write(device, 'Text');
  const text = await backUp(device);
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(damaged(bytesOf(text)), withDamagedValue(text)),
      content =>
        open(other, content).then(
          ({ backup }) => backup && restoreBackup(other.app, backup),
          error => expect(error).toBeInstanceOf(UserError),
        ),
    ),
    { numRuns: 300 },
  );
});

test('backup then restore gives back everything', async () => {
  const EDITS = {
    project: ({ projects }, { projectId, text }) =>
      projects.update(projectId, { name: text, status: 'archived' }),
    todo: ({ todos }, { projectId, text }) =>
      todos.add(projectId, [{ title: text, dueDate: '2027-02-28' }]),
    repeat: ({ todos }, { todoId }) =>
      todos.setRepeat(todoId, { unit: 'week', interval: 2, weekdays: [1, 4] }),
    done: ({ todos }, { todoId }) => todos.setDone(todoId, true),
    move: ({ todos }, { todoId }) => todos.reorder(todoId, null),
    step: ({ steps }, { todoId, text }) => steps.add(todoId, text),
    todoNote: ({ notes }, { projectId, todoId, text }) =>
      notes.save(
        { id: todoNoteId(todoId), projectId, todoId },
        { title: '', body: text },
        null,
      ),
    quickNote: ({ notes }, { text }) =>
      notes.save(
        { id: newId(), projectId: null, todoId: null },
        { title: text, body: ` ${text}\r\n\u00a0e\u0301` },
        null,
      ),
    resource: ({ resources }, { projectId, text }) =>
      resources.add(projectId, { title: text, kind: 'text', value: text }),
    session: ({ sessions }, { projectId, text }) =>
      sessions.add({ ...session(projectId), note: text }),
    template: ({ templates }, { projectId }) =>
      templates.saveFromProject(projectId),
    setting: ({ settings }, { text }) =>
      settings.set('weeklyGoalMin', text.length),
    deletion: async ({ todos, trash }, { projectId, text }) =>
      trash.remove('todo', (await todos.add(projectId, [{ title: text }]))[0]),
  };
  const edit = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.string({ unit: 'binary', maxLength: 20 }),
    fc.nat(1),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(edit, { minLength: 5, maxLength: 20 }),
      async edits => {
        const [from, to] = [await TestDevice.start(), await TestDevice.start()];
        const { projectId, todoIds } = await from.addProject(
          'Launch',
          titles(2),
        );
        for (const [name, text, which] of edits) {
          from.clock.advance({ minutes: 1 });
          await EDITS[name](from.app, {
            projectId,
            todoId: todoIds[which],
            text: `"${text}\\`,
          });
        }
        await restore(to, await backUp(from));
        expect(await everything(to)).toEqual(await everything(from));
        expect((await to.relaunch()).settings.storedRecords()).toEqual(
          from.app.settings.storedRecords(),
        );
      },
    ),
    { numRuns: 25 },
  );
});
