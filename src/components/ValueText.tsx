import type { FormattedValue } from '../i18n/valueFormat';
import { AppText, type TextVariant } from './AppText';
import { Platform, StyleSheet } from 'react-native';

interface ValueTextProps {
  value: FormattedValue;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** A value with its unit in small, quiet text. */
export function ValueText({ value, variant = 'subheading', numberOfLines }: ValueTextProps) {
  // The space belongs to the value, so that it grows with it.
  const valueText = value.unit ? `${value.text} ` : value.text;
  return (
    <AppText variant={variant} numberOfLines={numberOfLines}>
      {valueText}
      {value.unit ? (
        <AppText variant={variant} tone="quiet" style={styles.unit}>
          {value.unit}
        </AppText>
      ) : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: {
    fontSize: 13,
    fontWeight: '400',
    letterSpacing: 0,
    // In a browser the value's line height around a smaller font makes the line taller. Phones keep
    // it, because on Android a nested line height replaces the outer one and clips the digits.
    ...Platform.select({ web: { lineHeight: 15 } }),
  },
});
