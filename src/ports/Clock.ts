import type { Instant } from '../types/fields';
import type { Subscribe } from '../types/subscription';

export interface TimeZone {
  /** Minutes east of UTC at that instant, in the device's current zone. */
  utcOffsetMin(at: Instant): number;
}

export interface Clock extends TimeZone {
  now(): Instant;
  /** Fires when the time is set or the zone changes. */
  onJump: Subscribe;
}
