import { CloudKitStore } from '../../device/CloudKitStore';
import NativeFurrowCloud from '../../device/specs/NativeFurrowCloud';
import { SyncStoreError } from '../../src/ports/SyncStore';
import { TestDevice } from '../support/TestDevice';
import { FakeCloudKit } from './support/FakeCloudKit';
import { failed, failure, ok } from './support/native';

jest.mock('../../device/specs/NativeFurrowCloud', () => ({}));

const record = (key = 'todo:1', payload = '{}', tag = null) => ({
  key,
  payload,
  tag,
});

let cloud: FakeCloudKit;
let store: CloudKitStore;

beforeEach(() => {
  cloud = new FakeCloudKit();
  Object.assign(NativeFurrowCloud, cloud);
  store = new CloudKitStore();
});

const bind = async () => (await store.pull(null, null)).storeId;

async function expectFailure(call, reason, retryAfterMs?) {
  await expect(call).rejects.toBeInstanceOf(SyncStoreError);
  await expect(call).rejects.toMatchObject({ reason, retryAfterMs });
}

test('two devices converge through it, in pages and in halved requests', async () => {
  cloud.mostPerRequest = 2;
  const phone = await TestDevice.start({ ports: { syncStore: store } });
  const ipad = await TestDevice.start({
    ports: { syncStore: new CloudKitStore() },
  });
  const { todoIds } = await phone.addProject('Launch', ['a', 'b', 'c', 'd']);
  await phone.app.sync.syncNow();
  await ipad.app.sync.syncNow();
  await ipad.app.todos.rename(todoIds[0], 'é 文 🌱');
  await ipad.app.sync.syncNow();
  await phone.app.sync.syncNow();

  for (const device of [phone, ipad]) {
    const titles = (await device.live('todo')).map(todo => todo.title);
    expect(titles.sort()).toEqual(['b', 'c', 'd', 'é 文 🌱']);
    expect(device.app.sync.state.get()).toMatchObject({
      problem: null,
      waiting: 0,
      unreadable: 0,
    });
  }
});

describe('the store’s identity', () => {
  test('the first pull creates the zone, and keeps its id record to itself', async () => {
    const page = await store.pull(null, null);
    expect(page).toMatchObject({ records: [], more: false });
    expect(await bind()).toBe(page.storeId);
    expect(cloud.createZone).toHaveBeenCalledTimes(1);
  });

  test('two devices that create the zone at once agree on it', async () => {
    const [first, second] = await Promise.all([bind(), bind()]);
    expect(cloud.saveRecords).toHaveBeenCalledTimes(2);
    expect(second).toBe(first);
  });

  test('a device that never synced replaces a zone that the user deleted', async () => {
    cloud.fetchRecord.mockResolvedValueOnce(failed('userDeletedZone'));
    await bind();
    expect(cloud.zone.size).toBe(1);
  });

  test('a full iCloud that can’t take the id says so', async () => {
    cloud.saveRecords.mockImplementationOnce(async json =>
      ok([{ key: JSON.parse(json)[0].key, failure: failure('quotaExceeded') }]),
    );
    await expectFailure(bind(), 'full');
  });

  test.each([
    ['another account', () => (cloud.userId = '_second')],
    ['a missing zone', () => (cloud.zone = null)],
    ['an emptied zone', () => cloud.zone.clear()],
    [
      'a zone that the user deleted',
      () => cloud.fetchRecord.mockResolvedValue(failed('userDeletedZone')),
    ],
    [
      'a zone made anew elsewhere',
      () => {
        cloud.zone = null;
        return bind();
      },
    ],
  ])('%s pauses both calls, and nothing moves', async (_, change) => {
    const storeId = await bind();
    await change();
    jest.clearAllMocks();

    await expectFailure(store.pull(null, storeId), 'storeChanged');
    await expectFailure(store.push([record()], storeId), 'storeChanged');
    for (const call of [
      cloud.createZone,
      cloud.saveRecords,
      cloud.fetchChanges,
    ]) {
      expect(call).not.toHaveBeenCalled();
    }
  });

  test('a page is dropped if the account changed while it was fetched', async () => {
    const storeId = await bind();
    cloud.fetchChanges.mockImplementationOnce(async () => {
      cloud.userId = '_second';
      return ok({ records: [record()], cursor: '9', more: false });
    });
    await expectFailure(store.pull(null, storeId), 'storeChanged');
  });

  test.each([
    ['noAccount', 'signedOut'],
    ['restricted', 'signedOut'],
    ['temporarilyUnavailable', 'signedOut'],
    ['couldNotDetermine', 'offline'],
  ])('the account status %s is %s', async (status, reason) => {
    const storeId = await bind();
    cloud.status = status;
    await expectFailure(store.pull(null, storeId), reason);
    await expectFailure(store.push([record()], storeId), reason);
  });
});

