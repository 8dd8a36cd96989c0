import { todoNoteId } from '../../src/domain/ids';
import { payloadIn, startDevice, startPair, syncAll } from './support/devices';

let zone, phone, ipad, projectId, a, b, c;
const session = () => ({
  projectId,
  day: '2027-01-06',
  time: '09:00',
  minutes: 25,
  note: '',
});
const pass = time => [phone, ipad].forEach(({ clock }) => clock.advance(time));

beforeEach(async () => {
  ({ zone, phone, ipad } = await startPair());
  ({
    projectId,
    todoIds: [a, b, c],
  } = await phone.addProject('Launch', ['A', 'B', 'C']));
  await syncAll(phone, ipad);
  pass({ minutes: 1 });
});

describe('the purge', () => {
  test('leaves a deletion restorable on any device until the 30th day', async () => {
    await phone.app.trash.remove('project', projectId);
    pass({ days: 29 });
    const fresh = await startDevice(zone, '2027-02-05T09:00Z');
    await syncAll(phone, fresh);
    await fresh.app.trash.restore('project', projectId);
    await syncAll(fresh, phone);

    expect(await phone.titles(projectId)).toEqual(['A', 'B', 'C']);
  });

  test('strips the content from iCloud and keeps the stamps', async () => {
    await phone.app.trash.remove('todo', a);
    await phone.sync();
    const { updatedAt, writerId, deletedAt } = payloadIn(
      zone,
      `todo:${a}`,
    ).record;
    pass({ days: 30 });
    await syncAll(phone, ipad);

    expect(payloadIn(zone, `todo:${a}`)).toEqual({
      format: 1,
      kind: 'todo',
      purged: true,
      record: { id: a, updatedAt, writerId, deletedAt, deletedWith: null },
    });
    expect(await ipad.all('todo')).toHaveLength(2);
  });

  test('drops rows and their positions on a device that stays signed out', async () => {
    phone.link.fail('signedOut');
    await phone.app.todos.reorder(c, null);
    await phone.app.trash.remove('project', projectId);
    pass({ days: 30 });
    await phone.sync();

    for (const kind of ['project', 'todo', 'position']) {
      expect(await phone.all(kind)).toEqual([]);
    }
  });

  test('on a clock that is far ahead takes nothing from another device’s Recently Deleted', async () => {
    await ipad.app.trash.remove('todo', a);
    phone.clock.advance({ days: 365 });
    await syncAll(ipad, phone);
    await ipad.app.trash.restore('todo', a);
    await syncAll(ipad, phone);

    expect(await phone.titles(projectId)).toEqual(['A', 'B', 'C']);
  });

  test('gives a todo its place back when a later edit revives it', async () => {
    await phone.app.todos.reorder(c, null);
    await phone.app.trash.remove('todo', c);
    pass({ days: 31 });
    await syncAll(phone);
    await ipad.app.todos.rename(c, 'C again');
    await syncAll(ipad, phone);

    expect(await phone.titles(projectId)).toEqual(['C again', 'A', 'B']);
    expect(await phone.all('position')).toEqual(await ipad.all('position'));
  });
});

describe('a project deleted on another device', () => {
  test('takes new todos and resources along, but no note and no minutes', async () => {
    await phone.app.trash.remove('project', projectId);
    const [added] = await ipad.app.todos.add(projectId, [{ title: 'New' }]);
    await ipad.app.steps.add(added, 'Step');
    await ipad.app.notes.save(
      { id: todoNoteId(added), projectId, todoId: added },
      { title: '', body: 'in a todo' },
      null,
    );
    await ipad.write('on its own', undefined, projectId);
    await ipad.app.resources.add(projectId, {
      title: 'Code',
      kind: 'text',
      value: '1',
    });
    await ipad.app.sessions.add(session());
    await syncAll(phone, ipad);

    for (const kind of ['todo', 'step', 'resource']) {
      expect(await phone.live(kind)).toEqual([]);
    }
    expect((await phone.app.notes.list(null, 10)).items).toHaveLength(2);
    expect((await phone.app.sessions.list(null, 10)).items).toMatchObject([
      { projectName: null, hadProject: true },
    ]);

    await phone.app.trash.restore('project', projectId);
    await syncAll(phone, ipad);
    expect(await ipad.titles(projectId)).toEqual(['New', 'A', 'B', 'C']);
    expect(await ipad.live('step')).toHaveLength(1);
    expect(await ipad.live('resource')).toHaveLength(1);
  });

  test('deletes nothing more until the pull is complete', async () => {
    await phone.app.trash.remove('project', projectId);
    await phone.sync();
    const [added] = await ipad.app.todos.add(projectId, [{ title: 'New' }]);
    zone.limits = { ...zone.limits, pageRecords: 1 };
    ipad.link.aroundPull = send => {
      ipad.link.fail('offline');
      return send();
    };
    await ipad.sync();

    expect(await ipad.live('project')).toEqual([]);
    expect(await ipad.app.todos.get(added)).not.toBeNull();
  });

  test.each([0, 40])(
    'returns with what went along with it after a later edit, %i days on',
    async days => {
      await phone.app.steps.add(a, 'Step');
      await phone.write('note', undefined, projectId);
      await phone.app.sessions.add(session());
      await phone.app.trash.remove('todo', b);
      await syncAll(phone, ipad);
      await phone.app.trash.remove('project', projectId);
      pass({ days, minutes: 1 });
      await ipad.app.projects.update(projectId, { name: 'Relaunch' });
      await syncAll(phone, ipad);

      for (const device of [phone, ipad]) {
        expect(await device.titles(projectId)).toEqual(['A', 'C']);
        expect(await device.live('step')).toHaveLength(1);
        expect(await device.app.projects.detail(projectId)).toMatchObject({
          noteCount: 1,
          focusSec: 1500,
        });
      }
    },
  );

  test('keeps its contents while its own deletion has not got through', async () => {
    await phone.write('note', undefined, projectId);
    await syncAll(phone, ipad);
    await phone.app.trash.remove('project', projectId);
    phone.link.failRecords(({ key }) => key.startsWith('project'), 'rejected');
    await phone.sync();
    await ipad.sync();
    expect(await ipad.titles(projectId)).toEqual(['A', 'B', 'C']);

    phone.link.mend();
    await syncAll(phone, ipad);
    expect(await ipad.bodies()).toEqual([]);
    expect(ipad.link.pushes).toEqual([]);
  });
});

