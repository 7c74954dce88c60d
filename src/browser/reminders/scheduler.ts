import type { Clock } from '../../services/device';
import type { ReminderScheduler } from '../../services/reminders';
import { createTapRelay } from '../../services/tapRelay';
import { createTimerSchedule, type PendingTrigger } from './timerSchedule';

// Mobile browsers show notifications only through a service worker.
async function showNotification({ trigger, content }: PendingTrigger): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  // A notification that replaces one with the same tag would appear without an alert.
  await closeNotifications({ tag: trigger.id });
  await registration.showNotification(content.title, {
    body: content.body,
    icon: '/icon-192.png',
    tag: trigger.id,
    data: content.target,
  });
}

async function closeNotifications(filter?: GetNotificationOptions): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  const notifications = await registration?.getNotifications(filter);
  notifications?.forEach(notification => notification.close());
}

/** Returns `undefined` in a browser without notifications, such as a Safari tab on an iPhone. */
export function createBrowserScheduler(clock: Clock): ReminderScheduler | undefined {
  if (!('Notification' in window && 'serviceWorker' in navigator)) {
    return undefined;
  }
  const { emitTap, subscribeToTaps } = createTapRelay();
  const timerSchedule = createTimerSchedule(clock, {
    onDue: due =>
      showNotification(due).catch(error => console.warn('Cannot show a notification', error)),
  });

  // web/public/notificationClick.js posts this message.
  navigator.serviceWorker.addEventListener('message', ({ data }) => {
    if (data.type === 'reminderTap') {
      emitTap(data.target);
    }
  });

  return {
    ...timerSchedule,
    firesOnlyWhileOpen: true,
    subscribeToTaps,
    async cancelAll() {
      await timerSchedule.cancelExcept([]);
      await closeNotifications();
    },
    permissionState: async () =>
      Notification.permission === 'default' ? 'undetermined' : Notification.permission,
    async requestPermission() {
      await Notification.requestPermission();
    },
  };
}
