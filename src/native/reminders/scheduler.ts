import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { MS_PER_HOUR } from '../../domain/time';
import type { Clock, FlagStore } from '../../services/device';
import type { ReminderScheduler } from '../../services/reminders';
import { listenToNotificationEvents } from './events';
import {
  canUseExactAlarms,
  CHANNEL_ID,
  createTrigger,
  MIN_LEAD_TIME_MS,
  registerChannelAndCategory,
} from './notifications';

const PERMISSION_REQUESTED_FLAG = 'notificationPermissionRequested';
const MAX_INEXACT_ALARM_DELAY_MS = MS_PER_HOUR;

/**
 * Android triggers that are due and not yet shown; a delivery would have moved their timestamp on.
 * Overwriting one would skip that occurrence.
 */
async function listDueTriggerIds(nowMs: number): Promise<(string | undefined)[]> {
  return (await notifee.getTriggerNotifications())
    .filter(
      ({ trigger }) =>
        trigger.type === TriggerType.TIMESTAMP &&
        trigger.timestamp > nowMs - MAX_INEXACT_ALARM_DELAY_MS &&
        trigger.timestamp < nowMs + 2 * MIN_LEAD_TIME_MS,
    )
    .map(({ notification }) => notification.id);
}

export function createNotifeeScheduler(clock: Clock, flags: FlagStore): ReminderScheduler {
  const isAndroid = Platform.OS === 'android';
  return {
    ...listenToNotificationEvents(clock),

    async schedule({ content, triggers }) {
      await registerChannelAndCategory();
      const dueIds = isAndroid ? await listDueTriggerIds(clock.getNowMs()) : [];
      for (const trigger of triggers.filter(({ id }) => !dueIds.includes(id))) {
        await createTrigger({ content, trigger }, clock);
      }
      return triggers.map(({ id }) => id);
    },

    async cancelExcept(triggerIds) {
      const pendingIds = await notifee.getTriggerNotificationIds();
      const obsoleteIds = pendingIds.filter(id => !triggerIds.includes(id));
      if (obsoleteIds.length > 0) {
        await notifee.cancelTriggerNotifications(obsoleteIds);
      }
    },

    cancelAll: () => notifee.cancelAllNotifications(),

    async permissionState() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
        return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
      }
      // Android reports a permission that was never requested as denied.
      const wasRequested = isAndroid
        ? (await flags.getItem(PERMISSION_REQUESTED_FLAG)) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
      return wasRequested ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      await notifee.requestPermission();
      await flags.setItem(PERMISSION_REQUESTED_FLAG, 'true');
    },

    // notifee's own method does nothing on iOS.
    openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),

    exactAlarms: isAndroid
      ? { isAllowed: canUseExactAlarms, openSettings: () => notifee.openAlarmPermissionSettings() }
      : undefined,
  };
}
