import { useClockInvalidation } from '../context/useClockInvalidation';
import { useProStatusRefresh } from '../context/useProStatusRefresh';
import { useSystemThemeSync } from '../context/useSystemThemeSync';
import { useWidgetSync } from '../context/useWidgetSync';

/** Hosts the app-wide subscriptions in a leaf, so that their updates render no screen. */
export function BackgroundTasks() {
  useClockInvalidation();
  useProStatusRefresh();
  useSystemThemeSync();
  useWidgetSync();
  return null;
}
