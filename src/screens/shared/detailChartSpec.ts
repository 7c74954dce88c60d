import { bisector } from 'd3-array';
import type { ParameterDetail } from '../../actions/parameterDetail';
import type { ChartContext } from '../../components/charts/builders/chartContext';
import { buildChartSpec, createSeries } from '../../components/charts/builders/chartSpec';
import { createTimeAxis } from '../../components/charts/builders/timeAxis';
import type { ChartSpec } from '../../components/charts/geometry/types';
import type { DayNote } from '../../db/distributions';
import { listEntryPoints } from '../../domain/chartBuckets';
import { isQuantity } from '../../domain/parameterTypes';
import { countDays } from '../../domain/periods';
import { listTrendPoints, type SeriesPoint } from '../../domain/series';
import type { ChartType, HourlyMetric } from '../../types';

// Fewer daily values are easier to read without a trend.
const MIN_TREND_DAYS = 10;
const MIN_DAILY_LOGGED_SHARE = 2 / 3;

const noteBisector = bisector((dayNote: DayNote) => dayNote.day);

interface DetailChartOptions {
  chartType: Exclude<ChartType, 'pie'>;
  hourlyMetric: HourlyMetric;
  showsTrend: boolean;
}

export function canShowTrend({ parameter, chartType, bucket, days }: ParameterDetail): boolean {
  return (
    chartType === 'line' &&
    bucket === 'day' &&
    days.length >= MIN_TREND_DAYS &&
    isQuantity(parameter)
  );
}

/** The trend suits what is logged most days. Occasional entries matter one by one. */
export function showsTrendByDefault({ days, chartRange }: ParameterDetail): boolean {
  return days.length >= countDays(chartRange) * MIN_DAILY_LOGGED_SHARE;
}

/** Gives `point` the note of the last day within it that has one. */
function attachNote(point: SeriesPoint, dayNotes: readonly DayNote[]): SeriesPoint {
  const lastNote = dayNotes[noteBisector.left(dayNotes, point.end) - 1];
  return lastNote && lastNote.day >= point.start ? { ...point, note: lastNote.note } : point;
}

/** The chart of one parameter, with its trend, goal and notes. */
export function buildDetailChartSpec(
  detail: ParameterDetail,
  { chartType, hourlyMetric, showsTrend }: DetailChartOptions,
  context: ChartContext,
): ChartSpec {
  const { parameter, chartRange: range, bucket, dayNotes, target } = detail;
  if (chartType === 'timeOfDay') {
    return buildChartSpec([detail], { chartType, range, bucket: 'day', hourlyMetric }, context);
  }
  if (bucket === 'entry') {
    const points = listEntryPoints(detail.chartedEntries, context.dayStartHour);
    const series = createSeries(parameter, 'last', points, context.formatter);
    return { mark: chartType, xAxis: createTimeAxis(range, bucket, context), series: [series] };
  }
  const spec = buildChartSpec([detail], { chartType, range, bucket, hourlyMetric }, context);
  if (spec.mark === 'stackedBar') {
    return spec;
  }
  const trend =
    showsTrend && canShowTrend(detail)
      ? listTrendPoints(detail.trendDays, range, parameter.aggregation)
      : undefined;
  const series = spec.series.map(item => ({
    ...item,
    points: item.points.map(point => attachNote(point, dayNotes)),
    trend,
    target,
  }));
  return { ...spec, series };
}
