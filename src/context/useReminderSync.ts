import { useCallback, useEffect, useMemo } from 'react';
import { createReminderSync } from '../actions/reminders/syncReminders';
import { subscribeSerially } from '../actions/subscribeSerially';
import { useActionContext } from './services';
import { useOnForeground } from './useOnForeground';

/** Rebuilds the schedule at start-up, after each relevant write and on return to the foreground. */
export function useReminderSync(): void {
  const context = useActionContext();
  const scheduler = context.services.reminders;
  const sync = useMemo(
    () => scheduler && createReminderSync(context, scheduler),
    [context, scheduler],
  );

  // The return to the foreground is also a revision, which then rebuilds an unchanged plan.
  useOnForeground(useCallback(() => sync?.invalidateSchedule(), [sync]));

  useEffect(() => {
    if (!sync) {
      return undefined;
    }
    const unsubscribe = subscribeSerially(context.store, sync.syncSchedule);
    return () => {
      unsubscribe();
      sync.invalidateSchedule();
      // A browser tab that has handed the database to another tab must stop its timers.
      if (scheduler?.firesOnlyWhileOpen) {
        scheduler.cancelExcept([]);
      }
    };
  }, [context, scheduler, sync]);
}
