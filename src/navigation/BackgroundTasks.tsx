import { useClockInvalidation } from '../context/useClockInvalidation';
import { useProStatusRefresh } from '../context/useProStatusRefresh';

/** Hosts the app-wide subscriptions in a leaf, so that their updates render no screen. */
export function BackgroundTasks() {
  useClockInvalidation();
  useProStatusRefresh();
  return null;
}
