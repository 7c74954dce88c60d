import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import { addEntries, type NewEntry } from '../../actions/entries';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import { type EntryTime, getDefaultEntryTime, getEntryDay } from '../../domain/entryTime';
import { isTotalParameter, type QuickValue } from '../../domain/quickValues';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { DayNumber, EntryValue, Parameter } from '../../types';
import { useTimeContext } from './useTimeContext';

type EntryInput = Omit<NewEntry, 'parameterId'> & { time: EntryTime };

/** Adds one entry and, after the commit, confirms it with a haptic and a toast that offers Undo. */
export function useLogEntry() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { today, settings } = useCatalog();
  const { dayStartHour } = settings;

  return useCallback(
    async (context: ActionContext, parameter: Parameter, { time, ...input }: EntryInput) => {
      function formatConfirmation(entry: EntryValue): string {
        const value = joinValue(formatter.formatEntryValue(parameter, entry));
        return isTotalParameter(parameter) && Number(entry.numValue) > 0
          ? t('entry.addedToast', { name: parameter.name, value: `+${value}` })
          : t('entry.savedToast', { name: parameter.name, value });
      }

      const newEntry = { parameterId: parameter.id, ...input };
      const { entries, undo } = await addEntries(context, [newEntry], time);
      const day = getEntryDay(time, dayStartHour);
      const dayText = day !== today && formatter.formatRelativeDay(day, today);
      context.services.haptics?.trigger('success');
      showToast({ message: joinCaption(...entries.map(formatConfirmation), dayText), undo });
    },
    [dayStartHour, formatter, showToast, t, today],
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
