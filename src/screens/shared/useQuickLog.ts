import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext, Undo } from '../../actions/actionContext';
import { addEntries, type NewEntry } from '../../actions/entries';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import { isSummedNumber } from '../../domain/aggregation';
import { type EntryTime, getDefaultEntryTime, getEntryDay } from '../../domain/entryTime';
import type { QuickValue } from '../../domain/quickValues';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { DayNumber, EntryValue, Parameter } from '../../types';
import { useTimeContext } from './useTimeContext';

type EntryInput = Omit<NewEntry, 'parameterId'> & { time: EntryTime };

/** Confirms committed entries with a haptic and a toast, which names any day other than today. */
export function useLogConfirmation() {
  const { haptics } = useServices();
  const { formatRelativeDay } = useFormatter();
  const showToast = useShowToast();
  const { today, settings } = useCatalog();
  return useCallback(
    (message: string, time: EntryTime, undo: Undo) => {
      const day = getEntryDay(time, settings.dayStartHour);
      const dayText = day !== today && formatRelativeDay(day, today);
      haptics?.trigger('success');
      showToast({ message: joinCaption(message, dayText), undo });
    },
    [formatRelativeDay, haptics, settings.dayStartHour, showToast, today],
  );
}

/** Adds one entry and confirms it with its stored value. */
export function useLogEntry() {
  const { t } = useTranslation();
  const { formatEntryValue } = useFormatter();
  const confirmLog = useLogConfirmation();
  return useCallback(
    async (context: ActionContext, parameter: Parameter, { time, ...input }: EntryInput) => {
      function formatConfirmation(entry: EntryValue): string {
        const value = joinValue(formatEntryValue(parameter, entry));
        return isSummedNumber(parameter) && Number(entry.numValue) > 0
          ? t('entry.addedToast', { name: parameter.name, value })
          : t('entry.savedToast', { name: parameter.name, value });
      }

      const newEntry = { parameterId: parameter.id, ...input };
      const { entries, undo } = await addEntries(context, [newEntry], time);
      confirmLog(joinCaption(...entries.map(formatConfirmation)), time, undo);
    },
    [confirmLog, formatEntryValue, t],
  );
}

export type QuickLog = (parameter: Parameter, value: QuickValue, day?: DayNumber) => void;

/** For one-tap controls: every call adds an entry on `day`, which defaults to today. */
export function useQuickLog(): QuickLog {
  const runAction = useRunAction();
  const logEntry = useLogEntry();
  const getTimeContext = useTimeContext();
  return useCallback(
    (parameter, value, day) => {
      const time = getDefaultEntryTime(day ?? null, getTimeContext());
      runAction(context => logEntry(context, parameter, { value, time }));
    },
    [getTimeContext, logEntry, runAction],
  );
}
