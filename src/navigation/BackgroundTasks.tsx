import { useClockInvalidation } from '../context/useClockInvalidation';
import { useProStatusRefresh } from '../context/useProStatusRefresh';
import { useReminderSync } from '../context/useReminderSync';
import { useSystemThemeSync } from '../context/useSystemThemeSync';
import { useWidgetSync } from '../context/useWidgetSync';
import { useReminderTaps } from './useReminderTaps';

/** Hosts the app-wide subscriptions in a leaf, so that their updates render no screen. */
export function BackgroundTasks() {
  useClockInvalidation();
  useProStatusRefresh();
  useReminderSync();
  useReminderTaps();
  useSystemThemeSync();
  useWidgetSync();
  return null;
}
