import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { getNextFireMs, type ReminderTrigger } from '../../domain/reminderPlan';
import { i18n } from '../../i18n';
import type { Clock } from '../../services/device';
import type { ReminderContent } from '../../services/reminders';
import { LIGHT_PALETTE } from '../../theme';

export const CHANNEL_ID = 'reminders';
/** Android launches the app only for a press action with this id. */
export const OPEN_ACTION_ID = 'default';
export const ANSWERS = [
  { id: 'yes', value: 1 },
  { id: 'no', value: 0 },
] as const;
/** notifee rejects a timestamp that is not in the future by the time it validates it. */
export const MIN_LEAD_TIME_MS = 1000;

const YES_NO_CATEGORY_ID = 'yesNo';

/** Travels in a notification's `data`, so that its events can be handled without the database. */
export interface NotificationPayload {
  content: ReminderContent;
  trigger: ReminderTrigger;
}

export function parsePayload(notification: Notification | undefined): NotificationPayload | null {
  const json = notification?.data?.payload;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

function listAnswerActions(): { id: string; title: string }[] {
  return ANSWERS.map(({ id }) => ({ id, title: i18n.t(`format.${id}`) }));
}

/** On Android, notifee parses a title as HTML. */
function formatTitle(title: string): string {
  return Platform.OS === 'android' ? escapeHtml(title) : title;
}

export function buildNotification(payload: NotificationPayload): Notification {
  const { title, body, hasAnswerButtons } = payload.content;
  const actions = hasAnswerButtons ? listAnswerActions() : [];
  return {
    id: payload.trigger.id,
    title: formatTitle(title),
    body,
    data: { payload: JSON.stringify(payload) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.action,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      pressAction: { id: OPEN_ACTION_ID },
      actions: actions.map(action => ({ title: action.title, pressAction: { id: action.id } })),
    },
    ios: { sound: 'default', ...(hasAnswerButtons && { categoryId: YES_NO_CATEGORY_ID }) },
  };
}

/** Each call does nothing on the other system, and both are idempotent. */
export async function registerChannelAndCategory(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('screens.Reminders'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: YES_NO_CATEGORY_ID, actions: listAnswerActions() },
  ]);
}

export async function canUseExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Creates or overwrites the repeating trigger, starting at its next wall-clock occurrence. */
export async function createTrigger(payload: NotificationPayload, clock: Clock): Promise<void> {
  // Without the permission, notifee accepts an exact trigger and never arms it.
  const alarmType = (await canUseExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const { trigger } = payload;
  await notifee.createTriggerNotification(buildNotification(payload), {
    type: TriggerType.TIMESTAMP,
    timestamp: getNextFireMs(trigger, clock.getNowMs() + MIN_LEAD_TIME_MS, clock),
    repeatFrequency: trigger.weekday === null ? RepeatFrequency.DAILY : RepeatFrequency.WEEKLY,
    alarmManager: { type: alarmType },
  });
}
