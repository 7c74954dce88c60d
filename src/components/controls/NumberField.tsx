import type { ComponentProps } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';
import { TextField } from './TextField';

/** A text field for `parseNumberField`. The decimal pads have no minus sign and no colon. */
export function NumberField({
  isDuration,
  ...fieldProps
}: ComponentProps<typeof TextField> & { isDuration: boolean }) {
  const keyboardType = Platform.select<KeyboardTypeOptions>({
    ios: 'numbers-and-punctuation',
    android: isDuration ? 'default' : 'numeric',
  });
  return <TextField keyboardType={keyboardType} autoCorrect={false} {...fieldProps} />;
}
