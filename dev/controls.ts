import { moveClock } from './standIns/clock';
import { incomingLinks } from './standIns/links';
import { findSwitch } from './switches';

/** What the panel can do, as `furrow` in the console and in browser tests. */
export const controls = {
  get: (name: string): unknown => findSwitch(name).get(),
  set: (name: string, value: unknown): void => findSwitch(name).set(value),
  moveClock,
  openLink: (url: string): void => incomingLinks.emit(url),
};
