import fc from 'fast-check';
import { secondsLeft } from '../../src/domain/timer';
import { TestDevice } from '../support/TestDevice';

const send = (device, type) => device.app.timer.send({ type });
const state = device => device.app.timer.state.get();

async function runFor(device, span, type = 'settle') {
  await send(device, 'start');
  device.clock.advance(span);
  await send(device, type);
}

test('the time left comes from the clock, however few ticks arrive', async () => {
  const device = await TestDevice.start();
  await send(device, 'start');
  for (let tick = 0; tick < 10; tick++) {
    device.clock.advance({ minutes: 2 });
    await send(device, 'settle');
  }
  expect(secondsLeft(state(device), device.clock.now())).toBe(300);
});

test('a phase that ends while the app is closed is saved once, at its end', async () => {
  const device = await TestDevice.start({ time: '2027-01-07T09:00Z' });
  await send(device, 'start');
  device.clock.set('2027-01-07T11:00Z');
  await (await device.relaunch()).timer.catchUp();
  await (await device.relaunch()).timer.catchUp();

  expect(await device.all('session')).toMatchObject([
    {
      actualSec: 1500,
      completed: true,
      endedAt: Date.parse('2027-01-07T09:25Z'),
    },
  ]);
  expect(state(device)).toMatchObject({
    status: 'idle',
    phase: 'shortBreak',
    cycleCount: 1,
  });
  expect(device.notifier.calls.map(({ call }) => call)).not.toContain('cancel');
});

test('a pause moves the end and its alert, and is not counted', async () => {
  const device = await TestDevice.start({ time: '2027-01-07T10:00Z' });
  await runFor(device, { minutes: 10 }, 'pause');
  expect(state(device)).toMatchObject({ endsAt: null, remainingSec: 900 });
  expect(device.notifier.fireTimes()).toEqual([]);

  device.clock.set('2027-01-07T10:40Z');
  await send(device, 'resume');
  device.clock.set('2027-01-07T10:55Z');
  await send(device, 'settle');
  expect(device.notifier.fireTimes()).toEqual(['2027-01-07T10:55:00.000Z']);
  expect(await device.all('session')).toMatchObject([
    { actualSec: 1500, endedAt: Date.parse('2027-01-07T10:55Z') },
  ]);
});

test.each([
  [59, []],
  [60, [{ actualSec: 60, completed: false }]],
])('stopping at %i s', async (seconds, saved) => {
  const device = await TestDevice.start();
  await runFor(device, { seconds }, 'stop');
  expect(await device.all('session')).toMatchObject(saved);
});

test('a stopped session counts today but not toward the goal', async () => {
  const device = await TestDevice.start();
  await runFor(device, { minutes: 17 }, 'stop');
  const { today, week } = await device.app.statistics.summary(
    '2027-01-07',
    'mon',
  );
  expect([today.focusSec, week.completedSec]).toEqual([17 * 60, 0]);
});

test('a changed length applies from the next phase', async () => {
  const device = await TestDevice.start();
  await device.app.settings.set('focusMin', 40);
  await send(device, 'start');
  await device.app.settings.set('focusMin', 15);
  await runFor(device, { minutes: 40 });
  expect(await device.all('session')).toMatchObject([{ actualSec: 2400 }]);
});

test('a skipped focus earns a short break and no progress toward the long one', async () => {
  const device = await TestDevice.start();
  const breaks = [];
  for (const ending of ['settle', 'settle', 'settle', 'skip', 'settle']) {
    await runFor(device, { minutes: ending === 'skip' ? 5 : 25 }, ending);
    breaks.push(state(device).phase);
    await send(device, 'skip');
  }
  expect(breaks).toEqual([...Array(4).fill('shortBreak'), 'longBreak']);
});

test('a session across the end of daylight saving lasts 25 minutes', async () => {
  const device = await TestDevice.start({
    time: '2027-11-07T01:50-04:00',
    zone: 'America/New_York',
  });
  await runFor(device, { minutes: 90 });
  expect(await device.all('session')).toMatchObject([
    {
      actualSec: 1500,
      day: '2027-11-07',
      endedAt: Date.parse('2027-11-07T01:15-05:00'),
    },
  ]);
});

