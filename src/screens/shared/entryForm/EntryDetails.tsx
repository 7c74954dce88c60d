import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipContent, ChipGroup, IconChip } from '../../../components/controls/Chip';
import { DateChip, TimeChip } from '../../../components/controls/DateTimeChips';
import { TextField } from '../../../components/controls/TextField';
import { ErrorText } from '../../../components/ErrorText';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { getEntryDay, moveEntryToDay, moveEntryToMinute } from '../../../domain/entryTime';
import { getMinuteOfDay } from '../../../domain/time';
import type { DayNumber } from '../../../types';
import { useTimeContext } from '../useTimeContext';
import type { EntryForm } from './useEntryForm';

/** The date, time and note controls of an entry form. */
export function EntryDetails({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { today, settings } = useCatalog();
  const { formatRelativeDay } = useFormatter();
  const getTimeContext = useTimeContext();
  const [hasStoredNote] = useState(form.note !== '');
  const [isNoteOpen, setIsNoteOpen] = useState(hasStoredNote);
  const time = form.getTime();
  const day = getEntryDay(time, settings.dayStartHour);
  // On a past day the row also has a forward button, so this one gives up its text.
  const PreviousDayChip = day === today ? Chip : IconChip;

  function changeDay(newDay: DayNumber): void {
    form.changeTime(moveEntryToDay(time, newDay, getTimeContext()));
  }

  function changeMinute(minuteOfDay: number): void {
    form.changeTime(moveEntryToMinute(time, minuteOfDay, getTimeContext()));
  }

  function stepToDay(newDay: DayNumber): void {
    changeDay(newDay);
    form.focusActiveInput();
  }

  return (
    <>
      <View>
        <ChipGroup label={t('entry.details')} isScrollable>
          <PreviousDayChip
            icon="chevronLeft"
            label={formatRelativeDay(day - 1, today)}
            onPress={() => stepToDay(day - 1)}
          />
          <DateChip label={t('entry.date')} day={day} maxDay={today} onChange={changeDay}>
            <ChipContent
              icon="calendar"
              label={formatRelativeDay(day, today)}
              isSelected={day !== today}
            />
          </DateChip>
          {day < today && (
            <IconChip
              icon="chevronRight"
              label={formatRelativeDay(day + 1, today)}
              onPress={() => stepToDay(day + 1)}
            />
          )}
          <TimeChip
            label={t('entry.time')}
            minuteOfDay={getMinuteOfDay(time)}
            onChange={changeMinute}
          >
            {time.dateOnly ? <ChipContent icon="clock" label={t('entry.noTime')} /> : null}
          </TimeChip>
          {!isNoteOpen && (
            <Chip
              label={t('entry.note')}
              accessibilityLabel={t('entry.addNote')}
              onPress={() => setIsNoteOpen(true)}
            />
          )}
        </ChipGroup>
        <ErrorText message={form.getError('timestamp')} />
      </View>
      {isNoteOpen && (
        <TextField
          {...form.getFocusProps(null)}
          label={t('entry.note')}
          multiline
          autoFocus={!hasStoredNote}
          value={form.note}
          error={form.getError('note')}
          onChangeText={form.changeNote}
        />
      )}
    </>
  );
}
