import fc from 'fast-check';
import { payloadIn, startPair, syncAll } from './support/devices';

let zone, phone, ipad, projectId, todoId, key;
beforeEach(async () => {
  ({ zone, phone, ipad } = await startPair());
  ({
    projectId,
    todoIds: [todoId],
  } = await phone.addProject('Launch', ['A']));
  key = `todo:${todoId}`;
  await syncAll(phone);
  phone.clock.advance({ minutes: 1 });
});

/** Saves the next version of a record as some other app version might. */
function rewrite(recordKey, fields, envelopeFields = {}) {
  const { record, ...envelope } = payloadIn(zone, recordKey);
  const payload = JSON.stringify({
    ...envelope,
    ...envelopeFields,
    record: { ...record, updatedAt: record.updatedAt + 1, ...fields },
  });
  zone.overwrite(recordKey, payload);
  return payload;
}

test('format 1 stays readable', async () => {
  zone.overwrite(
    'note:n1',
    `{"format":1,"kind":"note","purged":false,"record":{"id":"n1","updatedAt":5,"writerId":"w",
      "deletedAt":null,"deletedWith":null,"projectId":null,"todoId":null,"isQuickNote":true,
      "editedAt":5,"conflictOf":null,"title":"","seen":{"w":5},"body":"Hello"}}`,
  );
  zone.overwrite(
    'setting:theme',
    `{"format":1,"kind":"setting","purged":false,
      "record":{"id":"theme","updatedAt":5,"writerId":"w","deletedAt":null,"value":"dark"}}`,
  );
  await phone.sync();

  expect(await phone.bodies()).toEqual(['Hello']);
  expect(phone.app.settings.state.get().theme).toBe('dark');
});

test.each([true, false])(
  'unknown fields survive an edit (pulled first: %s)',
  async isPulled => {
    rewrite(key, { priority: { level: 2 } });
    if (isPulled) {
      await phone.sync();
    }
    await phone.app.todos.rename(todoId, 'B');
    await syncAll(phone);

    expect(payloadIn(zone, key).record).toMatchObject({
      title: 'B',
      priority: { level: 2 },
    });
  },
);

test('unknown fields inside a field survive an edit', async () => {
  const repeat = {
    unit: 'day',
    interval: 1,
    weekdays: [],
    anchor: '2027-01-07',
    until: '2027-03-01',
  };
  rewrite(key, { repeat });
  await phone.sync();
  await phone.app.todos.rename(todoId, 'B');
  await phone.sync();

  expect(payloadIn(zone, key).record).toMatchObject({ title: 'B', repeat });
});

test('the purge strips unknown fields too', async () => {
  rewrite(key, { secret: 'x' });
  await phone.sync();
  await phone.app.trash.remove('todo', todoId);
  await phone.sync();
  phone.clock.advance({ days: 30 });
  await syncAll(phone);

  expect(zone.records.get(key).payload).not.toContain('secret');
});

test('an unknown kind is left untouched', async () => {
  const payload = JSON.stringify({
    format: 1,
    kind: 'habit',
    purged: false,
    record: { id: 'h', updatedAt: 1, writerId: 'w', deletedAt: 1 },
  });
  const tag = zone.overwrite('habit:h', payload);
  await syncAll(phone, ipad);

  expect(zone.records.get('habit:h')).toMatchObject({ payload, tag });
  expect(ipad.status().unreadable).toBe(1);
  expect(await ipad.titles(projectId)).toEqual(['A']);
});

test('a record in a newer format, or a note that can’t be read, is never overwritten', async () => {
  const noteId = await phone.write('short');
  await phone.sync();
  const todo = rewrite(key, {}, { format: 2 });
  const note = rewrite(`note:${noteId}`, { body: 'x'.repeat(150_000) });
  phone.clock.advance({ minutes: 1 });
  await phone.app.todos.rename(todoId, 'B');
  await phone.write('edited', noteId);
  await phone.write('goes through');
  await phone.sync();
  await ipad.sync();

  expect(zone.records.get(key).payload).toBe(todo);
  expect(zone.records.get(`note:${noteId}`).payload).toBe(note);
  expect(phone.status()).toMatchObject({
    problem: 'refused',
    waiting: 2,
    unreadable: 2,
  });
  expect(await ipad.bodies()).toEqual(['goes through']);
});

test.each([
  ['invalid', () => rewrite(key, { title: '' })],
  ['damaged', () => zone.overwrite(key, '{"format":1,')],
  ['misnamed', () => rewrite(key, { id: 'another' })],
])('an edit replaces a record that is %s', async (_, spoil) => {
  spoil();
  await syncAll(phone, ipad);
  expect(await phone.titles(projectId)).toEqual(['A']);
  expect(ipad.status().unreadable).toBe(1);

  await phone.app.todos.rename(todoId, 'B');
  await syncAll(phone, ipad);
  expect(await ipad.titles(projectId)).toEqual(['B']);
  expect([phone, ipad].map(device => device.status().unreadable)).toEqual([
    0, 0,
  ]);
});

test('what an older app version set aside is read after the update', async () => {
  const id = await phone.write('from the future');
  await phone.sync();
  const { tag, payload } = zone.records.get(`note:${id}`);
  ipad.sqlite.exec({
    sql: 'insert into set_aside values (?, ?, ?)',
    bind: [`note:${id}`, tag, payload],
  });
  ipad.link.fail('offline');
  await ipad.relaunch();
  await ipad.sync();

  expect(await ipad.bodies()).toEqual(['from the future']);
  expect(ipad.status().unreadable).toBe(0);
});

test('no value in any field stops sync', async () => {
  await phone.write('note');
  await phone.app.todos.reorder(todoId, null);
  await phone.app.settings.set('theme', 'dark');
  await phone.sync();
  const originals = [...zone.records.keys()].map(name => [
    name,
    payloadIn(zone, name),
  ]);
  let updatedAt = phone.clock.now();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      fc.nat(),
      fc.oneof(fc.jsonValue(), fc.integer()),
      fc.constantFrom({}, { deletedAt: 1 }),
      fc.boolean(),
      async ([name, envelope], index, value, deletion, purged) => {
        const fields = [...Object.keys(envelope.record), 'deletedWith', 'seen'];
        const record = {
          ...envelope.record,
          ...deletion,
          updatedAt: (updatedAt += 10),
          [fields[index % fields.length]]: value,
        };
        zone.overwrite(name, JSON.stringify({ ...envelope, purged, record }));
        const id = await ipad.write('still syncs');
        await ipad.sync();
        expect(zone.records.has(`note:${id}`)).toBe(true);
      },
    ),
  );
});
