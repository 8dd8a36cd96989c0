import fc from 'fast-check';
import { idBefore } from '../../src/domain/ordering';
import { progressLabel } from '../../src/domain/progress';
import { shortDate } from '../../src/domain/wording';
import { TestDevice } from '../support/TestDevice';

const numbered = count =>
  Array.from({ length: count }, (_, index) => `Todo ${index}`);

async function agendaOf({ app }, withUpcoming = false) {
  app.calendar.catchUp();
  const { items } = await app.todos.agenda({
    today: app.calendar.state.get().today,
    withUpcoming,
    limit: 50,
  });
  return items.map(todo => todo.title);
}

test('progress rounds down, and leaves out steps and deleted todos', async () => {
  const device = await TestDevice.start();
  const { projects, todos, steps, trash } = device.app;
  const { projectId, todoIds } = await device.addProject(
    'Launch',
    numbered(51),
  );
  for (const id of todoIds.slice(0, 29)) {
    await todos.setDone(id, true);
  }
  expect(progressLabel(await projects.detail(projectId))).toBe('56%');
  await steps.add(todoIds[40], 'A step');
  await trash.remove('todo', todoIds[50]);
  expect(progressLabel(await projects.detail(projectId))).toBe('58%');
});

test('a due date set in Berlin is the same day in Honolulu', async () => {
  const device = await TestDevice.start({ zone: 'Europe/Berlin' });
  const {
    todoIds: [id],
  } = await device.addProject('Trip', ['Check in']);
  await device.app.todos.setDueDate(id, '2027-06-15');
  device.clock.zone = 'Pacific/Honolulu';
  device.clock.set('2027-06-14T23:59-10:00');
  expect(
    shortDate((await device.app.todos.get(id)).dueDate, '2027-06-14'),
  ).toBe('15 Jun');
  expect(await agendaOf(device)).toEqual([]);
  device.clock.advance({ minutes: 1 });
  expect(await agendaOf(device)).toEqual(['Check in']);
});

test('Today lists what is due in active projects, and what was finished until midnight', async () => {
  const device = await TestDevice.start({
    time: '2027-01-07T23:00+09:00',
    zone: 'Asia/Tokyo',
  });
  const { projects, todos } = device.app;
  const { projectId } = await device.addProject('Launch', ['Undated']);
  const [finishedId] = await todos.add(projectId, [
    { title: 'Finished', dueDate: '2027-01-01' },
    { title: 'Later', dueDate: '2027-02-01' },
    { title: 'Today', dueDate: '2027-01-07' },
    { title: 'Late', dueDate: '2026-12-31' },
  ]);
  await todos.setDone(finishedId, true);
  expect(await agendaOf(device, true)).toEqual([
    'Late',
    'Today',
    'Finished',
    'Later',
  ]);
  device.clock.advance({ minutes: 60 });
  expect(await agendaOf(device)).toEqual(['Late', 'Today']);
  await projects.update(projectId, { status: 'archived' });
  expect(await agendaOf(device, true)).toEqual([]);
  expect((await todos.moveOverdueToToday()).size).toBe(0);
});

test('any series of moves gives the order that an array would', async () => {
  const device = await TestDevice.start();
  const place = fc.nat(4);
  // The same move thirty times uses up the room between two neighbours.
  const examples = [[Array(30).fill([2, 1])]];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(place, place)), async moves => {
      const { projectId, todoIds: expected } = await device.addProject(
        'List',
        numbered(5),
      );
      const shown = async () =>
        (await device.app.todos.list(projectId, 10)).items;
      for (const [from, to] of moves) {
        await device.app.todos.reorder(
          expected[from],
          idBefore(await shown(), from, to),
        );
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      expect((await shown()).map(todo => todo.id)).toEqual(expected);
    }),
    { numRuns: 20, examples },
  );
});

test('a move writes one position, also beside a done todo in the same place', async () => {
  const device = await TestDevice.start();
  const { todos } = device.app;
  const { projectId, todoIds } = await device.addProject('List', numbered(5));
  await todos.add(projectId, [{ id: 'b', title: 'Done' }]);
  await todos.setDone('b', true);
  await todos.add(projectId, [{ id: 'a', title: 'Open' }]);
  await todos.reorder(todoIds[1], 'a');
  expect(await device.all('position')).toHaveLength(1);
});

