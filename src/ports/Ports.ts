import type { Subscribe } from '../types/subscription';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { LiveActivity } from './LiveActivity';
import type { PhaseNotifier } from './PhaseNotifier';
import type { SqlDriver } from './SqlDriver';
import type { SyncStore } from './SyncStore';
import type { Widgets } from './Widgets';

/** Everything that an entry point hands to the app. */
export interface Ports {
  openDatabase(): Promise<SqlDriver>;
  storage: KeyValueStore;
  clock: Clock;
  notifier: PhaseNotifier;
  billing: Billing;
  syncStore: SyncStore;
  /** A hint that syncing now is worthwhile: a silent push, or a new account. */
  onSyncHint: Subscribe;
  widgets: Widgets;
  liveActivity: LiveActivity;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
  files: Files;
  DatePicker: DatePicker;
}
