import { startPair } from './support/devices';

let zone, phone, ipad, stop;
beforeEach(async () => {
  ({ zone, phone, ipad } = await startPair());
  jest.useFakeTimers();
  stop = phone.app.sync.start();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function wait(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    phone.clock.advance({ seconds: 1 });
    await jest.advanceTimersByTimeAsync(1000);
  }
}

test('nothing runs before sync is started, or after it is stopped', async () => {
  await phone.sync();
  stop();
  await phone.write('one');
  await ipad.write('two');
  await ipad.sync();

  expect(jest.getTimerCount()).toBe(0);
});

test('edits are sent together, a second later', async () => {
  await phone.write('one');
  await phone.write('two');
  expect(phone.link.calls).toBe(0);
  await wait(1);

  expect(phone.link.pushes.map(keys => keys.length)).toEqual([2]);
});

test('a hint pulls at once, and a missed one is made up for within five minutes', async () => {
  await ipad.write('one');
  await ipad.sync();
  phone.link.hints.emit();
  await jest.advanceTimersByTimeAsync(0);
  expect(await phone.bodies()).toEqual(['one']);

  await ipad.write('two');
  await ipad.sync();
  await wait(300);
  expect(await phone.bodies()).toEqual(['one', 'two']);
  expect(phone.link.calls).toBe(2);
});

test('requests during a cycle make one more cycle, after it', async () => {
  phone.link.aroundPull = send =>
    new Promise(resolve => setTimeout(resolve, 5000)).then(send);
  phone.sync();
  await wait(1);
  [1, 2, 3].forEach(() => phone.sync());
  await wait(1);
  expect(phone.link.calls).toBe(1);

  await wait(20);
  expect(phone.link.calls).toBe(2);
});

test('retries back off to a minute, and end when the store is back', async () => {
  phone.link.fail('offline');
  await phone.sync();
  const seconds = [];
  for (let second = 1; second <= 200; second++) {
    const before = phone.link.calls;
    await wait(1);
    if (phone.link.calls > before) {
      seconds.push(second);
    }
  }
  expect(seconds).toEqual([2, 6, 14, 30, 62, 122, 182]);

  phone.link.mend();
  await wait(60);
  expect(phone.status().problem).toBeNull();
});

test('nothing calls the store before its retry-after', async () => {
  phone.link.fail('offline', 90_000);
  await phone.sync();
  phone.link.mend();
  await phone.write('one');
  phone.link.hints.emit();
  await phone.sync();
  await wait(89);
  expect(phone.link.calls).toBe(1);

  await wait(1);
  expect(zone.records.size).toBe(1);
});

test('a call that hangs blocks neither edits nor later cycles', async () => {
  phone.link.aroundPush = () => new Promise(() => {});
  await phone.write('one');
  await wait(1);
  phone.link.mend();
  await phone.write('two');
  await wait(1);
  expect(phone.status()).toMatchObject({ isSyncing: true, waiting: 2 });

  await wait(30);
  expect(phone.status()).toMatchObject({ problem: null, waiting: 0 });
  expect(zone.records.size).toBe(2);
});

test('a link too slow for the first attempt gets longer for the next', async () => {
  phone.link.aroundPull = send =>
    new Promise(resolve => setTimeout(resolve, 45_000)).then(send);
  await phone.write('one');
  await wait(80);

  expect(zone.records.size).toBe(1);
});
