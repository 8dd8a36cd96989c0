import { todoNoteId } from '../../src/domain/ids';
import { liveTitles } from '../transfer/device';
import { startPair, syncAll } from './support/devices';

let phone, ipad, projectId, todoId;
beforeEach(async () => {
  ({ phone, ipad } = await startPair());
  ({
    projectId,
    todoIds: [todoId],
  } = await phone.addProject('Garden', ['Sow']));
  await phone.app.steps.add(todoId, 'Rake');
  await syncAll(phone, ipad);
});

async function deleteOnPhone(kind, id) {
  await phone.app.trash.remove(kind, id);
  await syncAll(phone, ipad);
}

const listDeleted = async ({ app }) => (await app.trash.list(10)).items;

describe('text saved after a pull has deleted its record', () => {
  test('a title restores the todo with its steps', async () => {
    await deleteOnPhone('todo', todoId);
    await ipad.app.todos.rename(todoId, 'Sow thinly');
    await syncAll(ipad, phone);
    expect(await liveTitles(phone)).toEqual(['Sow thinly']);
    expect(await liveTitles(phone, 'step')).toEqual(['Rake']);
  });

  test('a title in a deleted project is restored with the project', async () => {
    await deleteOnPhone('project', projectId);
    await ipad.app.todos.rename(todoId, 'Sow thinly');
    expect(await liveTitles(ipad)).toEqual([]);
    await ipad.app.trash.restore('project', projectId);
    expect(await liveTitles(ipad)).toEqual(['Sow thinly']);
  });

  test('a title in a deleted project leaves the todo’s note deleted', async () => {
    await phone.app.notes.save(
      { id: todoNoteId(todoId), projectId, todoId },
      { title: '', body: 'In rows' },
      null,
    );
    await deleteOnPhone('project', projectId);
    await ipad.app.todos.rename(todoId, 'Sow thinly');
    expect(await ipad.bodies()).toEqual([]);
  });

  test('a step title restores the step', async () => {
    const [step] = await phone.live('step');
    await deleteOnPhone('step', step.id);
    await ipad.app.steps.rename(step.id, 'Rake twice');
    expect(await liveTitles(ipad, 'step')).toEqual(['Rake twice']);
  });

  test('a new step is restored with its todo', async () => {
    await deleteOnPhone('todo', todoId);
    await ipad.app.steps.add(todoId, 'Water');
    await syncAll(ipad, phone);
    await phone.app.trash.restore('todo', todoId);
    expect(await liveTitles(phone, 'step')).toEqual(['Rake', 'Water']);
  });
});

describe('a todo added offline to a project whose deletion has expired', () => {
  let orphanId;
  beforeEach(async () => {
    await phone.app.trash.remove('project', projectId);
    [phone, ipad].forEach(device => device.clock.advance({ days: 45 }));
    [orphanId] = await ipad.app.todos.add(projectId, [{ title: 'Prune' }]);
    await ipad.app.steps.add(orphanId, 'Apple', 'Pear');
    await syncAll(phone, ipad);
  });

  test('is listed in Recently Deleted on both devices', async () => {
    expect(await listDeleted(phone)).toMatchObject([{ title: 'Prune' }]);
    expect(await listDeleted(ipad)).toMatchObject([{ title: 'Prune' }]);
  });

  test('is restored as a quick note', async () => {
    expect(await ipad.app.trash.restore('todo', orphanId)).toBe('note');
    expect(await ipad.bodies()).toEqual(['Prune\n- Apple\n- Pear']);
    expect(await listDeleted(ipad)).toEqual([]);
  });

  test('keeps both texts when two devices restore different versions', async () => {
    await ipad.app.trash.restore('todo', orphanId);
    await syncAll(ipad, phone);
    await phone.app.todos.rename(orphanId, 'Prune hard');
    await phone.app.trash.restore('todo', orphanId);
    expect(await phone.bodies()).toEqual([
      'Prune\n- Apple\n- Pear',
      'Prune hard',
    ]);
  });

  test('continues in a second note when its steps exceed the note limit', async () => {
    await ipad.app.steps.add(orphanId, ...Array(510).fill('x'.repeat(200)));
    await ipad.app.trash.restore('todo', orphanId);
    expect(await ipad.bodies()).toHaveLength(2);
  });

  test('does not leave a later step in Recently Deleted once it is restored', async () => {
    ipad.clock.advance({ minutes: 1 });
    await ipad.app.steps.add(orphanId, 'Plum');
    await ipad.app.trash.restore('todo', orphanId);
    expect(await listDeleted(ipad)).toEqual([]);
  });

  test('makes one note when it is restored twice', async () => {
    await ipad.app.trash.restore('todo', orphanId);
    await phone.app.trash.restore('todo', orphanId);
    await syncAll(phone, ipad);
    expect(await ipad.bodies()).toHaveLength(1);
  });
});

test('a step added to a next repeat that another device discarded is listed in Recently Deleted', async () => {
  await phone.app.todos.setRepeat(todoId, {
    unit: 'day',
    interval: 1,
    weekdays: [],
  });
  await phone.app.todos.setDone(todoId, true);
  await syncAll(phone, ipad);
  const nextTodo = (await ipad.live('todo')).find(todo => !todo.done);
  await ipad.app.steps.add(nextTodo.id, 'Water');
  await phone.app.todos.setDone(todoId, false);
  ipad.clock.advance({ minutes: 1 });
  await syncAll(phone, ipad);
  expect(await listDeleted(ipad)).toMatchObject([{ title: 'Water' }]);
});

test('a todo deleted by itself is restored as a quick note once its project has expired', async () => {
  await phone.app.trash.remove('project', projectId);
  ipad.clock.advance({ days: 10 });
  await ipad.app.trash.remove('todo', todoId);
  await syncAll(phone, ipad);
  ipad.clock.advance({ days: 25 });
  await ipad.app.trash.restore('todo', todoId);
  expect(await ipad.bodies()).toEqual(['Sow\n- Rake']);
});

test('a step for an unknown todo is refused', async () => {
  await expect(phone.app.steps.add('unknown', 'Water')).rejects.toThrow(
    'This todo has been deleted.',
  );
  expect(await liveTitles(phone, 'step')).toEqual(['Rake']);
});