describe('a repeat', () => {
  async function repeating(
    dueDate,
    rule,
    start = { time: `${dueDate}T12:00Z` },
  ) {
    const device = await TestDevice.start(start);
    const { todos } = device.app;
    const {
      todoIds: [id],
    } = await device.addProject('Home', ['Water']);
    await todos.setDueDate(id, dueDate);
    await todos.setRepeat(id, { interval: 1, weekdays: [], ...rule });
    const open = async () =>
      (await device.live('todo')).filter(todo => !todo.done);
    return { device, todos, id, open };
  }

  test.each([
    [{ unit: 'day', interval: 3 }, '2027-02-26', '2027-03-01 2027-03-04'],
    [{ unit: 'week' }, '2027-01-07', '2027-01-14 2027-01-21'],
    [
      { unit: 'week', interval: 2, weekdays: [3, 0] },
      '2027-01-04',
      '2027-01-07 2027-01-18 2027-01-21',
    ],
    [{ unit: 'month' }, '2027-01-31', '2027-02-28 2027-03-31 2027-04-30'],
    [{ unit: 'year', interval: 2 }, '2028-02-29', '2030-02-28 2032-02-29'],
  ])('%j from %s comes on %s', async (rule, first, following) => {
    const { todos, open } = await repeating(first, rule);
    for (const dueDate of following.split(' ')) {
      await todos.setDone((await open())[0].id, true);
      expect(await open()).toMatchObject([{ dueDate }]);
    }
  });

  test('moves on one day when the clocks go back', async () => {
    const { todos, id, open } = await repeating(
      '2027-11-07',
      { unit: 'day' },
      { time: '2027-11-07T23:30-05:00', zone: 'America/New_York' },
    );
    await todos.setDone(id, true);
    expect(await open()).toMatchObject([{ dueDate: '2027-11-08' }]);
  });

  test('saved unchanged in February still means the 31st', async () => {
    const { todos, id, open } = await repeating('2027-01-31', {
      unit: 'month',
    });
    await todos.setDone(id, true);
    const [february] = await open();
    await todos.setRepeat(february.id, {
      unit: 'month',
      interval: 1,
      weekdays: [],
    });
    await todos.setDone(february.id, true);
    expect(await open()).toMatchObject([{ dueDate: '2027-03-31' }]);
  });

  test('ticked again brings a deleted next one back with its edits', async () => {
    const { device, todos, id, open } = await repeating('2027-01-07', {
      unit: 'day',
    });
    await todos.setDone(id, true);
    const [next] = await open();
    await device.app.steps.add(next.id, 'Feed too');
    await device.app.trash.remove('todo', next.id);
    await todos.setDone(id, false);
    await todos.setDone(id, true);
    expect(await device.live('step')).toMatchObject([
      { title: 'Feed too', todoId: next.id },
    ]);
  });

  test('finished late skips the days that were missed', async () => {
    const { todos, id, open } = await repeating(
      '2027-01-04',
      { unit: 'week' },
      { time: '2027-01-27T09:00Z' },
    );
    await todos.setDone(id, true);
    expect(await open()).toMatchObject([{ dueDate: '2027-02-01' }]);
  });

  test('unticked takes the next one back only if it is untouched', async () => {
    const { device, todos, id, open } = await repeating('2027-01-07', {
      unit: 'day',
    });
    await todos.setDone(id, true);
    await todos.rename(id, 'Water well');
    await todos.setDone(id, false);
    expect(await open()).toMatchObject([{ id }]);
    expect((await device.app.trash.list(10)).items).toEqual([]);

    await todos.setDone(id, true);
    await todos.rename((await open())[0].id, 'Water and feed');
    await todos.setDone(id, false);
    await todos.setDone(id, true);
    expect(await open()).toMatchObject([{ title: 'Water and feed' }]);
  });
});
