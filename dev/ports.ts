import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import type { Ports } from '../src/ports/Ports';
import { deviceKey } from './device';
import { billing } from './standIns/billing';
import { clock } from './standIns/clock';
import { openDatabase } from './standIns/database';
import { DatePicker } from './standIns/DatePicker';
import { refuseIfFull } from './standIns/disk';
import { files } from './standIns/files';
import { links } from './standIns/links';
import { notifier } from './standIns/notifier';
import { syncPorts } from './sync/standIn';
import { widgetPorts } from './widgets/standIn';

export const storage: AsyncStorage = createAsyncStorage(deviceKey);

export const ports: Ports = {
  openDatabase,
  storage: {
    getItem: key => storage.getItem(key),
    async setItem(key, value) {
      refuseIfFull();
      await storage.setItem(key, value);
    },
  },
  clock,
  notifier,
  billing,
  ...syncPorts,
  ...widgetPorts,
  haptics: { play: () => undefined },
  clipboard: { copy: text => navigator.clipboard.writeText(text) },
  links,
  files,
  DatePicker,
};
