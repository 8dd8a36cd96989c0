import { todoNoteId } from '../../src/domain/ids';
import { SyncStoreError } from '../../src/ports/SyncStore';
import { payloadIn, startDevice, startPair, syncAll } from './support/devices';

let zone, phone, ipad, id;
beforeEach(async () => {
  ({ zone, phone, ipad } = await startPair());
  id = await phone.write('start');
  await syncAll(phone, ipad);
  ipad.clock.advance({ minutes: 1 });
  phone.clock.advance({ minutes: 2 });
});

async function openEditor(device) {
  const draft = device.app.noteDrafts.open({
    id,
    projectId: null,
    todoId: null,
  });
  await draft.refresh();
  return draft;
}

test('edits made in turn leave no copy, however many launches they took', async () => {
  for (let day = 1; day <= 40; day++) {
    await phone.relaunch();
    await phone.write(`day ${day}`, id);
  }
  await syncAll(phone, ipad);

  expect(await ipad.bodies()).toEqual(['day 40']);
  expect(Object.keys((await ipad.app.notes.get(id)).seen)).toHaveLength(32);
});

test('the same edit on two devices leaves no copy', async () => {
  await ipad.write('same', id);
  await phone.write('same', id);
  await syncAll(ipad, phone);
  expect(await ipad.bodies()).toEqual(['same']);
});

test('a note waits until the copy of what it displaced is in iCloud', async () => {
  await ipad.write('displaced', id);
  await ipad.sync();
  await phone.write('winner', id);
  phone.link.failRecords(record => record.key !== `note:${id}`, 'rejected');
  await phone.sync();
  expect(payloadIn(zone, `note:${id}`).record.body).toBe('displaced');

  phone.link.mend();
  const fresh = await startDevice(zone);
  await syncAll(phone, fresh);
  expect(await fresh.bodies()).toEqual(['displaced', 'winner']);
});

test('a copy that was deleted does not return when another device meets the same conflict', async () => {
  await ipad.write('displaced', id);
  ipad.link.aroundPush = async (records, send) => {
    await send(records);
    throw new SyncStoreError('offline');
  };
  await ipad.sync();
  ipad.link.mend();
  await phone.write('winner', id);
  await phone.sync();
  const copy = (await phone.live('note')).find(note => note.conflictOf);
  await phone.app.trash.remove('note', copy.id);
  phone.clock.advance({ days: 31 });
  await syncAll(phone, ipad);

  expect(await ipad.bodies()).toEqual(['winner']);
});

test.each([0, 31])(
  'text that a deletion never saw is kept, %i days later',
  async days => {
    await ipad.write('unseen', id);
    await phone.app.trash.remove('note', id);
    phone.clock.advance({ days });
    await syncAll(phone, ipad);

    expect(await phone.live('note')).toMatchObject([
      { body: 'unseen', conflictOf: id },
    ]);
  },
);

test('an edit after a deletion brings the note back, and the deleted text stays deleted', async () => {
  await ipad.app.trash.remove('note', id);
  await phone.write('edited later', id);
  await syncAll(ipad, phone);

  expect(await ipad.live('note')).toMatchObject([{ id, body: 'edited later' }]);
  expect((await ipad.app.trash.list(10)).items).toMatchObject([
    { title: 'start' },
  ]);
});

test('two devices that each start a todo’s note keep both texts', async () => {
  const { projectId, todoIds } = await phone.addProject('Launch', ['A']);
  await syncAll(phone, ipad);
  const address = { id: todoNoteId(todoIds[0]), projectId, todoId: todoIds[0] };
  await ipad.app.notes.save(address, { title: '', body: 'first' }, null);
  await phone.app.notes.save(address, { title: '', body: 'second' }, null);
  await syncAll(phone, ipad);

  expect((await ipad.app.notes.get(address.id)).body).toBe('second');
  expect((await phone.app.notes.list(projectId, 10)).items).toMatchObject([
    { excerpt: 'first' },
  ]);
});

describe('an open editor', () => {
  test('follows a pulled version and writes nothing', async () => {
    const draft = await openEditor(ipad);
    await phone.write('changed', id);
    await syncAll(phone, ipad);
    await draft.refresh();
    await ipad.app.noteDrafts.close(draft);
    await ipad.sync();

    expect(draft.state.get()).toMatchObject({
      text: { body: 'changed' },
      event: null,
    });
    expect(ipad.link.pushes).toEqual([]);
  });

  test('keeps its typing, and the pulled version becomes a copy', async () => {
    const draft = await openEditor(ipad);
    await phone.write('pulled', id);
    await syncAll(phone, ipad);
    draft.edit({ body: 'start typing' });
    await draft.refresh();
    await ipad.app.noteDrafts.close(draft);
    await syncAll(ipad, phone);

    expect(draft.state.get()).toMatchObject({
      text: { body: 'start typing' },
      event: 'keptCopy',
    });
    expect(await phone.bodies()).toEqual(['pulled', 'start typing']);
  });

  test('says so when a pulled version displaces its saved text', async () => {
    await ipad.write('mine', id);
    const draft = await openEditor(ipad);
    await phone.write('theirs', id);
    await syncAll(phone, ipad);
    await draft.refresh();

    expect(draft.state.get()).toMatchObject({
      text: { body: 'theirs' },
      event: 'keptCopy',
    });
  });
});
