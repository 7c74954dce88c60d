import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  deleteReminder,
  type ReminderDraft,
  requestReminderPermission,
  saveReminder,
} from '../../actions/reminders/editReminders';
import { AppText } from '../../components/AppText';
import { TimeChip } from '../../components/controls/DateTimeChips';
import { RowCard } from '../../components/ListRow';
import { EditorSheet } from '../../components/sheets/EditorSheet';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import { useSubmission } from '../../context/useSubmission';
import { formatClockTime, parseClockTime } from '../../domain/time';
import { RADIUS, SPACE } from '../../theme';
import { TargetRow } from './TargetRow';
import { WeekdayPicker } from './WeekdayPicker';

interface ReminderEditorSheetProps {
  initialDraft: ReminderDraft;
  onClose(): void;
}

export function ReminderEditorSheet({ initialDraft, onClose }: ReminderEditorSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const showToast = useShowToast();
  const runAction = useRunAction();
  const { submit, getError, clearError } = useSubmission();
  const [draft, setDraft] = useState(initialDraft);
  const { id: storedId } = draft;
  const minuteOfDay = parseClockTime(draft.time);

  function changeDraft(changes: Partial<ReminderDraft>): void {
    clearError();
    setDraft(previous => ({ ...previous, ...changes }));
  }

  // As with an alarm clock, saving a reminder switches it on.
  function saveDraft(): void {
    submit(async context => {
      await saveReminder(context, { ...draft, enabled: true });
      context.services.haptics?.trigger('success');
      onClose();
      runAction(requestReminderPermission);
    });
  }

  function removeReminder(reminderId: string): void {
    submit(async context => {
      const undo = await deleteReminder(context, reminderId);
      showToast({ message: t('reminders.deletedToast'), undo });
      onClose();
    });
  }

  return (
    <EditorSheet
      title={t(storedId ? 'reminders.editReminder' : 'reminders.newReminder')}
      error={getError()}
      deleteAction={
        storedId
          ? { label: t('reminders.delete'), onPress: () => removeReminder(storedId) }
          : undefined
      }
      onSave={saveDraft}
      onClose={onClose}
    >
      <TimeChip
        label={t('reminders.time')}
        minuteOfDay={minuteOfDay}
        onChange={minute => changeDraft({ time: formatClockTime(minute) })}
      >
        <View style={styles.timeBox}>
          <AppText variant="display" maxFontSizeMultiplier={1.3}>
            {formatTime(minuteOfDay)}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {t('reminders.timeHint')}
          </AppText>
        </View>
      </TimeChip>
      <RowCard>
        <TargetRow target={draft} onChange={changeDraft} />
      </RowCard>
      <WeekdayPicker
        weekdays={draft.weekdays}
        error={getError('weekdays')}
        onChange={weekdays => changeDraft({ weekdays })}
      />
    </EditorSheet>
  );
}

const useStyles = createThemedStyles(palette => ({
  timeBox: {
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
