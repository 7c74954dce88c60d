import type { FormattedValue } from '../i18n/valueFormat';
import { AppText, type TextVariant } from './AppText';
import { StyleSheet } from 'react-native';

interface ValueTextProps {
  value: FormattedValue;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** A value with its unit in small, quiet text. */
export function ValueText({ value, variant = 'subheading', numberOfLines }: ValueTextProps) {
  const unitSuffix = value.unit && ` ${value.unit}`;
  return (
    <AppText variant={variant} numberOfLines={numberOfLines}>
      {value.text}
      {unitSuffix ? (
        <AppText variant={variant} tone="quiet" style={styles.unit}>
          {unitSuffix}
        </AppText>
      ) : null}
    </AppText>
  );
}

// The unit keeps the value's line height: on Android a nested one would replace it and clip digits.
const styles = StyleSheet.create({ unit: { fontSize: 13, fontWeight: '400', letterSpacing: 0 } });
