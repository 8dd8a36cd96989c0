import { Watched } from '../../src/domain/emitter';
import type {
  AlertPermission,
  PhaseNotifier,
} from '../../src/ports/PhaseNotifier';
import { createSwitch } from '../switches';
import { clock } from './clock';

const SHOWN_FOR_MS = 5000;

export const alerts = createSwitch<Exclude<AlertPermission, 'undecided'>>(
  'alerts',
  'granted',
);
export const shownAlert = new Watched<string | null>(null);

const scheduled = new Map<string, { fireAt: number; text: string }>();
let timeout: ReturnType<typeof setTimeout> | undefined;

function fireWhatIsDue(): void {
  clearTimeout(timeout);
  for (const [id, { fireAt, text }] of scheduled) {
    if (fireAt > clock.now()) {
      timeout = setTimeout(fireWhatIsDue, fireAt - clock.now());
    } else {
      scheduled.delete(id);
      shownAlert.set(alerts.get() === 'granted' ? text : null);
      setTimeout(() => shownAlert.set(null), SHOWN_FOR_MS);
    }
  }
}

clock.onJump(fireWhatIsDue);
// On a phone, permission changes while the app is away, so it is checked on coming back.
alerts.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));

export const notifier: PhaseNotifier = {
  async schedule(id, fireAt, text) {
    if (alerts.get() === 'denied') {
      return 'denied';
    }
    scheduled.set(id, { fireAt, text });
    fireWhatIsDue();
    return 'scheduled';
  },
  async cancel(id) {
    scheduled.delete(id);
  },
  permission: async () => alerts.get(),
};
