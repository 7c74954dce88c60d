import { useClockInvalidation } from '../context/useClockInvalidation';

/** Hosts the app-wide subscriptions in a leaf, so that their updates render no screen. */
export function BackgroundTasks() {
  useClockInvalidation();
  return null;
}
