import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestReminderPermission, saveReminder } from '../../actions/reminders/editReminders';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { Toggle } from '../../components/controls/Toggle';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useRunAction } from '../../context/useRunAction';
import { getNextFireMs, type PlannedReminder } from '../../domain/reminderPlan';
import { createTimestamp, getDay, parseClockTime } from '../../domain/time';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import { useWeekdaysText } from './useWeekdaysText';

interface ReminderCardProps {
  planned: PlannedReminder;
  canNotify: boolean;
  nowMs: number;
  onEdit(): void;
}

export function ReminderCard({ planned, canNotify, nowMs, onEdit }: ReminderCardProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatTime, formatDay } = useFormatter();
  const runAction = useRunAction();
  const { reminder, subject, triggers } = planned;
  const weekdaysText = useWeekdaysText(reminder.weekdays);
  const time = formatTime(parseClockTime(reminder.time));
  const status = planned.status === 'active' && !canNotify ? 'blocked' : planned.status;
  const tone = reminder.enabled ? 'strong' : 'quiet';

  // Reminders follow calendar dates, whatever hour the user's day starts at.
  function formatNextDay(): string {
    const getDate = (instantMs: number) => getDay(createTimestamp(instantMs, clock), 0);
    const nextDate = getDate(
      Math.min(...triggers.map(trigger => getNextFireMs(trigger, nowMs, clock))),
    );
    const relativeNames = [t('format.inlineToday'), t('reminders.tomorrow')];
    return relativeNames[nextDate - getDate(nowMs)] ?? formatDay(nextDate, 'weekdayDayMonth');
  }

  function setEnabled(enabled: boolean): void {
    runAction(async context => {
      await saveReminder(context, { ...reminder, enabled });
      if (enabled) {
        await requestReminderPermission(context);
      }
    });
  }

  return (
    <Card glowColor={status === 'active' ? subject.color : undefined} style={styles.card}>
      <Touchable label={null} onPress={onEdit} style={styles.summary}>
        <AppText variant="value" tone={tone}>
          {time}
        </AppText>
        <View style={styles.nameRow}>
          <ColorDot color={subject.color} />
          <AppText variant="bodyBold" tone={tone} style={styles.name}>
            {subject.name}
          </AppText>
          {reminder.groupId !== null && <Icon name="group" size={15} tone="quiet" />}
        </View>
        <AppText variant="caption" tone={status === 'overLimit' ? 'danger' : 'quiet'}>
          {joinCaption(
            weekdaysText,
            status === 'active'
              ? t('reminders.next', { day: formatNextDay() })
              : t(`reminders.status.${status}`),
          )}
        </AppText>
      </Touchable>
      <Toggle
        label={t('reminders.switchLabel', { name: subject.name, time })}
        isOn={reminder.enabled}
        onChange={setEnabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 0 },
  summary: { flex: 1, gap: 2, paddingVertical: SPACE.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
});
