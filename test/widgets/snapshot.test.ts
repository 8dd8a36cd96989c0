import fc from 'fast-check';
import { dayAt } from '../../src/domain/days';
import { newId } from '../../src/domain/ids';
import { widgetNote } from '../../src/domain/widgetNote';
import { takeSnapshot } from '../../src/services/widgets/takeSnapshot';
import { TestDevice } from '../support/TestDevice';

const shownAt = (snapshot, time: string | number) =>
  snapshot.entries.findLast(({ at }) => at <= new Date(time).getTime());

const addSession = ({ app }, day: string, minutes: number, time = '00:00') =>
  app.sessions.add({ projectId: null, day, time, minutes, note: '' });

function addNote(
  { app, clock },
  body: string,
  { title = '', projectId = null } = {},
) {
  clock.advance({ seconds: 1 });
  return app.notes.save(
    { id: newId(), projectId, todoId: null },
    { title, body },
    null,
  );
}

test('a new install has an empty snapshot', async () => {
  const { app, clock } = await TestDevice.start();
  expect(await takeSnapshot(app)).toMatchObject({
    todayFocusMin: 0,
    weekFocusMin: 0,
    weeklyGoalMin: 600,
    topProjects: [],
    quickNote: '',
    generatedAt: clock.now(),
    premium: false,
  });
});

test('Sunday night’s snapshot shows nothing for today or this week on Monday morning', async () => {
  const device = await TestDevice.start({
    time: '2027-01-10T22:00+01:00',
    zone: 'Europe/Berlin',
  });
  await addSession(device, '2027-01-08', 50);
  await addSession(device, '2027-01-10', 25);
  const snapshot = await takeSnapshot(device.app);

  expect(snapshot).toMatchObject({ todayFocusMin: 25, weekFocusMin: 75 });
  expect(shownAt(snapshot, '2027-01-10T22:29+01:00')).toMatchObject({
    goalPercent: 12,
    isStale: false,
  });
  expect(shownAt(snapshot, '2027-01-10T22:30+01:00')).toMatchObject({
    todayFocusMin: 25,
    isStale: true,
  });
  expect(shownAt(snapshot, '2027-01-11T07:00+01:00')).toEqual({
    at: Date.parse('2027-01-11T00:00+01:00'),
    todayFocusMin: 0,
    weekFocusMin: 0,
    towardGoalMin: 0,
    goalPercent: 0,
    isStale: true,
  });
});

test('a stopped session counts in the totals but not toward the goal', async () => {
  const { app, clock } = await TestDevice.start();
  await app.timer.send({ type: 'start' });
  clock.advance({ minutes: 17 });
  await app.timer.send({ type: 'stop' });
  expect((await takeSnapshot(app)).entries[0]).toMatchObject({
    todayFocusMin: 17,
    weekFocusMin: 17,
    towardGoalMin: 0,
  });
});

test('a session that ends while the app is closed counts from its end', async () => {
  const { app } = await TestDevice.start({ time: '2027-01-07T09:00Z' });
  await app.timer.send({ type: 'start' });
  const snapshot = await takeSnapshot(app);
  expect(shownAt(snapshot, '2027-01-07T09:24:59Z').todayFocusMin).toBe(0);
  expect(shownAt(snapshot, '2027-01-07T09:25Z')).toMatchObject({
    todayFocusMin: 25,
    towardGoalMin: 25,
  });
});

