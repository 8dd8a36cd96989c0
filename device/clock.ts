import type { Clock } from '../src/ports/Clock';
import { onSignal } from './signals';
import NativeFurrowSystem from './specs/NativeFurrowSystem';

export const clock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: at => NativeFurrowSystem.utcOffsetMin(at),
  onJump: onSignal('clock'),
};
