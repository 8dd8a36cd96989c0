import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { goalPercent, ownerName } from '../../src/domain/statistics';
import { TestDevice } from '../support/TestDevice';

async function focus(
  { app, clock },
  time,
  { minutes = 25, projectId = null } = {},
) {
  clock.set(time);
  await app.timer.send({
    type: 'focusOn',
    target: { projectId, todoId: null },
  });
  clock.advance({ minutes });
  await app.timer.send({ type: 'stop' });
}

const minutesByDay = async ({ app }, today, count) =>
  (await app.statistics.breakdown(today, count)).days.map(
    day => day.focusSec / 60,
  );

test('a session across midnight counts whole on its first day', async () => {
  const device = await TestDevice.start();
  await focus(device, '2027-02-14T23:50Z');
  expect(await minutesByDay(device, '2027-02-15', 2)).toEqual([25, 0]);
});

test('a streak holds across the start of summer time', async () => {
  const device = await TestDevice.start({ zone: 'Europe/Berlin' });
  for (const time of ['27T23:30+01:00', '28T23:30+02:00', '29T00:10+02:00']) {
    await focus(device, `2027-03-${time}`);
  }
  expect(await device.app.statistics.streaks('2027-03-29')).toEqual({
    current: 3,
    longest: 3,
  });
});

test('a session in Tokyo keeps its day in Los Angeles', async () => {
  const device = await TestDevice.start({ zone: 'Asia/Tokyo' });
  await focus(device, '2027-02-10T08:00+09:00');
  device.clock.zone = 'America/Los_Angeles';
  await device.relaunch();
  expect(await minutesByDay(device, '2027-02-10', 2)).toEqual([0, 25]);
});

test('a week across New Year follows the chosen first day', async () => {
  const device = await TestDevice.start();
  for (const time of [
    '2026-12-31T09:00Z',
    '2027-01-03T09:00Z',
    '2027-01-03T10:00Z',
  ]) {
    await focus(device, time);
  }
  const weekMin = async start =>
    (await device.app.statistics.summary('2027-01-03', start)).week.focusSec /
    60;
  expect([await weekMin('mon'), await weekMin('sun')]).toEqual([75, 50]);
});

test('a streak lasts through the next day, and a stopped session does not extend it', async () => {
  const device = await TestDevice.start();
  for (const day of ['04', '05', '06']) {
    await focus(device, `2027-01-${day}T09:00Z`);
  }
  await focus(device, '2027-01-07T09:00Z', { minutes: 10 });
  expect(await device.app.statistics.streaks('2027-01-07')).toEqual({
    current: 3,
    longest: 3,
  });
  expect(await device.app.statistics.streaks('2027-01-08')).toEqual({
    current: 0,
    longest: 3,
  });
});

test('the goal rounds down and stops at 100%', () => {
  expect([
    goalPercent(375 * 60, 600),
    goalPercent(35_999, 600),
    goalPercent(99_000, 600),
  ]).toEqual([62, 99, 100]);
});

test('totals by project, by day and overall agree', async () => {
  const session = fc.record({
    hour: fc.nat(7 * 24 - 1),
    minutes: fc.integer({ min: 1, max: 25 }),
    owner: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(session),
      fc.subarray([0, 1, 2]),
      async (sessions, deleted) => {
        const device = await TestDevice.start({ zone: 'Asia/Kathmandu' });
        const ids = [];
        for (const name of ['0', '1', '2']) {
          ids.push((await device.addProject(name)).projectId);
        }
        const expected = {};
        for (const { hour, minutes, owner } of sessions) {
          const start = Date.parse('2027-01-04T00:50+05:45') + hour * 3_600_000;
          await focus(device, new Date(start).toISOString(), {
            minutes,
            projectId: ids[owner],
          });
          const name =
            owner === 3
              ? 'No project'
              : deleted.includes(owner)
                ? 'Deleted project'
                : owner;
          expected[name] = (expected[name] ?? 0) + minutes * 60;
        }
        for (const owner of deleted) {
          await device.app.trash.remove('project', ids[owner]);
        }

        const { days, projects } = await device.app.statistics.breakdown(
          '2027-01-10',
          7,
        );
        const { week } = await device.app.statistics.summary(
          '2027-01-10',
          'mon',
        );
        const focusSec = sum(Object.values(expected));
        expect(
          projects.map(total => [ownerName(total), total.focusSec]).sort(),
        ).toEqual(Object.entries(expected).sort());
        expect(sumBy(days, day => day.focusSec)).toBe(focusSec);
        expect(week).toMatchObject({ focusSec, sessionCount: sessions.length });
      },
    ),
    { numRuns: 30 },
  );
});

test('a correction changes only what was edited, and the future is refused', async () => {
  const device = await TestDevice.start({ zone: 'Asia/Tokyo' });
  const { sessions } = device.app;
  await focus(device, '2027-02-10T08:00:20+09:00', { minutes: 17.5 });
  const [{ id, startedAt }] = await device.live('session');
  device.clock.zone = 'Europe/Berlin';
  const entry = {
    projectId: null,
    day: '2027-02-10',
    time: '08:00',
    minutes: 17,
    note: 'Next: the table',
  };
  await sessions.correct(id, entry);
  expect(await device.live('session')).toMatchObject([
    { startedAt, actualSec: 1050, note: 'Next: the table' },
  ]);
  await expect(sessions.add(entry)).rejects.toThrow('hasn’t come yet');
});
