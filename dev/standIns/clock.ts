import { MINUTE_MS } from '../../src/domain/days';
import type { Clock } from '../../src/ports/Clock';
import { createSwitch } from '../switches';

export const clockLeadMs = createSwitch('clockLeadMs', 0);

export const moveClock = (minutes: number): void =>
  clockLeadMs.set(clockLeadMs.get() + Math.round(minutes * MINUTE_MS));

export const clock: Clock = {
  now: () => Date.now() + clockLeadMs.get(),
  utcOffsetMin: at => 0 - new Date(at).getTimezoneOffset(),
  onJump: listener => clockLeadMs.subscribe(() => listener()),
};
