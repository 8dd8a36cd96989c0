import { Watched } from '../domain/emitter';
import type { BillingError, BillingResult, Ownership } from '../ports/Billing';
import type { Ports } from '../ports/Ports';
import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../types/entitlement';
import type { Unsubscribe } from '../types/subscription';
import { readStored, writeStored } from './storedValue';

const STORAGE_KEY = 'entitlement';

export type StoreOutcome = BillingError | 'unlocked' | 'notOwned';

export class PremiumService {
  readonly state = new Watched<Entitlement>(NO_ENTITLEMENT);

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'clock' | 'billing'>,
  ) {}

  async load(): Promise<void> {
    this.state.set(
      (await readStored(this.ports.storage, STORAGE_KEY, entitlementSchema)) ??
        NO_ENTITLEMENT,
    );
  }

  /** Follows approvals and refunds. */
  watchStore(): Unsubscribe {
    return this.ports.billing.onChange(ownership => this.remember(ownership));
  }

  /** Asks the store silently and returns its price. If it can't be reached, the cached answer stands. */
  async check(): Promise<string | null> {
    const before = this.state.get();
    const result = await this.ports.billing.getProduct();
    if ('error' in result) {
      return null;
    }
    // A purchase that finished while this slow check was under way is the later word.
    if (this.state.get().premium === before.premium) {
      await this.remember(result);
    }
    return result.price;
  }

  async buy(): Promise<StoreOutcome> {
    return this.conclude(await this.ports.billing.buy());
  }

  async restore(): Promise<StoreOutcome> {
    return this.conclude(await this.ports.billing.restore());
  }

  private async conclude(result: BillingResult): Promise<StoreOutcome> {
    if ('error' in result) {
      return result.error;
    }
    await this.remember(result);
    return result.premium ? 'unlocked' : 'notOwned';
  }

  private async remember({ premium, productId }: Ownership): Promise<void> {
    const entitlement = {
      premium,
      productId,
      verifiedAt: this.ports.clock.now(),
    };
    this.state.set(entitlement);
    // Only a cache: a paid purchase stands even if it can't be written.
    await writeStored(this.ports.storage, STORAGE_KEY, entitlement).catch(
      () => undefined,
    );
  }
}
