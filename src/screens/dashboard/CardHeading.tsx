import { StyleSheet, View } from 'react-native';
import { AppText, type TextVariant } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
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

interface CardHeadingProps {
  parameter: Parameter;
  value: FormattedValue;
  /** Truncates the name and the value to one line each. */
  isCompact?: boolean;
}

/** A card's name and value. It leaves the top right corner free for a button. */
export function CardHeading({ parameter, value, isCompact }: CardHeadingProps) {
  return (
    <>
      <View style={styles.nameRow}>
        <ColorDot color={parameter.color} />
        <AppText
          variant="overline"
          tone="normal"
          numberOfLines={isCompact ? 1 : 3}
          style={styles.name}
        >
          {parameter.name}
        </AppText>
      </View>
      <View style={styles.value}>
        <ValueText
          value={value}
          variant={selectValueVariant(value)}
          numberOfLines={isCompact ? 1 : 3}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22, marginRight: 26 },
  name: { flex: 1, letterSpacing: 0.7 },
  value: { justifyContent: 'center', minHeight: TEXT_STYLES.value.lineHeight, marginTop: SPACE.xs },
});
