import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/ErrorText';
import type { Parameter } from '../../types';
import { OptionButtons } from '../shared/entryForm/OptionButtons';
import type { EntryForm } from '../shared/entryForm/useEntryForm';
import { GroupNumberField } from './GroupNumberField';

interface GroupFieldProps {
  form: EntryForm;
  parameter: Parameter;
  onSubmit(): void;
}

/** The group sheet's control for the type of `parameter`. Pressing a selected option clears it. */
export function GroupField({ form, parameter, onSubmit }: GroupFieldProps) {
  const { text } = form.getDraft(parameter);
  const error = form.getError(parameter.id);

  if (parameter.type === 'number') {
    return <GroupNumberField form={form} parameter={parameter} onSubmit={onSubmit} />;
  }
  if (parameter.type === 'text') {
    return (
      <TextField
        {...form.getFocusProps(parameter.id)}
        label={parameter.name}
        multiline
        value={text}
        error={error}
        onChangeText={newText => form.changeText(parameter, newText)}
      />
    );
  }
  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{parameter.name}</AppText>
      <OptionButtons
        parameter={parameter}
        text={text}
        onSelect={newText => form.changeText(parameter, newText === text ? '' : newText)}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
