import type { ChartPreset, DayNumber, DayRange, LegendPosition, Parameter, Period } from '../types';
import { listDrawablePeriods } from './chartBuckets';
import { PRESET_COLORS } from './colors';
import { isChartable } from './parameterTypes';
import { countDays, getTrailingRange } from './periods';
import { getDefaultBucket } from './series';
import { parseIsoDate } from './time';

export const MAX_CHART_PARAMETERS = 5;
/** The `rangeDays` of a chart of the whole history. */
export const WHOLE_HISTORY = 0;

/** What the Charts tab shows. A `ChartPreset` is also a `ChartConfig`. */
export interface ChartConfig extends Omit<
  ChartPreset,
  'id' | 'name' | 'colors' | 'legendPosition' | 'updatedAt'
> {
  /** Parallel to `parameterIds`; `null` follows the parameter's own colour. */
  colors: (string | null)[];
  /** `null` selects the position from the chart type. */
  legendPosition: LegendPosition | null;
}

export const DEFAULT_CHART_CONFIG: ChartConfig = {
  parameterIds: [],
  colors: [],
  chartType: 'line',
  rangeDays: 30,
  startDate: null,
  endDate: null,
  bucket: null,
  hourlyMetric: 'count',
  legendPosition: null,
};

function getChosenColor(config: ChartConfig, parameterId: string): string | null {
  return config.colors[config.parameterIds.indexOf(parameterId)] ?? null;
}

/** Each parameter that stays keeps its colour. */
export function setChartParameters(config: ChartConfig, parameterIds: string[]): ChartConfig {
  return { ...config, parameterIds, colors: parameterIds.map(id => getChosenColor(config, id)) };
}

export function setSeriesColor(
  config: ChartConfig,
  parameterId: string,
  color: string,
): ChartConfig {
  const colors = config.parameterIds.map(id =>
    id === parameterId ? color : getChosenColor(config, id),
  );
  return { ...config, colors };
}

/**
 * The chartable parameters of `config` that still exist, each with its series colour. Unless a
 * colour was chosen, a series avoids the colours of the series before it.
 */
export function listChartParameters(
  config: ChartConfig,
  parameters: readonly Parameter[],
): Parameter[] {
  const chartParameters: Parameter[] = [];
  const isUnused = (color: string) =>
    chartParameters.every(other => other.color.toUpperCase() !== color.toUpperCase());
  for (const parameterId of new Set(config.parameterIds)) {
    const parameter = parameters.find(({ id }) => id === parameterId);
    if (parameter && isChartable(parameter)) {
      const defaultColor = [parameter.color, ...PRESET_COLORS].find(isUnused) ?? parameter.color;
      chartParameters.push({
        ...parameter,
        color: getChosenColor(config, parameterId) ?? defaultColor,
      });
    }
  }
  return chartParameters;
}

export type RangeChoice = Pick<ChartConfig, 'rangeDays' | 'startDate' | 'endDate'>;

export function getCustomRange({ startDate, endDate }: RangeChoice): DayRange | null {
  return startDate && endDate
    ? { startDay: parseIsoDate(startDate), endDay: parseIsoDate(endDate) }
    : null;
}

/** Returns `null` for the whole history, whose bounds only the database knows. */
export function getConfiguredRange(config: RangeChoice, today: DayNumber): DayRange | null {
  const trailingRange =
    config.rangeDays === WHOLE_HISTORY ? null : getTrailingRange(today, config.rangeDays);
  return getCustomRange(config) ?? trailingRange;
}

export function resolveBucket(config: ChartConfig, range: DayRange): Period {
  if (config.bucket && listDrawablePeriods(range).includes(config.bucket)) {
    return config.bucket;
  }
  // Grouped bars stand side by side, so they need the bucket of a proportionally longer range.
  const marksPerBucket = config.chartType === 'bar' ? config.parameterIds.length : 1;
  return getDefaultBucket(getTrailingRange(range.endDay, countDays(range) * marksPerBucket));
}

export function resolveLegendPosition({ legendPosition, chartType }: ChartConfig): LegendPosition {
  return legendPosition ?? (chartType === 'pie' ? 'right' : 'top');
}
