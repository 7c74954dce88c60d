import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../components/AppText';
import { DotLabel } from '../../components/DotLabel';
import { ValueText } from '../../components/ValueText';
import type { FormattedValue } from '../../i18n/valueFormat';
import { SPACE, TEXT_STYLES } from '../../theme';
import type { Parameter } from '../../types';

/** The largest type in which `text` fits one line of a narrow card; longer text wraps. */
function selectValueVariant({ text }: FormattedValue): TextVariant {
  if (text.length <= 7) {
    return 'value';
  }
  return text.length <= 10 ? 'heading' : 'bodyBold';
}

interface CardNameProps {
  parameter: Parameter;
  numberOfLines?: number;
}

/** Leaves the card's top right corner free for a button. */
export function CardName({ parameter, numberOfLines }: CardNameProps) {
  return (
    <View style={styles.nameRow}>
      <DotLabel
        color={parameter.color}
        tone="normal"
        numberOfLines={numberOfLines}
        style={styles.name}
      >
        {parameter.name}
      </DotLabel>
    </View>
  );
}

interface CardValueProps {
  value: FormattedValue;
  numberOfLines: number;
}

export function CardValue({ value, numberOfLines }: CardValueProps) {
  return (
    <View style={styles.value}>
      <ValueText value={value} variant={selectValueVariant(value)} numberOfLines={numberOfLines} />
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: { justifyContent: 'center', minHeight: 22, marginRight: 26 },
  name: { letterSpacing: 0.7 },
  value: { justifyContent: 'center', minHeight: TEXT_STYLES.value.lineHeight, marginTop: SPACE.xs },
});
