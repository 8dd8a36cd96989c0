import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type { Ports } from '../src/ports/Ports';
import { notifier } from './alerts';
import { billing } from './billing';
import { clock } from './clock';
import { CloudKitStore } from './CloudKitStore';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { createLinks } from './links';
import { onSignal } from './signals';
import { liveActivity, widgets } from './widgets';

export const createPorts = (): Ports => ({
  openDatabase,
  storage: createAsyncStorage('furrow'),
  clock,
  notifier,
  billing,
  syncStore: new CloudKitStore(),
  onSyncHint: onSignal('cloud'),
  widgets,
  liveActivity,
  haptics,
  clipboard: { copy: async text => Clipboard.setString(text) },
  links: createLinks(),
  files,
  DatePicker,
});
