import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createThemedStyles, usePalette } from '../../context/theme';
import { RADIUS, SPACE } from '../../theme';
import { Icon } from '../icons/Icon';
import { Field, type FieldProps } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function ThemedInput({ style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={palette.textQuiet}
      cursorColor={palette.action}
      keyboardAppearance={palette.colorScheme}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: FieldProps & Omit<InputProps, 'style'>) {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <ThemedInput aria-label={label} {...inputProps} style={error ? styles.invalid : null} />
    </Field>
  );
}

export function SearchField({
  label,
  ...inputProps
}: { label: string } & Omit<InputProps, 'style'>) {
  const styles = useStyles();
  return (
    <View>
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} tone="quiet" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  // Mobile Safari zooms the page when a focused input's font is smaller than 16.
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.control,
    color: palette.textStrong,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
  searchInput: { paddingLeft: 40, backgroundColor: palette.card },
  searchIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
