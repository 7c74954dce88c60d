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
import { createObservableState } from '../observableState';

const STORAGE_KEY = 'daynotch.dev.notificationPermission';

interface ReminderStandInState {
  permission: NotificationPermissionState;
  pending: PendingTrigger[];
  shown: PendingTrigger[];
  areSettingsOpen: boolean;
}

/** A `ReminderScheduler` that records its schedule in memory. Its permission prompt always allows. */
export function createReminderStandIn(clock: Clock, storage?: StandInStorage) {
  const { emitTap, subscribeToTaps } = createTapRelay();
  let answerHandler: AnswerHandler | null = null;
  const { getState, setState, subscribe } = createObservableState<ReminderStandInState>({
    permission: 'undetermined',
    pending: [],
    shown: [],
    areSettingsOpen: false,
  });

  const initialLoad = Promise.resolve(storage?.getItem(STORAGE_KEY)).then(json =>
    setState(JSON.parse(json ?? '{}')),
  );

  async function setPermission(permission: NotificationPermissionState): Promise<void> {
    await initialLoad;
    setState({ permission, areSettingsOpen: false });
    await storage?.setItem(STORAGE_KEY, JSON.stringify({ permission }));
  }

  function dismissNotification({ trigger }: PendingTrigger): void {
    setState({ shown: getState().shown.filter(shown => shown.trigger.id !== trigger.id) });
  }

  function showNotification(notification: PendingTrigger): void {
    dismissNotification(notification);
    setState({ shown: [...getState().shown, notification] });
  }

  const timerSchedule = createTimerSchedule(clock, {
    onDue: showNotification,
    onChange: pending => setState({ pending }),
  });

  const scheduler: ReminderScheduler = {
    ...timerSchedule,
    subscribeToTaps,
    async cancelAll() {
      await timerSchedule.cancelExcept([]);
      setState({ shown: [] });
    },
    permissionState: () => initialLoad.then(() => getState().permission),
    requestPermission: () => setPermission('granted'),
    openSettings: async () => setState({ areSettingsOpen: true }),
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
    getState,
    subscribe,
  };
}