test('five added minutes are planned, counted and alerted', async () => {
  const device = await TestDevice.start();
  await runFor(device, { minutes: 20 }, 'extend');
  await runFor(device, { minutes: 10 });
  expect(await device.all('session')).toMatchObject([
    { plannedSec: 1800, actualSec: 1800, completed: true },
  ]);
  expect(device.notifier.fireTimes()).toEqual(['2027-01-07T09:30:00.000Z']);
});

test('switching to another todo leaves the minutes with the first', async () => {
  const device = await TestDevice.start();
  const { projectId, todoIds } = await device.addProject('Launch', [
    'One',
    'Two',
  ]);
  for (const todoId of [todoIds[0], ...todoIds]) {
    await device.app.timer.send({
      type: 'focusOn',
      target: { projectId, todoId },
    });
    device.clock.advance({ minutes: 4 });
  }
  await send(device, 'stop');
  const { items } = await device.app.todos.list(projectId, 10);
  expect(items.map(todo => todo.focusSec)).toEqual([480, 240]);
});

test('the timer runs when alerts are refused, and says so', async () => {
  const device = await TestDevice.start();
  device.notifier.answer = 'denied';
  await device.app.timer.catchUp();
  expect(device.app.timer.alerts.denied.get()).toBe(false);
  await runFor(device, { minutes: 25 });
  expect(device.app.timer.alerts.denied.get()).toBe(true);
  expect(await device.all('session')).toHaveLength(1);
});

test('a session that the database refused is saved at the next launch', async () => {
  const device = await TestDevice.start();
  device.beforeStep = step => {
    if (step === 'commit') {
      throw new Error('disk full');
    }
  };
  await expect(runFor(device, { minutes: 25 })).rejects.toThrow('disk full');
  device.beforeStep = () => {};
  await (await device.relaunch()).timer.catchUp();
  expect(await device.all('session')).toMatchObject([{ actualSec: 1500 }]);
});

test('a project deleted mid-session leaves the minutes under "Deleted project", and the picker', async () => {
  const device = await TestDevice.start();
  const { projectId } = await device.addProject();
  await device.app.timer.send({
    type: 'focusOn',
    target: { projectId, todoId: null },
  });
  await device.app.trash.remove('project', projectId);
  await runFor(device, { minutes: 25 });
  await device.app.timer.dropStaleTarget();
  expect(await device.all('session')).toMatchObject([
    { projectId: null, deletedProjectId: projectId },
  ]);
  expect(state(device).projectId).toBeNull();
});

test('no actions, kills or clock jumps save a session twice or log more than was planned', async () => {
  const move = fc.record({
    action: fc.constantFrom(
      'start',
      'start',
      'pause',
      'resume',
      'skip',
      'stop',
      'extend',
      'settle',
    ),
    seconds: fc.oneof(
      fc.integer({ min: 0, max: 900 }),
      fc.integer({ min: -7200, max: 7200 }),
    ),
    killAtStep: fc.option(fc.nat(8), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { minLength: 10, maxLength: 30 }),
      async moves => {
        const device = await TestDevice.start();
        const planned = new Map();
        const firstSaved = new Map();
        for (const { action, seconds, killAtStep } of moves) {
          let steps = 0;
          device.beforeStep = () => steps++ === killAtStep && device.kill();
          device.clock.advance({ seconds });
          const sending = send(device, action);
          const { sessionId, plannedSec } = state(device);
          planned.set(
            sessionId,
            Math.max(plannedSec, planned.get(sessionId) ?? 0),
          );
          await sending.catch(async () =>
            (await device.relaunch()).timer.catchUp(),
          );
          device.beforeStep = () => {};

          for (const session of await device.all('session')) {
            expect(session).toEqual(firstSaved.get(session.id) ?? session);
            firstSaved.set(session.id, session);
            expect(session.actualSec).toBeLessThanOrEqual(
              planned.get(session.id),
            );
            expect(session.actualSec).toBeGreaterThanOrEqual(60);
            expect(session.actualSec * 1000).toBeLessThanOrEqual(
              session.endedAt - session.startedAt,
            );
          }
        }
        const completedFocus = [...firstSaved.values()].filter(
          session => session.completed && session.phase === 'focus',
        );
        expect(completedFocus).toHaveLength(state(device).cycleCount);
      },
    ),
    { numRuns: 60 },
  );
});
