import { range } from 'es-toolkit/math';
import { SyncStoreError } from '../../src/ports/SyncStore';
import { startDevice, startPair, syncAll } from './support/devices';
import { MemoryZone } from './support/MemoryZone';

let zone, phone, ipad;
beforeEach(async () => ({ zone, phone, ipad } = await startPair()));

test('an expired cursor pulls from the start, and absence deletes nothing', async () => {
  await phone.write('shared');
  await syncAll(phone, ipad);
  await phone.write('new');
  await phone.sync();
  await ipad.write('unsent');
  zone.expireCursors();
  await ipad.sync();

  expect(await ipad.bodies()).toEqual(['new', 'shared', 'unsent']);
  expect(ipad.status().problem).toBeNull();
});

test('a lost reply leaves the record queued, and makes no second one', async () => {
  const id = await phone.write('one');
  phone.link.aroundPush = async (records, send) => {
    await send(records);
    throw new SyncStoreError('offline');
  };
  await phone.sync();
  expect(phone.status()).toMatchObject({ problem: 'offline', waiting: 1 });

  phone.link.mend();
  await phone.write('one two', id);
  await syncAll(phone, ipad);
  expect(await ipad.bodies()).toEqual(['one two']);
});

test('a version that lands between pull and push is merged, not overwritten', async () => {
  const id = await phone.write('start');
  await syncAll(phone, ipad);
  await phone.write('earlier', id);
  ipad.clock.advance({ minutes: 1 });
  await ipad.write('later', id);
  phone.link.aroundPush = async (records, send) => {
    await ipad.sync();
    return send(records);
  };
  await phone.sync();

  expect((await phone.app.notes.get(id)).body).toBe('later');
  expect(await phone.bodies()).toEqual(['earlier', 'later']);
  expect(phone.status().waiting).toBe(0);
});

test('a record that the store has forgotten is sent again without its tag', async () => {
  const id = await phone.write('one');
  await syncAll(phone);
  zone.forget(`note:${id}`);
  await phone.write('two', id);
  await syncAll(phone);

  expect(zone.records.get(`note:${id}`).payload).toContain('two');
});

test('requests stay within 200 records and 1 MB', async () => {
  await phone.addProject('Launch', range(450).map(String));
  for (const index of range(8)) {
    await phone.write(index + '文'.repeat(99_000));
  }
  const sizes = [];
  phone.link.aroundPush = (records, send) => {
    sizes.push(Buffer.byteLength(records.map(r => r.payload).join('')));
    return send(records);
  };
  await phone.sync();

  expect(zone.records.size).toBe(459);
  expect(Math.max(...phone.link.pushes.map(keys => keys.length))).toBe(200);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
});

test('a request that is too large is halved, and a record that is too large holds up no other', async () => {
  zone.limits = { ...zone.limits, requestRecords: 3, recordBytes: 1000 };
  await phone.write('x'.repeat(2000));
  await phone.addProject('Launch', range(10).map(String));
  await phone.sync();

  expect(phone.link.pushes.slice(0, 3).map(keys => keys.length)).toEqual([
    12, 6, 3,
  ]);
  expect(zone.records.size).toBe(11);
  expect(phone.status()).toMatchObject({ problem: 'refused', waiting: 1 });
});

test('pulling goes on while iCloud is full and asks for patience', async () => {
  await phone.write('waits');
  phone.link.failRecords(() => true, 'full', 300_000);
  await phone.sync();
  await ipad.write('arrives');
  await ipad.sync();
  await phone.sync();

  expect(await phone.bodies()).toEqual(['arrives', 'waits']);
  expect(phone.status()).toMatchObject({ problem: 'full', waiting: 1 });
  expect(phone.link.pushes).toHaveLength(1);
});

test('a page that can’t be stored is pulled again', async () => {
  await phone.write('one');
  await phone.sync();
  ipad.beforeStep = step => {
    if (step === 'commit') {
      throw new Error('The disk is full.');
    }
  };
  await ipad.sync();
  expect(ipad.status().problem).toBe('storage');

  ipad.beforeStep = () => {};
  await ipad.sync();
  expect(await ipad.bodies()).toEqual(['one']);
});

describe('when another store answers', () => {
  let other;
  beforeEach(async () => {
    other = new MemoryZone('other');
    const stranger = await startDevice(other);
    await stranger.write('theirs');
    await phone.write('mine');
    await syncAll(stranger, phone);
    phone.link.zone = other;
    await phone.write('mine too');
    await phone.sync();
  });

  test('nothing moves either way, also after a restart', async () => {
    await phone.relaunch();
    await phone.sync();

    expect(phone.status().problem).toBe('storeChanged');
    expect(other.records.size).toBe(1);
    expect(await phone.bodies()).toEqual(['mine', 'mine too']);
  });

  test('sync carries on by itself once the first is back', async () => {
    phone.link.zone = zone;
    await syncAll(phone, ipad);
    expect(await ipad.bodies()).toEqual(['mine', 'mine too']);
  });

  test('everything is merged once the user agrees', async () => {
    await phone.app.sync.agreeToUpload();

    expect(phone.status()).toMatchObject({ problem: null, waiting: 0 });
    expect(other.records.size).toBe(3);
    expect(await phone.bodies()).toEqual(['mine', 'mine too', 'theirs']);
  });

  test('consent given offline does not carry over to whichever store comes next', async () => {
    phone.link.fail('offline');
    await expect(phone.app.sync.agreeToUpload()).rejects.toThrow();
    phone.link.mend();
    phone.link.zone = new MemoryZone('third');
    await phone.sync();

    expect(phone.status().problem).toBe('storeChanged');
    expect(phone.link.zone.records.size).toBe(0);
  });
});
