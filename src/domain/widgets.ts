import type {
  Aggregation,
  DayNumber,
  DayRange,
  Parameter,
  Summary,
  WidgetDisplay,
  WidgetFill,
} from '../types';
import { getAggregate, getNumericAggregation, isSummedNumber } from './aggregation';
import { TYPE_CAPABILITIES } from './parameterTypes';
import { getTrailingRange } from './periods';
import { countCodePoints } from './text';

const CHART_DAY_COUNT = 7;
const FONT_SIZES = [34, 28, 22, 17];
const MIN_FONT_SIZE = 15;
// Estimates for the small widget, in points; VALUE_CHARACTER_WIDTH is relative to the font size.
const VALUE_ROW_WIDTH = 122;
const VALUE_CHARACTER_WIDTH = 0.6;
const UNIT_CHARACTER_WIDTH = 7;
const MAX_UNIT_WIDTH = 56;

type DailySummaries = readonly (Summary | null)[];

export function getWidgetChartRange(today: DayNumber): DayRange {
  return getTrailingRange(today, CHART_DAY_COUNT);
}

/** "Today's total" counts the entries of a parameter whose values are not added up. */
export function getTotalAggregation(parameter: Parameter): Aggregation {
  return getNumericAggregation(parameter) === 'count' ? 'count' : 'sum';
}

export function getDefaultWidgetDisplay(parameter: Parameter): WidgetDisplay {
  return isSummedNumber(parameter) ? 'todayTotal' : 'latest';
}

/** The largest size at which `value` and `unit` fit one line of the small widget. */
export function selectValueFontSize(value: string, unit: string): number {
  const unitWidth = Math.min(countCodePoints(unit) * UNIT_CHARACTER_WIDTH, MAX_UNIT_WIDTH);
  const availableWidth = VALUE_ROW_WIDTH - unitWidth;
  const relativeWidth = countCodePoints(value) * VALUE_CHARACTER_WIDTH;
  return FONT_SIZES.find(fontSize => fontSize * relativeWidth <= availableWidth) ?? MIN_FONT_SIZE;
}

/** Maps the extent of `spans` to 0–1. An extent of zero length maps to `flatPosition`. */
function normalizeSpans(spans: (WidgetFill | null)[], flatPosition: number) {
  const bounds = spans.flatMap(span => (span ? [span.start, span.end] : []));
  const min = Math.min(...bounds);
  const length = Math.max(...bounds) - min;
  const normalizeBound = (bound: number) => (length > 0 ? (bound - min) / length : flatPosition);
  return spans.map(
    span => span && { start: normalizeBound(span.start), end: normalizeBound(span.end) },
  );
}

function getRangeFills(summaries: DailySummaries) {
  const spans = summaries.map(
    summary => summary && { start: summary.min ?? 0, end: summary.max ?? 0 },
  );
  return normalizeSpans(spans, 0.5);
}

function getTotalFills(summaries: DailySummaries, aggregation: Aggregation) {
  const spans = summaries.map(summary => {
    const total = getAggregate(summary, aggregation)?.valueOf();
    return total === undefined ? null : { start: Math.min(0, total), end: Math.max(0, total) };
  });
  return normalizeSpans(spans, 0);
}

/** One fill per day: from zero to the total, or for latest values from the lowest to the highest. */
export function getWidgetFills(
  parameter: Parameter,
  display: WidgetDisplay,
  summaries: DailySummaries,
): (WidgetFill | null)[] {
  return display === 'latest' && TYPE_CAPABILITIES[parameter.type].isNumeric
    ? getRangeFills(summaries)
    : getTotalFills(summaries, getTotalAggregation(parameter));
}
