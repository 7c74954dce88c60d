import { getNextFireMs, type ReminderTrigger } from '../../domain/reminderPlan';
import type { Clock } from '../../services/device';
import type { ReminderContent, ScheduledReminder } from '../../services/reminders';

// Polling also notices system sleep and clock changes, which one long timeout would miss.
const POLL_INTERVAL_MS = 1000;

export interface PendingTrigger {
  trigger: ReminderTrigger;
  content: ReminderContent;
  fireMs: number;
}

interface TimerListeners {
  onDue(due: PendingTrigger): void;
  onChange?(pendingTriggers: PendingTrigger[]): void;
}

/** The scheduling half of a `ReminderScheduler` that lasts only as long as the page. */
export function createTimerSchedule(clock: Clock, { onDue, onChange }: TimerListeners) {
  const pendingById = new Map<string, PendingTrigger>();
  let pollInterval: ReturnType<typeof setInterval> | undefined;

  function applyChange(): void {
    clearInterval(pollInterval);
    pollInterval =
      pendingById.size > 0 ? setInterval(fireDueTriggers, POLL_INTERVAL_MS) : undefined;
    onChange?.([...pendingById.values()]);
  }

  function setTrigger(trigger: ReminderTrigger, content: ReminderContent): void {
    const fireMs = getNextFireMs(trigger, clock.getNowMs(), clock);
    pendingById.set(trigger.id, { trigger, content, fireMs });
    applyChange();
  }

  function fireDueTriggers(): void {
    for (const pending of [...pendingById.values()]) {
      if (pending.fireMs <= clock.getNowMs()) {
        setTrigger(pending.trigger, pending.content);
        onDue(pending);
      }
    }
  }

  return {
    async schedule({ content, triggers }: ScheduledReminder): Promise<string[]> {
      // A hidden tab's timers are throttled, so a trigger can be overdue when it is overwritten.
      fireDueTriggers();
      triggers.forEach(trigger => setTrigger(trigger, content));
      return triggers.map(({ id }) => id);
    },
    async cancelExcept(triggerIds: readonly string[]): Promise<void> {
      const obsoleteIds = [...pendingById.keys()].filter(id => !triggerIds.includes(id));
      obsoleteIds.forEach(id => pendingById.delete(id));
      applyChange();
    },
  };
}
