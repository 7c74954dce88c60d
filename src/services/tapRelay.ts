import type { ReminderTarget } from '../domain/reminderPlan';
import type { TapListener } from './reminders';

/** Implements `subscribeToTaps`: on a cold start the tap arrives before the navigator exists. */
export function createTapRelay() {
  let listener: TapListener | null = null;
  let pendingTarget: ReminderTarget | null = null;

  function emitTap(target: ReminderTarget): void {
    pendingTarget = listener ? null : target;
    listener?.(target);
  }

  function subscribeToTaps(newListener: TapListener): () => void {
    listener = newListener;
    if (pendingTarget) {
      emitTap(pendingTarget);
    }
    return () => {
      listener = null;
    };
  }

  return { emitTap, subscribeToTaps };
}
