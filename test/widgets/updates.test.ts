import { LockScreenTimer } from '../../src/services/widgets/LockScreenTimer';
import { WidgetPublisher } from '../../src/services/widgets/WidgetPublisher';
import { TestDevice } from '../support/TestDevice';

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('the snapshot', () => {
  async function start() {
    const publish = jest.fn();
    const billing = {
      buy: async () => ({ premium: true, productId: 'premium' }),
    };
    const device = await TestDevice.start({
      ports: { widgets: { publish }, billing },
    });
    const publisher = new WidgetPublisher(device.app);
    publisher.watch();
    const next = async () => {
      publish.mockClear();
      await wait(500);
      expect(publish).toHaveBeenCalledTimes(1);
      return publish.mock.lastCall[0];
    };
    return { device, app: device.app, publisher, publish, next };
  }

  test('follows foreground, edits, pulled records, settings, Premium, the timer and the clock', async () => {
    const { device, app, publisher, next } = await start();
    publisher.enterForeground();
    expect((await next()).topProjects).toEqual([]);
    await device.addProject('Launch');
    expect((await next()).topProjects[0].name).toBe('Launch');

    const [project] = await device.all('project');
    await app.records.write(writer =>
      writer.put('project', [{ ...project, name: 'Pulled' }], 'remote'),
    );
    expect((await next()).topProjects[0].name).toBe('Pulled');

    await app.settings.set('weeklyGoalMin', 100);
    expect((await next()).weeklyGoalMin).toBe(100);
    await app.premium.buy();
    expect((await next()).premium).toBe(true);
    await app.timer.send({ type: 'start' });
    expect((await next()).entries[1].goalPercent).toBe(25);
    await app.timer.send({ type: 'pause' });
    expect((await next()).entries[1].goalPercent).toBe(0);
    device.clock.set('2027-02-01T00:00Z');
    expect((await next()).generatedAt).toBe(device.clock.now());
  });

  test('waits for a run of edits to end, and is then written once', async () => {
    const { device, publish, next } = await start();
    for (const name of ['One', 'Two', 'Three']) {
      await device.addProject(name);
      await wait(400);
    }
    expect(publish).not.toHaveBeenCalled();
    expect((await next()).topProjects).toHaveLength(3);
  });

  test('is written at once on leaving, and again for what is saved after that', async () => {
    const { device, publisher, publish } = await start();
    await device.addProject('Before');
    publisher.enterBackground();
    await wait();
    publisher.enterBackground();
    await device.addProject('After');
    await wait();
    expect(
      publish.mock.calls.map(([{ topProjects }]) => topProjects.length),
    ).toEqual([1, 2]);
  });

  test('changes during a slow write lead to one more, with all of them', async () => {
    const { device, publisher, publish, next } = await start();
    publish.mockImplementationOnce(
      () => new Promise(done => setTimeout(done, 300)),
    );
    publisher.enterBackground();
    await wait();
    await device.addProject('One');
    await device.addProject('Two');
    expect((await next()).topProjects).toHaveLength(2);
  });

  test('a failed write stops nothing', async () => {
    const { device, publisher, publish, next } = await start();
    publish.mockRejectedValueOnce(new Error('No space.'));
    await device.addProject('Launch');
    await next();
    publisher.enterForeground();
    expect((await next()).topProjects).toHaveLength(1);
  });
});

describe('the Live Activity', () => {
  async function start() {
    const liveActivity = { show: jest.fn(), end: jest.fn() };
    const device = await TestDevice.start({
      time: '2027-01-07T10:00Z',
      ports: { liveActivity },
    });
    const lockScreen = new LockScreenTimer(device.app);
    lockScreen.watch();
    const after = async (action: Promise<unknown>) => {
      await action;
      await wait();
      return liveActivity.show.mock.lastCall?.[0];
    };
    const send = (type, target?) =>
      after(device.app.timer.send({ type, target }));
    return { device, lockScreen, after, send, ...liveActivity };
  }

  test('follows a session through a pause, an extension and its end', async () => {
    const { device, send, show, end } = await start();
    expect(await send('start')).toEqual({
      phaseName: 'Focus',
      projectName: null,
      plannedSec: 1500,
      remainingSec: 1500,
      endsAt: Date.parse('2027-01-07T10:25Z'),
    });
    device.clock.set('2027-01-07T10:10Z');
    await send('settle');
    expect(show).toHaveBeenCalledTimes(1);
    expect(await send('pause')).toMatchObject({
      endsAt: null,
      remainingSec: 900,
    });

    device.clock.set('2027-01-07T10:40Z');
    await send('resume');
    expect(await send('extend')).toMatchObject({
      plannedSec: 1800,
      endsAt: Date.parse('2027-01-07T11:00Z'),
    });
    device.clock.set('2027-01-07T11:00Z');
    await send('settle');
    expect(end).toHaveBeenCalledTimes(1);
    expect((await send('start')).phaseName).toBe('Short break');
  });

  test('follows its own project’s name, and no other', async () => {
    const { device, send, after, show } = await start();
    const { projects, trash } = device.app;
    const { projectId } = await device.addProject('Launch');
    expect(
      (await send('focusOn', { projectId, todoId: null })).projectName,
    ).toBe('Launch');
    await after(device.addProject('Other'));
    expect(show).toHaveBeenCalledTimes(1);
    expect(
      (await after(projects.update(projectId, { name: 'Relaunch' })))
        .projectName,
    ).toBe('Relaunch');
    expect(
      (await after(trash.remove('project', projectId))).projectName,
    ).toBeNull();
  });

  test('on foreground, one left behind is ended and one that was refused is started', async () => {
    const { lockScreen, send, show, end } = await start();
    await lockScreen.renew();
    expect(end).toHaveBeenCalledTimes(1);
    show.mockRejectedValueOnce(new Error('Not in the foreground.'));
    await send('start');
    await lockScreen.renew();
    expect(show).toHaveBeenCalledTimes(2);
  });
});
