import type { Ports } from '../../ports/Ports';
import {
  SyncStoreError,
  type PullPage,
  type PushResult,
  type SyncFailure,
  type SyncRecord,
  type SyncStore,
} from '../../ports/SyncStore';
import type { Instant } from '../../types/fields';

const SHORTEST_PATIENCE_MS = 30_000;
const LONGEST_PATIENCE_MS = 240_000;

type Call = keyof SyncStore;

interface Refusal {
  reason: SyncFailure;
  retryAfterMs?: number;
}

export const isFailure = (error: unknown, reason: SyncFailure): boolean =>
  error instanceof SyncStoreError && error.reason === reason;

/** The store, never called before its retry-after and never waited on for ever. */
export class GuardedStore implements SyncStore {
  private readonly patienceMs = {
    push: SHORTEST_PATIENCE_MS,
    pull: SHORTEST_PATIENCE_MS,
  };
  private hold?: { reason: SyncFailure; from: Instant; until: Instant };

  constructor(private readonly ports: Pick<Ports, 'syncStore' | 'clock'>) {}

  pull(since: string | null, storeId: string | null): Promise<PullPage> {
    return this.guard('pull', () => this.ports.syncStore.pull(since, storeId));
  }

  async push(records: SyncRecord[], storeId: string): Promise<PushResult[]> {
    const results = await this.guard('push', () =>
      this.ports.syncStore.push(records, storeId),
    );
    results.forEach(result => result.outcome === 'failed' && this.heed(result));
    return results;
  }

  private async guard<T>(call: Call, send: () => Promise<T>): Promise<T> {
    this.refuseIfHeld(call);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        // The link may only be slow, so the next call gets longer.
        this.patienceMs[call] = Math.min(
          2 * this.patienceMs[call],
          LONGEST_PATIENCE_MS,
        );
        reject(new SyncStoreError('offline'));
      }, this.patienceMs[call]);
    });
    try {
      const sentAt = this.ports.clock.now();
      const answer = await Promise.race([send(), timeout]);
      if (this.ports.clock.now() - sentAt < SHORTEST_PATIENCE_MS / 2) {
        this.patienceMs[call] = SHORTEST_PATIENCE_MS;
      }
      return answer;
    } catch (error) {
      if (error instanceof SyncStoreError) {
        this.heed(error);
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  private heed({ reason, retryAfterMs }: Refusal): void {
    if (retryAfterMs) {
      const from = this.ports.clock.now();
      this.hold = { reason, from, until: from + retryAfterMs };
    }
  }

  private refuseIfHeld(call: Call): void {
    const { hold } = this;
    const now = this.ports.clock.now();
    // A clock that was set back ends the wait, which could otherwise last for days.
    const isHeld = hold && hold.from <= now && now < hold.until;
    if (isHeld && (call === 'push' || hold.reason !== 'full')) {
      throw new SyncStoreError(hold.reason, hold.until - now);
    }
  }
}
