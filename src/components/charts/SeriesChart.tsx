import { minIndex } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/theme';
import type { Interval } from '../../domain/series';
import type { LegendPosition } from '../../types';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { describeChart, listAnnotationLegend, listSeriesLegend } from './builders/descriptions';
import { ChartCursor, useChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { ChartReadout, describeStop } from './ChartReadout';
import { listChartShapes } from './geometry/chartShapes';
import {
  AXIS_FONT_SIZE,
  type ChartLayout,
  computeChartLayout,
  listCursorStops,
} from './geometry/layout';
import type { ChartSpec } from './geometry/types';
import { isBarMark } from './geometry/valueAxes';
import { ShapeCanvas } from './ShapeCanvas';

// Larger axis labels would leave no room for the plot; the read-out scales without a limit.
const MAX_FONT_SCALE = 1.4;

interface PointReaderProps {
  spec: ChartSpec;
  layout: ChartLayout;
  onOpenInterval?(interval: Interval): void;
}

function PointReader({ spec, layout, onOpenInterval }: PointReaderProps) {
  const stops = useMemo(() => listCursorStops(layout), [layout]);
  const cursor = useChartCursor(stops);
  const stop = cursor.selectedItem;
  return (
    <View onPointerLeave={cursor.endHover} style={StyleSheet.absoluteFill}>
      <ChartCursor
        cursor={cursor}
        valueText={stop && describeStop(stop, spec)}
        findIndex={({ x }) => minIndex(stops, candidate => Math.abs(candidate.x - x))}
      />
      {stop && (
        <ChartReadout
          spec={spec}
          layout={layout}
          stop={stop}
          onOpen={onOpenInterval && (() => onOpenInterval(stop))}
        />
      )}
    </View>
  );
}

interface SeriesChartProps {
  /** Must be memoized: a new object is laid out again and drops the selected point. */
  spec: ChartSpec;
  /** Lanes may need more. */
  height?: number;
  legendPosition?: LegendPosition;
  /** Leaves only trend, goal and notes in the legend, where the screen already names the series. */
  omitsSeriesLegend?: boolean;
  emptyMessage?: string;
  /** Replaces the generated spoken summary. */
  summary?: string;
  /** Makes the read-out a button. */
  onOpenInterval?(interval: Interval): void;
}

/** Lines, bars or a scatter plot, with axes, legend, read-out, empty state and spoken summary. */
export function SeriesChart({
  spec,
  height = 200,
  legendPosition = 'top',
  omitsSeriesLegend,
  emptyMessage,
  summary,
  onOpenInterval,
}: SeriesChartProps) {
  const palette = usePalette();
  const [width, measurementProps] = useMeasuredWidth();
  const fontSize =
    AXIS_FONT_SIZE * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const isEmpty = spec.series.every(({ points }) => points.length === 0);
  const layout = useMemo(
    () => (width > 0 && !isEmpty ? computeChartLayout(spec, { width, height, fontSize }) : null),
    [spec, isEmpty, width, height, fontSize],
  );
  const shapes = useMemo(() => (layout ? listChartShapes(layout, palette) : []), [layout, palette]);
  const spokenSummary = useMemo(() => summary ?? describeChart(spec), [summary, spec]);
  const emptyIcon = isBarMark(spec.mark) ? 'barChart' : 'lineChart';
  return (
    <ChartFrame
      legendItems={[
        ...(omitsSeriesLegend ? [] : listSeriesLegend(spec, layout)),
        ...listAnnotationLegend(spec),
      ]}
      legendPosition={legendPosition}
      sideLegendWidth="28%"
      emptyState={isEmpty ? { icon: emptyIcon, minHeight: height, message: emptyMessage } : null}
    >
      <View {...measurementProps}>
        <View
          accessible
          role="img"
          aria-label={spokenSummary}
          style={{ height: layout?.height ?? height }}
        >
          {layout && <ShapeCanvas shapes={shapes} width={layout.width} height={layout.height} />}
        </View>
        {layout && spec.mark !== 'scatter' && (
          <PointReader spec={spec} layout={layout} onOpenInterval={onOpenInterval} />
        )}
      </View>
    </ChartFrame>
  );
}
