import { isEqual } from 'es-toolkit/predicate';
import type { RecordStore } from '../../db/recordStore';
import {
  countSetAside,
  getBinding,
} from '../../db/repositories/syncRepository';
import { countUnsent } from '../../db/repositories/versionRepository';
import { MINUTE_MS } from '../../domain/days';
import { Watched } from '../../domain/emitter';
import { coalesced, createQueue } from '../../domain/queue';
import type { Ports } from '../../ports/Ports';
import { SyncStoreError, type PauseReason } from '../../ports/SyncStore';
import type { Instant } from '../../types/fields';
import type { Unsubscribe } from '../../types/subscription';
import type { SyncEngine } from './SyncEngine';

const AFTER_EDIT_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = MINUTE_MS;
/** iOS may drop a silent push, so an open app also asks now and then. */
const IDLE_MS = 5 * MINUTE_MS;

/** `refused` is any other failure of the store, and `storage` one of this device. */
export type SyncProblem = PauseReason | 'refused' | 'storage';

export interface SyncStatus {
  /** Also true from launch until the first cycle has ended. */
  isSyncing: boolean;
  problem: SyncProblem | null;
  syncedAt: Instant | null;
  waiting: number;
  /** How many records this version of the app can't read. */
  unreadable: number;
}

function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof SyncStoreError)) {
    return 'storage';
  }
  const { reason } = error;
  return reason === 'cursorExpired' ||
    reason === 'tooLarge' ||
    reason === 'rejected'
    ? 'refused'
    : reason;
}

/** Decides when to sync, and tells how it is going. */
export class SyncService {
  readonly state = new Watched<SyncStatus>({
    isSyncing: true,
    problem: null,
    syncedAt: null,
    waiting: 0,
    unreadable: 0,
  });
  private readonly lock = createQueue();

  private failures = 0;
  private isStarted = false;
  private editTimer?: ReturnType<typeof setTimeout>;
  private cycleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly engine: SyncEngine,
    private readonly records: RecordStore,
    private readonly ports: Pick<Ports, 'onSyncHint' | 'clock'>,
  ) {}

  /** From now on, syncs after edits and hints, and tries again after failures. */
  start(): Unsubscribe {
    this.isStarted = true;
    const subscriptions = [
      this.records.onChange(({ unsent }) => unsent && this.syncSoon()),
      this.ports.onSyncHint(() => this.syncNow()),
      this.ports.clock.onJump(() => this.syncSoon()),
      this.engine.progress.subscribe(saved => this.showProgress(saved)),
    ];
    return () => {
      this.isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(this.cycleTimer);
      clearTimeout(this.editTimer);
      this.editTimer = undefined;
    };
  }

  /** Ends with a cycle that began after this call. A failure shows in `state`. */
  readonly syncNow = coalesced(() => this.runCycle(), this.lock);

  /** The user's consent to upload this device's data to the iCloud that is there now. */
  async agreeToUpload(): Promise<void> {
    await this.lock(() => this.engine.adoptStore());
    await this.syncNow();
  }

  private syncSoon(): void {
    this.editTimer ??= setTimeout(() => {
      this.editTimer = undefined;
      // The cycle may have to wait for a slow one, and the count should not.
      this.showCounts();
      this.syncNow();
    }, AFTER_EDIT_MS);
  }

  private async runCycle(): Promise<void> {
    clearTimeout(this.cycleTimer);
    await this.showCounts({ isSyncing: true });
    let problem: SyncProblem | null = null;
    let delayMs: number;
    try {
      // What a push left behind, or learnt from a conflict, needs one more cycle.
      delayMs = (await this.engine.runCycle()) ? FIRST_RETRY_MS : IDLE_MS;
      this.failures = 0;
    } catch (error) {
      problem = problemOf(error);
      const backOffMs = Math.min(
        FIRST_RETRY_MS * 2 ** this.failures,
        LONGEST_RETRY_MS,
      );
      const retryAfterMs =
        (error instanceof SyncStoreError && error.retryAfterMs) || 0;
      delayMs = Math.min(Math.max(backOffMs, retryAfterMs), IDLE_MS);
      this.failures += 1;
    }
    await this.showCounts({ problem, isSyncing: false });
    if (this.isStarted) {
      this.cycleTimer = setTimeout(() => this.syncNow(), delayMs);
    }
  }

  private showProgress(saved: number): void {
    const { problem, waiting } = this.state.get();
    // The first two can recur at any point, so only a whole cycle clears them.
    const lasts =
      problem === 'refused' ||
      problem === 'storage' ||
      (problem === 'full' && saved === 0);
    this.show({
      problem: lasts ? problem : null,
      waiting: Math.max(0, waiting - saved),
    });
  }

  private async showCounts(changes?: Partial<SyncStatus>): Promise<void> {
    const counts = await this.records
      .read(async db => ({
        syncedAt: (await getBinding(db))?.syncedAt ?? null,
        waiting: await countUnsent(db),
        unreadable: await countSetAside(db),
      }))
      // The cycle reports a database that can't be read.
      .catch(() => undefined);
    this.show({ ...counts, ...changes });
  }

  private show(changes: Partial<SyncStatus>): void {
    const status = { ...this.state.get(), ...changes };
    if (!isEqual(status, this.state.get())) {
      this.state.set(status);
    }
  }
}
