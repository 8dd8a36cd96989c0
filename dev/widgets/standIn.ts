import type { LiveActivityContent } from '../../src/ports/LiveActivity';
import type { Ports } from '../../src/ports/Ports';
import type { WidgetSnapshot } from '../../src/types/widgets';
import { clock } from '../standIns/clock';
import { createSwitch } from '../switches';

export const widgetSnapshot = createSwitch<WidgetSnapshot | null>(
  'widgetSnapshot',
  null,
);
export const liveActivity = createSwitch<LiveActivityContent | null>(
  'liveActivity',
  null,
);
/** How long the last snapshot took, from before its first read until it arrived here. */
const widgetSnapshotMs = createSwitch<number | null>('widgetSnapshotMs', null);

export const widgetPorts: Pick<Ports, 'widgets' | 'liveActivity'> = {
  widgets: {
    async publish(snapshot) {
      widgetSnapshotMs.set(clock.now() - snapshot.generatedAt);
      widgetSnapshot.set(snapshot);
    },
  },
  liveActivity: {
    show: async content => liveActivity.set(content),
    end: async () => liveActivity.set(null),
  },
};
