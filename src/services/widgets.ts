import type { WidgetSnapshot } from '../types';

/** Concurrent calls of `publish` and `clear` take effect in call order. */
export interface WidgetHost {
  /** Selects the instructions for placing a widget. */
  platform: 'android' | 'ios';
  /** Replaces the snapshot atomically and redraws the widgets. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Deletes the snapshot and redraws the widgets. */
  clear(): Promise<void>;
  /** Asks the launcher to place a widget for `configId`. Absent where the launcher cannot. */
  requestPin?(configId: string): Promise<void>;
}
