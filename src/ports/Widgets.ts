import type { WidgetSnapshot } from '../types/widgets';

export interface Widgets {
  /** Saves the snapshot where the widgets read it, and reloads them. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
