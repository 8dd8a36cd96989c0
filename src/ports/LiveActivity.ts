import type { Instant } from '../types/fields';

export interface LiveActivityContent {
  phaseName: string;
  projectName: string | null;
  startedAt: Instant;
  /** Null while paused. */
  endsAt: Instant | null;
  remainingSec: number;
}

/** The timer on the lock screen and in the Dynamic Island. */
export interface LiveActivity {
  show(content: LiveActivityContent): Promise<void>;
  end(): Promise<void>;
}
