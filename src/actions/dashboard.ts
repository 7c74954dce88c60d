import { listDaySummaries } from '../db/daySummaries';
import { getNumericAggregation, groupIntoBuckets, summarizeRange } from '../domain/aggregation';
import { type MiniChartPlan, planMiniChart, resolveCardKind } from '../domain/dashboardCards';
import { getMaxLatestDay } from '../domain/entryTime';
import { getComparisonRange, getPeriodRange } from '../domain/periods';
import { getQuickValues, type QuickValues } from '../domain/quickValues';
import { getTrendRange, listTrendPoints, type SeriesPoint } from '../domain/series';
import type { SqlExecutor } from '../services/sql';
import type { Bucket, DashboardCard, Entry, Parameter, Summary } from '../types';
import type { Catalog } from './catalog';
import { type DayLog, loadDayLog } from './dayLog';
import { loadRunningGoals, type RunningGoal } from './goalProgress';

interface CardSetup extends Pick<DashboardCard, 'kind' | 'period'> {
  parameter: Parameter;
}

interface CardFigures extends CardSetup {
  current: Summary | null;
  /** The same stretch of the period before. */
  previous: Summary | null;
  chart: (MiniChartPlan & { buckets: Bucket[]; trend: SeriesPoint[] }) | null;
}

/** Plain data without class instances, so that an unchanged card keeps its identity. */
export interface CardContent extends CardFigures {
  latestEntry: Entry | null;
  quickValues: QuickValues | null;
  goal: RunningGoal | null;
}

export type StoredCardContent = CardContent & Pick<DashboardCard, 'id'>;

export interface DashboardContent {
  cards: StoredCardContent[];
  hasMoreCards: boolean;
  /** The active parameters without an entry today. */
  unloggedParameters: Parameter[];
  parameterCount: number;
}

async function loadCardFigures(
  db: SqlExecutor,
  { today, isPro, settings: { weekStart } }: Catalog,
  { parameter, period, ...setup }: CardSetup,
): Promise<CardFigures> {
  const kind = resolveCardKind(setup.kind, parameter);
  const range = getPeriodRange(today, period, weekStart);
  const comparisonRange = getComparisonRange(range, period, today);
  const plan =
    kind === 'miniChart' ? planMiniChart(parameter, period, { today, weekStart, isPro }) : null;
  const hasTrend = plan?.mark === 'line' && period === 'month';
  const chartRange = hasTrend ? getTrendRange(plan.range) : (plan?.range ?? range);
  const days = await listDaySummaries(db, parameter.id, {
    startDay: Math.min(comparisonRange.startDay, chartRange.startDay),
    endDay: range.endDay,
  });
  return {
    parameter,
    kind,
    period,
    current: summarizeRange(days, range),
    previous: summarizeRange(days, comparisonRange),
    chart: plan && {
      ...plan,
      buckets: groupIntoBuckets(days, plan.range, 'day', weekStart),
      trend: hasTrend ? listTrendPoints(days, plan.range, getNumericAggregation(parameter)) : [],
    },
  };
}

/** Prefers the goal of the card's own period. A card without a chart has room for any other. */
function selectGoal(
  { parameter, period, chart }: CardFigures,
  goals: readonly RunningGoal[],
): RunningGoal | null {
  const ownGoals = goals.filter(({ goal }) => goal.parameterId === parameter.id);
  return (
    ownGoals.find(({ goal }) => goal.period === period) ?? (chart ? null : ownGoals[0]) ?? null
  );
}

function buildCardContent(
  figures: CardFigures,
  dayLog: DayLog,
  goals: readonly RunningGoal[],
): CardContent {
  const { parameter } = figures;
  const log = dayLog[parameter.id];
  return {
    ...figures,
    latestEntry: log?.latestEntry ?? null,
    // A choice can have more and longer options than a card holds.
    quickValues: parameter.type === 'choice' ? null : getQuickValues(parameter, log?.usualAmounts),
    goal: selectGoal(figures, goals),
  };
}

/** The first `maxCardCount` cards of active parameters: five statements, and one for each card and goal. */
export async function loadDashboard(
  db: SqlExecutor,
  catalog: Catalog,
  maxCardCount: number,
): Promise<DashboardContent> {
  const { activeParameters, dashboardCards } = catalog;
  const parametersById = new Map(activeParameters.map(parameter => [parameter.id, parameter]));
  const setups = dashboardCards.flatMap(card => {
    const parameter = parametersById.get(card.parameterId);
    return parameter ? { ...card, parameter } : [];
  });
  const [loadedCards, dayLog, goals] = await Promise.all([
    Promise.all(
      setups
        .slice(0, maxCardCount)
        .map(async setup => ({ id: setup.id, figures: await loadCardFigures(db, catalog, setup) })),
    ),
    loadDayLog(db, activeParameters, catalog.today, getMaxLatestDay(catalog.today)),
    loadRunningGoals(db, catalog),
  ]);
  return {
    cards: loadedCards.map(({ id, figures }) => ({
      id,
      ...buildCardContent(figures, dayLog, goals),
    })),
    hasMoreCards: setups.length > maxCardCount,
    unloggedParameters: activeParameters.filter(({ id }) => !dayLog[id]?.summary),
    parameterCount: activeParameters.length,
  };
}

/** The content of a card that is not stored. */
export async function loadCardPreview(
  db: SqlExecutor,
  catalog: Catalog,
  setup: CardSetup,
): Promise<CardContent> {
  const [figures, dayLog, goals] = await Promise.all([
    loadCardFigures(db, catalog, setup),
    loadDayLog(db, [setup.parameter], catalog.today, getMaxLatestDay(catalog.today)),
    loadRunningGoals(db, catalog, setup.parameter.id),
  ]);
  return buildCardContent(figures, dayLog, goals);
}
