import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useGoBack } from '../../context/useGoBack';
import { useLiveQuery } from '../../context/useLiveQuery';
import { listEntries } from '../../db/entries';
import { parseValueText } from '../../domain/valueText';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { SqlExecutor } from '../../services/sql';
import type { IsoDate, Parameter } from '../../types';
import { EntryFormSheet } from '../shared/entryForm/EntryFormSheet';
import { useEntryForm } from '../shared/entryForm/useEntryForm';
import { LogGroupButton } from '../shared/LogGroupButton';
import { useLogEntry } from '../shared/useQuickLog';
import { ValueField } from './ValueField';

/** "Last 72.9 kg · yesterday", or `null` for a parameter without entries. */
function useLastEntryCaption(parameter: Parameter): string | null {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const { formatEntryValue, formatDaysAgo } = useFormatter();
  const { data: [lastEntry] = [] } = useLiveQuery(
    useCallback((db: SqlExecutor) => listEntries(db, parameter.id, { limit: 1 }), [parameter.id]),
  );
  if (!lastEntry) {
    return null;
  }
  const value = joinValue(formatEntryValue(parameter, lastEntry));
  return joinCaption(
    parameter.type === 'text' ? t('entry.lastEntry') : t('entry.lastValue', { value }),
    formatDaysAgo(lastEntry.day, today),
  );
}

interface NewEntrySheetProps {
  parameter: Parameter;
  date?: IsoDate;
}

export function NewEntrySheet({ parameter, date }: NewEntrySheetProps) {
  const { marks } = useFormatter();
  const navigation = useNavigation();
  const group = useCatalog().groups.find(({ id }) => id === parameter.groupId);
  const goBack = useGoBack();
  const logEntry = useLogEntry();
  const subtitle = useLastEntryCaption(parameter);
  const form = useEntryForm({ parameters: [parameter], date });

  function saveEntry(): void {
    form.submit(async context => {
      const value = parseValueText(parameter, form.getDraft(parameter).text, marks);
      await logEntry(context, parameter, { value, note: form.note, time: form.getTime() });
      goBack();
    });
  }

  function switchToGroupSheet(): void {
    navigation.dispatch(StackActions.replace('GroupEntry', { groupId: parameter.groupId, date }));
  }

  // The group sheet starts blank, so it is offered only until there is input to lose.
  const isBlank = !form.isValueChanged(parameter) && !form.isNoteChanged && !form.pickedTime;

  return (
    <EntryFormSheet
      form={form}
      title={parameter.name}
      subtitle={subtitle}
      dotColor={parameter.color}
      actions={group && isBlank && <LogGroupButton group={group} onPress={switchToGroupSheet} />}
      onSave={saveEntry}
      onClose={goBack}
    >
      <ValueField form={form} parameter={parameter} onSubmit={saveEntry} />
    </EntryFormSheet>
  );
}
