import { useMemo } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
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
  const draft = form.getDraft(parameter);
  const { start, end } = draft.selection;
  // A new object with the old range would move the caret back before the character just typed.
  const selection = useMemo(() => ({ start, end }), [start, end]);
  const isActive = form.keypadParameter?.id === parameter.id;
  return (
    <TextInput
      {...inputProps}
      {...form.getFocusProps(parameter.id)}
      autoFocus={isActive}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      cursorColor={palette.action}
      selectionColor={Platform.select({ ios: palette.action })}
      value={draft.text}
      selection={selection}
      onChangeText={newText => form.changeText(parameter, newText)}
      onSelectionChange={event => form.changeSelection(parameter, event.nativeEvent.selection)}
      // Android leaves the system keyboard open when the focus moves here from a note.
      onPressIn={form.keypadParameter ? undefined : Keyboard.dismiss}
      style={[styles.input, { color: palette.textStrong }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, fontVariant: ['tabular-nums'] },
});
