import { sort } from 'd3-array';
import { getLoggedDaysByParameter } from '../db/calendarDays';
import { getLatestEntries, getLoggedRange } from '../db/entries';
import {
  type ChartConfig,
  DEFAULT_CHART_CONFIG,
  getConfiguredRange,
  listChartParameters,
  type RangeChoice,
  resolveBucket,
  setChartParameters,
  WHOLE_HISTORY,
} from '../domain/chartConfig';
import { isChartable, isQuantity } from '../domain/parameterTypes';
import { getTrailingRange } from '../domain/periods';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange, Parameter, Period } from '../types';
import { type ChartData, loadChartData } from './chartData';

const SUGGESTED_PARAMETER_COUNT = 2;

export interface Comparison {
  config: ChartConfig;
  range: DayRange;
  bucket: Period;
  datasets: ChartData[];
}

export async function loadChosenRange(
  db: SqlExecutor,
  choice: RangeChoice & { parameterIds: string[] },
  today: DayNumber,
): Promise<DayRange> {
  return (
    getConfiguredRange(choice, today) ??
    (await getLoggedRange(db, choice.parameterIds)) ??
    getTrailingRange(today, 1)
  );
}

export async function loadComparison(
  db: SqlExecutor,
  config: ChartConfig,
  parameters: readonly Parameter[],
  today: DayNumber,
): Promise<Comparison> {
  const range = await loadChosenRange(db, config, today);
  const datasets = await Promise.all(
    listChartParameters(config, parameters).map(parameter =>
      loadChartData(db, parameter, config.chartType, range),
    ),
  );
  return { config, range, bucket: resolveBucket(config, range), datasets };
}

/**
 * The chart of a first visit: the parameters logged on the most recent days, numbers and ratings
 * first. Without recent entries it covers the whole history.
 */
export async function loadSuggestedConfig(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  today: DayNumber,
): Promise<ChartConfig> {
  const candidates = parameters.filter(parameter => isChartable(parameter) && !parameter.archived);
  const [recentDays, latestEntries] = await Promise.all([
    getLoggedDaysByParameter(
      db,
      candidates.map(({ id }) => id),
      getTrailingRange(today, DEFAULT_CHART_CONFIG.rangeDays),
    ),
    getLatestEntries(db),
  ]);
  const countRecentDays = ({ id }: Parameter) => recentDays.get(id)?.size ?? 0;
  const recentlyLogged = candidates.filter(parameter => countRecentDays(parameter) > 0);
  const everLogged = candidates.filter(({ id }) => id in latestEntries);
  const preferred = [recentlyLogged, everLogged].find(list => list.length > 0) ?? candidates;
  const suggested = sort(
    preferred,
    parameter => (isQuantity(parameter) ? 0 : 1),
    parameter => -countRecentDays(parameter),
  ).slice(0, SUGGESTED_PARAMETER_COUNT);
  const hasOnlyChoices = suggested.length > 0 && suggested.every(({ type }) => type === 'choice');
  return {
    ...setChartParameters(
      DEFAULT_CHART_CONFIG,
      suggested.map(({ id }) => id),
    ),
    chartType: hasOnlyChoices ? 'pie' : 'line',
    rangeDays: preferred === everLogged ? WHOLE_HISTORY : DEFAULT_CHART_CONFIG.rangeDays,
  };
}