test('a session restored after its project is linked to it again', async () => {
  const { sessions, trash, projects } = phone.app;
  const id = await sessions.add(session());
  await trash.remove('project', projectId);
  await trash.remove('session', id);
  await trash.restore('project', projectId);
  await trash.restore('session', id);

  expect((await projects.detail(projectId)).focusSec).toBe(1500);
});

test('a reorder sends one record, and undoes neither an edit nor a deletion', async () => {
  await ipad.app.todos.rename(c, 'C edited');
  await ipad.app.trash.remove('todo', b);
  pass({ minutes: 1 });
  await phone.app.todos.reorder(c, null);
  await phone.sync();
  expect(phone.link.pushes.at(-1)).toEqual([`position:${c}`]);
  await phone.app.todos.reorder(b, null);
  await syncAll(ipad, phone);

  expect(await phone.titles(projectId)).toEqual(['C edited', 'A']);
  expect(await ipad.titles(projectId)).toEqual(['C edited', 'A']);
});

describe('a repeat', () => {
  let step;
  beforeEach(async () => {
    await phone.app.todos.setRepeat(a, {
      unit: 'day',
      interval: 1,
      weekdays: [],
    });
    await phone.app.steps.add(a, 'Step');
    step = (await phone.live('step'))[0].id;
    await phone.app.notes.save(
      { id: todoNoteId(a), projectId, todoId: a },
      { title: '', body: 'How' },
      null,
    );
    await syncAll(phone, ipad);
  });

  test('completed on two devices makes one next todo, which un-ticking takes back', async () => {
    await phone.app.todos.setDone(a, true);
    await ipad.app.todos.setDone(a, true);
    await syncAll(phone, ipad);
    for (const device of [phone, ipad]) {
      expect(await device.titles(projectId)).toEqual(['A', 'B', 'C', 'A']);
      expect(await device.live('step')).toHaveLength(2);
      expect(await device.bodies()).toEqual(['How', 'How']);
    }

    await ipad.app.todos.setDone(a, false);
    await syncAll(ipad, phone);
    expect(await phone.titles(projectId)).toEqual(['A', 'B', 'C']);
    expect(await phone.bodies()).toEqual(['How']);
  });

  test('completed late elsewhere does not undo an edit of the next todo', async () => {
    await phone.app.todos.setDone(a, true);
    const [next] = (await phone.app.todos.list(projectId, 1)).items;
    await phone.app.todos.rename(next.id, 'Edited');
    pass({ days: 1 });
    await ipad.app.todos.setDone(a, true);
    await syncAll(phone, ipad);

    expect(await ipad.titles(projectId)).toEqual(['Edited', 'B', 'C', 'A']);
  });

  test('ticked again without its note still syncs with an edit of that note', async () => {
    await phone.app.todos.setDone(a, true);
    await syncAll(phone, ipad);
    const [next] = (await ipad.app.todos.list(projectId, 1)).items;
    await phone.app.todos.setDone(a, false);
    await phone.app.trash.remove('note', todoNoteId(a));
    await phone.app.todos.setDone(a, true);
    pass({ minutes: 1 });
    await ipad.write('Edited', todoNoteId(next.id));
    await syncAll(phone, ipad);

    expect(await phone.bodies()).toEqual(['Edited']);
  });

  test('ticked again does not regain a step that was removed in between', async () => {
    await phone.app.todos.setDone(a, true);
    await phone.app.todos.setDone(a, false);
    await phone.app.trash.remove('step', step);
    await phone.app.todos.setDone(a, true);
    await syncAll(phone, ipad);

    expect(await phone.live('step')).toEqual([]);
  });
});
