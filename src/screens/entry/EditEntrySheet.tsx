import { useTranslation } from 'react-i18next';
import type { Undo } from '../../actions/actionContext';
import { deleteEntry, editEntry } from '../../actions/entries';
import { IconButton } from '../../components/controls/Button';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useShowToast } from '../../context/toast';
import { useGoBack } from '../../context/useGoBack';
import { parseValueText } from '../../domain/valueText';
import type { Entry, Parameter } from '../../types';
import { EntryFormSheet } from '../shared/entryForm/EntryFormSheet';
import { useEntryForm } from '../shared/entryForm/useEntryForm';
import { ValueField } from './ValueField';

/** A removed option stays in the history, so the entry that has it still shows it. */
function includeStoredOption(parameter: Parameter, { textValue }: Entry): Parameter {
  return parameter.options && textValue !== null
    ? { ...parameter, options: [...new Set([...parameter.options, textValue])] }
    : parameter;
}

interface EditEntrySheetProps {
  parameter: Parameter;
  entry: Entry;
}

export function EditEntrySheet({ parameter, entry }: EditEntrySheetProps) {
  const { t } = useTranslation();
  const { marks } = useFormatter();
  const { haptics } = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const form = useEntryForm({ parameters: [parameter], storedEntry: entry });

  function confirmAndClose(message: string, undo: Undo): void {
    haptics?.trigger('success');
    showToast({ message, undo });
    goBack();
  }

  // Only changed fields are sent, so that the stored value is never rounded or checked again.
  function saveChanges(): void {
    const isValueChanged = form.isValueChanged(parameter);
    if (!isValueChanged && !form.isNoteChanged && !form.pickedTime) {
      goBack();
      return;
    }
    form.submit(async context => {
      const { text } = form.getDraft(parameter);
      const { undo } = await editEntry(context, entry.id, {
        value: isValueChanged ? parseValueText(parameter, text, marks) : undefined,
        note: form.isNoteChanged ? form.note : undefined,
        timestamp: form.pickedTime,
      });
      confirmAndClose(t('entry.updatedToast'), undo);
    });
  }

  function removeEntry(): void {
    form.submit(async context =>
      confirmAndClose(t('entry.deletedToast'), await deleteEntry(context, entry.id)),
    );
  }

  return (
    <EntryFormSheet
      form={form}
      title={parameter.name}
      subtitle={t('entry.editing')}
      dotColor={parameter.color}
      actions={
        <IconButton
          icon="trash"
          label={t('entry.delete')}
          tone="danger"
          isPlain
          onPress={removeEntry}
        />
      }
      onSave={saveChanges}
      onClose={goBack}
    >
      <ValueField
        form={form}
        parameter={includeStoredOption(parameter, entry)}
        onSubmit={saveChanges}
      />
    </EntryFormSheet>
  );
}
