import { startPair, syncAll } from './support/devices';

let zone, phone, ipad;
beforeEach(async () => ({ zone, phone, ipad } = await startPair()));

const settingsOf = device => device.app.settings.state.get();

/** Kills the app at the first statement after a setting's value is stored. */
function killBetweenStores(device) {
  let isStored = false;
  device.beforeStep = step => {
    if (isStored) {
      device.beforeStep = () => {};
      device.kill();
    }
    isStored = step.startsWith('set setting');
  };
}

test('different settings changed apart are both kept, and defaults are never sent', async () => {
  await phone.app.settings.set('focusMin', 50);
  ipad.clock.advance({ days: 1 });
  await ipad.app.settings.set('theme', 'dark');
  await syncAll(phone, ipad);

  expect([...zone.records.keys()]).toEqual([
    'setting:focusMin',
    'setting:theme',
  ]);
  expect(settingsOf(phone)).toMatchObject({ focusMin: 50, theme: 'dark' });
  expect(settingsOf(ipad)).toEqual(settingsOf(phone));
});

test('a change that was stored but never queued is sent after the next launch', async () => {
  killBetweenStores(phone);
  await expect(phone.app.settings.set('focusMin', 50)).rejects.toThrow();
  await phone.relaunch();
  await syncAll(phone, ipad);

  expect(settingsOf(ipad).focusMin).toBe(50);
});

test('a kill while a pulled setting is stored loses nothing and sends nothing', async () => {
  await phone.app.settings.set('focusMin', 50);
  await phone.sync();
  killBetweenStores(ipad);
  await ipad.sync();
  await ipad.relaunch();
  await syncAll(ipad);

  expect(settingsOf(ipad).focusMin).toBe(50);
  expect(ipad.link.pushes).toEqual([]);
});

test('a damaged value is fetched again', async () => {
  await phone.app.settings.set('focusMin', 50);
  await syncAll(phone);
  phone.stored.set('setting:focusMin', '{"id":');
  await phone.relaunch();
  await syncAll(phone);

  expect(settingsOf(phone).focusMin).toBe(50);
});
