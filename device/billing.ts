import type {
  Billing,
  BillingError,
  BillingResult,
  Ownership,
} from '../src/ports/Billing';
import type { PurchaseOutcome } from './messages';
import { NativeError, replyTo } from './reply';
import { onSignal } from './signals';
import NativeFurrowStore from './specs/NativeFurrowStore';

const REFUSALS: Record<Exclude<PurchaseOutcome, 'verified'>, BillingError> = {
  unverified: 'unavailable',
  pending: 'pending',
  userCancelled: 'cancelled',
};

const ownership = (): Promise<Ownership> =>
  replyTo(NativeFurrowStore.ownership());

async function attempt<T>(
  request: () => Promise<BillingResult<T>>,
): Promise<BillingResult<T>> {
  try {
    return await request();
  } catch (error) {
    const wasCancelled =
      error instanceof NativeError && error.failure.code === 'userCancelled';
    return { error: wasCancelled ? 'cancelled' : 'unavailable' };
  }
}

export const billing: Billing = {
  getProduct: () =>
    attempt(async () => {
      const price = await replyTo<string>(NativeFurrowStore.price());
      return { ...(await ownership()), price };
    }),

  buy: () =>
    attempt<Ownership>(async () => {
      const outcome = await replyTo<PurchaseOutcome>(
        NativeFurrowStore.purchase(),
      );
      // A verified purchase is proof, even before the entitlements list it.
      return outcome === 'verified'
        ? { ...(await ownership()), premium: true }
        : { error: REFUSALS[outcome] };
    }),

  restore: () =>
    attempt(async () => {
      await replyTo(NativeFurrowStore.syncPurchases());
      return ownership();
    }),

  onChange: listener =>
    onSignal('purchase')(async () => {
      const result = await attempt(ownership);
      if (!('error' in result)) {
        listener(result);
      }
    }),
};
