import { sortBy } from 'es-toolkit/array';
import { RECORD_KINDS } from '../../src/db/recordKinds';
import { makeBackup } from '../../src/services/transfer/backup';
import { restoreBackup } from '../../src/services/transfer/restore';
import { open } from '../transfer/device';
import { payloadIn, startDevice, startPair, syncAll } from './support/devices';

let zone, phone, ipad;
beforeEach(async () => ({ zone, phone, ipad } = await startPair()));

test('Y1: a deletion outlasts a device that was away for 45 days', async () => {
  const old = await phone.write('old');
  await syncAll(phone, ipad);
  await phone.app.trash.remove('note', old);
  await phone.sync();
  [phone, ipad].forEach(device => device.clock.advance({ days: 45 }));
  await phone.sync();
  await ipad.write('new');
  await syncAll(ipad, phone);

  for (const device of [phone, ipad]) {
    expect(await device.all('note')).toMatchObject([{ body: 'new' }]);
  }
});

test.each(['ipad', 'phone'])(
  'Y2: the later edit wins and the other is kept as one copy, when the %s syncs first',
  async first => {
    const id = await phone.write('teh plan');
    await syncAll(phone, ipad);
    ipad.clock.set('2027-01-07T10:00Z');
    await ipad.write('teh plan\n\nA paragraph', id);
    phone.clock.set('2027-01-07T10:05Z');
    await phone.write('the plan', id);
    await { phone, ipad }[first].sync();
    await syncAll(phone, ipad);

    for (const device of [phone, ipad]) {
      expect((await device.app.notes.list(null, 10)).items).toMatchObject([
        { id, excerpt: 'the plan', conflictOf: null },
        { excerpt: 'teh plan\n\nA paragraph', conflictOf: id },
      ]);
    }
  },
);

test('Y3: an edit pushed hours late reaches a device that pulled in between', async () => {
  await phone.write('made at nine');
  ipad.clock.set('2027-01-07T11:00Z');
  await ipad.write('made at eleven');
  await syncAll(ipad);
  phone.clock.set('2027-01-07T12:00Z');
  await syncAll(phone, ipad);

  expect(await ipad.bodies()).toEqual(['made at eleven', 'made at nine']);
});

test('Y4: an edit on a slow clock beats the version that it was made from', async () => {
  phone.clock.set('2027-01-07T07:00Z');
  const { projectId, todoIds } = await ipad.addProject('Launch', ['A']);
  await syncAll(ipad, phone);
  await phone.app.todos.rename(todoIds[0], 'B');
  await syncAll(phone, ipad);

  expect(await phone.titles(projectId)).toEqual(['B']);
  expect(await ipad.titles(projectId)).toEqual(['B']);
});

test('Y5: notes made while signed out are kept and uploaded', async () => {
  const bodies = ['1', '2', '3', '4', '5'];
  phone.link.fail('signedOut');
  for (const body of bodies) {
    await phone.write(body);
  }
  await phone.relaunch();
  await phone.sync();
  expect(phone.status()).toMatchObject({
    problem: 'signedOut',
    waiting: 5,
    syncedAt: null,
  });

  phone.link.mend();
  await phone.sync();
  expect(await phone.bodies()).toEqual(bodies);
  expect(zone.records.size).toBe(5);
  expect(phone.status()).toMatchObject({
    problem: null,
    waiting: 0,
    syncedAt: phone.clock.now(),
  });
});

test('Y6: what is typed during a push is sent again', async () => {
  const id = await phone.write('one');
  phone.link.aroundPush = async (records, send) => {
    phone.link.mend();
    await phone.write('one two', id);
    return send(records);
  };
  await phone.sync();

  expect(phone.link.pushes).toEqual([[`note:${id}`], [`note:${id}`]]);
  expect(payloadIn(zone, `note:${id}`).record.body).toBe('one two');
  await syncAll(phone, ipad);
  expect(await phone.bodies()).toEqual(['one two']);
  expect(await ipad.bodies()).toEqual(['one two']);
});

test.each([0, 31])(
  'X2: todos restored from a backup %i days after their deletion stay on both devices',
  async days => {
    const titles = ['A', 'B', 'C', 'D'];
    const { projectId, todoIds } = await phone.addProject('Launch', titles);
    const file = (await makeBackup(phone.app)).parts.join('');
    for (const id of todoIds) {
      await phone.app.trash.remove('todo', id);
    }
    [phone, ipad].forEach(device => device.clock.advance({ days }));
    await syncAll(phone, ipad);
    const { backup } = await open(phone, file, 'backup.json');
    await restoreBackup(phone.app, backup);
    await syncAll(phone, ipad);

    expect(await phone.titles(projectId)).toEqual(titles);
    expect(await ipad.titles(projectId)).toEqual(titles);
  },
);

test('every kind of record reaches a new device, and the timer does not', async () => {
  const { app } = phone;
  const { projectId, todoIds } = await phone.addProject('Launch', ['A', 'B']);
  await app.todos.reorder(todoIds[1], null);
  await app.steps.add(todoIds[0], 'Step');
  await phone.write('Note', undefined, projectId);
  await app.resources.add(projectId, {
    title: 'Code',
    kind: 'text',
    value: '1234',
  });
  await app.templates.saveFromProject(projectId);
  await app.sessions.add({
    projectId,
    day: '2027-01-06',
    time: '09:00',
    minutes: 25,
    note: '',
  });
  await app.settings.set('focusMin', 40);
  await app.timer.send({ type: 'start' });
  zone.limits = { ...zone.limits, pageRecords: 2 };
  const fresh = await startDevice(zone);
  await syncAll(phone, fresh);

  for (const kind of RECORD_KINDS) {
    const records = sortBy(await phone.all(kind), ['id']);
    expect(records).not.toEqual([]);
    expect(sortBy(await fresh.all(kind), ['id'])).toEqual(records);
  }
  expect(fresh.app.settings.state.get().focusMin).toBe(40);
  expect(fresh.app.timer.state.get().status).toBe('idle');
  expect((await fresh.app.search.find('step', 10)).items).toHaveLength(1);
});
