import { newId } from '../../src/domain/ids';
import { makeBackup } from '../../src/services/transfer/backup';
import { importRecords } from '../../src/services/transfer/importing';
import { restoreBackup } from '../../src/services/transfer/restore';
import { undoImport } from '../../src/services/transfer/undoImport';
import { startPair, syncAll } from '../sync/support/devices';
import { liveTitles, open } from './device';
import { read } from './fixtures';

const importGarden = ({ app }) =>
  importRecords(
    app,
    read(
      '# Garden\n- [ ] Sow\n  Thinly\n  - [ ] Rake\n- [ ] Weed\n',
      'Garden.md',
    ),
  );
const backupOf = async device =>
  (await open(device, (await makeBackup(device.app)).parts.join(''))).backup;

let phone, ipad;
beforeEach(async () => {
  ({ phone, ipad } = await startPair());
});

describe('undoing an import', () => {
  test('over a deleted project keeps what was added since', async () => {
    await importGarden(phone);
    const [{ id }] = await phone.live('project');
    await phone.app.trash.remove('project', id);
    phone.clock.advance({ days: 29 });
    const receipt = await importGarden(phone);
    phone.clock.advance({ days: 2 });
    await phone.write('My own words', newId(), id);
    expect(await undoImport(phone.app, receipt)).toEqual({ keptChanges: true });
    expect(await phone.bodies()).toContain('My own words');
  });

  test('leaves a moved todo its steps and note', async () => {
    const receipt = await importGarden(phone);
    const [{ todoId }] = await phone.live('step');
    await phone.app.todos.move(
      todoId,
      (await phone.addProject('Mine')).projectId,
    );
    await undoImport(phone.app, receipt);
    const left = await Promise.all(
      ['project', 'todo', 'step', 'note'].map(kind => liveTitles(phone, kind)),
    );
    expect(left.flat()).toEqual(['Mine', 'Sow', 'Rake', 'Thinly']);
  });

  test('lists a step that another device added to an imported todo in Recently Deleted', async () => {
    const receipt = await importGarden(phone);
    await syncAll(phone, ipad);
    const [todo] = await ipad.live('todo');
    await ipad.app.steps.add(todo.id, 'Mine');
    await undoImport(phone.app, receipt);
    await syncAll(phone, ipad);
    const { items } = await ipad.app.trash.list(10);
    expect(items.map(item => item.title).sort()).toEqual(['Garden', 'Mine']);
  });

  test('leaves another device’s additions in Recently Deleted', async () => {
    const receipt = await importGarden(phone);
    await syncAll(phone, ipad);
    const [{ id }] = await ipad.live('project');
    await ipad.app.todos.add(id, [{ title: 'Mine' }]);
    await undoImport(phone.app, receipt);
    await syncAll(phone, ipad);
    await ipad.app.trash.restore('project', id);
    expect(await liveTitles(ipad)).toEqual(['Mine']);
  });
});

describe('restoring a deleted project', () => {
  let projectId, todoId;
  beforeEach(async () => {
    ({
      projectId,
      todoIds: [todoId],
    } = await phone.addProject('Launch', ['Old']));
    await syncAll(phone, ipad);
  });

  test('keeps the edits made between the backup and the deletion', async () => {
    const backup = await backupOf(phone);
    await phone.app.projects.update(projectId, { name: 'Relaunch' });
    await phone.app.todos.rename(todoId, 'New');
    await phone.app.trash.remove('project', projectId);
    await restoreBackup(phone.app, backup);
    expect([
      await liveTitles(phone, 'project'),
      await liveTitles(phone),
    ]).toEqual([['Relaunch'], ['New']]);
  });

  test('takes the edits in a backup made after the deletion', async () => {
    await ipad.app.trash.remove('project', projectId);
    phone.clock.advance({ days: 1 });
    await phone.app.todos.rename(todoId, 'New');
    ipad.clock.advance({ days: 2 });
    await restoreBackup(ipad.app, await backupOf(phone));
    await syncAll(phone, ipad);
    expect(await liveTitles(phone)).toEqual(['New']);
  });
});
