import type { Subscribe } from '../types/subscription';

export interface Links {
  /** Opens a web link outside the app. */
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The furrow:// link that launched the app, from a widget or an alert. */
  initial(): Promise<string | null>;
  onIncoming: Subscribe<string>;
}
