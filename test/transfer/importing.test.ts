import { todoNoteId } from '../../src/domain/ids';
import {
  importRecords,
  previewImport,
} from '../../src/services/transfer/importing';
import { undoImport } from '../../src/services/transfer/undoImport';
import { TestDevice } from '../support/TestDevice';
import { everything, failAt, liveTitles } from './device';
import {
  read,
  SAMPLE_FILES,
  SUPER_TASKS,
  superJson,
  todoistCsv,
} from './fixtures';

const shed = () => read(superJson(SUPER_TASKS));
const SHED_COUNTS = { project: 1, todo: 2, step: 1, resource: 1, session: 2 };

let device: TestDevice;
let app;
beforeEach(async () => {
  device = await TestDevice.start({ zone: 'America/Los_Angeles' });
  app = device.app;
});

test('an import shows up in lists, search and statistics, as its preview said', async () => {
  expect(await previewImport(app, shed())).toMatchObject({
    added: SHED_COUNTS,
    kept: 0,
  });
  expect(await device.all('project')).toEqual([]);
  await importRecords(app, shed());

  const [project] = await device.live('project');
  const { items } = await app.todos.list(project.id, 10);
  expect(items).toMatchObject([
    {
      title: 'Build the shed',
      hasNote: true,
      stepCount: 1,
      stepsDone: 1,
      focusSec: 1800,
    },
    { title: 'Paint it', dueDate: '2027-04-01', focusSec: 600 },
  ]);
  expect((await app.notes.get(todoNoteId(items[0].id))).body).toBe('Larch');
  expect((await app.search.find('larch', 10)).items).toHaveLength(1);
  expect(
    (await app.statistics.summary('2027-01-04', 'mon')).today.completedSec,
  ).toBe(1800);
  expect((await app.sessions.list(null, 10)).items).toMatchObject(
    Array(2).fill({ source: 'import', completed: true, overlaps: false }),
  );
});

test.each(Object.entries(SAMPLE_FILES))(
  '%s adds nothing the second time, and edits stay',
  async (name, text) => {
    await importRecords(app, read(text, name));
    const [todo] = await device.live('todo');
    expect(todo.updatedAt).toBe(0);
    await app.todos.rename(todo.id, 'Mine now');
    const before = await everything(device);

    expect(await previewImport(app, read(text, name))).toMatchObject({
      writes: 0,
    });
    await importRecords(app, read(text, name));
    expect(await everything(device)).toEqual(before);
  },
);

test('a later export adds only what is new, namesakes included', async () => {
  const exported = (...titles) =>
    read(todoistCsv(titles.map(CONTENT => ({ CONTENT }))));
  await importRecords(app, exported('Water', 'Water'));
  await importRecords(app, exported('Sow', 'Water', 'Water', 'Water'));
  expect(await liveTitles(device)).toEqual(['Sow', 'Water', 'Water', 'Water']);
});

test('a failed or cancelled import adds nothing', async () => {
  const before = await everything(device);
  const cancelAtTheEnd = share => {
    if (share === 1) {
      throw new Error('Cancelled');
    }
  };
  await expect(importRecords(app, shed(), cancelAtTheEnd)).rejects.toThrow(
    'Cancelled',
  );
  failAt(device, 'sessions');
  await expect(importRecords(app, shed())).rejects.toThrow();
  expect(await everything(device)).toEqual(before);
});

describe('Undo', () => {
  test('takes back only the import, lists just its project as deleted, and it can be imported again', async () => {
    await device.addProject('Launch', ['Mine']);
    for (let round = 0; round < 2; round++) {
      expect((await previewImport(app, shed())).added).toEqual(SHED_COUNTS);
      const receipt = await importRecords(app, shed());
      expect(await liveTitles(device, 'note')).toEqual(['Larch']);
      expect(await device.live('session')).toHaveLength(2);

      expect(await undoImport(app, receipt)).toEqual({ keptChanges: false });
      const live = Object.values(await everything(device))
        .flat()
        .filter(row => row.deletedAt === null);
      expect(live.map(row => row.name ?? row.title)).toEqual([
        'Launch',
        'Mine',
      ]);
      expect((await app.trash.list(10)).items).toMatchObject([
        { title: 'Garden' },
      ]);
      device.clock.advance({ minutes: 1 });
    }
  });

  test('keeps what has been changed or added since', async () => {
    const receipt = await importRecords(app, shed());
    const [note] = await device.live('note');
    await app.notes.save(note, { title: '', body: 'Larch, oiled' }, note);
    await app.todos.add(note.projectId, [{ title: 'Mine' }]);

    expect(await undoImport(app, receipt)).toEqual({ keptChanges: true });
    expect(await liveTitles(device, 'project')).toEqual(['Garden']);
    expect(await liveTitles(device)).toEqual(['Build the shed', 'Mine']);
    expect(await liveTitles(device, 'note')).toEqual(['Larch, oiled']);
  });

  test('returns a project to Recently Deleted if the import took it from there', async () => {
    await importRecords(app, shed());
    const [{ id }] = await device.live('project');
    await app.todos.add(id, [{ title: 'Mine' }]);
    await app.trash.remove('project', id);
    device.clock.advance({ minutes: 1 });

    const receipt = await importRecords(app, shed());
    expect(await app.projects.detail(id)).toMatchObject({
      openCount: 3,
      focusSec: 2400,
    });
    await undoImport(app, receipt);
    expect(await liveTitles(device)).toEqual([]);
    await app.trash.restore('project', id);
    expect(await app.projects.detail(id)).toMatchObject({
      openCount: 3,
      focusSec: 2400,
    });
  });
});
