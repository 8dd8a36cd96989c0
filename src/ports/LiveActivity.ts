import type { Instant } from '../types/fields';

export interface LiveActivityContent {
  phaseName: string;
  projectName: string | null;
  plannedSec: number;
  /** Null while paused. */
  endsAt: Instant | null;
  /** What a paused timer shows. */
  remainingSec: number;
}

/** The timer on the lock screen and in the Dynamic Island. */
export interface LiveActivity {
  /** Starts it or updates it. Starting rejects unless the app is in front. */
  show(content: LiveActivityContent): Promise<void>;
  end(): Promise<void>;
}
