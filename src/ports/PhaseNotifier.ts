import type { Instant } from '../types/fields';

export type AlertPermission = 'undecided' | 'granted' | 'denied';

export interface PhaseNotifier {
  /** Asks for permission the first time. The same id replaces an earlier alert. */
  schedule(
    id: string,
    fireAt: Instant,
    text: string,
  ): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** Never asks. */
  permission(): Promise<AlertPermission>;
}
