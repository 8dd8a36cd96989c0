import { billing } from '../../device/billing';
import store from '../../device/specs/NativeFurrowStore';
import { failed, ok, signals } from './support/native';

jest.mock('../../device/specs/NativeFurrowStore', () => ({}));
jest.mock(
  '../../device/specs/NativeFurrowSystem',
  () => require('./support/native').nativeSystem,
);

const FREE = { premium: false, productId: 'furrow.premium' };
const PREMIUM = { ...FREE, premium: true };

const answering = (reply: string) => jest.fn().mockResolvedValue(reply);

beforeEach(() => {
  Object.assign(store, {
    price: answering(ok('14,99 €')),
    ownership: answering(ok(FREE)),
    purchase: answering(ok('verified')),
    syncPurchases: answering(ok()),
  });
});

test('the silent check gives the store’s price and never asks to sign in', async () => {
  store.ownership = answering(ok(PREMIUM));
  expect(await billing.getProduct()).toEqual({ ...PREMIUM, price: '14,99 €' });
  expect(store.syncPurchases).not.toHaveBeenCalled();
});

test('a store that has no product or can’t be reached says nothing about ownership', async () => {
  store.price = answering(failed('other'));
  expect(await billing.getProduct()).toEqual({ error: 'unavailable' });
  store.price = jest.fn().mockRejectedValue(new Error('No bridge.'));
  expect(await billing.getProduct()).toEqual({ error: 'unavailable' });
});

test.each([
  [ok('verified'), PREMIUM],
  [ok('unverified'), { error: 'unavailable' }],
  [ok('pending'), { error: 'pending' }],
  [ok('userCancelled'), { error: 'cancelled' }],
  [failed('userCancelled'), { error: 'cancelled' }],
  [failed('other'), { error: 'unavailable' }],
])('a purchase that replies %s gives %j', async (reply, result) => {
  store.purchase = answering(reply);
  expect(await billing.buy()).toEqual(result);
});

test.each([
  [ok(), PREMIUM, PREMIUM],
  [ok(), FREE, FREE],
  [failed('userCancelled'), FREE, { error: 'cancelled' }],
  [failed('other'), FREE, { error: 'unavailable' }],
])(
  'a restore that replies %s, owning %j, gives %j',
  async (reply, owned, result) => {
    store.syncPurchases = answering(reply);
    store.ownership = answering(ok(owned));
    expect(await billing.restore()).toEqual(result);
  },
);

test('approvals and refunds reach a listener until it leaves', async () => {
  const heard = [];
  const signal = (name: string, reply: string) => {
    store.ownership = answering(reply);
    signals.emit(name);
    return new Promise(setImmediate);
  };
  const unsubscribe = billing.onChange(ownership => heard.push(ownership));
  await signal('purchase', ok(PREMIUM));
  await signal('cloud', ok(PREMIUM));
  await signal('purchase', failed('other'));
  await signal('purchase', ok(FREE));
  unsubscribe();
  await signal('purchase', ok(PREMIUM));
  expect(heard).toEqual([PREMIUM, FREE]);
});
