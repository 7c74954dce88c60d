import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface DotLabelProps extends ComponentProps<typeof AppText> {
  /** A stored colour; it is adjusted for the theme. */
  color: string;
}

/** Text after a colour dot. The default is a quiet overline. */
export function DotLabel({ color, style, ...textProps }: DotLabelProps) {
  return (
    <View style={styles.row}>
      <ColorDot color={color} />
      <AppText variant="overline" tone="quiet" {...textProps} style={[styles.text, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
