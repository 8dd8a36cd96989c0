import { PHASE_END_MESSAGES } from '../../constants/timer';
import { Watched } from '../../domain/emitter';
import { createQueue } from '../../domain/queue';
import type { PhaseNotifier } from '../../ports/PhaseNotifier';
import type { Instant } from '../../types/fields';
import type { TimerState } from '../../types/timer';

/** Keeps one alert scheduled for the running phase. The timer never waits for it. */
export class PhaseAlerts {
  readonly denied = new Watched(false);
  private readonly enqueue = createQueue();

  constructor(private readonly notifier: PhaseNotifier) {}

  follow(before: TimerState, after: TimerState, now: Instant): void {
    if (before.status === 'running') {
      const carriesOn =
        after.status === 'running' && after.sessionId === before.sessionId;
      if (carriesOn && after.endsAt === before.endsAt) {
        return;
      }
      // Cancelling at the natural end would race the alert.
      if (!carriesOn && now < before.endsAt) {
        this.inOrder(() => this.notifier.cancel(before.sessionId));
      }
    }
    this.schedule(after);
  }

  /** iOS keeps alerts by wall-clock time, and permission can change while the app is away. */
  renew(state: TimerState): void {
    this.inOrder(async () =>
      this.denied.set((await this.notifier.permission()) === 'denied'),
    );
    this.schedule(state);
  }

  private schedule(state: TimerState): void {
    if (state.status === 'running') {
      this.inOrder(async () => {
        const result = await this.notifier.schedule(
          state.sessionId,
          state.endsAt,
          PHASE_END_MESSAGES[state.phase],
        );
        this.denied.set(result === 'denied');
      });
    }
  }

  private inOrder(call: () => Promise<void>): void {
    this.enqueue(call).catch(error =>
      console.warn('The phase-end alert failed.', error),
    );
  }
}
