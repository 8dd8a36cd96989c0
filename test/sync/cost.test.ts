import { generateSample } from '../../dev/samples/generate';
import { SAMPLE_KINDS } from '../../dev/samples/sample';
import { countSteps } from '../support/sqlite';
import { startPair, syncAll } from './support/devices';

/** The work of each kind of cycle, in steps of SQLite's virtual machine. A scan takes several a row. */
async function measure(dataSet) {
  const { phone, ipad } = await startPair();
  const sample = generateSample(dataSet, 1, phone.clock);
  await phone.app.records.write(async writer => {
    for (const kind of SAMPLE_KINDS) {
      await writer.save(kind, sample[kind]);
    }
  });
  await phone.app.trash.remove('project', sample.project[0].id);
  await syncAll(phone, ipad);

  const idle = await countSteps(phone.sqlite, phone.sync);
  const { id } = sample.todo.at(-1);
  await phone.app.todos.rename(id, 'Edited');
  phone.link.pushes.length = ipad.link.pulls.length = 0;
  const send = await countSteps(phone.sqlite, phone.sync);
  const receive = await countSteps(ipad.sqlite, ipad.sync);

  expect(phone.link.pushes).toEqual([[`todo:${id}`]]);
  expect(ipad.link.pulls).toEqual([[`todo:${id}`]]);
  expect(ipad.link.pushes).toEqual([]);
  return { idle, send, receive };
}

test('one edit moves one record, at the same cost however much data there is', async () => {
  const small = await measure('small');
  const large = await measure(process.env.DATA_SET ?? 'usual');

  for (const cycle of ['idle', 'send', 'receive']) {
    expect(small[cycle]).toBeGreaterThan(0);
    expect(large[cycle]).toBeLessThan(small[cycle] * 1.5);
  }
}, 180_000);

test('a cycle that changes nothing visible has no screen read again', async () => {
  const { zone, phone } = await startPair();
  const { todoIds } = await phone.addProject('Launch', ['A', 'B']);
  await phone.app.todos.reorder(todoIds[1], null);
  await phone.app.trash.remove('todo', todoIds[1]);
  await phone.app.settings.set('theme', 'dark');
  const listener = jest.fn();
  phone.app.records.onChange(listener);
  phone.app.settings.state.subscribe(listener);

  await syncAll(phone);
  zone.expireCursors();
  phone.clock.advance({ days: 31 });
  await syncAll(phone);
  expect(listener).not.toHaveBeenCalled();
});
