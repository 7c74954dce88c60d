import { View } from 'react-native';
import { createThemedStyles, usePalette } from '../context/theme';
import { RADIUS } from '../theme';

interface ProgressBarProps {
  label: string;
  /** The bar is clamped to the range 0 to 1. */
  ratio: number;
  color?: string;
}

export function ProgressBar({ label, ratio, color }: ProgressBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? palette.action }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hairline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
