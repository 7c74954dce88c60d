import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../context/theme';
import { RADIUS, SPACE } from '../theme';
import { CornerGlow } from './CornerGlow';

interface CardProps extends ViewProps {
  /** A stored colour that tints the top right corner. */
  glowColor?: string;
}

export function Card({ glowColor, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {glowColor ? <CornerGlow color={glowColor} corner="topRight" opacity={0.2} /> : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
}));
