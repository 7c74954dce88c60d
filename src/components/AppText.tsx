import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../context/theme';
import { type Palette, TEXT_STYLES } from '../theme';

const TONE_COLORS = {
  strong: 'textStrong',
  normal: 'textNormal',
  quiet: 'textQuiet',
  action: 'action',
  onAction: 'onAction',
  gold: 'gold',
  danger: 'danger',
} as const satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONE_COLORS;
export type TextVariant = keyof typeof TEXT_STYLES;

export function useToneColor(tone: Tone): string {
  return usePalette()[TONE_COLORS[tone]];
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'strong',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const color = useToneColor(tone);
  return (
    <Text
      {...textProps}
      style={[styles.base, styles[variant], isCentered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
