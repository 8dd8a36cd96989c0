import type { Subscribe } from '../types/subscription';

export type BillingError = 'cancelled' | 'unavailable' | 'pending';

export interface Ownership {
  premium: boolean;
  productId: string;
}

export type BillingResult<T = Ownership> = T | { error: BillingError };

/** Failures come back as results; these calls do not reject. */
export interface Billing {
  /** A silent check. `price` is the store's own text, such as "€14.99". */
  getProduct(): Promise<BillingResult<Ownership & { price: string }>>;
  buy(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Approvals and refunds that arrive while the app runs. */
  onChange: Subscribe<Ownership>;
}
