import type { ReminderTarget, ReminderTrigger } from '../domain/reminderPlan';

export type NotificationPermissionState = 'granted' | 'denied' | 'undetermined';

/** Never holds a logged value: the system keeps notifications where the app cannot erase them. */
export interface ReminderContent {
  title: string;
  body: string;
  target: ReminderTarget;
  hasAnswerButtons: boolean;
}

export interface ScheduledReminder {
  content: ReminderContent;
  triggers: readonly ReminderTrigger[];
}

/** `value` is 1 for Yes and 0 for No. */
export type AnswerHandler = (parameterId: string, value: number) => Promise<void>;
export type TapListener = (target: ReminderTarget) => void;

export interface ReminderScheduler {
  /** Overwrites triggers that have the same ids, and resolves to the ids. */
  schedule(reminder: ScheduledReminder): Promise<string[]>;
  /** Cancels the other pending triggers. A rebuild uses it, because `cancelAll` races on Android. */
  cancelExcept(triggerIds: readonly string[]): Promise<void>;
  /** Cancels pending triggers and removes shown notifications. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<NotificationPermissionState>;
  requestPermission(): Promise<void>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?(): Promise<void>;
  /** `listener` first receives a tap that arrived without one. Returns the unsubscribe function. */
  subscribeToTaps(listener: TapListener): () => void;
  /** Absent where notifications have no buttons. `handler` may run while no UI is mounted. */
  setAnswerHandler?(handler: AnswerHandler): void;
  /** Android's separate permission, without which a reminder may be late. */
  exactAlarms?: { isAllowed(): Promise<boolean>; openSettings(): Promise<void> };
  firesOnlyWhileOpen?: boolean;
}
