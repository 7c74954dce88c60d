import { StyleSheet, View } from 'react-native';
import type { Comparison } from '../../actions/comparison';
import { listSeriesLegend } from '../../components/charts/builders/descriptions';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { listMiniBarShapes, listMiniLineShapes } from '../../components/charts/geometry/miniShapes';
import type { ChartSeries, Shape } from '../../components/charts/geometry/types';
import { ShapeCanvas } from '../../components/charts/ShapeCanvas';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { useCatalog } from '../../context/catalog';
import { usePalette } from '../../context/theme';
import { splitRange } from '../../domain/periods';
import { convertRangeToInterval } from '../../domain/series';
import { getReadableColor, SPACE } from '../../theme';
import { RingList } from './RingList';
import { useComparisonSpec } from './useComparison';

export const PREVIEW_HEIGHT = 72;
const MIN_LANE_HEIGHT = 22;
const HOUR_INTERVALS = Array.from({ length: 24 }, (_, hour) => ({ start: hour, end: hour + 1 }));

/** Small rings, or one lane without axes for each series. */
export function PresetPreview({ comparison }: { comparison: Comparison }) {
  const palette = usePalette();
  const { today, settings } = useCatalog();
  const [width, measurementProps] = useMeasuredWidth();
  const spec = useComparisonSpec(comparison);
  if (!spec) {
    return <RingList datasets={comparison.datasets} isPreview />;
  }

  const { config, range, bucket } = comparison;
  const height = Math.max(MIN_LANE_HEIGHT, PREVIEW_HEIGHT / spec.series.length);
  const intervals =
    config.chartType === 'timeOfDay'
      ? HOUR_INTERVALS
      : splitRange(range, bucket, settings.weekStart).map(convertRangeToInterval);

  function listLaneShapes({ points, color }: ChartSeries): Shape[] {
    const plot = { width, height, intervals, points, color: getReadableColor(color, palette) };
    return config.chartType === 'line'
      ? listMiniLineShapes(plot, [])
      : listMiniBarShapes(plot, today, palette.hairline);
  }

  return (
    <View {...measurementProps} style={styles.lanes}>
      {spec.series.map(series => (
        <View key={series.id} style={{ height }}>
          {width > 0 && (
            <ShapeCanvas shapes={listLaneShapes(series)} width={width} height={height} />
          )}
        </View>
      ))}
      <ChartLegend items={listSeriesLegend(spec, null)} isVertical={false} />
    </View>
  );
}

const styles = StyleSheet.create({ lanes: { gap: SPACE.xs } });
