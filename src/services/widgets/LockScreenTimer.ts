import { PHASE_NAMES } from '../../constants/timer';
import { getLiveRecord } from '../../db/repositories/recordRepository';
import { bestEffort } from '../../domain/queue';
import type { LiveActivityContent } from '../../ports/LiveActivity';
import type { Unsubscribe } from '../../types/subscription';
import type { Services } from '../createServices';

async function currentContent({
  timer,
  records,
}: Services): Promise<LiveActivityContent | null> {
  const state = timer.state.get();
  if (state.status === 'idle') {
    return null;
  }
  const { phase, projectId, plannedSec, endsAt, remainingSec } = state;
  const project = projectId
    ? await records.read(db => getLiveRecord(db, 'project', projectId))
    : null;
  return {
    phaseName: PHASE_NAMES[phase],
    projectName: project?.name ?? null,
    plannedSec,
    endsAt,
    remainingSec,
  };
}

/** Keeps the Live Activity in step with the timer. It counts down by itself between changes. */
export class LockScreenTimer {
  /** As JSON. Undefined when that is not known. */
  private shown?: string;
  private readonly update = bestEffort(
    () => this.showCurrent(),
    'The Lock Screen timer was not updated.',
  );

  constructor(private readonly services: Services) {}

  watch(): Unsubscribe {
    const { timer, records } = this.services;
    const subscriptions = [
      timer.state.subscribe(this.update),
      records.onChange(({ kinds }) => kinds.has('project') && this.update()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** For launch and foreground: an activity can outlive the app, or be ended by iOS. */
  readonly renew = (): Promise<void> => {
    this.shown = undefined;
    return this.update();
  };

  private async showCurrent(): Promise<void> {
    const { liveActivity } = this.services.ports;
    const content = await currentContent(this.services);
    const json = JSON.stringify(content);
    if (json !== this.shown) {
      await (content ? liveActivity.show(content) : liveActivity.end());
      this.shown = json;
    }
  }
}
