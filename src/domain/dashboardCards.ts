import {
  CARD_KINDS,
  type CardKind,
  type DashboardCard,
  type DayNumber,
  type DayRange,
  type Parameter,
  type Period,
  type Weekday,
} from '../types';
import { getNumericAggregation, isTotalAggregation } from './aggregation';
import { isChartable, isQuantity } from './parameterTypes';
import { getPeriodRange, getTrailingRange } from './periods';

const TRAILING_DAY_COUNTS: Record<Period, number> = { day: 7, week: 7, month: 30 };

/** Without `id` it describes a new card. */
export type CardDraft = Pick<DashboardCard, 'parameterId' | 'kind' | 'period'> & { id?: string };

export interface MiniChartPlan {
  mark: 'line' | 'bar';
  range: DayRange;
  /** The range is a number of days up to today, not the card's own period. */
  isTrailing: boolean;
}

/** The card that a new parameter gets. */
export function getDefaultCard(
  parameter: Pick<Parameter, 'type' | 'aggregation'>,
): Pick<DashboardCard, 'kind' | 'period'> {
  if (!isQuantity(parameter)) {
    return { kind: 'latest', period: parameter.type === 'boolean' ? 'day' : 'week' };
  }
  return isTotalAggregation(parameter.aggregation)
    ? { kind: 'aggregate', period: 'day' }
    : { kind: 'miniChart', period: 'week' };
}

export function listCardKinds(parameter: Parameter): CardKind[] {
  return CARD_KINDS.filter(kind => isChartable(parameter) || kind !== 'miniChart');
}

/** A card keeps its kind when its parameter changes to a type that has no charts. */
export function resolveCardKind(kind: CardKind, parameter: Parameter): CardKind {
  return listCardKinds(parameter).includes(kind) ? kind : 'aggregate';
}

/**
 * With Pro, totals are bars, which add up to the card's figure over a week or month. Any other
 * chart covers trailing days, so that it has a shape on the first day of a period too.
 */
export function planMiniChart(
  parameter: Parameter,
  period: Period,
  { today, weekStart, isPro }: { today: DayNumber; weekStart: Weekday; isPro: boolean },
): MiniChartPlan {
  const mark = isPro && isTotalAggregation(getNumericAggregation(parameter)) ? 'bar' : 'line';
  return mark === 'bar' && period !== 'day'
    ? { mark, range: getPeriodRange(today, period, weekStart), isTrailing: false }
    : { mark, range: getTrailingRange(today, TRAILING_DAY_COUNTS[period]), isTrailing: true };
}
