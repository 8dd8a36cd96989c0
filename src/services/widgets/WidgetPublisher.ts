import { bestEffort } from '../../domain/queue';
import type { Unsubscribe } from '../../types/subscription';
import type { Services } from '../createServices';
import { takeSnapshot } from './takeSnapshot';

/** Long enough for the screens to finish reading, and for a run of edits to end. */
const QUIET_MS = 500;

/** Writes a snapshot after every change: after a lull while the app is in front, at once when it is not. */
export class WidgetPublisher {
  private isInFront = true;
  private lull?: ReturnType<typeof setTimeout>;
  private readonly publish = bestEffort(
    async () =>
      this.services.ports.widgets.publish(await takeSnapshot(this.services)),
    'The widgets were not updated.',
  );

  constructor(private readonly services: Services) {}

  watch(): Unsubscribe {
    const { records, timer, premium, ports } = this.services;
    const subscriptions = [
      records.onChange,
      timer.state.subscribe,
      premium.state.subscribe,
      ports.clock.onJump,
    ].map(subscribe => subscribe(() => this.refresh()));
    return () => {
      clearTimeout(this.lull);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  readonly enterForeground = (): void => {
    this.isInFront = true;
    this.refresh();
  };

  readonly enterBackground = (): void => {
    // iOS reports leaving twice: inactive, then background.
    if (this.isInFront) {
      this.isInFront = false;
      this.refresh();
    }
  };

  private refresh(): void {
    clearTimeout(this.lull);
    if (this.isInFront) {
      this.lull = setTimeout(this.publish, QUIET_MS);
    } else {
      this.publish();
    }
  }
}
