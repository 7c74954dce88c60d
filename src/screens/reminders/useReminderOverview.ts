import { useCallback } from 'react';
import { loadReminderPlan } from '../../actions/reminders/syncReminders';
import { useServices } from '../../context/services';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { PlannedReminder } from '../../domain/reminderPlan';
import type { NotificationPermissionState } from '../../services/reminders';
import type { SqlExecutor } from '../../services/sql';

export interface ReminderOverview {
  plan: PlannedReminder[];
  permission: NotificationPermissionState | 'unavailable';
  isExact: boolean;
}

/** A return from the system settings is a revision, so the permissions are read again too. */
export function useReminderOverview() {
  const scheduler = useServices().reminders;
  return useLiveQuery(
    useCallback(
      async (db: SqlExecutor): Promise<ReminderOverview> => ({
        plan: await loadReminderPlan(db),
        permission: (await scheduler?.permissionState()) ?? 'unavailable',
        isExact: (await scheduler?.exactAlarms?.isAllowed()) ?? true,
      }),
      [scheduler],
    ),
  );
}
