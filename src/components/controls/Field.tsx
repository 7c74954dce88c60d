import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';

export interface FieldProps {
  label: string;
  hint?: string | null;
  /** Replaces `hint`. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="captionBold" tone="normal">
        {label}
      </AppText>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="quiet">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
