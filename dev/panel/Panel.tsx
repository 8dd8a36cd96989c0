import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../src/domain/days';
import { formatMinutes } from '../../src/domain/wording';
import { deviceName } from '../device';
import { account, purchase } from '../standIns/billing';
import { clockLeadMs, moveClock } from '../standIns/clock';
import { disk } from '../standIns/disk';
import { alerts } from '../standIns/notifier';
import { restartWith } from '../startRequest';
import { createSwitch } from '../switches';
import { SyncControls } from '../sync/SyncControls';
import { WidgetPreviews } from '../widgets/WidgetPreviews';
import { aboveTheApp, Choice, Group, useWatched } from './controls';

const size = createSwitch<'phone' | 'tablet'>('size', 'phone');

const SAMPLES = {
  demo: 'Demo',
  small: 'Small',
  usual: 'Usual',
  heavy: 'Heavy',
};
const CLOCK_STEPS = {
  '+1 min': 1,
  '+5 min': 5,
  '+25 min': 25,
  '+1 day': 24 * 60,
  '+31 days': 31 * 24 * 60,
};

export function Panel(): ReactElement {
  const leadMin = Math.round(useWatched(clockLeadMs) / MINUTE_MS);
  return (
    <aside
      {...aboveTheApp}
      className="panel"
      aria-label="Development panel"
      data-size={useWatched(size)}
    >
      <Group title={`Device “${deviceName}”`}>
        <Choice of={size} labels={{ phone: 'Phone', tablet: 'iPad' }} />
        <button onClick={() => restartWith('reset')}>Reset</button>
      </Group>
      <Group title="Load sample data">
        {Object.entries(SAMPLES).map(([name, label]) => (
          <button key={name} onClick={() => restartWith('sample', name)}>
            {label}
          </button>
        ))}
      </Group>
      <Group
        title={leadMin > 0 ? `Clock, ${formatMinutes(leadMin)} ahead` : 'Clock'}
      >
        {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
          <button key={label} onClick={() => moveClock(minutes)}>
            {label}
          </button>
        ))}
        <button onClick={() => clockLeadMs.set(0)}>Real time</button>
      </Group>
      <Group title="Alerts">
        <Choice of={alerts} labels={{ granted: 'Allow', denied: 'Deny' }} />
      </Group>
      <Group title="App Store account">
        <Choice
          of={account}
          labels={{ free: 'Not purchased', premium: 'Purchased' }}
        />
      </Group>
      <Group title="A purchase">
        <Choice
          of={purchase}
          labels={{
            succeeds: 'Succeeds',
            cancelled: 'Is called off',
            pending: 'Is pending',
            unavailable: 'Is unavailable',
          }}
        />
      </Group>
      <Group title="Disk">
        <Choice
          of={disk}
          labels={{
            working: 'Working',
            full: 'Out of space',
            unreadable: 'Unreadable',
          }}
        />
      </Group>
      <SyncControls />
      <WidgetPreviews />
    </aside>
  );
}
