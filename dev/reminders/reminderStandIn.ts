import {
  createTimerSchedule,
  type PendingTrigger,
} from '../../src/browser/reminders/timerSchedule';
import type { Clock } from '../../src/services/device';
import type {
  AnswerHandler,
  NotificationPermissionState,
  ReminderScheduler,
} from '../../src/services/reminders';
import { createTapRelay } from '../../src/services/tapRelay';
import type { StandInStorage } from '../billingStandIn';

const STORAGE_KEY = 'daynotch.dev.notificationPermission';

interface ReminderStandInState {
  permission: NotificationPermissionState;
  pending: PendingTrigger[];
  shown: PendingTrigger[];
  areSettingsOpen: boolean;
}

/** A `ReminderScheduler` that records its schedule in memory. Its permission prompt always allows. */
export function createReminderStandIn(clock: Clock, storage?: StandInStorage) {
  const listeners = new Set<() => void>();
  const { emitTap, subscribeToTaps } = createTapRelay();
  let answerHandler: AnswerHandler | null = null;
  let state: ReminderStandInState = {
    permission: 'undetermined',
    pending: [],
    shown: [],
    areSettingsOpen: false,
  };

  function updateState(changes: Partial<ReminderStandInState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  const initialLoad = Promise.resolve(storage?.getItem(STORAGE_KEY)).then(json =>
    updateState(JSON.parse(json ?? '{}')),
  );

  async function setPermission(permission: NotificationPermissionState): Promise<void> {
    await initialLoad;
    updateState({ permission, areSettingsOpen: false });
    await storage?.setItem(STORAGE_KEY, JSON.stringify({ permission }));
  }

  function dismissNotification({ trigger }: PendingTrigger): void {
    updateState({ shown: state.shown.filter(shown => shown.trigger.id !== trigger.id) });
  }

  function showNotification(notification: PendingTrigger): void {
    dismissNotification(notification);
    updateState({ shown: [...state.shown, notification] });
  }

  const timerSchedule = createTimerSchedule(clock, {
    onDue: showNotification,
    onChange: pending => updateState({ pending }),
  });

  const scheduler: ReminderScheduler = {
    ...timerSchedule,
    subscribeToTaps,
    async cancelAll() {
      await timerSchedule.cancelExcept([]);
      updateState({ shown: [] });
    },
    permissionState: () => initialLoad.then(() => state.permission),
    requestPermission: () => setPermission('granted'),
    openSettings: async () => updateState({ areSettingsOpen: true }),
    setAnswerHandler(handler) {
      answerHandler = handler;
    },
  };

  return {
    scheduler,
    setPermission,
    emitTap,
    emitAnswer: async (parameterId: string, value: number) => answerHandler?.(parameterId, value),
    showNotification,
    dismissNotification,
    getState: () => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
