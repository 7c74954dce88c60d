import { sum } from 'd3-array';
import { Fraction } from 'fraction.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/formatter';
import { usePalette } from '../../context/theme';
import type { ValueCount } from '../../domain/distribution';
import { joinCaption } from '../../i18n/valueFormat';
import type { LegendPosition, Parameter } from '../../types';
import { AppText } from '../AppText';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { listRingSlices } from './builders/categories';
import { ChartCursor, useChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { findSliceIndex, listRingShapes, RING_HOLE_RATIO } from './geometry/ring';
import type { RingSlice } from './geometry/types';
import { ShapeCanvas } from './ShapeCanvas';

const MAX_LARGE_COUNT = 9999;

interface RingChartProps {
  /** A choice, yes/no or rating parameter. */
  parameter: Parameter;
  valueCounts: readonly ValueCount[];
  legendPosition?: LegendPosition;
  maxDiameter?: number;
  emptyMessage?: string;
  /** Slices cannot be selected, so the chart can be the content of a button. */
  isStatic?: boolean;
}

/** The distribution of a parameter's values. The centre counts all entries, or the selected slice. */
export function RingChart({
  parameter,
  valueCounts,
  legendPosition = 'right',
  maxDiameter = 160,
  emptyMessage,
  isStatic,
}: RingChartProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const [width, measurementProps] = useMeasuredWidth();
  const slices = useMemo(
    () => listRingSlices(parameter, valueCounts, formatter),
    [parameter, valueCounts, formatter],
  );
  const cursor = useChartCursor(slices);
  const selectedSlice = cursor.selectedItem;
  const diameter = Math.min(width || maxDiameter, maxDiameter);
  const totalCount = sum(slices, slice => slice.count);
  const shownCount = selectedSlice?.count ?? totalCount;

  const formatShare = ({ count }: RingSlice) =>
    formatter.formatPercent(new Fraction(count, totalCount));
  const describeSlice = (slice: RingSlice) =>
    joinCaption(slice.name, formatter.formatEntryCount(slice.count), formatShare(slice));
  const summary = [t('chart.summary.ring'), parameter.name, ...slices.map(describeSlice)].join(
    '. ',
  );

  return (
    <ChartFrame
      legendItems={slices.map(slice => ({
        label: slice.name,
        symbol: 'dot',
        color: slice.color,
        opacity: slice.opacity,
        value: formatShare(slice),
      }))}
      legendPosition={legendPosition}
      sideLegendWidth="46%"
      emptyState={
        totalCount === 0
          ? { icon: 'pieChart', minHeight: maxDiameter, message: emptyMessage }
          : null
      }
    >
      <View {...measurementProps} style={styles.container}>
        <View onPointerLeave={cursor.endHover}>
          <View
            accessible
            role="img"
            aria-label={summary}
            style={[styles.ring, { width: diameter, height: diameter }]}
          >
            <ShapeCanvas
              isCentered
              shapes={listRingShapes(slices, diameter, palette, cursor.selection?.index)}
              width={diameter}
              height={diameter}
            />
            <View style={{ width: diameter * RING_HOLE_RATIO * 0.9 }}>
              <AppText
                variant={shownCount > MAX_LARGE_COUNT ? 'captionBold' : 'heading'}
                isCentered
                maxFontSizeMultiplier={1.2}
              >
                {formatter.formatNumber(shownCount)}
              </AppText>
              <AppText
                variant="micro"
                tone="quiet"
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {selectedSlice?.name ?? t('format.entryUnit', { count: totalCount })}
              </AppText>
            </View>
          </View>
          {!isStatic && (
            <ChartCursor
              cursor={cursor}
              valueText={selectedSlice && describeSlice(selectedSlice)}
              findIndex={({ x, y }) =>
                findSliceIndex(slices, { x: x - diameter / 2, y: y - diameter / 2 })
              }
            />
          )}
        </View>
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
