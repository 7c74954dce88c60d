import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { getReadableColor, SPACE } from '../../theme';
import { AppText } from '../AppText';
import type { LegendItem } from './builders/descriptions';

function LegendSymbol({ symbol, color, opacity }: LegendItem) {
  const palette = usePalette();
  const borderColor = color ? getReadableColor(color, palette) : palette.textNormal;
  const mark = <View style={[styles[symbol], { borderColor, opacity }]} />;
  return symbol === 'dashes' ? (
    <View style={styles.dashPair}>
      {mark}
      {mark}
    </View>
  ) : (
    mark
  );
}

interface ChartLegendProps {
  items: readonly LegendItem[];
  isVertical: boolean;
}

export function ChartLegend({ items, isVertical }: ChartLegendProps) {
  const { t } = useTranslation();
  const qualifierSeparator = isVertical ? '\n' : ' ';
  return (
    <View
      role="list"
      aria-label={t('chart.legend')}
      style={isVertical ? styles.column : styles.row}
    >
      {items.map((item, index) => (
        <View key={index} accessible role="listitem" style={styles.item}>
          <LegendSymbol {...item} />
          <AppText
            variant="caption"
            tone="normal"
            style={isVertical ? styles.columnLabel : styles.rowLabel}
          >
            {item.label}
            {item.qualifier ? (
              <AppText variant="caption" tone="quiet">
                {qualifierSeparator + item.qualifier}
              </AppText>
            ) : null}
          </AppText>
          {item.value ? <AppText variant="captionBold">{item.value}</AppText> : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  column: { gap: SPACE.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  rowLabel: { flexShrink: 1 },
  columnLabel: { flex: 1 },
  // The symbols are drawn as borders, so that one colour property serves all of them.
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 4 },
  circle: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
  line: { width: 14, borderRadius: 1, borderWidth: 1 },
  dashes: { width: 5, borderRadius: 1, borderWidth: 1 },
  dashPair: { flexDirection: 'row', gap: 3 },
});
