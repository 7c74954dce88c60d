import type { ChartData } from '../../../actions/chartData';
import { getNumericAggregation, groupIntoBuckets } from '../../../domain/aggregation';
import { TYPE_CAPABILITIES } from '../../../domain/parameterTypes';
import { splitRange } from '../../../domain/periods';
import { listBucketPoints, listHourPoints, type SeriesPoint } from '../../../domain/series';
import type { Formatter } from '../../../i18n/formatter';
import type {
  Aggregation,
  ChartType,
  DayRange,
  HourlyMetric,
  Parameter,
  Period,
} from '../../../types';
import type { ChartSeries, ChartSpec } from '../geometry/types';
import { createHourAxis } from './axes';
import { listChoiceSeries } from './categories';
import type { ChartContext } from './chartContext';
import { createTimeAxis } from './timeAxis';
import { createValueScale } from './valueScale';

interface ChartOptions {
  chartType: Exclude<ChartType, 'pie'>;
  range: DayRange;
  bucket: Period;
  hourlyMetric: HourlyMetric;
}

/** `points` are results of `aggregation` over entries of `parameter`. */
export function createSeries(
  parameter: Parameter,
  aggregation: Aggregation,
  points: readonly SeriesPoint[],
  formatter: Formatter,
): ChartSeries {
  const { id, name, color } = parameter;
  return { id, name, color, points, scale: createValueScale(parameter, aggregation, formatter) };
}

/** A series per parameter, in its `color`. The bars of a lone choice parameter are stacked by choice. */
export function buildChartSpec(
  datasets: readonly ChartData[],
  { chartType, range, bucket, hourlyMetric }: ChartOptions,
  context: ChartContext,
): ChartSpec {
  const { formatter, weekStart } = context;
  if (chartType === 'timeOfDay') {
    const series = datasets.map(({ parameter, hourTotals }) => {
      const metric = TYPE_CAPABILITIES[parameter.type].isNumeric ? hourlyMetric : 'count';
      return createSeries(parameter, metric, listHourPoints(hourTotals, metric), formatter);
    });
    return { mark: 'bar', xAxis: createHourAxis(context), series };
  }

  const xAxis = createTimeAxis(range, bucket, context);
  const onlyDataset = datasets.length === 1 ? datasets[0] : undefined;
  if (chartType === 'bar' && onlyDataset?.parameter.type === 'choice') {
    const series = listChoiceSeries(onlyDataset, splitRange(range, bucket, weekStart), formatter);
    return { mark: 'stackedBar', xAxis, series };
  }
  const series = datasets.map(({ parameter, days }) => {
    const aggregation = getNumericAggregation(parameter);
    const points = listBucketPoints(groupIntoBuckets(days, range, bucket, weekStart), aggregation);
    // With at most one yes a day, "Yes" and "No" label the same values better than 1 and 0.
    const isYesOrNo =
      parameter.type === 'boolean' &&
      aggregation === 'sum' &&
      bucket === 'day' &&
      points.every(({ value }) => Number(value) <= 1);
    return createSeries(parameter, isYesOrNo ? 'max' : aggregation, points, formatter);
  });
  return { mark: chartType, xAxis, series };
}
