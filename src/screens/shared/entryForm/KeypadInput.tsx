import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../../context/theme';
import type { Parameter } from '../../../types';
import type { EntryForm } from './useEntryForm';

interface KeypadInputProps extends TextInputProps {
  form: EntryForm;
  parameter: Parameter;
}

/** A real text field, so paste and hardware keyboards work, that never opens the system keyboard. */
export function KeypadInput({ form, parameter, style, ...inputProps }: KeypadInputProps) {
  const palette = usePalette();
  const { text, selection } = form.getDraft(parameter);
  const isActive = form.keypadParameter?.id === parameter.id;
  return (
    <TextInput
      {...inputProps}
      ref={isActive ? form.keypadInputRef : null}
      autoFocus={isActive}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      cursorColor={palette.action}
      value={text}
      selection={selection}
      onChangeText={newText => form.changeText(parameter, newText)}
      onSelectionChange={event => form.changeSelection(parameter, event.nativeEvent.selection)}
      // Android leaves the system keyboard open when the focus moves here from a note.
      onPressIn={form.keypadParameter ? undefined : Keyboard.dismiss}
      onFocus={() => form.activateField(parameter.id)}
      style={[styles.input, { color: palette.textStrong }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, fontVariant: ['tabular-nums'] },
});
