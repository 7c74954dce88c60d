import { listDaySummaries } from '../db/daySummaries';
import { type DayNote, listDayNotes, listScaledValues, listValueCounts } from '../db/distributions';
import { getLoggedRange, listEntries } from '../db/entries';
import { listStreakDays } from '../db/streakDays';
import { mergeSummaries } from '../domain/aggregation';
import {
  type ChartBucket,
  getChartRange,
  getParameterBucket,
  listAvailableBuckets,
  MAX_CHARTED_ENTRIES,
} from '../domain/chartBuckets';
import { isQuantity } from '../domain/parameterTypes';
import { containsDay } from '../domain/periods';
import type { PeriodSelection, SelectablePeriod } from '../domain/periodSelection';
import {
  computeSpread,
  computeStreaks,
  listMostFrequentValues,
  type Spread,
  type Streaks,
} from '../domain/periodStatistics';
import { getTrendRange } from '../domain/series';
import { parseIsoDate } from '../domain/time';
import type { SqlExecutor } from '../services/sql';
import type {
  ChartType,
  DayNumber,
  DayRange,
  DaySummary,
  Entry,
  Parameter,
  Summary,
} from '../types';
import type { Catalog } from './catalog';
import { type ChartData, hasTimeAxis, loadDistributions } from './chartData';
import { loadRunningGoals } from './goalProgress';

interface DetailRequest {
  parameter: Parameter;
  selection: PeriodSelection;
  /** `undefined` for a text parameter. */
  chartType: ChartType | undefined;
  /** The default replaces `null` and a bucket that the range cannot use. */
  bucket: ChartBucket | null;
}

export interface ParameterDetail extends ChartData {
  period: SelectablePeriod;
  /** For the whole history, from the first entry to today. */
  range: DayRange;
  /** The last day of the whole history that has an entry. */
  lastLoggedDay: DayNumber | null;
  summary: Summary | null;
  mostFrequentChoices: (string | number)[];
  chartType: ChartType | undefined;
  chartRange: DayRange;
  bucket: ChartBucket;
  availableBuckets: ChartBucket[];
  /** `days` with the days before `range` that the trend needs. */
  trendDays: DaySummary[];
  dayNotes: DayNote[];
  /** Empty unless `bucket` is `entry`. */
  chartedEntries: Entry[];
  /** The target of a running goal whose period is `bucket`. */
  target: number | undefined;
}

/** Everything that the chart and the six statistics need. */
export async function loadParameterDetail(
  db: SqlExecutor,
  catalog: Catalog,
  request: DetailRequest,
): Promise<ParameterDetail> {
  const { parameter, selection, chartType } = request;
  const { today } = catalog;

  const [trendDays, loggedRange, distributions, choiceCounts, dayNotes, goals] = await Promise.all([
    listDaySummaries(db, parameter.id, getTrendRange(selection.range)),
    getLoggedRange(db, [parameter.id]),
    loadDistributions(db, parameter, chartType, selection.range),
    parameter.type === 'choice' && chartType !== 'pie'
      ? listValueCounts(db, parameter, selection.range)
      : null,
    hasTimeAxis(chartType) ? listDayNotes(db, parameter.id, selection.range) : [],
    loadRunningGoals(db, catalog, parameter.id),
  ]);

  const lastDay = Math.max(today, trendDays.at(-1)?.day ?? today);
  const range =
    selection.period === 'all'
      ? { startDay: Math.min(today, loggedRange?.startDay ?? today), endDay: lastDay }
      : selection.range;
  const days = trendDays.filter(({ day }) => containsDay(range, day));
  const summary = mergeSummaries(days);

  // A history that ended long ago would otherwise fill only a corner of its chart.
  const dataRange = selection.period === 'all' ? (loggedRange ?? range) : range;
  const chartRange = getChartRange(dataRange, lastDay);
  const availableBuckets = listAvailableBuckets(parameter, dataRange, summary?.count ?? 0);
  const bucket =
    availableBuckets.find(candidate => candidate === request.bucket) ??
    getParameterBucket(parameter, chartRange);
  const chartsEntries = bucket === 'entry' && hasTimeAxis(chartType);

  return {
    ...distributions,
    parameter,
    period: selection.period,
    range,
    lastLoggedDay: loggedRange?.endDay ?? null,
    days,
    summary,
    mostFrequentChoices: listMostFrequentValues(choiceCounts ?? distributions.valueCounts),
    chartType,
    chartRange,
    bucket,
    availableBuckets,
    trendDays,
    dayNotes,
    chartedEntries: chartsEntries
      ? await listEntries(db, parameter.id, { range, limit: MAX_CHARTED_ENTRIES })
      : [],
    target: goals.find(
      ({ goal }) => goal.period === bucket && parseIsoDate(goal.startDate) <= range.endDay,
    )?.goal.target,
  };
}

export async function loadRangeSummary(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<Summary | null> {
  return mergeSummaries(await listDaySummaries(db, parameterId, range));
}

export interface ExtendedStatistics extends Spread {
  streaks: Streaks;
}

/** These read every value of `range` and every logged day, so they load after the chart. */
export async function loadExtendedStatistics(
  db: SqlExecutor,
  parameter: Parameter,
  range: DayRange,
  today: DayNumber,
): Promise<ExtendedStatistics> {
  const [scaledValues, streakDays] = await Promise.all([
    isQuantity(parameter) ? listScaledValues(db, parameter.id, range) : [],
    listStreakDays(db, parameter),
  ]);
  return { ...computeSpread(scaledValues), streaks: computeStreaks(streakDays, today) };
}
