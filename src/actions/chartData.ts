import { listDaySummaries } from '../db/daySummaries';
import { listDailyChoiceCounts, listHourTotals, listValueCounts } from '../db/distributions';
import type { DailyValueCount, ValueCount } from '../domain/distribution';
import type { HourTotal } from '../domain/series';
import type { SqlExecutor } from '../services/sql';
import type { ChartType, DayRange, DaySummary, Parameter } from '../types';

/** Each list is empty unless the chart type needs it. */
interface Distributions {
  valueCounts: ValueCount[];
  dailyChoiceCounts: DailyValueCount[];
  hourTotals: HourTotal[];
}

export interface ChartData extends Distributions {
  parameter: Parameter;
  days: DaySummary[];
}

export function hasTimeAxis(chartType: ChartType | undefined): boolean {
  return chartType === 'line' || chartType === 'bar';
}

export async function loadDistributions(
  db: SqlExecutor,
  parameter: Parameter,
  chartType: ChartType | undefined,
  range: DayRange,
): Promise<Distributions> {
  const isStacked = chartType === 'bar' && parameter.type === 'choice';
  const [valueCounts, dailyChoiceCounts, hourTotals] = await Promise.all([
    chartType === 'pie' ? listValueCounts(db, parameter, range) : [],
    isStacked ? listDailyChoiceCounts(db, parameter.id, range) : [],
    chartType === 'timeOfDay' ? listHourTotals(db, parameter.id, range) : [],
  ]);
  return { valueCounts, dailyChoiceCounts, hourTotals };
}

/** What a chart of `chartType` needs to show `parameter` over `range`. */
export async function loadChartData(
  db: SqlExecutor,
  parameter: Parameter,
  chartType: ChartType,
  range: DayRange,
): Promise<ChartData> {
  const [days, distributions] = await Promise.all([
    hasTimeAxis(chartType) ? listDaySummaries(db, parameter.id, range) : [],
    loadDistributions(db, parameter, chartType, range),
  ]);
  return { parameter, days, ...distributions };
}
