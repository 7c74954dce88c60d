import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { Clock } from '../../services/device';
import type { AnswerHandler } from '../../services/reminders';
import { createTapRelay } from '../../services/tapRelay';
import {
  ANSWERS,
  buildNotification,
  createTrigger,
  type NotificationPayload,
  OPEN_ACTION_ID,
  parsePayload,
} from './notifications';

/** A cold start reports one tap twice: as an event and as the initial notification. */
const DUPLICATE_TAP_WINDOW_MS = 10_000;

/** Must run once, while the entry module loads: iOS releases held events when notifee is imported. */
export function listenToNotificationEvents(clock: Clock) {
  const { emitTap, subscribeToTaps } = createTapRelay();
  const lastTapMsByTriggerId = new Map<string, number>();
  let answerHandler: AnswerHandler | null = null;

  function handleTap({ content, trigger }: NotificationPayload): void {
    const nowMs = clock.getNowMs();
    const elapsedMs = Math.abs(nowMs - (lastTapMsByTriggerId.get(trigger.id) ?? 0));
    if (elapsedMs > DUPLICATE_TAP_WINDOW_MS) {
      lastTapMsByTriggerId.set(trigger.id, nowMs);
      emitTap(content.target);
    }
  }

  async function handleAnswer({ content, trigger }: NotificationPayload, actionId?: string) {
    const answer = ANSWERS.find(({ id }) => id === actionId);
    const { parameterId } = content.target;
    if (!answer || !parameterId) {
      return;
    }
    try {
      await answerHandler?.(parameterId, answer.value);
    } catch (error) {
      console.warn(`Cannot log the answer for parameter ${parameterId}`, error);
      const body = i18n.t('reminders.notification.answerFailed');
      // On iOS a notification with the trigger's own id would replace the pending trigger.
      await notifee.displayNotification({
        ...buildNotification({ content: { ...content, body, hasAnswerButtons: false }, trigger }),
        id: `${trigger.id}/failed`,
      });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const payload = parsePayload(detail.notification);
    if (!payload) {
      return;
    }
    if (type === EventType.PRESS) {
      handleTap(payload);
    } else if (type === EventType.ACTION_PRESS) {
      await handleAnswer(payload, detail.pressAction?.id);
    } else if (type === EventType.DELIVERED && Platform.OS === 'android') {
      await realignTrigger(payload, detail.notification?.id);
    }
  }

  /** Android repeats after a fixed 24 or 168 hours, which drifts across clock and zone changes. */
  async function realignTrigger(payload: NotificationPayload, deliveredId?: string): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    if (pendingIds.some(id => id === deliveredId)) {
      await createTrigger(payload, clock);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    // Android also returns an earlier button press, or a stale launch intent without a pressAction.
    if (detail?.pressAction?.id === OPEN_ACTION_ID) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  const logFailure = (error: unknown) => console.warn('Cannot handle a notification event', error);
  notifee.onForegroundEvent(event => handleEvent(event).catch(logFailure));
  notifee.onBackgroundEvent(event => handleEvent(event).catch(logFailure));
  handleInitialNotification().catch(logFailure);

  return {
    subscribeToTaps,
    setAnswerHandler(handler: AnswerHandler): void {
      answerHandler = handler;
    },
  };
}
