import { memo } from 'react';
import { View } from 'react-native';
import { usePalette, useReadableColor } from '../../context/theme';
import { getNumericAggregation } from '../../domain/aggregation';
import { convertRangeToInterval, listBucketPoints, type SeriesPoint } from '../../domain/series';
import type { Bucket, DayNumber, Parameter } from '../../types';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { listMiniBarShapes, listMiniLineShapes } from './geometry/miniShapes';
import { ShapeCanvas } from './ShapeCanvas';

interface MiniChartProps {
  parameter: Parameter;
  mark: 'line' | 'bar';
  /** From `groupIntoBuckets`, empty ones included. */
  buckets: readonly Bucket[];
  /** From `listTrendPoints`; only a line shows it. */
  trend?: readonly SeriesPoint[];
  /** Its bar is highlighted. */
  today: DayNumber;
  height?: number;
}

/** A card-sized chart without axes or interaction. The card's own label speaks for it. */
export const MiniChart = memo(function CardSizedChart({
  parameter,
  mark,
  buckets,
  trend = [],
  today,
  height = 44,
}: MiniChartProps) {
  const palette = usePalette();
  const color = useReadableColor(parameter.color);
  const [width, measurementProps] = useMeasuredWidth();

  function listShapes() {
    const points = listBucketPoints(buckets, getNumericAggregation(parameter));
    const plot = { width, height, color, points, intervals: buckets.map(convertRangeToInterval) };
    return mark === 'line'
      ? listMiniLineShapes(plot, trend, { isConnected: parameter.type !== 'boolean' })
      : listMiniBarShapes(plot, today, palette.hairline);
  }

  return (
    <View aria-hidden {...measurementProps} style={{ height }}>
      {width > 0 && <ShapeCanvas shapes={listShapes()} width={width} height={height} />}
    </View>
  );
});
