import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { applyOpacity, RADIUS, SPACE } from '../../theme';
import type { WidgetColumn, WidgetFill } from '../../types';

const COLUMN_SIZES = { small: { width: 8, height: 32 }, medium: { width: 12, height: 104 } };
const TRACK_OPACITY = 0.16;

export type WidgetSize = keyof typeof COLUMN_SIZES;

/** The centres of the round caps mark `start` and `end`, so a single value is a dot. */
function getFillFrame({ start, end }: WidgetFill, size: WidgetSize) {
  const { width, height } = COLUMN_SIZES[size];
  const travel = height - width;
  return { bottom: start * travel, height: (end - start) * travel + width, width };
}

interface WidgetChartProps {
  columns: readonly WidgetColumn[];
  color: string;
  size: WidgetSize;
}

export function WidgetChart({ columns, color, size }: WidgetChartProps) {
  const trackColor = applyOpacity(color, TRACK_OPACITY);
  return (
    <View style={styles.chart}>
      {columns.map(({ label, fill }, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.track, COLUMN_SIZES[size], { backgroundColor: trackColor }]}>
            {fill && (
              <View style={[styles.fill, getFillFrame(fill, size), { backgroundColor: color }]} />
            )}
          </View>
          {size === 'medium' && (
            <AppText variant="micro" tone="quiet" allowFontScaling={false}>
              {label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', gap: SPACE.xs },
  track: { borderRadius: RADIUS.pill },
  fill: { position: 'absolute', borderRadius: RADIUS.pill },
});