test.each([
  ['networkUnavailable', 'offline', undefined],
  ['networkFailure', 'offline', undefined],
  ['serverResponseLost', 'offline', undefined],
  ['serviceUnavailable', 'offline', 30],
  ['requestRateLimited', 'offline', 2.5],
  ['zoneBusy', 'offline', 7],
  ['quotaExceeded', 'full', 300],
  ['notAuthenticated', 'signedOut', undefined],
  ['accountTemporarilyUnavailable', 'signedOut', undefined],
  ['zoneNotFound', 'storeChanged', undefined],
  ['userDeletedZone', 'storeChanged', undefined],
  ['changeTokenExpired', 'cursorExpired', undefined],
  ['limitExceeded', 'tooLarge', undefined],
  ['other', 'rejected', undefined],
])(
  '%s is %s: alone, in a partial failure, and for one record',
  async (code, reason, retryAfterSec) => {
    const storeId = await bind();
    const retryAfterMs = retryAfterSec && retryAfterSec * 1000;
    const cause = failure(code, { retryAfterSec });

    for (const reply of [
      failed(code, cause),
      failed('partialFailure', {
        parts: [failure('batchRequestFailed'), cause],
      }),
      failed('partialFailure', { parts: [failure(code)], retryAfterSec }),
    ]) {
      for (const call of [cloud.account, cloud.fetchChanges]) {
        call.mockResolvedValueOnce(reply);
        await expectFailure(store.pull('1', storeId), reason, retryAfterMs);
      }
      for (const call of [cloud.fetchRecord, cloud.saveRecords]) {
        call.mockResolvedValueOnce(reply);
        await expectFailure(
          store.push([record()], storeId),
          reason,
          retryAfterMs,
        );
      }
    }

    cloud.saveRecords.mockResolvedValueOnce(
      ok([
        { key: 'b', failure: cause },
        { key: 'a', tag: '2' },
      ]),
    );
    expect(await store.push([record('a'), record('b')], storeId)).toEqual([
      { key: 'a', outcome: 'saved', tag: '2' },
      { key: 'b', outcome: 'failed', reason, retryAfterMs },
    ]);
  },
);

test('an old tag gives the store’s record, and an unknown one asks to be forgotten', async () => {
  const storeId = await bind();
  await store.push([record('a', '"first"')], storeId);
  expect(
    await store.push(
      [record('a', '"second"'), record('b', '{}', '7')],
      storeId,
    ),
  ).toEqual([
    { key: 'a', outcome: 'conflict', current: record('a', '"first"', '2') },
    { key: 'b', outcome: 'unknownItem' },
  ]);
});

test('a record with no answer, or a conflict with no content, stays queued', async () => {
  const storeId = await bind();
  const serverRecord = { key: 'a', tag: '5' };
  cloud.saveRecords.mockResolvedValueOnce(
    ok([
      { key: 'a', failure: failure('serverRecordChanged', { serverRecord }) },
    ]),
  );
  expect(await store.push([record('a'), record('b')], storeId)).toEqual([
    { key: 'a', outcome: 'failed', reason: 'rejected' },
    { key: 'b', outcome: 'failed', reason: 'rejected' },
  ]);
});

test('a reply that is not JSON is a failure of the store', async () => {
  cloud.account.mockResolvedValueOnce('');
  await expectFailure(bind(), 'rejected');
});

test('silent pushes are asked for until that works, and again for a new zone', async () => {
  cloud.subscribe.mockResolvedValueOnce(failed('zoneBusy'));
  for (let pulls = 0; pulls < 3; pulls++) {
    await bind();
  }
  expect(cloud.subscribe).toHaveBeenCalledTimes(2);
  cloud.zone = null;
  await bind();
  expect(cloud.subscribe).toHaveBeenCalledTimes(3);
});
