import type { Billing, BillingError, Ownership } from '../../src/ports/Billing';
import { createSwitch } from '../switches';

/** Changing it while the app runs is an approval or a refund. */
export const account = createSwitch<'free' | 'premium'>('account', 'free');
export const purchase = createSwitch<'succeeds' | BillingError>(
  'purchase',
  'succeeds',
);

const UNAVAILABLE = { error: 'unavailable' } as const;
const isReachable = (): boolean => purchase.get() !== 'unavailable';
const ownership = (): Ownership => ({
  premium: account.get() === 'premium',
  productId: 'furrow.premium',
});

export const billing: Billing = {
  getProduct: async () =>
    isReachable() ? { ...ownership(), price: '$14.99' } : UNAVAILABLE,
  restore: async () => (isReachable() ? ownership() : UNAVAILABLE),
  async buy() {
    const outcome = purchase.get();
    if (outcome !== 'succeeds') {
      return { error: outcome };
    }
    account.set('premium');
    return ownership();
  },
  onChange: listener =>
    account.subscribe(() => isReachable() && listener(ownership())),
};
