import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { PendingTrigger } from '../../src/browser/reminders/timerSchedule';
import { Button } from '../../src/components/controls/Button';
import { IconBadge } from '../../src/components/icons/IconBadge';
import { ListRow } from '../../src/components/ListRow';
import { useMotion } from '../../src/context/motion';
import { PaletteProvider } from '../../src/context/theme';
import { DARK_PALETTE, RADIUS, SPACE } from '../../src/theme';
import type { DevTools } from '../devTools';

const DROP_DISTANCE = 120;

function DropInCard({ row, children }: { row: ReactNode; children: ReactNode }) {
  const motion = useMotion();
  const [translateY] = useState(() => new Animated.Value(-DROP_DISTANCE));
  useEffect(
    () => Animated.timing(translateY, { ...motion, toValue: 0 }).start(),
    [motion, translateY],
  );
  return (
    <Animated.View style={[styles.card, { transform: [{ translateY }] }]}>
      {row}
      <View style={styles.buttons}>{children}</View>
    </Animated.View>
  );
}

interface NotificationCardProps {
  standIn: DevTools['reminders'];
  notification: PendingTrigger;
}

function NotificationCard({ standIn, notification }: NotificationCardProps) {
  const { title, body, target, hasAnswerButtons } = notification.content;
  const dismissCard = () => standIn.dismissNotification(notification);

  function tapCard(): void {
    dismissCard();
    standIn.emitTap(target);
  }

  function answerCard(value: number): void {
    dismissCard();
    standIn.emitAnswer(target.parameterId ?? '', value);
  }

  const row = (
    <ListRow
      title={title}
      subtitle={body}
      accessibilityLabel={`Notification: ${title}`}
      leading={<IconBadge name="bell" />}
      onPress={tapCard}
    />
  );
  return (
    <DropInCard row={row}>
      {hasAnswerButtons && <Button label="Yes" variant="text" onPress={() => answerCard(1)} />}
      {hasAnswerButtons && <Button label="No" variant="text" onPress={() => answerCard(0)} />}
      <Button label="Dismiss" variant="text" onPress={dismissCard} />
    </DropInCard>
  );
}

/** What the phone's system would draw over the app: notifications and its settings page. */
export function NotificationOverlay({ devTools }: { devTools: DevTools }) {
  const { reminders, setNotificationPermission } = devTools;
  const { shown, areSettingsOpen } = useSyncExternalStore(reminders.subscribe, reminders.getState);
  if (shown.length === 0 && !areSettingsOpen) {
    return null;
  }
  const settingsRow = (
    <ListRow
      title="System settings"
      subtitle="Allow notifications from Daynotch?"
      leading={<IconBadge name="sliders" />}
    />
  );
  return (
    <View role="region" aria-label="Notifications" style={styles.overlay}>
      <PaletteProvider preference="dark">
        {areSettingsOpen && (
          <DropInCard row={settingsRow}>
            <Button
              label="Allow"
              variant="text"
              onPress={() => setNotificationPermission('granted')}
            />
            <Button
              label="Keep off"
              variant="text"
              onPress={() => setNotificationPermission('denied')}
            />
          </DropInCard>
        )}
        {shown.map(notification => (
          <NotificationCard
            key={notification.trigger.id}
            standIn={reminders}
            notification={notification}
          />
        ))}
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm, gap: SPACE.sm },
  card: {
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_PALETTE.control,
    boxShadow: `0 8px 24px ${DARK_PALETTE.shadow}`,
  },
  buttons: { flexDirection: 'row', gap: SPACE.lg, marginTop: -SPACE.sm, paddingLeft: 56 },
});
