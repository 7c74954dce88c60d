import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/ErrorText';
import type { Parameter } from '../../types';
import { OptionButtons } from '../shared/entryForm/OptionButtons';
import type { EntryForm } from '../shared/entryForm/useEntryForm';
import { NumberBox } from './NumberBox';

interface ValueFieldProps {
  form: EntryForm;
  parameter: Parameter;
  onSubmit(): void;
}

/** The Entry sheet's control for the type of `parameter`. */
export function ValueField({ form, parameter, onSubmit }: ValueFieldProps) {
  const { t } = useTranslation();
  const { text } = form.getDraft(parameter);
  const changeText = (newText: string) => form.changeText(parameter, newText);

  if (parameter.type === 'number') {
    return <NumberBox form={form} parameter={parameter} onSubmit={onSubmit} />;
  }
  if (parameter.type === 'text') {
    return (
      <TextField
        {...form.getFocusProps(parameter.id)}
        label={t('entry.value')}
        placeholder={t('entry.textPlaceholder')}
        multiline
        autoFocus
        value={text}
        error={form.getError('value')}
        onChangeText={changeText}
      />
    );
  }
  return (
    <>
      <OptionButtons
        parameter={parameter}
        text={text}
        buttonStyle={styles.option}
        onSelect={changeText}
      />
      <ErrorText message={form.getError('value')} />
    </>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 56 } });