test('at any later time, the widgets show what the app would if it were opened', async () => {
  const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Asia/Tokyo',
    'Pacific/Honolulu',
  );
  const situation = fc.record({
    home: zone,
    destination: zone,
    weekStart: fc.constantFrom('mon', 'sun'),
    startMin: fc.nat(14 * 24 * 60),
    isRunning: fc.boolean(),
    laterMin: fc.oneof(fc.nat(60), fc.nat(2 * 24 * 60), fc.nat(16 * 24 * 60)),
  });
  await fc.assert(
    fc.asyncProperty(situation, async given => {
      // Berlin and Santiago both change their clocks in the two weeks after this.
      const device = await TestDevice.start({
        time: '2027-03-22T22:45Z',
        zone: given.home,
      });
      const { app, clock } = device;
      await app.settings.set('weekStart', given.weekStart);
      // A session is added at the start of its day, and must be over by now.
      const recentDay = () => dayAt(clock.now() - 100 * 60_000, clock);
      await addSession(device, recentDay(), 7);
      clock.advance({ minutes: given.startMin });
      await addSession(device, recentDay(), 40);
      if (given.isRunning) {
        await app.timer.send({ type: 'start' });
      }
      clock.zone = given.destination;
      const snapshot = await takeSnapshot(app);

      clock.advance({ minutes: given.laterMin });
      await app.timer.catchUp();
      const { today, week } = await app.statistics.summary(
        dayAt(clock.now(), clock),
        given.weekStart,
      );
      expect(shownAt(snapshot, clock.now())).toMatchObject({
        todayFocusMin: today.focusSec / 60,
        weekFocusMin: week.focusSec / 60,
        towardGoalMin: week.completedSec / 60,
        isStale: given.laterMin >= 30,
      });
    }),
    { numRuns: 60 },
  );
});

test('the top projects are the three active ones last edited or focused on', async () => {
  const device = await TestDevice.start();
  const { app, clock } = device;
  const made = {};
  for (const name of [
    'Ticked',
    'Focused',
    'Old',
    'Newest',
    'Archived',
    'Deleted',
  ]) {
    clock.advance({ minutes: 1 });
    made[name] = await device.addProject(
      name,
      name === 'Newest' ? [] : ['a', 'b', 'c'],
    );
  }
  await app.projects.update(made.Archived.projectId, { status: 'archived' });
  await app.trash.remove('project', made.Deleted.projectId);
  await app.todos.setDone(made.Ticked.todoIds[0], true);
  await app.timer.send({
    type: 'focusOn',
    target: { projectId: made.Focused.projectId, todoId: null },
  });
  clock.advance({ minutes: 25 });
  await app.timer.catchUp();

  expect((await takeSnapshot(app)).topProjects).toEqual([
    { id: made.Newest.projectId, name: 'Newest', percent: null },
    { id: made.Focused.projectId, name: 'Focused', percent: 0 },
    { id: made.Ticked.projectId, name: 'Ticked', percent: 33 },
  ]);
});

test('the quick note is the newest one without a project, title first', async () => {
  const device = await TestDevice.start();
  await addNote(device, 'Older');
  await addNote(device, '\n Ask about the tiles', { title: 'Kitchen' });
  await addNote(device, 'In a project', await device.addProject());
  expect((await takeSnapshot(device.app)).quickNote).toBe(
    'Kitchen\nAsk about the tiles',
  );
});

test.each([
  ['🌱', '🌱'],
  ['👩‍👩‍👧', ''],
  ['👍🏽', ''],
  ['🇵🇱', ''],
])(
  '279 letters and %s are cut after the whole emoji or before it',
  async (emoji, kept) => {
    const device = await TestDevice.start();
    await addNote(device, `${'a'.repeat(279)}${emoji} and more`);
    expect((await takeSnapshot(device.app)).quickNote).toBe(
      'a'.repeat(279) + kept,
    );
  },
);

test('a note is cut where Intl.Segmenter would cut it', () => {
  const symbol = fc.constantFrom(
    'a',
    '文',
    'e\u0301',
    'कि',
    '❤️',
    '1️⃣',
    '🇵🇱',
    '👍🏽',
    '🧑🏿‍🌾',
    '🏳️‍🌈',
    '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  );
  fc.assert(
    fc.property(
      fc.array(symbol, { minLength: 80, maxLength: 200 }),
      symbols => {
        const excerpt = symbols.join('');
        const limit = [...excerpt].slice(0, 280).join('').length;
        const cut = new Intl.Segmenter()
          .segment(excerpt)
          .containing(limit)?.index;
        expect(widgetNote({ title: '', excerpt })).toBe(excerpt.slice(0, cut));
      },
    ),
  );
});
